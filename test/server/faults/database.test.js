import { cutDuringJob, cutDuringWrites } from '../../faults/outages.js';
import { runTwins } from '../../faults/twins.js';

test('cut off from its database, the server says so, loses nothing and recovers', async () => {
  const { interrupted, problems } = await cutDuringWrites({ rounds: 2 });
  expect(problems).toEqual([]);
  expect(interrupted).toBeGreaterThan(0);
});

test('a job that ends during an outage stops neither the server nor later jobs', async () => {
  expect(await cutDuringJob()).toEqual({ healthInOutage: 503, runs: ['before', 'after'] });
});

test('two servers on one database share their jobs, rate limits and plans', async () => {
  expect(await runTwins({ jobs: 20, races: 4 })).toEqual({
    problems: [],
    jobsRun: 20,
    jobsRunTwice: 0,
    schedules: 1,
    codesMailed: 5,
  });
});
