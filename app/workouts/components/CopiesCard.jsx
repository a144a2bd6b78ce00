// Each source's copy behind a workout that several of them recorded.
import Chip from '../../../src/components/ui/Chip';
import List from '../../../src/components/ui/List';
import ListRow from '../../../src/components/ui/ListRow';
import { useText } from '../../../src/hooks/useText';
import { describeCopy } from '../../../src/lib/workouts/describeCopy';

export default function CopiesCard({ workout }) {
  const words = useText();
  const { t } = words;
  const { copies } = workout;
  if (copies.length < 2) return null;
  return (
    <List title={t('workouts.copies.title', { total: copies.length })}>
      {copies.map((copy, index) => (
        <ListRow key={index} {...describeCopy(copy, workout, words)}>
          {index === 0 && copy.isWhole && <Chip tone="action" label={t('workouts.copies.shown')} />}
          {!copy.isWhole && <Chip label={t('workouts.copies.partial')} />}
        </ListRow>
      ))}
    </List>
  );
}
