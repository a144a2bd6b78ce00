// The phrases that health cards and charts put beside a reading.
import { daysBetween } from '@passada/domain/calendar';
import { formatReading, readingParts } from '@passada/domain/health/format';

import { useText } from '../../src/hooks/useText';
import { useToday } from '../../src/hooks/useToday';

const NEEDS_YEAR_AFTER_DAYS = 300;

export function useReadingWords() {
  const { t, format } = useText();
  const today = useToday();

  function dayOf(date) {
    if (date === today) return t('common.today');
    return daysBetween(date, today) > NEEDS_YEAR_AFTER_DAYS ? format.date(date) : format.day(date);
  }

  function datesOf({ from, until }) {
    const hasYears = daysBetween(from, today) > NEEDS_YEAR_AFTER_DAYS;
    const write = (date) => format.dayMonthShort(date) + (hasYears ? ` ${date.slice(0, 4)}` : '');
    return `${write(from)} – ${write(until)}`;
  }

  /** The normal, or how many readings it still needs. */
  function normalOf({ kind, method, normal, normal2, needed }) {
    if (needed) return t('health.needed', { count: needed });
    const reading = { kind, method, value: normal, value2: normal2 };
    const value =
      kind === 'sleep' ? formatReading(reading, format) : readingParts(reading, format).value;
    // "Normal" is also a band, so a high pressure must not be called that.
    return t(kind === 'bpSys' ? 'health.usual' : 'health.normal', { value });
  }

  return { t, format, today, dayOf, datesOf, normalOf };
}
