// Keeps the personal bests in step with the workouts.
import { isDeepStrictEqual } from 'node:util';

import { bestsAmong, inListOrder, isMatched } from '@passada/domain/progress/bests';
import { ENDURANCE_SPORTS } from '@passada/domain/sports';

const ownBests = ({ db, athlete }) => db('personalBests').where({ userId: athlete.id });

export async function readBests(scope) {
  const columns = ['sport', 'kind', 'distanceM', 'durationS', 'value', 'date', 'workoutId'];
  return (await ownBests(scope).select(columns)).sort(inListOrder);
}

const contenders = ({ db, athlete }) =>
  db('workouts')
    .where({ userId: athlete.id, excluded: false })
    .whereIn('sport', ENDURANCE_SPORTS)
    .orderBy('startAt')
    .select('id', 'sport', 'date', 'durationS', 'distanceM', 'ascentM', 'bestEfforts')
    .select('powerCurve', 'isIndoor', 'isVirtual');

/** Only a best that is gone or got worse has a runner-up to be found in the whole history. */
async function bestsAfter(scope, held, { dates, ids = [] }) {
  const days = [...dates, ...held.map((best) => best.date)];
  const found = bestsAmong(
    await contenders(scope).whereRaw('(date = any(?) or id = any(?))', [days, ids]),
  );
  return held.every((best) => isMatched(best, found)) ? found : bestsAmong(await contenders(scope));
}

export async function refreshBests(scope, change) {
  const userId = scope.athlete.id;
  const held = await readBests(scope);
  const bests = (await bestsAfter(scope, held, change)).sort(inListOrder);
  if (isDeepStrictEqual(bests, held)) return;
  const rows = bests.map((best) => ({ ...best, userId }));
  if (held.length) await ownBests(scope).delete();
  if (rows.length) await scope.db('personalBests').insert(rows);
}
