// The pace and power ranges that steps aim at, by name.
import { roundTo } from '../../numbers.js';
import { THRESHOLDS } from '../thresholds.js';

const { powerShares, racePaceSpread } = THRESHOLDS.targets;

const eachOf = (ranges, targetOf) =>
  Object.fromEntries(Object.entries(ranges).map(([name, range]) => [name, targetOf(range)]));

const speedTarget = ({ low, high }) => ({
  kind: 'speed',
  low: roundTo(low, 3),
  high: roundTo(high, 3),
});

export const runTargets = (trainingPaces) => eachOf(trainingPaces, speedTarget);

export const racePaceTarget = (speedMps) =>
  speedTarget({ low: speedMps * (1 - racePaceSpread), high: speedMps * (1 + racePaceSpread) });

export const rideTargets = (thresholdPowerW) =>
  eachOf(powerShares, ([low, high]) => ({
    kind: 'power',
    low: Math.round(low * thresholdPowerW),
    high: Math.round(high * thresholdPowerW),
  }));

export const middleOf = ({ low, high }) => (low + high) / 2;
