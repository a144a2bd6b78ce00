// The one set of formatters behind every screen, cue, notification and coach reply.
import { LANGUAGE_TAGS, textFor } from '../text/index.js';
import { createDateFormats } from './dates.js';
import { createMeasures } from './measures.js';

const formats = new Map();

export const capitalise = (text) => text.charAt(0).toUpperCase() + text.slice(1);

export const joinUnit = ({ value, unit }) =>
  unit && unit !== '%' ? `${value} ${unit}` : value + unit;

function createNumberFormat(language) {
  const byDecimals = [];
  return (value, decimals = 0) => {
    byDecimals[decimals] ??= new Intl.NumberFormat(LANGUAGE_TAGS[language], {
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
    // Intl would write a tiny negative value as "-0".
    return byDecimals[decimals].format(Math.abs(value) < 0.5 / 10 ** decimals ? 0 : value);
  };
}

function createFormat(language, units) {
  const t = textFor(language);
  const number = createNumberFormat(language);
  const parts = createMeasures({ units, number, t });
  const texts = Object.entries(parts).map(([name, measure]) => [
    name,
    (...values) => joinUnit(measure(...values)),
  ]);
  const dates = createDateFormats({ language, t });
  return { language, units, number, parts, ...Object.fromEntries(texts), ...dates };
}

/**
 * `format.distance(7210)` gives '7.21 km', and `format.parts.distance(7210)` its value and unit
 * apart. Inputs are metric: metres, seconds, metres per second, kilograms, degrees Celsius.
 */
export function formatFor({ language, units }) {
  const key = `${language}/${units}`;
  if (!formats.has(key)) formats.set(key, createFormat(language, units));
  return formats.get(key);
}
