// Merging never loses training, and counts none twice.
import { sum } from '@passada/domain/numbers';

import { inventOuting } from '../../../dev/samples/outing.js';
import { beating, northwards } from '../../support/copies.js';
import { serverForTests } from '../../support/serverForTests.js';
import { after, newWorkoutsAthlete } from '../../support/workoutsAthlete.js';

const server = serverForTests();

let athlete;
beforeEach(async () => {
  athlete = await newWorkoutsAthlete(server);
});

const ride = (seconds) => ({ sport: 'cycle', ...northwards([[seconds, 50_000 / 7200]], 5) });
const run = (seconds, fromS = 0) => ({ startAt: after(fromS), ...northwards([[seconds, 3]], 5) });
const watch = (elapsedS, fields) => ({ source: 'healthStore', elapsedS, ...fields });
const durations = async () => (await athlete.entries()).map(({ durationS }) => durationS);

describe('a device that dies after 15 minutes of a 2 h ride', () => {
  test('leaves the phone’s ride whole, with heart rate where the watch had some', async () => {
    const { id } = await athlete.add(ride(7200));
    const totals = { distanceM: 6300, calories: 150 };
    await athlete.store(watch(900, { sport: 'cycle', totals, heartRate: beating(150, 0, 900, 5) }));

    const workout = await athlete.report({ id });
    expect(workout).toMatchObject({ id, durationS: 7200, zoneSeconds: [0, 0, 900, 0, 0] });
    expect(workout).toMatchObject({ isLoadEstimated: true, areCaloriesEstimated: true });
    expect(workout.distanceM).toBeCloseTo(50_000, -2);
    expect([workout.series.heartRate.values[0], workout.series.heartRate.values.at(-1)]).toEqual([
      150,
      null,
    ]);
    expect(workout.copies).toMatchObject([
      { source: 'phone', durationS: 7200, isWhole: true },
      { source: 'healthStore', durationS: 900, distanceM: 6300, isWhole: false },
    ]);
  });

  test.each([50_000, null])(
    'leaves the watch’s ride, of %s m, with the phone’s part of the route',
    async (distanceM) => {
      const { id } = await athlete.add({ ...ride(900), heartRate: beating(150, 0, 900, 5) });
      await athlete.store(watch(7200, { sport: 'cycle', totals: { distanceM } }));
      expect(await athlete.report({ id })).toMatchObject({
        source: 'healthStore',
        durationS: 7200,
        distanceM,
        splits: null,
        route: { type: 'LineString' },
        zoneSeconds: [0, 0, 900, 0, 0],
      });
    },
  );

  test('isn’t left with the whole ride’s distance when that is deleted', async () => {
    const whole = await athlete.add(ride(7200));
    await athlete.store(watch(900, { sport: 'cycle', totals: { distanceM: 6300 } }));
    await athlete.edit(whole, { distanceM: 51_000 });
    await athlete.delete(`/v1/workouts/${whole.id}`);
    expect(await athlete.entries()).toMatchObject([{ durationS: 900, distanceM: 6300 }]);
  });

  test('doesn’t hand its distance or exclusion to the whole ride', async () => {
    const part = await athlete.add(ride(900));
    await athlete.edit(part, { distanceM: 6000, excluded: true, note: 'Battery died' });
    await athlete.store(watch(7200, { sport: 'cycle', totals: { distanceM: 50_000 } }));
    expect(await athlete.entries()).toMatchObject([
      { distanceM: 50_000, excluded: false, note: 'Battery died' },
    ]);
  });
});

describe('an hour’s run, of which the phone has the first 40 minutes and the watch the last 45', () => {
  const { points } = northwards([[3600, 3]], 5);
  const lastPart = points.filter(({ t }) => t >= 900).map((fix) => ({ ...fix, t: fix.t - 900 }));
  const late = (fields) =>
    watch(2700, { startAt: after(900), points: lastPart, totals: { distanceM: 8100 }, ...fields });

  test('is the whole hour, and can be trimmed and restored as one', async () => {
    const { id, startAt } = await athlete.add(run(2400));
    await athlete.store(late({ heartRate: beating(150, 0, 2700, 5) }));
    const whole = await athlete.report({ id });
    expect(whole).toMatchObject({ startAt, durationS: 3600, elapsedS: 3600 });
    expect(whole).toMatchObject({ zoneSeconds: [0, 0, 2700, 0, 0], trim: { untrimmedS: 3600 } });
    expect(whole.distanceM).toBeCloseTo(10_800, -2);
    expect(whole.copies).toMatchObject([{ isWhole: false }, { isWhole: false }]);

    for (const keptS of [3300, 1200, 3600]) {
      await athlete.edit({ id }, { keptS });
      expect(await athlete.report({ id })).toMatchObject({
        startAt,
        durationS: keptS,
        elapsedS: keptS,
        trim: { untrimmedS: 3600 },
      });
    }
  });

  test('trimmed to before the watch began, leaves the watch’s part as a workout', async () => {
    const { id } = await athlete.add(run(2400));
    await athlete.store(late());
    await athlete.edit({ id }, { keptS: 600 });
    expect(await athlete.entries()).toMatchObject([{ durationS: 2700 }, { id, durationS: 600 }]);
    await athlete.edit({ id }, { keptS: null });
    expect(await durations()).toEqual([3600]);
  });

  test('keeps a pause that only the phone was there for', async () => {
    await athlete.add({ ...run(2400), pauses: [{ from: 300, to: 420 }] });
    await athlete.store(late());
    expect(await athlete.entries()).toMatchObject([{ durationS: 3480, elapsedS: 3600 }]);
  });

  test('isn’t confused with a whole copy whose clock is a quarter of an hour out', async () => {
    await athlete.add(run(3600));
    await athlete.store(watch(3600, { startAt: after(900), points }));
    expect(await durations()).toEqual([3600]);
  });
});

test('one strap fills the other’s dropout, on the entry’s own clock', async () => {
  const { id } = await athlete.add({ ...run(1800), heartRate: beating(140, 0, 600) });
  await athlete.store(watch(1200, { startAt: after(600), heartRate: beating(165, 0, 1200) }));
  expect(await athlete.report({ id })).toMatchObject({
    zoneSeconds: [0, 600, 0, 1200, 0],
    isLoadEstimated: false,
  });
});

test.each([
  ['lost its GPS', northwards([[400, 3]]).points],
  ['lay on the treadmill', northwards([[1800, 0.02]]).points],
])('a phone that %s borrows the watch’s distance', async (_, points) => {
  await athlete.add({ endS: 1800, points });
  await athlete.store(watch(1790, { totals: { distanceM: 5400 } }));
  expect(await athlete.entries()).toMatchObject([{ source: 'phone', distanceM: 5400 }]);
});

test.each([[[]], [[watch(1545)]]])(
  'a false start leaves the run whole, beside %j too',
  async (others) => {
    await athlete.store(...others);
    const clientId = '0f0e0d0c-0b0a-4908-8706-050403020100';
    await athlete.add({ ...inventOuting({ durationS: 12 }), clientId });
    await athlete.add(run(1500, 40));
    expect(await durations()).toEqual([1500, 12]);

    await athlete.delete(`/v1/workouts/${clientId}`);
    expect(await athlete.entries()).toMatchObject([{ source: 'phone', durationS: 1500 }]);
  },
);

test.each(['healthStore', 'manual'])(
  'two recordings that are parts of one %s copy count once',
  async (source) => {
    await athlete.add(run(1500));
    await athlete.add(run(1700, 1800));
    await athlete.store({ source, elapsedS: 3600 });
    expect(await durations()).toEqual([3600]);
  },
);

test('a watch’s false start lends the run no heart rate', async () => {
  await athlete.add(run(1500));
  await athlete.store(watch(12, { heartRate: beating(80, 0, 12) }));
  expect(await athlete.entries()).toMatchObject([{ durationS: 1500, avgHr: null, load: 50 }]);
});

test.each([
  ['began later', run(1800, 150)],
  [
    'knows of a pause',
    {
      ...northwards(
        [
          [900, 3],
          [110, 0],
          [900, 3],
        ],
        5,
      ),
      pauses: [{ from: 900, to: 1010 }],
    },
  ],
])('a track borrowed from a phone that %s gives no faster best', async (_, recording) => {
  const { id, bestEfforts } = await athlete.add(recording);
  await athlete.store(
    watch(1800, { totals: { durationS: 1800 }, heartRate: beating(150, 0, 1800, 5) }),
  );
  expect(await athlete.report({ id })).toMatchObject({ source: 'healthStore', bestEfforts });
});

test('a short copy doesn’t chain two longer ones', async () => {
  await athlete.store(
    watch(1800),
    watch(1800, { source: 'file', startAt: after(1810) }),
    watch(600, { source: 'vendorA', startAt: after(1500) }),
    watch(200, { source: 'vendorB', startAt: after(1760) }),
  );
  expect(await durations()).toEqual([1800, 1800]);
});

test('a workout in the long pause of another is its own', async () => {
  const commutes = {
    source: 'file',
    sport: 'cycle',
    elapsedS: 30_000,
    pauses: [{ from: 1800, to: 28_200 }],
  };
  await athlete.store(commutes, watch(2400, { sport: 'other', startAt: after(14_000) }));
  expect(await durations()).toEqual([2400, 3600]);
});

describe('a typed copy', () => {
  test.each(['cycle', 'run'])(
    'of a %s never joins a typed run with the same start',
    async (sport) => {
      const first = await athlete.add({ sport, durationS: 3600 });
      const second = await athlete.add({ durationS: 1800, avgHr: 155 });
      expect(await athlete.report(first)).toMatchObject({ sport, durationS: 3600, avgHr: null });
      expect(await athlete.report(second)).toMatchObject({ sport: 'run', durationS: 1800 });
    },
  );

  test('joins only a measured one of its sport', async () => {
    await athlete.add({ sport: 'cycle', durationS: 3600 });
    await athlete.add({ durationS: 1800 });
    await athlete.store(watch(1790));
    const sources = (await athlete.entries()).map((entry) => `${entry.sport}: ${entry.sources}`);
    expect(sources.sort()).toEqual(['cycle: manual', 'run: healthStore,manual']);
  });
});

test('“other” from the health store, two minutes into a run, is that run', async () => {
  await athlete.add(run(3600));
  await athlete.store(watch(3500, { sport: 'other', startAt: after(120) }));
  expect(await athlete.entries()).toMatchObject([{ sport: 'run', durationS: 3600 }]);
});

test('a longer “other” with no distance leaves the run its distance and bests', async () => {
  const { id, distanceM, bestEfforts } = await athlete.add(run(3600, 120));
  await athlete.store(watch(4200, { sport: 'other' }));
  expect(await athlete.report({ id })).toMatchObject({ durationS: 4200, distanceM, bestEfforts });
});

test('an “other” around a ride and a run doesn’t make them one', async () => {
  await athlete.store(watch(5400, { sport: 'other' }));
  await athlete.add({ ...ride(3000), startAt: after(120) });
  await athlete.add(run(1200, 3600));
  expect(await athlete.entries()).toMatchObject([
    { sport: 'run', durationS: 1200, distanceM: expect.closeTo(3600, -2) },
    { sport: 'cycle', durationS: 4200, distanceM: expect.closeTo(20_833, -2) },
  ]);
});

test('a strap that died in the warm-up gives no maximum below the average', async () => {
  await athlete.add({ ...run(600), heartRate: beating(120, 0, 600) });
  await athlete.store(watch(3600, { totals: { avgHr: 158 } }));
  expect(await athlete.entries()).toMatchObject([{ avgHr: 158, maxHr: null }]);
});

test.each(['before', 'after'])(
  'a walk that is corrected to a run %s the watch’s run arrives is one entry',
  async (when) => {
    const walk = await athlete.add({ ...run(3600), sport: 'walk' });
    const steps = [
      () => athlete.edit(walk, { sport: 'run' }),
      () => athlete.store(watch(1500, { startAt: after(600) })),
    ];
    for (const step of when === 'before' ? steps : steps.reverse()) await step();
    expect(await athlete.entries()).toMatchObject([{ id: walk.id, sport: 'run', durationS: 3600 }]);
  },
);

test('a duathlon recorded leg by leg stays three workouts under the watch’s one', async () => {
  await athlete.store(watch(5520));
  await athlete.add(run(1200));
  await athlete.add({ ...ride(3600), startAt: after(1260) });
  await athlete.add(run(600, 4920));
  expect(await durations()).toEqual([600, 3600, 1200]);
});

test('a leg whose time runs on under the next leg doesn’t swallow it', async () => {
  const leg = (sport, fromS, elapsedS) => ({
    source: 'file',
    isLeg: true,
    sport,
    startAt: after(fromS),
    elapsedS,
  });
  await athlete.store(leg('other', 0, 9000), leg('run', 7000, 2000));
  expect(await durations()).toEqual([2000, 9000]);
});

test('a batch says which of its copies began an entry', async () => {
  const file = (externalId, fromS) =>
    watch(1800, { source: 'file', externalId, startAt: after(fromS) });
  await athlete.store(file('old', 0));
  const stored = await athlete.store(
    file('old', 0),
    file('a', 4000),
    file('a', 4000),
    file('b', 4010),
  );
  expect(sum(stored, ({ isNew }) => isNew)).toBe(1);
});

test('a deletion that overtakes its upload still holds, and spares the watch’s copy', async () => {
  const [early, late] = ['1', '2'].map((digit) => `0f0e0d0c-0b0a-4908-8706-05040302010${digit}`);
  await athlete.store(watch(1800));
  await athlete.add({ ...run(1800), clientId: early });
  for (const clientId of [early, late, late]) {
    expect((await athlete.delete(`/v1/workouts/sent/${clientId}`)).status).toBe(204);
  }
  expect(await athlete.add({ ...run(600, 9000), clientId: late })).toMatchObject({ deleted: true });
  expect(await athlete.entries()).toMatchObject([{ sources: ['healthStore'] }]);
});
