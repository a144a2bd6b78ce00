// Polar AccessLink v3.
import { createHmac, randomUUID } from 'node:crypto';

import { MINUTE_MS, wallClockAtOffset } from '@passada/domain/calendar';
import { VENDORS } from '@passada/domain/devices/catalogue';

import {
  idOf,
  momentOf,
  momentOn,
  readEach,
  readingsOf,
  sleepOf,
  sportIn,
  withinFourWeeks,
} from './records.js';

const SPORTS = {
  run: [
    'RUNNING',
    'JOGGING',
    'ROAD_RUNNING',
    'TRAIL_RUNNING',
    'TREADMILL_RUNNING',
    'DUATHLON_RUNNING',
  ],
  cycle: [
    'CYCLING',
    'ROAD_BIKING',
    'MOUNTAIN_BIKING',
    'INDOOR_CYCLING',
    'GRAVEL',
    'SPINNING',
    'DUATHLON_CYCLING',
  ],
  walk: ['WALKING', 'NORDIC_WALKING', 'HIKING'],
  strength: ['STRENGTH_TRAINING'],
};

const FEEDS_BY_EVENT = new Map([
  ['EXERCISE', ['workouts']],
  ['SLEEP', ['sleep', 'recharge', 'skinTemperature']],
  ['ACTIVITY_SUMMARY', ['activity']],
]);

function secondsIn(duration) {
  const [, hours = 0, minutes = 0, seconds = 0] = /^PT(?:(\d+)H)?(?:(\d+)M)?(?:([\d.]+)S)?$/.exec(
    duration,
  );
  return hours * 3600 + minutes * 60 + Number(seconds);
}

function workoutOf(exercise) {
  const utcOffsetMin = exercise.start_time_utc_offset;
  const startMs = Date.parse(`${exercise.start_time}Z`) - utcOffsetMin * MINUTE_MS;
  return {
    externalId: idOf(exercise.id),
    sport: sportIn(SPORTS, exercise.detailed_sport_info) ?? sportIn(SPORTS, exercise.sport),
    startAt: new Date(startMs).toISOString(),
    utcOffsetMin,
    totals: {
      durationS: secondsIn(exercise.duration),
      distanceM: exercise.distance,
      calories: exercise.calories,
      avgHr: exercise.heart_rate?.average,
      maxHr: exercise.heart_rate?.maximum,
    },
  };
}

const nightOf = (night) =>
  sleepOf({ externalId: night.date, ...momentOf(night.sleep_end_time) }, night.sleep_start_time, {
    awake: night.total_interruption_duration,
    light: night.light_sleep,
    deep: night.deep_sleep,
    rem: night.rem_sleep,
    unstaged: night.unrecognized_sleep_stage,
  });

const readingsOn = (date, values) => readingsOf({ externalId: date, ...momentOn(date) }, values);

const rechargeOf = (recharge) =>
  readingsOn(recharge.date, {
    restHr: recharge.heart_rate_avg,
    hrv: recharge.heart_rate_variability_avg,
    resp: recharge.breathing_rate_avg,
  });

const skinTemperatureOf = (night) =>
  readingsOn(night.sleep_date, { skinTemp: night.sleep_time_skin_temperature_celsius });

const activityOf = (day) =>
  readingsOn(day.start_time.slice(0, 10), { steps: day.steps, caloriesOut: day.calories });

const latestFeed = (path, listName, read) => async (client) => {
  const reply = await client.json(path);
  return { readings: readEach(reply ? reply[listName] : [], read) };
};

const datedFeed = (path, read) => async (client, span) => {
  const from = wallClockAtOffset(withinFourWeeks(span), 0).date;
  const reply = await client.json(path, { from, to: span.today });
  return { readings: readEach(reply ?? [], read) };
};

// Each header holds two figures: one for the quarter of an hour, and one for the day.
function secondsToWait({ headers }) {
  const [used, limit, reset] = ['usage', 'limit', 'reset'].map((name) =>
    (headers.get(`ratelimit-${name}`) ?? '').split(',').map(Number),
  );
  return used[1] >= limit[1] ? reset[1] : reset[0];
}

export const polar = {
  id: VENDORS.polar,
  prefix: 'POLAR',
  addresses: {
    authorize: 'https://flow.polar.com/oauth2/authorization',
    token: 'https://polarremote.com/v2/oauth2/token',
    api: 'https://www.polaraccesslink.com',
  },
  scope: 'accesslink.read_all',
  catchUpHours: 3,
  secondsToWait,
  troubleCodeOf: ({ status }) => (status === 403 ? 'consentNeeded' : null),

  async identify(client, grant) {
    await client.call('/v3/users', {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ 'member-id': randomUUID() }),
      tolerate: [409],
    });
    return idOf(grant.x_user_id);
  },

  revoke: (client, { vendorUserId }) =>
    client.call(`/v3/users/${vendorUserId}`, { method: 'DELETE', tolerate: [404] }),

  feeds: {
    workouts: async (client) => ({
      workouts: readEach((await client.json('/v3/exercises')) ?? [], workoutOf),
    }),
    sleep: latestFeed('/v3/users/sleep', 'nights', nightOf),
    recharge: latestFeed('/v3/users/nightly-recharge', 'recharges', rechargeOf),
    skinTemperature: datedFeed('/v3/users/biosensing/skintemperature', skinTemperatureOf),
    activity: datedFeed('/v3/users/activities', activityOf),
  },

  fileOf: (client, id) => client.file(`/v3/exercises/${id}/fit`),

  webhook: {
    // The ping comes while the webhook is being created, before its secret is known.
    isPing: (notice) => notice?.event === 'PING',
    signatureHeader: 'polar-webhook-signature',
    secretIn: (keys) => keys.webhookSecret,
    sign: (secret, bytes) => createHmac('sha256', secret).update(bytes).digest('hex'),
    read: (notice) => ({
      vendorUserId: idOf(notice.user_id),
      feeds: FEEDS_BY_EVENT.get(notice.event),
    }),
  },
};
