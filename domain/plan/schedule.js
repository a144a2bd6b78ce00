// The days and the time that an athlete has for training in a given week.
import { weekdayOf, WEEKDAYS, weekStartOf } from '../calendar.js';
import { holds, isTraining } from './days.js';
import { weekdaysClearOf } from './race.js';
import { THRESHOLDS } from './thresholds.js';

const SATURDAY = 5;
const DEFAULT_WEEKDAYS = {
  2: [2, 5],
  3: [1, 3, 5],
  4: [0, 2, 3, 5],
  5: [0, 1, 2, 3, 5],
  6: [0, 1, 2, 3, 5, 6],
  7: WEEKDAYS,
};

/** With 3, 6 or 7 days, one strength day also holds an easy endurance session. */
function dayCountsOf({ daysPerWeek }) {
  const strengthDays = Math.floor(daysPerWeek / 3);
  const sharedDays = [3, 6, 7].includes(daysPerWeek) ? 1 : 0;
  return { strengthDays, enduranceDays: daysPerWeek - strengthDays + sharedDays };
}

function chosenDays({ weekdays, longDay, daysPerWeek }) {
  const shift = (longDay ?? SATURDAY) - SATURDAY + 7;
  const days = weekdays ?? DEFAULT_WEEKDAYS[daysPerWeek].map((day) => (day + shift) % 7);
  return WEEKDAYS.filter((day) => days.includes(day));
}

/** A plan that begins during its week, on `beginsOn`, has a session that day or the next. */
export function scheduleFor({ profile, race, pastDays, today }, weekStart, beginsOn) {
  const chosen = chosenDays(profile);
  const clear = weekdaysClearOf(race, weekStart);
  const weekdays = chosen.filter((day) => clear.includes(day));
  const { strengthDays, enduranceDays } = dayCountsOf(profile);
  const missed = pastDays
    .filter((day) => holds(day, (session) => isTraining(session) && session.status === 'missed'))
    .map(({ date }) => weekdayOf(date));
  const usualLongDay = profile.longDay ?? (chosen.includes(SATURDAY) ? SATURDAY : chosen.at(-1));
  // The week that ends in a race has its longest session first.
  const isRaceWeek = clear.length < 7 && clear[0] === 0;
  const firstDay = beginsOn && weekStartOf(today) === weekStart ? weekdayOf(beginsOn) : null;
  return {
    weekdays,
    strengthDays,
    enduranceDays: Math.min(enduranceDays, weekdays.length),
    usualEnduranceDays: enduranceDays,
    longDay: isRaceWeek ? weekdays[0] : usualLongDay,
    timesMissed: WEEKDAYS.map((day) => missed.filter((other) => other === day).length),
    startDays: clear.filter((day) => firstDay !== null && [0, 1].includes(day - firstDay)),
  };
}

export function weeklyLimitOf(profile, startingMin) {
  const { timesStartingMin, perDayMin } = THRESHOLDS.weeklyTime;
  const byDays = dayCountsOf(profile).enduranceDays * perDayMin[profile.sport];
  return profile.weeklyLimitMin ?? Math.max(Math.floor(timesStartingMin * startingMin), byDays);
}

export function raisedLimit(limitMin) {
  const { raiseBy, raiseStepMin, maxMin } = THRESHOLDS.weeklyTime;
  return Math.min(maxMin, Math.ceil((limitMin * raiseBy) / raiseStepMin) * raiseStepMin);
}
