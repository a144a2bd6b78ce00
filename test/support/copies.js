// Invented copies of workouts, as adapters give them.
import fc from 'fast-check';

import { inventOuting } from '../../dev/samples/outing.js';

export const SUNDAY = Date.parse('2027-01-03T10:00:00Z');
const METRES_PER_DEGREE = 110_610;

export const secondsFrom = (from, to, everyS = 1) =>
  Array.from({ length: Math.ceil((to - from) / everyS) }, (_, index) => from + index * everyS);

export const beating = (bpm, ...span) => secondsFrom(...span).map((t) => ({ t, bpm }));
export const reading = (value, ...span) => secondsFrom(...span).map((t) => ({ t, value }));

/** The `points` and `endS` of going due north through `[seconds, speedMps]` stretches. */
export function northwards(stretches, everyS = 1) {
  const speeds = stretches.flatMap(([seconds, speedMps]) => Array(seconds).fill(speedMps));
  let metres = 0;
  const points = [0, ...speeds].map((speedMps, t) => {
    metres += speedMps;
    return { t, lat: 10 + metres / METRES_PER_DEGREE, lon: 20 };
  });
  return { endS: speeds.length, points: points.filter(({ t }) => t % everyS === 0) };
}

/** The share of an outing from which, and up to which, a device had it. */
const FAULTS = {
  none: fc.constant([0, 1]),
  late: fc.integer({ min: 2, max: 24 }).map((percent) => [percent / 100, 1]),
  early: fc.integer({ min: 76, max: 98 }).map((percent) => [0, percent / 100]),
  deadBattery: fc.integer({ min: 5, max: 60 }).map((percent) => [0, percent / 100]),
  takingOver: fc.integer({ min: 25, max: 70 }).map((percent) => [percent / 100, 1]),
  bridging: fc.integer({ min: 20, max: 50 }).map((percent) => [percent / 100, percent / 100 + 0.3]),
};

const device = fc.record({
  source: fc.constantFrom('phone', 'vendorA', 'file', 'healthStore', 'manual'),
  part: fc.oneof(...Object.values(FAULTS)),
  sportAs: fc.constantFrom('right', 'right', 'other', 'wrong'),
  hasStrap: fc.boolean(),
  hasFalseStart: fc.boolean(),
});

const outing = fc.record({
  sport: fc.constantFrom('run', 'walk', 'cycle'),
  durationS: fc.integer({ min: 20, max: 150 }).map((minutes) => 60 * minutes),
  restS: fc.constantFrom(120, 600, 7200),
  devices: fc.uniqueArray(device, { minLength: 1, maxLength: 4, selector: ({ source }) => source }),
});

function copyBy({ source, part, hasStrap }, made, sport) {
  const [fromS, toS] = part.map((share) => Math.round(share * made.endS));
  const own = (samples) =>
    samples.filter(({ t }) => t >= fromS && t <= toS).map((one) => ({ ...one, t: one.t - fromS }));
  const isTracked = source !== 'manual' && source !== 'healthStore';
  return {
    source,
    sport,
    fromS,
    elapsedS: toS - fromS,
    points: isTracked ? own(made.points) : [],
    heartRate: hasStrap && source !== 'manual' ? own(made.heartRate) : [],
    totals: source === 'phone' ? {} : { distanceM: (part[1] - part[0]) * made.trueDistanceM },
  };
}

function copiesOf({ sport, durationS, devices }, seed) {
  const made = inventOuting({ seed, sport, durationS, everyS: 10 });
  // Only a common start can show that a copy under another sport's name is of the same outing.
  const startTogether = devices.every(({ part, source }) => part[0] === 0 && source !== 'manual');
  const wrong = sport === 'cycle' ? 'run' : 'cycle';
  const isTyped = devices.some(({ source }) => source === 'manual');
  const sports = {
    right: sport,
    other: isTyped ? sport : 'other',
    wrong: startTogether ? wrong : sport,
  };

  return devices.flatMap((one) => {
    if (one.source === 'manual') return copyBy({ ...one, part: [0, 1] }, made, sport);
    const copy = copyBy(one, made, sports[one.sportAs]);
    const falseStart = { ...copy, fromS: copy.fromS - 30, elapsedS: 12, totals: {} };
    return one.hasFalseStart ? [{ ...falseStart, heartRate: beating(90, 0, 12) }, copy] : copy;
  });
}

/** A day of outings in turn, each `{ from, to, copies }`, and all their copies in any `order`. */
export const daysOfCopies = fc
  .array(outing, { minLength: 1, maxLength: 3 })
  .map((outings) => {
    let to = SUNDAY;
    return outings.map((one, seed) => {
      const from = to + 1000 * one.restS;
      to = from + 1000 * one.durationS;
      const copies = copiesOf(one, seed + 1).map(({ fromS, ...copy }, index) => ({
        ...copy,
        externalId: `${seed}-${index}`,
        startAt: new Date(from + 1000 * fromS),
      }));
      return { from, to, copies };
    });
  })
  .chain((outings) => {
    const all = outings.flatMap(({ copies }) => copies);
    return fc.record({
      outings: fc.constant(outings),
      order: fc.shuffledSubarray(all, { minLength: all.length }),
    });
  });
