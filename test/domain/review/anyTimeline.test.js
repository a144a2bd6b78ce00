import { formatFor } from '@passada/domain/format';
import { reviewOf } from '@passada/domain/review';
import { wordReview } from '@passada/domain/review/wording';
import { textFor } from '@passada/domain/text';
import fc from 'fast-check';

import { everySession } from '../../support/everySession.js';
import { ZONES } from '../../support/review/perform.js';

const TODAY = '2027-03-02';
const words = { t: textFor('pt'), format: formatFor({ language: 'pt', units: 'imperial' }) };

// Release 1.0.0 stored steps without targets.
const untargeted = (session) => ({
  ...session,
  steps: session.steps.map(({ target, ...step }) => step),
});
const sessions = fc.constantFrom(...everySession(), ...everySession().map(untargeted));

const stretches = fc.array(
  fc.record({
    ticks: fc.integer({ min: 1, max: 90 }),
    metres: fc.nat(40),
    altitude: fc.option(fc.nat(90)),
    heartRate: fc.option(fc.integer({ min: 60, max: 210 })),
    power: fc.option(fc.nat(500)),
    step: fc.option(fc.nat(12)),
  }),
  { minLength: 1, maxLength: 16, size: 'max' },
);

function workoutOf(parts, measured, sport) {
  const column = (name) => parts.flatMap((part) => Array(part.ticks).fill(part[name]));
  const kept = (name, values = column(name)) => (measured.includes(name) ? values : null);
  let [distanceM, durationS] = [0, 0];
  const distance = column('metres').map((metres) => (distanceM += metres));
  const laps = parts.map(({ ticks, step }) => {
    durationS += 5 * ticks;
    return { fromS: durationS - 5 * ticks, durationS: 5 * ticks, step, isAutomatic: false };
  });
  const [altitude, heartRate, power] = ['altitude', 'heartRate', 'power'].map((name) => kept(name));
  return {
    ...{ sport, date: TODAY, distanceM, durationS, elapsedS: durationS, basis: { zones: ZONES } },
    laps: kept('laps', laps),
    timeline: { stepS: 5, distance: kept('distance', distance), altitude, heartRate, power },
  };
}

// A review that threw would keep its workout from being stored.
test('any timeline is reviewed against any session, in real numbers and words', () => {
  const measures = fc.subarray(['distance', 'altitude', 'heartRate', 'power', 'laps']);
  const holds = (parts, measured, session) => {
    const workout = workoutOf(parts, measured, session?.sport ?? 'run');
    const review = reviewOf({ workout, session, zones: ZONES });
    expect(JSON.parse(JSON.stringify(review))).toEqual(review);
    const { findings } = wordReview({ review, workout, session, today: TODAY }, words);
    expect(findings.map(({ text }) => text).join()).not.toMatch(/review\.|{{|NaN|∞|undefined/);
  };
  fc.assert(
    fc.property(stretches, measures, fc.oneof(fc.constant(null), sessions, sessions), holds),
    { seed: 1, numRuns: 500 },
  );
});
