// Planned days, and what can be measured of them.
import { roundTo, sum } from '../numbers.js';
import { THRESHOLDS } from './thresholds.js';

/** A day is `{ date, sessions, reason }`. Its reason is `{ code, ...figures }`, worded when shown. */
export const dayOf = (date, sessions, reason) => ({ date, sessions, reason });

export const hardMinutesOf = ({ steps }) =>
  sum(steps, (step) => (step.zone > 2 ? step.durationS : 0)) / 60;

export const isHard = (session) =>
  session.kind === 'longRacePace'
    ? hardMinutesOf(session) >= THRESHOLDS.hard.racePaceMin
    : session.type === 'tempo' || session.type === 'interval';

export const isStrength = ({ type }) => type === 'strength';
export const isRace = ({ kind }) => kind === 'race';
export const isLong = (session) => session.type === 'long' && !isRace(session);
export const isKey = (session) => isHard(session) || isLong(session);

/** Strength carries no load, and race day is outside every limit. */
export const isTraining = (session) => !isStrength(session) && !isRace(session);

export const holds = (day, test) => Boolean(day?.sessions.some(test));

export function sessionsOf(days, test = Boolean) {
  const sessions = [];
  for (const day of days) sessions.push(...day.sessions.filter(test));
  return sessions;
}

export const trainingOf = (days, sport = null) =>
  sessionsOf(days, (one) => isTraining(one) && (sport === null || one.sport === sport));

export const durationOf = (sessions) => sum(sessions, ({ durationMin }) => durationMin);

export const minutesOf = (days, sport) => durationOf(trainingOf(days, sport));

export const longestOf = (days, sport) =>
  Math.max(0, ...trainingOf(days, sport).map(({ durationMin }) => durationMin));

export const loadOf = (days) => roundTo(sum(trainingOf(days).map(({ load }) => load)), 2);

export const plannedIn = (days) => ({ plannedLoad: loadOf(days), plannedMin: minutesOf(days) });

/** Null unless every one of them has a distance. */
export const distanceOf = (sessions) =>
  sessions.length && sessions.every(({ distanceM }) => distanceM)
    ? sum(sessions, ({ distanceM }) => distanceM)
    : null;

/** How many hard days a week of so many sessions and minutes can carry. */
export const hardDaysCarried = (sessions, weekMin) =>
  THRESHOLDS.hard.needs.filter((needs) => sessions >= needs.sessions && weekMin >= needs.weekMin)
    .length;

export const isVeryLongRun = (sport, minutes) =>
  sport === 'run' && minutes > THRESHOLDS.longSession.veryLongMin;

export const shortestOf = (sport) => THRESHOLDS.sports[sport].shortestMin;

/** Rounds down, without losing a minute to binary fractions such as 0.7 × 90 = 62.999… */
export const roundDown = (minutes, unit = 1) => unit * Math.floor(minutes / unit + 1e-6);

export const roundUp = (minutes, unit = 1) => unit * Math.ceil(minutes / unit - 1e-6);

const outlineOf = ({ sessions }) =>
  sessions.map((one) => [one.sport, one.kind, one.steps.map(({ durationS }) => durationS)]).join();

export const isSameTraining = (day, other) => outlineOf(day) === outlineOf(other);

export const isSameWeek = (days, others) =>
  days.every((day, at) => isSameTraining(day, others[at]));
