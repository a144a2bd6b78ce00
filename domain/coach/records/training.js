// Workouts, their totals and personal bests, as records for the fact sheet.
import { sum } from '../../numbers.js';
import { describeBest } from '../../progress/bests.js';
import { UNITS } from '../../units.js';
import { metricsOf, speedOf } from '../../workouts/metrics.js';

function paceFigure(workout, format) {
  const speedMps = speedOf(workout);
  const name = workout.sport === 'cycle' ? 'speed' : 'pace';
  return { [name]: speedMps && format.paceOrSpeed(speedMps, workout.sport) };
}

function splitFigures({ splits, sport }, format) {
  const wholeM = Math.floor(UNITS[format.units].distance.size);
  const whole = splits?.[format.units].filter((one) => one.distanceM >= wholeM) ?? [];
  const speeds = whole.flatMap((split) => speedOf(split) ?? []);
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

const reviewWords = ({ verdict, findings, next }, t) => ({
  verdict: verdict && t(`review.verdicts.${verdict}`),
  review: findings.map(({ text }) => text).join(' '),
  nextTime: next,
});

/** Takes a workout from the list, or its whole report with the review. */
export function workoutRecord(workout, { t, format }) {
  const { distance, duration, ...others } = Object.fromEntries(
    metricsOf(workout).map(({ name, measure, value }) => [
      name,
      value > 0 && format[measure](value, workout.sport),
    ]),
  );
  return {
    kind: 'workout',
    id: workout.id,
    date: workout.date,
    subject: workout.sport,
    title: `${t(`sports.${workout.sport}`)} · ${format.day(workout.date)}`,
    hint: workout.excluded ? 'excluded from training' : null,
    note: workout.note,
    figures: {
      distance,
      duration,
      ...paceFigure(workout, format),
      ...others,
      load: workout.load && {
        label: t(workout.isLoadEstimated ? 'facts.estimatedLoad' : 'facts.load'),
        text: format.load(workout.load),
      },
      ...zoneFigures(workout, { t, format }),
      ...splitFigures(workout, format),
    },
    words: {
      date: format.dayMonth(workout.date),
      ...(workout.review && reviewWords(workout.review, t)),
    },
  };
}

export function totalsOf(workouts, { from, to, sport }) {
  const all = workouts.filter((one) => !one.excluded);
  const counted = all.filter((one) => one.sport === sport);
  const total = (field) => sum(counted, (workout) => workout[field] ?? 0);
  const [distanceM, durationS, load] = ['distanceM', 'durationS', 'load'].map(total);
  const measuredS = sum(counted, (workout) => (workout.distanceM ? workout.durationS : 0));
  const allSportsS = sum(all, (workout) => workout.durationS);
  return {
    from,
    to,
    sport,
    count: counted.length,
    distanceM,
    durationS,
    load,
    measuredS,
    allSportsS,
  };
}

export function spanOf({ from, to }, { format, today }) {
  const isOfThisYear = to.slice(0, 4) === today.slice(0, 4);
  const [first, last] = isOfThisYear
    ? [from, to].map(format.dayMonthShort)
    : [format.dayMonth(from), format.date(to)];
  return from === to ? last : `${first} – ${last}`;
}

const TOTALS = {
  distance: ['distanceM', (metres, { format }) => format.distance(metres)],
  duration: ['durationS', (seconds, { format }) => format.hoursAndMinutes(seconds / 60)],
  workouts: ['count', (count, { t }) => t('facts.workoutCount', { count })],
  load: ['load', (load, { format }) => format.load(load)],
};

export const totalsRecord = (totals, words) => ({
  kind: 'totals',
  from: totals.from,
  date: totals.to,
  subject: totals.sport,
  title: `${words.t(`sports.${totals.sport}`)} · ${spanOf(totals, words)}`,
  figures: {
    ...Object.fromEntries(
      Object.entries(TOTALS).map(([name, [field, write]]) => [name, write(totals[field], words)]),
    ),
    ...paceFigure({ ...totals, durationS: totals.measuredS }, words.format),
    allSports:
      totals.allSportsS > totals.durationS && words.format.hoursAndMinutes(totals.allSportsS / 60),
  },
  words: { sport: words.t(`sports.${totals.sport}`), period: spanOf(totals, words) },
});

/** Each difference carries its own "more" or "less", so that a model can't turn it around. */
export function comparisonRecord(first, second, words) {
  const { t } = words;
  function differenceIn(name) {
    const [field, write] = TOTALS[name];
    const gap = first[field] - second[field];
    return t(gap < 0 ? 'facts.less' : 'facts.more', { amount: write(Math.abs(gap), words) });
  }
  return {
    kind: 'comparison',
    from: first.from,
    date: first.to,
    title: t('records.comparison', {
      sport: t(`sports.${first.sport}`),
      period: spanOf(second, words),
    }),
    figures: { distance: differenceIn('distance'), duration: differenceIn('duration') },
    words: { period: spanOf(first, words) },
  };
}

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
