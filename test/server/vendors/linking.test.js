import { MINUTE_MS } from '@passada/domain/calendar';
import { VENDORS } from '@passada/domain/devices/catalogue';

import { VENDOR_STAND_INS } from '../../../dev/servers/vendors/standIns.js';
import { decrypt } from '../../../server/core/secrets.js';
import { readSettings } from '../../../server/vendors/settings.js';
import { rowsMentioning } from '../../support/catalogue.js';
import { serverForTests } from '../../support/serverForTests.js';
import { accountOf, giveConsent, link, resetVendors } from '../../support/vendors.js';

const server = serverForTests({ standIns: VENDOR_STAND_INS, env: { SUUNTO_CLIENT_ID: '' } });
afterEach(() => resetVendors(server));

const finish = async (athlete, ticket) =>
  (await athlete.post('/v1/links', { ticket })).body.error?.code ?? 'linked';

test('a vendor without settings is unavailable, and one with half of them is named', async () => {
  const athlete = await server.newAthlete();
  const { accounts } = (await athlete.get('/v1/devices')).body;
  expect(accounts.map(({ isAvailable }) => isAvailable)).toEqual([true, true, false]);
  expect((await athlete.post(`/v1/links/${VENDORS.suunto}/consent`)).body.error.message).toBe(
    'Suunto accounts can’t be linked at the moment.',
  );
  expect((await server.stranger.post(`/v1/vendors/${VENDORS.suunto}/webhook`, {})).status).toBe(
    404,
  );
  expect(() => readSettings({ WHOOP_CLIENT_ID: 'ours' })).toThrow('WHOOP_CLIENT_SECRET is missing');
});

test('a consent page that is passed to someone else links nobody', async () => {
  const [sender, receiver] = [await server.newAthlete(), await server.newAthlete()];
  await receiver.post(`/v1/links/${VENDORS.polar}/consent`);
  const ticket = await giveConsent(sender, server.polar);

  expect(await finish(receiver, ticket)).toBe('linkLapsed');
  for (const athlete of [sender, receiver])
    expect((await accountOf(athlete, server.polar)).status).toBeNull();
});

test('a ticket works once, and only for a quarter of an hour', async () => {
  const athlete = await server.newAthlete();
  const ticket = await giveConsent(athlete, server.whoop);
  const outcomes = await Promise.all([finish(athlete, ticket), finish(athlete, ticket)]);
  expect(outcomes.sort()).toEqual(['linkLapsed', 'linked']);

  const late = await giveConsent(athlete, server.polar);
  server.clock.advance(16 * MINUTE_MS);
  expect(await finish(athlete, late)).toBe('linkLapsed');
  expect(await finish(athlete, 'not a ticket')).toBe('linkLapsed');
});

test('saying no returns to the app with no ticket', async () => {
  expect(await giveConsent(await server.newAthlete(), server.polar, { answer: 'deny' })).toBeNull();
});

test('tokens are stored only encrypted', async () => {
  const athlete = await server.newAthlete();
  await link(athlete, server.whoop);
  const { db, settings } = server.context;
  const { sealedTokens } = await db('linkedAccounts').where({ userId: athlete.id }).first();
  const { accessToken, refreshToken } = await decrypt(settings, sealedTokens);
  expect(await rowsMentioning(db, [accessToken, refreshToken])).toEqual({});
});

test('a vendor’s account belongs to one athlete at a time', async () => {
  const [first, second] = [await server.newAthlete(), await server.newAthlete()];
  const member = await link(first, server.polar);
  await expect(link(second, server.polar, member.id)).rejects.toThrow('another Passada account');
  expect((await accountOf(first, server.polar)).status).toBe('connected');
});

test.each([
  ['down', /token/, 'vendorDown'],
  ['nonsense', /token/, 'vendorDown'],
  ['consentNeeded', /users/, 'vendorConsentNeeded'],
])('a vendor that answers "%s" while linking is reported', async (fault, calls, code) => {
  const athlete = await server.newAthlete();
  server.polar.fail(fault, calls);
  expect(await finish(athlete, await giveConsent(athlete, server.polar))).toBe(code);
  expect((await accountOf(athlete, server.polar)).status).toBeNull();
});

test('interest in a cycling computer is kept once, and can be withdrawn', async () => {
  const athlete = await server.newAthlete();
  const ask = (model) => athlete.post('/v1/devices/interests', { model });
  await ask('Garmin Edge');
  expect((await ask('Garmin Edge')).body.interests).toEqual(['Garmin Edge']);
  expect((await ask('A toaster')).status).toBe(400);
  const { body } = await athlete.delete('/v1/devices/interests', { model: 'Garmin Edge' });
  expect(body.interests).toEqual([]);
});
