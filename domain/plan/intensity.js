// How much hard work a week may hold, and in what form.
import { addDays, daysBetween, WEEKDAYS, weekStartOf } from '../calendar.js';
import { sum } from '../numbers.js';
import { hardMinutesOf, holds, isHard, trainingOf } from './days.js';
import { isShortRace } from './race.js';
import { THRESHOLDS } from './thresholds.js';

const RULES = THRESHOLDS.hard;
const { chronicWeeks } = THRESHOLDS.history;
const A_MONDAY = '2024-01-01';

export const ALL_EASY = { sets: [], hasStrides: false };

/** Takes the next of `options` each week, so that sessions vary. */
export const inTurn = (options, weekStart) =>
  options.at((daysBetween(A_MONDAY, weekStart) / 7) % options.length);

const evenMinutes = (minutes) => 2 * Math.floor(minutes / 2);

const fastMinutesOf = ({ zoneSeconds }) => sum(zoneSeconds?.slice(3) ?? []) / 60;

const wasHard = (workout, { hardIds }) =>
  hardIds.has(workout.id) ||
  fastMinutesOf(workout) >= RULES.workoutFastMin ||
  (workout.load > 0 && workout.load + 1 >= (RULES.workoutPrice * workout.durationS) / 60);

/** The dates of hard work already done, and of hard sessions still planned in other weeks. */
export function hardDatesAround({ workouts, history, current, weeks, today }, weekStart) {
  const sunday = addDays(weekStart, -1);
  const done = workouts.filter((workout) => workout.date >= sunday && wasHard(workout, history));
  const planned = [current, weeks.at(-1)]
    .filter((week) => week && week.weekStart !== weekStart)
    .flatMap(({ days }) => days.filter((day) => day.date >= today && holds(day, isHard)));
  return [...new Set([...done, ...planned].map(({ date }) => date))];
}

/** The weekdays that can't be hard, and how many more hard days the week can take. */
export function hardRoomIn(situation, weekStart) {
  const hard = hardDatesAround(situation, weekStart).map((date) => daysBetween(weekStart, date));
  return {
    noHardOn: WEEKDAYS.filter((day) => hard.some((other) => Math.abs(other - day) <= 1)),
    maxHardDays: RULES.needs.length - hard.filter((day) => WEEKDAYS.includes(day)).length,
  };
}

/** Four straight weeks of training come before any faster work. */
export function hasBase({ history, today }, weekStart) {
  const from = weekStart > today ? weekStart : today;
  return (
    history.weeksTrained === chronicWeeks &&
    daysBetween(history.trainingSince, from) > (chronicWeeks - 1) * 7 + 4
  );
}

/** The most hard minutes of any recent week: as planned and done, or as measured off the plan. */
function recentHardMinutes({ pastDays, workouts, history, sports }, weekStart) {
  const byWeek = {};
  for (const day of pastDays.filter(({ date }) => date < weekStart)) {
    const done = trainingOf([day]).filter(({ status }) => status === 'done');
    const minutes = sum(done, hardMinutesOf);
    if (minutes) byWeek[weekStartOf(day.date)] = (byWeek[weekStartOf(day.date)] ?? 0) + minutes;
  }
  const since = addDays(history.end, -7 * chronicWeeks);
  const unplanned = workouts.filter(
    ({ id, sport, date }) => date > since && sports.includes(sport) && !history.hardIds.has(id),
  );
  return {
    planned: Math.round(Math.max(0, ...Object.values(byWeek))),
    measured: sum(unplanned, fastMinutesOf) / chronicWeeks,
  };
}

function oneSet(hardMin, situation, weekStart) {
  let kinds = ['tempo', 'intervals', 'tempo', 'hills', 'intervals'];
  if (situation.race && isShortRace(situation)) kinds = ['intervals', 'tempo', 'intervals'];
  else if (situation.race) kinds = ['tempo', 'hills', 'tempo'];
  const suitsFast = hardMin >= RULES.fastFromMin && hardMin <= RULES.maxFastMin;
  const tempo = [{ kind: 'tempo', hardMin: Math.min(hardMin, RULES.maxTempoMin) }];
  const kind = inTurn(kinds, weekStart);
  if (kind === 'tempo' || hardMin < RULES.fastFromMin) return tempo;
  return suitsFast ? [{ kind, hardMin }] : null;
}

function twoSets(hardMin, weekStart) {
  const fastMin = Math.min(evenMinutes(hardMin * RULES.fastShare), RULES.maxFastMin);
  return [
    { kind: inTurn(['intervals', 'hills', 'intervals'], weekStart), hardMin: fastMin },
    { kind: 'tempo', hardMin: Math.min(hardMin - fastMin, RULES.maxTempoMin) },
  ];
}

/** Every dose of faster work that a week of `weekMin` could take, the largest first. */
export function intensitiesFor(situation, { weekStart, weekMin, maxHardDays, taperShare }) {
  const [forOne, forTwo] = RULES.needs;
  const { planned, measured } = recentHardMinutes(situation, weekStart);
  const earned = Math.max(planned + RULES.growthMin, measured) * (taperShare ?? 1);
  const most = evenMinutes(Math.min(Math.max(forOne.hardMin, earned), RULES.maxShare * weekMin));
  const canStride = situation.sports.includes('run');

  const doses = [];
  for (let minutes = most; minutes >= forOne.hardMin; minutes -= 2) {
    if (canStride && minutes >= RULES.stridesBesideHardMin) {
      doses.push({ hardMin: minutes - RULES.stridesMin, hasStrides: true });
    }
    doses.push({ hardMin: minutes, hasStrides: false });
  }
  const asSets = (setsOf) =>
    doses.map(({ hardMin, hasStrides }) => ({ sets: setsOf(hardMin), hasStrides }));
  return [
    ...asSets((hardMin) => hardMin >= forTwo.hardMin && !taperShare && twoSets(hardMin, weekStart)),
    ...asSets((hardMin) => oneSet(hardMin, situation, weekStart)),
    { sets: [], hasStrides: canStride },
  ].filter(({ sets }) => sets && sets.length <= Math.max(0, maxHardDays));
}

/** Whether a week of these sessions and minutes is big enough for an intensity. */
export function canCarry({ sets, hasStrides }, sessions, weekMin) {
  const needs = RULES.needs[sets.length - 1];
  const hardMin = sum(sets, (set) => set.hardMin) + (hasStrides ? RULES.stridesMin : 0);
  if (hasStrides && weekMin < RULES.stridesFromWeekMin) return false;
  if (needs && (sessions < needs.sessions || weekMin < needs.weekMin)) return false;
  return hardMin <= RULES.maxShare * weekMin;
}
