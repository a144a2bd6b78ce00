// Points every outside service at a server that misbehaves, and sees what the athlete meets.
import { randomUUID } from 'node:crypto';

import { VENDORS } from '@passada/domain/devices/catalogue';

import { startStack } from '../../dev/stack/index.js';
import { createClient } from '../../dev/stack/client.js';
import { newAddress } from '../support/server.js';
import { HTTP_MANNERS, SMTP_MANNERS, startFaultyMail, startFaultyServer } from './faultyServers.js';
import { isWorded } from './replies.js';

const encoded = (part) => Buffer.from(JSON.stringify(part)).toString('base64url');

async function linkVendor(athlete, apiUrl, vendor) {
  const { body } = await athlete.post(`/v1/links/${vendor}/consent`);
  const state = new URL(body.url).searchParams.get('state');
  const callback = `${apiUrl}/v1/vendors/${vendor}/callback?code=granted&state=${state}`;
  const { headers } = await fetch(callback, { redirect: 'manual' });
  const ticket = new URL(headers.get('location')).searchParams.get('ticket');
  return athlete.post('/v1/links', { ticket });
}

const DEPENDENT = {
  mail: (athlete) => athlete.post('/v1/auth/code', { email: newAddress() }),
  model: (athlete) => athlete.post('/v1/messages', { clientId: randomUUID(), text: 'Hello' }),
  speech: (athlete) =>
    athlete.post('/v1/transcriptions', { audio: 'AAAA', format: 'm4a', durationS: 1 }),
  identity: (athlete) =>
    athlete.post('/v1/auth/social', {
      provider: 'google',
      idToken: [{ alg: 'RS256' }, {}, {}].map(encoded).join('.'),
    }),
  vendor: (athlete, apiUrl) => linkVendor(athlete, apiUrl, VENDORS.whoop),
};

const settingsFor = (web, mail) => ({
  SMTP_URL: mail.url,
  MAIL_TIMEOUT_S: '1',
  MODEL_URL: web.url,
  SPEECH_URL: web.url,
  MODEL_TIMEOUT_S: '1',
  GOOGLE_CLIENT_IDS: 'passada',
  GOOGLE_KEYS_URL: web.url,
  WHOOP_CLIENT_ID: 'passada',
  WHOOP_CLIENT_SECRET: 'secret',
  WHOOP_URL: web.url,
  VENDOR_TIMEOUT_S: '1',
});

async function tryTheRest(athlete) {
  const run = { sport: 'run', startAt: '2025-01-05T10:00:00Z', durationS: 1800 };
  const replies = {
    upload: await athlete.post('/v1/workouts', { ...run, clientId: randomUUID() }),
    plan: await athlete.post('/v1/plan'),
    health: await athlete.get('/v1/health'),
    warning: await athlete.post('/v1/messages', { clientId: randomUUID(), text: 'chest pain' }),
  };
  return Object.entries(replies).map(([what, { status }]) => status !== 200 && `${what} ${status}`);
}

async function meet(healthy, manner, athletes) {
  const web = await startFaultyServer(HTTP_MANNERS[manner]);
  const mail = await startFaultyMail(SMTP_MANNERS[manner] ?? SMTP_MANNERS.fails);
  const stack = await startStack({ databaseUrl: healthy.databaseUrl, env: settingsFor(web, mail) });

  async function useEverything() {
    const athlete = createClient(stack.apiUrl, (await healthy.newAthlete()).token);
    const told = Object.entries(DEPENDENT).map(async ([service, use]) => {
      const { status, body } = await use(athlete, stack.apiUrl);
      return !(status === 503 && isWorded(body.error)) && `${service} ${status}`;
    });
    return Promise.all([tryTheRest(athlete), ...told]);
  }

  try {
    const found = await Promise.all(Array.from({ length: athletes }, useEverything));
    return found.flat(2).flatMap((problem) => (problem ? `When it ${manner}: ${problem}` : []));
  } finally {
    await Promise.all([web.close(), mail.close(), stack.close()]);
  }
}

/** `healthy` is a test server, which signs the athletes in. */
export async function meetFaultyServices(healthy, { athletes }) {
  const manners = Object.keys(HTTP_MANNERS);
  const problems = await Promise.all(manners.map((manner) => meet(healthy, manner, athletes)));
  return { problems: problems.flat() };
}
