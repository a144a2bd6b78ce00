// How a plan began and how far it has come. Each week carries both, and hands them to the next.
import { addDays, weekdayOf } from '../calendar.js';
import { trainingOf } from './days.js';
import { RUN_WALK_STAGES } from './sessions.js';
import { THRESHOLDS } from './thresholds.js';

export const firstDayOf = ({ today }, weekStart) => (weekStart > today ? weekStart : today);

/** `opening` is how a first week was sized when no history could size it. */
export function originOf(situation, { beginsOn, days, startingMin, opening = null }) {
  return {
    sport: situation.profile.sport,
    beginsOn,
    countsFrom: opening?.isRestart ? beginsOn : situation.countsFrom,
    startingMin: Math.max(Math.round(startingMin), situation.origin?.startingMin ?? 0),
    opening,
    sessions: days.flatMap((day) =>
      trainingOf([day]).map(({ sport, durationMin, load }) => ({
        weekday: weekdayOf(day.date),
        sport,
        minutes: durationMin,
        load,
      })),
    ),
  };
}

/** Run-walk and strength move on only after a week in which they were done. */
export function progressFor({ progress, workouts, history, origin, today }, weekStart) {
  const { runWalkUntilMin, runsToMoveOn } = THRESHOLDS.starter;
  const isNewRunner =
    origin && !history.isNewlyFound && history.sports.run.longestMin < runWalkUntilMin;
  const stage = isNewRunner ? progress.runWalkStage : null;
  if (weekStart <= today) return { ...progress, runWalkStage: stage };

  const since = addDays(history.end, -7);
  const timesDone = (sport) =>
    workouts.filter((workout) => workout.sport === sport && workout.date > since).length;
  const nextStage = stage !== null && timesDone('run') >= runsToMoveOn ? stage + 1 : stage;
  return {
    runWalkStage: nextStage === RUN_WALK_STAGES.length ? null : nextStage,
    strengthWeeks: progress.strengthWeeks + Math.min(1, timesDone('strength')),
  };
}
