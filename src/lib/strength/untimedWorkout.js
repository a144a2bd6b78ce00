// A session done without the timer takes its planned time, and must start on its own date.
import { deviceInstant, MINUTE_MS } from '@passada/domain/calendar';
import { clamp } from '@passada/domain/numbers';

export function untimedWorkout({ durationMin }, date, now) {
  const justDoneMs = now - durationMin * MINUTE_MS;
  const startMs = clamp(justDoneMs, deviceInstant(date), deviceInstant(date, '23:00'));
  return { startAt: new Date(startMs).toISOString(), durationS: durationMin * 60 };
}
