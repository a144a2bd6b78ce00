// How a plan began and how far it has come. Each week carries this, and hands it to the next.
import { addDays, daysBetween, weekdayOf } from '../../calendar.js';
import { trainingOf } from '../days.js';
import { outcomeOf } from '../history/feedback.js';
import { hardHabitOf } from '../history/hardWork.js';
import { familyKeyOf } from '../sessions/doses.js';
import { THRESHOLDS } from '../thresholds.js';
import { firstStageOf, nextStageOf } from './newRunner.js';

/**
 *   start                  { sport, usualWeekdays, on, basis, sessions }: the first week, sized by
 *                          'history', as 'declared' or as the 'starter'
 *   stage, ladderEndedOn   a new runner's stage, and the week that they left the ladder
 *   doses                  for each family, its last session: { date, rung, outcome, struggles, nextRung }
 *   ownLevel               { goal, minutes }: each sport's weekly minutes when this goal was set
 *   hardHabit, comeback    as in history/hardWork.js and size/comeback.js
 *   gentleUntil, testedOn, strengthWeeks
 */
export const NO_PROGRESS = {
  start: null,
  stage: null,
  ladderEndedOn: null,
  doses: {},
  hardHabit: null,
  ownLevel: null,
  comeback: null,
  gentleUntil: null,
  testedOn: null,
  strengthWeeks: 0,
};

export const startOf = ({ profile, history }, on, basis, days) => ({
  sport: profile.sport,
  usualWeekdays: history.usualWeekdays,
  on,
  basis,
  sessions: days.flatMap((day) =>
    trainingOf([day]).map((session) => ({
      weekday: weekdayOf(day.date),
      sport: session.sport,
      minutes: session.durationMin,
      load: session.load,
    })),
  ),
});

/** A dose moves up after a session that went well, stays after a struggle, and drops after two. */
function doseAfter(session, date, last) {
  const { rung } = session;
  const outcome = outcomeOf(session);
  const struggles = outcome === 'struggled' ? (last?.struggles ?? 0) + 1 : 0;
  const drops = struggles >= THRESHOLDS.feedback.strugglesToDrop;
  const nextRung = Math.max(0, rung + (outcome === 'well' ? 1 : drops ? -1 : 0));
  return { date, rung, outcome, struggles: drops ? 0 : struggles, nextRung };
}

function dosesAfter(known, { pastDays, today, history }) {
  // A dose from long ago, or from before two weeks off, says little about today.
  const isLapsed = (history.recentBreak?.daysOff ?? 0) > THRESHOLDS.comeback.shares[0].upToDays;
  const since = isLapsed
    ? history.recentBreak.lastOn
    : addDays(today, -THRESHOLDS.history.daysRead);
  const doses = Object.fromEntries(Object.entries(known).filter(([, { date }]) => date > since));
  for (const { date, sessions } of pastDays) {
    for (const session of sessions.filter(({ done, rung }) => done && Number.isInteger(rung))) {
      const last = doses[familyKeyOf(session)];
      if (date > (last?.date ?? since))
        doses[familyKeyOf(session)] = doseAfter(session, date, last);
    }
  }
  return doses;
}

function ladderAfter(known, situation, weekStart) {
  const { stage, ladderEndedOn } = known;
  if (ladderEndedOn !== null) return { stage, ladderEndedOn };
  if (stage === null || situation.history.isNewlyFound) {
    return { stage: firstStageOf(situation, false), ladderEndedOn };
  }
  const next = weekStart > situation.today ? nextStageOf(situation) : stage;
  return { stage: next, ladderEndedOn: next === null ? weekStart : null };
}

function ownLevelAfter({ ownLevel }, { profile, race, history, sports }) {
  const goal = race?.date ?? profile.goal ?? null;
  if (ownLevel !== null && ownLevel.goal === goal && !history.isNewlyFound) return ownLevel;
  const minutes = sports.map((sport) => [sport, Math.round(history.habits[sport].chronicMin)]);
  return minutes.some(([, each]) => each > 0)
    ? { goal, minutes: Object.fromEntries(minutes) }
    : null;
}

/** The progress that the week of `weekStart` is planned with. A new sport starts afresh. */
export function progressFor(situation, weekStart) {
  const { current, start, profile, today } = situation;
  const known = start === null ? NO_PROGRESS : current.progress;
  const needsCare = profile.hasRecentInjury || profile.hasCondition;
  const didStrength =
    start !== null &&
    daysBetween(today, weekStart) > 0 &&
    current.workouts.some(({ sport }) => sport === 'strength');
  return {
    ...known,
    ...ladderAfter(known, situation, weekStart),
    doses: dosesAfter(known.doses, situation),
    hardHabit: hardHabitOf(situation),
    ownLevel: ownLevelAfter(known, situation),
    gentleUntil: needsCare
      ? (known.gentleUntil ?? addDays(weekStart, 7 * THRESHOLDS.gentleStart.weeks))
      : null,
    strengthWeeks: known.strengthWeeks + (didStrength ? 1 : 0),
  };
}
