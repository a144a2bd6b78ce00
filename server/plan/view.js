// The plan as the athlete, the coach and other features read it. Nothing here writes.
import { addDays, daysBetween, weekStartOf } from '@passada/domain/calendar';
import {
  absenceAhead,
  approvedWeek,
  goalOf,
  goesByFeel,
  isOutOfDate,
  ladderOf,
  lastRaceOf,
  matchWeek,
  mondayAfter,
  offersFor,
  sessionsOf,
  situationOf,
  suggestedDayLimits,
  totalsOf,
  usualSpeeds,
  weekInForce,
  wordGoal,
  wordOffer,
  wordProposal,
  wordWeek,
} from '@passada/domain/plan';

import { readReviews } from '../review/queries.js';
import { workoutsBetween } from '../workouts/queries.js';
import {
  firstWeekStart,
  pendingProposals,
  planCovering,
  readRecords,
  readSituation,
  readState,
  withReviews,
} from './queries.js';
import { proposalAtOf } from './schedule.js';

const readStanding = async (scope) => situationOf(await readRecords(scope));

export const wordsOf = ({ t, format, athlete }, situation) => ({
  t,
  format,
  zones: athlete.zones,
  usualTime: athlete.profile.usualTime ?? null,
  goesByFeel: goesByFeel(situation),
});

export const readWords = async (scope) => wordsOf(scope, await readStanding(scope));

export const hasLapsed = ({ today }, { expiresOn }) => expiresOn !== null && expiresOn <= today;

export function describeProposal(scope, row, words, replacedBy = null) {
  const { id, weekStart, status, expiresOn, createdAt, content } = row;
  return {
    ...wordProposal(content, words),
    id,
    weekStart,
    expiresOn,
    createdAt,
    replacedBy,
    weekId: content.old?.id ?? null,
    status: status === 'pending' && hasLapsed(scope, row) ? 'expired' : status,
  };
}

/** This week, and next week once it is approved. Either may be null. */
function weeksInForce({ plan, workouts, history, today }, words) {
  return [today, mondayAfter(today)].map((date) => {
    const week = date === today || approvedWeek(plan, date) ? weekInForce(plan, date) : null;
    return (
      week &&
      wordWeek(
        { ...matchWeek(week, workouts, today), isOutOfDate: isOutOfDate(week, history) },
        words,
      )
    );
  });
}

export async function readPlan(scope) {
  const situation = await readSituation(scope);
  const words = wordsOf(scope, situation);
  const [week, nextWeek] = weeksInForce(situation, words);
  return {
    today: scope.today,
    week,
    nextWeek,
    firstWeekStart: await firstWeekStart(scope),
    proposals: (await pendingProposals(scope)).map((row) => describeProposal(scope, row, words)),
    proposalAt: proposalAtOf(scope, situation, await readState(scope)),
    offers: offersFor(situation).map((offer) => wordOffer(offer, words)),
    goal: wordGoal(goalOf(situation), words),
    race: situation.race,
    lastRace: lastRaceOf(situation),
    absence: absenceAhead(situation),
    goesByFeel: words.goesByFeel,
    paces: usualSpeeds(situation),
    weeklyLimitMin: scope.athlete.profile.weeklyLimitMin ?? null,
    suggestedDayLimitsMin: suggestedDayLimits(situation),
  };
}

/** The next `count` days that are in force, from today. An out-of-date week has none. */
export async function upcomingDays(scope, count) {
  const { today } = scope;
  const situation = await readStanding(scope);
  return weeksInForce(situation, wordsOf(scope, situation))
    .flatMap((week) => (week && !week.isOutOfDate ? week.days : []))
    .filter(({ date }) => date >= today && daysBetween(today, date) < count);
}

/** Each week with a plan that touches the dates, matched with its workouts. */
export async function matchedWeeksBetween(scope, fromDate, toDate, reviews = new Map()) {
  const plan = await planCovering(scope, fromDate, toDate);
  if (!plan.weeks.length) return [];
  const first = weekStartOf(
    fromDate > plan.weeks[0].weekStart ? fromDate : plan.weeks[0].weekStart,
  );
  const last = weekStartOf(toDate);
  const workouts = withReviews(await workoutsBetween(scope, first, addDays(last, 6)), reviews);
  return Array.from({ length: daysBetween(first, last) / 7 + 1 }, (_, index) =>
    matchWeek(weekInForce(plan, addDays(first, 7 * index)), workouts, scope.today),
  );
}

export async function readWeek(scope, date) {
  const monday = weekStartOf(date);
  const situation = await readStanding(scope);
  const [week] = await matchedWeeksBetween(
    scope,
    date,
    date,
    await readReviews(scope, monday, addDays(monday, 6)),
  );
  if (!week || (week.isRepeated && monday > scope.today)) return null;
  const isCurrent = monday === weekStartOf(scope.today);
  return wordWeek(
    { ...week, isOutOfDate: isCurrent && isOutOfDate(week, situation.history) },
    wordsOf(scope, situation),
  );
}

export async function readLadder(scope) {
  const { today } = scope;
  const [current] = await matchedWeeksBetween(scope, today, today);
  if (!current || ladderOf([current], today) === null) return null;
  return ladderOf(await matchedWeeksBetween(scope, current.progress.start.on, today), today);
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

/** The loads of today, the last day that they count, and the day of the very first workout. */
export async function readLoad(scope) {
  const { history, firstWorkoutOn } = await readStanding(scope);
  const { acuteLoad, chronicLoad, ratio, end } = history;
  return { acuteLoad, chronicLoad, ratio, end, firstWorkoutOn };
}
