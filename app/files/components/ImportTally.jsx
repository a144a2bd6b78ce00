// How many workouts are new or were already there, and how many files are to go or refused.
import { sum } from '@passada/domain/numbers';

import Chip from '../../../src/components/ui/Chip';
import Row from '../../../src/components/ui/Row';
import { useAnnouncement } from '../../../src/hooks/useAnnouncement';
import { useText } from '../../../src/hooks/useText';

const TONES = { added: 'good', known: 'zone1', waiting: 'action', refused: 'danger' };

export default function ImportTally({ queued, results }) {
  const { t } = useText();
  const waiting = queued.filter(({ refusal }) => refusal === null).length;
  const counts = {
    added: sum(results, ({ added }) => added),
    known: sum(results, ({ known }) => known),
    waiting,
    refused: sum(results, ({ refused }) => refused) + queued.length - waiting,
  };
  const chips = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([state, count]) => ({ tone: TONES[state], label: t(`files.tally.${state}`, { count }) }));
  useAnnouncement(waiting === 0 ? chips.map(({ label }) => label).join(', ') : null);

  return (
    <Row wrap role="status">
      {chips.map((chip) => (
        <Chip key={chip.tone} {...chip} />
      ))}
    </Row>
  );
}
