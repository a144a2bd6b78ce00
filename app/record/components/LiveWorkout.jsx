// The workout as it happens: map, step, figures and sensors, above Pause and Finish.
import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';

import Screen from '../../../src/components/ui/Screen';
import { useRecording } from '../../../src/hooks/recorder/useRecording';
import { useText } from '../../../src/hooks/useText';
import { useRecorderSettings } from '../../../src/stores/recorder';
import Controls from './Controls';
import LiveFigures from './LiveFigures';
import LiveMap from './LiveMap';
import Sensors from './Sensors';
import StepCard from './StepCard';
import { LiveWarnings } from './Warnings';

function KeepAwake() {
  useKeepAwake('recording', { suppressDeactivateWarnings: true });
  return null;
}

// Only this part follows every fix.
function Readings() {
  const live = useRecording();
  return (
    <>
      <LiveWarnings live={live} />
      <LiveMap lines={live.lines} position={live.position} isGuided={Boolean(live.session)} />
      {live.session && <StepCard steps={live.session.steps} step={live.step} bpm={live.bpm} />}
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
    <Screen title={title} source="phone" offlineMessage={null} footer={<Controls />}>
      {keepAwake && <KeepAwake />}
      {isInSight && <Readings />}
    </Screen>
  );
}
