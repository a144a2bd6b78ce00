// An invented athlete who does a session in a given manner, and the recording that they leave.
import { isWork } from '@passada/domain/plan';
import { zonesFor } from '@passada/domain/zones';

import { seededRandom } from '../../../dev/samples/outing.js';
import { NOISES, shift, START, withNoise } from '../../domain/track/outings.js';

export const ZONES = zonesFor({ maxHr: 188, restHr: 55 });

/** Each manner, and the verdict that it should get. `jog` leaves the work out altogether. */
export const MANNERS = {
  asPlanned: 'asPlanned',
  tooHard: 'harder',
  tooEasy: 'easier',
  jog: 'easier',
  cutShort: 'partial',
};

// What this athlete does in zones 1 to 5 when a step has no target: m/s, or watts on a bike.
const BY_FEEL = {
  run: [2.25, 2.78, 3.25, 3.6, 3.9],
  runWalk: [1.35, 2.1],
  walk: [1.35, 1.65],
  cycle: [115, 165, 205, 245, 285],
};
const STRIDE_MPS = 4.2;
const HILL = { grade: 0.07, slowing: 0.82 };

const middleOf = (zone) => (ZONES[zone - 1].lowBpm + ZONES[zone - 1].highBpm) / 2;

/** What the athlete sets out to hold in each step: `{ seconds, level, bpm, grade, step }`. */
function intentions(session, manner, between) {
  const feel = BY_FEEL[session.kind] ?? BY_FEEL[session.sport];
  const isDrill = ({ kind }) => ['stride', 'spin', 'quickFeet'].includes(kind);
  const isAllEasy = session.steps.every((step) => !isWork(step) || isDrill(step));
  const walksRecoveries = session.sport === 'run' && between(0, 1) < 0.3;
  const off = between(0.05, 0.12) * (session.sport === 'cycle' ? 1.6 : 1) + (isAllEasy ? 0.03 : 0);
  const ownBpm = between(-3, 3);

  return session.steps.map((planned, index) => {
    const step = manner === 'jog' ? { ...session.steps[0], kind: 'easy' } : planned;
    const usual = step.kind === 'stride' ? STRIDE_MPS : feel[step.zone - 1];
    const { low, high } = step.target ?? { low: usual * 0.98, high: usual * 1.02 };
    const inside = low + (high - low) * between(0.15, 0.85);
    const isJudged = isAllEasy ? !isDrill(step) : isWork(step);
    const side = isJudged ? ({ tooHard: 1, tooEasy: -1 }[manner] ?? 0) : 0;
    // Work that is too easy is still an effort: it is no slower than halfway down to easy going.
    const halfway = isAllEasy
      ? 0
      : Math.min((low + feel[session.steps[0].zone - 1]) / 2, 0.95 * low);
    const level = [Math.max(low * (1 - off), halfway), inside, high * (1 + off)][side + 1];
    const isWayDown = step.kind === 'recover' && session.kind === 'hills';
    return {
      step: isWork(step) && !['spin', 'quickFeet'].includes(step.kind) ? index : null,
      seconds: planned.durationS,
      level:
        step.kind === 'recover' && walksRecoveries
          ? 1.4
          : level * (step.kind === 'hill' ? HILL.slowing : 1),
      bpm: Math.min(middleOf(step.zone) + ownBpm + side * (12 + 60 * off), 188),
      grade: step.kind === 'hill' ? HILL.grade : isWayDown ? -HILL.grade : 0,
    };
  });
}

/** Ends the work after `share` of it, and half the time goes home easily from there. */
function cutShort(parts, share, between) {
  const hasWork = parts.some(({ step }) => step !== null) && parts[1].seconds > 30;
  const counted = parts.filter(({ step }) => !hasWork || step !== null);
  let leftS = share * counted.reduce((total, { seconds }) => total + seconds, 0);
  const done = [];
  for (const part of parts) {
    if (leftS <= 0) break;
    done.push({
      ...part,
      seconds: counted.includes(part) ? Math.min(part.seconds, leftS) : part.seconds,
    });
    if (counted.includes(part)) leftS -= part.seconds;
  }
  const goesHome = hasWork && between(0, 1) < 0.5;
  return goesHome ? [...done, { ...parts[0], seconds: between(180, 600) }] : done;
}

/** A quantity that wanders about zero by `size`, and forgets in about `memoryS`. */
function wandering(size, memoryS, between) {
  let value = 0;
  return () => (value += -value / memoryS + size * Math.sqrt(6 / memoryS) * between(-1, 1));
}

/**
 * A recording as `POST /v1/workouts` takes it, but for `clientId` and `startAt`, with the `efforts`
 * that were really done. `addNoise` lays GPS error over its fixes.
 */
export function perform(
  session,
  { manner = 'asPlanned', seed = 1, addNoise, isTidy = false } = {},
) {
  const random = seededRandom(seed);
  const between = (low, high) => low + (high - low) * random();
  const isRide = session.sport === 'cycle';
  const intended = intentions(session, manner, between);
  const hasWarmUp = intended.length > 1 && intended[1].step !== null && intended[1].seconds > 30;
  if (hasWarmUp && !isTidy && random() < 0.6) intended[0].seconds += between(60, 600);
  // Without a guide in their ear, some keep time only roughly.
  if (hasWarmUp && !isTidy && random() < 0.3) {
    for (const part of intended.slice(1)) {
      part.seconds += part.step === null ? between(-0.1, 0.3) * part.seconds : between(-6, 6);
    }
  }
  const parts = manner === 'cutShort' ? cutShort(intended, between(0.3, 0.65), between) : intended;

  const recording = { sport: session.sport, points: [], heartRate: [], pauses: [], laps: [] };
  const power = [];
  const mood = wandering(isRide ? 0.04 : 0.02, 30, between);
  const ground = wandering(0.008, 40, between);
  const flutter = wandering(1.5, 15, between);
  const [riseS, fallS, driftBpmPerS] = [between(20, 40), between(35, 60), between(0, 4) / 3600];
  let [t, stopUntil, level, bpm, heading] = [0, 0, 0, 85, 0];
  let place = { ...START, alt: 760, accuracy: 5 };

  parts.forEach((part, index) => {
    const from = t;
    for (; t < from + part.seconds; t += 1) {
      if (!isTidy && t > stopUntil && random() < 1 / 1200) stopUntil = t + between(10, 45);
      const isStopped = t < stopUntil;
      const slope = ground();
      const wanted = isStopped ? 0 : part.level * (1 + mood() - (isRide ? 0 : 2.5 * slope));
      level += (wanted - level) / 2.5;
      const wantedBpm = isStopped ? 105 : part.bpm + driftBpmPerS * t;
      bpm += (wantedBpm - bpm) / (wantedBpm > bpm ? riseS : fallS);

      const metres = isRide ? 1.5 * Math.cbrt(level) * Math.min(level / 40, 1) : level;
      heading += random() < 1 / 90 ? between(-1.5, 1.5) : 0;
      const step = { northM: metres * Math.cos(heading), eastM: metres * Math.sin(heading) };
      recording.points.push({ ...place, t });
      recording.heartRate.push({ t, bpm: Math.round(bpm + flutter()) });
      power.push({ t, value: Math.round(level * between(0.86, 1.14)) });
      place = { ...shift(place, step), alt: place.alt + metres * (part.grade + slope) };
    }
    recording.laps.push({ from, to: t, step: index });
  });

  const efforts = recording.laps.filter((_, index) => parts[index].step !== null);
  const points = addNoise?.(recording.points) ?? withNoise(recording.points, NOISES.mixed, seed);
  return { recording: { ...recording, points, endS: t, ...(isRide && { power }) }, efforts };
}
