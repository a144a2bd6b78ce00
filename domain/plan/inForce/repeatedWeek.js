// The week of an athlete who approved none: their last ordinary one, around their races.
import { datesFrom, weekdayOf } from '../../calendar.js';
import { clamp } from '../../numbers.js';
import { dayOf, isStrength, isTraining, roundDown, shortestOf } from '../days.js';
import {
  mostMinutesOn,
  raceDayOn,
  raceWeekOf,
  weekdaysWithoutHardWork,
} from '../season/raceWeeks.js';
import { madeEasy, shortened, withLessWork } from '../sessions/lighter.js';
import { strengthOn } from '../sessions/strength.js';

/** The days that repeat after `week`: its own, unless it was special or changed on the way. */
export const repeatingDaysOf = (week) => week.repeats ?? week.days;

function dayNearRace(day, { races, raceWeek, easyWeekdays, paces }) {
  const { share, isOver } = raceWeek;
  const lighter = (session) => {
    if (isStrength(session)) return strengthOn(day.date, races, session);
    const { sport, durationMin } = session;
    const minutes = clamp(
      roundDown(share * durationMin, 5),
      shortestOf(sport),
      mostMinutesOn(day.date, races, sport),
    );
    return isOver || easyWeekdays.includes(weekdayOf(day.date))
      ? madeEasy(session, minutes, paces)
      : shortened(withLessWork(session, share, paces), minutes, paces);
  };
  const reason = day.sessions.some(isTraining)
    ? { code: isOver ? 'afterRace' : 'taper' }
    : day.reason;
  return dayOf(day.date, day.sessions.map(lighter), reason);
}

export function repeatedWeek(latest, weekStart, races) {
  const { paces } = latest;
  const dates = datesFrom(weekStart, 7);
  const raceWeek = raceWeekOf(races, weekStart);
  const easyWeekdays = weekdaysWithoutHardWork(races, weekStart);
  const hasRaceAhead = races.some(({ date }) => date >= weekStart);
  const asUsual = (session) =>
    session.kind === 'longRacePace' && !hasRaceAhead ? withLessWork(session, 0, paces) : session;

  const days = repeatingDaysOf(latest).map(({ sessions }, at) => {
    const day = dayOf(dates[at], sessions.map(asUsual), { code: 'usual' });
    const near = () => dayNearRace(day, { races, raceWeek, easyWeekdays, paces });
    return raceDayOn(dates[at], races) ?? (raceWeek ? near() : day);
  });
  return {
    ...latest,
    weekStart,
    beginsOn: weekStart,
    kind: raceWeek?.kind ?? 'ordinary',
    isRepeated: true,
    days,
    repeats: repeatingDaysOf(latest),
    reasons: [{ code: raceWeek ? 'repeatedAroundRace' : 'repeated' }],
    figures: null,
    room: null,
    easedSince: null,
  };
}
