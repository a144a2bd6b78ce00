import { inWorker } from '../../server/core/workers.js';

const TASKS = `data:text/javascript,
  export const double = (value) => 2 * value;
  export function hoard() {
    for (const kept = []; ; ) kept.push(Array(100000).fill(0.5));
  }`;

test('a waiting task still runs after every thread has run out of memory', async () => {
  const names = ['hoard', 'hoard', 'double'];
  const outcomes = await Promise.allSettled(names.map((name) => inWorker(TASKS, name, 21)));
  expect(outcomes.map(({ value, reason }) => value ?? reason.code)).toEqual([
    'ERR_WORKER_OUT_OF_MEMORY',
    'ERR_WORKER_OUT_OF_MEMORY',
    42,
  ]);
});
