// What the athlete has really done: acute and chronic load, and each sport's usual minutes.
import { addDays, daysBetween, weekdayOf } from '../calendar.js';
import { median, roundTo, sum } from '../numbers.js';
import { ENDURANCE_SPORTS } from '../sports.js';
import { THRESHOLDS } from './thresholds.js';

const { chronicWeeks, outsizeTimesNext, falseStartMin, maxEasyPrice, easyPriceSpread } =
  THRESHOLDS.history;
const CHRONIC_DAYS = chronicWeeks * 7;

/** Windows are whole days. They end yesterday, or today once today has a workout. */
const windowEnd = (workouts, today) =>
  workouts.some(({ date }) => date === today) ? today : addDays(today, -1);

/** The workouts of the 28 days to `end`, each with `weeksAgo` from 0 to 3. */
export function effortsUpTo(workouts, end) {
  const first = addDays(end, 1 - CHRONIC_DAYS);
  return workouts
    .filter(({ date }) => date >= first && date <= end)
    .map(({ id, sport, date, durationS, load }) => ({
      id,
      sport,
      date,
      load: load ?? 0,
      minutes: durationS / 60,
      weeksAgo: Math.floor(daysBetween(date, end) / 7),
    }));
}

export const weeksWithTraining = (workouts, end) =>
  new Set(effortsUpTo(workouts, end).map(({ weeksAgo }) => weeksAgo)).size;

export const wholeWeeksBetween = (start, end) =>
  Math.min(chronicWeeks, Math.floor((daysBetween(start, end) + 1) / 7));

/** One outsize workout counts for at most twice the next longest. */
export function longestOf(efforts) {
  const [longest = 0, next = 0] = efforts.map(({ minutes }) => minutes).sort((a, b) => b - a);
  return next < falseStartMin ? longest : Math.min(longest, outsizeTimesNext * next);
}

/** History begins with the plan, unless the athlete was already training when it began. */
function startOf(workouts, firstOn, origin) {
  if (!origin) return firstOn;
  const wasTraining = weeksWithTraining(workouts, addDays(origin.beginsOn, -1)) > 0;
  return wasTraining ? firstOn : origin.beginsOn;
}

const priceOf = (...efforts) =>
  sum(efforts, ({ load }) => load) / sum(efforts, ({ minutes }) => minutes);

/** Load per minute over the easy workouts: those not much above the athlete's middling one. */
function easyPriceOf(sport, { efforts, hardIds }) {
  const unforced = efforts
    .filter((effort) => effort.sport === sport && effort.minutes >= 1 && !hardIds.has(effort.id))
    .filter((effort) => priceOf(effort) <= maxEasyPrice);
  const middling = median(unforced.map((effort) => priceOf(effort)));
  const easy = unforced.filter((effort) => priceOf(effort) < middling + easyPriceSpread);
  return easy.length ? roundTo(Math.max(1, priceOf(...easy)), 3) : null;
}

/** The first week's plan, with each day since it began replaced by what was done. */
function firstWeekSoFar(window) {
  const { origin, end, efforts } = window;
  if (!origin) return efforts;
  const daysGone = daysBetween(origin.beginsOn, end) + 1;
  const ahead = origin.sessions
    .filter(({ weekday }) => (weekday - weekdayOf(origin.beginsOn) + 7) % 7 >= daysGone)
    .map(({ sport, minutes, load }) => {
      const price = easyPriceOf(sport, window);
      return { sport, minutes, load: price ? price * minutes : load, weeksAgo: 0 };
    });
  return [...efforts.filter(({ date }) => date >= origin.beginsOn), ...ahead];
}

/** The efforts that a weekly average is taken over, and how many weeks they span. */
function usualWeeks(workouts, firstOn, window) {
  const start = startOf(workouts, firstOn, window.origin);
  const weeks = start ? wholeWeeksBetween(start, window.end) : 0;
  if (weeks < 1) return { weeks: 1, usual: firstWeekSoFar(window), isProvisional: true };
  return { weeks, usual: window.efforts.filter(({ weeksAgo }) => weeksAgo < weeks) };
}

/** A first week's minutes are the larger of planned and done, never the two stacked up. */
function provenMinutes(isOwn, { origin, efforts }) {
  const minutesIn = (sessions) => sum(sessions.filter(isOwn), ({ minutes }) => minutes);
  return Math.max(minutesIn(origin?.sessions ?? []), minutesIn(efforts));
}

function sportHistory(sport, window) {
  const isOwn = (one) => one.sport === sport;
  const own = window.workouts.filter(isOwn);
  const { weeks, usual, isProvisional } = usualWeeks(own, own[0]?.date, window);
  const longestMin = longestOf([...new Set([...window.efforts, ...usual])].filter(isOwn));
  const byWeek = Array.from({ length: weeks }, (_, week) =>
    usual
      .filter((effort) => isOwn(effort) && effort.weeksAgo === week)
      .map(({ minutes }) => Math.min(minutes, longestMin)),
  );
  return {
    chronicMin: Math.min(
      sum(byWeek.flat()) / weeks,
      isProvisional ? provenMinutes(isOwn, window) : Infinity,
    ),
    usualLongMin: median(byWeek.map((minutes) => Math.max(0, ...minutes))),
    longestMin,
    price: easyPriceOf(sport, window),
  };
}

function windowOf(records) {
  const end = windowEnd(records.workouts, records.today);
  return { hardIds: new Set(), ...records, end, efforts: effortsUpTo(records.workouts, end) };
}

function loadsIn(window) {
  const {
    weeks,
    usual,
    isProvisional = false,
  } = usualWeeks(window.workouts, window.firstOn, window);
  const acuteLoad = sum(window.efforts, ({ weeksAgo, load }) => (weeksAgo === 0 ? load : 0));
  const chronicLoad = sum(usual, ({ load }) => load) / weeks;
  return {
    acuteLoad: roundTo(acuteLoad, 2),
    chronicLoad: roundTo(chronicLoad, 2),
    ratio: chronicLoad ? roundTo(acuteLoad / chronicLoad, 6) : 0,
    isProvisional,
  };
}

/**
 * Acute and chronic load from `{ workouts, today, firstOn }`: the workouts that count, oldest
 * first, and the day of the very first.
 */
export const loadsOf = (records) => loadsIn(windowOf(records));

/**
 * The loads and each sport's habits. Besides what `loadsOf` takes, `origin` tells how the plan
 * began, and `hardIds` which workouts completed a hard session.
 */
export function historyOf(records) {
  const window = windowOf(records);
  const sports = ENDURANCE_SPORTS.map((sport) => [sport, sportHistory(sport, window)]);
  return { ...loadsIn(window), end: window.end, sports: Object.fromEntries(sports) };
}
