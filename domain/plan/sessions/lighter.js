// Makes a planned session shorter or easier, keeping its purpose for as long as it can.
import { isHard, isLong, roundUp } from '../days.js';
import { THRESHOLDS } from '../thresholds.js';
import { buildSession, framed, frameOf, leastMinutesFor, sessionOf } from './session.js';
import { isWork, repetitionsOf, secondsOf } from './steps.js';

/** The steps from the first bit of work to the last. */
function setIn({ steps }) {
  const work = steps.map(isWork);
  return steps.slice(Math.max(0, work.indexOf(true)), work.lastIndexOf(true) + 1);
}

const workSecondsOf = (set) => secondsOf(set.filter(isWork));

/** Drops repetitions from the end while `secondsIn(set)` is over `mostS`, then cuts the last short. */
function trimmed(set, mostS, secondsIn) {
  if (secondsIn(set) <= mostS) return set;
  const lastRest = set.map(isWork).lastIndexOf(false);
  if (lastRest >= 0) return trimmed(set.slice(0, lastRest), mostS, secondsIn);
  const share = Math.max(0, mostS) / secondsOf(set);
  return set
    .map((step) => ({ ...step, durationS: 60 * Math.floor((share * step.durationS) / 60) }))
    .filter(({ durationS }) => durationS > 0);
}

function isWorthDoing(session, set) {
  if (!isHard(session)) return set.length > 0;
  const leastMin = isLong(session) ? THRESHOLDS.hard.racePaceMin : THRESHOLDS.session.leastWorkMin;
  // A test that is cut short measures nothing.
  if (session.kind === 'test') return secondsOf(set) === secondsOf(setIn(session));
  return workSecondsOf(set) >= leastMin * 60;
}

function rebuilt(session, set, minutes, paces) {
  const { sport, durationMin } = session;
  if (isWorthDoing(session, set)) {
    const isSameDose = secondsOf(set) === secondsOf(setIn(session));
    const steps = framed(session, set, minutes, paces);
    return sessionOf({ ...session, steps, rung: isSameDose ? session.rung : null }, paces);
  }
  const staysLong = isLong(session) && minutes >= THRESHOLDS.change.stillLongShare * durationMin;
  return buildSession({ sport, kind: staysLong ? 'long' : 'easy', minutes }, paces);
}

/** Fits a session into `minutes`: easy minutes go first, then repetitions, and only then its kind. */
export function shortened(session, minutes, paces) {
  if (session.durationMin <= minutes) return session;
  const { beforeMin, afterMin } = frameOf(session);
  const set = trimmed(setIn(session), 60 * (minutes - beforeMin - afterMin), secondsOf);
  return rebuilt(session, set, minutes, paces);
}

/** A hard session with at most `share` of its work. A long one keeps its length. */
export function withLessWork(session, share, paces) {
  if (!isHard(session)) return session;
  const whole = setIn(session);
  const set = trimmed(whole, share * workSecondsOf(whole), workSecondsOf);
  const savedMin = isLong(session) ? 0 : roundUp((secondsOf(whole) - secondsOf(set)) / 60);
  const { beforeMin, afterMin } = frameOf(session);
  const leastMin = Math.max(
    roundUp(secondsOf(set) / 60 + beforeMin + afterMin),
    THRESHOLDS.sports[session.sport].shortestMin,
  );
  return rebuilt(session, set, Math.max(leastMin, session.durationMin - savedMin), paces);
}

/** An easy session of at most `mostMin` in place of this one. A run-walk keeps its walks. */
export function madeEasy(session, mostMin, paces) {
  const minutes = Math.min(mostMin, session.durationMin);
  if (session.kind === 'runWalk') return shortened(session, minutes, paces);
  return buildSession({ sport: session.sport, kind: 'easy', minutes }, paces);
}

/** A stage's session in `minutes`, with fewer runs where the whole of it doesn't fit. */
export function runWalkOf(stage, minutes, paces) {
  const dose = { sport: 'run', kind: 'runWalk', rung: stage };
  const whole = buildSession({ ...dose, minutes: Math.max(minutes, leastMinutesFor(dose)) }, paces);
  return shortened(whole, minutes, paces);
}

export const longestRunMinOf = ({ steps }) => Math.max(...repetitionsOf(steps)) / 60;
