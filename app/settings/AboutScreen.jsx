// What Passada is and is not, and what it does with the athlete's data.
import { PRIVACY_TOPICS } from '@passada/domain/privacy';
import Constants from 'expo-constants';

import PrivacyLink from '../../src/components/profile/PrivacyLink';
import Banner from '../../src/components/ui/Banner';
import Card from '../../src/components/ui/Card';
import IconBadge from '../../src/components/ui/IconBadge';
import Row from '../../src/components/ui/Row';
import Screen from '../../src/components/ui/Screen';
import Text from '../../src/components/ui/Text';
import { useText } from '../../src/hooks/useText';

const TOPIC_ICONS = {
  kept: 'server',
  use: 'shield-checkmark',
  sensors: 'location',
  healthStore: 'heart',
  others: 'git-network',
  howLong: 'time',
  leaving: 'exit',
};

export default function AboutScreen() {
  const { t } = useText();
  return (
    <Screen
      title={t('settings.links.About.title')}
      source={{ text: 'Passada' }}
      offlineMessage={null}
    >
      <Banner
        tone="action"
        icon="medkit"
        title={t('privacy.medical.title')}
        message={t('privacy.medical.text')}
      />
      {PRIVACY_TOPICS.map((topic) => (
        <Card key={topic}>
          <Row gap="md">
            <IconBadge name={TOPIC_ICONS[topic]} size={36} />
            <Text variant="heading" role="heading" aria-level={2} grow>
              {t(`privacy.${topic}.title`)}
            </Text>
          </Row>
          <Text tone="soft">{t(`privacy.${topic}.text`)}</Text>
        </Card>
      ))}
      <PrivacyLink />
      <Text variant="caption" tone="soft" centred>
        {t('settings.version', { version: Constants.expoConfig.version })}
        {'\n'}
        {t('common.tagline')}
      </Text>
    </Screen>
  );
}
