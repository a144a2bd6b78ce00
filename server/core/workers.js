// One pool of worker threads for work that would stall other requests.
import { Piscina } from 'piscina';
import { ValidationError } from 'yup';

import { Refusal } from './refusal.js';

let pool;

// Idle threads end by themselves, which frees their memory, and never keep the process alive.
const startPool = () =>
  new Piscina({
    filename: new URL('./workerThread.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 2,
    idleTimeout: 60_000,
    // By default a thread blocks between tasks, and so can't collect their garbage.
    atomics: 'disabled',
    resourceLimits: { maxOldGenerationSizeMb: 384 },
  });

// Piscina replaces a thread that died only when a task arrives, so those in its queue are sent one.
function replaceThread(error) {
  if (pool.queueSize) pool.run({}).catch(() => {});
  throw error;
}

/**
 * Calls the export `name` of the module at `moduleUrl` with `input`, in a worker thread.
 * ArrayBuffers in `transferList` are moved there instead of copied, and a `signal` stops the
 * thread. Refusals come back as thrown.
 */
export async function inWorker(moduleUrl, name, input, { transferList, signal } = {}) {
  pool ??= startPool();
  const task = { moduleUrl: String(moduleUrl), name, input };
  const running = pool.run(task, { transferList, signal });
  const { result, refusal, invalid } = await running.catch(replaceThread);
  if (refusal) throw new Refusal(refusal.status, refusal.code, refusal);
  if (invalid) throw new ValidationError(invalid.errors, undefined, invalid.path);
  return result;
}
