// A day's strength session: its overview, then the guide, then what was saved.
import { useState } from 'react';

import { useAddWorkout } from '../../src/hooks/workouts/useUploadQueue';
import Finished from './components/Finished';
import Guide from './components/Guide';
import Overview from './components/Overview';

export default function StrengthScreen({ route }) {
  const { date } = route.params;
  // The guide keeps the steps that it began with, whatever happens to the plan meanwhile.
  const [steps, setSteps] = useState(null);
  const saving = useAddWorkout();
  const save = (workout) => saving.mutate({ sport: 'strength', ...workout });

  if (!saving.isIdle) return <Finished date={date} saving={saving} />;
  if (steps) return <Guide steps={steps} onFinish={save} />;
  return <Overview date={date} onStart={setSteps} onMarkDone={save} />;
}
