// The state of the form that corrects a workout.
import { useState } from 'react';

import { answersOf, editFormSchema, requestOf, typedFiguresIn } from '../../lib/workouts/editForm';
import { useSchemaForm } from '../useSchemaForm';
import { useDoubts } from './useDoubts';
import { useEditWorkout } from './useWorkout';

export function useEditForm(latest) {
  // A sync while the form is open must not look like something that the athlete changed.
  const [workout] = useState(latest);
  const first = answersOf(workout);
  const form = useSchemaForm(editFormSchema(workout), first);
  const edit = useEditWorkout(workout.id);
  const { doubts, saveIfLikely } = useDoubts();

  const save = form.handleSubmit((answers) => {
    const request = requestOf(answers, first, workout);
    saveIfLikely(typedFiguresIn(request, answers, workout), () => edit.mutate(request));
  });

  return { form, asks: (name) => name in first, save, edit, doubts };
}
