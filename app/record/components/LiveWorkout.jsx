// The workout as it happens: map, step, figures and sensors, above Pause and Finish.
import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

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

// On a shorter screen something is out of sight, and that had better be the map than the clock.
const HEIGHT_FOR_EVERYTHING = 760;

function KeepAwake() {
  useKeepAwake('recording', { suppressDeactivateWarnings: true });
  return null;
}

// Only this part follows every fix.
function Readings() {
  const live = useRecording();
  const { height, fontScale } = useWindowDimensions();
  const isRoomy = height / fontScale >= HEIGHT_FOR_EVERYTHING;
  const map = <LiveMap lines={live.lines} position={live.position} />;
  const figures = <LiveFigures live={live} />;
  return (
    <>
      {isRoomy ? map : figures}
      {live.session && <StepCard steps={live.session.steps} step={live.step} />}
      {isRoomy ? figures : map}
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
