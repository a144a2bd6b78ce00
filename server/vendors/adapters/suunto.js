// Suunto Cloud API. Its allowance is small, so whatever a notice holds is not asked for again.
import { createHmac } from 'node:crypto';

import { VENDORS } from '@passada/domain/devices/catalogue';
import { decodeJwt } from 'jose';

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

// Live records may have no bedtimes.
function nightOf({ timestamp, entryData: night }) {
  const start = night.BedtimeStart ?? night.DateTime ?? timestamp;
  const end = night.BedtimeEnd ? momentOf(night.BedtimeEnd) : momentOf(start, night.Duration);
  const shared = { externalId: momentOf(start).at, ...end };
  const [light, deep, rem] = ['Light', 'Deep', 'REM'].map(
    (stage) => night[`${stage}SleepDuration`] ?? 0,
  );
  const stagedS = light + deep + rem;
  const seconds = light
    ? { light, deep, rem, awake: Math.max(0, night.Duration - stagedS) }
    : { unstaged: night.Duration };
  const measures = { restHr: night.HRAvg, hrv: night.AvgHRV, spo2: (night.MaxSpo2 ?? 0) * 100 };
  return [sleepOf(shared, start, seconds), ...(night.IsNap ? [] : readingsOf(shared, measures))];
}

/** A night comes again each time that it grows, under the same id. The longest must be the last. */
const nightsOf = (records) =>
  readEach(records, nightOf).sort((a, b) => (a?.at ?? '').localeCompare(b?.at ?? ''));

function totalOf(name, { TimeISO8601: time, Value: value }, watch) {
  const date = time.slice(0, 10);
  const shared = { externalId: `${date}/${watch}`, ...momentOn(date) };
  if (name === 'stepcount') return readingsOf(shared, { steps: Number(value) });
  if (name !== 'energyconsumption') return [];
  return readingsOf(
    { ...shared, method: 'active' },
    { caloriesOut: Math.round(value / JOULES_PER_KCAL) },
  );
}

// Each of the athlete's watches has its own count, and the day's largest is the one shown.
const totalsOf = ({ Name: name, Sources: sources }) =>
  sources.flatMap(({ Samples: samples }, watch) =>
    readEach(samples, (sample) => totalOf(name, sample, watch)),
  );

// The gateway answers 401 and 403 to much else than a bad token, and then names the cause.
function troubleCodeOf({ status, bytes, url }) {
  if (status !== 401 && status !== 403) return null;
  const text = bytes.toString();
  if (/quota|RateLimitExceeded/i.test(text)) return 'rateLimited';
  const areGuidesForbidden = status === 403 && url.includes('/guides/');
  const isOurFault = areGuidesForbidden || /subscription ?key|OperationNotFound/i.test(text);
  return isOurFault ? 'misconfigured' : 'expired';
}

function deliveryIn({ type, workout, samples }) {
  if (type === 'WORKOUT_CREATED') return { workouts: readEach([workout], workoutOf) };
  return type === 'SUUNTO_247_SLEEP_CREATED' ? { readings: nightsOf(samples) } : null;
}

export const suunto = {
  id: VENDORS.suunto,
  prefix: 'SUUNTO',
  addresses: {
    authorize: 'https://cloudapi-oauth.suunto.com/oauth/authorize',
    token: 'https://cloudapi-oauth.suunto.com/oauth/token',
    api: 'https://cloudapi.suunto.com',
  },
  headersFor: (keys) => ({ 'ocp-apim-subscription-key': keys.subscriptionKey }),
  troubleCodeOf,
  // In an outage it has refused good tokens, and taken them again later.
  doubtHours: 12,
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
      return { readings: nightsOf((await client.json('/247samples/sleep', query)) ?? []) };
    },

    async activity(client, span) {
      const statistics = await client.json('/247samples/daily-activity-statistics', {
        startdate: withinFourWeeks(span).toISOString(),
        enddate: span.now.toISOString(),
      });
      return { readings: readEach(statistics ?? [], totalsOf) };
    },
  },

  fileOf: (client, key) => client.file(`/v3/workouts/${key}/fit`, [403, 404]),
  watch: suuntoGuides,

  webhook: {
    signatureHeader: 'x-hmac-sha256-signature',
    secretIn: (keys) => keys.webhookSecret,
    sign: (secret, bytes) => createHmac('sha256', secret).update(bytes).digest('hex'),
    read: (notice) => ({ vendorUserId: idOf(notice.username), delivery: deliveryIn(notice) }),
  },
};
