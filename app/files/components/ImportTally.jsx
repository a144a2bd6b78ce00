// How many files are imported, still to go, and refused.
import Chip from '../../../src/components/ui/Chip';
import Row from '../../../src/components/ui/Row';
import { useText } from '../../../src/hooks/useText';

const TONES = { imported: 'good', waiting: 'action', refused: 'danger' };

function stateOf({ refusal, isPending }) {
  if (refusal) return 'refused';
  return isPending ? 'waiting' : 'imported';
}

export default function ImportTally({ files }) {
  const { t } = useText();
  return (
    <Row wrap role="status" aria-live="polite">
      {Object.entries(TONES).map(([state, tone]) => {
        const count = files.filter((file) => stateOf(file) === state).length;
        const label = t(`files.tally.${state}`, { count });
        return count > 0 && <Chip key={state} tone={tone} label={label} />;
      })}
    </Row>
  );
}
