// A step's figure, large, moving at the pace that its repetitions are timed for.
import { EXERCISES } from '@passada/domain/strength/exercises';

import { movementOf } from '../../lib/strength/describe';
import Stack from '../ui/Stack';
import ExerciseFigure from './ExerciseFigure';

const LOOSE_REPETITION_S = { warmUp: 1.6, coolDown: 6 };

export default function MovingFigure({ step, height = 140, isStill }) {
  const repetitionS = EXERCISES[step.exercise]?.secondsEach ?? LOOSE_REPETITION_S[step.kind];
  return (
    <Stack centred>
      <ExerciseFigure
        movement={movementOf(step)}
        height={height}
        repetitionS={isStill ? undefined : repetitionS}
      />
    </Stack>
  );
}
