// Turns the change that a model heard, with its days in the athlete's words, into a planner's request.
import { addDays, daysBetween, isPlainDate, weekStartOf } from '../calendar.js';
import { datesIn, periodsIn } from './dates.js';
import { plainWords } from './phrases.js';
import { sessionTypeIn, sportsIn } from './question.js';

/** `{ from, to }`. Words that name no day stay as they are, for the planner's rules to refuse. */
function spanNamed(text, { today, days }, earliest) {
  if (isPlainDate(text)) return { from: text, to: text };
  const words = plainWords(text);
  const dates = datesIn(words, today, earliest);
  if (dates.length) return { from: dates[0], to: dates.at(-1) };
  const week = periodsIn(words, today).find(({ from, to }) => daysBetween(from, to) < 7);
  if (week) return { from: week.from > today ? week.from : today, to: addDays(week.from, 6) };
  const type = sessionTypeIn(words);
  const day = days.find(({ sessions }) => sessions.some((session) => session.type === type));
  return { from: day?.date ?? text, to: day?.date ?? text };
}

/** A trip ends after it starts, and a session moves within its own week. */
function earliestEnd({ kind }, start, today) {
  if (!isPlainDate(start)) return today;
  if (kind !== 'move') return start;
  return weekStartOf(start) > today ? weekStartOf(start) : today;
}

/** The one day of "away until Friday" is the last, wherever the model put it. */
function withEndInPlace(heard, message, today) {
  if (!heard.date || heard.toDate || !['away', 'ill', 'skip'].includes(heard.kind)) return heard;
  const [before, after = ''] = plainWords(message).split(/\b(?:until|till|ate)\b/);
  const namesDay = (words) => datesIn(words, today, today).length > 0;
  const isEnd = namesDay(after) && !namesDay(before);
  return isEnd ? { ...heard, date: null, toDate: heard.date } : heard;
}

/** The sport as the model put it, else the one that the athlete named and the day doesn't have. */
function sportWanted(heard, message, sessions) {
  const isNew = (sport) => !sessions.some((session) => session.sport === sport);
  const [said] = sportsIn(plainWords(heard.sport ?? ''));
  const named = sportsIn(plainWords(message)).filter(isNew);
  return said ?? heard.sport ?? (named.length === 1 ? named[0] : null);
}

/** `calendar` is `{ today, days }`, with the planned days that are still to do. */
export function requestOf(call, calendar, message = '') {
  const { today, days } = calendar;
  const { minutesLess, ...heard } = withEndInPlace(call, message, today);
  const first = heard.date ? spanNamed(heard.date, calendar, today) : null;
  const date = first?.from ?? today;
  const last = heard.toDate
    ? spanNamed(heard.toDate, calendar, earliestEnd(heard, date, today))
    : null;
  const day = days.find((one) => one.date === date) ?? { durationMin: 0, sessions: [] };
  // Skipping several days is being away.
  const kind = heard.kind === 'skip' && last !== null && last.to > date ? 'away' : heard.kind;

  switch (kind) {
    case 'move':
      return { kind, date, toDate: last?.from };
    case 'away': {
      const isCounted = last === null && Boolean(heard.days) && isPlainDate(date);
      return {
        kind,
        date,
        toDate: isCounted ? addDays(date, heard.days - 1) : (last ?? first)?.to,
      };
    }
    case 'ill':
      return { kind, days: heard.days || (last && daysBetween(today, last.to) + 1) };
    case 'lessTime':
      return {
        kind,
        date,
        minutes: minutesLess ? Math.max(0, day.durationMin - minutesLess) : heard.minutes,
      };
    case 'easier':
    case 'harder':
      return { kind, date: first !== null && first.from === first.to ? date : null };
    case 'skip':
      return { kind, date };
    case 'swapSport':
      return { kind, date, sport: sportWanted(heard, message, day.sessions) };
    default:
      return { ...heard, date: null, toDate: null };
  }
}
