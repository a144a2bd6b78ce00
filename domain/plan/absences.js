// Days of illness or travel. Once approved they stay with the plan, and shape every week they reach.
import { addDays, daysBetween, weekStartOf } from '../calendar.js';
import { THRESHOLDS } from './thresholds.js';

const { illDays, easyDaysAfterIllness } = THRESHOLDS.easierDay;

/** Rest from `date` to `toDate`, then easy days up to `easyUntil`. Null for any other request. */
export function absenceOf(request, today) {
  const { kind, toDate } = request;
  const date = request.date ?? today;
  if (kind === 'away') return { kind, date, toDate, easyUntil: toDate };
  if (kind !== 'ill') return null;

  const lastIllOn = addDays(date, (request.days ?? illDays) - 1);
  const ends = [addDays(weekStartOf(date), 6), addDays(lastIllOn, easyDaysAfterIllness)];
  return { kind, date, toDate: lastIllOn, easyUntil: ends.sort().at(-1) };
}

const keyOf = ({ kind, date, toDate }) => [kind, date, toDate].join();

/** The absences that were approved with these weeks and still matter on `date`. */
export function absencesIn(weeks, date) {
  const lasting = weeks.flatMap((week) => week.absences).filter((one) => one.easyUntil >= date);
  return [...new Map(lasting.map((absence) => [keyOf(absence), absence])).values()];
}

export const absenceReason = ({ kind, date, toDate }) => ({
  code: kind,
  date,
  toDate,
  count: daysBetween(date, toDate) + 1,
});
