// The adapter for a health store's workouts: checks each, and makes one copy for each of its legs.
import { sum } from '@passada/domain/numbers';

import { checkerFor } from '../http/validation.js';
import { prepareCopy } from '../workouts/prepare.js';
import { offsetMinOf, usableRecord } from './records.js';
import { MAX_LEGS, TOTALS, workoutInput } from './shapes.js';

const checkShape = checkerFor(workoutInput);

const legId = (externalId, position) => `${externalId}#${position + 1}`;

/** Every id under which a store's workout can have been kept. */
export const copyIdsOf = (externalId) => [
  externalId,
  ...Array.from({ length: MAX_LEGS }, (_, position) => legId(externalId, position)),
];

function measuresOf(part) {
  const { sport, startAt, heartRate, pauses } = part;
  const totals = Object.fromEntries(['durationS', ...TOTALS].map((name) => [name, part[name]]));
  const pausedS = sum(pauses ?? [], ({ from, to }) => Math.max(0, to - from));
  return { sport, startAt, heartRate, pauses, totals, elapsedS: totals.durationS + pausedS };
}

/** Throws a ValidationError or a Refusal for a workout that can't be kept. */
export function copiesOf({ athlete, now }, source, input) {
  const workout = usableRecord(checkShape(input));
  const { externalId, origin, legs } = workout;
  const shared = {
    source,
    origin,
    isIndoor: workout.isIndoor === true,
    utcOffsetMin: offsetMinOf(workout, workout.startAt, athlete),
  };
  const parts = legs?.length
    ? legs.map((leg, position) => ({
        ...measuresOf(leg),
        externalId: legId(externalId, position),
        isLeg: true,
      }))
    : [{ ...measuresOf(workout), externalId }];

  return {
    externalId,
    copies: parts.map((part) => prepareCopy({ ...part, ...shared }, now)),
  };
}
