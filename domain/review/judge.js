// Holds one effort against its step: by pace or power, else by heart rate, else against easy going.
import { zoneOf } from '../zones.js';
import { heartRateReached, levelIn, ticksIn } from './efforts.js';
import { sideOfTarget, sideOfZones } from './target.js';

/** The least by which anything is more than easy going. */
export const STANDS_OUT = 1.03;
/** How much faster than easy going an effort by feel must be, for zones 1 to 5. */
const LIFT_BY_ZONE = [1, 1.06, 1.1, 1.15, 1.2];
// Power rises much faster with effort than speed does, and a phone's altitude is rough.
const AS_SPEED = { speed: 1, power: 0.5, climbing: 0.6 };
// In a shorter effort the heart may not get there in time.
const HEART_SETTLES_S = 120;
// An easy heart rate creeps up this far by itself, which must not pass for nearly the next zone.
const DRIFT_BPM = 8;
// A smaller rise or fall may be only the drift of a phone's altitude.
const UNSURE_HEIGHT_M = 15;
const SLOWING_BY_GRADE = 2.5;

/** The lowest and highest zone that count, where that is more than the step's own. */
const ZONES_BY_KIND = {
  fast: () => [4, 5],
  test: () => [4, 5],
  hill: (zone) => [zone, Math.min(zone + 1, 5)],
};

/** What a speed would have been on the flat. */
function flattened(speedMps, span, { altitude, stepS }) {
  const [from, to] = ticksIn(span, stepS);
  const [first, last] = [altitude?.[from] ?? null, altitude?.[to - 1] ?? null];
  if (first === null || last === null) return speedMps;
  const climbM = Math.sign(last - first) * Math.max(Math.abs(last - first) - UNSURE_HEIGHT_M, 0);
  return speedMps + (SLOWING_BY_GRADE * climbM) / span.durationS;
}

// Each way of judging gives 'on', 'above' or 'below', or null when it can't tell.

function byTarget(span, { target = null }, { signals, timeline }) {
  const value = target && levelIn(span, signals[target.kind], timeline.stepS);
  if (value === null) return null;
  const sideOf = (level) => sideOfTarget(level, target, span.durationS) ?? 'on';
  const onTheFlat = target.kind === 'speed' ? flattened(value, span, timeline) : value;
  return sideOf(value) === sideOf(onTheFlat) ? sideOf(value) : 'on';
}

function byFeel(span, { kind, zone }, { signals, timeline, easy }) {
  function liftIn(name) {
    const level = levelIn(span, signals[name], timeline.stepS) ?? 0;
    // Speed that a descent gave is no effort.
    const own = name === 'speed' ? Math.min(level, flattened(level, span, timeline)) : level;
    return Math.max(own / easy[name], 0);
  }
  const lifts = ['speed', 'power', ...(kind === 'hill' ? ['climbing'] : [])]
    .filter((name) => signals[name] !== null)
    .map((name) => liftIn(name) ** AS_SPEED[name]);
  if (!lifts.length) return null;
  return Math.max(...lifts) >= LIFT_BY_ZONE[zone - 1] ? 'on' : 'below';
}

export const isClearlyHarder = (span, step, record) => byFeel(span, step, record) === 'on';

/** Heat, a hill or ill-fitting zones raise the heart rate of a jog, and it is still a jog. */
function isNoFaster(span, { kind, zone }, { signals, timeline, easy }) {
  const speedMps = levelIn(span, signals.speed, timeline.stepS);
  if (speedMps === null || zone <= 2 || kind === 'hill') return false;
  return Math.max(speedMps, flattened(speedMps, span, timeline)) < STANDS_OUT * easy.speed;
}

function byHeart(span, step, record) {
  const bpm = heartRateReached(span, record.signals, record.timeline.stepS);
  if (bpm === null || step.kind === 'stride') return null;
  if (isNoFaster(span, step, record)) return 'below';
  const band = ZONES_BY_KIND[step.kind]?.(step.zone) ?? [step.zone, step.zone];
  const feel = byFeel(span, step, record);
  const hasRisen = bpm >= record.easy.heart + DRIFT_BPM && feel !== 'below';
  const isUnder = zoneOf(bpm, record.zones) < band[0];
  const side = isUnder && !hasRisen ? 'below' : (sideOfZones(bpm, band, record.zones) ?? 'on');
  const mayLag = side === 'below' && step.durationS < HEART_SETTLES_S;
  return mayLag ? (feel ?? side) : side;
}

/** 'above', 'below', or null for on target. */
export function sideOfStep(span, step, record) {
  const ways = step.zone > 2 ? [byTarget, byHeart, byFeel] : [byHeart, byTarget, byFeel];
  const side = ways.map((way) => way(span, step, record)).find(Boolean) ?? 'on';
  return side === 'on' ? null : side;
}
