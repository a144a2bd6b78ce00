import { readTypedNumber } from '@passada/domain/fields';

test.each([
  ['70,5 kg', 'weight', 70.5],
  [' 70.5Kg ', 'weight', 70.5],
  ['160 lbs', 'weight', 72.575],
  ['1,75 m', 'height', 175],
  ['1m75', 'height', 175],
  ['175\u00a0cm', 'height', 175],
  ['5 ft 9 in', 'height', 175.26],
  ['5’9”', 'height', 175.26],
  ['1h30', 'minutes', 90],
  ['45 min.', 'minutes', 45],
  ['21,1 km', 'distance', 21_100],
  ['250 W', 'power', 250],
  ['5 ft 15 in', 'height', NaN],
  ['70 cm', 'weight', NaN],
  ['70 kg 5', 'weight', NaN],
  ['70 kg', undefined, NaN],
])('%j as %s is %d', (typed, measure, value) => {
  expect(readTypedNumber(typed, measure)).toBe(value);
});
