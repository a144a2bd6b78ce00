// The time taken for each kilometre and each mile.
import { roundTo } from '../numbers.js';
import { UNIT_SYSTEMS, UNITS } from '../units.js';
import { meansUpTo, timesAt } from './timeline.js';

// The pace of a shorter remainder says nothing, so it joins the split before it.
const SHORTEST_SPLIT_M = 20;

function splitsEvery(lengthM, { progress, heartRate }) {
  const totalM = progress.values.at(-1);
  const count = Math.max(Math.ceil((totalM - SHORTEST_SPLIT_M) / lengthM), 0);
  const marks = Array.from({ length: count }, (_, index) =>
    index + 1 < count ? (index + 1) * lengthM : totalM,
  );
  const times = timesAt(progress, marks);
  const heartRates = meansUpTo(heartRate, times);
  return marks.map((mark, index) => ({
    distanceM: roundTo(mark - (marks[index - 1] ?? 0), 1),
    durationS: roundTo(times[index] - (times[index - 1] ?? 0), 1),
    avgHr: heartRates[index],
  }));
}

export const splitsOf = (traces) =>
  Object.fromEntries(
    UNIT_SYSTEMS.map((system) => [system, splitsEvery(UNITS[system].distance.size, traces)]),
  );
