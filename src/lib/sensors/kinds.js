// The kinds of Bluetooth sensor, so that a new kind is a new row.
import { createPowerReader } from './cyclingPower';
import { readHeartRate } from './heartRate';

const assigned = (number) => `0000${number}-0000-1000-8000-00805f9b34fb`;

/**
 * `createReader()` gives a function from a connection's packets to readings. A reading is
 * `{ bpm }`, `{ watts, cadence }` or null. `figure` is its main field, and `measure` the formatter.
 */
export const SENSORS = {
  strap: {
    service: assigned('180d'),
    characteristic: assigned('2a37'),
    createReader: () => readHeartRate,
    sports: ['run', 'walk', 'cycle'],
    figure: 'bpm',
    measure: 'heartRate',
  },
  powerMeter: {
    service: assigned('1818'),
    characteristic: assigned('2a63'),
    createReader: createPowerReader,
    sports: ['cycle'],
    figure: 'watts',
    measure: 'power',
  },
};

export const SENSOR_KINDS = Object.keys(SENSORS);

export const sensorKindsFor = (...sports) =>
  SENSOR_KINDS.filter((kind) => sports.some((sport) => SENSORS[kind].sports.includes(sport)));
