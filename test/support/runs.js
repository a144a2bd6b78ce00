// Gives a test's athlete some typed-in runs.
import { randomUUID } from 'node:crypto';

import { datesFrom, weekdayOf } from '@passada/domain/calendar';

/** Four days a week, over the five weeks before the tests' Monday. */
export const regularRunDates = () =>
  datesFrom('2026-11-30', 35).filter((date) => [0, 2, 4, 5].includes(weekdayOf(date)));

export async function addRuns(athlete, dates, minutes = 45) {
  for (const date of dates) {
    const { body } = await athlete.post('/v1/workouts', {
      clientId: randomUUID(),
      sport: 'run',
      startAt: `${date}T10:00:00Z`,
      durationS: minutes * 60,
      distanceM: minutes * 170,
      avgHr: 140,
    });
    if (body.error) throw new Error(body.error.message);
  }
}
