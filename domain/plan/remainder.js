// Fits a newly planned week onto the days that are left of the one under way.
import { daysBetween } from '../calendar.js';
import { sum } from '../numbers.js';
import { withRestExplained } from './dayReasons.js';
import { holds, isHard, isRace, isStrength, minutesOf, trainingOf, wholeMinutes } from './days.js';
import { shortestOf } from './minutes.js';
import { easedSession } from './sessions.js';

const ENOUGH = { code: 'restEnough' };
const TRIMMED = { code: 'trimmed' };

const countOf = (days, test) => days.filter((day) => holds(day, test)).length;

const withSessions = (day, sessions) => ({
  ...day,
  sessions,
  reason: sessions.length ? TRIMMED : ENOUGH,
});

/** Applies `change` to the days that hold something, first to last, while there are too many. */
function capped(open, { kept, fresh }, test, change) {
  let excess = countOf([...kept, ...open], test) - countOf(fresh.days, test);
  return open.map((day) => {
    if (excess <= 0 || !holds(day, test) || holds(day, isRace)) return day;
    excess -= 1;
    return change(day);
  });
}

/** What is left of a sport's minutes. Missed sessions give up their share of the week. */
function allowanceOf(sport, { current }, { kept, fresh }) {
  const missed = trainingOf(kept).filter(({ status }) => status === 'missed');
  const missedShare =
    sum(missed, ({ durationMin }) => durationMin) / (minutesOf(current.days) || 1);
  const done = current.workouts.filter(
    (one) => one.sport === sport && one.date >= current.beginsOn,
  );
  const doneMin = sum(done, ({ durationS }) => durationS) / 60;
  return wholeMinutes(minutesOf(fresh.days, sport) * (1 - missedShare) - doneMin);
}

/** Shortens a sport's sessions, the shortest first, until they are within its allowance. */
function withinAllowance(open, sport, situation, weeks) {
  let excess = minutesOf(open, sport) - allowanceOf(sport, situation, weeks);
  const shorter = new Map();
  for (const session of trainingOf(open, sport).sort((a, b) => a.load - b.load)) {
    if (excess <= 0) break;
    const left = session.durationMin - excess;
    const minutes = left >= shortestOf(session) / 2 ? Math.max(left, shortestOf(session)) : 0;
    shorter.set(session, easedSession(session, minutes, situation) ?? []);
    excess -= session.durationMin - minutes;
  }
  return open.map((day) =>
    holds(day, (session) => shorter.has(session))
      ? withSessions(
          day,
          day.sessions.flatMap((session) => shorter.get(session) ?? session),
        )
      : day,
  );
}

function withinWeek(open, weeks, situation) {
  const { kept } = weeks;
  const easy = (day) =>
    withSessions(day, [easedSession(day.sessions[0], day.sessions[0].durationMin, situation)]);
  const followsHard = ({ date }) =>
    kept.some((day) => holds(day, isHard) && Math.abs(daysBetween(day.date, date)) === 1);
  const withoutStrength = (day) =>
    withSessions(
      day,
      day.sessions.filter((one) => !isStrength(one)),
    );

  let days = open.map((day) => (holds(day, isHard) && followsHard(day) ? easy(day) : day));
  days = capped(days, weeks, isHard, easy);
  days = capped(days, weeks, isStrength, withoutStrength);
  const spare = situation.profile.daysPerWeek - countOf([...kept, ...days], Boolean);
  const lightestFirst = days
    .filter((day) => day.sessions.length && !holds(day, isRace))
    .sort((a, b) => minutesOf([a]) - minutesOf([b]));
  const dropped = lightestFirst.slice(0, Math.max(0, -spare));
  days = days.map((day) => (dropped.includes(day) ? withSessions(day, []) : day));
  return situation.sports.reduce(
    (left, sport) => withinAllowance(left, sport, situation, weeks),
    days,
  );
}

/**
 * The days of `old` that are over or finished, with those of `fresh` for the rest. Together they
 * hold no more training days, hard days or minutes than a whole week may.
 */
export function remainderOf(situation, old, fresh, { isRestart }) {
  const { days: matched } = situation.current;
  // Starting again forgives the days that were missed, but not those that were done.
  const isSpent = (day) =>
    isRestart ? holds(day, ({ done }) => done) : !day.isOpen && !day.isBefore;
  const kept = matched.filter(isSpent);
  const open = fresh.days.filter((_, at) => matched[at].isOpen);
  const fitted = withinWeek(open, { kept, fresh }, situation);
  const days = old.days.map((day) => fitted.find(({ date }) => date === day.date) ?? day);
  return withRestExplained(days, fresh.days);
}
