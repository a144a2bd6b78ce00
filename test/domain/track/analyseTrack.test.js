// Whole recordings and files, as devices really write them.
import { analyseTrack } from '@passada/domain/track/analyseTrack';
import { Track } from '@passada/domain/track/track';
import fc from 'fast-check';
import { getPreciseDistance } from 'geolib';

import { NOISES, outing, shift, withNoise } from './outings.js';

const RUN = outing({ seconds: 600, speedMps: 3 });

const measure = (points, rest) => analyseTrack({ sport: 'run', points, ...rest });
const during = (from, to, alter) => (fix) => (fix.t >= from && fix.t < to ? alter(fix) : fix);

describe('distance', () => {
  test('a clean walk is exact, although each step is under a metre and a half', () => {
    const walk = outing({ seconds: 3600, speedMps: 1.4 });
    expect(measure(walk, { sport: 'walk' }).distanceM).toBeCloseTo(5040, 0);
  });

  test.each([0, 1, 2, 5])('a recording of %i s is measured to its end', (seconds) => {
    expect(measure(outing({ seconds, speedMps: 3 })).distanceM).toBeCloseTo(seconds * 3, 1);
  });

  test('with no usable fix there is nothing', () => {
    const points = [{ t: 0 }, { t: 1, lat: null, lon: null }, { t: 2, lat: 91, lon: 8 }];
    expect(measure(points)).toEqual({ distanceM: 0, ascentM: null, path: [] });
  });

  test.each([
    [30, 1800],
    [30.1, 0],
    [0, 0],
    [-1, 0],
  ])('fixes that claim an accuracy of %f m give %i m', (accuracy, metres) => {
    expect(measure(RUN.map((fix) => ({ ...fix, accuracy }))).distanceM).toBeCloseTo(metres, 0);
  });

  test.each([8, 60])('a file with only a position every %i s is measured in full', (seconds) => {
    const points = RUN.filter(({ t }) => t % seconds === 0);
    const { distanceM, ascentM } = measure(points.map(({ t, lat, lon }) => ({ t, lat, lon })));
    expect(distanceM).toBeCloseTo(1800, 0);
    expect(ascentM).toBeNull();
  });

  test('order and repeats change nothing', () => {
    const fixes = withNoise(RUN, NOISES.mixed, 1);
    expect(measure([...fixes, ...fixes.slice(100, 200)].reverse())).toEqual(measure(fixes));
  });

  test('pauses may overlap and come in any order', () => {
    const pauses = [
      { from: 400, to: 450 },
      { from: 100, to: 300 },
      { from: 150, to: 200 },
    ];
    expect(measure(RUN, { pauses }).distanceM).toBeCloseTo(1050, 0);
  });

  test('ten seconds of fixes reflected 60 m aside are ignored', () => {
    const points = RUN.map(during(300, 310, (fix) => shift(fix, { northM: 60 })));
    expect(measure(points).distanceM).toBeCloseTo(1800, 0);
  });

  test('a wild fix at the mouth of a tunnel is ignored', () => {
    const points = RUN.filter(({ t }) => t <= 200 || t >= 320);
    const withWild = points.map(during(320, 321, (fix) => shift(fix, { northM: 300 })));
    expect(measure(withWild).distanceM).toBeCloseTo(1800, 0);
  });

  test('a leap that lasts is not counted, and the track on both sides is', () => {
    const points = RUN.map(during(300, Infinity, (fix) => shift(fix, { northM: 5000 })));
    const { distanceM, path } = measure(points);
    expect(Math.abs(distanceM - 1797)).toBeLessThan(1);
    expect(path.filter((point) => point.startsSegment).map(({ t }) => t)).toEqual([0, 300]);
  });

  test('a descent at 90 km/h and a climb at 1 km/h both count', () => {
    const descent = outing({ seconds: 100, speedMps: 25 });
    const climb = outing({ seconds: 1000, speedMps: 0.28 }, { seconds: 20, speedMps: 1 });
    expect(measure(descent, { sport: 'cycle' }).distanceM).toBeCloseTo(2500, 0);
    expect(measure(climb, { sport: 'walk' }).distanceM).toBeCloseTo(300, 0);
  });

  test.each([
    ['the date line', -16.8, 179.995],
    ['Svalbard', 78.2, 15.6],
  ])('a run across %s agrees with the geodesic', (_, lat, lon) => {
    const points = RUN.map(({ t }) => ({
      t,
      lat: lat + t * 2e-5,
      lon: ((lon + t * 2e-5 + 180) % 360) - 180,
    }));
    const geodesicM = getPreciseDistance(points[0], points.at(-1), 0.01);
    expect(measure(points).distanceM).toBeCloseTo(geodesicM, 0);
  });
});

describe('ascent', () => {
  test('a steady altimeter shows hills of 6 m', () => {
    const hill = [0.02, -0.02].map((grade) => ({ seconds: 100, speedMps: 3, grade }));
    expect(measure(outing(...hill, ...hill, ...hill)).ascentM).toBeCloseTo(18, 0);
  });

  test.each([
    ['drops to zero for a few fixes', during(300, 305, (fix) => ({ ...fix, alt: 0 }))],
    ['is zero for the first minute', during(0, 60, (fix) => ({ ...fix, alt: 0 }))],
    ['is missing for a while', during(100, 200, (fix) => ({ ...fix, alt: null }))],
    ['is set right by 80 m', during(300, Infinity, (fix) => ({ ...fix, alt: fix.alt + 80 }))],
  ])('an altitude that %s is no climb', (_, alter) => {
    expect(measure(RUN.map(alter)).ascentM).toBe(0);
  });
});

describe('the live track', () => {
  test('knows nothing before the first fix, then keeps up with each', () => {
    const track = new Track({ sport: 'run' });
    expect(track.read()).toMatchObject({ distanceM: 0, speedMps: null, position: null });
    for (const { t, lat, lon } of RUN.slice(0, 30)) {
      track.add({ t, lat, lon });
      expect(track.read().position).toEqual({ t, lat, lon });
      expect(track.read().distanceM).toBeCloseTo(t * 3, 1);
    }
    expect(track.read().speedMps).toBeCloseTo(3, 2);
  });

  test('ends with the same figures as the whole recording', () => {
    const fixes = withNoise(outing({ seconds: 600, speedMps: 3, grade: 0.04 }), NOISES.mixed, 1);
    const track = new Track({ sport: 'run' });
    for (const segment of [fixes.slice(0, 201), fixes.slice(260)]) {
      segment.forEach((fix) => track.add(fix));
      track.endSegment();
    }
    const { distanceM, ascentM } = track.read();
    const whole = measure(fixes, { pauses: [{ from: 200, to: 260 }] });
    expect({ distanceM, ascentM, path: track.path }).toEqual(whole);
  });

  test('keeps its figures finite and its path in order, whatever it is given', () => {
    const degrees = fc.oneof(
      { arbitrary: fc.integer({ min: 0, max: 40 }).map((step) => 10 + step * 1e-5), weight: 9 },
      { arbitrary: fc.constantFrom(90, -90, 180, -180, 0, 10.5, NaN), weight: 1 },
    );
    const fix = fc.record({
      t: fc.integer({ min: 0, max: 600 }).map((quarters) => quarters / 4),
      lat: degrees,
      lon: degrees,
      alt: fc.option(fc.integer({ min: -20, max: 20 })),
    });
    const property = fc.property(fc.array(fix, { maxLength: 120, size: 'max' }), (fixes) => {
      const track = new Track({ sport: 'cycle' });
      const figures = fixes
        .sort((a, b) => a.t - b.t)
        .flatMap((one) => {
          track.add(one);
          const { distanceM, ascentM, speedMps } = track.read();
          return [distanceM, ascentM ?? 0, speedMps ?? 0];
        });
      track.endSegment();
      const isAfter = (point, before) => point.t > before.t && point.distanceM >= before.distanceM;
      expect(figures.filter((figure) => !(figure >= 0 && figure < Infinity))).toEqual([]);
      expect(track.path.slice(1).filter((point, i) => !isAfter(point, track.path[i]))).toEqual([]);
    });
    fc.assert(property, { seed: 4, numRuns: 200 });
  });
});
