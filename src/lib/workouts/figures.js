// A workout's figures as `{ value, unit, label }`. One with no data is left out.
import { metricsOf, speedOf } from '@passada/domain/workouts/metrics';

const MAIN_LABELS = { distanceM: 'distance', durationS: 'time' };

export const paceName = (sport) => (sport === 'cycle' ? 'speed' : 'pace');

const written = (rows, { sport }, { t, format }) =>
  rows
    .filter(({ value }) => value !== null)
    .map(({ name, measure, value, isEstimated }) => ({
      ...format.parts[measure](value, sport),
      label: t(`workouts.figures.${name}${isEstimated ? 'Estimated' : ''}`),
    }));

export function mainFigures(workout, words) {
  const rows = metricsOf(workout)
    .filter(({ field }) => field in MAIN_LABELS)
    .map((row) => ({ ...row, name: MAIN_LABELS[row.field] }));
  const pace = { name: paceName(workout.sport), measure: 'paceOrSpeed', value: speedOf(workout) };
  return written([...rows, pace], workout, words);
}

export function otherFigures(workout, words) {
  const { load, isLoadEstimated, areCaloriesEstimated } = workout;
  const rows = metricsOf(workout)
    .filter(({ field }) => !(field in MAIN_LABELS))
    .map((row) => ({ ...row, isEstimated: row.field === 'calories' && areCaloriesEstimated }));
  const loadRow = {
    name: 'load',
    measure: 'load',
    value: load || null,
    isEstimated: isLoadEstimated,
  };
  return written([...rows, loadRow], workout, words);
}
