import { gzipSync } from 'node:zlib';

import { sum } from '@passada/domain/numbers';

import { fitFile, outingAt } from '../../dev/samples/fitFile.js';
import { serverForTests } from '../support/serverForTests.js';
import { gpxFile, importFile, tcxFile } from '../support/workoutFiles.js';

const server = serverForTests();

const START = '2027-01-02T10:00:00.000Z';
const run = outingAt(START, { durationS: 1200 });
const later = (seconds) => run.at(seconds).toISOString();
const WRITERS = [
  ['FIT', (outing) => fitFile([outing])],
  ['TCX', tcxFile],
  ['GPX', gpxFile],
];

async function workoutsIn(content, name) {
  const { body } = await importFile(await server.newAthlete(), content, name);
  expect(body.error).toBeUndefined();
  return body.workouts;
}

const expectNear = (value, wanted) => expect(Math.abs(value / wanted - 1)).toBeLessThan(0.015);

describe.each(WRITERS)('a %s file', (_, write) => {
  test('gives its sport, start, time, distance, zones and route', async () => {
    const [workout] = await workoutsIn(write(run));
    expect(workout).toMatchObject({ sport: 'run', source: 'file', startAt: START });
    expect([workout.durationS, sum(workout.zoneSeconds)]).toEqual([1200, 1200]);
    expectNear(workout.distanceM, run.distanceM);
    expect(workout.route.type).toBe('LineString');
  });

  test('with a sample every 8 s has its full time in zones', async () => {
    const [workout] = await workoutsIn(write(outingAt(START, { durationS: 1200, everyS: 8 })));
    expect([workout.durationS, sum(workout.zoneSeconds)]).toEqual([1200, 1200]);
  });

  test('leaves a pause out of its time and its route', async () => {
    const paused = outingAt(START, { durationS: 1200, pauses: [{ from: 400, to: 700 }] });
    const [workout] = await workoutsIn(write(paused));
    expect(workout).toMatchObject({ durationS: 900, route: { type: 'MultiLineString' } });
  });

  test('that was cut short gives what it holds', async () => {
    const whole = Buffer.from(write({ ...run, timerS: 0, distanceM: 0 }));
    const [workout] = await workoutsIn(whole.subarray(0, whole.length / 2));
    expect(workout).toMatchObject({ sport: 'run', startAt: START });
    expectNear(workout.durationS, 600);
  });

  test('is stored once, gzipped or not, and comes back if imported after deletion', async () => {
    const athlete = await server.newAthlete();
    const [{ id }] = (await importFile(athlete, write(run))).body.workouts;
    const again = await importFile(athlete, gzipSync(write(run)));
    expect(again.body.files).toMatchObject([{ workoutIds: [id], isNew: false }]);

    await athlete.delete(`/v1/workouts/${id}`);
    await importFile(athlete, write(run));
    expect((await athlete.get('/v1/workouts')).body.items).toHaveLength(1);
  });
});

test.each(WRITERS.slice(0, 2))('a treadmill %s has full time and zones', async (_, write) => {
  const indoors = { ...run, samples: run.heartRate, distanceM: 3500 };
  const [workout] = await workoutsIn(write(indoors));
  expect(workout).toMatchObject({ durationS: 1200, distanceM: 3500, route: null });
  expect(sum(workout.zoneSeconds)).toBe(1200);
});

test.each(WRITERS.slice(1))('a %s reads the same however it was saved', async (format, write) => {
  const clean = write(run);
  const [{ id, userId, ...expected }] = await workoutsIn(clean);
  const saved = [
    `\uFEFF${clean}`,
    `\n\n  ${clean}`,
    clean.replaceAll('\n', '\r\n'),
    clean.replaceAll('\n', '\r'),
    clean.replaceAll('.000Z', ''),
  ];
  for (const text of saved) {
    expect(await workoutsIn(text, `RUN.${format}`)).toMatchObject([expected]);
  }
});

describe('a multisport file', () => {
  const legs = [
    run,
    outingAt(later(1200), { sport: 'transition', speedMps: 1, durationS: 45 }),
    outingAt(later(1245), { sport: 'cycle', durationS: 1800 }),
  ];

  test('gives a workout for each leg, and none for a transition', async () => {
    expect(await workoutsIn(fitFile(legs))).toMatchObject([
      { sport: 'run', startAt: START, durationS: 1200, distanceM: run.distanceM },
      { sport: 'cycle', startAt: later(1245), durationS: 1800, distanceM: legs[2].distanceM },
    ]);
  });

  test('keeps the leg in which the battery died', async () => {
    const [, ride] = await workoutsIn(fitFile(legs).subarray(0, -100));
    expect(ride).toMatchObject({ sport: 'cycle', startAt: later(1245) });
    expectNear(ride.durationS, 1800);
  });
});

test('chained FIT files each give their workout', async () => {
  const ride = outingAt(later(7200), { sport: 'cycle' });
  const workouts = await workoutsIn(Buffer.concat([fitFile([run]), fitFile([ride])]));
  expect(workouts.map(({ sport }) => sport)).toEqual(['run', 'cycle']);
});

test.each([0, 5000, 2 ** 32 - 1])('a FIT header that states %i bytes is mended', async (size) => {
  const bytes = fitFile([run]);
  bytes.writeUInt32LE(size, 4);
  expect(await workoutsIn(bytes)).toMatchObject([{ durationS: 1200, distanceM: run.distanceM }]);
});

test('a FIT file keeps its own day, and counts the steps of both legs', async () => {
  const inTokyo = outingAt('2027-01-02T22:00:00Z');
  const samples = inTokyo.samples.map((sample) => ({ ...sample, cadence: 86 }));
  const workouts = await workoutsIn(fitFile([{ ...inTokyo, samples }], { utcOffsetMin: 540 }));
  expect(workouts).toMatchObject([{ date: '2027-01-03', cadence: 172, origin: 'Garmin' }]);
});

test('stated totals win where they are sane, and the track where they are not', async () => {
  const stating = async (totals) => (await workoutsIn(tcxFile({ ...run, ...totals })))[0];
  expect(await stating({ distanceM: 3333 })).toMatchObject({ distanceM: 3333 });
  const absurd = await stating({ distanceM: 17, timerS: 3 });
  expect(absurd.durationS).toBe(1200);
  expectNear(absurd.distanceM, run.distanceM);
});

test.each(['walk', 'run', 'cycle'])('an unnamed %s is told by its speed', async (sport) => {
  expect(await workoutsIn(gpxFile(outingAt(START, { sport })))).toMatchObject([{ sport }]);
});

test.each([
  ['hiking', 'walk'],
  ['mountain_biking', 'cycle'],
  ['e_biking', 'other'],
  ['9', 'run'],
])('a track of type %s at a running speed is a %s', async (type, sport) => {
  expect(await workoutsIn(gpxFile(run, { type }))).toMatchObject([{ sport }]);
});

test('a log of two days gives two workouts', async () => {
  const nextDay = run.samples.map((sample) => ({ ...sample, t: sample.t + 86_400 }));
  const workouts = await workoutsIn(gpxFile({ ...run, samples: [...run.samples, ...nextDay] }));
  expect(workouts).toMatchObject([{ durationS: 1200 }, { durationS: 1200 }]);
});

test.each(WRITERS)('%s samples from before the clock was set are left out', async (_, write) => {
  const strays = run.samples.slice(0, 5).map((sample) => ({ ...sample, t: sample.t - 1.1e9 }));
  const workouts = await workoutsIn(write({ ...run, samples: [...strays, ...run.samples] }));
  expect(workouts).toMatchObject([{ startAt: START, durationS: 1200 }]);
});

test('two devices on one outing give one entry', async () => {
  const athlete = await server.newAthlete();
  await importFile(athlete, fitFile([run]));
  await importFile(athlete, gpxFile(outingAt(later(9), { durationS: 1230, bpm: null })));
  expect((await athlete.get('/v1/workouts')).body.items).toMatchObject([{ durationS: 1200 }]);
});

describe('GPX export', () => {
  test('reads back in another account with the same figures', async () => {
    const athlete = await server.newAthlete();
    const paused = outingAt(START, { sport: 'walk', pauses: [{ from: 400, to: 700 }] });
    const [walk] = (await importFile(athlete, fitFile([paused]))).body.workouts;
    const { body } = await athlete.get(`/v1/workouts/${walk.id}/gpx`);
    const { sport, startAt, durationS, distanceM, ascentM, zoneSeconds } = walk;
    expect(await workoutsIn(body)).toMatchObject([
      { sport, startAt, durationS, distanceM, ascentM, zoneSeconds },
    ]);
  });

  test('is refused without a route, and to another athlete', async () => {
    const [athlete, other] = [await server.newAthlete(), await server.newAthlete()];
    const indoors = fitFile([{ ...run, samples: run.heartRate }]);
    const [{ id }] = (await importFile(athlete, indoors)).body.workouts;
    expect((await athlete.get(`/v1/workouts/${id}/gpx`)).body.error.code).toBe('noRoute');
    expect((await other.get(`/v1/workouts/${id}/gpx`)).status).toBe(404);
  });
});
