// A break from training: a week off, or four days of reported illness or pain.
import { addDays, daysBetween, weekStartOf } from '../../calendar.js';
import { THRESHOLDS } from '../thresholds.js';

const { breakDays, unwellDays, freshDays } = THRESHOLDS.comeback;

const earliest = (...dates) => dates.filter((date) => date !== null).sort()[0];

/** The gaps between days with training. One that an approved absence prolongs lasts to Sunday. */
function gapsOf(dates, absences, today) {
  const sunday = addDays(weekStartOf(today), 6);
  const running = absences.find(({ date, toDate }) => date <= today && (toDate ?? today) >= today);
  const backOn = running ? addDays(earliest(running.toDate, sunday), 1) : today;
  const recent = addDays(today, -freshDays);
  return dates
    .map((lastOn, at) => ({ lastOn, backOn: dates[at + 1] ?? backOn }))
    .filter((gap) => gap.backOn > recent)
    .map((gap) => ({ ...gap, daysOff: daysBetween(gap.lastOn, gap.backOn) - 1 }))
    .filter(({ daysOff }) => daysOff >= breakDays);
}

const timesUnwell = (dates, absences, today) =>
  absences
    .filter(({ kind }) => kind !== 'away')
    .map(({ date, toDate }) => ({
      lastOn: dates.filter((trainedOn) => trainedOn < date).at(-1) ?? addDays(date, -1),
      backOn: addDays(toDate ?? today, 1),
      daysOff: daysBetween(date, toDate ?? today) + 1,
    }))
    .filter(
      ({ daysOff, backOn }) => daysOff >= unwellDays && daysBetween(backOn, today) < freshDays,
    );

/**
 * `{ lastOn, backOn, daysOff }` for the latest break that goes on, or ended in the last week; else null.
 * `dates` are the days with training, oldest first.
 */
export function recentBreakOf(dates, absences, today) {
  const breaks = [...gapsOf(dates, absences, today), ...timesUnwell(dates, absences, today)];
  return breaks.sort((a, b) => daysBetween(a.lastOn, b.lastOn) || b.daysOff - a.daysOff)[0] ?? null;
}
