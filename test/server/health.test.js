import { randomUUID } from 'node:crypto';

import { at, daily, healthAfter, PHONE, reading, TODAY, WATCH } from '../support/readings.js';
import { serverForTests } from '../support/serverForTests.js';

const server = serverForTests();
let athlete;
beforeEach(async () => {
  athlete = await server.newAthlete();
});

const pressure = (value, value2, when) => reading('bpSys', value, { value2, at: when });
const week = (value) => Array(7).fill(value);

describe('cards', () => {
  test('there are none without readings', async () => {
    expect(await healthAfter(athlete)).toEqual({ cards: {}, warning: null });
  });

  test('steps are the day’s largest count, never a sum', async () => {
    const { cards } = await healthAfter(athlete, [
      reading('steps', 3000, { at: at('07:00') }),
      reading('steps', 6400, { at: at('08:00') }),
      reading('steps', 6100, { at: at('08:30'), origin: PHONE }),
    ]);
    expect(cards.steps).toMatchObject({ value: 6400, source: 'healthStore', origin: WATCH });
  });

  test('a total that runs to midnight stays on its own day', async () => {
    const wholeDay = { startAt: at('00:00', 1), at: at('00:00') };
    const { cards } = await healthAfter(athlete, [reading('steps', 9000, wholeDay)]);
    expect(cards.steps.date).toBe('2027-01-03');
  });

  test('a normal counts days, not samples', async () => {
    const sameDay = week(80).map((value) => reading('hrv', value));
    const before = await healthAfter(athlete, sameDay);
    expect(before.cards.hrv).toMatchObject({ value: 80, normal: null, needed: 6 });
    const after = await healthAfter(
      athlete,
      daily('hrv', [50, 51, 52, 53, 54, 55], { daysAgo: 1 }),
    );
    expect(after.cards.hrv).toMatchObject({ value: 80, normal: 53, needed: 0 });
  });

  test('an old reading is shown with its date and no normal', async () => {
    const { cards } = await healthAfter(athlete, daily('vo2max', week(47), { daysAgo: 400 }));
    expect(cards.vo2max).toMatchObject({ value: 47, date: '2025-11-30', normal: null, needed: 7 });
  });

  test('two ways of measuring never share a normal', async () => {
    const { cards } = await healthAfter(
      athlete,
      [...daily('hrv', week(90), { daysAgo: 1 }), ...daily('skinTemp', week(34), { daysAgo: 1 })],
      [reading('hrv', 40, { origin: 'com.apple.health.81A0' }), reading('skinTemp', -0.4)],
    );
    expect(cards.hrv).toMatchObject({ value: 40, method: 'sdnn', normal: null });
    expect(cards.skinTemp).toMatchObject({ value: -0.4, method: 'deviation', normal: null });
  });

  test('BMI comes from the weight and the profile’s height', async () => {
    const { cards } = await healthAfter(athlete, [reading('weight', 72.5), reading('bmi', 30)]);
    expect(cards.bmi).toMatchObject({ value: 23.67, source: 'calculated', id: cards.weight.id });
  });

  test('zones use the wearable’s normal when no resting rate was given', async () => {
    const unsure = await server.newAthlete({ restHr: null });
    await healthAfter(unsure, daily('restHr', [47, 48, 48, 48.4, 49, 50, 70]));
    const { zoneBasis } = (await unsure.get('/v1/me')).body;
    expect(zoneBasis).toMatchObject({ restHr: 48, restHrSource: 'wearable' });
  });
});

describe('blood pressure', () => {
  test('one stage 3 reading warns for seven days, whatever follows it', async () => {
    const { cards, warning } = await healthAfter(athlete, [
      pressure(150, 100, at('08:00', 8)),
      pressure(150, 112, at('08:00', 6)),
      pressure(120, 80, at('09:00', 6)),
      pressure(114, 72, at('08:00')),
    ]);
    expect(cards.bpSys).toMatchObject({ value: 114, value2: 72, band: 'optimal' });
    expect(cards.bpSys.weeklyAverage).toEqual({
      value: 128,
      value2: 88,
      band: 'borderline',
      count: 3,
    });
    expect(warning).toMatch(/150\/112 mmHg on 29 December.*seek medical care/);

    server.clock.set('2027-01-05T11:01:00Z');
    expect((await healthAfter(athlete)).warning).toBeNull();
  });
});

describe('typed readings', () => {
  const type = (body) => athlete.post('/v1/health/readings', body);

  test('are stored once, and deleted only by their athlete', async () => {
    const typed = { clientId: randomUUID(), kind: 'bpSys', systolic: 185, diastolic: 112 };
    await type(typed);
    const { id } = (await type(typed)).body;
    const { cards } = await healthAfter(athlete);
    expect(cards.bpSys).toMatchObject({ id, source: 'manual', weeklyAverage: { count: 1 } });

    const other = await server.newAthlete();
    expect((await other.delete(`/v1/health/readings/${id}`)).status).toBe(404);
    expect((await athlete.delete(`/v1/health/readings/${id}`)).status).toBe(204);
    expect(await healthAfter(athlete)).toEqual({ cards: {}, warning: null });
  });

  test('are corrected by their client id, and keep their moment', async () => {
    const typed = { clientId: randomUUID(), kind: 'bpSys', systolic: 210, diastolic: 80 };
    const { id } = (await type({ ...typed, at: at('22:10', 1) })).body;
    await type({ ...typed, systolic: 120 });
    expect(await healthAfter(athlete)).toMatchObject({
      cards: { bpSys: { id, value: 120, date: '2027-01-03', weeklyAverage: { count: 1 } } },
      warning: null,
    });
  });

  test('take a decimal comma and an earlier moment', async () => {
    const { body } = await type({
      kind: 'weight',
      weightKg: '72,5',
      date: '2027-01-02',
      time: '23:30',
    });
    expect(body).toMatchObject({ value: 72.5, date: '2027-01-02', at: '2027-01-03T02:30:00.000Z' });
  });

  test.each([
    [{ kind: 'bpSys', systolic: 80, diastolic: 120 }, 'Diastolic is the lower'],
    [{ kind: 'bpSys', systolic: 120 }, 'Diastolic is needed'],
    [{ kind: 'weight', weightKg: 7 }, 'between 25.0 kg and 350.0 kg'],
    [{ kind: 'weight', weightKg: 70, date: TODAY, time: '18:00' }, 'future'],
  ])('%j is refused with its cause', async (typed, cause) => {
    const { status, body } = await type(typed);
    expect([status, body.error.message]).toEqual([400, expect.stringContaining(cause)]);
  });

  test('a synced reading is deleted at its source, not here', async () => {
    const { cards } = await healthAfter(athlete, [reading('weight', 70)]);
    const { body } = await athlete.delete(`/v1/health/readings/${cards.weight.id}`);
    expect(body.error.code).toBe('syncedReading');
  });
});

describe('charts', () => {
  const chart = async (query) => (await athlete.get(`/v1/health/charts/restHr?${query}`)).body;

  test('keep gaps as gaps, and compare with the normal of their last day', async () => {
    await healthAfter(
      athlete,
      daily('restHr', week(50), { daysAgo: 6 }),
      daily('restHr', [54, 58]),
    );
    const { points, normal, summary, sources } = await chart('period=week');
    expect(points.map(({ value }) => value)).toEqual([50, null, null, null, null, 54, 58]);
    expect(normal).toBe(50);
    expect(summary).toMatchObject({ count: 3, average: { value: 54 }, highest: { date: TODAY } });
    expect(sources).toEqual([{ source: 'healthStore', origin: WATCH }]);
    expect(await chart('period=week&until=2026-11-01')).toMatchObject({
      summary: null,
      normal: null,
    });
  });

  test('today’s unfinished total is drawn, but is not the period’s lowest', async () => {
    await healthAfter(athlete, daily('steps', [8000, 10_000, 300]));
    const { points, summary } = (await athlete.get('/v1/health/charts/steps')).body;
    expect(points.at(-1).value).toBe(300);
    expect(summary).toMatchObject({ average: { value: 9000 }, lowest: { value: 8000 } });
    const year = (await athlete.get('/v1/health/charts/steps?period=year')).body;
    expect([year.points.at(-1).value, year.summary.average.value]).toEqual([9000, 9000]);
  });

  test.each(['week', 'year'])('a %s counts every reading of a day', async (period) => {
    await healthAfter(
      athlete,
      [pressure(118, 76, at('07:00', 1)), pressure(185, 120, at('13:00', 1))],
      [{ ...pressure(142, 92, at('10:00', 1)), origin: PHONE }, pressure(125, 80, at('21:00', 1))],
      [pressure(130, 82, at('07:00'))],
    );
    const { points, summary } = (await athlete.get(`/v1/health/charts/bpSys?period=${period}`))
      .body;
    expect(summary).toEqual({
      count: 2,
      average: { value: 140, value2: 90 },
      lowest: { date: '2027-01-03', value: 118, value2: 76 },
      highest: { date: '2027-01-03', value: 185, value2: 120 },
    });
    expect(points.at(-1).value).toBe(period === 'year' ? 140 : 130);
  });

  test('BMI counts every weighing, as the weight does', async () => {
    await healthAfter(athlete, [
      reading('weight', 73.5, { at: at('06:00') }),
      reading('weight', 70),
    ]);
    const { summary } = (await athlete.get('/v1/health/charts/bmi')).body;
    expect(summary).toMatchObject({ lowest: { value: 22.86 }, highest: { value: 24 } });
  });

  test('a year has one point for each week', async () => {
    await healthAfter(
      athlete,
      daily('restHr', [...Array(400).fill(60), 50, 50, 50, 50, 50, 50, 57]),
    );
    const { points } = await chart('period=year');
    expect(points.map(({ value }) => value)).toEqual([...Array(51).fill(60), 51]);
  });

  test.each(['until=0001-01-01', 'until=2027-02-30', 'period=decade'])(
    '%s is refused',
    async (query) => {
      expect((await chart(query)).error.code).toBe('invalid');
    },
  );
});
