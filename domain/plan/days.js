// Measures of planned days. A day is `{ date, sessions, reason }`; all else follows from its sessions.
import { roundTo, sum } from '../numbers.js';

export const isHard = ({ type }) => type === 'tempo' || type === 'interval';
export const isLong = ({ type }) => type === 'long';
export const isStrength = ({ type }) => type === 'strength';
export const isRace = ({ kind }) => kind === 'race';

/** Strength carries no load, and race day is outside every limit. */
export const isTraining = (session) => !isStrength(session) && !isRace(session);

export const holds = (day, test) => Boolean(day?.sessions.some(test));

export const sessionsOf = (days) => days.flatMap((day) => day.sessions);

export const trainingOf = (days, sport) =>
  sessionsOf(days).filter((session) => isTraining(session) && (!sport || session.sport === sport));

export const minutesOf = (days, sport) => sum(trainingOf(days, sport), (one) => one.durationMin);

export const loadOf = (days) => roundTo(sum(trainingOf(days).map(({ load }) => load)), 2);

export const plannedIn = (days) => ({ plannedLoad: loadOf(days), plannedMin: minutesOf(days) });

export const hardMinutesOf = ({ steps }) =>
  sum(steps, (step) => (step.zone > 2 ? step.durationS : 0)) / 60;

/** Rounds down, without losing a minute to binary fractions such as 0.7 × 90 = 62.999… */
export const wholeMinutes = (minutes) => Math.floor(minutes + 1e-6);

/** What a day's card shows. */
export function summaryOf({ sessions }) {
  const lead = sessions.find(isStrength) ?? sessions[0];
  return {
    type: lead?.type ?? 'rest',
    zone: lead?.zone ?? null,
    durationMin: sum(sessions, (session) => session.durationMin),
    load: roundTo(sum(sessions.map(({ load }) => load)), 2),
  };
}

const outlineOf = ({ sessions }) =>
  sessions.map((one) => [one.sport, one.kind, one.durationMin, hardMinutesOf(one)]).join();

export const isSameTraining = (day, other) => outlineOf(day) === outlineOf(other);
