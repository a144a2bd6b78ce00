// The writes that a fault interrupts. Each gives `{ send, traces }`, where `traces()` counts every
// mark that the write leaves: all 0 before it, and all 1 after it, however often it was sent.
import { randomUUID } from 'node:crypto';

import { DAY_MS, HOUR_MS } from '@passada/domain/calendar';

import { fitFile, outingAt } from '../../dev/samples/fitFile.js';
import { inventOuting } from '../../dev/samples/outing.js';
import { approve, planOf } from '../support/training.js';
import { importFile } from '../support/workoutFiles.js';
import { bodyOf } from './deployment.js';

const BATCH = 20;
const OUTING = inventOuting({ durationS: 200 });
const YESTERDAY = Math.floor(Date.now() / HOUR_MS) * HOUR_MS - DAY_MS;

const momentOf = (turn) => new Date(YESTERDAY - turn * HOUR_MS).toISOString();

export const recordingFor = (turn) => ({
  ...OUTING,
  clientId: randomUUID(),
  startAt: momentOf(turn),
});

/** Counts the athlete's rows. Each entry is a table and a condition on `values`, from `$2` on. */
async function countRows({ sql, athlete }, conditions, ...values) {
  const counts = conditions.map(
    ([table, where]) => `(select count(*)::int from ${table} where user_id = $1 and ${where})`,
  );
  return (await sql(`select array[${counts}] as counts`, [athlete.id, ...values]))[0].counts;
}

const WORKOUT_ROWS = [
  ['workouts', 'start_at = any($2)'],
  ['workout_copies', 'start_at = any($2) and workout_id is not null and samples is not null'],
];

function upload(actor, turn) {
  const recording = recordingFor(turn);
  return {
    send: () => actor.athlete.post('/v1/workouts', recording),
    traces: () => countRows(actor, WORKOUT_ROWS, [recording.startAt]),
  };
}

function fileImport(actor, turn) {
  const file = fitFile([outingAt(momentOf(turn), { durationS: 200 })]);
  return {
    send: () => importFile(actor.athlete, file),
    traces: () => countRows(actor, WORKOUT_ROWS, [momentOf(turn)]),
  };
}

function sync(actor, turn) {
  const moments = Array.from({ length: BATCH }, (_, index) => momentOf(turn * BATCH + index));
  const record = (at) => ({ externalId: at, origin: 'com.example.watch' });
  const batch = {
    workouts: moments.map((at) => ({ ...record(at), sport: 'run', startAt: at, durationS: 600 })),
    readings: moments.map((at) => ({ ...record(at), kind: 'hrv', at, value: 60 })),
  };
  const rows = [...WORKOUT_ROWS, ['readings', 'at = any($2)']];
  return {
    send: () => actor.athlete.post('/v1/sync', batch),
    traces: async () => (await countRows(actor, rows, moments)).map((count) => count / BATCH),
  };
}

const WRITTEN_FOR_PROPOSAL = `(select created_at from proposals where id = $2) =
  (select max(created_at) from proposals where user_id = $1 and created_at <= plan_weeks.created_at)`;

// Another number of days is a proposal that can be had again and again, on any day of the week.
async function approval(actor, turn) {
  await bodyOf(actor.athlete.post('/v1/plan'));
  await bodyOf(actor.athlete.patch('/v1/me', { daysPerWeek: turn % 2 ? 2 : 4 }));
  const [{ id, weekStart }] = (await planOf(actor.athlete)).proposals;
  const rows = [
    ['proposals', `id = $2 and status = 'approved'`],
    ['plan_weeks', `week_start = $3 and ${WRITTEN_FOR_PROPOSAL}`],
  ];
  return {
    send: () => approve(actor.athlete, { id }),
    traces: () => countRows(actor, rows, id, weekStart),
  };
}

async function workoutDeletion(actor, turn) {
  const recording = recordingFor(turn);
  const { id } = await bodyOf(actor.athlete.post('/v1/workouts', recording));
  const marker = [['workout_copies', 'external_id = $2 and deleted']];
  return {
    // Sent again after it worked, it finds the workout gone.
    statusOnceDone: 404,
    send: () => actor.athlete.delete(`/v1/workouts/${id}`),
    traces: async () => [
      ...(await countRows(actor, WORKOUT_ROWS, [recording.startAt])).map((left) => 1 - left),
      ...(await countRows(actor, marker, recording.clientId)),
    ],
  };
}

async function accountDeletion({ sql, leavers }) {
  const leaver = { sql, athlete: leavers.pop() };
  if (!leaver.athlete) return null;
  const history = sync(leaver, 0);
  await bodyOf(history.send());
  return {
    // Sent again after it worked, it finds the token gone.
    statusOnceDone: 401,
    send: () => leaver.athlete.delete('/v1/me', { confirm: 'DELETE' }),
    async traces() {
      const users = await sql('select from users where id = $1', [leaver.athlete.id]);
      return [users.length, ...(await history.traces())].map((left) => 1 - left);
    },
  };
}

export const WRITES = { upload, fileImport, sync, approval, workoutDeletion, accountDeletion };
