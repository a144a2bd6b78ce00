// What a ride's power says beyond its average.
import { secondsByValue } from './sensors.js';
import { sensorReadings, traceOf } from './timeline.js';

const CURVE_DURATIONS_S = [5, 15, 30, 60, 120, 300, 600, 1200, 1800, 3600, 7200];
// The body answers a change of effort over about half a minute.
const RESPONSE_S = 30;
const NO_POWER = { weightedPowerW: null, powerCurve: null, wattSeconds: null };

/** The joules so far at each whole second. Pauses and dropouts add none. */
function workDone({ times, values, seconds }, totalS) {
  const joules = new Float64Array(Math.round(totalS) + 1);
  for (let index = 0; index < times.length; index += 1) {
    const [from, to] = [times[index], times[index] + seconds[index]];
    joules.fill(values[index], Math.round(from) + 1, Math.round(to) + 1);
  }
  for (let second = 1; second < joules.length; second += 1) joules[second] += joules[second - 1];
  return joules;
}

/** The steady power that would have cost as much: surges weigh by their fourth power. */
function weightedPowerOf({ values, seconds }) {
  // Laid end to end, so that a meter that died doesn't read as coasting.
  const times = [0];
  for (const lastsS of seconds) times.push(times.at(-1) + lastsS);
  const measuredS = times.pop();
  const joules = workDone({ times, values, seconds }, measuredS);
  if (joules.length <= RESPONSE_S) return null;
  let total = 0;
  for (let end = RESPONSE_S; end < joules.length; end += 1) {
    const square = ((joules[end] - joules[end - RESPONSE_S]) / RESPONSE_S) ** 2;
    total += square * square;
  }
  return (total / (joules.length - RESPONSE_S)) ** 0.25;
}

/** The best average over each duration, by the wall clock, so that a pause is no free rest. */
function powerCurveOf({ power, elapsedS }) {
  const joules = workDone(sensorReadings(traceOf(power, 'value', []), elapsedS), elapsedS);
  return CURVE_DURATIONS_S.filter((durationS) => durationS < joules.length).map((durationS) => {
    let most = 0;
    for (let end = durationS; end < joules.length; end += 1) {
      most = Math.max(most, joules[end] - joules[end - durationS]);
    }
    return { durationS, watts: Math.round(most / durationS) };
  });
}

/** Takes a normal copy and its power `readings`. Makers don't agree on running power. */
export function analysePower(copy, readings) {
  if (copy.sport !== 'cycle' || !readings.values.some(Boolean)) return NO_POWER;
  return {
    weightedPowerW: weightedPowerOf(readings),
    powerCurve: powerCurveOf(copy),
    wattSeconds: secondsByValue(readings),
  };
}
