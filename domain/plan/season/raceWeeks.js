// What a race does to the weeks around it: the taper, the rest days and the recovery.
import { addDays, daysBetween, WEEKDAYS, weekStartOf } from '../../calendar.js';
import { dayOf, roundDown } from '../days.js';
import { THRESHOLDS } from '../thresholds.js';

const RULES = THRESHOLDS.race;

export const raceSizeOf = ({ size }) => RULES.sizes[size];

/** A first race has the shortest taper, and a first 5 km only its two easy days. */
function taperSharesOf(race) {
  const { taperShares } = raceSizeOf(race);
  if (!race.isFirst) return taperShares;
  if (race.distanceM <= RULES.noTaperUpToM) return [1];
  return taperShares.slice(0, Math.max(1, taperShares.length - 1));
}

/** 0 for the last week of training. A race early in its week is trained for in the weeks before that one. */
export const weeksLeftTo = (race, weekStart) =>
  daysBetween(weekStart, weekStartOf(addDays(race.date, -1 - RULES.restDaysBefore))) / 7;

function shareIn(race, weekStart) {
  const weeksBefore = weeksLeftTo(race, weekStart);
  const isOver = weeksBefore < 0;
  const share = isOver
    ? raceSizeOf(race).recoveryShares[-weeksBefore - 1]
    : taperSharesOf(race)[weeksBefore];
  return share ? [{ share, isOver }] : [];
}

/**
 * `{ kind, share, isOver }` for a taper, race or recovery week, with its share of the usual minutes;
 * else null. Between two races the lighter week holds.
 */
export function raceWeekOf(races, weekStart) {
  const near = races.flatMap((race) => shareIn(race, weekStart));
  if (!near.length) return null;
  const isOver = near.some((week) => week.isOver);
  const hasRace = races.some(({ date }) => weekStartOf(date) === weekStart);
  const kind = hasRace ? 'race' : isOver ? 'recovery' : 'taper';
  return { kind, isOver, share: Math.min(...near.map(({ share }) => share)) };
}

/** The day that a race makes of `date`: the race itself, or rest around it. Null for any other. */
export function raceDayOn(date, races) {
  const run = races.filter((race) => race.date === date).at(-1);
  if (run) return dayOf(date, run.sessions, { code: 'race', distanceM: run.distanceM });
  for (const race of races) {
    const daysAfter = daysBetween(race.date, date);
    if (daysAfter >= -RULES.restDaysBefore && daysAfter <= raceSizeOf(race).restDaysAfter) {
      return dayOf(date, [], { code: daysAfter < 0 ? 'restBeforeRace' : 'restAfterRace' });
    }
  }
  return null;
}

/** The last days before a race, and the week after it. */
export function weekdaysWithoutHardWork(races, weekStart) {
  const raceDays = races.map(({ date }) => daysBetween(weekStart, date));
  return WEEKDAYS.filter((day) =>
    raceDays.some((raceDay) => day >= raceDay - RULES.easyDaysBefore && day <= raceDay + 7),
  );
}

/** Sessions shorten as race day nears, whichever weekday it is, and stay short just after it. */
export function mostMinutesOn(date, races, sport) {
  const bounds = races.map((race) => {
    const daysAfter = daysBetween(race.date, date);
    return (
      RULES.nearRace.find(({ days: [from, to] }) => daysAfter >= from && daysAfter <= to)
        ?.timesGentle ?? Infinity
    );
  });
  return roundDown(Math.min(...bounds) * THRESHOLDS.sports[sport].gentleMin, 5);
}
