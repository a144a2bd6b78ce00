// Ends a link at its vendor, in a job that can outlive the account and holds only a sealed token.
import { VENDOR_IDS } from '@passada/domain/devices/catalogue';

import { decrypt, encrypt } from '../core/secrets.js';
import { createClient, takingTurns } from './client.js';
import { clearWatch } from './watch.js';

const RETRY_S = 60;
const RETRIES = { retryLimit: 12, retryDelay: RETRY_S, retryBackoff: true };

const queueOf = (vendorId) => `revoke-${vendorId}`;

async function queue(context, grant, options) {
  const sealedToken = await encrypt(context.settings, grant);
  await context.jobs.send(context, queueOf(grant.vendor), { sealedToken }, options);
}

export async function queueRevocation(context, { vendor, vendorUserId, sealedTokens }) {
  // Tokens sealed under an earlier SECRET_KEY can revoke nothing, and must not block a deletion.
  const tokens = await decrypt(context.settings, sealedTokens).catch(() => null);
  if (tokens) await queue(context, { vendor, vendorUserId, tokens });
}

async function revoke(context, { tokens, ...account }) {
  const vendor = context.settings.vendors[account.vendor];
  const isLinkedAgain = await context.db('linkedAccounts').where(account).first('id');
  if (!vendor || isLinkedAgain) return;

  let refreshed;
  const client = createClient(context, vendor, tokens, (fresh) => (refreshed = fresh));
  try {
    if (vendor.watch) await clearWatch(vendor, client);
    await vendor.revoke(client, { ...vendor.keys, ...account });
  } catch (trouble) {
    if (trouble.code === 'expired') return;
    if (!refreshed) throw trouble;
    // A retry of this job would hold the spent pair, so a new job takes over.
    await queue(context, { ...account, tokens: refreshed }, { startAfter: RETRY_S });
  }
}

async function handle(context, { sealedToken }) {
  const grant = await decrypt(context.settings, sealedToken);
  await takingTurns(context, grant, () => revoke(context, grant));
}

export const REVOCATION_JOBS = Object.fromEntries(
  VENDOR_IDS.map((id) => [queueOf(id), { handle, ...RETRIES }]),
);
