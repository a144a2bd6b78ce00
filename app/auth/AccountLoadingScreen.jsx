// Shown when the athlete is signed in, but their account is not on this phone yet.
import { StyleSheet } from 'react-native';

import Button from '../../src/components/ui/Button';
import Frame from '../../src/components/ui/Frame';
import Loaded from '../../src/components/ui/Loaded';
import ScreenHeader from '../../src/components/ui/ScreenHeader';
import Stack from '../../src/components/ui/Stack';
import { SPACE } from '../../src/constants/layout';
import { useMe } from '../../src/hooks/account/useMe';
import { useSignOut } from '../../src/hooks/account/useSignOut';
import { useText } from '../../src/hooks/useText';

export default function AccountLoadingScreen() {
  const { t } = useText();
  const me = useMe();
  const signOut = useSignOut();
  return (
    <Frame>
      <ScreenHeader title="Passada" source="account" />
      <Stack style={styles.content}>
        <Loaded query={me}>{() => null}</Loaded>
        {me.isError && (
          <Button variant="plain" label={t('common.signOut')} onPress={signOut.mutate} />
        )}
      </Stack>
    </Frame>
  );
}

const styles = StyleSheet.create({ content: { padding: SPACE.lg } });
