// Invents the recording of a session that is done as it was planned.
import { sum } from '@passada/domain/numbers';

import { inventOuting, seededRandom } from './outing.js';

const EVERY_S = 3;
// For zones 1 to 5: against the easy speed on foot and on a bike, and against threshold power.
const SPEEDS = { run: [0.68, 1, 1.1, 1.2, 1.28], cycle: [0.85, 1, 1.1, 1.18, 1.25] };
const POWERS = [0.5, 0.66, 0.82, 0.97, 1.12];
const STRIDE = 1.4;

const middle = (low, high) => (low + high) / 2;

/** `athlete` is `{ easyMps, zones, thresholdPowerW }`, the last two null without that sensor. */
export function recordingOf({ sport, steps }, athlete, { seed, isIndoor, form = 1 }) {
  const { easyMps, zones, thresholdPowerW } = athlete;
  const laps = steps.map((_, step) => ({
    step,
    from: sum(steps.slice(0, step), ({ durationS }) => durationS),
    to: sum(steps.slice(0, step + 1), ({ durationS }) => durationS),
  }));
  const efforts = steps.map(({ kind, zone, target }) => {
    const aim = (measure, otherwise) =>
      zone > 2 && target?.kind === measure ? middle(target.low, target.high) : otherwise;
    return {
      speedMps: aim(
        'speed',
        form * easyMps[sport] * (kind === 'stride' ? STRIDE : SPEEDS[sport][zone - 1]),
      ),
      watts: aim('power', thresholdPowerW * POWERS[zone - 1]),
      bpm: zones && middle(zones[zone - 1].lowBpm, zones[zone - 1].highBpm),
    };
  });
  const effortAt = (t) => efforts[laps.findLastIndex(({ from }) => from <= t)];
  const { trueDistanceM, points, ...outing } = inventOuting({
    seed,
    sport,
    effortAt,
    durationS: laps.at(-1).to,
    bpm: efforts[0].bpm,
    hillsM: steps.length > 1 ? 2 : 14,
    everyS: EVERY_S,
  });

  const random = seededRandom(seed);
  const stream = (valueAt) =>
    points.map(({ t }) => ({ t, value: Math.round(valueAt(t) * (0.95 + random() / 10)) }));
  return {
    ...outing,
    laps,
    ...(isIndoor ? { isIndoor, points: [], distanceM: Math.round(trueDistanceM) } : { points }),
    ...(sport === 'cycle' && {
      power: stream((t) => effortAt(t).watts),
      cadence: stream(() => 88),
    }),
  };
}
