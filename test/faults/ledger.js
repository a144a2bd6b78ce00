// Keeps every kind of write going through a fault, then holds the replies against the database.
import { setTimeout as sleep } from 'node:timers/promises';

import { seededRandom } from '../../dev/samples/outing.js';
import { until } from './deployment.js';
import { WRITES } from './writes.js';

const LEAVERS_PER_ROUND = 4;

const isYes = (reply) => reply !== null && reply.status < 300;

async function writeThrough(fault, actors, random) {
  const entries = [];
  let isOver = false;
  async function insistOn(write) {
    const reply = await write.send().catch(() => null);
    if (!isYes(reply)) await sleep(50);
    return isYes(reply) || isOver ? [reply] : [reply, ...(await insistOn(write))];
  }
  const writers = actors.map(async ({ kind, nextWrite }) => {
    while (!isOver) {
      const write = await nextWrite().catch(() => null);
      if (write) entries.push({ ...write, kind, replies: await insistOn(write) });
      else await sleep(20);
    }
  });
  try {
    await until('writes are flowing', () => entries.length >= actors.length);
    await sleep(random() * 150);
    await fault();
  } finally {
    isOver = true;
    await Promise.all(writers);
  }
  return entries;
}

/** A write that got no yes is sent again, as the phone would. */
async function problemWith({ replies, traces, send, statusOnceDone }) {
  const are = (counts, wanted) => counts.every((count) => count === wanted);
  const left = await traces();
  if (replies.some(isYes)) return !are(left, 1) && `was acknowledged, but left ${left}`;
  if (!are(left, 0) && !are(left, 1)) return `was half done: ${left}`;

  const again = await send();
  if (!isYes(again) && again.status !== statusOnceDone) return `got ${again.status} on its retry`;
  const retried = await traces();
  return !are(retried, 1) && `left ${retried} after its retry`;
}

// A commit that was on its way can still land after its sender has gone.
const transactionsEnded = ({ sql }) => sql('select from users for update');

/**
 * Each round calls `fault()` at a random moment under load, and then `recover()`.
 * `isClearFailure(reply)` judges each write that got no yes; `reply` is null if none came.
 */
export async function keepLedger(deployment, { rounds, fault, recover, isClearFailure }) {
  const { sql, newAthlete } = deployment;
  const random = seededRandom(rounds);
  const leavers = [];
  const actors = await Promise.all(
    Object.entries(WRITES).map(async ([kind, prepare]) => {
      const actor = { sql, leavers, athlete: await newAthlete() };
      let turn = 0;
      return { kind, nextWrite: async () => prepare(actor, (turn += 1)) };
    }),
  );

  const outcome = { acknowledged: 0, interrupted: 0, problems: [] };
  for (let round = 0; round < rounds; round += 1) {
    const missing = Array.from({ length: LEAVERS_PER_ROUND - leavers.length }, () => newAthlete());
    leavers.push(...(await Promise.all(missing)));
    const entries = await writeThrough(() => fault(round), actors, random);
    await recover();
    await transactionsEnded(deployment);

    for (const entry of entries) {
      const failures = entry.replies.filter((reply) => !isYes(reply));
      outcome[failures.length ? 'interrupted' : 'acknowledged'] += 1;
      const unclear = failures.filter((reply) => !isClearFailure(reply));
      const problem = unclear.length
        ? `got ${unclear[0]?.status ?? 'no reply'}`
        : await problemWith(entry);
      if (problem) outcome.problems.push(`${entry.kind} ${problem}`);
    }
  }
  return outcome;
}
