// One pool of worker threads for work that would stall other requests.
import { Piscina } from 'piscina';
import { ValidationError } from 'yup';

import { afterThoseIn, lineOf } from './lines.js';
import { Refusal } from './refusal.js';

const THREADS = 2;

let pool;

// Idle threads end by themselves, which frees their memory, and never keep the process alive.
const startPool = () =>
  new Piscina({
    filename: new URL('./workerThread.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: THREADS,
    idleTimeout: 60_000,
    // By default a thread blocks between tasks, and so can't collect their garbage.
    atomics: 'disabled',
    resourceLimits: { maxOldGenerationSizeMb: 384 },
  });

async function run(task, { transferList, timeoutS }) {
  pool ??= startPool();
  const signal = timeoutS ? AbortSignal.timeout(timeoutS * 1000) : null;
  const { result, refusal, invalid } = await pool.run(task, { transferList, signal });
  if (refusal) throw new Refusal(refusal.status, refusal.code, refusal);
  if (invalid) throw new ValidationError(invalid.errors, undefined, invalid.path);
  return result;
}

/**
 * Calls the export `name` of the module at `moduleUrl` with `input`, in a worker thread. An athlete
 * has one thread at a time, so athletes alternate; only a task that `isBrief` may take another.
 * Refusals come back as thrown. ArrayBuffers in `transferList` are moved instead of copied.
 * `timeoutS` counts from when the task starts, and then stops its thread with an AbortError.
 */
export function inWorkerFor(
  athleteId,
  moduleUrl,
  name,
  input,
  { isBrief = false, ...options } = {},
) {
  const start = () => run({ moduleUrl: String(moduleUrl), name, input }, options);
  const amongAll = () => lineOf('threads', THREADS).add(start);
  const amongOwn = (priority) =>
    lineOf(`threads ${athleteId}`, THREADS).add(amongAll, { priority });
  return isBrief ? amongOwn(0) : afterThoseIn(`one thread ${athleteId}`, () => amongOwn(1));
}
