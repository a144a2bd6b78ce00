// Sets each kind's latest value against the athlete's normal, and spots a poor night.
import { addDays, datesFrom } from '../calendar.js';
import { median, roundTo } from '../numbers.js';
import { seriesOf } from './days.js';
import { READING_KINDS } from './kinds.js';

const NORMAL = { days: 28, needs: 7 };
const TREND_DAYS = 14;
const USUAL_SLEEP_WITHIN_MIN = 10;

/** For each sign of a poor night, how far past its threshold a value is. */
const POOR_NIGHT = {
  hrv: ({ value, normal }) => normal * 0.8 - value,
  restHr: ({ value, normal }) => value - (normal + 5),
  sleep: ({ value, normal }) => normal - 90 - value,
};
const SIGNS_NEEDED = 2;

export const POOR_NIGHT_KINDS = Object.keys(POOR_NIGHT);

export const normalStart = (date) => addDays(date, 1 - NORMAL.days);

/** The medians of the 28 days that end on `date`, or how many days are still `needed` for them. */
export function normalOn(series, date) {
  const start = normalStart(date);
  const days = series.filter((day) => day.date >= start && day.date <= date);
  const needed = Math.max(0, NORMAL.needs - days.length);
  const medianOf = (field) =>
    needed || days[0][field] === null ? null : roundTo(median(days.map((day) => day[field])), 3);
  return { normal: medianOf('value'), normal2: medianOf('value2'), needed };
}

function cardOf(series, today) {
  const latest = series.at(-1);
  const values = new Map(series.map(({ date, value }) => [date, value]));
  const trendDates = datesFrom(addDays(today, 1 - TREND_DAYS), TREND_DAYS);
  const trend = trendDates.map((date) => values.get(date) ?? null);
  return { ...latest, ...normalOn(series, today), trend };
}

/** A card for each kind that has any day, by kind. */
export function cardsOf(days, today) {
  const cards = READING_KINDS.map((kind) => seriesOf(days, kind))
    .filter((series) => series.length)
    .map((series) => cardOf(series, today));
  return Object.fromEntries(cards.map((card) => [card.kind, card]));
}

/** 'more', 'less' or 'usual' against the normal. Null while there is none, and for a nap. */
export function sleepAgainstNormal({ value, normal, night }) {
  if (!normal || night?.isNap) return null;
  if (Math.abs(value - normal) < USUAL_SLEEP_WITHIN_MIN) return 'usual';
  return value > normal ? 'more' : 'less';
}

/** The readings that made last night a poor one. Empty when it wasn't. */
export function poorNightSigns(cards, today) {
  const signs = POOR_NIGHT_KINDS.map((kind) => cards[kind])
    .filter((card) => card?.date === today && card.normal !== null && !card.night?.isNap)
    .filter((card) => roundTo(POOR_NIGHT[card.kind](card), 6) >= 0)
    .map(({ kind, value, normal }) => ({ kind, value, normal }));
  return signs.length >= SIGNS_NEEDED ? signs : [];
}
