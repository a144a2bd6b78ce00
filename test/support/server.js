// The real server on a throw-away database, for tests and benches.
import { randomUUID } from 'node:crypto';

import { createMovableClock } from '../../dev/clock.js';
import { createClient } from '../../dev/stack/client.js';
import { startStack } from '../../dev/stack/index.js';
import { ensureDatabase, runSql } from '../../dev/stack/postgres.js';

/** Where the clock starts: 09:00 in São Paulo. */
export const MONDAY_MORNING = '2027-01-04T12:00:00Z';

export const PROFILE = {
  birthDate: '1990-06-15',
  sport: 'run',
  daysPerWeek: 4,
  weightKg: 70,
  heightCm: 175,
  maxHr: 190,
  restHr: 50,
  storageChoice: 'phone',
  timeZone: 'America/Sao_Paulo',
  consent: true,
};

export const createTestDatabase = () =>
  ensureDatabase(`passada_test_${randomUUID().replaceAll('-', '')}`);

export const newAddress = () => `athlete-${randomUUID().slice(0, 8)}@example.com`;

/** Takes the options of `startStack`, and a `dump` of SQL for the database to start from. */
export async function startTestServer({ dump, ...options } = {}) {
  const database = await createTestDatabase();
  if (dump) await runSql(database.url, dump);
  const clock = createMovableClock();
  clock.set(MONDAY_MORNING);
  const stack = await startStack({ databaseUrl: database.url, clock, ...options });

  return {
    ...stack,
    databaseUrl: database.url,
    stranger: createClient(stack.apiUrl),
    /** An API client for a new athlete who has finished onboarding. */
    async newAthlete(profile) {
      const client = await stack.signIn(newAddress());
      const { body } = await client.put('/v1/me', { ...PROFILE, ...profile });
      if (body.error) throw new Error(body.error.message);
      return { ...client, id: body.id, zones: body.zones };
    },
    async close() {
      await stack.close();
      await database.drop();
    },
  };
}
