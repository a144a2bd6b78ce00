// When next week is proposed.
import { addDays, weekStartOf } from '../../calendar.js';
import { holds } from '../days.js';
import { THRESHOLDS } from '../thresholds.js';

const { saturdayTime, sundayTime } = THRESHOLDS.proposal;
const SATURDAY = 5;

/** The first local `{ date, time }` at which the week of `date` has its next one proposed. */
export const earliestProposalIn = (date) => ({
  date: addDays(weekStartOf(date), SATURDAY),
  time: saturdayTime,
});

/** The same for a matched week, which waits while a weekend session is still to do. */
export function proposalMomentOf({ weekStart, days }) {
  const [saturday, sunday] = days.slice(SATURDAY);
  const isToDo = (day) => holds(day, ({ status }) => status === 'planned');
  if (isToDo(sunday)) return { date: sunday.date, time: sundayTime };
  return isToDo(saturday) ? { date: sunday.date, time: '00:00' } : earliestProposalIn(weekStart);
}
