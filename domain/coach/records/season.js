// The goal, the season to it, predictions and paces, as records for the fact sheet.
import { daysBetween } from '../../calendar.js';

const RACE_NAMES = { 5000: 'fiveK', 10000: 'tenK', 21097: 'half', 42195: 'marathon' };

// In a sentence, and read aloud, "1:48" would pass for minutes and seconds.
const predicted = (seconds, format) =>
  seconds < 3600 ? format.duration(seconds) : format.hoursAndMinutes(seconds / 60);

/** Takes the plan's `goal` and `race`, and the race's `outlook` and `prediction` where wanted. */
export function raceRecord({ goal, race, outlook, prediction }, { t, format, today }) {
  const peakMin = Math.max(0, ...(outlook?.weeks ?? []).map(({ minutes }) => minutes));
  return {
    kind: 'race',
    date: race?.date,
    title: race ? t('records.race', { day: format.day(race.date) }) : t('records.goal'),
    figures: {
      distance: race && format.distance(race.distanceM),
      daysToGo: race && t('facts.days', { count: daysBetween(today, race.date) }),
      goalTime: race?.goalS && format.duration(race.goalS),
      predictedTime: prediction && predicted(prediction.durationS, format),
      peakWeek: peakMin && format.minutes(peakMin),
      peakLongSession: outlook?.peakLongMin && format.minutes(outlook.peakLongMin),
    },
    words: {
      goal: goal.title,
      date: race && format.dayMonth(race.date),
      phase: goal.blockName,
      outlook: outlook && [outlook.text, outlook.goalText].filter(Boolean).join(' '),
    },
  };
}

// A prediction carries its distance, so that a model can't give it to another.
function predictionFigure({ distanceM, durationS }, { t, format }) {
  const name = RACE_NAMES[distanceM];
  const text = t(`facts.predictions.${name}`, { time: predicted(durationS, format) });
  return [name, { label: t('facts.predictedTime'), text }];
}

const paceFigure = ([name, range], { t, format }) => [
  `${name}Pace`,
  { label: t(`fitness.paces.${name}`), text: format.target({ kind: 'speed', ...range }) },
];

export const fitnessRecord = ({ run, cycle }, { t, format }) => ({
  kind: 'fitness',
  title: t('records.fitness'),
  figures: {
    ...Object.fromEntries([
      ...(run?.predictions ?? []).map((one) => predictionFigure(one, { t, format })),
      ...Object.entries(run?.paces ?? {}).map((one) => paceFigure(one, { t, format })),
    ]),
    thresholdPower: cycle?.thresholdPowerW && format.power(cycle.thresholdPowerW),
    estimatedPower: cycle?.estimatedPowerW && format.power(cycle.estimatedPowerW),
  },
});
