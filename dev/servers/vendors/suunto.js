// Stands in for Suunto's Cloud API.
import { createHmac } from 'node:crypto';

import { DAY_MS } from '@passada/domain/calendar';
import { VENDORS } from '@passada/domain/devices/catalogue';

import { daysSince, fileOf, hexOf, OFFSET, timeWithOffset, workoutsOf } from './members.js';
import { pageOf, serveGuides } from './suuntoGuides.js';

const SETTINGS = {
  SUBSCRIPTION_KEY: 'suunto-dev-subscription',
  WEBHOOK_SECRET: 'suunto-dev-webhook-secret',
  APP_NAME: 'Passada',
};
const ACTIVITY_IDS = { run: 1, cycle: 2, walk: 0, duathlon: 93 };
const RESTING_SHARE = 0.75;

const keyOf = (workout) => hexOf(workout.startAt, 24);
const gatewayRefusal = (code) => (reply) => reply.code(401).send(`Access denied. (${code})\n`);

const workoutOf = (workout) => ({
  workoutKey: keyOf(workout),
  activityId: workout.activityId ?? ACTIVITY_IDS[workout.sport],
  startTime: Date.parse(workout.startAt),
  timeOffsetInMinutes: OFFSET.minutes,
  totalTime: workout.durationS,
  totalDistance: workout.distanceM,
  totalAscent: workout.ascentM,
  energyConsumption: workout.calories,
  hrdata: { workoutAvgHR: workout.avgHr, workoutMaxHR: workout.maxHr, max: 205 },
});

/** Live, a night comes again as it grows, first as a nap, and has no bedtimes. */
function sleepsOf(day) {
  const start = timeWithOffset(day.asleepAt);
  const whole = {
    Duration: (Date.parse(day.wokeAt) - Date.parse(day.asleepAt)) / 1000,
    DeepSleepDuration: day.secondsIn('deep'),
    LightSleepDuration: day.secondsIn('light'),
    REMSleepDuration: day.secondsIn('rem'),
    HRAvg: day.restHr,
    HRMin: day.restHr - 5,
    AvgHRV: day.hrv,
    MaxSpo2: day.spo2 / 100,
    IsNap: false,
  };
  return [{ Duration: 5400, IsNap: true }, whole].map((entry) => ({
    timestamp: start,
    entryData: { DateTime: start, SleepId: Date.parse(start) / 1000, ...entry },
  }));
}

function statisticOf(name, days, valueOf) {
  const samples = days.map((day) => ({
    TimeISO8601: `${day.date}T00:00:00${OFFSET.text}`,
    Value: valueOf(day),
  }));
  return { Name: name, Sources: [{ Samples: samples }] };
}

function serveApi(api, { clock, withdraw }) {
  api.addHook('preHandler', async ({ url, headers }, reply) => {
    const hasKey = headers['ocp-apim-subscription-key'] === SETTINGS.SUBSCRIPTION_KEY;
    if (!hasKey && !url.startsWith('/oauth'))
      return gatewayRefusal('SubscriptionKeyInvalid')(reply);
  });

  api.get('/oauth/deauthorize', ({ member }, reply) => {
    withdraw(member);
    reply.send();
  });
  api.get('/v3/workouts', async ({ member, query }) =>
    pageOf(workoutsOf(member, Number(query.since), clock.now()).map(workoutOf), query),
  );
  api.get('/v3/workouts/:key/fit', async ({ member, params }, reply) => {
    const workout = workoutsOf(member, 0, clock.now()).find((one) => keyOf(one) === params.key);
    return workout ? fileOf(workout) : reply.code(403).send();
  });
  api.get('/247samples/sleep', async ({ query }, reply) =>
    query.to - query.from <= 28 * DAY_MS
      ? daysSince(Number(query.from), clock.now()).flatMap(sleepsOf)
      : reply.code(400).send(),
  );
  api.get('/247samples/daily-activity-statistics', async ({ query }) => {
    const days = daysSince(query.startdate, clock.now());
    return [
      statisticOf('stepcount', days, (day) => day.steps),
      statisticOf('energyconsumption', days, (day) => day.caloriesOut * (1 - RESTING_SHARE) * 4184),
    ];
  });
  serveGuides(api, SETTINGS.APP_NAME);
}

export const suunto = {
  id: VENDORS.suunto,
  name: 'Suunto',
  settings: SETTINGS,
  oauth: {
    authorizePath: '/oauth/authorize',
    tokenPath: '/oauth/token',
    lifeS: 86_400,
    refreshes: () => true,
    extraFields: (member) => ({ scope: 'workout', user: member.username }),
  },
  serveApi,
  refuseToken: gatewayRefusal('TokenExpired'),
  faults: {
    badKey: gatewayRefusal('SubscriptionKeyInvalid'),
    rateLimited: (reply) => gatewayRefusal('RateLimitExceeded')(reply.header('retry-after', 300)),
  },
  sign: (body) => ({
    'x-hmac-sha256-signature': createHmac('sha256', SETTINGS.WEBHOOK_SECRET)
      .update(body)
      .digest('hex'),
  }),
  workoutNotice: (member, workout) => ({
    type: 'WORKOUT_CREATED',
    username: member.username,
    workout: workoutOf(workout),
  }),
};
