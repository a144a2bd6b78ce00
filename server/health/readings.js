// The one way in and out for readings, whatever their source.
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { poorNightSigns } from '@passada/domain/health/cards';

import { announce, change } from '../core/scope.js';
import { refreshDays } from './days.js';
import { rowOf } from './incomingReadings.js';
import { healthCards } from './overview.js';
import { sift } from './sift.js';

const identityOf = ({ kind, origin, externalId }) => JSON.stringify([kind, origin, externalId]);
const byIdentity = (rows) => new Map(rows.map((row) => [identityOf(row), row]));

const withExternalIds = ({ db, athlete }, source, externalIds) =>
  db('readings').where({ userId: athlete.id, source }).whereIn('externalId', externalIds);

async function keepRestingRate({ db, athlete }, card) {
  const wearableRestHr = card?.normal ? Math.round(card.normal) : null;
  await db('users').where({ id: athlete.id }).update({ wearableRestHr });
}

async function followChange(scope, touched) {
  if (!touched.length) return;
  const wasPoor = poorNightSigns(await healthCards(scope), scope.today).length > 0;
  await refreshDays(scope, touched);

  const cards = await healthCards(scope);
  await keepRestingRate(scope, cards.restHr);
  const dates = [...new Set(touched.map(({ date }) => date))].sort();
  await announce(scope, 'readingsChanged', { dates });

  // Announced once, so that a later sync doesn't bring back a proposal that was turned down.
  const signs = poorNightSigns(cards, scope.today);
  if (signs.length && !wasPoor) await announce(scope, 'poorNight', { signs });
}

function replacing(stored, row) {
  if (!stored) return { ...row, id: randomUUID() };
  const { id, date, offsetMin, startOffsetMin } = stored;
  // A reading sent again from another time zone stays on the day when it was taken.
  const isSameMoment = stored.at.getTime() === row.at.getTime();
  return isSameMoment ? { ...row, id, date, offsetMin, startOffsetMin } : { ...row, id };
}

/** Adds the rows that are new and replaces those that were edited. Gives both versions of each. */
async function writeRows(scope, source, rows) {
  const externalIds = rows.map((row) => row.externalId);
  const known = byIdentity(await withExternalIds(scope, source, externalIds));
  const changed = [...byIdentity(rows)]
    .map(([identity, row]) => replacing(known.get(identity), row))
    .filter((row) => !isDeepStrictEqual(row, known.get(identityOf(row))));
  if (changed.length) await scope.db('readings').insert(changed).onConflict('id').merge();
  return [...changed, ...changed.flatMap((row) => known.get(identityOf(row)) ?? [])];
}

/** Removes readings by their external ids, then stores checked rows. Gives the number removed. */
export const changeReadings = (outerScope, source, { deletions = [], rows = [] }) =>
  change(outerScope, async (scope) => {
    const removed = await withExternalIds(scope, source, deletions).delete(['kind', 'date']);
    await followChange(scope, [...removed, ...(await writeRows(scope, source, rows))]);
    return removed.length;
  });

/** Takes readings in the shape of a sync. Those that can't be kept are listed in `skipped`. */
export async function storeReadings(scope, source, inputs) {
  const { kept, skipped } = sift(scope, inputs, (input) => rowOf(scope, source, input));
  await changeReadings(scope, source, { rows: kept });
  return { stored: kept.length, skipped };
}

export const removeReadings = (scope, source, externalIds) =>
  changeReadings(scope, source, { deletions: externalIds });
