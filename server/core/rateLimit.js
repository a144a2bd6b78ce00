// Rate limits kept in PostgreSQL, so that every server process shares them.
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { runSql } from './database.js';
import { Refusal } from './refusal.js';
import { fingerprint } from './secrets.js';

export const tooManyRequests = (waitS) =>
  new Refusal(429, 'tooManyRequests', {
    values: { count: Math.ceil(waitS / 60) },
    headers: { 'retry-after': waitS },
  });

/** Returns `spend(key)`, which refuses a key once it has been used `times` within `seconds`. */
export function createRateLimit({ db, settings }, { name, times, seconds }) {
  const limiter = new RateLimiterPostgres({
    // The library names its statements, and a transaction pooler can't keep those apart.
    storeClient: { query: ({ text, values }) => runSql(db, text, values) },
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix: name,
    points: times,
    duration: seconds,
  });

  return async function spend(key) {
    try {
      await limiter.consume(fingerprint(settings, key));
    } catch (outcome) {
      if (!(outcome instanceof RateLimiterRes)) throw outcome;
      throw tooManyRequests(Math.max(1, Math.ceil(outcome.msBeforeNext / 1000)));
    }
  };
}
