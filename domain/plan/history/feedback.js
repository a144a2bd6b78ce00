// What the way that sessions went says about the next ones.
import { addDays } from '../../calendar.js';
import { isHard, isLong, trainingOf } from '../days.js';
import { THRESHOLDS } from '../thresholds.js';

const RULES = THRESHOLDS.feedback;

/** Whether an effort rating out of ten is well above what the session should have felt like. */
export function feltFarHarder(session, effort) {
  const expected = Math.max(
    RULES.effortByZone[session.zone - 1],
    isLong(session) ? RULES.longEffort : 0,
  );
  return Boolean(effort) && effort >= expected + RULES.farAboveBy;
}

/** 'well', 'struggled' or 'neither', for a session that a workout completed. */
export function outcomeOf(session) {
  const { effort, durationS, review } = session.done;
  const verdict = review?.verdict ?? 'done';
  const fellShort =
    session.status === 'partlyDone' ||
    verdict === 'partial' ||
    (verdict === 'easier' && isHard(session));
  if (fellShort || feltFarHarder(session, effort)) return 'struggled';
  // With only totals, doing the whole time is all that there is to go by.
  const isWhole = durationS >= RULES.wholeShare * 60 * session.durationMin;
  return verdict === 'asPlanned' || (verdict === 'done' && isWhole) ? 'well' : 'neither';
}

/** `{ ratings, nights, level }` for the last 7 days. The level is 'hold', 'ease' or null. */
export function strainOf(pastDays, poorNights, today) {
  const since = addDays(today, -RULES.days);
  const nights = poorNights.filter((date) => date > since).length;
  const ratings = trainingOf(pastDays.filter(({ date }) => date > since)).filter(
    (session) => session.done && feltFarHarder(session, session.done.effort),
  ).length;
  const isStrained = ratings >= RULES.ratingsToHold || nights >= RULES.nightsToHold;
  const isWorn = ratings > RULES.ratingsToHold || ratings + nights >= RULES.signsToEase;
  return { ratings, nights, level: isStrained ? (isWorn ? 'ease' : 'hold') : null };
}
