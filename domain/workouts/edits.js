// What the athlete and the plan set on an entry, which no later sync undoes.
import { normalCopy } from './copy.js';
import { elapsedAt } from './timeline.js';

/** Corrections change the analysis. */
export const NO_CORRECTIONS = {
  chosenSport: null,
  chosenDistanceM: null,
  trimmedAt: null,
  ignoresHeartRate: false,
};

/** `plannedWeight` is the matched session's load a minute. A fixed one outranks the effort. */
export const NO_EDITS = {
  ...NO_CORRECTIONS,
  effort: null,
  note: null,
  isRace: false,
  excluded: false,
  countsFor: null,
  plannedWeight: null,
  isWeightFixed: false,
};

/** What only a typed workout lets the athlete change. */
export const TYPED_FIELDS = ['startAt', 'durationS', 'avgHr'];

const given = (fields) =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));

/** The edits that a `request` of `editsSchema` sets, but for its trim. */
export function editsOf(request) {
  const { sport, distanceM, effort, note, isRace, ignoresHeartRate, excluded, countsFor } = request;
  return {
    ...given({ chosenSport: sport, effort, note, isRace, ignoresHeartRate, excluded, countsFor }),
    ...(distanceM !== undefined && { chosenDistanceM: Math.round(distanceM ?? 0) || null }),
  };
}

/** A typed normal copy with the figures that a `request` types again. */
export function retyped(copy, { startAt = copy.startAt, durationS, distanceM, avgHr }) {
  const totals = { ...copy.totals, ...given({ durationS, distanceM, avgHr }) };
  return normalCopy({ ...copy, startAt, totals, elapsedS: totals.durationS });
}

/** The moment at which a normal copy had done `keptS` of exercise. */
export const momentAfter = ({ startAt, pauses }, keptS) =>
  new Date(Date.parse(startAt) + 1000 * elapsedAt(keptS, pauses));
