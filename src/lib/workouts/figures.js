// A workout's figures as `{ value, unit, label }`. One with no data is left out.

// Slower than this, a pace says nothing: the athlete was standing.
export const SLOWEST_MPS = 0.4;

export const paceName = (sport) => (sport === 'cycle' ? 'speed' : 'pace');

const written = (rows, { sport }, { t, format }) =>
  rows
    .filter(([, , value]) => Number.isFinite(value))
    .map(([name, measure, value]) => ({
      ...format.parts[measure](value, sport),
      label: t(`workouts.figures.${name}`),
    }));

export function mainFigures(workout, text) {
  const { sport, distanceM, durationS } = workout;
  const speedMps = distanceM / durationS;
  const rows = [
    ['distance', 'distance', distanceM],
    ['time', 'duration', durationS],
    [paceName(sport), 'paceOrSpeed', speedMps >= SLOWEST_MPS ? speedMps : null],
  ];
  return written(rows, workout, text);
}

export function otherFigures(workout, text) {
  const rows = [
    ['avgHr', 'heartRate', workout.avgHr],
    ['maxHr', 'heartRate', workout.maxHr],
    ['ascent', 'elevation', workout.ascentM],
    ['power', 'power', workout.avgPowerW],
    ['cadence', 'cadence', workout.cadence],
    [workout.isLoadEstimated ? 'loadEstimated' : 'load', 'load', workout.load || null],
    [workout.areCaloriesEstimated ? 'caloriesEstimated' : 'calories', 'calories', workout.calories],
  ];
  return written(rows, workout, text);
}
