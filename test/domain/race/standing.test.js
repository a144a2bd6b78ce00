// How far ahead of a race plan the athlete is.
import { secondsAhead } from '@passada/domain/guide/progress';

const stretches = [{ toM: 5000, clockS: 1500 }];

test.each([
  ['at the start', 0, 0, 0],
  ['on the way', 2500, 740, 10],
  ['where GPS has run past the finish', 5100, 1530, 0],
])('%s', (_, distanceM, activeS, aheadS) => {
  expect(secondsAhead(stretches, { distanceM, activeS })).toBeCloseTo(aheadS);
});
