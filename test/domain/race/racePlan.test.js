import { addDays } from '@passada/domain/calendar';
import { fitnessOf, predictRace } from '@passada/domain/fitness';
import { THRESHOLDS } from '@passada/domain/plan';
import { racePlanFor } from '@passada/domain/race/racePlan';
import { PROFILE_SPORTS } from '@passada/domain/sports';
import { UNIT_SYSTEMS } from '@passada/domain/units';
import fc from 'fast-check';

const { run: runner } = fitnessOf({
  workouts: [],
  profile: {
    recentRace: { distanceM: 10_000, durationS: 2650, date: '2027-04-11' },
    thresholdPowerW: null,
  },
  zoneBasis: { maxHr: 190, restHr: 50 },
  today: '2027-05-01',
});
const marathon = { sport: 'run', distanceM: 42_195, legsM: null, goalS: null, isFirst: false };
const predicted = predictRace(runner, marathon.distanceM);

const outing = (sport, distanceM, speedMps, daysAgo = 14) => ({
  sport,
  distanceM,
  durationS: distanceM / speedMps,
  date: addDays('2027-05-02', -daysAgo),
});

const planOf = (race, more) =>
  racePlanFor({
    race: { ...marathon, ...race },
    fitness: { run: runner, cycle: null },
    workouts: [outing('run', 32_000, 3)],
    ...more,
  });

test('a marathon starts slower than it ends, on whole kilometres', () => {
  const { durationS, stretches } = planOf({});
  expect(durationS).toBe(predicted.durationS);
  expect(stretches.map(({ toM }) => toM)).toEqual([5000, 21_000, 32_000, 42_195]);
  expect(stretches[0].speedMps).toBeLessThan(stretches[1].speedMps);
  expect(stretches[3].speedMps).toBeGreaterThan(stretches[2].speedMps);
});

test('follows a goal unless it is faster than the predicted range', () => {
  const goalS = predicted.lowS + 60;
  expect(planOf({ goalS })).toMatchObject({ aim: 'goal', durationS: goalS });
  expect(planOf({ goalS: predicted.lowS - 60 })).toMatchObject({
    aim: 'expected',
    durationS: predicted.durationS,
  });
});

test('a first-timer with a goal time walks only where the long runs fell well short', () => {
  const race = { isFirst: true, goalS: predicted.durationS };
  const after = (distanceM) => planOf(race, { workouts: [outing('run', distanceM, 3.2)] });
  expect(after(26_000)).toMatchObject({ aim: 'goal', walkBreaks: null });
  expect(after(22_000).walkBreaks).toEqual({ runS: 540, walkS: 60 });
});

test('a first-timer aims to finish, and walks only where the long runs fell short', () => {
  const after = (distanceM) =>
    planOf({ isFirst: true }, { workouts: [outing('run', distanceM, 3)] });
  expect(after(30_000)).toMatchObject({ aim: 'finish', walkBreaks: null });
  expect(after(30_000).durationS).toBeGreaterThan(predicted.durationS);
  expect(after(23_000).walkBreaks).toEqual({ runS: 540, walkS: 60 });
  expect(after(15_000).walkBreaks).toEqual({ runS: 240, walkS: 60 });
});

test('a new runner is never asked to run longer than they have without walking', () => {
  const plan = planOf(
    { distanceM: 5000, isFirst: true },
    { fitness: { run: null, cycle: null }, workouts: [outing('run', 4000, 2)], unbrokenS: 300 },
  );
  expect(plan).toMatchObject({ walkBreaks: { runS: 300 }, expected: { basis: 'training' } });
});

test('only a race over 75 minutes has fuel, and none of it comes at the finish', () => {
  expect(planOf({ distanceM: 10_000 }).fuel).toBeNull();
  const { fuel, durationS, checklist } = planOf({});
  expect(fuel.stops[0].clockS).toBe(1800);
  expect(durationS - fuel.stops.at(-1).clockS).toBeGreaterThanOrEqual(900);
  expect(checklist).toContain('fuel');
});

test('a duathlon runs, rides by power and runs again more slowly', () => {
  const { stretches } = planOf(
    { sport: 'duathlon', distanceM: 55_000, legsM: [10_000, 40_000, 5000] },
    {
      fitness: { run: runner, cycle: { thresholdPowerW: 250 } },
      workouts: [outing('cycle', 60_000, 9)],
    },
  );
  expect(stretches.map(({ sport, toM, powerW }) => [sport, toM, powerW])).toEqual([
    ['run', 10_000, null],
    ['cycle', 50_000, 208],
    ['run', 51_000, null],
    ['run', 55_000, null],
  ]);
  expect(stretches[3].speedMps).toBeLessThan(stretches[0].speedMps);
});

test('a duathlon’s goal is not paid for by runs that are beyond the athlete', () => {
  const race = { sport: 'duathlon', distanceM: 55_000, legsM: [10_000, 40_000, 5000], goalS: 8600 };
  const { aim, legs } = planOf(race);
  expect(aim).toBe('goal');
  expect(legs[0].durationS).toBeGreaterThan(predictRace(runner, 10_000).lowS);
});

test('any race’s stretches rise to its distance and its time', () => {
  const races = fc.record({
    sport: fc.constantFrom(...PROFILE_SPORTS),
    distanceM: fc.integer({ min: 1000, max: 400_000 }),
    goalS: fc.option(fc.integer({ min: 120, max: 100_000 })),
    isFirst: fc.boolean(),
  });
  const holds = (race, units) => {
    const { stretches, durationS } = planOf(race, { units });
    expect(stretches.at(-1)).toMatchObject({ toM: race.distanceM, clockS: durationS });
    stretches.forEach(({ toM, clockS }, index) => {
      expect(toM).toBeGreaterThan(stretches[index - 1]?.toM ?? 0);
      expect(clockS).toBeGreaterThan(stretches[index - 1]?.clockS ?? 0);
    });
  };
  fc.assert(fc.property(races, fc.constantFrom(...UNIT_SYSTEMS), holds), { seed: 1 });
});

test.each([40_000, 75_000, 110_000])(
  'a ride of %i m is raced at the power that was rehearsed',
  (distanceM) => {
    const { stretches } = planOf(
      { sport: 'cycle', distanceM },
      {
        fitness: { run: null, cycle: { thresholdPowerW: 200 } },
        workouts: [outing('cycle', 110_000, 7.5)],
      },
    );
    const [low, high] = THRESHOLDS.targets.powerShares.race;
    expect(stretches[0].powerW).toBeGreaterThanOrEqual(200 * low);
    expect(stretches[0].powerW).toBeLessThanOrEqual(200 * high);
  },
);
