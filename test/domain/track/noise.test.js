// What a phone's GPS does on real outings, under each kind of error and many seeds.
import { analyseTrack } from '@passada/domain/track/analyseTrack';
import { Track } from '@passada/domain/track/track';
import { getDistance } from 'geolib';

import { NOISES, outing, shift, START, withNoise } from './outings.js';

const SEEDS = Array.from({ length: 10 }, (_, index) => index + 1);
const RUN = { seconds: 600, speedMps: 3 };
const STAND = { seconds: 600, speedMps: 0 };

const measure = (points, rest) => analyseTrack({ sport: 'run', points, ...rest });

function readAfterEach(fixes) {
  const track = new Track({ sport: 'run' });
  return fixes.map((fix) => {
    track.add(fix);
    return track.read();
  });
}

function expectWithin(value, expected, tolerance) {
  expect(value).toBeGreaterThanOrEqual(expected - tolerance);
  expect(value).toBeLessThanOrEqual(expected + tolerance);
}

describe.each(Object.entries(NOISES))('with %s noise', (_, noise) => {
  function recordings(...legs) {
    const fixes = outing(...legs);
    return SEEDS.map((seed) => withNoise(fixes, noise, seed));
  }

  test("an hour's walk at 1.4 m/s is 5.04 km", () => {
    for (const fixes of recordings({ seconds: 3600, speedMps: 1.4 })) {
      expectWithin(measure(fixes, { sport: 'walk' }).distanceM, 5040, 50);
    }
  });

  test('laps of a running track keep their length', () => {
    const straight = { seconds: 21, speedMps: 4 };
    const bend = { seconds: 29, speedMps: 4, turnPerS: Math.PI / 29 };
    for (const fixes of recordings(...Array(10).fill([straight, bend]).flat())) {
      expectWithin(measure(fixes).distanceM, 2000, 40);
    }
  });

  test('ten minutes at a crossing add under 30 m', () => {
    const approach = { seconds: 60, speedMps: 3 };
    for (const fixes of recordings(approach, STAND, approach)) {
      expectWithin(measure(fixes).distanceM, 360, 30);
    }
  });

  test('ten minutes without setting off show under 30 m', () => {
    for (const fixes of recordings(STAND)) {
      expect(readAfterEach(fixes).at(-1).distanceM).toBeLessThan(30);
      expect(measure(fixes).distanceM).toBeLessThan(30);
    }
  });

  test.each([
    ['at 0,0', (fix) => ({ ...fix, lat: 0, lon: 0 })],
    ['300 m off', (fix) => shift(fix, { eastM: -300 })],
  ])('a fix %s is ignored, be it the first, the last or between', (_, mislay) => {
    const isWild = ({ t }) => t % 300 === 0;
    for (const fixes of recordings(RUN)) {
      const withWild = fixes.map((fix) => (isWild(fix) ? mislay(fix) : fix));
      const without = fixes.filter((fix) => !isWild(fix));
      expect(measure(withWild).path).toEqual(measure(without).path);
    }
  });

  test.each([3, 60])("%i first fixes from yesterday's place are ignored", (seconds) => {
    for (const fixes of recordings({ seconds, speedMps: 0 }, RUN)) {
      const { distanceM, path } = measure(
        fixes.map((fix) => (fix.t < seconds ? shift(fix, { northM: 7000 }) : fix)),
      );
      expectWithin(distanceM, 1800, 30);
      expect(getDistance(path[0], START)).toBeLessThan(20);
    }
  });

  test('two minutes in a straight tunnel count', () => {
    for (const fixes of recordings(RUN)) {
      const { distanceM, path } = measure(fixes.filter(({ t }) => t <= 200 || t >= 320));
      expectWithin(distanceM, 1800, 30);
      expect(path.filter((point) => point.startsSegment)).toHaveLength(1);
    }
  });

  test('a bus ride during a pause does not count', () => {
    const bus = { seconds: 250, speedMps: 8, grade: 0.05 };
    for (const fixes of recordings(RUN, bus, RUN)) {
      const { distanceM, ascentM, path } = measure(fixes, { pauses: [{ from: 600, to: 850 }] });
      expectWithin(distanceM, 3600, 50);
      expect(ascentM).toBeLessThan(20);
      expect(path.filter((point) => point.startsSegment).map(({ t }) => t)).toEqual([0, 850]);
    }
  });

  test('a flat 10 km has under 3 m of ascent a kilometre', () => {
    for (const fixes of recordings({ seconds: 3333, speedMps: 3 })) {
      expect(measure(fixes).ascentM).toBeLessThan(30);
    }
  });

  test('two hills of 90 m are both counted', () => {
    const hill = [0.05, -0.05].map((grade) => ({ ...RUN, grade }));
    for (const fixes of recordings(...hill, ...hill)) {
      expectWithin(measure(fixes).ascentM, 180, 18);
    }
  });

  test.each([240, 300, 360])('a steady %i s/km reads within 10 s/km once settled', (paceS) => {
    for (const fixes of recordings({ seconds: 900, speedMps: 1000 / paceS })) {
      const settled = readAfterEach(fixes).slice(120);
      const errorsS = settled.map(({ speedMps }) => Math.abs(1000 / speedMps - paceS));
      expect(Math.max(...errorsS)).toBeLessThanOrEqual(10);
    }
  });

  test('the live speed follows an interval within 40 s', () => {
    for (const fixes of recordings(RUN, { seconds: 40, speedMps: 4.5 })) {
      expectWithin(readAfterEach(fixes).at(-1).speedMps, 4.5, 0.45);
    }
  });

  test.each([1.4, 3])('at %f m/s, stopping and setting off are noticed', (speedMps) => {
    const moving = { seconds: 120, speedMps };
    for (const fixes of recordings(moving, { seconds: 120, speedMps: 0 }, moving)) {
      const stills = readAfterEach(fixes).map(({ isStill }) => isStill);
      expect(stills.slice(20, 120)).not.toContain(true);
      expect(stills.slice(145, 240)).not.toContain(false);
      expect(stills.slice(260)).not.toContain(true);
    }
  });
});
