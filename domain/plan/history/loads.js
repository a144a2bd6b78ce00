// Acute and chronic load, over windows of whole local days.
import { addDays, daysBetween, weekdayOf } from '../../calendar.js';
import { median, roundTo, sum } from '../../numbers.js';
import { THRESHOLDS } from '../thresholds.js';

const { chronicWeeks, maxEasyLoad, easyLoadSpread } = THRESHOLDS.history;

/**
 * The workouts of the 28 days to `end`. An outing is a workout with its `minutes`, `weeksAgo` from
 * 0 to 3, and the planned `session` that it completed, or null.
 */
export function outingsUpTo(workouts, end, sessionsById = new Map()) {
  const first = addDays(end, 1 - 7 * chronicWeeks);
  return workouts
    .filter(({ date }) => date >= first && date <= end)
    .map((workout) => ({
      workout,
      sport: workout.sport,
      date: workout.date,
      load: workout.load ?? 0,
      minutes: workout.durationS / 60,
      weeksAgo: Math.floor(daysBetween(workout.date, end) / 7),
      session: sessionsById.get(workout.id) ?? null,
    }));
}

export const weeksWithTraining = (outings) => new Set(outings.map((one) => one.weeksAgo)).size;

export const wholeWeeksBetween = (first, end) =>
  Math.min(chronicWeeks, Math.floor((daysBetween(first, end) + 1) / 7));

export const loadPerMinute = (...outings) =>
  sum(outings, ({ load }) => load) / sum(outings, ({ minutes }) => minutes);

/** Those with nothing hard planned in them, and not much above the athlete's middling one. */
export function easyOutingsOf(outings, sport) {
  const isPlain = ({ session, workout }) =>
    !workout.isRace && !session?.steps.some(({ zone }) => zone > 2);
  const plain = outings.filter(
    (one) =>
      one.sport === sport && one.minutes >= 1 && isPlain(one) && loadPerMinute(one) <= maxEasyLoad,
  );
  const middling = median(plain.map((one) => loadPerMinute(one)));
  return plain.filter((one) => loadPerMinute(one) < middling + easyLoadSpread);
}

/** What an easy minute costs in load; null with no easy outing. */
export const easyLoadOf = (easy) =>
  easy.length ? roundTo(Math.max(1, loadPerMinute(...easy)), 3) : null;

/** The first week's plan, with each day since it began replaced by what was done. */
function firstWeekSoFar({ start, end, outings }) {
  if (start === null) return outings;
  const daysGone = daysBetween(start.on, end) + 1;
  const ahead = start.sessions
    .filter(({ weekday }) => (weekday - weekdayOf(start.on) + 7) % 7 >= daysGone)
    .map(({ sport, minutes, load }) => {
      const easyLoad = easyLoadOf(easyOutingsOf(outings, sport));
      return { sport, minutes, load: easyLoad === null ? load : easyLoad * minutes, weeksAgo: 0 };
    });
  return [...outings.filter(({ date }) => date >= start.on), ...ahead];
}

/** History begins with the plan, unless the athlete was already training when it began. */
function firstDayOf(workouts, firstOn, start) {
  if (start === null) return firstOn;
  const leadIn = addDays(start.on, -7 * chronicWeeks);
  return workouts.some(({ date }) => date >= leadIn && date < start.on) ? firstOn : start.on;
}

/** The outings that a weekly average is taken over, and how many weeks they span. */
export function usualWeeks(workouts, firstOn, window) {
  const first = firstDayOf(workouts, firstOn, window.start);
  const weeks = first === null ? 0 : wholeWeeksBetween(first, window.end);
  const isProvisional = weeks < 1;
  return isProvisional
    ? { isProvisional, weeks: 1, usual: firstWeekSoFar(window) }
    : { isProvisional, weeks, usual: window.outings.filter(({ weeksAgo }) => weeksAgo < weeks) };
}

/** Windows end yesterday, or today once today has a workout. */
export function windowOf({ workouts, today, start = null, sessionsById }) {
  const end = workouts.some(({ date }) => date === today) ? today : addDays(today, -1);
  return { start, end, outings: outingsUpTo(workouts, end, sessionsById) };
}

export function loadsIn(window, workouts, firstOn) {
  const { weeks, usual, isProvisional } = usualWeeks(workouts, firstOn, window);
  const acuteLoad = sum(window.outings, ({ weeksAgo, load }) => (weeksAgo === 0 ? load : 0));
  const chronicLoad = sum(usual, ({ load }) => load) / weeks;
  return {
    acuteLoad: roundTo(acuteLoad, 2),
    chronicLoad: roundTo(chronicLoad, 2),
    ratio: chronicLoad ? roundTo(acuteLoad / chronicLoad, 6) : 0,
    isProvisional,
  };
}

/** Takes the workouts that count, oldest first, and the day of the very first. */
export const loadsOf = ({ workouts, today, firstOn }) =>
  loadsIn(windowOf({ workouts, today }), workouts, firstOn);

export function trendOf({ ratio }) {
  if (ratio > THRESHOLDS.factor.spikeRatio) return 'spike';
  return ratio > THRESHOLDS.factor.risingRatio ? 'rising' : 'steady';
}
