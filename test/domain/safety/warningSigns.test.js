// The warning sign detector, on the phrases that it was tuned with.
import { warningSignIn } from '@passada/domain/safety/warningSigns';

import * as tuning from '../../fixtures/warningPhrases/tuning.js';
import * as unusual from '../../fixtures/warningPhrases/unusual.js';

describe.each(Object.entries({ tuning, unusual }))('the %s phrases', (_, phrases) => {
  test('every warning sign is caught', () => {
    expect(phrases.WARNING_SIGNS.filter((phrase) => !warningSignIn(phrase))).toEqual([]);
  });

  test('nothing harmless raises an alarm', () => {
    expect(phrases.HARMLESS.filter(warningSignIn)).toEqual([]);
  });
});

test.each([
  ['my chset feels tihgt', 'chest'],
  ['desmaiei', 'fainting'],
  ['short of breath in bed', 'breathing'],
  ['coração descompassado', 'heartbeat'],
  ['my speech is slurred', 'stroke'],
  ['18 por 11', 'pressure'],
  ['bp 180/80', 'pressure'],
  ['bp 150/110', 'pressure'],
  ['bp 179/109', null],
  ['', null],
])('"%s" is read as %s', (text, sign) => {
  expect(warningSignIn(text)).toBe(sign);
});
