import { catchUp } from '../../server/health/derive.js';
import { at, healthAfter, PHONE, reading, TODAY, WATCH } from '../support/readings.js';
import { serverForTests } from '../support/serverForTests.js';

const server = serverForTests();

const sleep = (startAt, end, value, fields) =>
  reading('sleep', value, { startAt, at: end, ...fields });
const lastNight = (fields) => sleep(at('23:00', 1), at('06:30'), 420, fields);
const nap = () => sleep(at('14:00'), at('14:40'), 40);
const cardsAfter = async (...batches) =>
  (await healthAfter(await server.newAthlete(), ...batches)).cards;

test('segments with a short break are one night, in either order of arrival', async () => {
  const early = [sleep(at('22:40', 1), at('02:10'), 210)];
  const late = [sleep(at('02:50'), at('06:30'), 220)];
  const night = { value: 430, date: TODAY, night: { bedtime: '22:40', wakeTime: '06:30' } };
  expect((await cardsAfter(early, late)).sleep).toMatchObject(night);
  expect((await cardsAfter(late, early)).sleep).toMatchObject(night);
});

test('a segment that ends before midnight belongs to the date of waking', async () => {
  const { sleep: card } = await cardsAfter(
    [sleep(at('20:20', 1), at('23:50', 1), 210)],
    [sleep(at('00:20'), at('05:00'), 280)],
  );
  expect(card.trend.slice(-2)).toEqual([null, 490]);
});

test('segments are joined across a break of under three hours, and no longer one', async () => {
  const split = await cardsAfter(
    [sleep(at('21:30', 1), at('01:30'), 240)],
    [sleep(at('03:45'), at('07:15'), 210)],
  );
  expect(split.sleep).toMatchObject({ value: 450, night: { bedtime: '21:30', napMin: 0 } });
  const apart = await cardsAfter([lastNight(), sleep(at('09:30'), at('10:00'), 30)]);
  expect(apart.sleep).toMatchObject({ value: 420, night: { napMin: 30 } });
});

test('a nap leaves the night unchanged, and stands for it only while there is none', async () => {
  server.clock.set(at('16:00'));
  const cards = await cardsAfter([nap()], [lastNight()]);
  expect(cards.sleep).toMatchObject({ value: 420, night: { napMin: 40, isNap: false } });

  const hrv = [reading('hrv', 60, { at: at('04:00') }), reading('hrv', 30, { at: at('14:20') })];
  expect(await cardsAfter([nap(), ...hrv])).toMatchObject({
    sleep: { value: 40, date: TODAY, night: { isNap: true } },
    hrv: { value: 45 },
  });
});

test.each([
  ['forward', '2027-03-27T23:00:00Z', '2027-03-28T07:00:00+01:00', 420],
  ['back', '2026-10-24T23:00:00+01:00', '2026-10-25T07:00:00Z', 540],
])('a night when clocks go %s is the time really slept', async (_, startAt, end, minutes) => {
  const athlete = await server.newAthlete({ timeZone: 'Europe/London' });
  server.clock.set(end);
  const { cards } = await healthAfter(athlete, [sleep(startAt, end, Math.max(480, minutes))]);
  expect(cards.sleep).toMatchObject({
    value: minutes,
    date: end.slice(0, 10),
    night: { bedtime: '23:00', wakeTime: '07:00' },
  });
});

test('a night that two apps wrote, or one app twice, counts once', async () => {
  const staged = () => lastNight({ stages: { light: 250, deep: 80, rem: 90, awake: 30 } });
  const cards = await cardsAfter([lastNight({ origin: PHONE, value: 450 }), staged(), staged()]);
  expect(cards.sleep).toMatchObject({ value: 420, origin: WATCH, night: { napMin: 0 } });
  expect(cards.sleep.night.stages).toContainEqual({ stage: 'deep', minutes: 80 });
});

test('one sample for each stage makes one night, without the time awake', async () => {
  const samples = [
    ['light', at('23:00', 1), at('01:00'), 120],
    ['deep', at('01:00'), at('02:00'), 60],
    ['awake', at('02:00'), at('02:30'), 0],
    ['rem', at('02:30'), at('04:00'), 90],
  ].map(([stage, startAt, endAt, value]) =>
    sleep(startAt, endAt, value, { stages: [{ stage, startAt, endAt }] }),
  );
  const { value, night } = (await cardsAfter(samples)).sleep;
  expect(value).toBe(270);
  expect(night.timeline).toEqual([
    { stage: 'light', from: 0, to: 120 },
    { stage: 'deep', from: 120, to: 180 },
    { stage: 'awake', from: 180, to: 210 },
    { stage: 'rem', from: 210, to: 300 },
  ]);
});

test.each([['deep'], [[{ stage: 5, from: 0 }, null]], [{ deep: 'lots' }], [{ light: 14_400 }]])(
  'a night whose stages are %j keeps its value',
  async (stages) => {
    const cards = await cardsAfter([lastNight({ stages })]);
    expect(cards.sleep).toMatchObject({ value: 420, night: { stages: [], timeline: [] } });
  },
);

test('measures taken asleep follow their night, also when it arrives after them', async () => {
  const samples = [
    reading('hrv', 40, { at: at('23:30', 1) }),
    reading('hrv', 60, { at: at('04:00') }),
    reading('hrv', 15, { at: at('08:30') }),
  ];
  const { hrv } = await cardsAfter(samples, [lastNight()]);
  expect(hrv.trend.slice(-2)).toEqual([null, 50]);
});

test('a late segment that changes which sleep was the night moves its measures too', async () => {
  const earlier = [
    reading('hrv', 40, { at: at('23:30', 2) }),
    sleep(at('23:00', 2), at('02:00', 1), 180),
    sleep(at('19:00', 1), at('23:30', 1), 270),
  ];
  const cards = await cardsAfter(earlier, [sleep(at('00:10'), at('04:10'), 240)]);
  expect(cards.sleep.trend.slice(-3)).toEqual([null, 180, 510]);
  expect(cards.hrv.trend.slice(-3)).toEqual([null, 40, null]);
});

test('when a night is deleted, its measures go back to their own dates', async () => {
  const [athlete, night] = [await server.newAthlete(), lastNight()];
  const hrv = [reading('hrv', 40, { at: at('23:30', 1) }), reading('hrv', 60, { at: at('04:00') })];
  await healthAfter(athlete, [night, ...hrv]);
  await athlete.post('/v1/sync', { deletions: [night.externalId] });
  expect((await healthAfter(athlete)).cards.hrv.trend.slice(-2)).toEqual([40, 60]);
});

test('days that older rules derived are derived again at start', async () => {
  const athlete = await server.newAthlete();
  const { db } = server.context;
  await healthAfter(athlete, [
    sleep(at('21:30', 1), at('01:30'), 240),
    sleep(at('03:45'), at('07:15'), 210),
  ]);
  await db('readingDays').where({ userId: athlete.id }).update({ value: 240 });
  await db('users').where({ id: athlete.id }).update({ hasOutdatedDays: true });

  await catchUp(server.context);
  expect((await healthAfter(athlete)).cards.sleep.value).toBe(450);
});
