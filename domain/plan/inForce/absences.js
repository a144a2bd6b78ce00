// Illness, pain and travel. Once approved they stand beside the weeks, and show in each one they reach.
import { addDays, daysBetween } from '../../calendar.js';
import { dayOf, holds, isRace, isTraining } from '../days.js';
import { madeEasy } from '../sessions/lighter.js';
import { THRESHOLDS } from '../thresholds.js';

const { shortDays, easyDaysAfterBreak } = THRESHOLDS.absence;
const { breakDays, unwellDays } = THRESHOLDS.comeback;

const AFTER = { ill: 'afterIllness', pain: 'afterPain', away: 'afterTrip' };

function easyDaysAfter(kind, restDays) {
  if (restDays >= (kind === 'away' ? breakDays : unwellDays)) return easyDaysAfterBreak;
  return kind === 'away' ? 0 : shortDays;
}

/**
 * An absence is rest from `date` to `toDate`, then easy days up to `easyUntil`. Both are null while
 * pain has no end, and mild pain has only the easy days. Pain adds its `place`, the day that it was
 * first told of (`since`) and the day of the last check-in (`checkedOn`).
 */
export function absenceOf({ kind, date, toDate, ...pain }) {
  const easyUntil =
    toDate === null ? null : addDays(toDate, easyDaysAfter(kind, daysBetween(date, toDate) + 1));
  return { ...pain, kind, date, toDate, easyUntil };
}

export const restsOn = ({ date, toDate }, day) => date <= day && (toDate === null || toDate >= day);

export const lastsTo = ({ easyUntil }, day) => easyUntil === null || easyUntil >= day;

/** Illness and pain call off a race, but travel may be the way to one. */
function dayOff({ kind }, day) {
  const stays =
    kind === 'away' ? holds(day, isRace) : kind === 'pain' && day.reason.code === 'painless';
  return stays ? day : dayOf(day.date, [], { code: kind, hadTraining: holds(day, isTraining) });
}

function dayAfter({ kind, date, toDate }, day, { paces, easedSince }) {
  const session = day.sessions.find(isTraining);
  const isEasedAlready =
    ['painless', AFTER[kind]].includes(day.reason.code) ||
    (easedSince !== null && easedSince >= date && easedSince <= day.date && toDate >= date);
  if (!session || isEasedAlready) return day;
  const { gentleMin, fullMin } = THRESHOLDS.sports[session.sport];
  const mostMin = daysBetween(toDate, day.date) <= shortDays ? gentleMin : fullMin;
  return dayOf(day.date, [madeEasy(session, mostMin, paces)], { code: AFTER[kind] });
}

/** The days of a stored week as the absences leave them. The stored ones stay, for Back again. */
export function daysDuring(absences, week) {
  const reaching = absences.filter((absence) => lastsTo(absence, week.weekStart));
  if (!reaching.length) return week.days;
  return week.days.map((planned) => {
    const felt = reaching.filter((one) => one.date <= planned.date && lastsTo(one, planned.date));
    const resting = felt.filter((absence) => restsOn(absence, planned.date));
    if (resting.length) return resting.reduce((day, absence) => dayOff(absence, day), planned);
    const [latest] = felt.sort((a, b) => daysBetween(a.toDate, b.toDate));
    return latest ? dayAfter(latest, planned, week) : planned;
  });
}
