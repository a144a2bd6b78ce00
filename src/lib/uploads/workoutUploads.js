// How a recording or a manual entry goes into the upload queue.
import { clamp } from '@passada/domain/numbers';
import { MAX_DURATION_S } from '@passada/domain/workouts/metrics';
import { packWorkout } from '@passada/domain/workouts/packing';

import { pendingSummary } from '../workouts/pendingReport';

/** The queue item and payload for a body as `POST /v1/workouts` takes it. */
export function workoutUpload(body) {
  const payload = packWorkout({
    // It may be uploaded from another time zone, and must keep the day on which it was done.
    utcOffsetMin: -new Date(body.startAt).getTimezoneOffset(),
    ...body,
    // A recording that was left running for days is cut to what the server takes, not refused.
    ...('endS' in body && { endS: clamp(body.endS, 1, MAX_DURATION_S) }),
  });
  return {
    item: { id: body.clientId, kind: 'workout', summary: pendingSummary(payload) },
    payload,
  };
}
