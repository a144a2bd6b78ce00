// Bests, peaks, power and laps hold up against what devices and athletes get wrong.
import { normalCopy } from '@passada/domain/workouts/copy';
import { doubtsAbout } from '@passada/domain/workouts/doubts';
import { speedOf } from '@passada/domain/workouts/metrics';
import { reportOf } from '@passada/domain/workouts/report';
import { zonesFor } from '@passada/domain/zones';

import { inventOuting } from '../../../dev/samples/outing.js';
import { beating, northwards, reading, secondsFrom, SUNDAY } from '../../support/copies.js';

const HEART = { maxHr: 190, restHr: 50 };
const basis = { zones: zonesFor(HEART), weightKg: 70, thresholdPowerW: 250, utcOffsetMin: 0 };

function report({ endS = 3600, ...fields }, edits) {
  const sent = { source: 'file', externalId: '1', sport: 'run', startAt: SUNDAY, elapsedS: endS };
  return reportOf([normalCopy({ ...sent, ...fields })], basis, edits);
}

const bestsOf = ({ bestEfforts }) =>
  Object.fromEntries(bestEfforts.map(({ distanceM, durationS }) => [distanceM, durationS]));

describe('a best', () => {
  const TOWN = [
    [20, 5],
    [60, 11],
    [30, 0],
    [90, 6.5],
    [80, 13],
    [40, 0],
    [120, 10],
  ];

  test.each([
    ['through town', [[120, 0], ...TOWN], 1],
    ['at once', [[600, 9]], 1],
    [
      'on a motorway',
      [
        [60, 0],
        [600, 30],
      ],
      1,
    ],
    [
      'with a fix every 5 s',
      [
        [60, 0],
        [600, 17],
      ],
      5,
    ],
  ])('owes nothing to a drive home %s, which is offered for trimming', (_, drive, everyS) => {
    const workout = report(northwards([[1900, 2.7], ...drive], everyS));
    expect(bestsOf(workout)).toEqual({ 1000: 370, 5000: 1852 });
    expect(workout.trim.suggestedS).toBe(1900);
  });

  test('doesn’t reach across a bus ride in the middle', () => {
    const workout = report(
      northwards([
        [1000, 3],
        [200, 10],
        [1000, 3],
      ]),
    );
    expect(bestsOf(workout)).toEqual({ 1000: 333 });
    expect(workout.trim.suggestedS).toBeNull();
  });

  test('survives a sprint finish and a noisy phone', () => {
    expect(
      report(
        northwards([
          [1200, 4],
          [30, 7.2],
        ]),
      ).trim.suggestedS,
    ).toBeNull();
    expect(bestsOf(report(inventOuting({ durationS: 3600, noiseM: 4 })))).toHaveProperty('10000');
  });

  test.each([
    [[{ from: 700, to: 745 }], true],
    [[{ from: 700, to: 1000 }], false],
    [[300, 600, 900, 1200].map((from) => ({ from, to: from + 60 })), false],
  ])('over 5 km with the pauses %j stands: %s', (pauses, stands) => {
    const pausedS = (t) =>
      pauses.reduce((total, { from, to }) => total + Math.min(Math.max(t - from, 0), to - from), 0);
    const endS = 1300 + pausedS(Infinity);
    const distance = secondsFrom(0, endS + 1).map((t) => ({ t, value: 4 * (t - pausedS(t)) }));
    expect(5000 in bestsOf(report({ endS, distance, pauses }))).toBe(stands);
  });

  test('is not set on a virtual ride', () => {
    expect(
      report({ sport: 'cycle', isVirtual: true, totals: { distanceM: 41_000 } }).bestEfforts,
    ).toEqual([]);
  });
});

describe('a maximum heart rate', () => {
  const withPeak = (bpm, seconds, everyS = 1) =>
    beating(140, 0, 3600, everyS).map((beat) =>
      beat.t >= 600 && beat.t < 600 + seconds ? { ...beat, bpm } : beat,
    );

  test.each([
    ['a 2 s spike', { heartRate: withPeak(212, 2) }, 140],
    [
      'a spike that the watch also states',
      { heartRate: withPeak(212, 2), totals: { maxHr: 212 } },
      140,
    ],
    ['one wild sample among few', { heartRate: withPeak(212, 1, 60) }, 140],
    ['a peak that lasts', { heartRate: withPeak(188, 20) }, 188],
    [
      'a stated peak between few samples',
      { heartRate: withPeak(160, 1, 60), totals: { maxHr: 171 } },
      171,
    ],
    [
      'a stated peak after the strap died',
      { heartRate: beating(120, 0, 300), totals: { maxHr: 185 } },
      185,
    ],
  ])('with %s', (_, fields, maxHr) => {
    expect(report(fields).maxHr).toBe(maxHr);
  });
});

describe('a ride’s power', () => {
  const ride = (fields, edits) => report({ sport: 'cycle', ...fields }, edits);
  const wattsOver = ({ powerCurve }, seconds) =>
    powerCurve.find(({ durationS }) => durationS === seconds).watts;

  test('weighs surges, and has a curve', () => {
    const power = secondsFrom(0, 3600).map((t) => ({ t, value: t % 600 < 300 ? 300 : 100 }));
    const workout = ride({ power });
    expect(workout).toMatchObject({ avgPowerW: 200, weightedPowerW: 251, load: 240 });
    expect([5, 300, 600, 3600].map((seconds) => wattsOver(workout, seconds))).toEqual([
      300, 300, 200, 200,
    ]);
  });

  test('gets no free rest from a pause, and no coasting from a dead meter', () => {
    const power = [...reading(300, 0, 600), ...reading(300, 1200, 1800)];
    const workout = ride({ power, pauses: [{ from: 600, to: 1200 }] });
    expect([workout.weightedPowerW, wattsOver(workout, 1200)]).toEqual([300, 150]);
  });

  test.each([
    [{ avgPowerW: 300 }, {}, 300],
    [{ avgPowerW: 100 }, { effort: 10, plannedWeight: 3 }, 60],
    [{ avgPowerW: 300, avgHr: 140 }, {}, 120],
  ])('with %j and %j, an hour has a load of %i', (totals, edits, load) => {
    expect(ride({ totals }, edits)).toMatchObject({ load, isLoadEstimated: true });
  });

  test('is not a run’s', () => {
    expect(report({ power: reading(300, 0, 3600) })).toMatchObject({
      avgPowerW: 300,
      powerCurve: null,
      load: 120,
    });
  });
});

test('laps leave pauses out, and fall back on their own totals', () => {
  const laps = [
    { from: 0, to: 400, avgHr: 131 },
    { from: 400, to: 9999, isAutomatic: true },
  ];
  const track = northwards([
    [200, 3],
    [100, 0],
    [100, 3],
    [300, 4],
  ]);
  const workout = report({
    ...track,
    laps,
    pauses: [{ from: 200, to: 300 }],
    heartRate: beating(160, 400, 700),
  });
  expect(workout.laps).toMatchObject([
    { fromS: 0, durationS: 300, distanceM: expect.closeTo(900, -1), avgHr: 131 },
    {
      fromS: 300,
      durationS: 300,
      distanceM: expect.closeTo(1200, -1),
      avgHr: 160,
      isAutomatic: true,
    },
  ]);
});

test.each([6200, 4500])(
  'a treadmill’s 5.4 km, calibrated to %i m, has splits that add up',
  (distanceM) => {
    const distance = secondsFrom(0, 1801).map((t) => ({ t, value: 3 * t }));
    const { splits, timeline } = report({ endS: 1800, distance, totals: { distanceM } });
    expect(splits.metric[0].durationS).toBeCloseTo((1800 * 1000) / distanceM, 0);
    expect(timeline.distance.at(-1)).toBe(distanceM);
  },
);

test('a timeline holds a slow sensor’s value, but not through a dropout', () => {
  const { heartRate } = report({
    endS: 600,
    heartRate: [...beating(140, 0, 200, 20), ...beating(150, 400, 600, 20)],
  }).timeline;
  expect([heartRate.length, heartRate[3], heartRate[60], heartRate[119]]).toEqual([
    120,
    140,
    null,
    150,
  ]);
});

test('40 m in half an hour has no pace', () => {
  expect(speedOf({ distanceM: 40, durationS: 1800 })).toBeNull();
});

test.each([
  [{ distanceM: 5000 }, []],
  [{ distanceM: 50_000 }, ['fast']],
  [{ distanceM: 500 }, ['slow']],
  [{ durationS: 30 * 3600 }, ['long']],
  [{ durationS: 45 }, ['short']],
  [{ avgHr: 240 }, ['heartRate']],
  [{ distanceM: 5000, measuredM: 4960 }, []],
  [{ distanceM: 8000, measuredM: 4960 }, ['unlikeMeasured']],
  [{ sport: 'cycle', distanceM: 15_000 }, []],
])('a typed half-hour run with %j raises the doubts %j', (figures, doubts) => {
  expect(doubtsAbout({ sport: 'run', durationS: 1800, ...figures }, HEART)).toEqual(doubts);
});
