// Says how a workout went against its session. The phone and the server both run it.
import { isRace, isWork } from '../plan/index.js';
import { FINISHED_SHARE } from '../race/result.js';
import { ENDURANCE_SPORTS } from '../sports.js';
import { reviewEasy } from './easyGoing.js';
import { inSeconds, measureEffort } from './efforts.js';
import { driftOf, pacingOf, repetitionsFinding, splitOf } from './findings.js';
import { snappedToLaps } from './laps.js';
import { findRepetitions } from './repetitions.js';
import { signalsOf } from './signals.js';
import { lengthFinding, review } from './verdicts.js';
import { findWork, reviewWork } from './work.js';

// These are about form, which no pace, power or heart rate shows.
const DRILLS = ['spin', 'quickFeet'];
// Totals alone show that a session was cut short only when they are far under it.
const FAR_UNDER = 0.5;

const ofTotals = (workout, session) =>
  workout.durationS >= FAR_UNDER * session.durationMin * 60
    ? review('done')
    : review('partial', [lengthFinding('stoppedEarly', workout, session)]);

function ofUnplanned(workout) {
  const { signals, timeline, laps } = workout;
  const efforts = (workout.sport === 'walk' ? [] : findRepetitions(signals, timeline.stepS))
    .map((bout) => snappedToLaps(inSeconds(bout, timeline.stepS), laps))
    .map((span) => measureEffort(span, workout));
  if (!efforts.length) return review(null, [...splitOf(workout), ...driftOf(workout)]);
  return review(
    null,
    [repetitionsFinding(efforts, workout), ...pacingOf(efforts, workout)],
    efforts,
  );
}

/** A race is never too hard or too easy: it is finished or it isn't. */
function ofRace(workout, session) {
  const { distanceM: doneM, signals } = workout;
  const plannedM = session?.distanceM ?? null;
  if (doneM !== null && plannedM !== null && doneM < FINISHED_SHARE * plannedM) {
    return review('partial', [{ code: 'leftRace', doneM, plannedM }]);
  }
  const verdict = signals === null ? 'done' : 'asPlanned';
  const pacing = signals === null ? [] : splitOf(workout);
  return review(session && verdict, [{ code: 'raced' }, ...pacing]);
}

/** Strides are a few seconds of an easy run, so the run decides, unless they were left out. */
function ofStrides(workout, session, work) {
  const easy = reviewEasy(workout, session);
  if (workout.signals.speed === null) return easy;
  const { verdict, efforts } = findWork(workout, session.steps, work);
  const count = efforts.filter(({ isOnTarget }) => isOnTarget).length;
  const strides = { code: 'strides', count, planned: work.length };
  const areMissing = easy.verdict === 'asPlanned' && count < work.length / 2;
  if (areMissing) return review(verdict, [strides, ...easy.findings], efforts);
  return review(easy.verdict, [...easy.findings, strides], efforts);
}

/** What a review keeps of a planned session, which has its `date` and its `index` in that day. */
export function sessionForReview(session) {
  const { date, index, sport, type, kind, zone, durationMin, steps } = session;
  const { rung = null, distanceM = null } = session;
  return { date, index, sport, type, kind, rung, zone, durationMin, distanceM, steps };
}

/**
 * Takes a `workout` with its `timeline` and `laps`, the `session` that it completes or null, and
 * the heart rate `zones` of its day. A review is:
 *   verdict    one of VERDICTS, or null with no session
 *   findings   [{ code, ...figures }], the one behind the verdict first. wording.js words them
 *   efforts    the work steps found, or an unplanned workout's repetitions:
 *              [{ startS, durationS, distanceM, speedMps, avgHr, avgPowerW, zone }], where speed and
 *              power leave stops out and `zone` is the one that the heart reached; and, null when
 *              unplanned, the `step`'s index and `kind`, `isOnTarget`, and the `side` if it was not
 */
export function reviewOf({ workout: recorded, session, zones }) {
  if (!ENDURANCE_SPORTS.includes(recorded.sport)) return review(null);
  const signals = recorded.timeline === null ? null : signalsOf(recorded);
  const workout = { ...recorded, signals, zones };

  if (session !== null && session.sport !== workout.sport) return ofTotals(workout, session);
  if (session !== null && isRace(session)) return ofRace(workout, session);
  if (workout.isRace) return { ...ofRace(workout, null), verdict: session && 'harder' };
  if (session === null) return signals === null ? review(null) : ofUnplanned(workout);
  if (signals === null) return ofTotals(workout, session);

  const work = session.steps.flatMap((step, index) =>
    isWork(step) && !DRILLS.includes(step.kind) ? [index] : [],
  );
  if (!work.length) return reviewEasy(workout, session);
  if (session.kind === 'strides') return ofStrides(workout, session, work);
  return reviewWork(workout, session, work) ?? ofTotals(workout, session);
}
