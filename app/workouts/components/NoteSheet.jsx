// Writes a workout's note. Closing the sheet saves it too, so that nothing typed is lost.
import { NOTE_LIMIT } from '@passada/domain/workouts/input';
import { useState } from 'react';

import TextField from '../../../src/components/form/TextField';
import Button from '../../../src/components/ui/Button';
import ErrorBanner from '../../../src/components/ui/ErrorBanner';
import Sheet from '../../../src/components/ui/Sheet';
import { useText } from '../../../src/hooks/useText';
import { useEditWorkout } from '../../../src/hooks/workouts/useWorkout';

export default function NoteSheet({ workout, onClose }) {
  const { t } = useText();
  const edit = useEditWorkout(workout.id);
  const [note, setNote] = useState(workout.note);
  const save = () => edit.mutate({ note }, { onSuccess: onClose });
  const canLeave = note === workout.note || edit.isError;

  return (
    <Sheet title={t('fields.note')} onClose={canLeave ? onClose : save}>
      <TextField
        multiline
        autoFocus
        label={t('workouts.edit.notePrompt')}
        maxLength={NOTE_LIMIT}
        value={note}
        onChange={setNote}
      />
      <ErrorBanner error={edit.error} />
      <Button label={t('common.save')} busy={edit.isPending} onPress={save} />
    </Sheet>
  );
}
