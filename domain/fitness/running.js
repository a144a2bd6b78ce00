// The running estimate: threshold speed, and the paces and race times that follow from it.
import { clamp, roundTo } from '../numbers.js';
import {
  effortReading,
  heartRateReading,
  raceReadings,
  sessionReading,
  trainingReading,
} from './evidence.js';
import { MODEL } from './model.js';
import { pacesOf } from './paces.js';
import {
  bentThrough,
  predictRace,
  RACE_DISTANCES_M,
  thresholdFrom,
  usualCurve,
} from './raceCurve.js';
import { believableRuns, keptAfterBreaks, typedRace, weeklyDistance } from './runs.js';

// An estimate is `{ speedMps, readings }`, the strongest reading first. Each step below takes the
// estimate so far, and lets stronger evidence move it.
const UNKNOWN = { speedMps: 0, readings: [] };

function moved(estimate, reading, share = 1, speedMps = reading.speedMps) {
  if (share === 1 || estimate === UNKNOWN) return { speedMps, readings: [reading] };
  return {
    speedMps: estimate.speedMps * (speedMps / estimate.speedMps) ** share,
    readings: [reading, ...estimate.readings],
  };
}

function byTraining(record) {
  const [training, heartRate] = [trainingReading(record), heartRateReading(record)];
  if (training === null) return UNKNOWN;
  const estimate = moved(UNKNOWN, training);
  return heartRate === null ? estimate : moved(estimate, heartRate, heartRate.weight);
}

/** A race fixes fitness on its day. Since then it drifts only so far, the way training points. */
function heldByRaces(estimate, races) {
  if (!races.length) return estimate;
  const [floor] = [...races].sort((a, b) => b.lowMps - a.lowMps);
  const speedMps = clamp(
    estimate.speedMps,
    floor.lowMps,
    Math.max(...races.map((race) => race.highMps)),
  );
  return { speedMps, readings: [floor, ...(speedMps > floor.lowMps ? estimate.readings : [])] };
}

const raisedBy = (estimate, reading) =>
  reading !== null && reading.speedMps > estimate.speedMps ? moved(estimate, reading) : estimate;

/** A session far off its paces was a jog in its place, and says nothing of what was possible. */
function afterSessions(estimate, sessions, { triedFrom, missedWeight }) {
  const fellShort = sessions?.wereMissed && sessions.speedMps > triedFrom * estimate.speedMps;
  return raisedBy(fellShort ? moved(estimate, sessions, missedWeight) : estimate, sessions);
}

function afterLastRace(estimate, races, model) {
  if (!races.length) return estimate;
  const race = races.at(-1);
  const [whole, none] = model.races.justRunDays;
  const say = clamp((none - race.runs[0].daysAgo) / (none - whole), 0, 1);
  return say > 0 ? moved(estimate, race, say) : estimate;
}

function estimateOf(record) {
  const races = raceReadings(record);
  const held = heldByRaces(byTraining(record), races);
  const trained = afterSessions(held, sessionReading(record), record.model.sessions);
  const proven = raisedBy(trained, effortReading(record));
  return afterLastRace(proven, races, record.model);
}

/** Each run once, under the strongest kind of evidence that it gave. */
function evidenceOf(readings) {
  const kinds = new Map();
  for (const { kind, runs } of readings) {
    for (const run of runs) if (!kinds.has(run)) kinds.set(run, kind);
  }
  return [...kinds].map(([{ id, date, distanceM, durationS }, kind]) => ({
    kind,
    workoutId: id,
    date,
    distanceM,
    durationS,
  }));
}

/**
 * Null with too little evidence, otherwise:
 *   thresholdMps  the speed that the athlete could hold for an hour
 *   weeklyM       their recent weekly distance
 *   curve         how their time grows with distance: see raceCurve.js
 *   paces         `{ easy, steady, threshold, interval, repeat }`: see paces.js
 *   predictions   `[{ distanceM, durationS, lowS, highS }]`
 *   evidence      `[{ kind, workoutId, date, distanceM, durationS }]`, strongest first. The race
 *                 that was typed in the profile has no `workoutId`
 *   workoutIds    those of the evidence
 */
export function runningFitness({ workouts, profile, zoneBasis, today }, model = MODEL) {
  const done = believableRuns(workouts, today, model);
  const runs = [...done.filter((run) => run.isMeasured), typedRace(profile, today, model)]
    .filter((run) => run !== null)
    .sort((a, b) => b.daysAgo - a.daysAgo);
  const weeklyM = Math.round(weeklyDistance(done, profile, model));
  const races = runs.filter((run) => run.isRace);
  const curve = bentThrough(usualCurve(weeklyM, model), races, model.racePair);
  const kept = keptAfterBreaks(done, model);
  const worth = (run, effort = run.flat) => kept(run.daysAgo) * thresholdFrom(effort, curve);

  const { speedMps, readings } = estimateOf({ runs, worth, kept, zoneBasis, model });
  if (!readings.length) return null;
  const thresholdMps = roundTo(speedMps, 3);
  const isTested = readings.some(({ kind }) => kind !== 'training');
  const evidence = evidenceOf(readings);
  return {
    thresholdMps,
    weeklyM,
    curve,
    paces: pacesOf({ thresholdMps, runs, isTested }, model),
    predictions: RACE_DISTANCES_M.map((distanceM) =>
      predictRace({ thresholdMps, curve }, distanceM),
    ),
    evidence,
    workoutIds: evidence.flatMap(({ workoutId }) => workoutId ?? []),
  };
}
