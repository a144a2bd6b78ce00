// A sheet of options, each `{ value, label, edits }`. Choosing one saves its edits to the workout.
import { useState } from 'react';

import OptionCards from '../../../src/components/form/OptionCards';
import ErrorBanner from '../../../src/components/ui/ErrorBanner';
import Sheet from '../../../src/components/ui/Sheet';
import { useEditWorkout } from '../../../src/hooks/workouts/useWorkout';

export default function ChoiceSheet({ workout, title, options, value, onClose }) {
  const edit = useEditWorkout(workout.id);
  const [tapped, setTapped] = useState(value);

  function choose(chosen) {
    setTapped(chosen);
    edit.mutate(options.find((option) => option.value === chosen).edits, { onSuccess: onClose });
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <ErrorBanner error={edit.error} />
      <OptionCards options={options} value={edit.isPending ? tapped : value} onChange={choose} />
    </Sheet>
  );
}
