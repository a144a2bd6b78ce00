// Plain dates in words, with each language's patterns taken from its catalogue.
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { ptBR } from 'date-fns/locale/pt-BR';
import { parseISO } from 'date-fns/parseISO';

import { addDays } from '../calendar.js';

const LOCALES = { en: enGB, pt: ptBR };
const A_MONDAY = '2024-01-01';

export function createDateFormats({ language, t }) {
  const withPattern = (name) => (date) =>
    format(parseISO(date), t(`datePatterns.${name}`), { locale: LOCALES[language] });
  // Takes a date, or a weekday from 0 (Monday) to 6.
  const weekday = (day) =>
    withPattern('weekday')(typeof day === 'number' ? addDays(A_MONDAY, day) : day);
  // date-fns' own short form drops the accent of "sáb".
  const weekdayShort = (day) => weekday(day).slice(0, 3);

  const dayMonthShort = withPattern('dayMonthShort');
  const isOneMonth = (from, to) => from.slice(0, 7) === to.slice(0, 7);

  return {
    weekday,
    weekdayShort,
    day: (date) => weekdayShort(date) + withPattern('afterWeekday')(date),
    dayMonth: withPattern('dayMonth'),
    dayMonthShort,
    dateRange: (from, to) =>
      `${isOneMonth(from, to) ? Number(from.slice(8)) : dayMonthShort(from)}–${dayMonthShort(to)}`,
    monthShort: withPattern('monthShort'),
    monthYear: withPattern('monthYear'),
    date: withPattern('date'),
  };
}
