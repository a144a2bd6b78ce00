// How the GPS and the strap are doing.
import Chip from '../../../src/components/ui/Chip';
import Row from '../../../src/components/ui/Row';
import { useText } from '../../../src/hooks/useText';
import { usePairedStrap, useStrap } from '../../../src/stores/strap';

const SIGNAL_TONES = { finding: 'action', good: 'good', weak: 'decision', lost: 'danger' };

function StrapChip({ hasBeat }) {
  const { t } = useText();
  const problem = useStrap((strap) => strap.problem);
  if (hasBeat) return <Chip tone="good" label={t('strap.connected')} />;
  const label = t(problem ? `strap.problems.${problem}.title` : 'strap.connecting');
  return <Chip tone="decision" label={label} />;
}

export default function Sensors({ signal, hasBeat }) {
  const { t } = useText();
  const { device } = usePairedStrap();
  return (
    <Row wrap centred aria-live="polite">
      <Chip tone={SIGNAL_TONES[signal]} label={t(`record.signal.${signal}`)} />
      {device && <StrapChip hasBeat={hasBeat} />}
    </Row>
  );
}
