import { EVENTS } from '../../server/core/events.js';
import { features } from '../../server/features.js';

test('every listed event has a listener, and every listener a listed event', () => {
  const heard = features.flatMap((feature) => Object.keys(feature.on ?? {}));
  expect(new Set(heard)).toEqual(new Set(EVENTS));
});
