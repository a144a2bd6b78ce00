// Cuts a plan's first week down to the days from its first.
import { addDays, weekdayOf } from '../../calendar.js';
import { dayOf, durationOf, holds, isKey, isTraining } from '../days.js';
import { startOf } from '../season/progress.js';
import { THRESHOLDS } from '../thresholds.js';
import { dayLimitOf, withDays } from '../week.js';

const SUNDAY = 6;

/** Someone with no days of their own starts today or tomorrow, with an easy day from earlier in the week. */
function startingPromptly(week, firstDay, { profile, history }) {
  const { days } = week;
  const startsSoon = days.slice(firstDay, firstDay + 2).some((day) => holds(day, isTraining));
  const hasOwnDays = Boolean(profile.weekdays) || history.usualWeekdays.length > 0;
  if (startsSoon || hasOwnDays || firstDay === SUNDAY || week.kind === 'race') return days;
  const from = days
    .slice(0, firstDay)
    .filter((day) => holds(day, isTraining) && !holds(day, isKey))
    .filter(({ sessions }) => durationOf(sessions) <= dayLimitOf(week, firstDay))
    .at(-1);
  const to = days[firstDay];
  if (!from || to.reason.code.endsWith('Race')) return days;
  return days.map((day) => {
    const source = day === to ? from : day === from ? to : day;
    return dayOf(day.date, source.sessions, source.reason);
  });
}

/** A plan that is made late in the evening must not begin with a missed session. */
const isTooLateFor = ({ date, sessions }, { start, today, time, workouts }) =>
  start === null &&
  date === today &&
  time >= THRESHOLDS.starter.tooLateFrom &&
  sessions.length > 0 &&
  !workouts.some((one) => one.date === today && one.sport === sessions[0].sport);

export function fromFirstDay(situation, whole, beginsOn, basis) {
  const pattern = startingPromptly(whole, weekdayOf(beginsOn), situation);
  if (isTooLateFor(pattern[weekdayOf(beginsOn)], situation)) {
    return fromFirstDay(situation, whole, addDays(beginsOn, 1), basis);
  }
  const days = pattern.map((day) =>
    day.date < beginsOn ? dayOf(day.date, [], { code: 'before' }) : day,
  );
  return {
    ...withDays(whole, days, 'daysLeft'),
    beginsOn,
    kind: whole.kind === 'ordinary' ? 'first' : whole.kind,
    repeats: whole.repeats ?? whole.days,
    room: beginsOn === whole.weekStart ? whole.room : null,
    progress: { ...whole.progress, start: startOf(situation, beginsOn, basis, pattern) },
  };
}
