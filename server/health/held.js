// Tells the phone which of the health store's records are held here, so that it can find those
// that were deleted while the store kept no log of it.
import { addDays } from '@passada/domain/calendar';

import { arrayOf, instant, object, string } from '../http/shapes.js';

const MOST_IDS = 20_000;

/** A reading's local day is within one of its instant's, and the index goes by days. */
const datesAround = (from, to) => [addDays(from.slice(0, 10), -1), addDays(to.slice(0, 10), 1)];

async function heldIds({ db, athlete }, { kind, origin, from, to }) {
  const records =
    kind === 'workout'
      ? db('workoutCopies').whereBetween('startAt', [from, to])
      : db('readings')
          .where({ kind })
          .whereBetween('date', datesAround(from, to))
          .whereBetween('at', [from, to]);
  const held = await records
    .where({ userId: athlete.id, origin })
    .limit(MOST_IDS)
    .select('source', 'externalId');
  // Told the source, PostgreSQL takes that index, and walks the athlete's whole history.
  return held.filter(({ source }) => source === 'healthStore').map(({ externalId }) => externalId);
}

export function heldRoute(app) {
  app.get(
    '/v1/sync/held',
    {
      schema: {
        summary:
          'The ids held from one app in the health store. `kind` is a reading’s, or `workout`',
        querystring: object({ kind: string, origin: string, from: instant, to: instant }, [
          'kind',
          'origin',
          'from',
          'to',
        ]),
        response: { 200: object({ externalIds: arrayOf(string) }) },
      },
    },
    async ({ scope, query }) => ({ externalIds: await heldIds(scope, query) }),
  );
}
