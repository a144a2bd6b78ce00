// How the GPS and each paired sensor are doing.
import Chip from '../../../src/components/ui/Chip';
import Row from '../../../src/components/ui/Row';
import { usePairedDevice } from '../../../src/hooks/sensors/usePairedDevice';
import { useAnnouncement } from '../../../src/hooks/useAnnouncement';
import { useText } from '../../../src/hooks/useText';
import { sensorKindsFor, SENSORS } from '../../../src/lib/sensors/kinds';
import { useSensors } from '../../../src/stores/sensors';

const SIGNAL_TONES = { finding: 'action', good: 'good', weak: 'decision', lost: 'danger' };

function StatusChip(props) {
  useAnnouncement(props.label);
  return <Chip {...props} />;
}

function SensorChip({ kind, isHeard }) {
  const { t } = useText();
  const problem = useSensors((sensors) => sensors.problem);
  if (usePairedDevice(kind) === null) return null;
  if (isHeard) return <StatusChip tone="good" label={t(`sensors.${kind}.connected`)} />;
  const label = t(problem ? `sensors.problems.${problem}.title` : `sensors.${kind}.connecting`);
  return <StatusChip tone="decision" label={label} />;
}

export default function Sensors({ live }) {
  const { t } = useText();
  const { signal, sport } = live;
  return (
    <Row wrap centred role="status">
      <StatusChip tone={SIGNAL_TONES[signal]} label={t(`record.signal.${signal ?? 'indoors'}`)} />
      {sensorKindsFor(sport).map((kind) => (
        <SensorChip key={kind} kind={kind} isHeard={live[SENSORS[kind].figure] !== null} />
      ))}
    </Row>
  );
}
