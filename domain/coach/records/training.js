// Workouts, their totals and personal bests, as records for the fact sheet.
import { sum } from '../../numbers.js';
import { describeBest } from '../../progress/bests.js';
import { UNITS } from '../../units.js';

const speedOf = ({ distanceM, durationS }) => distanceM / durationS;

const paceFigure = (workout, format) => ({
  [workout.sport === 'cycle' ? 'speed' : 'pace']:
    workout.distanceM && format.paceOrSpeed(speedOf(workout), workout.sport),
});

function splitFigures({ splits, sport }, format) {
  const wholeM = Math.floor(UNITS[format.units].distance.size);
  const speeds = splits?.[format.units].filter((one) => one.distanceM >= wholeM).map(speedOf) ?? [];
  if (speeds.length < 2) return {};
  return {
    firstSplit: format.paceOrSpeed(speeds[0], sport),
    lastSplit: format.paceOrSpeed(speeds.at(-1), sport),
    fastestSplit: format.paceOrSpeed(Math.max(...speeds), sport),
  };
}

const zoneFigures = ({ zoneSeconds }, { t, format }) =>
  Object.fromEntries(
    (zoneSeconds ?? []).map((seconds, at) => [
      `timeInZone${at + 1}`,
      seconds >= 60 && {
        label: t('facts.timeInZone', { zone: at + 1 }),
        text: format.hoursAndMinutes(seconds / 60),
      },
    ]),
  );

export const workoutRecord = (workout, { t, format }) => ({
  kind: 'workout',
  id: workout.id,
  date: workout.date,
  subject: workout.sport,
  title: `${t(`sports.${workout.sport}`)} · ${format.day(workout.date)}`,
  hint: workout.excluded ? 'done, but excluded from training' : 'done',
  figures: {
    distance: workout.distanceM && format.distance(workout.distanceM),
    duration: format.duration(workout.durationS),
    ...paceFigure(workout, format),
    avgHr: workout.avgHr && format.heartRate(workout.avgHr),
    load: workout.load && {
      label: t(workout.isLoadEstimated ? 'facts.estimatedLoad' : 'facts.load'),
      text: format.load(workout.load),
    },
  },
  words: { date: format.dayMonth(workout.date) },
});

/** A workout with everything that its report shows. */
export function reportRecord(workout, { t, format }) {
  const record = workoutRecord(workout, { t, format });
  const figures = {
    ...record.figures,
    maxHr: workout.maxHr && format.heartRate(workout.maxHr),
    ...zoneFigures(workout, { t, format }),
    ...splitFigures(workout, format),
    ascent: workout.ascentM && format.elevation(workout.ascentM),
    power: workout.avgPowerW && format.power(workout.avgPowerW),
    cadence: workout.cadence && format.cadence(workout.cadence, workout.sport),
    calories: workout.calories && format.calories(workout.calories),
  };
  return { ...record, figures, note: workout.note };
}

export function totalsOf(workouts, { from, to, sport }) {
  const counted = workouts.filter((one) => !one.excluded && (!sport || one.sport === sport));
  const total = (field) => sum(counted, (workout) => workout[field] ?? 0);
  const [distanceM, durationS, load] = ['distanceM', 'durationS', 'load'].map(total);
  const measuredS = sum(counted, (workout) => (workout.distanceM ? workout.durationS : 0));
  return { from, to, sport, count: counted.length, distanceM, durationS, load, measuredS };
}

function spanOf({ from, to }, { format, today }) {
  const write = from.slice(0, 4) === today.slice(0, 4) ? format.dayMonthShort : format.date;
  return from === to ? write(from) : `${write(from)} – ${write(to)}`;
}

const TOTALS = {
  workouts: ['count', (count, format) => format.count(count)],
  distance: ['distanceM', (metres, format) => format.distance(metres)],
  duration: ['durationS', (seconds, format) => format.hoursAndMinutes(seconds / 60)],
  load: ['load', (load, format) => format.load(load)],
};

const eachTotal = (figureOf) =>
  Object.fromEntries(
    Object.entries(TOTALS).map(([name, [field, write]]) => [
      name,
      figureOf({ name, field, write }),
    ]),
  );

export const totalsRecord = (totals, { t, format, today }) => ({
  kind: 'totals',
  title: `${t(totals.sport ? `sports.${totals.sport}` : 'records.totals')} · ${spanOf(totals, { format, today })}`,
  hint: 'sums of the workouts done',
  figures: {
    ...eachTotal(({ field, write }) => write(totals[field], format)),
    ...(totals.sport && paceFigure({ ...totals, durationS: totals.measuredS }, format)),
  },
  words: { period: spanOf(totals, { format, today }) },
});

/** Each difference carries its own "more" or "less", so that a model can't turn it around. */
export const comparisonRecord = (first, second, { t, format, today }) => ({
  kind: 'comparison',
  title: t('records.comparison', {
    first: spanOf(first, { format, today }),
    second: spanOf(second, { format, today }),
  }),
  hint: 'how the first period differs from the second',
  figures: eachTotal(({ name, field, write }) => {
    const gap = first[field] - second[field];
    return {
      label: t('facts.difference', { of: t(`facts.${name}`) }),
      text: t(gap < 0 ? 'facts.less' : 'facts.more', { amount: write(Math.abs(gap), format) }),
    };
  }),
});

export function bestRecord(best, { t, format }) {
  const { name, figure } = describeBest(best, { t, format });
  return {
    kind: 'best',
    id: best.workoutId,
    date: best.date,
    title: `${t(`sports.${best.sport}`)} · ${name}`,
    hint: 'a personal best',
    figures: { value: { label: name, text: figure } },
    words: { name, date: format.date(best.date) },
  };
}
