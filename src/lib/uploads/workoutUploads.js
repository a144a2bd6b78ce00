// How a recording or a manual entry goes into the upload queue, and from there to the server.
import { wallClockAtOffset } from '@passada/domain/calendar';
import { clamp } from '@passada/domain/numbers';
import { analyseCopy } from '@passada/domain/workouts/analyse';
import { MAX_DURATION_S, normalCopy } from '@passada/domain/workouts/copy';
import { copyFromPhone } from '@passada/domain/workouts/input';
import { packWorkout, unpackWorkout } from '@passada/domain/workouts/packing';

/** The same analysis that the server will make of this payload. */
export function analysePayload(payload) {
  const body = unpackWorkout(payload);
  return { ...analyseCopy(normalCopy(copyFromPhone(body))), effort: body.effort };
}

/** The queue item and payload for a body as `POST /v1/workouts` takes it. */
export function workoutUpload(body) {
  const payload = packWorkout({
    // It may be uploaded from another time zone, and must keep the day on which it was done.
    utcOffsetMin: -new Date(body.startAt).getTimezoneOffset(),
    ...body,
    // A recording that was left running for days is cut to what the server takes, not refused.
    ...('endS' in body && { endS: clamp(body.endS, 1, MAX_DURATION_S) }),
  });
  const { sport, source, startAt, utcOffsetMin, figures } = analysePayload(payload);
  const summary = {
    sport,
    source,
    startAt: startAt.toISOString(),
    utcOffsetMin,
    date: wallClockAtOffset(startAt, utcOffsetMin).date,
    durationS: figures.durationS,
    distanceM: figures.distanceM,
    avgHr: figures.avgHr,
  };
  return { item: { id: body.clientId, kind: 'workout', summary }, payload };
}

// A long recording on a weak signal needs time: this allows for 10 kB a second.
const timeoutFor = (payload) => 20_000 + Math.round(payload.length / 2);

export const workoutSender = (api, onStored) => ({
  async send(item, { token, read }) {
    const payload = await read();
    const options = { token, timeout: timeoutFor(payload) };
    const workout = await api.post('/v1/workouts', unpackWorkout(payload), options);
    if (!workout?.externalId) throw new Error('The reply did not come from our server');
    onStored(item, workout);
  },
});
