// The plan as the athlete, the coach and other features read it. Nothing here writes.
import { addDays, daysBetween, weekStartOf } from '@passada/domain/calendar';
import { isOutOfDate, offersFor } from '@passada/domain/plan/advice';
import { sessionsOf } from '@passada/domain/plan/days';
import { usualPaces } from '@passada/domain/plan/paces';
import { weeklyLimitOf } from '@passada/domain/plan/schedule';
import { matchWeek, weekAt } from '@passada/domain/plan/weeks';
import { totalsOf, wordOffer, wordProposal, wordWeek } from '@passada/domain/plan/wording';

import { workoutsBetween } from '../workouts/queries.js';
import { pendingProposals, readSituation, weeksCovering } from './queries.js';

export const voiceOf = ({ t, format, athlete }) => ({ t, format, zones: athlete.zones });

export function describeProposal(scope, row, replacedBy = null) {
  const { id, weekStart, status, expiresOn, createdAt, content } = row;
  return {
    ...{ id, weekStart, expiresOn, createdAt, replacedBy },
    ...wordProposal(content, voiceOf(scope)),
    weekId: content.old?.id ?? null,
    status: status === 'pending' && expiresOn <= scope.today ? 'expired' : status,
  };
}

function describeWeek(scope, week, { workouts, history }) {
  if (!week) return null;
  const matched = matchWeek(week, workouts, scope.today);
  return wordWeek({ ...matched, isOutOfDate: isOutOfDate(week, history) }, voiceOf(scope));
}

export async function readPlan(scope) {
  const { today, athlete } = scope;
  const situation = await readSituation(scope);
  const { weeks, current, race } = situation;
  const next = weekAt(weeks, addDays(today, 7));
  return {
    today,
    week: describeWeek(scope, weekAt(weeks, today), situation),
    nextWeek: describeWeek(scope, weeks.includes(next) ? next : null, situation),
    proposals: (await pendingProposals(scope)).map((row) => describeProposal(scope, row)),
    offers: offersFor(situation).map((offer) => wordOffer(offer, voiceOf(scope))),
    paces: usualPaces(situation, athlete.zones),
    weeklyLimitMin: current && weeklyLimitOf(athlete.profile, current.origin.startingMin),
    race: race?.date >= today ? race : null,
  };
}

/** The next `count` days that are in force, from today. An out-of-date week has none. */
export async function upcomingDays(scope, count) {
  const { today } = scope;
  const situation = await readSituation(scope);
  return [today, addDays(today, 7)]
    .map((date) => weekAt(situation.weeks, date))
    .filter((week, index) => index === 0 || situation.weeks.includes(week))
    .map((week) => describeWeek(scope, week, situation))
    .flatMap((week) => (week && !week.isOutOfDate ? week.days : []))
    .filter(({ date }) => date >= today && daysBetween(today, date) < count);
}

/** Each week with a plan that touches the dates, matched with its workouts. */
export async function matchedWeeksBetween(scope, fromDate, toDate) {
  const approved = await weeksCovering(scope, fromDate, toDate);
  if (!approved.length) return [];
  const first = weekStartOf(fromDate > approved[0].weekStart ? fromDate : approved[0].weekStart);
  const last = weekStartOf(toDate);
  const workouts = await workoutsBetween(scope, first, addDays(last, 6));
  return Array.from({ length: daysBetween(first, last) / 7 + 1 }, (_, index) =>
    matchWeek(weekAt(approved, addDays(first, 7 * index)), workouts, scope.today),
  );
}

export async function readWeek(scope, date) {
  if (weekStartOf(date) === weekStartOf(scope.today)) return (await readPlan(scope)).week;
  const [week] = await matchedWeeksBetween(scope, date, date);
  const isSettled = week && !(week.isRepeated && week.weekStart > scope.today);
  return isSettled ? wordWeek({ ...week, isOutOfDate: false }, voiceOf(scope)) : null;
}

export async function completionByWeek(scope, fromDate, toDate) {
  return (await matchedWeeksBetween(scope, fromDate, toDate)).map((week) => {
    const sessions = sessionsOf(week.days.filter(({ isBefore }) => !isBefore));
    const countOf = (wanted) => sessions.filter(({ status }) => status === wanted).length;
    return {
      weekStart: week.weekStart,
      plannedSessions: sessions.length,
      doneSessions: countOf('done'),
      partlyDoneSessions: countOf('partlyDone'),
      missedSessions: countOf('missed'),
      ...totalsOf(week),
    };
  });
}

export async function readLoad(scope) {
  const { acuteLoad, chronicLoad, ratio } = (await readSituation(scope)).history;
  return { acuteLoad, chronicLoad, ratio };
}
