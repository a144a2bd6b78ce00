// Small plans and nights for the reminder tests, in the week of Monday 4 January 2027.
import { datesFrom } from '@passada/domain/calendar';

export const [MONDAY, TUESDAY, , THURSDAY, , SATURDAY, SUNDAY, NEXT_MONDAY] = datesFrom(
  '2027-01-04',
  8,
);

export const EASY = { title: 'Easy run', zone: 2, durationMin: 35, completedWorkoutId: null };

export const weekOf = (sessionsByDate, time = '18:30') => ({
  isOutOfDate: false,
  days: Object.entries(sessionsByDate).map(([date, sessions]) => ({ date, time, sessions })),
});

export const planOf = (week, rest) => ({
  week,
  nextWeek: null,
  proposals: [],
  proposalAt: `${SATURDAY}T21:00:00Z`,
  ...rest,
});

export const nightOf = (date, value = 444, normal = null) => ({
  cards: { sleep: { date, value, normal } },
});

export const FACTS = {
  plan: planOf(weekOf({ [MONDAY]: [], [TUESDAY]: [EASY], [THURSDAY]: [EASY] })),
  health: { cards: {} },
  profile: { usualTime: null },
};
