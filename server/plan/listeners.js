// What the planner proposes when workouts, the profile, the race or a night's readings change.
import { isDeepStrictEqual } from 'node:util';

import { addDays, weekStartOf } from '@passada/domain/calendar';
import { minutesOf } from '@passada/domain/plan/days';
import { isOvertaken } from '@passada/domain/plan/proposal';
import { mondayAfter, plannedWeightsOf } from '@passada/domain/plan/weeks';

import { announce } from '../core/scope.js';
import { applyPlannedWeights } from '../workouts/queries.js';
import { makeProposal, refreshProposals } from './pending.js';
import { ownProposals, pendingProposals, readSituation, readState } from './queries.js';
import { keepSchedule } from './saturday.js';
import { matchedWeeksBetween } from './view.js';

const CALENDAR_FIELDS = ['sport', 'daysPerWeek', 'weekdays', 'longDay', 'weeklyLimitMin'];

const ofWeek = (items, monday) => items.find(({ weekStart }) => weekStart === monday);

const thisWeeksProposals = (scope, kind) =>
  ownProposals(scope)
    .where({ weekStart: weekStartOf(scope.today) })
    .whereJsonSupersetOf('request', { kind });

/** An approved week is proposed again only when the facts have turned since the last decision. */
export async function reconsiderNextWeek(scope, situation, pending) {
  const weekStart = mondayAfter(scope.today);
  const approved = ofWeek(situation.weeks, weekStart);
  if (!approved || ofWeek(pending, weekStart) || !isOvertaken(situation, approved)) return;
  const decided = await ownProposals(scope)
    .where({ weekStart })
    .whereIn('status', ['approved', 'rejected'])
    .orderBy('createdAt', 'desc')
    .first('content');
  if (isOvertaken(situation, decided.content.week)) {
    await makeProposal(scope, situation, { kind: 'nextWeek' });
  }
}

async function offerFoundHistory(scope, situation, dates) {
  const { history, origin, current } = situation;
  const isNews = history.isNewlyFound && dates.some((date) => date < origin.beginsOn);
  if (!isNews || origin.beginsOn < current.weekStart) return;
  const earlier = await thisWeeksProposals(scope, 'history')
    .where({ status: 'rejected' })
    .first('id');
  if (!earlier) await makeProposal(scope, situation, { kind: 'history' });
}

async function workoutsChanged(scope, { dates }) {
  if (!dates.length || !(await readState(scope))) return;
  const sorted = [...dates].sort();
  const weeks = await matchedWeeksBetween(scope, sorted[0], sorted.at(-1));
  await applyPlannedWeights(scope, new Map(weeks.flatMap(plannedWeightsOf)));

  const situation = await readSituation(scope);
  await offerFoundHistory(scope, situation, dates);
  const pending = await refreshProposals(scope, situation, { renewFrom: mondayAfter(scope.today) });
  await reconsiderNextWeek(scope, situation, pending);
  if (weeks.length) await announce(scope, 'planChanged');
}

/**
 * Proposes the rest of this week afresh, if `touchesThisWeek`, and next week if it was already
 * planned. Gives whether anything was proposed.
 */
export async function replan(scope, situation, kind, touchesThisWeek) {
  const date = mondayAfter(scope.today);
  const pending = await refreshProposals(scope, situation);
  const requests = [
    ...(touchesThisWeek ? [{ kind }] : []),
    ...(ofWeek([...pending, ...situation.weeks], date) ? [{ kind, date }] : []),
  ];
  let isProposed = false;
  for (const request of requests) {
    const { refusal } = await makeProposal(scope, situation, request);
    isProposed ||= !refusal;
  }
  return isProposed;
}

async function calendarChanged(scope, situation, changed) {
  const { weeklyLimitMin } = scope.athlete.profile;
  // More time leaves the week under way as it is.
  const isRoomier =
    changed.every((field) => field === 'weeklyLimitMin') &&
    weeklyLimitMin >= minutesOf(situation.current.days);
  if (!(await replan(scope, situation, 'calendar', !isRoomier))) {
    await makeProposal(scope, situation, { kind: 'calendar', date: mondayAfter(scope.today) });
  }
}

async function timeChanged(scope, situation, pending) {
  const { usualTime } = scope.athlete.profile;
  for (const week of [situation.current, ofWeek(situation.weeks, mondayAfter(scope.today))]) {
    const isCovered =
      !week || ofWeek(pending, week.weekStart)?.content.week.usualTime === usualTime;
    if (!isCovered) await makeProposal(scope, situation, { kind: 'time', date: week.weekStart });
  }
}

async function profileChanged(scope, { before }) {
  const state = before && (await readState(scope));
  if (!state) return;
  const hasChanged = (field) => !isDeepStrictEqual(before[field], scope.athlete.profile[field]);
  if (hasChanged('timeZone')) await keepSchedule(scope, state);

  const situation = await readSituation(scope);
  const changed = CALENDAR_FIELDS.filter(hasChanged);
  if (situation.current && changed.length) return calendarChanged(scope, situation, changed);
  const pending = await refreshProposals(scope, situation);
  if (situation.current && hasChanged('usualTime')) await timeChanged(scope, situation, pending);
}

/** Proposes once a day at most, and never in place of a change that the athlete is weighing. */
async function poorNight(scope, { signs }) {
  const todays = thisWeeksProposals(scope, 'poorNight').where({
    expiresOn: addDays(scope.today, 1),
  });
  if (ofWeek(await pendingProposals(scope), weekStartOf(scope.today))) return;
  if (await todays.first('id')) return;
  await makeProposal(scope, await readSituation(scope), { kind: 'poorNight', signs });
}

export const listeners = { workoutsChanged, profileChanged, poorNight };
