// The days that a proposal changes. With more of them than `most`, it shows none.
import { diffsOf } from '../../lib/plan/days';
import Stack from '../ui/Stack';
import DiffRow from './DiffRow';

export default function ChangedDays({ proposal, most = Infinity }) {
  const changed = diffsOf(proposal)
    .flat()
    .filter(({ day }) => day.isChanged);
  if (changed.length === 0 || changed.length > most) return null;
  return (
    <Stack gap="none">
      {changed.map((diff) => (
        <DiffRow key={diff.day.date} {...diff} />
      ))}
    </Stack>
  );
}
