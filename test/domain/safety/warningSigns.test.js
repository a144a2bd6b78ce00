// The warning sign detector, on model-labelled phrases.
import { warningSignIn } from '@passada/domain/safety/warningSigns';

import * as heldOut from '../../fixtures/warningPhrases/heldOut.js';
import * as inDoubt from '../../fixtures/warningPhrases/inDoubt.js';
import * as tuning from '../../fixtures/warningPhrases/tuning.js';
import * as unusual from '../../fixtures/warningPhrases/unusual.js';

describe.each(Object.entries({ tuning, unusual, inDoubt, heldOut }))(
  'the %s phrases',
  (_, phrases) => {
    test('every warning sign is caught', () => {
      expect(phrases.WARNING_SIGNS.filter((phrase) => !warningSignIn(phrase))).toEqual([]);
    });

    test('under 5% of the harmless ones raise an alarm', () => {
      expect(phrases.HARMLESS.filter(warningSignIn).length / phrases.HARMLESS.length).toBeLessThan(
        0.05,
      );
    });
  },
);

test.each([
  "I can't run without chest pain",
  'Não consigo correr sem dor no peito',
  "Why doesn't my chest pain go away?",
  'I have pain in my chest up to my jaw',
  'My strap felt tight and I had chest pain',
  'My monitor shows 150/95 and chest pain',
  'não sei se azia ou dor no peito',
  'No chest pain yesterday but today I do have it',
  'no chest pain most days',
  'não sinto dor no peito sempre',
  'pain in my chest day after day',
  'pain under the chest strap',
  'dor no peito de pé',
])('a negation or a look-alike nearby doesn’t cancel "%s"', (text) => {
  expect(warningSignIn(text)).toBe('chest');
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
