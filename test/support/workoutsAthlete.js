// An athlete's API client with short ways to store, read and edit workouts.
import { randomUUID } from 'node:crypto';

import { changeAthlete } from '@passada/server/core/scope';
import { storeCopies } from '@passada/server/workouts/copies';
import { prepareCopy } from '@passada/server/workouts/prepare';

import { SUNDAY } from './copies.js';

export const after = (seconds) => new Date(SUNDAY + seconds * 1000).toISOString();

export async function newWorkoutsAthlete(server, profile) {
  const client = await server.newAthlete(profile);
  const inChange = (work) => changeAthlete(server.context, client.id, work);
  const usual = () => ({ sport: 'run', startAt: after(0) });
  const prepare = (copy) =>
    prepareCopy({ ...usual(), externalId: randomUUID(), ...copy }, server.clock.now());

  return {
    ...client,
    inChange,
    /** Stores copies as any adapter would. */
    store: (...copies) => inChange((scope) => storeCopies(scope, copies.map(prepare))),
    add: async (body) =>
      (await client.post('/v1/workouts', { ...usual(), clientId: randomUUID(), ...body })).body,
    edit: async ({ id }, edits) => (await client.patch(`/v1/workouts/${id}`, edits)).body,
    report: async ({ id }) => (await client.get(`/v1/workouts/${id}`)).body,
    entries: async () => (await client.get('/v1/workouts')).body.items,
  };
}
