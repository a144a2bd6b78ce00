// WHOOP API v2. It has no samples or routes, so its workouts are their totals.
import { createHmac } from 'node:crypto';

import { HOUR_MS } from '@passada/domain/calendar';
import { VENDORS } from '@passada/domain/devices/catalogue';

import { Trouble } from '../trouble.js';
import { idOf, offsetIn, readEach, readingsOf, sleepOf, sportIn } from './records.js';

const KILOJOULES_PER_KCAL = 4.184;
const PAGE_SIZE = 25;
const MOST_PAGES = 40;

// Without their separators, which WHOOP doesn't document.
const SPORTS = {
  run: ['running', 'strollerjogging'],
  cycle: ['cycling', 'mountainbiking', 'spin'],
  walk: ['walking', 'hikingrucking', 'dogwalking', 'strollerwalking'],
  strength: ['weightlifting', 'weightliftingmsk', 'powerlifting', 'strengthtrainer'],
};

async function recordsSince(client, path, since) {
  const records = [];
  const query = { start: since.toISOString(), limit: PAGE_SIZE };
  for (let count = 0; count < MOST_PAGES; count += 1) {
    const page = await client.json(path, query);
    records.push(...page.records);
    if (!page.next_token) return records;
    query.nextToken = page.next_token;
  }
  throw new Trouble('nonsense');
}

const offsetOf = ({ timezone_offset: offset }) => (offset === 'Z' ? 0 : offsetIn(offset));

const caloriesOf = (score) => (score ? Math.round(score.kilojoule / KILOJOULES_PER_KCAL) : null);

/** One that isn't scored yet counts by its time, and is filled in when its score comes. */
const workoutOf = ({ score, ...workout }) => ({
  externalId: idOf(workout.id),
  sport: sportIn(SPORTS, workout.sport_name?.toLowerCase().replace(/[^a-z]/g, '')),
  startAt: new Date(workout.start).toISOString(),
  elapsedS: (Date.parse(workout.end) - Date.parse(workout.start)) / 1000,
  utcOffsetMin: offsetOf(workout),
  totals: {
    distanceM: score?.distance_meter,
    ascentM: score?.altitude_gain_meter,
    avgHr: score?.average_heart_rate,
    maxHr: score?.max_heart_rate,
    calories: caloriesOf(score),
  },
});

const recoveryIdOf = (sleepId) => `recovery-${sleepId}`;

function nightOf(sleep, recoveries) {
  if (sleep.score_state !== 'SCORED') return [];
  const shared = { externalId: idOf(sleep.id), at: sleep.end, utcOffsetMin: offsetOf(sleep) };
  const secondsOf = (stage) => sleep.score.stage_summary[`total_${stage}_time_milli`] / 1000;
  const asleep = sleepOf(shared, sleep.start, {
    awake: secondsOf('awake'),
    light: secondsOf('light_sleep'),
    deep: secondsOf('slow_wave_sleep'),
    rem: secondsOf('rem_sleep'),
  });
  if (sleep.nap) return asleep;

  const recovery = recoveries.find((one) => one?.sleep_id === sleep.id)?.score;
  const measures = {
    restHr: recovery?.resting_heart_rate,
    hrv: recovery?.hrv_rmssd_milli,
    spo2: recovery?.spo2_percentage,
    skinTemp: recovery?.skin_temp_celsius,
  };
  return [
    asleep,
    ...readingsOf(shared, { resp: sleep.score.respiratory_rate }),
    ...readingsOf({ ...shared, externalId: recoveryIdOf(sleep.id) }, measures),
  ];
}

function dayOf(cycle, now) {
  // A cycle starts on falling asleep, so half a day later is within the day that it describes.
  const at = new Date(Math.min(Date.parse(cycle.start) + 12 * HOUR_MS, now)).toISOString();
  return readingsOf(
    { externalId: `cycle-${idOf(cycle.id)}`, at, utcOffsetMin: offsetOf(cycle) },
    { steps: cycle.step_count, caloriesOut: caloriesOf(cycle.score) },
  );
}

function meaningOf({ type, id }) {
  switch (type) {
    case 'workout.updated':
      return { feeds: ['workouts'], id: idOf(id) };
    case 'sleep.updated':
    case 'recovery.updated':
      return { feeds: ['nights', 'days'] };
    case 'workout.deleted':
      return { delivery: { removedIds: [idOf(id)] } };
    case 'sleep.deleted':
      return { delivery: { removedIds: [idOf(id), recoveryIdOf(id)] } };
    case 'recovery.deleted':
      return { delivery: { removedIds: [recoveryIdOf(idOf(id))] } };
    default:
      return {};
  }
}

export const whoop = {
  id: VENDORS.whoop,
  prefix: 'WHOOP',
  addresses: {
    authorize: 'https://api.prod.whoop.com/oauth/oauth2/auth',
    token: 'https://api.prod.whoop.com/oauth/oauth2/token',
    api: 'https://api.prod.whoop.com/developer',
  },
  scope: 'offline read:workout read:sleep read:recovery read:cycles read:profile',
  refreshScope: 'offline',
  takesSecretInBody: true,
  catchUpHours: 6,
  secondsToWait: ({ headers }) => Number(headers.get('x-ratelimit-reset')),

  identify: async (client) => idOf((await client.json('/v2/user/profile/basic')).user_id),
  revoke: (client) => client.call('/v2/user/access', { method: 'DELETE' }),

  feeds: {
    async workouts(client, { id, since }) {
      const records = id
        ? [await client.json(`/v2/activity/workout/${id}`)].filter(Boolean)
        : await recordsSince(client, '/v2/activity/workout', since);
      return { workouts: readEach(records, workoutOf) };
    },

    // A recovery has no time of its own, so it is read together with its sleep.
    async nights(client, { since }) {
      const sleeps = await recordsSince(client, '/v2/activity/sleep', since);
      const recoveries = await recordsSince(client, '/v2/recovery', since);
      return { readings: readEach(sleeps, (sleep) => nightOf(sleep, recoveries)) };
    },

    async days(client, { since, now }) {
      const cycles = await recordsSince(client, '/v2/cycle', since);
      return { readings: readEach(cycles, (cycle) => dayOf(cycle, now)) };
    },
  },

  webhook: {
    signatureHeader: 'x-whoop-signature',
    secretIn: (keys) => keys.clientSecret,
    sign: (secret, bytes, headers) =>
      createHmac('sha256', secret)
        .update(headers['x-whoop-signature-timestamp'] ?? '')
        .update(bytes)
        .digest('base64'),
    read: (notice) => ({ vendorUserId: idOf(notice.user_id), ...meaningOf(notice) }),
  },
};
