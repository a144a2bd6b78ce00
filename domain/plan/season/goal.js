// Where the athlete stands on the way to their goal, for the top of This Week.
import { daysBetween, weekStartOf } from '../../calendar.js';
import { expectedRace } from '../../race/expected.js';
import { racesOf } from '../inForce/weekInForce.js';
import { THRESHOLDS } from '../thresholds.js';
import { STAGES_MIN } from './newRunner.js';
import { NO_PROGRESS } from './progress.js';
import { placeBefore, placeWithNoRace, weekNumberOf } from './season.js';

/** `{ durationS, lowS, highS }` for the race to come, or null with nothing of the athlete's to go by. */
export function predictionOf(situation) {
  const { durationS, lowS, highS, isFounded } = expectedRace(situation.race, situation);
  return isFounded ? { durationS, lowS, highS } : null;
}

/** `weekNumber` of `weekCount` counts the season's weeks, the ladder's stages or a block's weeks. */
export function goalOf(situation) {
  const { race, today, current, profile } = situation;
  const weekStart = weekStartOf(today);
  const none = { kind: profile.goal ?? null, race, block: null, daysLeft: null, predictedS: null };
  if (race !== null) {
    return {
      ...none,
      kind: 'race',
      block: placeBefore(race, weekStart).block,
      weekNumber: weekNumberOf(race.setOn, weekStart),
      weekCount: weekNumberOf(race.setOn, weekStartOf(race.date)),
      daysLeft: daysBetween(today, race.date),
      predictedS: predictionOf(situation)?.durationS ?? null,
    };
  }
  const progress = current?.progress ?? NO_PROGRESS;
  const { stage } = progress;
  if (stage !== null) {
    return { ...none, kind: 'startRunning', weekNumber: stage + 1, weekCount: STAGES_MIN.length };
  }
  const { emphasis, weekOfBlock } = placeWithNoRace(situation, weekStart, progress);
  return {
    ...none,
    // A race goal with no race left is no goal.
    kind: none.kind === 'race' ? null : none.kind,
    block: emphasis,
    weekNumber: weekOfBlock + 1,
    weekCount: THRESHOLDS.lighterWeek.every,
  };
}

export const lastRaceOf = ({ plan, today }) =>
  racesOf(plan)
    .filter(
      ({ date }) => date < today && daysBetween(date, today) <= THRESHOLDS.race.shownAfterDays,
    )
    .at(-1) ?? null;

/** With no heart rate in their workouts, or a reason not to trust it, the athlete sees talk-test words. */
export function goesByFeel({ workouts, profile, current, today }) {
  const gentleUntil = current?.progress.gentleUntil ?? null;
  const needsCare = Boolean(profile.hasCondition) || (gentleUntil !== null && today < gentleUntil);
  return needsCare || !workouts.some(({ avgHr, ignoresHeartRate }) => avgHr && !ignoresHeartRate);
}
