// Fits a newly planned week onto the days that are left of the one under way.
import { sum } from '../../numbers.js';
import {
  dayOf,
  durationOf,
  holds,
  isLong,
  isRace,
  isStrength,
  minutesOf,
  plannedIn,
  roundDown,
  shortestOf,
  trainingOf,
} from '../days.js';
import { repeatingDaysOf } from '../inForce/repeatedWeek.js';
import { mondayAfter } from '../inForce/weekInForce.js';
import { madeEasy, shortened } from '../sessions/lighter.js';
import { THRESHOLDS } from '../thresholds.js';

const countOf = (days, test) => days.filter((day) => holds(day, test)).length;

/** Applies `change` to each session of a day. It gives a session, or `[]` to drop it. */
function changed(day, change) {
  const sessions = day.sessions.flatMap(change);
  const isSame =
    sessions.length === day.sessions.length &&
    sessions.every((one, at) => one === day.sessions[at]);
  return isSame
    ? day
    : dayOf(day.date, sessions, { code: sessions.length ? 'trimmed' : 'restEnough' });
}

/** Changes the sessions that pass `test`, first to last, while more days hold one than `fresh` has. */
function capped(open, { spent, fresh }, test, change) {
  const excess = countOf([...spent, ...open], test) - countOf(fresh.days, test);
  const tooMany = open.filter((day) => holds(day, test)).slice(0, Math.max(0, excess));
  return open.map((day) =>
    tooMany.includes(day) ? changed(day, (one) => (test(one) ? change(one) : one)) : day,
  );
}

function withinDays(open, { spent }, daysPerWeek) {
  const isTrainingDay = (day) => day.sessions.length > 0 && !holds(day, isRace);
  const excess = [...spent, ...open].filter(isTrainingDay).length - daysPerWeek;
  const lightestFirst = open.filter(isTrainingDay).sort((a, b) => minutesOf([a]) - minutesOf([b]));
  const dropped = lightestFirst.slice(0, Math.max(0, excess));
  return open.map((day) => (dropped.includes(day) ? changed(day, () => []) : day));
}

/** What is left of a sport's minutes. Missed sessions give up their share of the week. */
function allowanceOf(sport, matched, { spent, fresh }) {
  const missed = trainingOf(spent).filter(({ status }) => status === 'missed');
  const missedShare = durationOf(missed) / (minutesOf(matched.days) || 1);
  const done = matched.workouts.filter(
    (one) => one.sport === sport && one.date >= matched.beginsOn,
  );
  const doneMin = sum(done, ({ durationS }) => durationS) / 60;
  return roundDown(minutesOf(fresh.days, sport) * (1 - missedShare) - doneMin);
}

/** Shortens a sport's sessions, the lightest first, until they are within its allowance. */
function withinAllowance(open, sport, allowanceMin, paces) {
  let excess = minutesOf(open, sport) - allowanceMin;
  const shorter = new Map();
  for (const session of trainingOf(open, sport).sort((a, b) => a.load - b.load)) {
    if (excess <= 0) break;
    const minutes = roundDown(session.durationMin - excess, THRESHOLDS.session.roundToMin);
    const stays = minutes >= shortestOf(sport);
    shorter.set(session, stays ? shortened(session, minutes, paces) : []);
    excess -= session.durationMin - (stays ? minutes : 0);
  }
  return open.map((day) => changed(day, (session) => shorter.get(session) ?? session));
}

/**
 * The days of the scene's week that are over or finished, with those of `fresh` for the rest. Together
 * they hold no more days or minutes than a whole week may. `forgivesMissed` is for a new beginning.
 */
export function remainderOf({ situation, week, matched }, fresh, { forgivesMissed }) {
  const { paces } = fresh;
  const isSpent = (day) =>
    forgivesMissed ? holds(day, ({ done }) => done) : !day.isOpen && !day.isBefore;
  const weeks = { fresh, spent: matched.days.filter(isSpent) };

  let open = fresh.days.filter((_, at) => matched.days[at].isOpen);
  open = capped(open, weeks, isStrength, () => []);
  open = capped(open, weeks, isLong, (long) =>
    madeEasy(long, THRESHOLDS.sports[long.sport].fullMin, paces),
  );
  open = withinDays(open, weeks, situation.profile.daysPerWeek);
  for (const sport of situation.sports) {
    open = withinAllowance(open, sport, allowanceOf(sport, matched, weeks), paces);
  }

  const figures = {
    ...fresh.figures,
    ...plannedIn(open),
    fromDate: open[0]?.date ?? mondayAfter(fresh.weekStart),
  };
  const isPart = figures.plannedLoad < fresh.figures.plannedLoad;
  const others = figures.limits.filter(({ code }) => code !== 'daysLeft');
  return {
    ...fresh,
    days: week.days.map((day) => open.find(({ date }) => date === day.date) ?? day),
    beginsOn: week.beginsOn,
    easedSince: week.easedSince ?? fresh.easedSince,
    figures: isPart ? { ...figures, limits: [...others, { code: 'daysLeft' }] } : figures,
    repeats: repeatingDaysOf(fresh),
    room: isPart || weeks.spent.length ? null : fresh.room,
  };
}
