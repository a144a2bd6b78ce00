// Uses every feature once, so that each table holds something of the athlete.
import { randomUUID } from 'node:crypto';

import { VENDORS } from '@passada/domain/devices/catalogue';

import { fitFile, outingAt } from '../../dev/samples/fitFile.js';
import { inventOuting } from '../../dev/samples/outing.js';
import { queueOf } from '../../server/vendors/schedule.js';
import { TODAY } from './readings.js';
import { until } from './until.js';
import { link, settle } from './vendors.js';
import { importFile } from './workoutFiles.js';

export const PERSONAL = {
  note: '=HYPERLINK("https://example.com","knee, again")',
  place: { lat: -22.9711, lon: -43.1822 },
  weightKg: 71.37,
  question: 'My knee aches. How was my last run?',
};

async function succeeding(request) {
  const { status, body } = await request;
  if (status >= 400) throw new Error(`Could not fill the account: ${body.error.message}`);
  return body;
}

async function signInEveryWay(server, { email }) {
  const { nonce } = await succeeding(server.stranger.post('/v1/auth/nonce'));
  const credential = await server.identity.credentialFor('apple', { email, nonce });
  await succeeding(server.stranger.post('/v1/auth/social', { provider: 'apple', ...credential }));
  await succeeding(server.stranger.post('/v1/auth/code', { email }));
}

async function train(_, athlete) {
  const post = (workout) =>
    succeeding(athlete.post('/v1/workouts', { clientId: randomUUID(), ...workout }));
  const outing = inventOuting({ from: PERSONAL.place, noiseM: 4 });
  const pauses = [{ from: 600, to: 700 }];
  const recorded = await post({ ...outing, pauses, startAt: '2027-01-03T20:00:00Z' });
  await succeeding(athlete.patch(`/v1/workouts/${recorded.id}`, { note: PERSONAL.note }));

  const ride = outingAt('2027-01-02T10:00:00Z', { sport: 'cycle' });
  const [file, importId] = [fitFile([{ ...ride, distanceM: 12_345 }]), randomUUID()];
  await succeeding(importFile(athlete, file, 'ride.fit', `?clientId=${importId}`));
  await until(async () => (await athlete.get(`/v1/imports/${importId}`)).body.isDone);
  athlete.importId = importId;
  await post({ sport: 'walk', startAt: '2027-01-01T10:00:00Z', durationS: 1800 });
  const mistake = await post({ sport: 'run', startAt: '2026-12-31T10:00:00Z', durationS: 600 });
  await succeeding(athlete.delete(`/v1/workouts/${mistake.id}`));
}

async function plan(_, athlete) {
  await succeeding(athlete.post('/v1/plan'));
  await succeeding(athlete.put('/v1/race', { date: TODAY, distanceM: 5000 }));
  const race = { sport: 'run', startAt: `${TODAY}T10:00:00Z`, durationS: 1500, distanceM: 5000 };
  await succeeding(athlete.post('/v1/workouts', { ...race, clientId: randomUUID() }));
  await succeeding(athlete.put(`/v1/races/${TODAY}`, { officialS: 1495 }));
  await succeeding(athlete.put('/v1/race', { date: '2027-05-02', distanceM: 10_000 }));
  await succeeding(athlete.post('/v1/proposals', {}));
}

function weighIn(_, athlete) {
  const reading = { externalId: 'w1', origin: 'scale', kind: 'weight', at: '2027-01-04T09:00:00Z' };
  return succeeding(
    athlete.post('/v1/sync', { readings: [{ ...reading, value: PERSONAL.weightKg }] }),
  );
}

const chat = (_, athlete) =>
  succeeding(athlete.post('/v1/messages', { clientId: randomUUID(), text: PERSONAL.question }));

async function setUpDevices(server, athlete) {
  await link(athlete, server.polar);
  await settle(server, athlete);
  // The queue's own job has nothing left to do, and would only change rows while tests compare them.
  await server.context
    .db('pgboss.job')
    .where({ name: queueOf(VENDORS.polar) })
    .delete();
  await succeeding(athlete.post(`/v1/links/${VENDORS.whoop}/consent`));
  await succeeding(athlete.post('/v1/devices/interests', { model: 'Garmin Edge' }));
}

const STEPS = [signInEveryWay, train, plan, weighIn, chat, setUpDevices];

/** Takes a server with every stand-in. */
export async function newFullAccount(server) {
  const athlete = await server.newAthlete();
  for (const step of STEPS) await step(server, athlete);
  return athlete;
}
