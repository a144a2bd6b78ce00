// Stands in for Polar AccessLink v3.
import { createHmac } from 'node:crypto';

import { DAY_MS, daysBetween } from '@passada/domain/calendar';
import { VENDORS } from '@passada/domain/devices/catalogue';

import {
  daysSince,
  fileOf,
  hexOf,
  localTime,
  OFFSET,
  timeWithOffset,
  workoutsOf,
} from './members.js';

const WEBHOOK_SECRET = 'polar-dev-webhook-secret';
const SPORTS = { run: 'ROAD_RUNNING', cycle: 'ROAD_BIKING', walk: 'WALKING' };

const idOf = (workout) => hexOf(workout.startAt, 8);

const exerciseOf = (workout) => ({
  id: idOf(workout),
  start_time: localTime(workout.startAt),
  start_time_utc_offset: OFFSET.minutes,
  duration: `PT${Math.floor(workout.durationS / 60)}M${workout.durationS % 60}S`,
  distance: workout.distanceM,
  calories: workout.calories,
  heart_rate: { average: workout.avgHr, maximum: workout.maxHr },
  sport: 'OTHER',
  detailed_sport_info: SPORTS[workout.sport] ?? null,
  has_route: true,
});

const nightOf = (day) => ({
  date: day.date,
  sleep_start_time: timeWithOffset(day.asleepAt),
  sleep_end_time: timeWithOffset(day.wokeAt),
  light_sleep: day.secondsIn('light'),
  deep_sleep: day.secondsIn('deep'),
  rem_sleep: day.secondsIn('rem'),
  unrecognized_sleep_stage: 0,
  total_interruption_duration: day.secondsIn('awake'),
});

const rechargeOf = (day) => ({
  date: day.date,
  heart_rate_avg: day.restHr,
  heart_rate_variability_avg: day.hrv,
  breathing_rate_avg: day.resp,
});

const skinTemperatureOf = (day) => ({
  sleep_date: day.date,
  sleep_time_skin_temperature_celsius: day.skinTemp,
  deviation_from_baseline_celsius: day.skinTemp - 34,
});

const activityOf = (day) => ({
  start_time: `${day.date}T00:00:00`,
  end_time: `${day.date}T23:59:59`,
  steps: day.steps,
  calories: day.caloriesOut,
});

function serveApi(api, { clock, withdraw }) {
  const lastNights = () => daysSince(clock.now() - 27 * DAY_MS, clock.now());
  // Polar lists only what is uploaded after registration. This watch uploads its last week then.
  const exercises = (member) =>
    workoutsOf(
      member,
      Math.max(member.registeredAt - 7 * DAY_MS, clock.now() - 30 * DAY_MS),
      clock.now(),
    );

  const datedRoute =
    (recordOf) =>
    async ({ query }, reply) => {
      if (!(daysBetween(query.from, query.to) <= 28)) return reply.code(400).send();
      const records = daysSince(query.from, clock.now()).map(recordOf);
      return records.length ? records : reply.code(204).send();
    };

  api.addHook('preHandler', async ({ method, member }, reply) => {
    if (method === 'GET' && !member.registeredAt) return reply.code(403).send();
  });

  api.post('/v3/users', async ({ member, body }, reply) => {
    if (member.registeredAt) return reply.code(409).send();
    member.registeredAt = clock.now();
    return { 'polar-user-id': member.id, 'member-id': body['member-id'] };
  });
  api.delete('/v3/users/:id', ({ member, params }, reply) => {
    if (Number(params.id) !== member.id) return reply.code(403).send();
    member.registeredAt = null;
    withdraw(member);
    return reply.code(204).send();
  });

  api.get('/v3/exercises', async ({ member }) => exercises(member).map(exerciseOf));
  api.get('/v3/exercises/:id/fit', async ({ member, params }, reply) => {
    const workout = exercises(member).find((one) => idOf(one) === params.id);
    return workout ? fileOf(workout) : reply.code(404).send();
  });
  api.get('/v3/users/sleep', async () => ({ nights: lastNights().map(nightOf) }));
  api.get('/v3/users/nightly-recharge', async () => ({ recharges: lastNights().map(rechargeOf) }));
  api.get('/v3/users/biosensing/skintemperature', datedRoute(skinTemperatureOf));
  api.get('/v3/users/activities', datedRoute(activityOf));
}

export const polar = {
  id: VENDORS.polar,
  name: 'Polar',
  settings: { WEBHOOK_SECRET },
  oauth: {
    authorizePath: '/oauth2/authorization',
    tokenPath: '/v2/oauth2/token',
    lifeS: 31_535_999,
    refreshes: () => false,
    extraFields: (member) => ({ x_user_id: member.id }),
  },
  serveApi,
  refuseToken: (reply) => reply.code(401).send(),
  faults: {
    consentNeeded: (reply) => reply.code(403).send(),
    rateLimited: (reply) =>
      reply
        .code(429)
        .headers({
          'ratelimit-usage': '521, 900',
          'ratelimit-limit': '520, 5100',
          'ratelimit-reset': '300, 40000',
        })
        .send(),
  },
  sign: (body) => ({
    'polar-webhook-signature': createHmac('sha256', WEBHOOK_SECRET).update(body).digest('hex'),
  }),
  workoutNotice: (member, workout) => ({
    event: 'EXERCISE',
    user_id: member.id,
    entity_id: idOf(workout),
    timestamp: workout.startAt,
  }),
};
