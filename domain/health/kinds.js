// Every kind of reading: what a body can show, and how a day's readings become one value.

/**
 * `daily` is 'night' (joined sleep), 'mean' (of one source), 'last' or 'largest' (running totals).
 * `measure` names its formatter. An `overnight` kind belongs to the date of waking.
 */
export const KINDS = {
  sleep: { range: [0, 1440], daily: 'night', measure: 'hoursAndMinutes', overnight: true },
  restHr: { range: [25, 150], daily: 'last', measure: 'heartRate', overnight: true },
  hrv: { range: [1, 400], daily: 'mean', measure: 'milliseconds', overnight: true },
  spo2: { range: [50, 100], daily: 'mean', measure: 'percent', overnight: true },
  resp: { range: [4, 60], daily: 'mean', measure: 'breathingRate', overnight: true },
  skinTemp: { range: [20, 43], daily: 'mean', measure: 'temperature', overnight: true },
  steps: { range: [0, 250_000], daily: 'largest', measure: 'count' },
  caloriesOut: { range: [0, 25_000], daily: 'largest', measure: 'calories' },
  food: { range: [0, 25_000], daily: 'largest', measure: 'calories' },
  water: { range: [0, 25_000], daily: 'largest', measure: 'volume' },
  bpSys: { range: [50, 320], daily: 'last', measure: 'bloodPressure' },
  weight: { range: [25, 350], daily: 'last', measure: 'weight' },
  bmi: { range: [8, 120], daily: 'last', measure: 'bmi' },
  bodyFat: { range: [2, 75], daily: 'last', measure: 'percent', decimals: 1 },
  temp: { range: [30, 45], daily: 'last', measure: 'temperature' },
  vo2max: { range: [8, 100], daily: 'last', measure: 'vo2max' },
};

export const READING_KINDS = Object.keys(KINDS);
export const OVERNIGHT_KINDS = READING_KINDS.filter((kind) => KINDS[kind].overnight);
export const TYPED_KINDS = ['bpSys', 'weight'];

export const DIASTOLIC_RANGE = [25, 220];
const MAX_SKIN_DEVIATION = 10;

export const isRunningTotal = (kind) => KINDS[kind].daily === 'largest';

/** How a reading was measured, for the kinds whose two ways can't be compared; otherwise null. */
export function methodOf({ kind, method, origin, value }) {
  if (kind === 'hrv') {
    if (method === 'sdnn' || method === 'rmssd') return method;
    return origin?.startsWith('com.apple.') ? 'sdnn' : 'rmssd';
  }
  if (kind === 'caloriesOut') return method === 'active' ? method : null;
  if (kind !== 'skinTemp') return null;
  return method === 'absolute' || value > MAX_SKIN_DEVIATION ? 'absolute' : 'deviation';
}

const isWithin = (value, [low, high]) => Number.isFinite(value) && value >= low && value <= high;

/** Devices write values such as an HRV of 0 when they have measured nothing. */
export function isPossible(reading) {
  const { kind, value, value2 } = reading;
  if (methodOf(reading) === 'deviation') return Math.abs(value) <= MAX_SKIN_DEVIATION;
  if (kind === 'bpSys' && !(isWithin(value2, DIASTOLIC_RANGE) && value2 <= value)) return false;
  return isWithin(value, KINDS[kind].range);
}
