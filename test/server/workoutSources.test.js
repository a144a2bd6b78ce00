// Copies from several sources become one entry, whatever the order in which they arrive.
import { changeAthlete } from '@passada/server/core/scope';
import { removeCopies, storeCopies } from '@passada/server/workouts/copies';
import { applyPlannedWeights } from '@passada/server/workouts/plannedWeights';
import { prepareCopy } from '@passada/server/workouts/prepare';
import fc from 'fast-check';

import { inventOuting } from '../../dev/samples/outing.js';
import { serverForTests } from '../support/serverForTests.js';

const server = serverForTests();
const SUNDAY_NIGHT = Date.parse('2027-01-04T01:30:00Z');

const copy = (source, afterS = 0, fields = {}) => ({
  source,
  externalId: `${source}-${afterS}`,
  sport: 'run',
  startAt: new Date(SUNDAY_NIGHT + afterS * 1000),
  elapsedS: 1800,
  ...fields,
});

async function newAthlete() {
  const client = await server.newAthlete();
  const inChange = (work) => changeAthlete(server.context, client.id, work);
  const prepare = (one) => prepareCopy(one, server.clock.now());
  return {
    ...client,
    inChange,
    store: (...copies) => inChange((scope) => storeCopies(scope, copies.map(prepare))),
    entries: async () => (await client.get('/v1/workouts')).body.items,
  };
}

let athlete;
beforeEach(async () => {
  athlete = await newAthlete();
});

test('every order of arrival, also at the same moment, gives the same one entry', async () => {
  const { points, heartRate } = inventOuting({ durationS: 1800, everyS: 20 });
  const maybe = (arbitrary) => fc.option(arbitrary, { freq: 2 });
  const sent = fc.record({
    source: fc.constantFrom('phone', 'vendorA', 'vendorB', 'file', 'healthStore', 'manual'),
    afterS: fc.integer({ min: 0, max: 300 }),
    elapsedS: fc.constantFrom(1500, 1800),
    utcOffsetMin: maybe(fc.constantFrom(-180, 60)),
    points: maybe(fc.constant(points)),
    heartRate: maybe(fc.constant(heartRate)),
    totals: fc.record({ calories: maybe(fc.nat(900)), distanceM: maybe(fc.nat(9000)) }),
  });

  async function entriesAfter(arrive) {
    for (const table of ['workoutCopies', 'workouts']) {
      await server.context.db(table).where({ userId: athlete.id }).delete();
    }
    await arrive();
    return (await athlete.entries()).map(({ id, ...entry }) => entry);
  }
  const oneByOne = (copies) => async () => {
    for (const one of copies) await athlete.store(one);
  };

  const arrivals = fc
    .uniqueArray(sent, { minLength: 2, maxLength: 4, selector: ({ source }) => source })
    .map((all) =>
      all.map((one, index) => copy(one.source, one.afterS, { ...one, externalId: `${index}` })),
    )
    .chain((copies) =>
      fc.tuple(fc.constant(copies), fc.shuffledSubarray(copies, { minLength: copies.length })),
    );

  await fc.assert(
    fc.asyncProperty(arrivals, async ([copies, shuffled]) => {
      const together = await entriesAfter(() => athlete.store(...copies));
      expect(together).toHaveLength(1);
      expect(await entriesAfter(oneByOne(shuffled))).toEqual(together);
      expect(await entriesAfter(oneByOne([...copies].reverse()))).toEqual(together);
      const atOnce = () => Promise.all(shuffled.map((one) => athlete.store(one)));
      expect(await entriesAfter(atOnce)).toEqual(together);
    }),
    { seed: 21, numRuns: 15 },
  );
});

test.each([
  [0, 50, 100],
  [0, 100, 50],
  [50, 0, 100],
  [50, 100, 0],
  [100, 0, 50],
  [100, 50, 0],
])('copies that start at %i, %i and %i s keep the first id', async (...starts) => {
  const ids = [];
  for (const afterS of starts) {
    const [{ workoutId }] = await athlete.store(copy('healthStore', afterS, { elapsedS: 30 }));
    ids.push(workoutId);
  }
  expect(await athlete.entries()).toMatchObject([{ id: ids[0] }]);
  expect((await athlete.get(`/v1/workouts/${ids[1]}`)).body.id).toBe(ids[0]);
});

test('entries that merge keep their notes, and part again when the link goes', async () => {
  const short = { elapsedS: 30 };
  const stored = await athlete.store(copy('file', 0, short), copy('vendorA', 100, short));
  for (const [index, { workoutId }] of stored.entries()) {
    await athlete.patch(`/v1/workouts/${workoutId}`, { note: `Note ${index}` });
  }
  await athlete.store(copy('healthStore', 50, short));
  expect(await athlete.entries()).toMatchObject([{ note: 'Note 0\nNote 1' }]);

  await athlete.inChange((scope) => removeCopies(scope, 'healthStore', ['healthStore-50']));
  expect(await athlete.entries()).toMatchObject([{ source: 'vendorA' }, { source: 'file' }]);
});

test('the copy with heart rate is shown, and borrows what it lacks', async () => {
  const { points, heartRate } = inventOuting();
  const [{ workoutId }] = await athlete.store(
    copy('phone', 0, { points }),
    copy('healthStore', 20, { heartRate }),
    copy('vendorA', 10, { totals: { cadence: 168, calories: 402 } }),
  );
  expect((await athlete.get(`/v1/workouts/${workoutId}`)).body).toMatchObject({
    sources: ['healthStore', 'phone', 'vendorA'],
    cadence: 168,
    calories: 402,
    areCaloriesEstimated: false,
    route: { type: 'LineString' },
  });
});

test('a ride, then a run 3 minutes after it, are two entries', async () => {
  await athlete.store(copy('phone', 0, { sport: 'cycle' }), copy('healthStore', 1980));
  expect(await athlete.entries()).toMatchObject([{ sport: 'run' }, { sport: 'cycle' }]);
});

test('after a change of time zone, syncing again doubles nothing and moves no day', async () => {
  await athlete.store(copy('healthStore'));
  await athlete.patch('/v1/me', { timeZone: 'Asia/Tokyo' });

  const again = copy('healthStore', 0, { utcOffsetMin: 540 });
  expect(await athlete.store(again)).toMatchObject([{ outcome: 'unchanged' }]);
  expect(await athlete.store({ ...again, elapsedS: 900 })).toMatchObject([{ outcome: 'updated' }]);
  expect(await athlete.entries()).toMatchObject([{ date: '2027-01-03', durationS: 900 }]);
});

test('a copy whose id ends in half an emoji is still known when it comes again', async () => {
  const externalId = 'run 🏃'.slice(0, -1);
  await athlete.store(copy('healthStore', 0, { externalId }));
  await athlete.store(copy('healthStore', 7200, { externalId }));
  expect(await athlete.entries()).toMatchObject([{ startAt: '2027-01-04T03:30:00.000Z' }]);
});

describe('multisport', () => {
  const leg = (sport, afterS) => copy('file', afterS, { sport, isLeg: true });
  const legs = [leg('run', 0), leg('cycle', 1860), leg('run', 3720)];
  const spanning = copy('healthStore', 5, { sport: 'other', elapsedS: 5500 });

  test.each([
    ['before', [[spanning], legs]],
    ['after', [legs, [spanning]]],
  ])('legs replace a spanning copy that comes %s them', async (_, batches) => {
    for (const batch of batches) await athlete.store(...batch);
    await athlete.store(copy('vendorA', 1900, { sport: 'cycle' }));
    expect(await athlete.entries()).toMatchObject([
      { sport: 'run', sources: ['file'] },
      { sport: 'cycle', sources: ['vendorA', 'file'] },
      { sport: 'run', sources: ['file'], durationS: 1800 },
    ]);
  });

  test('deleting the first leg leaves the others as they were', async () => {
    const [{ workoutId }] = await athlete.store(spanning, ...legs);
    await athlete.patch(`/v1/workouts/${workoutId}`, { sport: 'walk', note: 'First leg' });
    const [third, second] = await athlete.entries();
    await athlete.delete(`/v1/workouts/${workoutId}`);
    expect(await athlete.entries()).toEqual([third, second]);
  });
});

test('a synced copy outlives deletion, and importing a file again brings it back', async () => {
  const [{ workoutId: id }] = await athlete.store(copy('file'), copy('healthStore'));
  const remove = async () => (await athlete.delete(`/v1/workouts/${id}`)).body;

  expect(await remove()).toMatchObject({ id, sources: ['healthStore'], deleted: false });
  expect((await remove()).error.code).toBe('syncedWorkout');
  await athlete.store(copy('file'));
  expect(await athlete.entries()).toMatchObject([{ id, sources: ['file', 'healthStore'] }]);
});

test.each(['com.strava', 'com.strava.stravaride'])('what %s wrote is skipped', async (origin) => {
  expect(await athlete.store(copy('healthStore', 0, { origin }))).toEqual([
    { outcome: 'skipped', workoutId: null, isNew: false },
  ]);
});

test('a matched session prices a workout that has no heart rate', async () => {
  const [{ workoutId }] = await athlete.store(copy('manual'));
  await athlete.inChange((scope) =>
    applyPlannedWeights(scope, new Map([[workoutId, { weight: 2.5 }]])),
  );
  expect(await athlete.entries()).toMatchObject([{ load: 75, isLoadEstimated: true }]);
});
