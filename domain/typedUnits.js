// Reads a quantity that is typed with its units: '70,5 kg', '1,75 m', '5 ft 9 in' or '1h30'.
import { roundTo } from './numbers.js';
import { UNITS } from './units.js';

const { weight: pound, height: inch, elevation: foot, distance: mile } = UNITS.imperial;

/** For each measure: how a unit is written, its size, and the size of a bare number after it. */
const SPELLINGS = {
  weight: [
    [/^(kgs?|kilos?|quilos?)$/, 1],
    [/^(lbs?|pounds?|libras?)$/, pound.size],
  ],
  height: [
    [/^cm$/, 1],
    [/^(m|met(re|er|ro)s?)$/, 100, 1],
    [/^(ft|feet|['’′])$/, 12 * inch.size, inch.size],
    [/^(in|inches|["”″]|'')$/, inch.size],
  ],
  distance: [
    [/^m$/, 1],
    [/^(kms?|k)$/, 1000],
    [/^(mi|miles?|milhas?)$/, mile.size],
  ],
  elevation: [
    [/^m$/, 1],
    [/^ft$/, foot.size],
  ],
  minutes: [
    [/^(m|mins?|minut[eo]s?)$/, 1],
    [/^(h|hrs?|hours?|horas?)$/, 60, 1],
  ],
  heartRate: [[/^bpm$/, 1]],
  power: [[/^(w|watts?)$/, 1]],
};

const ONE_OR_TWO_PARTS = /^(\d+(?:\.\d+)?) ?([^\d\s.]+)\.?(?: ?(\d+(?:\.\d+)?) ?([^\d\s.]*))?$/;

/** The metric value, or NaN. A second part must be less than one of the first, unlike 5 ft 15 in. */
export function readWithUnits(text, measure) {
  const parts = ONE_OR_TWO_PARTS.exec(text.toLowerCase().replace(/\s+/g, ' '));
  if (parts === null) return NaN;
  const [, count, unit, restCount = null, restUnit] = parts;
  const sizesOf = (word) =>
    SPELLINGS[measure]?.find(([spelling]) => spelling.test(word))?.slice(1) ?? [NaN];

  const [size, bareSize = NaN] = sizesOf(unit);
  const rest = restCount === null ? 0 : restCount * (restUnit ? sizesOf(restUnit)[0] : bareSize);
  return rest < size ? roundTo(count * size + rest, 3) : NaN;
}
