// Voice mode, in the composer's place: what it is doing, its one button, and Close.
import { useKeepAwake } from 'expo-keep-awake';
import { openSettings } from 'expo-linking';
import { StyleSheet, View } from 'react-native';

import Button from '../../../src/components/ui/Button';
import Card from '../../../src/components/ui/Card';
import IconButton from '../../../src/components/ui/IconButton';
import Stack from '../../../src/components/ui/Stack';
import Text from '../../../src/components/ui/Text';
import { SPACE } from '../../../src/constants/layout';
import { useAnnouncement } from '../../../src/hooks/useAnnouncement';
import { useText } from '../../../src/hooks/useText';
import VoiceButton from './VoiceButton';

const BUTTONS = {
  starting: { icon: 'mic' },
  listening: { icon: 'mic', action: 'endTurn' },
  thinking: { icon: 'ellipsis-horizontal' },
  speaking: { icon: 'volume-high', action: 'skipReply' },
  paused: { icon: 'mic-off', action: 'open' },
  denied: { icon: 'mic-off', action: 'open' },
};

// A browser has no settings to open.
const openPhoneSettings = () => openSettings().catch(() => {});

export default function VoicePanel({ voice }) {
  const { t } = useText();
  const { icon, action } = BUTTONS[voice.phase];
  const title = t(`coach.voice.${voice.phase}.title`);
  // Only with the microphone off: it would take the screen reader's voice for the athlete's.
  useAnnouncement(action === 'open' ? title : null);
  // A phone that locked itself would close voice mode in mid-conversation.
  useKeepAwake('voiceMode', { suppressDeactivateWarnings: true });

  return (
    <Card large tone="action">
      <Stack gap="xs" centred>
        <VoiceButton
          store={voice.store}
          icon={icon}
          label={action ? t(`coach.voice.${action}`) : title}
          onPress={voice[action]}
        />
        <Text variant="heading" role="status" centred>
          {title}
        </Text>
        <Text variant="caption" tone="secondary" centred>
          {t(`coach.voice.${voice.phase}.hint`)}
        </Text>
      </Stack>
      {voice.phase === 'denied' && (
        <Button variant="secondary" label={t('common.openSettings')} onPress={openPhoneSettings} />
      )}
      <View style={styles.close}>
        <IconButton icon="close" label={t('coach.voice.close')} onPress={voice.close} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  close: { position: 'absolute', top: SPACE.md, right: SPACE.md },
});
