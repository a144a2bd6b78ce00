// Connecting and disconnecting an account. The vendor's answer goes back through the app, so a
// link is only ever made for the athlete who is signed in on the phone that gave the consent.
import { randomUUID } from 'node:crypto';

import { MINUTE_MS } from '@passada/domain/calendar';

import { Refusal } from '../core/refusal.js';
import { change } from '../core/scope.js';
import { decrypt, encrypt, hashToken, randomToken } from '../core/secrets.js';
import { createClient } from './client.js';
import { removeAllFrom } from './deliveries.js';
import { ownLinks, updateLink } from './links.js';
import { consentUrl, exchangeCode } from './oauth.js';
import { queueRevocation } from './revocation.js';
import { beginCatchUp, wake } from './schedule.js';
import { asTrouble } from './trouble.js';

const CONSENT_MS = 15 * MINUTE_MS;
const UNIQUE_VIOLATION = '23505';

const REFUSALS = {
  expired: [400, 'linkLapsed'],
  consentNeeded: [409, 'vendorConsentNeeded'],
  misconfigured: [409, 'vendorUnavailable'],
};

const refusal = ({ t }, vendorId, [status, code]) =>
  new Refusal(status, code, { values: { vendor: t(`sources.${vendorId}`) } });

function availableVendor(scope, vendorId) {
  const vendor = scope.settings.vendors[vendorId];
  if (!vendor) throw refusal(scope, vendorId, REFUSALS.misconfigured);
  return vendor;
}

/** Gives the address of the vendor's consent page. */
export const beginLink = (outer, vendorId) =>
  change(outer, async (scope) => {
    const vendor = availableVendor(scope, vendorId);
    const state = randomToken();
    await scope
      .db('linkAttempts')
      .insert({
        userId: scope.athlete.id,
        vendor: vendorId,
        stateHash: hashToken(state),
        expiresAt: new Date(scope.now.getTime() + CONSENT_MS),
      })
      .onConflict(['userId', 'vendor'])
      .merge();
    return consentUrl(scope, vendor, state);
  });

/** Sealed together with its state, the code is of no use to another app that catches it. */
export async function returnAddress({ settings }, vendorId, { code, state }) {
  if (!code || !state) return settings.linkReturnUrl;
  return `${settings.linkReturnUrl}?ticket=${await encrypt(settings, { vendorId, code, state })}`;
}

async function redeem(outer, ticket) {
  const { vendorId, code, state } = await decrypt(outer.settings, ticket).catch(() => ({}));
  const useUp = ({ db, athlete, now }) =>
    db('linkAttempts')
      .where({ userId: athlete.id, vendor: vendorId, stateHash: hashToken(state) })
      .where('expiresAt', '>', now)
      .delete();
  if (!state || !(await change(outer, useUp))) throw new Refusal(...REFUSALS.expired);
  return { vendor: availableVendor(outer, vendorId), code };
}

async function accountFor(scope, vendor, code) {
  try {
    const exchanged = await exchangeCode(scope, vendor, code);
    let { tokens } = exchanged;
    const client = createClient(scope, vendor, tokens, (fresh) => (tokens = fresh));
    const vendorUserId = await vendor.identify(client, exchanged.grant);
    return { vendor: vendor.id, vendorUserId, sealedTokens: await encrypt(scope.settings, tokens) };
  } catch (err) {
    scope.log.warn({ err, vendor: vendor.id }, 'linking failed');
    throw refusal(scope, vendor.id, REFUSALS[asTrouble(err).code] ?? [503, 'vendorDown']);
  }
}

async function replaceLink(scope, account) {
  const [former] = await ownLinks(scope).where({ vendor: account.vendor }).delete('*');
  const isSameUser = former?.vendorUserId === account.vendorUserId;
  if (former?.sealedTokens && !isSameUser) await queueRevocation(scope, former);

  // The new id keeps a sync of the former link from writing to this one.
  const [link] = await scope.db('linkedAccounts').insert(
    {
      ...account,
      id: randomUUID(),
      userId: scope.athlete.id,
      status: 'connected',
      consentedAt: scope.now,
      importProgressAt: scope.now,
      tasks: JSON.stringify(isSameUser ? former.tasks : []),
      watchSessions: isSameUser ? former.watchSessions : null,
    },
    '*',
  );
  await wake(scope, await beginCatchUp(scope, link));
}

export async function finishLink(scope, ticket) {
  const { vendor, code } = await redeem(scope, ticket);
  const account = await accountFor(scope, vendor, code);
  try {
    await change(scope, (locked) => replaceLink(locked, account));
  } catch (error) {
    if (error.code === UNIQUE_VIOLATION) throw refusal(scope, vendor.id, [409, 'linkedElsewhere']);
    await queueRevocation(scope, account);
    throw error;
  }
}

export const disconnect = (outer, vendorId, { removeData }) =>
  change(outer, async (scope) => {
    const link = await ownLinks(scope).where({ vendor: vendorId }).first();
    if (link?.sealedTokens) {
      await queueRevocation(scope, link);
      await updateLink(scope, link, {
        status: 'revoked',
        vendorUserId: null,
        sealedTokens: null,
        tasks: [],
        dueAt: null,
        problem: null,
        importProgressAt: null,
        watchSessions: null,
      });
    }
    if (!removeData) return;
    await removeAllFrom(scope, vendorId);
    await ownLinks(scope).where({ vendor: vendorId }).update({ hasData: false });
  });
