// Phrases that the screen and the voice share. `words` is `{ t, format }`.
import { secondsAhead } from '@passada/domain/guide/progress';
import { STILL_MPS } from '@passada/domain/track/stillness';

const ON_PLAN_S = 10;

/** "8 min", "20 s" or "1:30". */
export function lengthOf(seconds, { format }) {
  if (seconds % 60 === 0) return format.hoursAndMinutes(seconds / 60);
  return seconds < 60 ? `${seconds} s` : format.duration(seconds);
}

export const middleOf = ({ low, high }) => (low + high) / 2;

/** A lap's power, or else its pace or speed, or else null. */
export function effortOf({ average: { speed, power } }, sport, { format }) {
  if (power !== null) return format.power(power.value);
  return speed !== null && speed.value >= STILL_MPS ? format.paceOrSpeed(speed.value, sport) : null;
}

/** "On plan", or "0:25 ahead of plan". `progress` is `{ distanceM, activeS }`. */
export function standingOf(stretches, progress, { t, format }) {
  const aheadS = secondsAhead(stretches, progress);
  if (Math.abs(aheadS) < ON_PLAN_S) return t('record.race.onPlan');
  const time = format.duration(Math.abs(aheadS));
  return t(aheadS > 0 ? 'record.race.ahead' : 'record.race.behind', { time });
}
