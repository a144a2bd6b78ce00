// What the planner proposes when workouts, the profile or a night's readings change.
import { addDays, weekStartOf } from '@passada/domain/calendar';
import { approvedWeek, isOvertaken, mondayAfter, plannedWeightsOf } from '@passada/domain/plan';

import { announce } from '../core/scope.js';
import { applyPlannedWeights } from '../workouts/plannedWeights.js';
import { choicesOf, proposeChoices } from './choices.js';
import { makeProposal, refreshProposals } from './pending.js';
import { ownProposals, readSituation, readState } from './queries.js';
import { settleRaceAgain } from './race.js';
import { keepSchedule } from './schedule.js';
import { matchedWeeksBetween } from './view.js';

/** Gives workouts with no heart rate the load of the sessions that they completed. */
export async function weighAsPlanned(scope, fromDate, toDate) {
  const weeks = await matchedWeeksBetween(scope, fromDate, toDate);
  await applyPlannedWeights(scope, new Map(weeks.flatMap(plannedWeightsOf)));
  return weeks;
}

const lastRejected = (scope, topic) =>
  ownProposals(scope)
    .where({ topic, status: 'rejected' })
    .orderBy('createdAt', 'desc')
    .first('content');

/** An approved week is proposed again only when the facts have turned since the last answer. */
async function reconsiderNextWeek(scope, situation) {
  const weekStart = mondayAfter(scope.today);
  const approved = approvedWeek(situation.plan, weekStart);
  if (approved === null || !isOvertaken(situation, approved.figures)) return;
  const rejected = await lastRejected(scope, `nextWeek/${weekStart}`);
  if (!rejected || isOvertaken(situation, rejected.content.week.figures)) {
    await makeProposal(scope, situation, { kind: 'nextWeek' });
  }
}

async function offerFoundHistory(scope, situation, firstDate) {
  const { history, start, current } = situation;
  if (!history.isNewlyFound || firstDate >= start.on || start.on < current.weekStart) return;
  if (!(await lastRejected(scope, `history/${current.weekStart}`))) {
    await makeProposal(scope, situation, { kind: 'history' });
  }
}

async function workoutsChanged(scope, { dates }) {
  if (!dates.length) return;
  const { proposeAt, race } = await readState(scope);
  if (proposeAt === null) return;
  const sorted = [...dates].sort();
  const weeks = await weighAsPlanned(scope, sorted[0], sorted.at(-1));
  // History often arrives just after the race that onboarding asked for.
  if (race !== null && race.date >= scope.today && sorted[0] < race.setOn)
    await settleRaceAgain(scope, race);

  const situation = await readSituation(scope);
  await refreshProposals(scope, situation, { isNewWorkout: true });
  await offerFoundHistory(scope, situation, sorted[0]);
  await reconsiderNextWeek(scope, situation);
  await keepSchedule(scope, situation);
  if (weeks.length) await announce(scope, 'planChanged');
}

async function profileChanged(scope, { before }) {
  if (before === null || (await readState(scope)).proposeAt === null) return;
  const situation = await readSituation(scope);
  await proposeChoices(scope, situation, choicesOf(before, situation.race));
  await refreshProposals(scope, situation);
  await keepSchedule(scope, situation);
}

/** Proposes once a day at most. */
async function poorNight(scope, { signs }) {
  const { today } = scope;
  const todays = ownProposals(scope)
    .where({ weekStart: weekStartOf(today), expiresOn: addDays(today, 1) })
    .whereJsonSupersetOf('request', { kind: 'poorNight' });
  if (await todays.first('id')) return;
  await makeProposal(scope, await readSituation(scope), { kind: 'poorNight', signs });
}

export const listeners = { workoutsChanged, profileChanged, poorNight };
