// Deletes a workout that the athlete recorded, typed or imported, after asking.
import { sourceName } from '@passada/domain/health/origins';
import { OWN_SOURCES } from '@passada/domain/workouts/copy';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import ConfirmSheet from '../../../src/components/ui/ConfirmSheet';
import List from '../../../src/components/ui/List';
import ListRow from '../../../src/components/ui/ListRow';
import { useText } from '../../../src/hooks/useText';
import { useDiscardUpload } from '../../../src/hooks/workouts/useUploadQueue';
import { useDeleteWorkout } from '../../../src/hooks/workouts/useWorkout';
import { describeCopy } from '../../../src/lib/workouts/describeCopy';

export default function DeleteWorkout({ workout, isPending }) {
  const words = useText();
  const { t } = words;
  const navigation = useNavigation();
  const [isAsking, setIsAsking] = useState(false);
  const thenLeave = { onSuccess: () => navigation.goBack() };
  const fromServer = useDeleteWorkout(workout.id, thenLeave);
  const fromQueue = useDiscardUpload(workout.id, thenLeave);
  const removal = isPending ? fromQueue : fromServer;

  const staying = workout.copies.filter(({ source }) => !OWN_SOURCES.includes(source));
  const going = workout.copies.filter(({ source }) => OWN_SOURCES.includes(source));
  if (!going.length) return null;
  const sources = [...new Set(staying.map((copy) => sourceName(copy, t)))].join(', ');

  return (
    <>
      <List>
        <ListRow
          icon="trash-outline"
          tone="danger"
          title={t('workouts.remove.action')}
          onPress={() => setIsAsking(true)}
        />
      </List>
      {isAsking && (
        <ConfirmSheet
          title={t('workouts.remove.title')}
          message={
            sources ? t('workouts.remove.partly', { sources }) : t('workouts.remove.message')
          }
          confirmLabel={t('common.delete')}
          busy={removal.isPending}
          error={removal.error}
          onConfirm={removal.mutate}
          onClose={() => setIsAsking(false)}
        >
          <List title={t('workouts.remove.going')}>
            {going.map((copy, index) => (
              <ListRow key={index} {...describeCopy(copy, workout, words)} />
            ))}
          </List>
        </ConfirmSheet>
      )}
    </>
  );
}
