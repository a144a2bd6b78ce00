// Adding, listing, editing, trimming and deleting workouts through the API.
import { randomUUID } from 'node:crypto';

import { sum } from '@passada/domain/numbers';

import { inventOuting } from '../../dev/samples/outing.js';
import { serverForTests } from '../support/serverForTests.js';

const server = serverForTests();
const startAt = '2027-01-03T10:00:00Z';

const recording = (options) => ({ clientId: randomUUID(), startAt, ...inventOuting(options) });
const manual = (fields) => ({
  clientId: randomUUID(),
  sport: 'run',
  startAt,
  durationS: 1800,
  ...fields,
});

let athlete;
beforeEach(async () => {
  athlete = await server.newAthlete();
});

const add = async (body) => (await athlete.post('/v1/workouts', body)).body;
const edit = async ({ id }, edits) => (await athlete.patch(`/v1/workouts/${id}`, edits)).body;
const list = async (query = '') => (await athlete.get(`/v1/workouts${query}`)).body;

describe('adding', () => {
  test.each(['t', 'lat', 'lon', 'alt', 'accuracy'])(
    'one fix whose %s is no number leaves the rest of the recording whole',
    async (field) => {
      const sent = recording({ durationS: 100, speedMps: 3 });
      sent.points[50][field] = { toString: 1, valueOf: 1 };
      expect(Math.abs((await add(sent)).distanceM - 300)).toBeLessThan(15);
    },
  );

  test('a recording gives a full report', async () => {
    const sent = recording();
    const workout = await add(sent);

    expect(workout).toMatchObject({ source: 'phone', durationS: 1800, date: '2027-01-03' });
    expect(workout).toMatchObject({ avgPowerW: null, isLoadEstimated: false, deleted: false });
    expect(workout.distanceM / sent.trueDistanceM).toBeCloseTo(1, 2);
    expect(sum(workout.zoneSeconds)).toBe(1800);
    expect(workout.route.type).toBe('LineString');
    expect(workout.splits.metric).toHaveLength(6);
    expect((await athlete.get(`/v1/workouts/${workout.id}`)).body).toEqual(workout);
    expect((await athlete.get(`/v1/workouts/${sent.clientId}`)).body).toEqual(workout);
  });

  test('retries, even at the same moment, store it once', async () => {
    const sent = recording({ durationS: 120 });
    const replies = await Promise.all([sent, sent, sent].map(add));
    expect(new Set(replies.map(({ id }) => id)).size).toBe(1);
    expect((await list()).items).toHaveLength(1);
  });

  test('bad samples are dropped, and the workout is kept', async () => {
    const sent = recording({ durationS: 600 });
    sent.points.push(null, 'x', { t: 5, lat: 999, lon: 0 }, { t: 1e99, lat: 1, lon: 1 }, { t: {} });
    sent.points[9].alt = 1e300;
    sent.heartRate.push({ t: 3, bpm: 0 }, { t: 4, bpm: 900 }, []);
    sent.pauses.push({ from: 9, to: 2 }, 7);
    const workout = await add(sent);
    expect(workout.distanceM / sent.trueDistanceM).toBeCloseTo(1, 1);
    expect(workout.maxHr).toBeLessThan(170);
    expect(workout.durationS).toBe(600);
  });

  test('48 hours at 1 Hz are taken in', async () => {
    const sent = { ...recording({ durationS: 48 * 3600 }), startAt: '2027-01-01T00:00:00Z' };
    const workout = await add(sent);
    expect(workout.durationS).toBe(48 * 3600);
    expect(workout.route.coordinates.length).toBeLessThan(1600);
  });

  test('a run on Sunday at 22:30 in São Paulo is Sunday’s', async () => {
    expect((await add(manual({ startAt: '2027-01-04T01:30:00Z' }))).date).toBe('2027-01-03');
  });

  test.each([
    [{ durationS: 48 * 3600 + 1 }, 'Duration can be at most 48 hours.'],
    [{ durationS: 0 }, 'Duration must be at least one second.'],
    [{ startAt: '2027-01-05T12:00:01Z' }, 'Start can’t be in the future.'],
    [{ startAt: '2026-02-30T10:00:00Z' }, expect.stringContaining('Start must be a real date')],
    [{ distanceM: 500_000 }, expect.stringContaining('Distance is too far for that time')],
    [{ clientId: 'abc' }, 'The client id must be a UUID.'],
    [{ endS: 60, points: 'none' }, 'The list of GPS points is not in the expected form.'],
    [{ ...inventOuting(), endS: 1e9 }, 'The recording’s length can be at most 48 hours.'],
  ])('bad input %# is refused with its cause', async (fields, message) => {
    const { status, body } = await athlete.post('/v1/workouts', manual(fields));
    expect([status, body.error.message]).toEqual([400, message]);
  });

  test.each([
    '',
    'null',
    '[1]',
    '{"sport":',
    '{"sport":{"toString":1}}',
    `{"durationS":${'['.repeat(90_000)}${']'.repeat(90_000)}}`,
    `{"sport":${'['.repeat(9000)}${']'.repeat(9000)}}`,
    `${'['.repeat(9000)}${']'.repeat(9000)}`,
  ])('unreadable body %# is refused', async (body) => {
    const headers = {
      authorization: `Bearer ${athlete.token}`,
      'content-type': 'application/json',
    };
    const reply = await fetch(`${server.apiUrl}/v1/workouts`, { method: 'POST', headers, body });
    expect(reply.status).toBe(400);
  });
});

test('the list is paged, newest first, without routes', async () => {
  for (const day of ['01', '03', '02']) await add(manual({ startAt: `2027-01-${day}T10:00:00Z` }));
  const first = await list('?limit=2');
  const second = await list(`?limit=2&cursor=${first.nextCursor}`);

  const dates = [...first.items, ...second.items].map(({ date }) => date);
  expect(dates).toEqual(['2027-01-03', '2027-01-02', '2027-01-01']);
  expect(second.nextCursor).toBeNull();
  expect(first.items[0]).not.toHaveProperty('route');
});

describe('editing', () => {
  test('an effort rating and a corrected sport change an estimated load', async () => {
    const workout = await add(manual());
    expect(workout).toMatchObject({ load: 60, isLoadEstimated: true, zoneSeconds: null });
    expect(await edit(workout, { sport: 'walk' })).toMatchObject({ sport: 'walk', load: 30 });
    expect(await edit(workout, { effort: 7, note: ' Windy ' })).toMatchObject({ load: 120 });
    expect(await edit(workout, { effort: null })).toMatchObject({ load: 30, note: 'Windy' });
  });

  test('a new profile never rewrites an old workout', async () => {
    const workout = await add(recording({ durationS: 300 }));
    await athlete.patch('/v1/me', { maxHr: 160, weightKg: 95 });
    expect(await edit(workout, { effort: 5 })).toEqual({ ...workout, effort: 5 });
  });

  test('a recording’s end can be trimmed, stays so on a retry, and can be put back', async () => {
    const sent = { ...recording({ durationS: 1900 }), pauses: [{ from: 100, to: 200 }] };
    const whole = await add(sent);
    const trim = (durationS) => athlete.post(`/v1/workouts/${whole.id}/trim`, { durationS });

    const { body: half } = await trim(900);
    expect(half).toMatchObject({ durationS: 900, recording: { durationS: 900, untrimmedS: 1800 } });
    expect(half.distanceM / whole.distanceM).toBeCloseTo(0.5, 1);
    expect(await add(sent)).toEqual(half);
    expect((await trim(1801)).body.error.code).toBe('trimTooLate');
    expect((await trim(1800)).body).toEqual(whole);
  });
});

test('deleting erases the route and samples, and no retry brings it back', async () => {
  const sent = recording({ durationS: 120 });
  const { id } = await add(sent);

  expect((await athlete.delete(`/v1/workouts/${id}`)).body).toMatchObject({ id, deleted: true });
  expect(await add(sent)).toMatchObject({ deleted: true });
  expect((await list()).items).toEqual([]);
  expect((await athlete.get(`/v1/workouts/${id}`)).status).toBe(404);
  const markers = await server.context.db('workoutCopies').where({ userId: athlete.id });
  expect(markers).toMatchObject([{ samples: null, figures: null, startAt: null }]);
  expect(await server.context.db('workoutAnalyses').where({ userId: athlete.id })).toEqual([]);
});
