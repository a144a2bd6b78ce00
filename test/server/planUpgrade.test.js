// Plans that release 1.0.0 stored in mid-season carry on.
import { readFileSync } from 'node:fs';

import { serverForTests } from '../support/serverForTests.js';
import { approve, ask, doAsPlanned, localTime, outline, planOf } from '../support/training.js';

const dump = readFileSync(new URL('../fixtures/stored/mid-season-1.sql', import.meta.url), 'utf8');
const server = serverForTests({ dump });

test('an approved illness now holds in the week that repeats, and can be ended', async () => {
  const athlete = await server.signIn('ill@example.com');
  expect(outline((await planOf(athlete)).week)).toEqual([
    ...Array(5).fill('rest 0'),
    'easy 40',
    'rest 0',
  ]);
  expect((await ask(athlete, { kind: 'back' })).days[0].type).toBe('easy');
});

test('a waiting change can be approved, and the race keeps its day and its taper', async () => {
  const athlete = await server.signIn('racer@example.com');
  const { week, proposals } = await planOf(athlete);
  const { body } = await approve(athlete, proposals[0]);
  expect(outline(body.week).slice(5)).toEqual(outline(week).slice(5).reverse());

  await doAsPlanned(server, athlete, body.week.days);
  const { figures, days } = await ask(athlete);
  expect(figures.plannedMin / week.plannedMin).toBeCloseTo(1.03, 1);
  expect(days.filter(({ zone }) => zone > 2)).toHaveLength(1);

  server.clock.set(localTime('2027-01-18'));
  const raceWeek = (await planOf(athlete)).week;
  expect([raceWeek.kind, raceWeek.days[6].title]).toEqual(['race', 'Race day']);
});

test('a new runner goes on to the next stage', async () => {
  const athlete = await server.signIn('beginner@example.com');
  const { week } = await planOf(athlete);
  expect(week.days[1].title).toMatch(/× 90 s$/);
  await doAsPlanned(server, athlete, week.days);
  expect((await ask(athlete)).days[1].title).toMatch(/× 2$/);
});
