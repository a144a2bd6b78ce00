// The workout as it happens: map, step, figures and sensors, above Pause and Finish.
import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { ScrollView, StyleSheet } from 'react-native';

import Screen from '../../../src/components/ui/Screen';
import { SPACE } from '../../../src/constants/layout';
import { useRecording } from '../../../src/hooks/recorder/useRecording';
import { useText } from '../../../src/hooks/useText';
import { useRecorderSettings } from '../../../src/stores/recorder';
import Controls from './Controls';
import LiveFigures from './LiveFigures';
import LiveMap from './LiveMap';
import Sensors from './Sensors';
import StepCard from './StepCard';
import Warnings from './Warnings';

function KeepAwake() {
  useKeepAwake('recording', { suppressDeactivateWarnings: true });
  return null;
}

// Only this part follows every fix.
function Readings() {
  const live = useRecording();
  return (
    <>
      <LiveMap lines={live.lines} position={live.position} />
      {live.session && <StepCard steps={live.session.steps} step={live.step} />}
      <LiveFigures live={live} />
      <Sensors signal={live.signal} hasBeat={Boolean(live.bpm)} />
    </>
  );
}

export default function LiveWorkout() {
  const { t } = useText();
  const title = useRecording(({ session, sport }) => session?.title ?? t(`sports.${sport}`));
  const keepAwake = useRecorderSettings((settings) => settings.keepAwake);
  const isInSight = useIsFocused();

  return (
    <Screen title={title} source="phone" scroll={false} offlineMessage={null} footer={<Controls />}>
      {keepAwake && <KeepAwake />}
      <ScrollView tabIndex={0} style={styles.wide} contentContainerStyle={styles.content}>
        <Warnings />
        {isInSight && <Readings />}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  wide: { marginHorizontal: -SPACE.lg },
  content: { flexGrow: 1, gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xs },
});
