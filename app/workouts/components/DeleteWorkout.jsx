// Deletes a workout that the athlete recorded, typed or imported, after asking.
import { OWN_SOURCES } from '@passada/domain/workouts/copy';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import ConfirmSheet from '../../../src/components/ui/ConfirmSheet';
import List from '../../../src/components/ui/List';
import ListRow from '../../../src/components/ui/ListRow';
import { useText } from '../../../src/hooks/useText';
import { useDiscardUpload } from '../../../src/hooks/workouts/useUploadQueue';
import { useDeleteWorkout } from '../../../src/hooks/workouts/useWorkout';

export default function DeleteWorkout({ workout, isPending }) {
  const { t } = useText();
  const navigation = useNavigation();
  const [isAsking, setIsAsking] = useState(false);
  const thenLeave = { onSuccess: () => navigation.goBack() };
  const fromServer = useDeleteWorkout(workout.id, thenLeave);
  const fromQueue = useDiscardUpload(workout.id, thenLeave);
  const removal = isPending ? fromQueue : fromServer;

  const staying = workout.sources.filter((source) => !OWN_SOURCES.includes(source));
  if (staying.length === workout.sources.length) return null;
  const sources = staying.map((source) => t(`sources.${source}`)).join(', ');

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
        />
      )}
    </>
  );
}
