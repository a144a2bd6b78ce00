// Changes to single days of a week in force. None adds load.
import { weekdayOf } from '../../calendar.js';
import {
  dayOf,
  durationOf,
  holds,
  isHard,
  isKey,
  isLong,
  isTraining,
  loadOf,
  roundDown,
  shortestOf,
} from '../days.js';
import { raceDayOn } from '../season/raceWeeks.js';
import { madeEasy, runWalkOf, shortened, withLessWork } from '../sessions/lighter.js';
import { buildSession } from '../sessions/session.js';
import { grownFrom } from '../size/formula.js';
import { THRESHOLDS } from '../thresholds.js';
import { dayLimitOf, withDays } from '../week.js';
import { swapped, withDay, withKeySessionSaved } from './safety.js';

const RULES = THRESHOLDS.change;

/** What fits of `sessions` in `minutes`: the longest one for endurance comes first. */
export function sessionsWithin(sessions, minutes, paces) {
  if (durationOf(sessions) <= minutes) return sessions;
  const [main] = sessions.filter(isTraining).sort((a, b) => b.durationMin - a.durationMin);
  return main && minutes >= shortestOf(main.sport) ? [shortened(main, minutes, paces)] : [];
}

function dropped({ week, surroundings }, date, reason) {
  const saved = withKeySessionSaved(week, date, surroundings, { takesRestDay: false });
  return { week: withDay(saved, dayOf(date, [], reason)), reasons: [reason] };
}

export const skip = (scene, { date }) =>
  dropped(scene, date, { code: 'skipped', weekday: weekdayOf(date) });

export function lessTime(scene, { date, minutes }) {
  const { sessions } = scene.shown[weekdayOf(date)];
  const fitting = sessionsWithin(sessions, minutes, scene.week.paces);
  if (fitting === sessions) return { refusal: 'nothingToChange' };
  const figures = { availableMin: minutes, weekday: weekdayOf(date) };
  if (!fitting.length) return dropped(scene, date, { code: 'noTime', ...figures });
  const reason = { code: 'lessTime', ...figures };
  return { week: withDay(scene.week, dayOf(date, fitting, reason)), reasons: [reason] };
}

export function move({ week, shown, surroundings, isFree }, { date, toDate }) {
  if (!isFree(toDate) || raceDayOn(toDate, surroundings.races)) return { refusal: 'dayClosed' };
  const [weekday, toWeekday] = [date, toDate].map(weekdayOf);
  const moved = swapped(week, shown[weekday], shown[toWeekday]);
  const days = moved.days.map((day, at) => {
    const availableMin = dayLimitOf(week, at);
    if (day === week.days[at] || durationOf(day.sessions) <= availableMin) return day;
    const sessions = sessionsWithin(day.sessions, availableMin, week.paces);
    return dayOf(day.date, sessions, {
      code: sessions.length ? 'lessTime' : 'noTime',
      availableMin,
      weekday: at,
    });
  });
  return {
    week: withDays(moved, days),
    reasons: [
      { code: 'move', weekday, toWeekday },
      ...days.filter((day, at) => day !== moved.days[at]).map(({ reason }) => reason),
    ],
  };
}

/** Walking and riding are kind to the legs, so a gentle session of them needs no history. */
function mostMinutesIn(sport, { history }) {
  const { gentleMin, longestMin } = THRESHOLDS.sports[sport];
  const grownMin = grownFrom(history.habits[sport].unbrokenMin);
  return Math.min(longestMin, Math.max(grownMin, sport === 'run' ? 0 : gentleMin));
}

export function swapSport({ situation, week, shown }, { date, sport }) {
  const weekday = weekdayOf(date);
  const isForPain = shown[weekday].reason.code === 'pain';
  const { sessions } = (isForPain ? week.days : shown)[weekday];
  const training = sessions.filter(isTraining);
  if (training.every((session) => session.sport === sport)) return { refusal: 'nothingToChange' };

  const { paces } = week;
  const affordableMin = loadOf([{ sessions }]) / paces[sport].easyLoad;
  const roomMin = Math.min(durationOf(training), affordableMin);
  if (roomMin < shortestOf(sport)) return { refusal: 'noRoom' };
  const mostMin = mostMinutesIn(sport, situation);
  const session =
    mostMin < THRESHOLDS.newRunner.continuousMin
      ? runWalkOf(0, roundDown(Math.min(roomMin, THRESHOLDS.starter.sessionMin), 5), paces)
      : buildSession(
          { sport, kind: 'easy', minutes: roundDown(Math.min(roomMin, mostMin), 5) },
          paces,
        );
  const reason = { code: isForPain ? 'painless' : 'swapped', sport, weekday };
  const kept = isForPain ? [] : sessions.filter((one) => !isTraining(one));
  return { week: withDay(week, dayOf(date, [session, ...kept], reason)), reasons: [reason] };
}

const shareOfTime = ({ sport, durationMin }, share) =>
  Math.max(shortestOf(sport), roundDown(share * durationMin, 5));

function easierSession(session, paces) {
  if (!isTraining(session)) return session;
  if (session.kind === 'runWalk' && session.rung)
    return runWalkOf(session.rung - 1, session.durationMin, paces);
  const lessWork = withLessWork(session, RULES.easierShare, paces);
  if (isHard(session) && !isLong(session)) return lessWork;
  return shortened(lessWork, shareOfTime(session, RULES.easierShare), paces);
}

/** With no date it is for every day that is left. */
export function easier({ week, shown, isFree }, { date }) {
  const days = week.days.map((day, at) => {
    const isMeant =
      (date === null || day.date === date) && isFree(day.date) && holds(shown[at], isTraining);
    if (!isMeant) return day;
    return dayOf(
      day.date,
      shown[at].sessions.map((one) => easierSession(one, week.paces)),
      { code: 'easier' },
    );
  });
  const reason =
    date === null ? { code: 'easierWeek' } : { code: 'easier', weekday: weekdayOf(date) };
  return { week: withDays(week, days), reasons: [reason], mayBeUndone: true };
}

export function poorNight({ week, shown }, { date, signs }) {
  const session = shown[weekdayOf(date)].sessions.find(isKey);
  if (!session) return { refusal: 'nothingToChange' };
  const easy = madeEasy(session, shareOfTime(session, RULES.poorNightShare), week.paces);
  return {
    week: withDay(week, dayOf(date, [easy], { code: 'poorNight' })),
    reasons: [{ code: 'poorNight' }, ...signs.map((sign) => ({ code: `${sign.kind}Sign`, sign }))],
  };
}
