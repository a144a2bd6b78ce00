// How many of the athlete's days hold an endurance session, and in which sport.
import { sum } from '../../numbers.js';
import { shortestOf } from '../days.js';
import { raceSizeOf } from '../season/raceWeeks.js';
import { strengthDaysOf } from '../sessions/strength.js';
import { THRESHOLDS } from '../thresholds.js';

/** Hands out `units` one at a time, each to the neediest item, until none needs any. */
export function handOut(units, amounts, needOf) {
  const given = [...amounts];
  for (let left = units; left > 0; left -= 1) {
    const needs = given.map(needOf);
    const most = Math.max(0, ...needs);
    if (!most) break;
    given[needs.indexOf(most)] += 1;
  }
  return given;
}

const roomOf = ({ sport, maxSessionMin, long }) =>
  Math.max(shortestOf(sport), Math.min(maxSessionMin, long.mostMin));

/**
 * Strength has days of its own unless that would cost a session which the athlete already does, or
 * which the goal or the minutes need. Sessions are added one at a time, once they are worth the trip.
 */
function enduranceDaysOf({ profile, history }, season, budgets) {
  const { race, goal } = season;
  const sessionsOf = (eachMin) => sum(budgets, (budget) => budget.minutes / eachMin(budget));
  const needed = sessionsOf((budget) =>
    Math.min(roomOf(budget), THRESHOLDS.sports[budget.sport].fullMin),
  );
  const wanted = Math.min(
    Math.max(
      profile.daysPerWeek - strengthDaysOf(profile),
      race === null ? THRESHOLDS.goals.sessions[goal] : raceSizeOf(race).sessions,
    ),
    Math.floor(sessionsOf(({ sport }) => THRESHOLDS.sports[sport].worthwhileMin)),
    history.usualDays ? history.usualDays + 1 : Infinity,
  );
  return Math.max(THRESHOLDS.starter.sessions, history.usualDays, Math.round(needed), wanted);
}

/** `[{ sport, count }]`. A day is dropped rather than given too short a session. */
export function sessionCounts({ situation, season, size, calendar }, budgets) {
  const days = Math.min(
    enduranceDaysOf(situation, season, size.budgets),
    size.maxSessions,
    calendar.weekdays.length,
  );
  const counts = handOut(
    days,
    budgets.map(() => 0),
    (count, at) => {
      const { sport, minutes } = budgets[at];
      if (count === 0) return Infinity;
      const isLadderFull =
        sport === 'run' && season.progress.stage !== null && count >= THRESHOLDS.newRunner.runs;
      if (isLadderFull || minutes < (count + 1) * shortestOf(sport)) return 0;
      const roomMin = count * roomOf(budgets[at]);
      return minutes / (count * THRESHOLDS.sports[sport].fullMin) + Math.max(0, minutes - roomMin);
    },
  );
  return budgets.map(({ sport }, at) => ({ sport, count: counts[at] }));
}
