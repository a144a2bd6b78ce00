import { addDays } from '@passada/domain/calendar';
import { fitnessOf, predictRace, runningTrend } from '@passada/domain/fitness';
import { powerZoneOf, powerZonesFor } from '@passada/domain/zones';
import fc from 'fast-check';

const TODAY = '2027-01-04';

const run = (daysAgo, km, paceS, more) => ({
  id: `run ${daysAgo}`,
  sport: 'run',
  date: addDays(TODAY, -daysAgo),
  distanceM: km * 1000,
  durationS: Math.round(km * paceS),
  ...more,
});

const race = (daysAgo, km, paceS) => run(daysAgo, km, paceS, { id: 'race', isRace: true });

/** 8 km at 6:00 a kilometre, every other day. */
const routine = (more, fromDaysAgo = 1) =>
  Array.from({ length: 30 }, (_, index) => run(fromDaysAgo + 2 * index, 8, 360, more));

const recordOf = (workouts, profile) => ({
  workouts: [...workouts].sort((a, b) => a.date.localeCompare(b.date)),
  profile: { weightKg: 70, ...profile },
  zoneBasis: { maxHr: 190, restHr: 50 },
  today: TODAY,
});

const running = (workouts, profile) => fitnessOf(recordOf(workouts, profile)).run;
const threshold = (workouts) => running(workouts).thresholdMps;
const middleOf = ({ low, high }) => (low + high) / 2;

function thresholdSession(daysAgo, speedMps, verdict) {
  const effort = { kind: 'threshold', durationS: 480, speedMps };
  return run(daysAgo, 8, 345, { review: { verdict, findings: [], efforts: [effort, effort] } });
}

describe('running', () => {
  test('two runs are too few, and treadmill and virtual runs are no evidence', () => {
    expect(running(routine().slice(0, 2))).toBeNull();
    expect(running(routine({ isIndoor: true }))).toBeNull();
    expect(running(routine({ isVirtual: true }))).toBeNull();
    expect(running(routine().slice(0, 3))).not.toBeNull();
  });

  test('a typed result is enough, and more weekly distance gives a faster marathon', () => {
    const recentRace = { distanceM: 10_000, durationS: 2700, date: addDays(TODAY, -5) };
    const [little, much] = [20_000, 70_000].map((recentWeeklyM) =>
      running([], { recentRace, recentWeeklyM }),
    );
    expect(little.evidence).toEqual([{ kind: 'race', workoutId: null, ...recentRace }]);
    expect(little.predictions[1].durationS).toBeCloseTo(2700, -1);
    expect(much.predictions[1]).toEqual(little.predictions[1]);
    expect(much.predictions[3].durationS).toBeLessThan(little.predictions[3].durationS - 600);
  });

  test('a race outweighs months of easy running after it, and is named first', () => {
    const { predictions, workoutIds } = running([race(70, 10, 255), ...routine()]);
    expect(predictions[1].durationS).toBeLessThan(2550 * 1.04);
    expect(workoutIds[0]).toBe('race');
  });

  test('two recent races of different lengths are both predicted', () => {
    const { predictions } = running([race(20, 21.097, 285), race(2, 5, 240), ...routine()]);
    expect(predictions[0].durationS).toBeCloseTo(1200, -1);
    expect(predictions[2].durationS).toBeCloseTo(21.097 * 285, -1);
  });

  test('heart rate tells an easy runner from one who is flat out at that pace', () => {
    expect(threshold(routine({ avgHr: 130 }))).toBeGreaterThan(
      1.15 * threshold(routine({ avgHr: 172 })),
    );
  });

  test('hills count for the runner, and long stops against them', () => {
    expect(threshold(routine({ ascentM: 250 }))).toBeGreaterThan(1.04 * threshold(routine()));
    expect(threshold(routine({ elapsedS: 4500 }))).toBeLessThan(threshold(routine()));
  });

  test.each([
    ['a ride labelled as a run', run(2, 25, 190)],
    ['a run that GPS made a third faster', run(2, 10.7, 270)],
    ['one false kilometre', run(2, 8, 350, { bestEfforts: [{ distanceM: 1000, durationS: 170 }] })],
  ])('%s hardly moves it', (_, oddOne) => {
    expect(threshold([...routine(), oddOne]) / threshold(routine())).toBeCloseTo(1, 2);
  });

  test('it fades with time off, and one run back does not undo that', () => {
    const [fit, off, back] = [routine(), routine({}, 42), [...routine({}, 42), run(1, 4, 400)]].map(
      threshold,
    );
    expect(off).toBeLessThan(0.92 * fit);
    expect(back).toBeLessThan(0.92 * fit);
  });

  test('running as prescribed keeps the paces where they are', () => {
    const { thresholdMps, paces } = running([race(3, 10, 270), ...routine()]);
    const sessions = [4, 10].map((daysAgo) =>
      thresholdSession(daysAgo, middleOf(paces.threshold), 'asPlanned'),
    );
    expect(threshold([...routine(), ...sessions])).toBeCloseTo(thresholdMps, 2);
  });

  test('someone who has only ever jogged finds their own pace among the easy ones', () => {
    const { paces } = running(routine());
    const edges = Object.values(paces).flatMap(({ low, high }) => [low, high]);
    edges.splice(1, 0, 1000 / 360);
    expect(edges).toEqual([...edges].sort((a, b) => a - b));
  });

  test('hard sessions raise it when beaten twice, and lower it when missed twice', () => {
    const before = [race(60, 10, 270), ...routine()];
    const after = (days, share, verdict) =>
      threshold([
        ...before,
        ...days.map((daysAgo) => thresholdSession(daysAgo, share * threshold(before), verdict)),
      ]) / threshold(before);
    expect(after([4], 1.08, 'harder')).toBe(1);
    expect(after([4, 10], 1.08, 'harder')).toBeCloseTo(1.047, 2);
    expect(after([4, 10], 0.92, 'easier')).toBeLessThan(0.98);
    expect(after([4, 10], 0.78, 'easier')).toBe(1);
  });

  test('a test counts at once, however far above the easy runs', () => {
    const efforts = [{ kind: 'test', durationS: 1200, speedMps: 5000 / 1200 }];
    const tested = run(2, 7, 270, { review: { verdict: 'asPlanned', findings: [], efforts } });
    for (const others of [[], routine()]) {
      expect(running([...others, tested]).predictions[0].durationS).toBeCloseTo(1200, -1);
    }
  });

  test('two fast runs count when heart rate bears them out', () => {
    const tenKmAfter = (avgHr) =>
      running([
        ...routine({ avgHr: 145 }),
        ...[2, 8].map((daysAgo) => run(daysAgo, 10, 275, { avgHr })),
      ]).predictions[1].durationS;
    expect(tenKmAfter(175)).toBeLessThan(2780);
    expect(tenKmAfter(140)).toBe(running(routine({ avgHr: 145 })).predictions[1].durationS);
  });

  test('a duathlon’s run is no measure of a running race', () => {
    const ride = { sport: 'cycle', date: addDays(TODAY, -2), isRace: true };
    expect(threshold([...routine(), ride, race(2, 5, 370)])).toBe(threshold(routine()));
  });

  test('the trend is the estimate as it stood on each day', () => {
    const workouts = [race(50, 10, 300), race(1, 10, 280)];
    const times = runningTrend(recordOf(workouts)).map(
      (point) => predictRace(point, 10_000).durationS,
    );
    expect(times.map((durationS) => Math.round(durationS / 60))).toEqual([50, 51, 47]);
  });

  test('a shorter race is never slower, and one just run is predicted within 2%', () => {
    const [days, km, paceS] = [
      [2, 180],
      [3, 45],
      [200, 600],
    ].map(([min, max]) => fc.integer({ min, max }));
    const more = fc.record({
      isRace: fc.boolean(),
      avgHr: fc.option(fc.integer({ min: 60, max: 210 })),
    });
    const history = fc.array(fc.tuple(days, km, paceS, more).map((parts) => run(...parts)));
    fc.assert(
      fc.property(history, km, paceS, (runs, raceKm, racePaceS) => {
        const fitness = running([...runs, race(1, raceKm, racePaceS)]);
        const paces = fitness.predictions.map(({ durationS, distanceM }) => durationS / distanceM);
        expect(paces).toEqual([...paces].sort((a, b) => a - b));
        const { durationS, lowS, highS } = predictRace(fitness, raceKm * 1000);
        expect(Math.abs(durationS / (raceKm * racePaceS) - 1)).toBeLessThan(0.02);
        expect([lowS < durationS, durationS < highS]).toEqual([true, true]);
      }),
      { seed: 16, numRuns: 300 },
    );
  });
});

describe('cycling', () => {
  const ride = (daysAgo, durationS, watts) => ({
    id: `ride ${daysAgo}`,
    sport: 'cycle',
    date: addDays(TODAY, -daysAgo),
    powerCurve: [{ durationS, watts }],
  });
  const cycling = (workouts, profile) => fitnessOf(recordOf(workouts, profile)).cycle;

  test('an estimate is offered, and the athlete’s own figure stays until they take it', () => {
    const rides = [
      ride(120, 1200, 330),
      ride(9, 1200, 280),
      ride(5, 1200, 900),
      ride(2, 3600, 200),
    ];
    expect(cycling(rides, { thresholdPowerW: 240 })).toEqual({
      thresholdPowerW: 240,
      estimatedPowerW: 266,
      estimatedOn: addDays(TODAY, -9),
      isEstimateOffered: true,
      workoutIds: ['ride 9'],
    });
    expect(cycling(rides, { thresholdPowerW: 280 }).isEstimateOffered).toBe(false);
  });

  test('short bursts alone give no estimate', () => {
    expect(cycling([ride(2, 300, 320)])).toBeNull();
  });

  test('power zones leave no gaps', () => {
    expect(powerZonesFor(200).map(({ lowW, highW }) => [lowW, highW])).toEqual([
      [0, 111],
      [112, 151],
      [152, 181],
      [182, 211],
      [212, null],
    ]);
    expect([0, 151, 152, 200, 900].map((watts) => powerZoneOf(watts, 200))).toEqual([
      1, 2, 3, 4, 5,
    ]);
  });
});
