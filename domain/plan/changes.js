// Changes to a week that is in force. Each touches only open days, and none adds load.
import { addDays, daysBetween, weekdayOf } from '../calendar.js';
import { absenceOf, absenceReason } from './absences.js';
import { restReason } from './dayReasons.js';
import { holds, isHard, isLong, isRace, isTraining, summaryOf, wholeMinutes } from './days.js';
import { hardDatesAround } from './hardWork.js';
import { shortestOf } from './minutes.js';
import { easedSession } from './sessions.js';
import { THRESHOLDS } from './thresholds.js';
import { weekAt } from './weeks.js';

const RULES = THRESHOLDS.easierDay;

const isOpen = ({ current }, date) => current.days.some((day) => day.date === date && day.isOpen);

/** The day's first session alone, easy, and cut to `share` of its time. */
export function eased(day, share, reason, situation) {
  const [session] = day.sessions;
  const minutes = Math.max(shortestOf(session), wholeMinutes(share * session.durationMin));
  return { ...day, sessions: [easedSession(session, minutes, situation)], reason };
}

const changeOpenDays = (situation, days, change) =>
  days.map((day) => (isOpen(situation, day.date) ? change(day) : day));

/** A hard session that was moved next to other hard work becomes an easy one. */
function keptApart(day, days, situation) {
  const { weekStart } = situation.current;
  const [nextMonday] = weekAt(situation.weeks, addDays(weekStart, 7)).days;
  const hardDates = [
    ...hardDatesAround(situation, weekStart),
    ...[...days, nextMonday]
      .filter((other) => holds(other, isHard) || holds(other, isRace))
      .map(({ date }) => date),
  ];
  const isCrowded = hardDates.some((date) => Math.abs(daysBetween(date, day.date)) === 1);
  return isCrowded && holds(day, isHard) ? eased(day, 1, { code: 'keptApart' }, situation) : day;
}

function move(situation, days, { date, toDate }) {
  const [from, to] = [date, toDate].map((wanted) => days.find((day) => day.date === wanted));
  const canMove = (day) => day && isOpen(situation, day.date) && !holds(day, isRace);
  if (!canMove(from) || !canMove(to)) return { refusal: 'dayClosed' };

  const swapped = days.map((day) => {
    const source = day === from ? to : day === to && from;
    const reason = source && { code: 'moved', weekday: weekdayOf(source.date) };
    return source ? { date: day.date, sessions: source.sessions, reason } : day;
  });
  const spaced = swapped.map((day, at) =>
    day === days[at] ? day : keptApart(day, swapped, situation),
  );
  const isEased = spaced.some((day, at) => day !== swapped[at]);
  return {
    days: changeOpenDays(situation, spaced, (day) =>
      day.sessions.length ? day : { ...day, reason: restReason(spaced, weekdayOf(day.date)) },
    ),
    reasons: [
      { code: 'move', weekday: weekdayOf(date), toWeekday: weekdayOf(toDate) },
      ...(isEased ? [{ code: 'keptApart' }] : []),
    ],
  };
}

function lessTime(situation, days, { date, minutes }) {
  const wanted = date ?? situation.today;
  const day = days.find((one) => one.date === wanted);
  if (!isOpen(situation, wanted) || holds(day, isRace)) return { refusal: 'dayClosed' };
  if (summaryOf(day).durationMin <= minutes) return { refusal: 'nothingToChange' };

  const [first] = day.sessions;
  const shortened = isTraining(first) ? easedSession(first, minutes, situation) : null;
  const session = first.durationMin <= minutes ? first : shortened;
  const code = session ? 'lessTime' : 'noTime';
  const reason = { code, availableMin: minutes, weekday: weekdayOf(wanted) };
  const changed = { ...day, sessions: session ? [session] : [], reason };
  return { days: days.map((one) => (one === day ? changed : one)), reasons: [reason] };
}

/** A day as an absence leaves it. Illness calls off a race, but travel may be the way to one. */
export function dayDuring({ kind, date, toDate, easyUntil }, day, situation) {
  if (day.date < date || day.date > easyUntil) return day;
  if (kind === 'away' && holds(day, isRace)) return day;
  if (day.date <= toDate) return { ...day, sessions: [], reason: { code: kind } };
  const reason = { code: 'afterIllness' };
  return holds(day, isTraining) ? eased(day, RULES.afterIllnessShare, reason, situation) : day;
}

function absent(situation, days, request) {
  const absence = absenceOf(request, situation.today);
  return {
    days: changeOpenDays(situation, days, (day) => dayDuring(absence, day, situation)),
    absences: [...situation.current.absences, absence],
    reasons: [absenceReason(absence)],
  };
}

function poorNight(situation, days, { signs }) {
  const isDemanding = (session) => isTraining(session) && (isHard(session) || isLong(session));
  return {
    days: changeOpenDays(situation, days, (day) =>
      day.date === situation.today && holds(day, isDemanding)
        ? eased(day, RULES.poorNightShare, { code: 'poorNight' }, situation)
        : day,
    ),
    reasons: [...signs.map((sign) => ({ code: `${sign.kind}Sign`, sign })), { code: 'poorNight' }],
  };
}

/** Each takes `(situation, days, request)`, and gives `{ days, reasons }` or `{ refusal }`. */
export const CHANGES = { move, lessTime, ill: absent, away: absent, poorNight };
