// The workout as it happens, above its controls. Its header has the map and the touch lock.
import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import Frame from '../../../src/components/ui/Frame';
import IconButton from '../../../src/components/ui/IconButton';
import ScreenHeader from '../../../src/components/ui/ScreenHeader';
import Stack from '../../../src/components/ui/Stack';
import { SPACE } from '../../../src/constants/layout';
import { useMapChoice } from '../../../src/hooks/recorder/useMapChoice';
import { useRecording } from '../../../src/hooks/recorder/useRecording';
import { useBottomClearance } from '../../../src/hooks/useBottomClearance';
import { useText } from '../../../src/hooks/useText';
import { useRecorderSettings } from '../../../src/stores/recorder';
import Controls from './Controls';
import Readings from './Readings';
import TouchLock from './TouchLock';
import Warnings from './Warnings';

function KeepAwake() {
  useKeepAwake('recording', { suppressDeactivateWarnings: true });
  return null;
}

export default function LiveWorkout() {
  const { t } = useText();
  const title = useRecording(({ session, sport }) => session?.title ?? t(`sports.${sport}`));
  const isIndoor = useRecording((live) => live.isIndoor);
  const keepAwake = useRecorderSettings((settings) => settings.keepAwake);
  const map = useMapChoice();
  const isInSight = useIsFocused();
  const [isLocked, setIsLocked] = useState(false);

  return (
    <Frame>
      {/* Indoors no GPS keeps the app running behind a dark screen. */}
      {(keepAwake || isIndoor) && <KeepAwake />}
      <ScreenHeader title={title} source="phone">
        {map.isOptional && (
          <IconButton
            icon={map.isShown ? 'speedometer-outline' : 'map-outline'}
            label={t(map.isShown ? 'record.showTarget' : 'record.showMap')}
            onPress={map.toggle}
          />
        )}
        <IconButton
          icon={isLocked ? 'lock-closed' : 'lock-open-outline'}
          filled={isLocked}
          label={t('record.lock')}
          onPress={() => setIsLocked(true)}
        />
      </ScreenHeader>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <Warnings />
        {isInSight && <Readings showsMap={map.isShown} />}
      </ScrollView>
      <Stack gap="sm" style={[styles.footer, useBottomClearance()]}>
        <Controls />
      </Stack>
      {isLocked && <TouchLock onUnlock={() => setIsLocked(false)} />}
    </Frame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs },
  footer: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm },
});
