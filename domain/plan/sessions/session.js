// Builds a session from its family and dose. Its zone, load and distance follow from its steps.
import { roundTo, sum } from '../../numbers.js';
import { THRESHOLDS } from '../thresholds.js';
import { FAMILIES } from './families.js';
import { secondsOf, stepOf } from './steps.js';
import { middleOf } from './targets.js';

const { frames, speedByZone } = THRESHOLDS.session;

function loadOfSteps(steps, { easyLoad }) {
  const weightOf = (zone) => (zone > 2 ? Math.max(zone, easyLoad) : easyLoad);
  return roundTo(sum(steps, ({ durationS, zone }) => durationS * weightOf(zone)) / 60, 2);
}

function distanceOfSteps(sport, kind, steps, { easyMps }) {
  if (easyMps === null || sport === 'cycle') return null;
  // The usual speed of a walker or a new runner already averages their slow and quick parts.
  const isEven = sport === 'walk' || kind === 'runWalk';
  const speedOf = ({ zone, target }) => {
    if (zone > 2 && target) return middleOf(target);
    return easyMps * (isEven ? 1 : speedByZone[zone - 1]);
  };
  return 100 * Math.round(sum(steps, (step) => step.durationS * speedOf(step)) / 100);
}

/**
 * A session is `{ sport, type, kind, rung, zone, durationMin, distanceM, load, steps }`. `kind`
 * names its family, and `rung` its place on that family's ladder, or is null.
 */
export function sessionOf({ sport, type, kind, rung = null, steps }, paces) {
  // Strides are over before heart rate rises, so they don't set the session's zone.
  const zone = Math.max(...steps.map((step) => (step.kind === 'stride' ? 1 : step.zone)));
  return {
    sport,
    type,
    kind,
    rung,
    zone,
    durationMin: secondsOf(steps) / 60,
    distanceM: distanceOfSteps(sport, kind, steps, paces[sport]),
    load: loadOfSteps(steps, paces[sport]),
    steps,
  };
}

/** What stands before and after a session's set. */
export function frameOf({ type, kind }) {
  if (kind in frames) return frames[kind];
  return type === 'easy' ? frames.easy : frames.hard;
}

/** The steps of `minutes` in all: `set`, with the time to spare shared out around it. */
export function framed(family, set, minutes, paces) {
  const { sport, kind } = family;
  const easy = (stepKind, seconds) =>
    kind === 'runWalk'
      ? stepOf(stepKind, seconds, 1)
      : stepOf(stepKind, seconds, THRESHOLDS.sports[sport].easyZone, paces[sport].targets.easy);
  if (!set.length) return [easy('easy', minutes * 60)];

  const { before, beforeMin, after, afterMin, afterShare } = frameOf(family);
  const aroundS = minutes * 60 - secondsOf(set);
  const afterS = 60 * (afterMin + Math.floor((aroundS / 60 - beforeMin - afterMin) * afterShare));
  return [easy(before, aroundS - afterS), ...set, easy(after, afterS)].filter(
    ({ durationS }) => durationS > 0,
  );
}

function setOf({ sport, kind, rung }, paces) {
  const { work, ladder } = FAMILIES[sport][kind];
  if (!ladder) return [];
  const { worksMin, restMin } = ladder[rung];
  const rest = stepOf(kind === 'runWalk' ? 'walk' : 'recover', restMin * 60, 1);
  return worksMin.flatMap((workMin, at) => [
    ...(at > 0 ? [rest] : []),
    ...work.map((part) =>
      stepOf(part.kind, workMin * part.share * 60, part.zone, paces[sport].targets[part.pace]),
    ),
  ]);
}

/** The minutes of work in a dose, which is `{ sport, kind, rung }`. */
export const workMinutesOf = ({ sport, kind, rung }) =>
  sum(FAMILIES[sport][kind].ladder[rung].worksMin);

/** The shortest session that holds a dose. */
export function leastMinutesFor(dose) {
  const { type, ladder } = FAMILIES[dose.sport][dose.kind];
  const { worksMin, restMin } = ladder[dose.rung];
  const { beforeMin, afterMin } = frameOf({ ...dose, type });
  const restsMin = restMin * (worksMin.length - 1);
  return Math.ceil(roundTo(beforeMin + sum(worksMin) + restsMin + afterMin, 3));
}

export function buildSession({ sport, kind, rung = null, minutes }, paces) {
  const family = { sport, kind, rung, type: FAMILIES[sport][kind].type };
  const steps = framed(family, setOf(family, paces), minutes, paces);
  return sessionOf({ ...family, steps }, paces);
}
