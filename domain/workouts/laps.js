// The laps that a device or a guided recording marked, each with its figures.
import { roundTo } from '../numbers.js';
import { bySensor } from './metrics.js';
import { activeAt, meansUpTo, valuesAt } from './timeline.js';

const SHORTEST_LAP_S = 1;

/**
 * `[{ fromS, durationS, distanceM, avgHr, avgPowerW, cadence, step, isAutomatic }]` in seconds of
 * exercise, or null. A lap's own total counts where no samples give it.
 */
export function lapsOf({ laps, pauses }, traces) {
  const marks = activeAt(
    laps.flatMap(({ from, to }) => [from, to]),
    pauses,
  );
  const reachedM = traces.progress.times.length ? valuesAt(traces.progress, marks) : null;
  const means = bySensor(({ stream }) => meansUpTo(traces[stream], marks));

  const measured = laps.map((lap, index) => {
    const [from, to] = [2 * index, 2 * index + 1];
    return {
      fromS: roundTo(marks[from], 1),
      durationS: roundTo(marks[to] - marks[from], 1),
      distanceM: reachedM ? roundTo(reachedM[to] - reachedM[from], 1) : (lap.distanceM ?? null),
      ...bySensor(({ stream, mean }) => means[stream][to] ?? lap[mean] ?? null, 'mean'),
      step: lap.step,
      isAutomatic: lap.isAutomatic,
    };
  });
  const kept = measured.filter(({ durationS }) => durationS >= SHORTEST_LAP_S);
  return kept.length ? kept : null;
}
