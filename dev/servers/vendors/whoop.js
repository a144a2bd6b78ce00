// Stands in for WHOOP's API v2.
import { createHmac, randomUUID } from 'node:crypto';

import { daysBetween } from '@passada/domain/calendar';
import { VENDORS } from '@passada/domain/devices/catalogue';

import { daysSince, hexOf, OFFSET, workoutsOf } from './members.js';
import { CLIENT } from './oauth.js';

const SPORTS = {
  run: 'running',
  cycle: 'mountain-biking',
  walk: 'hiking/rucking',
  strength: 'weightlifting_msk',
};

const uuidOf = (text) => hexOf(text, 32).replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
const cycleIdOf = (day) => daysBetween('2000-01-01', day.date);
const scored = (score) => ({ score_state: 'SCORED', score });

const workoutOf = ({ isScored = true, ...workout }) => ({
  id: uuidOf(workout.startAt),
  start: workout.startAt,
  end: new Date(Date.parse(workout.startAt) + workout.durationS * 1000),
  timezone_offset: OFFSET.text,
  sport_name: SPORTS[workout.sport] ?? 'activity',
  score_state: 'PENDING_SCORE',
  ...(isScored &&
    scored({
      average_heart_rate: workout.avgHr,
      max_heart_rate: workout.maxHr,
      kilojoule: workout.calories * 4.184,
      percent_recorded: 100,
      distance_meter: workout.distanceM,
      altitude_gain_meter: workout.ascentM ?? null,
    })),
});

const sleepOf = (day) => ({
  id: uuidOf(day.date),
  cycle_id: cycleIdOf(day),
  start: day.asleepAt,
  end: day.wokeAt,
  timezone_offset: OFFSET.text,
  nap: false,
  ...scored({
    respiratory_rate: day.resp,
    stage_summary: {
      total_in_bed_time_milli: Date.parse(day.wokeAt) - Date.parse(day.asleepAt),
      total_awake_time_milli: day.secondsIn('awake') * 1000,
      total_no_data_time_milli: 0,
      total_light_sleep_time_milli: day.secondsIn('light') * 1000,
      total_slow_wave_sleep_time_milli: day.secondsIn('deep') * 1000,
      total_rem_sleep_time_milli: day.secondsIn('rem') * 1000,
    },
  }),
});

const recoveryOf = (day) => ({
  cycle_id: cycleIdOf(day),
  sleep_id: uuidOf(day.date),
  ...scored({
    user_calibrating: false,
    resting_heart_rate: day.restHr,
    hrv_rmssd_milli: day.hrv,
    spo2_percentage: day.spo2,
    skin_temp_celsius: day.skinTemp,
  }),
});

const cycleOf = (day, index, days) => ({
  id: cycleIdOf(day),
  start: day.asleepAt,
  end: days[index - 1]?.asleepAt,
  timezone_offset: OFFSET.text,
  step_count: day.steps,
  ...scored({ kilojoule: day.caloriesOut * 4.184 }),
});

function serveApi(api, { clock, withdraw }) {
  const servePages = (path, recordsOf) =>
    api.get(`/developer/v2${path}`, async ({ member, query }, reply) => {
      const [from, limit] = [Number(atob(query.nextToken ?? '')), Number(query.limit ?? 10)];
      if (limit > 25) return reply.code(400).send();
      const all = recordsOf(query.start ?? 0, member);
      return {
        records: all.slice(from, from + limit).map((record) => ({ ...record, user_id: member.id })),
        next_token: from + limit < all.length ? btoa(from + limit) : null,
      };
    });
  const workouts = (start, member) => workoutsOf(member, start, clock.now()).map(workoutOf);

  servePages('/activity/workout', workouts);
  servePages('/activity/sleep', (start) => daysSince(start, clock.now()).map(sleepOf));
  servePages('/recovery', (start) => daysSince(start, clock.now()).map(recoveryOf));
  servePages('/cycle', (start) => daysSince(start, clock.now()).map(cycleOf));

  api.get(
    '/developer/v2/activity/workout/:id',
    async ({ member, params }, reply) =>
      workouts(0, member).find(({ id }) => id === params.id) ?? reply.code(404).send(),
  );
  api.get('/developer/v2/user/profile/basic', async ({ member }) => ({ user_id: member.id }));
  api.delete('/developer/v2/user/access', ({ member }, reply) => {
    withdraw(member);
    reply.code(204).send();
  });
}

export const whoop = {
  id: VENDORS.whoop,
  name: 'WHOOP',
  oauth: {
    authorizePath: '/oauth/oauth2/auth',
    tokenPath: '/oauth/oauth2/token',
    takesSecretInBody: true,
    lifeS: 3600,
    refreshes: (scope) => scope?.includes('offline'),
    extraFields: () => ({ scope: 'offline' }),
  },
  serveApi,
  refuseToken: (reply) => reply.code(401).send(),
  faults: { rateLimited: (reply) => reply.code(429).header('x-ratelimit-reset', 300).send() },
  sign: (body, now) => ({
    'x-whoop-signature-timestamp': now.getTime(),
    'x-whoop-signature': createHmac('sha256', CLIENT.secret)
      .update(now.getTime() + body)
      .digest('base64'),
  }),
  workoutNotice: (member, workout) => ({
    user_id: member.id,
    id: uuidOf(workout.startAt),
    type: 'workout.updated',
    trace_id: randomUUID(),
  }),
};
