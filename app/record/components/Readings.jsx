// The step, the target or the map, the figures and the sensors. Only this part follows every fix.
import { useIsRoomy } from '../../../src/hooks/recorder/useIsRoomy';
import { useRecording } from '../../../src/hooks/recorder/useRecording';
import { useText } from '../../../src/hooks/useText';
import { gaugeOf } from '../../../src/lib/recorder/gauge';
import ClockCard from './ClockCard';
import LiveFigures from './LiveFigures';
import LiveMap from './LiveMap';
import Sensors from './Sensors';
import StepCard from './StepCard';
import TargetCard from './TargetCard';

export default function Readings({ showsMap }) {
  const live = useRecording();
  const words = useText();
  const isRoomy = useIsRoomy();
  const map = !live.isIndoor && <LiveMap lines={live.lines} position={live.position} />;
  const gauge = live.step && !showsMap ? gaugeOf(live, words) : null;

  return (
    <>
      {live.session && <StepCard live={live} isRoomy={isRoomy} />}
      {gauge && <TargetCard gauge={gauge} isRoomy={isRoomy} />}
      {showsMap && map}
      {live.session ? <LiveFigures live={live} leftOut={gauge?.name} /> : <ClockCard live={live} />}
      {!isRoomy && map}
      <Sensors live={live} />
    </>
  );
}
