import sharedEnglish from '../../domain/text/en';
import sharedPortuguese from '../../domain/text/pt';
import screensEnglish from '../../src/data/en';
import screensPortuguese from '../../src/data/pt';

const entriesOf = (catalogue, prefix = '') =>
  Object.entries(catalogue).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : entriesOf(value, `${prefix}${key}.`),
  );

const [english, portuguese] = [
  [...sharedEnglish, ...screensEnglish],
  [...sharedPortuguese, ...screensPortuguese],
].map((catalogues) => catalogues.flatMap((catalogue) => entriesOf(catalogue)));

test('both languages have the same texts, with the same placeholders', () => {
  const outline = (entries) =>
    Object.fromEntries(
      entries.map(([key, text]) => [key, [...new Set(text.match(/{{\w+/g))].sort()]),
    );
  expect(outline(portuguese)).toEqual(outline(english));
});

test('no two catalogues define the same text', () => {
  const keys = english.map(([key]) => key);
  expect(keys.filter((key, position) => keys.indexOf(key) !== position)).toEqual([]);
});
