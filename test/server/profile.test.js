import { newAddress, PROFILE } from '../support/server.js';
import { serverForTests } from '../support/serverForTests.js';

const server = serverForTests();

async function onboard(changes) {
  const athlete = await server.signIn(newAddress());
  return athlete.put('/v1/me', { ...PROFILE, ...changes });
}

test('zones come from the heart rate reserve', async () => {
  const { body } = await onboard({ maxHr: 190, restHr: 50 });
  expect(body.zones.map(({ lowBpm, highBpm }) => [lowBpm, highBpm])).toEqual([
    [120, 133],
    [134, 147],
    [148, 161],
    [162, 175],
    [176, 190],
  ]);
});

test('without heart rates, the maximum comes from age and the resting rate is assumed', async () => {
  const { body } = await onboard({ birthDate: '1986-06-15', maxHr: undefined, restHr: undefined });
  expect(body.profile).toMatchObject({ maxHr: 180, restHr: null });
  expect(body.zoneBasis).toMatchObject({ maxHrSource: 'age', restHr: 60, restHrSource: 'assumed' });
});

test('the 16th birthday counts in the athlete’s own time zone', async () => {
  server.clock.set('2027-01-04T01:00:00Z');
  const early = await onboard({ birthDate: '2011-01-04', timeZone: 'Etc/GMT+3' });
  expect(early.status).toBe(400);
  expect(early.body.error.message).toMatch(/aged 16 and over/);
  expect((await onboard({ birthDate: '2011-01-04', timeZone: 'UTC' })).status).toBe(200);
});

test('a height typed in metres is kept in centimetres', async () => {
  expect((await onboard({ heightCm: '1,62' })).body.profile.heightCm).toBe(162);
});

test('a weight typed with a comma is read as a decimal', async () => {
  expect((await onboard({ weightKg: '72,5' })).body.profile.weightKg).toBe(72.5);
});

test.each([
  [{ daysPerWeek: 8 }, 'Days per week must be between 2 and 7.'],
  [{ weightKg: 'heavy' }, 'Weight must be a number.'],
  [{ heightCm: 17.5 }, 'Height must be between 100 cm and 250 cm.'],
  [{ birthDate: '1990-02-30' }, 'Birth date must be a real date, written as year-month-day.'],
  [{ sport: 'swim' }, 'Sport must be one of: run, walk, cycle, duathlon.'],
  [{ timeZone: 'Mars/Olympus' }, 'Time zone must be a known name, such as America/Sao_Paulo.'],
  [{ consent: false }, 'Passada needs your consent to keep your training and health data.'],
  [{ weekdays: [0, 0, 1, 2] }, 'Pick 4 different weekdays, or none to let Passada choose.'],
  [
    { maxHr: 120, restHr: 110 },
    'Resting heart rate must be at least 30 bpm below your maximum of 120.',
  ],
])('%j is refused with its field and cause', async (changes, message) => {
  const { status, body } = await onboard(changes);
  expect([status, body.error.message]).toEqual([400, message]);
});

test('a partial change keeps the rest, and is checked against it', async () => {
  const athlete = await server.newAthlete({ weekdays: [0, 2, 4, 5] });
  const { body } = await athlete.patch('/v1/me', { longDay: 5 });
  expect(body.profile).toMatchObject({ ...PROFILE, longDay: 5 });
  expect((await athlete.patch('/v1/me', { longDay: 6 })).body.error.field).toBe('longDay');
  for (const daysPerWeek of ['text', 9]) {
    expect((await athlete.patch('/v1/me', { daysPerWeek })).body.error.field).toBe('daysPerWeek');
  }
});

test('refusals follow the chosen language and units', async () => {
  const athlete = await server.newAthlete();
  await athlete.patch('/v1/me/preferences', { language: 'pt', units: 'imperial' });
  const { body } = await athlete.patch('/v1/me', { weightKg: 5 });
  expect(body.error.message).toBe('Peso deve ficar entre 55,1 lb e 771,6 lb.');
});

describe('the goal and its answers', () => {
  const answers = {
    goal: 'race',
    recentRace: { distanceM: 10_000, durationS: 2700, date: '2026-11-15' },
    recentWeeklyM: 42_000,
    hardSessionsPerWeek: 1,
    thresholdPowerW: 250,
    dayLimitsMin: [45, 45, null, 60, 45, null, null],
    hasRecentInjury: false,
    hasCondition: true,
  };

  test('outlast a request that leaves them out, and null clears one', async () => {
    const athlete = await server.newAthlete(answers);
    await athlete.patch('/v1/me', { timeZone: 'Europe/Lisbon' });
    expect((await athlete.put('/v1/me', PROFILE)).body.profile).toMatchObject(answers);

    const { body } = await athlete.put('/v1/me', { ...PROFILE, recentRace: null });
    expect(body.profile).toMatchObject({ ...answers, recentRace: null });
  });

  test('are null until given', async () => {
    const { profile } = (await onboard()).body;
    for (const field of Object.keys(answers)) expect(profile[field]).toBeNull();
  });

  const race = (changes) => ({ recentRace: { ...answers.recentRace, ...changes } });
  test.each([
    [{ goal: 'win' }, /^Goal must be one of/],
    [race({ distanceM: 42_195, durationS: 210 }), /^That time doesn’t fit that distance/],
    [race({ date: '2031-01-01' }), /already run/],
    [race({ durationS: undefined }), /^The recent race’s time is needed/],
    [{ recentRace: 'a marathon' }, /^Recent race is not in the expected form/],
    [{ thresholdPowerW: 2500 }, /^Threshold power must be between 40 W and 600 W/],
    [{ dayLimitsMin: [30, 30] }, /seven values/],
    [{ dayLimitsMin: [30, 30, -5, 30, 30, 30, 30] }, /^A day’s time limit must be between/],
  ])('%j is refused', async (changes, message) => {
    expect((await onboard(changes)).body.error.message).toMatch(message);
  });
});
