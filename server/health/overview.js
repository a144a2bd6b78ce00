// The Health tab's cards, and the warning to seek care.
import { addDays, DAY_MS } from '@passada/domain/calendar';
import {
  averagePressure,
  bandOf,
  PRESSURE_DAYS,
  warningAbout,
} from '@passada/domain/health/bloodPressure';
import { cardsOf } from '@passada/domain/health/cards';

import { recentDays } from './days.js';

export const healthCards = async (scope) => cardsOf(await recentDays(scope), scope.today);

// The date only narrows the search to the index, with room for any time zone.
const pressuresOfTheWeek = ({ db, athlete, now, today }) =>
  db('readings')
    .where({ userId: athlete.id, kind: 'bpSys' })
    .where('date', '>=', addDays(today, -PRESSURE_DAYS - 2))
    .where('at', '>', new Date(now - PRESSURE_DAYS * DAY_MS))
    .orderBy('at', 'desc')
    .select('kind', 'date', 'value', 'value2');

/** `cards` has a card for each kind with any reading; a card's `id` is the record behind it. */
export async function healthOverview(scope) {
  const cards = await healthCards(scope);
  const pressures = await pressuresOfTheWeek(scope);
  if (cards.bpSys) {
    cards.bpSys.band = bandOf(cards.bpSys.value, cards.bpSys.value2);
    cards.bpSys.weeklyAverage = averagePressure(pressures);
  }
  return { cards, warning: warningAbout(pressures, scope) };
}
