// Reads the body of a sync. It only computes, so a large one can be read in a worker thread.
import { formatFor } from '@passada/domain/format';
import { textFor } from '@passada/domain/text';

import { parseBytes } from '../http/largeBodies.js';
import { checkerFor } from '../http/validation.js';
import { rowOf } from './incomingReadings.js';
import { syncInput } from './shapes.js';
import { sift } from './sift.js';
import { copiesOf } from './incomingWorkouts.js';

const checkShape = checkerFor(syncInput());

export function readBatch({ bytes, source, athlete, now }) {
  const { value: batch, error } = checkShape(parseBytes(bytes));
  if (error) throw error;

  const scope = { athlete, now, t: textFor(athlete.language), format: formatFor(athlete) };
  return {
    workouts: sift(scope, batch.workouts ?? [], (input) => copiesOf(scope, source, input)),
    readings: sift(scope, batch.readings ?? [], (input) => rowOf(scope, source, input)),
    deletions: batch.deletions ?? [],
  };
}
