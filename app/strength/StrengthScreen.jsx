// A day's strength session: its overview, then the guide, then what was saved.
import { useState } from 'react';

import { useAddWorkout } from '../../src/hooks/workouts/useUploadQueue';
import { keepRun } from '../../src/stores/strengthRun';
import Finished from './components/Finished';
import Guide from './components/Guide';
import Overview from './components/Overview';

function Attempt({ date, onAgain }) {
  // The guide keeps the steps that it began with, whatever happens to the plan meanwhile.
  const [run, setRun] = useState(null);
  const saving = useAddWorkout();
  const save = (workout) =>
    saving.mutate({ sport: 'strength', ...workout }, { onSuccess: () => keepRun(null) });

  if (!saving.isIdle)
    return <Finished date={date} saving={saving} onRetry={save} onAgain={onAgain} />;
  if (run !== null) return <Guide run={run} onFinish={save} />;
  return <Overview date={date} onStart={setRun} onMarkDone={save} />;
}

export default function StrengthScreen({ route }) {
  const [attempt, setAttempt] = useState(0);
  return <Attempt key={attempt} date={route.params.date} onAgain={() => setAttempt(attempt + 1)} />;
}
