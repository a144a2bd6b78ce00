// Keeps the personal bests in step with the workouts.
import { isDeepStrictEqual } from 'node:util';

import { bestsAmong, inListOrder } from '@passada/domain/progress/bests';
import { ENDURANCE_SPORTS } from '@passada/domain/sports';

const ownBests = ({ db, athlete }) => db('personalBests').where({ userId: athlete.id });

export async function readBests(scope) {
  const columns = ['sport', 'kind', 'distanceM', 'value', 'date', 'workoutId'];
  return (await ownBests(scope).select(columns)).sort(inListOrder);
}

export async function refreshBests(scope, { dates }) {
  const userId = scope.athlete.id;
  const held = await readBests(scope);
  const bestDates = held.map((best) => best.date);
  const contenders = scope
    .db('workouts')
    .where({ userId, excluded: false })
    .whereIn('sport', ENDURANCE_SPORTS)
    .orderBy('startAt')
    .select('id', 'sport', 'date', 'durationS', 'distanceM', 'ascentM', 'bestEfforts');

  // Only a change on a best's own day can undo it, and only then is the whole history needed.
  if (!bestDates.some((date) => dates.includes(date))) {
    contenders.whereRaw('date = any(?)', [[...dates, ...bestDates]]);
  }

  const bests = bestsAmong(await contenders).sort(inListOrder);
  if (isDeepStrictEqual(bests, held)) return;
  const rows = bests.map((best) => ({ ...best, userId }));
  if (held.length) await ownBests(scope).delete();
  if (rows.length) await scope.db('personalBests').insert(rows);
}
