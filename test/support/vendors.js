// Links an athlete to a vendor's stand-in as the app does, and runs the jobs that follow.
import { randomInt } from 'node:crypto';

import vendors from '../../server/vendors/index.js';
import { queueOf } from '../../server/vendors/schedule.js';

async function redirectOf(url, options) {
  const response = await fetch(url, { ...options, redirect: 'manual' });
  return response.headers.get('location');
}

/** Answers the consent page, and gives the ticket that comes back to the app. */
export async function giveConsent(
  athlete,
  standIn,
  { member = randomInt(1e9), answer = 'allow' } = {},
) {
  const { body } = await athlete.post(`/v1/links/${standIn.id}/consent`);
  const form = { method: 'POST', body: new URLSearchParams({ member, answer }) };
  return new URL(await redirectOf(await redirectOf(body.url, form))).searchParams.get('ticket');
}

/** Gives the stand-in's member. */
export async function link(athlete, standIn, member = randomInt(1e9)) {
  const ticket = await giveConsent(athlete, standIn, { member });
  const { body } = await athlete.post('/v1/links', { ticket });
  if (body.error) throw new Error(body.error.message);
  return standIn.members.get(member);
}

/** Does whatever is due for the athlete's links, without waiting for the queue's next poll. */
export async function settle({ context }, athlete) {
  const links = await context.db('linkedAccounts').where({ userId: athlete.id });
  for (const { id, userId, vendor } of links)
    await vendors.jobs[queueOf(vendor)].handle(context, { id, userId });
}

/** A new athlete whose first import is over. The stand-in's list of calls starts afresh. */
export async function linkedAthlete(server, standIn, profile) {
  const athlete = await server.newAthlete(profile);
  const member = await link(athlete, standIn);
  await settle(server, athlete);
  standIn.calls.length = 0;
  return { athlete, member };
}

export async function accountOf(athlete, standIn) {
  const { body } = await athlete.get('/v1/devices');
  return body.accounts.find(({ vendor }) => vendor === standIn.id);
}

export const workoutsOf = async (athlete) =>
  (await athlete.get('/v1/workouts?limit=100')).body.items;

/** For `afterEach`, so that one test's links and faults never reach into the next. */
export async function resetVendors({ context, polar, whoop, suunto }) {
  await context.db('linkedAccounts').delete();
  await context.db('pgboss.job').whereLike('name', 'revoke-vendor%').delete();
  for (const standIn of [polar, whoop, suunto]) standIn.fail(null);
}
