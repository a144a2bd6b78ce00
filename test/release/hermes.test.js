// Lint refuses, in code that ships to the phone, what Node runs and Hermes doesn't.
import { Linter } from 'eslint';

import config from '../../eslint.config.js';

const { files, rules } = config.find((part) => part.files?.includes('app/**'));
const problemsIn = (code) => new Linter().verify(code, { rules }).map(({ message }) => message);

test('the rules cover all that is bundled', () => {
  expect(files).toEqual(['app/**', 'src/**', 'domain/**']);
});

test.each([
  'laps.toSorted()',
  'Object.groupBy(laps, kindOf)',
  'Array.fromAsync(laps)',
  'laps.values().map(kindOf)',
  'text.matchAll(/a/g).toArray()',
  'Iterator.from(laps)',
  '/[a]/v',
  'new RegExp(source, "gv")',
  String.raw`/[^\P{L}a]/u`,
  'crypto.randomUUID()',
  'globalThis.crypto',
  'new Intl.PluralRules("pt")',
])('%s is refused', (code) => {
  expect(problemsIn(code)).toEqual([expect.stringContaining('Hermes')]);
});

test.each([
  'Object.values(laps).map(kindOf)',
  '[...laps.values()].map(kindOf)',
  'new Intl.NumberFormat("pt")',
  String.raw`/[^\p{L}]/u`,
])('%s is allowed', (code) => {
  expect(problemsIn(code)).toEqual([]);
});
