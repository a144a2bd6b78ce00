// Pace alerts are rarely wrong and rarely missed. The bench does this at length.
import { sum } from '@passada/domain/numbers';

import { inventedErrors, ROUTES, trial } from './runner.js';

const TRIALS = 20;
const JUMP_DEGREES = 18 / 111_000;

// Three seconds in every 200 land 18 m off, which is too near for the track to refuse.
const withJumps = (errors) =>
  errors.map((error, t) => (t % 200 < 3 ? { ...error, lat: error.lat + JUMP_DEGREES } : error));

test.each([
  ['drifts', inventedErrors],
  ['drifts and jumps', (seed) => withJumps(inventedErrors(seed))],
])('with a GPS that %s, only a runner who is off target is told so', (_, errorsOf) => {
  const trials = Array.from({ length: TRIALS }, (_, at) =>
    trial(at + 1, { route: ROUTES.roads, errors: [errorsOf(at + 1)] }),
  );
  const shareOf = (name) => sum(trials, (one) => Number(one[name])) / TRIALS;
  expect(shareOf('falseAlerts')).toBeLessThanOrEqual(0.1);
  expect(shareOf('isToldFromTheStart')).toBeGreaterThanOrEqual(0.9);
  expect(shareOf('isToldMidway')).toBeGreaterThanOrEqual(0.9);
});
