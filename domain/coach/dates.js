// The days and periods that a message names, in English or Portuguese.
import { addDays, weekdayOf, weekStartOf } from '../calendar.js';
import { anyOf } from './phrases.js';

const NEARBY_DAYS = [
  [-2, anyOf`day before yesterday, anteontem`],
  [-1, anyOf`(?<!before )yesterdays?, ontem`],
  [0, anyOf`todays?, tonight, this (morning|afternoon|evening), hoje, hj`],
  [1, anyOf`(?<!after )tom+or+ows?, (?<!depois de )amanha`],
  [2, anyOf`day after tomorrow, depois de amanha`],
];
const WEEKEND = anyOf`weekend, (fim|final) de semana, fds`;
const WEEKDAY_NAMES = [
  anyOf`mondays?, segunda(?! (metade|parte|vez))`,
  anyOf`tuesdays?, terca`,
  anyOf`wednesdays?, quarta`,
  anyOf`thursdays?, quinta`,
  anyOf`fridays?, sexta`,
  anyOf`saturdays?, sabado, ${WEEKEND}`,
  anyOf`sundays?, domingo, ${WEEKEND}`,
];

/** Of `[value, phrases]` pairs, the values whose phrases occur, in the order in which they do. */
const named = (words, pairs) =>
  pairs
    .map(([value, phrases]) => ({ value, at: words.search(phrases) }))
    .filter(({ at }) => at >= 0)
    .sort((a, b) => a.at - b.at)
    .map(({ value }) => value);

/** A weekday's name means its first date on or after `weekFrom`. */
export function datesIn(words, today, weekFrom) {
  const dateOf = (weekday) => addDays(weekFrom, (weekday - weekdayOf(weekFrom) + 7) % 7);
  const dates = named(words, [
    ...NEARBY_DAYS.map(([days, phrases]) => [addDays(today, days), phrases]),
    ...WEEKDAY_NAMES.map((phrases, weekday) => [dateOf(weekday), phrases]),
  ]);
  return [...new Set(dates)];
}

const PERIODS = [
  { startOf: weekStartOf, en: anyOf`weeks?`, pt: anyOf`semana` },
  { startOf: (date) => `${date.slice(0, 7)}-01`, en: anyOf`months?`, pt: anyOf`mes` },
  { startOf: (date) => `${date.slice(0, 4)}-01-01`, en: anyOf`years?`, pt: anyOf`ano` },
].map(({ startOf, en, pt }) => ({
  startOf,
  current: anyOf`this ${en}, [nd]?es[st][ae] ${pt}`,
  previous: anyOf`(last|previous|past) ${en}, ${pt} (passad[oa]|anterior), ultim[oa] ${pt}`,
}));

/** Each as `{ from, to }`, both included. */
export const periodsIn = (words, today) =>
  named(
    words,
    PERIODS.flatMap(({ startOf, current, previous }) => {
      const lastEnd = addDays(startOf(today), -1);
      return [
        [{ from: startOf(today), to: today }, current],
        [{ from: startOf(lastEnd), to: lastEnd }, previous],
      ];
    }),
  );
