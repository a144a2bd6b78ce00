// The ready answers to each change, so that one tap on an answer makes the proposal.
// An answer is `{ label, spoken?, request }`.
import { addDays, weekdayOf, weekStartOf } from '@passada/domain/calendar';
import { capitalise } from '@passada/domain/format';
import { ENDURANCE_SPORTS } from '@passada/domain/sports';

/** The changes that are made to one day, in the order that they are offered. */
export const SESSION_CHANGES = ['move', 'skip', 'lessTime', 'swapSport', 'easier', 'harder'];

const MINUTES = [15, 20, 25, 30, 40, 45, 60, 75, 90, 120, 150, 180, 240];
const MOST_MINUTE_ANSWERS = 6;
const ILL_DAYS = [1, 2, 3, 5, 7, 10];

const FOR_A_DAY = {
  move: (day, { days }, { format }) =>
    days
      .filter(
        ({ date, isOpen }) =>
          isOpen && date !== day.date && weekStartOf(date) === weekStartOf(day.date),
      )
      .map(({ date }) => ({
        label: capitalise(format.weekdayShort(date)),
        spoken: format.weekday(date),
        toDate: date,
      })),
  lessTime: (day, _, { t, format }) => [
    { label: t('changeWeek.lessTime.none'), minutes: 0 },
    ...MINUTES.filter((minutes) => minutes < day.durationMin)
      .slice(-MOST_MINUTE_ANSWERS)
      .map((minutes) => ({ label: format.minutes(minutes), minutes })),
  ],
  swapSport: (day, { ownSport }, { t }) =>
    ENDURANCE_SPORTS.filter((sport) => sport !== (day.sessions[0]?.sport ?? ownSport)).map(
      (sport) => ({
        label: t(`sports.${sport}`),
        sport,
      }),
    ),
};

export const allows = (day, kind) => day.isOpen && day.changes.includes(kind);

/** Whether a change to one day needs more said than which day. */
export const needsAnswer = (kind) => kind in FOR_A_DAY;

/** `around` has the plan's `days`, and the athlete's `ownSport` for a day that pain has cleared. */
export const dayAnswers = (kind, day, around, words) =>
  FOR_A_DAY[kind](day, around, words).map(({ label, spoken, ...fields }) => ({
    label,
    spoken,
    request: { kind, date: day.date, ...fields },
  }));

export const illAnswers = ({ t }) =>
  ILL_DAYS.map((days) => ({
    label: t('changeWeek.ill.days', { count: days }),
    request: { kind: 'ill', days },
  }));

export function awayAnswers(today, { t }) {
  const weekday = weekdayOf(today);
  const spans = {
    tomorrow: [weekday + 1, weekday + 1],
    ...(weekday < 6 && { weekend: [5, 6] }),
    ...(weekday < 5 && { restOfWeek: [weekday, 6] }),
    nextWeek: [7, 13],
  };
  return Object.entries(spans).map(([name, span]) => {
    const [date, toDate] = span.map((days) => addDays(weekStartOf(today), days));
    return { label: t(`changeWeek.away.${name}`), request: { kind: 'away', date, toDate } };
  });
}
