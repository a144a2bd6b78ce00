// Chooses the records that a message needs, before the model is asked.
import { addDays, weekStartOf } from '@passada/domain/calendar';
import { briefly, isSameRecord } from '@passada/domain/coach/factSheet';
import { readQuestion } from '@passada/domain/coach/question';
import { readingRecord } from '@passada/domain/coach/records/body';
import { proposalRecord, weekRecord } from '@passada/domain/coach/records/plan';
import { raceRecord } from '@passada/domain/coach/records/season';
import { workoutRecord } from '@passada/domain/coach/records/training';

import { readProposal } from '../plan/proposals.js';
import { listWorkouts, workoutsWithIds } from '../workouts/queries.js';
import { lookUp, report } from './lookUps.js';

const under = (key, record, names) => ({ ...briefly(record, names), key });

async function weekTotals(scope, key, from, to) {
  const records = await lookUp(scope, { topic: 'totals', periods: [{ from, to }] });
  return records.map((record, at) =>
    under(at === 0 ? key : `${key}${at + 1}`, record, ['distance', 'duration']),
  );
}

/** What is sent with every message, those that change least often first. */
async function standingRecords(scope) {
  const { plan, health, today } = scope;
  const monday = weekStartOf(today);
  const { sleep } = health.cards;
  const hasSlept = sleep?.date === today && !sleep.night?.isNap;
  const { items } = await listWorkouts(scope, { limit: 1 });
  return [
    under('goal', raceRecord(plan, scope), ['goal', 'date', 'phase']),
    plan.week &&
      under('plan', weekRecord(plan.week, scope), ['doneSessions', 'missedSessions', 'toCome']),
    ...(await weekTotals(scope, 'thisWeek', monday, today)),
    ...(await weekTotals(scope, 'lastWeek', addDays(monday, -7), addDays(monday, -1))),
    hasSlept && under('lastNight', readingRecord(sleep, scope), ['value', 'comparison']),
    ...items.map((one) =>
      briefly(workoutRecord(one, scope), [
        'distance',
        'duration',
        'pace',
        'speed',
        'avgHr',
        'load',
      ]),
    ),
    ...plan.proposals.map((one) => briefly(proposalRecord(one, scope), ['changes'])),
  ].filter(Boolean);
}

async function askedRecords(scope, { text, about }, history) {
  if (about?.kind === 'workout') return [await report(scope, about.id)];
  if (about) return [proposalRecord(await readProposal(scope, about.id), scope)];
  const texts = history.filter(({ role }) => role === 'user').map((message) => message.text);
  const wanted = readQuestion([...texts, text], scope.today);
  return (await Promise.all(wanted.map((one) => lookUp(scope, one)))).flat();
}

/** A message that names no record may still be about the workout that the last reply spoke of. */
async function followedRecords(scope, history) {
  const cited = history.at(-1)?.citations.find(({ kind }) => kind === 'workout');
  const kept = cited ? await workoutsWithIds(scope, [cited.id]) : [];
  return Promise.all(kept.map(({ id }) => report(scope, id)));
}

const isFirst = (record, at, records) =>
  Boolean(record.key) || records.findIndex((other) => isSameRecord(record, other)) === at;

/** Gives the records that the message `asked` about, and `others` that may help. */
export async function chooseFacts(scope, message, history) {
  const asked = (await askedRecords(scope, message, history)).filter(isFirst);
  const followed = asked.length ? [] : await followedRecords(scope, history);
  const all = [...asked, ...followed, ...(await standingRecords(scope))].filter(isFirst);
  return { asked, others: all.slice(asked.length) };
}
