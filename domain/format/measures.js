// Each measure as `{ value, unit }`, in the athlete's language and units.
import { UNITS } from '../units.js';

// Under so many kilometres or miles, a whole number would be too rough.
const ROUGH_FROM = 5;

const twoDigits = (value) => String(value).padStart(2, '0');

/** Seconds as a stopwatch shows them: 40:12 or 1:05:09. */
function stopwatch(seconds) {
  const whole = Math.round(seconds);
  const hours = Math.floor(whole / 3600);
  const minutes = Math.floor(whole / 60) % 60;
  return `${hours ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(whole % 60)}`;
}

/** Minutes as people say them: 35 min, 2 h or 7 h 24 min. */
function hoursAndMinutes(minutes) {
  const whole = Math.round(minutes);
  if (whole < 60) return { value: String(whole), unit: 'min' };
  if (whole % 60 === 0) return { value: String(whole / 60), unit: 'h' };
  return { value: `${Math.floor(whole / 60)} h ${whole % 60}`, unit: 'min' };
}

export function createMeasures({ units, number, t }) {
  const system = UNITS[units];
  const plain = (unit, decimals) => (value) => ({ value: number(value, decimals), unit });
  const converted = (quantity, decimals) => (value) =>
    plain(system[quantity].symbol, decimals)(system[quantity].fromMetric(value));

  const speed = converted('speed', 1);
  const pace = (metresPerSecond) => ({
    value: stopwatch(system.distance.size / metresPerSecond),
    unit: `/${system.distance.symbol}`,
  });

  const power = plain('W');
  const span = (from, to) => ({ value: `${from.value}–${to.value}`, unit: to.unit });
  const roughDistance = (metres) => {
    const whole = metres === 0 || system.distance.fromMetric(metres) >= ROUGH_FROM;
    return converted('distance', whole ? 0 : 1)(metres);
  };

  return {
    distance: converted('distance', 2),
    shortDistance: converted('distance', 1),
    roughDistance,
    // A step's `{ kind, low, high }`. The higher speed is the lower pace, so it comes first.
    target: ({ kind, low, high }) =>
      kind === 'power' ? span(power(low), power(high)) : span(pace(high), pace(low)),
    elevation: converted('elevation'),
    weight: converted('weight', 1),
    height: converted('height'),
    volume: converted('volume'),
    temperature: converted('temperature', 1),
    temperatureChange: converted('temperatureChange', 1),
    speed,
    pace,
    paceOrSpeed: (metresPerSecond, sport) => (sport === 'cycle' ? speed : pace)(metresPerSecond),
    duration: (seconds) => ({ value: stopwatch(seconds), unit: '' }),
    minutes: plain('min'),
    roughDuration: (seconds) =>
      seconds < 90 ? plain('s')(seconds) : hoursAndMinutes(seconds / 60),
    // Past an hour a prediction's seconds mean nothing.
    raceTime: (seconds) => {
      const minutes = Math.round(seconds / 60);
      const long = `${Math.floor(minutes / 60)}${t('units.hourMark')}${twoDigits(minutes % 60)}`;
      return { value: minutes < 60 ? stopwatch(seconds) : long, unit: '' };
    },
    hoursAndMinutes,
    heartRate: plain('bpm'),
    heartRateBand: ({ lowBpm, highBpm }) => ({ value: `${lowBpm}–${highBpm}`, unit: 'bpm' }),
    power,
    cadence: (value, sport) => plain(sport === 'cycle' ? 'rpm' : t('units.stepsPerMinute'))(value),
    calories: plain('kcal'),
    load: plain(''),
    count: plain(''),
    factor: plain('', 2),
    percent: (value, decimals) => plain('%', decimals)(value),
    milliseconds: plain('ms'),
    breathingRate: plain('/min', 1),
    bmi: plain('', 1),
    vo2max: plain('ml/kg/min', 1),
    bloodPressure: (systolic, diastolic) => ({
      value: `${number(systolic)}/${number(diastolic)}`,
      unit: 'mmHg',
    }),
  };
}
