// Cuts a race into stretches, each with its pace, a word of advice and the clock at its end.
import { roundTo, sum } from '../numbers.js';
import { UNITS } from '../units.js';

const stretch = (toShare, cue, slowing = 1) => ({ toShare, cue, slowing });

const SHAPES = {
  forTime: [
    stretch(0.12, 'holdBack', 1.022),
    stretch(0.5, 'settle'),
    stretch(0.76, 'stayPatient'),
    stretch(1, 'race', 0.993),
  ],
  toFinish: [
    stretch(0.12, 'holdBack', 1.03),
    stretch(0.5, 'settle'),
    stretch(0.76, 'stayPatient'),
    stretch(1, 'bringItHome'),
  ],
};

const DUATHLON_SHAPES = [
  [stretch(1, 'holdBack')],
  [stretch(1, 'settle')],
  [stretch(0.25, 'findYourLegs', 1.04), stretch(1, 'race')],
];

/** What can be held for a whole race of so many minutes: the zone, and the share of threshold power. */
const EFFORTS = [
  { upToMin: 70, zone: 4, powerShare: 0.93 },
  { upToMin: 180, zone: 3, powerShare: 0.83 },
  { upToMin: 270, zone: 3, powerShare: 0.76 },
  { upToMin: Infinity, zone: 2, powerShare: 0.68 },
];

/** Ends each stretch at a marker that a course would show, and drops one that is left no room. */
function marked(shape, distanceM, units) {
  const { size } = UNITS[units].distance;
  const markerM = distanceM < 3 * size ? size / 4 : size;
  const markerNear = (metres) => Math.round(Math.max(1, Math.round(metres / markerM)) * markerM);
  const ends = shape.map(({ toShare }) =>
    toShare === 1 ? distanceM : Math.min(markerNear(toShare * distanceM), distanceM),
  );
  return shape
    .map((part, index) => ({ ...part, lengthM: ends[index] - (ends[index - 1] ?? 0) }))
    .filter(({ lengthM }) => lengthM > 0);
}

function effortIn(sport, { durationS, isToFinish, thresholdPowerW }) {
  const level = EFFORTS.findIndex(({ upToMin }) => durationS <= 60 * upToMin);
  const { zone, powerShare } = EFFORTS[Math.min(level + Number(isToFinish), EFFORTS.length - 1)];
  const hasPower = sport === 'cycle' && thresholdPowerW !== null;
  return {
    zone: sport === 'walk' ? 2 : zone,
    powerW: hasPower ? Math.round(powerShare * thresholdPowerW) : null,
  };
}

export function stretchesOf(legs, plan) {
  const shapes =
    legs.length > 1 ? DUATHLON_SHAPES : [SHAPES[plan.isToFinish ? 'toFinish' : 'forTime']];
  let [toM, clockS] = [0, 0];

  return legs.flatMap(({ sport, distanceM, durationS, transitionS }, leg) => {
    const parts = marked(shapes[leg], distanceM, plan.units);
    const evenMps = sum(parts, (part) => part.lengthM * part.slowing) / durationS;
    clockS += transitionS;
    return parts.map(({ cue, lengthM, slowing }) => {
      const speedMps = evenMps / slowing;
      toM += lengthM;
      clockS += lengthM / speedMps;
      return {
        toM: roundTo(toM, 3),
        clockS: Math.round(clockS),
        speedMps: roundTo(speedMps, 3),
        ...{ leg, sport, cue },
        ...effortIn(sport, plan),
      };
    });
  });
}
