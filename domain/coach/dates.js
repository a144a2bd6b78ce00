// The days and periods that a message names, in English or Portuguese.
import { addDays, isPlainDate, weekdayOf, weekStartOf } from '../calendar.js';
import { withDigits } from './numberWords.js';
import { anyOf, mentions } from './phrases.js';

const NEARBY_DAYS = [
  [-2, anyOf`day before yesterday, night before last, anteontem`],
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
const WEEKDAY = anyOf`(mon|tues|wednes|thurs|fri|satur|sun)day, (segunda|terca|quarta|quinta|sexta)( feira)?, sabado, domingo, ${WEEKEND}`;
const NEXT_WEEK = anyOf`next week, (?<!fim de |final de )semana que vem, proxima semana`;

/** Phrases that say where a weekday's name is counted from. */
const COUNTED_FROM = [
  [NEXT_WEEK, (today) => addDays(weekStartOf(today), 7)],
  [
    anyOf`last week, (?<!fim de |final de )semana passada`,
    (today) => addDays(weekStartOf(today), -7),
  ],
  [anyOf`(next|proxim[oa]) ${WEEKDAY}, ${WEEKDAY} que vem`, (today) => addDays(today, 1)],
  [anyOf`(last|ultim[oa]) ${WEEKDAY}, ${WEEKDAY} passad[oa]`, (today) => addDays(today, -7)],
];

// Portuguese shows the past in a verb's ending: "durou" and "treinei", but not "treinarei".
export const LOOKS_BACK = anyOf`
  was, were, did, went, took, last, ran, rode, foi, foram, fiz, fez, tive, teve, deu, corri, passad[oa]
  (?!(est|[svdt])ou)*\\w(ou|aram), (?!sei)*\\w(?<![aei]r)ei`;

const MONTH_NAMES = [
  anyOf`jan(uary|eiro)?`,
  anyOf`feb(ruary)?, fev(ereiro)?`,
  anyOf`mar(ch|co)?`,
  anyOf`a[pb]r(il)?`,
  anyOf`may, maio`,
  anyOf`jun(e|ho)?`,
  anyOf`jul(y|ho)?`,
  anyOf`aug(ust)?, agosto`,
  anyOf`sep(t|tember)?, setembro`,
  anyOf`oct(ober)?, outubro`,
  anyOf`nov(ember|embro)?`,
  anyOf`dec(ember)?, dezembro`,
];
const MONTHS = MONTH_NAMES.map((name, at) => ({
  number: String(at + 1).padStart(2, '0'),
  oneDay: anyOf`\\d\\d?(st|nd|rd|th|o)? (of |de )?${name}, ${name} (the )?\\d\\d?(st|nd|rd|th)?`,
  whole: anyOf`(in|during|for|with|to|and|compare|em|com|e|mes de) ${name}(?! \\d\\d?\\b)`,
}));

// Nothing is planned further ahead, so a later day of the year means last year's.
const PLANNED_DAYS = 14;

function latestWith(monthDay, limit) {
  const year = Number(limit.slice(0, 4));
  return `${monthDay <= limit.slice(5) ? year : year - 1}-${monthDay}`;
}

/** Of `[value, phrases]` pairs, the values whose phrases occur, in the order in which they do. */
const named = (words, pairs) =>
  pairs
    .map(([value, phrases]) => ({ value, at: words.search(phrases) }))
    .filter(({ at }) => at >= 0)
    .sort((a, b) => a.at - b.at)
    .map(({ value }) => value);

const writtenDates = (words, today) =>
  MONTHS.flatMap(({ number, oneDay }) =>
    [...words.matchAll(oneDay)].map(({ 0: text, index }) => ({
      at: index,
      monthDay: `${number}-${/\d+/.exec(text)[0].padStart(2, '0')}`,
    })),
  )
    .sort((a, b) => a.at - b.at)
    .map(({ monthDay }) => latestWith(monthDay, addDays(today, PLANNED_DAYS)))
    .filter(isPlainDate);

const DAYS_IN = { d: 1, w: 7, s: 7, m: 30 };
const AGO = /\b(\d{1,3}) (d)(?:ays? ago|ias? atras)|\bha (\d{1,3}) (d)ias?/;
const LATEST = /\b(?:last|past|ultim[oa]s) (\d{1,3}) (?=days|dias|weeks|semanas|months|meses)(.)/;

/** How many days a phrase such as "3 days ago" or "the last two weeks" counts, or null. */
function daysCounted(words, pattern) {
  const [, count, unit] = pattern.exec(withDigits(words))?.filter(Boolean) ?? [];
  return count ? count * DAYS_IN[unit] : null;
}

/** A weekday's name means its first date on or after `earliest`, unless the words say otherwise. */
export function datesIn(words, today, earliest) {
  const written = writtenDates(words, today);
  if (written.length) return written;
  const daysAgo = daysCounted(words, AGO);
  if (daysAgo !== null) return [addDays(today, -daysAgo)];
  const [, startFrom] = COUNTED_FROM.find(([phrases]) => mentions(words, phrases)) ?? [];
  const first = startFrom && earliest <= today ? startFrom(today) : earliest;
  const dateOf = (weekday) => addDays(first, (weekday - weekdayOf(first) + 7) % 7);
  const dates = named(words, [
    ...NEARBY_DAYS.map(([days, phrases]) => [addDays(today, days), phrases]),
    ...WEEKDAY_NAMES.map((phrases, weekday) => [dateOf(weekday), phrases]),
  ]);
  return [...new Set(dates)];
}

const monthStartOf = (date) => `${date.slice(0, 7)}-01`;

const PERIODS = [
  { startOf: weekStartOf, en: anyOf`weeks?`, pt: anyOf`semana` },
  { startOf: monthStartOf, en: anyOf`months?`, pt: anyOf`mes` },
  { startOf: (date) => `${date.slice(0, 4)}-01-01`, en: anyOf`years?`, pt: anyOf`ano` },
].map(({ startOf, en, pt }) => ({
  startOf,
  current: anyOf`this ${en}, [nd]?es[st][ae] ${pt}`,
  previous: anyOf`
    (last|previous|past) ${en}, ${pt} (passad[oa]|anterior), ultim[oa] ${pt}
    (?<=(${en}|${pt}) … (with|to|than|vs|versus|and|com|que|e|a)( the| [oa])? )(last( one)?|previous( one)?|one before|passad[oa]|anterior)(?= ;|$)`,
}));

function monthUpTo(today, number) {
  const from = latestWith(`${number}-01`, today);
  const end = addDays(monthStartOf(addDays(from, 31)), -1);
  return { from, to: end < today ? end : today };
}

const weekFrom = (monday) => ({ from: monday, to: addDays(monday, 6) });

/** Each as `{ from, to }`, both included. */
export function periodsIn(words, today) {
  const days = daysCounted(words, LATEST);
  if (days !== null) return [{ from: addDays(today, 1 - days), to: today }];
  return named(words, [
    ...PERIODS.flatMap(({ startOf, current, previous }) => {
      const lastEnd = addDays(startOf(today), -1);
      return [
        [{ from: startOf(today), to: today }, current],
        [{ from: startOf(lastEnd), to: lastEnd }, previous],
      ];
    }),
    [weekFrom(addDays(weekStartOf(today), 7)), NEXT_WEEK],
    ...MONTHS.map(({ number, whole }) => [monthUpTo(today, number), whole]),
  ]);
}
