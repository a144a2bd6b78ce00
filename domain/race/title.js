// What a race is called: its own name, or else its distance and sport.
import { joinUnit } from '../format/index.js';
import { roundTo } from '../numbers.js';
import { UNITS } from '../units.js';

const NAMED_RUNS_M = { half: 21_097, marathon: 42_195 };
// A distance that was typed as 21.1 km or 26.2 mi is still that race.
const NEAR_M = 150;

export function raceTitle({ name, sport, distanceM }, { t, format }) {
  if (name) return name;
  const isNear = (key) => sport === 'run' && Math.abs(NAMED_RUNS_M[key] - distanceM) <= NEAR_M;
  const key = Object.keys(NAMED_RUNS_M).find(isNear) ?? sport;
  return t(`raceDay.titles.${key}`, { distance: joinUnit(markerAt(distanceM, format)) });
}

/** A place on a course as `{ value, unit }`, with no decimal where it is whole: 5 km, 21.1 km. */
export function markerAt(metres, format) {
  const { fromMetric, symbol } = UNITS[format.units].distance;
  const place = roundTo(fromMetric(metres), 1);
  return { value: format.number(place, Number.isInteger(place) ? 0 : 1), unit: symbol };
}
