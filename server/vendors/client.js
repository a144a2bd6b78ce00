// Calls a vendor's API for one of its users, and keeps their token fresh.
import { MINUTE_MS } from '@passada/domain/calendar';

import { withLock } from '../core/database.js';
import { refreshTokens } from './oauth.js';
import { request, troubleOf } from './request.js';
import { Trouble } from './trouble.js';

/**
 * A refresh token works once, so only one job of any process may act for a vendor's user at a time.
 * The lock holds no row, so the athlete's own requests never wait for it.
 */
export const takingTurns = ({ db }, { vendor, vendorUserId }, work) =>
  withLock(db, `${vendor} ${vendorUserId}`, work);

// The allowance is ours and not an athlete's, so a limit that one link meets pauses them all.
async function respectPause({ db, clock }, vendor) {
  const { until } = await db('linkedAccounts')
    .where({ vendor: vendor.id })
    .max({ until: 'pausedUntil' })
    .first();
  const waitS = until === null ? 0 : (until - clock.now()) / 1000;
  if (waitS > 0) throw new Trouble('rateLimited', { waitS });
}

/** `onRefresh(tokens)` must save the new pair, and is awaited before it is used. */
export function createClient(context, vendor, firstTokens, onRefresh) {
  let tokens = firstTokens;

  async function refresh() {
    tokens = await refreshTokens(context, vendor, tokens);
    await onRefresh(tokens);
  }

  async function attempt(path, { query, headers, tolerate = [], ...options }) {
    const url = new URL(path.startsWith('/') ? vendor.keys.apiUrl + path : path);
    url.search = new URLSearchParams(query);
    const reply = await request(vendor, url, {
      ...options,
      headers: {
        accept: 'application/json',
        authorization: `Bearer ${tokens.accessToken}`,
        ...vendor.headersFor?.(vendor.keys),
        ...headers,
      },
    });
    if (!reply.ok && !tolerate.includes(reply.status)) throw troubleOf(vendor, reply);
    return reply;
  }

  /** Takes fetch's options, a `query`, and the failed statuses to `tolerate`. */
  async function call(path, options = {}) {
    await respectPause(context, vendor);
    if (!tokens.refreshToken) return attempt(path, options);
    if ((tokens.expiresAt ?? Infinity) - context.clock.now() < MINUTE_MS) await refresh();
    return attempt(path, options).catch(async (trouble) => {
      if (trouble.code !== 'expired') throw trouble;
      await refresh();
      return attempt(path, options);
    });
  }

  async function content(path, options) {
    const { status, bytes } = await call(path, { tolerate: [404], ...options });
    return status === 200 ? bytes : null;
  }

  // `json` and `file` give null where the vendor has nothing.
  return {
    call,
    json: async (path, query) => JSON.parse(await content(path, { query })),
    file: (path, whenAbsent = [404]) =>
      content(path, { headers: { accept: '*/*' }, tolerate: whenAbsent }),
  };
}
