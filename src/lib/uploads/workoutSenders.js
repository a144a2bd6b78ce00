// Sends a queued workout with the athlete's edits, or the news that it was deleted.
import { unpackWorkout } from '@passada/domain/workouts/packing';

import { failure } from '../../services/api';

/** Samples that were damaged on the disk are gone, but the workout's totals still go up. */
function bodyOf({ id, summary }, payload) {
  try {
    return unpackWorkout(payload);
  } catch {
    const { sport, startAt, utcOffsetMin, durationS, distanceM, avgHr } = summary;
    const totals = { durationS, distanceM: distanceM || null, avgHr };
    return { clientId: id, sport, startAt, utcOffsetMin, ...totals };
  }
}

/** An item's `edits`, if it has any, are the body of `PATCH /v1/workouts/:id`. */
export const workoutSender = (api, onStored) => ({
  async send(item, { token, read, signal, onMove }) {
    const options = { token, signal, timeout: 0, onUploadProgress: onMove };
    const workout = await api.post('/v1/workouts', bodyOf(item, await read()), options);
    if (!workout?.externalId) throw failure('unreachable');
    if (workout.deleted) return;
    const path = `/v1/workouts/${item.id}`;
    onStored(item, item.edits ? await api.patch(path, item.edits, options) : workout);
  },
});

export const deletionOf = (clientId) => ({
  id: `${clientId}-deletion`,
  kind: 'workoutDeletion',
  summary: { clientId },
});

export const deletionSender = (api) => ({
  send: ({ summary }, { token }) =>
    api.delete(`/v1/workouts/sent/${summary.clientId}`, {}, { token }),
});
