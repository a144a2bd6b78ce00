import { readFileSync } from 'node:fs';

import { inventOuting } from '../../dev/samples/outing.js';
import { upload } from '../support/review/athletes.js';
import { serverForTests } from '../support/serverForTests.js';

const dump = readFileSync(
  new URL('../fixtures/stored/format-1/database.sql', import.meta.url),
  'utf8',
);
const server = serverForTests({ dump });

async function athleteWithAPlan() {
  const users = server.context.db('users').join('planWeeks', 'userId', 'users.id');
  return server.signIn((await users.first('email')).email);
}

test('every workout that release 1.0.0 stored opens with a review', async () => {
  const athlete = await athleteWithAPlan();
  const { items } = (await athlete.get('/v1/workouts?limit=100')).body;
  expect(items.length).toBeGreaterThan(0);
  for (const { id } of items) {
    expect((await athlete.get(`/v1/workouts/${id}`)).body.review).toMatchObject({ verdict: null });
  }
});

test('a session that it planned, which has no targets, is reviewed by heart rate', async () => {
  const athlete = await athleteWithAPlan();
  const [{ date, durationMin, sessions }] = (await athlete.get('/v1/plan')).body.week.days;
  const { review } = await upload(
    athlete,
    date,
    inventOuting({ durationS: durationMin * 60, bpm: 172 }),
  );
  expect(review).toMatchObject({ verdict: 'harder', session: { title: sessions[0].title } });
});
