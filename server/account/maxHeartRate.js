// Suggests a higher maximum heart rate when recent workouts have passed the one in use.
import { addDays } from '@passada/domain/calendar';

const RECENT_DAYS = 90;
// A dry strap or a loose watch can read far too high, so a peak counts once another comes close.
const HIGHEST_BELIEVED_BPM = 220;
const CLOSE_BPM = 5;

/** `{ workoutId, maxHr, date }` of the workout that shows it, or null. */
export async function suggestMaxHr({ db, athlete, today }) {
  const inUse = athlete.zoneBasis.maxHr;
  const peaks = await db('workouts')
    .where({ userId: athlete.id, excluded: false })
    .whereBetween('date', [addDays(today, -RECENT_DAYS), today])
    .whereBetween('maxHr', [inUse - CLOSE_BPM, HIGHEST_BELIEVED_BPM])
    .orderBy('maxHr', 'desc')
    .select('id as workoutId', 'maxHr', 'date');
  const [confirmed = null] = peaks
    .slice(0, -1)
    .filter(({ maxHr }, index) => maxHr - peaks[index + 1].maxHr <= CLOSE_BPM);
  return confirmed !== null && confirmed.maxHr > inUse ? confirmed : null;
}
