import { inWorkerFor } from '../../server/core/workers.js';

const TASKS = `data:text/javascript,
  export const double = (value) => 2 * value;
  export const hang = () => new Promise(() => {});
  export function hoard() {
    for (const kept = []; ; ) kept.push(Array(100000).fill(0.5));
  }`;

test('a waiting task still runs after every thread has run out of memory', async () => {
  const tasks = ['hoard', 'hoard', 'double'].map((name, athlete) =>
    inWorkerFor(athlete, TASKS, name, 21),
  );
  const outcomes = await Promise.allSettled(tasks);
  expect(outcomes.map(({ value, reason }) => value ?? reason.code)).toEqual([
    'ERR_WORKER_OUT_OF_MEMORY',
    'ERR_WORKER_OUT_OF_MEMORY',
    42,
  ]);
});

test('one athlete’s tasks leave a thread to the others, and each gets its whole time', async () => {
  const ended = [];
  const run = (athlete, name) =>
    inWorkerFor(athlete, TASKS, name, 21, { timeoutS: 3 }).then(
      (result) => ended.push([athlete, result]),
      (error) => ended.push([athlete, error.name]),
    );
  await Promise.all([run('ana', 'hang'), run('ana', 'double'), run('bia', 'double')]);
  expect(ended).toEqual([
    ['bia', 42],
    ['ana', 'AbortError'],
    ['ana', 42],
  ]);
});
