// The figures of a single workout.
import { sum } from '@passada/domain/numbers';
import { normalCopy } from '@passada/domain/workouts/copy';
import { packWorkout, unpackWorkout } from '@passada/domain/workouts/packing';
import { reportOf } from '@passada/domain/workouts/report';
import { zonesFor } from '@passada/domain/zones';

import { inventOuting } from '../../dev/samples/outing.js';

// Zones start at 120, 134, 148, 162 and 176.
const basis = { zones: zonesFor({ maxHr: 190, restHr: 50 }), weightKg: 70, utcOffsetMin: 0 };

function report(fields, edits) {
  const sent = { source: 'file', externalId: '1', sport: 'run', startAt: '2027-01-03T10:00Z' };
  return reportOf([normalCopy({ ...sent, elapsedS: 1800, ...fields })], basis, edits);
}

const times = (from, to, everyS = 1) =>
  Array.from({ length: Math.ceil((to - from) / everyS) }, (_, index) => from + index * everyS);
const beating = (bpm, ...span) => times(...span).map((t) => ({ t, bpm }));

describe('heart rate', () => {
  test('load is minutes in each zone times its number', () => {
    const heartRate = [
      ...beating(100, 0, 600),
      ...beating(150, 600, 1200),
      ...beating(200, 1200, 1800),
    ];
    expect(report({ heartRate })).toMatchObject({
      zoneSeconds: [600, 0, 600, 0, 600],
      load: 90,
      isLoadEstimated: false,
      avgHr: 150,
      maxHr: 200,
    });
  });

  test('overlapping pauses are left out of the time once, and so are their beats', () => {
    const heartRate = [
      ...beating(140, 0, 601),
      ...beating(90, 601, 900),
      ...beating(140, 900, 1800),
    ];
    const pauses = [
      { from: 700, to: 900 },
      { from: 600, to: 800 },
    ];
    expect(report({ heartRate, pauses })).toMatchObject({
      durationS: 1500,
      avgHr: 140,
      zoneSeconds: [0, 1500, 0, 0, 0],
    });
  });

  test('the last value is not held through a dropout, whose load is estimated', () => {
    const heartRate = [...beating(140, 0, 599), { t: 599, bpm: 185 }, ...beating(140, 780, 1800)];
    const workout = report({ heartRate });
    expect(workout).toMatchObject({ zoneSeconds: [0, 1619, 0, 0, 1], isLoadEstimated: true });
    expect(workout.load).toBeCloseTo(60, 0);
    expect(workout.series.heartRate.values).toContain(null);
  });

  test.each([8, 60])('a sample every %i s gives full zones', (everyS) => {
    const workout = report({ heartRate: beating(150, 0, 1800, everyS) });
    expect(workout.zoneSeconds).toEqual([0, 0, 1800, 0, 0]);
    expect(workout.series.heartRate.values).not.toContain(null);
  });

  test.each([
    [{ totals: { avgHr: 150 } }, { effort: 10, plannedWeight: 2.5 }, 90],
    [{}, { effort: 10, plannedWeight: 2.5 }, 150],
    [{}, { plannedWeight: 2.5 }, 75],
    [{ sport: 'other' }, {}, 60],
    [{ sport: 'walk' }, {}, 30],
    [{ sport: 'strength' }, { effort: 10 }, 0],
  ])('with no samples, %j and %j give a load of %i', (fields, edits, load) => {
    expect(report(fields, edits)).toMatchObject({ load, zoneSeconds: null, maxHr: null });
  });
});

describe('distance', () => {
  // 2.5 m/s, with one kilometre at 4 m/s that starts in the middle of a split.
  const distance = times(0, 1801, 10).map((t) => ({
    t,
    value: 2.5 * t + 1.5 * Math.min(Math.max(t - 600, 0), 250),
  }));

  test('a treadmill gives splits and bests, and no route', () => {
    const workout = report({ distance });
    expect(workout).toMatchObject({ distanceM: 4875, route: null, ascentM: null });
    expect(workout.splits.metric.map((split) => split.durationS)).toEqual([
      400, 325, 325, 400, 350,
    ]);
    expect(sum(workout.splits.imperial, (split) => split.distanceM)).toBeCloseTo(4875, 0);
    expect(workout.bestEfforts).toEqual([{ distanceM: 1000, durationS: 250 }]);
  });

  test('a stated distance counts where it is sane, and otherwise the track does', () => {
    const { points, trueDistanceM } = inventOuting();
    expect(report({ points, totals: { distanceM: 5500 } }).distanceM).toBe(5500);
    for (const distanceM of [0, 17, 900_000]) {
      expect(report({ points, totals: { distanceM } }).distanceM / trueDistanceM).toBeCloseTo(1, 1);
    }
  });

  test('a pause breaks the route', () => {
    const { route } = report({ ...inventOuting(), pauses: [{ from: 600, to: 900 }] });
    expect([route.type, route.coordinates.length]).toEqual(['MultiLineString', 2]);
  });

  test('a route is drawn with few points where it is straight, and keeps its turning point', () => {
    const points = times(0, 1801).map((t) => ({
      t,
      lat: 10 + 0.00003 * Math.min(t, 1800 - t),
      lon: 20,
    }));
    const { coordinates } = report({ points }).route;
    expect(coordinates.length).toBeLessThan(100);
    expect(Math.max(...coordinates.map(([, lat]) => lat))).toBeCloseTo(10.027, 4);
    expect([coordinates[0], coordinates.at(-1)].flat()).toEqual([20, 10, 20, 10]);
  });

  test('a ride that was saved as a run sets no best', () => {
    expect(report({ totals: { distanceM: 15_000 } }).bestEfforts).toEqual([]);
  });
});

test.each([
  [131, 1800, 70],
  [74, 1800, 74],
  [131, 300, 131],
])('a stated cadence of %i, with %i s of samples at 70, shows as %i', (stated, sampledS, shown) => {
  const cadence = times(0, sampledS).map((t) => ({ t, value: 70 }));
  expect(report({ sport: 'cycle', cadence, totals: { cadence: stated } }).cadence).toBe(shown);
});

test('calories are estimated only where there is more than time to go by', () => {
  expect(report({ totals: { distanceM: 5000 } })).toMatchObject({
    calories: 350,
    areCaloriesEstimated: true,
  });
  expect(report({})).toMatchObject({ calories: null, areCaloriesEstimated: false });
});

test('packed samples read back the same', () => {
  const outing = inventOuting({ durationS: 300, noiseM: 3 });
  outing.points[7].alt = null;
  expect(unpackWorkout(packWorkout(outing))).toEqual(outing);
});
