// What a sensor's readings say of a whole workout, beside what its source states.
import { sum } from '../numbers.js';
import { meansUpTo } from './timeline.js';

// Some bike computers state an average that is twice what they sampled.
const MOST_OVER_SAMPLED = 1.5;
// A heart stays near its peak for this long, and a strap's spike does not.
const LASTING_S = 10;
const PEAK_OVER_LASTING_BPM = 10;

const coversMost = ({ seconds }, durationS) => sum(seconds) > durationS / 2;

/** The `stated` average, unless samples of most of the workout show that it is far too high. */
export function averageOf(stated, readings, durationS) {
  const [sampled] = meansUpTo(readings, [Infinity]);
  if (stated === null) return sampled || null;
  const isRefuted = sampled > 0 && stated > MOST_OVER_SAMPLED * sampled;
  return isRefuted && coversMost(readings, durationS) ? sampled : stated;
}

/** The highest value that the readings stayed at or above for LASTING_S. Null if they are briefer. */
function highestLasting({ times, values }) {
  let highest = null;
  // Indexes of the window's readings that nothing later in it undercuts, lowest first.
  const lows = [];
  let first = 0;
  let start = 0;
  for (let end = 0; end < times.length; end += 1) {
    while (lows.length > first && values[lows.at(-1)] >= values[end]) lows.pop();
    lows.push(end);
    while (start < end && times[end] - times[start + 1] >= LASTING_S) start += 1;
    while (lows[first] < start) first += 1;
    if (times[end] - times[start] >= LASTING_S) {
      highest = Math.max(highest ?? 0, values[lows[first]]);
    }
  }
  return highest;
}

/** The stated maximum, or else the highest sample: whichever is near a rate that lasted. */
export function maxHeartRateOf({ maxHr, avgHr }, readings, durationS) {
  // The further apart the samples are, the more of a true peak they can miss.
  const ceiling =
    (highestLasting(readings) ?? Infinity) + PEAK_OVER_LASTING_BPM + readings.usualS / 2;
  const isPartial = !coversMost(readings, durationS);
  if (maxHr !== null && (maxHr <= ceiling || isPartial)) return maxHr;
  let highest = 0;
  for (const bpm of readings.values) if (bpm <= ceiling) highest = Math.max(highest, bpm);
  // A strap that died in the warm-up peaks below the whole workout's average.
  return isPartial && avgHr !== null && highest < avgHr ? null : highest || null;
}

/** Kept instead of time in zones, so that the analysis doesn't depend on whose workout it is. */
export function secondsByValue({ values, seconds }) {
  const byValue = {};
  for (let index = 0; index < values.length; index += 1) {
    const value = Math.round(values[index]);
    byValue[value] = (byValue[value] ?? 0) + seconds[index];
  }
  return values.length ? byValue : null;
}
