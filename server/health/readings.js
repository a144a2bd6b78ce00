// The one way in and out for readings, whatever their source.
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { addDays } from '@passada/domain/calendar';
import { normalStart, poorNightSigns } from '@passada/domain/health/cards';

import { announce, change } from '../core/scope.js';
import { refreshDays } from './derive.js';
import { rowOf } from './incomingReadings.js';
import { healthCards } from './overview.js';
import { sift } from './sift.js';

const identityOf = ({ kind, origin, externalId }) => JSON.stringify([kind, origin, externalId]);
const byIdentity = (rows) => new Map(rows.map((row) => [identityOf(row), row]));

// `offset 0` keeps the subquery apart, so each id is one look in the index, whatever is stored.
const WITH_EXTERNAL_IDS = `
  select reading.* from unnest(:externalIds::text[]) as wanted (id),
  lateral (select * from readings where user_id = :userId and external_id = wanted.id offset 0) as reading
  where source = :source`;

// As one JSON text, a batch costs a fraction of what its thousands of parameters would.
const INSERT_READINGS = `
  insert into readings (id, user_id, source, origin, external_id, kind, method, value, value2, stages,
    date, at, offset_min, start_at, start_offset_min)
  select * from jsonb_to_recordset(?) as given (id uuid, "userId" uuid, source text, origin text,
    "externalId" text, kind text, method text, value float8, value2 float8, stages jsonb,
    date date, at timestamptz, "offsetMin" int2, "startAt" timestamptz, "startOffsetMin" int2)`;

async function withExternalIds({ db, athlete }, source, ids) {
  if (!ids.length) return [];
  const wanted = { userId: athlete.id, source, externalIds: [...new Set(ids)] };
  return (await db.raw(WITH_EXTERNAL_IDS, wanted)).rows;
}

async function erase({ db }, readings) {
  const ids = readings.map(({ id }) => id);
  if (ids.length) await db('readings').whereRaw('id = any(?)', [ids]).delete();
}

async function keepRestingRate({ db, athlete }, card) {
  const wearableRestHr = card?.normal ? Math.round(card.normal) : null;
  await db('users').where({ id: athlete.id }).update({ wearableRestHr });
}

async function followChange(scope, touched) {
  const eveOfNormal = addDays(normalStart(scope.today), -1);
  if (touched.every(({ date }) => date < eveOfNormal)) return refreshDays(scope, touched);

  const wasPoor = poorNightSigns(await healthCards(scope), scope.today).length > 0;
  await refreshDays(scope, touched);

  const cards = await healthCards(scope);
  await keepRestingRate(scope, cards.restHr);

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
  const replaced = changed.flatMap((row) => known.get(identityOf(row)) ?? []);
  await erase(scope, replaced);
  if (changed.length) await scope.db.raw(INSERT_READINGS, [JSON.stringify(changed)]);
  return [...changed, ...replaced];
}

/** Removes readings by their external ids, then stores checked rows. Gives the number removed. */
export const changeReadings = (outerScope, source, { deletions = [], rows = [] }) =>
  change(outerScope, async (scope) => {
    const removed = await withExternalIds(scope, source, deletions);
    await erase(scope, removed);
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

/** Gives the `{ kind, date }` of each reading that the source had sent. */
export async function removeAllReadings(scope, source) {
  const own = scope.db('readings').where({ userId: scope.athlete.id, source });
  const removed = await own.delete(['kind', 'date']);
  await followChange(scope, removed);
  return removed;
}
