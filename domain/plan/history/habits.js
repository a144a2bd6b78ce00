// What the athlete usually does in one sport.
import { median, sum } from '../../numbers.js';
import { repetitionsOf } from '../sessions/steps.js';
import { THRESHOLDS } from '../thresholds.js';
import { easyLoadOf, easyOutingsOf, usualWeeks } from './loads.js';

const { outsizeTimesNext, falseStartMin } = THRESHOLDS.history;

/** One outsize workout counts for at most twice the next longest. */
function longestCounted(minutes) {
  const [longest = 0, next = 0] = [...minutes].sort((a, b) => b - a);
  return next < falseStartMin ? longest : Math.min(longest, outsizeTimesNext * next);
}

/** A run-walk shows only that its longest run can be run. */
const unbrokenMinutesOf = ({ session, minutes }) =>
  session?.kind === 'runWalk' && minutes < THRESHOLDS.newRunner.beyondLadderMin
    ? Math.min(minutes, Math.max(...repetitionsOf(session.steps)) / 60)
    : minutes;

const usualSpeedOf = (outings) =>
  median(
    outings
      .filter(({ workout }) => workout.distanceM && !workout.isVirtual)
      .map(({ workout }) => workout.distanceM / workout.durationS),
  );

/**
 * A sport's volume over `weeks`, in minutes: the average and the largest week, the longest session
 * and the longest unbroken one among `recent`, and a usual week's longest.
 */
export function volumeOf(usual, weeks, recent = usual) {
  const longestMin = longestCounted(recent.map(({ minutes }) => minutes));
  const byWeek = Array.from({ length: weeks }, () => []);
  for (const { weeksAgo, minutes } of usual) byWeek[weeksAgo].push(Math.min(minutes, longestMin));
  const totals = byWeek.map((minutes) => sum(minutes));
  return {
    chronicMin: sum(totals) / weeks,
    peakMin: Math.max(...totals),
    longestMin,
    unbrokenMin: Math.min(longestMin, Math.max(0, ...recent.map(unbrokenMinutesOf))),
    usualLongMin: median(byWeek.map((minutes) => Math.max(0, ...minutes))),
  };
}

/** A habit is a volume, with the load of an easy minute and its speed, each null when unknown. */
export function habitOf(sport, window, workouts) {
  const own = (items) => items.filter((one) => one.sport === sport);
  const minutesIn = (items) => sum(own(items), ({ minutes }) => minutes);
  const ownWorkouts = own(workouts);
  const { weeks, usual, isProvisional } = usualWeeks(
    ownWorkouts,
    ownWorkouts[0]?.date ?? null,
    window,
  );
  const volume = volumeOf(own(usual), weeks, own([...new Set([...window.outings, ...usual])]));
  // A first week's minutes are the larger of planned and done, never the two stacked up.
  const provenMin = isProvisional
    ? Math.max(minutesIn(window.start?.sessions ?? []), minutesIn(window.outings))
    : Infinity;
  const easy = easyOutingsOf(window.outings, sport);
  return {
    ...volume,
    chronicMin: Math.min(volume.chronicMin, provenMin),
    easyLoad: easyLoadOf(easy),
    easyMps: usualSpeedOf(easy),
  };
}

/** The days that a usual week trains on. Of four weeks it takes the second fullest. */
export function usualDaysOf(outings) {
  const days = Array.from({ length: THRESHOLDS.history.chronicWeeks }, (_, week) => {
    const dates = outings.filter(({ weeksAgo }) => weeksAgo === week).map(({ date }) => date);
    return new Set(dates).size;
  });
  return days.sort((a, b) => b - a)[1];
}
