// The hard work that an athlete has done or has planned, which spaces and sizes what comes next.
import { addDays, daysBetween } from '../../calendar.js';
import { median, sum } from '../../numbers.js';
import { hardMinutesOf, holds, isHard, isRace } from '../days.js';
import { weekInForce } from '../inForce/weekInForce.js';
import { THRESHOLDS } from '../thresholds.js';
import { usualDaysOf } from './habits.js';
import { loadPerMinute, weeksWithTraining, wholeWeeksBetween } from './loads.js';

const RULES = THRESHOLDS.hard;
const { chronicWeeks, easyLoadSpread } = THRESHOLDS.history;

/** Whether its totals stand out from the athlete's easy ones: its load, or else a run's speed. */
function standsOut(outing, habit) {
  const { sport, workout } = outing;
  const easyLoad = habit?.easyLoad ?? THRESHOLDS.sports.run.easyZone;
  if (loadPerMinute(outing) >= Math.max(RULES.loadPerMin, easyLoad + easyLoadSpread)) return true;
  if (sport !== 'run' || workout.avgHr || !workout.distanceM || habit.easyMps === null)
    return false;
  return workout.distanceM / workout.durationS >= RULES.timesEasySpeed * habit.easyMps;
}

/** From the best evidence there is: the plan, the efforts found in it, its zones, its totals. */
function workMinutesIn(outing, habits) {
  const { session, workout, minutes, sport } = outing;
  if (session && isHard(session)) {
    return hardMinutesOf(session) * Math.min(1, minutes / session.durationMin);
  }
  const isAbove = standsOut(outing, habits[sport]);
  const isEasyByPlan = session !== null && !isRace(session);
  const efforts = isEasyByPlan ? [] : (workout.review?.efforts ?? []);
  const foundMin = sum(efforts, ({ durationS }) => durationS) / 60;
  if (foundMin >= RULES.leastWorkMin) return foundMin;
  if (workout.zoneSeconds)
    return sum(workout.zoneSeconds.slice(isAbove && !isEasyByPlan ? 2 : 3)) / 60;
  const isGuessedHard = isEasyByPlan
    ? loadPerMinute(outing) > THRESHOLDS.history.maxEasyLoad
    : isAbove;
  return isGuessedHard
    ? Math.min(Math.max(RULES.shareOfWorkout * minutes, RULES.leastWorkMin), RULES.mostGuessedMin)
    : 0;
}

/** `{ dates, usualDays, usualMin }`: when it was hard, how often a week, and for how long a time. */
export function hardWorkOf(outings, habits, sports) {
  const hard = outings
    .filter(({ sport }) => sport !== 'strength')
    .map((outing) => ({ ...outing, workMin: workMinutesIn(outing, habits) }))
    .filter(
      ({ workMin, session }) => workMin >= RULES.leastWorkMin || (session && isHard(session)),
    );
  const training = hard.filter(
    ({ sport, workout, session }) =>
      sports.includes(sport) && !workout.isRace && !(session && isRace(session)),
  );
  const usualDays = usualDaysOf(training);
  return {
    dates: [...new Set(hard.map(({ date }) => date))],
    usualDays,
    usualMin: usualDays ? median(training.map(({ workMin }) => workMin)) : 0,
  };
}

/** What onboarding was told counts until the plan has four weeks of its own. */
const isStillAsTold = ({ start, today }) =>
  start === null || daysBetween(start.on, today) < 7 * chronicWeeks;

/** The habit of hard work that the plan remembers, a little reduced; null once it is too old. */
function rememberedHardWork({ start, current, today }) {
  const habit = start === null ? null : current.progress.hardHabit;
  if (habit === null || daysBetween(habit.seenOn, today) > RULES.rememberedDays) return null;
  return { days: habit.days, minutes: RULES.rememberedShare * habit.minutes };
}

/** `{ days, minutes }`: hard days a week, and the work in each. A few easy weeks don't erase them. */
export function usualHardWork(situation) {
  const { usualDays, usualMin } = situation.history.hardWork;
  const toldDays = isStillAsTold(situation) ? (situation.profile.hardSessionsPerWeek ?? 0) : 0;
  const { days, minutes } = rememberedHardWork(situation) ?? { days: 0, minutes: 0 };
  return {
    days: Math.max(usualDays, toldDays, days),
    minutes: Math.max(usualMin, minutes) || (toldDays ? RULES.toldMin : 0),
  };
}

/** What to remember from now on: `{ days, minutes, seenOn }`, or null. */
export function hardHabitOf(situation) {
  const { usualDays: days, usualMin: minutes } = situation.history.hardWork;
  const remembered = rememberedHardWork(situation);
  if (remembered !== null && (days < remembered.days || minutes < remembered.minutes)) {
    return situation.current.progress.hardHabit;
  }
  return days ? { days, minutes, seenOn: situation.today } : null;
}

/** Four straight weeks of training come before any hard day. */
export function hasBase(situation, weekStart) {
  const { history, profile, start, today } = situation;
  const isTold = Boolean(profile.recentWeeklyMin || profile.recentWeeklyM);
  if (isTold && start?.basis !== 'starter' && isStillAsTold(situation)) {
    const weeks = start === null ? 0 : wholeWeeksBetween(start.on, history.end);
    return weeksWithTraining(history.outings.filter(({ weeksAgo }) => weeksAgo < weeks)) >= weeks;
  }
  const from = weekStart > today ? weekStart : today;
  return (
    weeksWithTraining(history.outings) === chronicWeeks &&
    daysBetween(history.trainingSince, from) + 1 >= 7 * chronicWeeks
  );
}

/** The dates of hard work that was done, or is planned on the Sunday before a week or the Monday after. */
export function hardDatesAround({ history, plan, today }, weekStart, { isNextWeekFixed }) {
  const edges = [addDays(weekStart, -1), ...(isNextWeekFixed ? [addDays(weekStart, 7)] : [])];
  const isPlannedHard = (date) =>
    date >= addDays(today, -1) &&
    holds(
      weekInForce(plan, date)?.days.find((day) => day.date === date),
      isHard,
    );
  return [...new Set([...history.hardWork.dates, ...edges.filter(isPlannedHard)])];
}
