// Rate limits kept in PostgreSQL, so that every server process shares them.
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { Refusal } from './refusal.js';
import { fingerprint } from './secrets.js';

/** Returns `spend(key)`, which refuses a key once it has been used `times` within `seconds`. */
export function createRateLimit({ db, settings }, { name, times, seconds }) {
  const limiter = new RateLimiterPostgres({
    storeClient: db,
    storeType: 'knex',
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
      const waitS = Math.max(1, Math.ceil(outcome.msBeforeNext / 1000));
      throw new Refusal(429, 'tooManyRequests', {
        values: { count: Math.ceil(waitS / 60) },
        headers: { 'retry-after': waitS },
      });
    }
  };
}
