// Suunto Cloud API. Its allowance is small, so whatever a notice holds is not asked for again.
import { createHmac } from 'node:crypto';

import { decodeJwt } from 'jose';

import {
  idOf,
  momentOf,
  readEach,
  readingsOf,
  sleepOf,
  sportIn,
  withinFourWeeks,
} from './records.js';
import { ACTIVITY_IDS, everyPage } from './suuntoApi.js';
import { suuntoGuides } from './suuntoGuides.js';

const JOULES_PER_KCAL = 4184;
const SPENT_QUOTA_WAIT_S = 6 * 3600;

const workoutOf = (workout) => ({
  externalId: idOf(workout.workoutKey),
  sport: sportIn(ACTIVITY_IDS, workout.activityId),
  startAt: new Date(workout.startTime).toISOString(),
  utcOffsetMin: workout.timeOffsetInMinutes,
  totals: {
    durationS: workout.totalTime,
    distanceM: workout.totalDistance,
    ascentM: workout.totalAscent,
    calories: workout.energyConsumption,
    avgHr: workout.hrdata?.workoutAvgHR,
    // `hrdata.max` is the athlete's setting, and not this workout's peak.
    maxHr: workout.hrdata?.workoutMaxHR,
  },
});

function nightOf({ entryData: night }) {
  const shared = { externalId: momentOf(night.BedtimeStart).at, ...momentOf(night.BedtimeEnd) };
  const [light, deep, rem] = ['Light', 'Deep', 'REM'].map(
    (stage) => night[`${stage}SleepDuration`] ?? 0,
  );
  const stagedS = light + deep + rem;
  const seconds = light
    ? { light, deep, rem, awake: Math.max(0, night.Duration - stagedS) }
    : { unstaged: night.Duration };
  const measures = { restHr: night.HRAvg, hrv: night.AvgHRV, spo2: night.MaxSpo2 * 100 };
  return [
    sleepOf(shared, night.BedtimeStart, seconds),
    ...(night.IsNap ? [] : readingsOf(shared, measures)),
  ];
}

function totalsOf({ Name: name, Sources: sources }) {
  // Each of the athlete's watches has its own count, and the day's largest is the one shown.
  return sources.flatMap(({ Samples: samples }, watch) =>
    readEach(samples, ({ TimeISO8601: time, Value: value }) =>
      readingsOf(
        { externalId: `${time.slice(0, 10)}/${watch}`, ...momentOf(time) },
        {
          steps: name === 'stepcount' && value,
          caloriesOut: name === 'energyconsumption' && Math.round(value / JOULES_PER_KCAL),
        },
      ),
    ),
  );
}

// The gateway answers 401 to much else than a bad token, and names the cause in brackets.
function troubleCodeOf({ status, bytes }) {
  const text = bytes.toString();
  if (status === 403) return /quota/i.test(text) ? 'rateLimited' : 'misconfigured';
  if (text.includes('(RateLimitExceeded)')) return 'rateLimited';
  return status === 401 && !text.includes('(Token') ? 'misconfigured' : null;
}

function deliveryIn({ type, workout, samples }) {
  if (type === 'WORKOUT_CREATED') return { workouts: readEach([workout], workoutOf) };
  return type === 'SUUNTO_247_SLEEP_CREATED' ? { readings: readEach(samples, nightOf) } : null;
}

export const suunto = {
  id: 'vendorC',
  prefix: 'SUUNTO',
  addresses: {
    authorize: 'https://cloudapi-oauth.suunto.com/oauth/authorize',
    token: 'https://cloudapi-oauth.suunto.com/oauth/token',
    api: 'https://cloudapi.suunto.com',
  },
  headersFor: (keys) => ({ 'ocp-apim-subscription-key': keys.subscriptionKey }),
  troubleCodeOf,
  secondsToWait: ({ status, headers }) =>
    Number(headers.get('retry-after')) || (status === 403 ? SPENT_QUOTA_WAIT_S : null),

  identify: (_, grant) => idOf(decodeJwt(grant.access_token).user),
  revoke: (client, { tokenUrl, clientId }) =>
    client.call(new URL('deauthorize', tokenUrl).href, { query: { client_id: clientId } }),

  feeds: {
    async workouts(client, { since }) {
      const query = { since: since.getTime(), 'filter-by-modification-time': false };
      return { workouts: readEach(await everyPage(client, '/v3/workouts', query), workoutOf) };
    },

    async sleep(client, span) {
      const query = { from: withinFourWeeks(span).getTime(), to: span.now.getTime() };
      return { readings: readEach((await client.json('/247samples/sleep', query)) ?? [], nightOf) };
    },

    async activity(client, span) {
      const statistics = await client.json('/247samples/daily-activity-statistics', {
        startdate: withinFourWeeks(span).toISOString(),
        enddate: span.now.toISOString(),
      });
      return { readings: readEach(statistics ?? [], totalsOf) };
    },
  },

  fileOf: (client, key) => client.file(`/v3/workouts/${key}/fit`),
  watch: suuntoGuides,

  webhook: {
    signatureHeader: 'x-hmac-sha256-signature',
    secretIn: (keys) => keys.webhookSecret,
    sign: (secret, bytes) => createHmac('sha256', secret).update(bytes).digest('hex'),
    read: (notice) => ({ vendorUserId: idOf(notice.username), delivery: deliveryIn(notice) }),
  },
};
