// Sign-in: one card on a gradient, asking for an e-mail address and then for its code.
import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { Image, StyleSheet } from 'react-native';

import appIcon from '../../assets/icon.png';
import PreferenceField from '../../src/components/profile/PreferenceField';
import PrivacyLink from '../../src/components/profile/PrivacyLink';
import Banner from '../../src/components/ui/Banner';
import Card from '../../src/components/ui/Card';
import Frame from '../../src/components/ui/Frame';
import Scroller from '../../src/components/ui/Scroller';
import Stack from '../../src/components/ui/Stack';
import Text from '../../src/components/ui/Text';
import { RADIUS, SPACE } from '../../src/constants/layout';
import { useTheme } from '../../src/context/theme';
import { useText } from '../../src/hooks/useText';
import { useSession } from '../../src/stores/session';
import CodeForm from './components/CodeForm';
import EmailForm from './components/EmailForm';
import ProviderButtons from './components/ProviderButtons';

export default function SignInScreen() {
  const { t } = useText();
  const { zoneFills } = useTheme();
  const endReason = useSession((session) => session.endReason);
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function askForCode(address) {
    setEmail(address);
    setIsCodeSent(true);
  }

  return (
    <Frame>
      <Scroller contentContainerStyle={styles.content}>
        <Stack gap="sm" centred>
          <Image source={appIcon} alt="" style={styles.icon} />
          <Text variant="display" role="heading" aria-level={1}>
            Passada
          </Text>
          <Text variant="caption" tone="soft">
            {t('common.source', { sources: t('sources.account') })}
          </Text>
          <LinearGradient
            colors={Object.values(zoneFills)}
            start={[0, 0]}
            end={[1, 0]}
            style={styles.zones}
          />
          <Text tone="soft" centred>
            {t('common.tagline')}
          </Text>
        </Stack>
        {endReason && endReason !== 'signedOut' && (
          <Banner message={t(`signIn.ended.${endReason}`)} />
        )}
        <Card large>
          {isCodeSent ? (
            <CodeForm
              email={email}
              leaveLabel={t('signIn.changeEmail')}
              onLeave={() => setIsCodeSent(false)}
            />
          ) : (
            <>
              <EmailForm email={email} onSent={askForCode} />
              <ProviderButtons />
            </>
          )}
        </Card>
        <Stack gap="sm">
          <PreferenceField name="language" />
          <PrivacyLink />
        </Stack>
      </Scroller>
    </Frame>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACE.xl,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.huge,
  },
  icon: { width: 80, height: 80, borderRadius: RADIUS.largeCard },
  zones: { width: 96, height: 4, marginVertical: SPACE.xs, borderRadius: RADIUS.round },
});
