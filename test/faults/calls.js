// Good calls to any route: made from its description, with examples where that doesn't say enough.
import { randomUUID } from 'node:crypto';

import { PERSONAL } from '../support/fillAccount.js';
import { TODAY } from '../support/readings.js';
import { newAddress, PROFILE } from '../support/server.js';

const STRINGS = {
  email: newAddress,
  uuid: randomUUID,
  date: () => TODAY,
  'date-time': () => `${TODAY}T09:00:00Z`,
};
const NIGHT = { startAt: '2027-01-04T02:00:00Z', endAt: '2027-01-04T09:00:00Z' };
const RUN = { sport: 'run', startAt: '2026-12-29T10:00:00Z' };
const SAMPLES = {
  heartRate: [0, 10, 20].map((t) => ({ t, bpm: 140 })),
  pauses: [{ from: 30, to: 40 }],
};
const fixAt = (t) => ({ ...PERSONAL.place, t, lon: t / 4e4, alt: 12, accuracy: 5 });
const fromStore = (fields) => ({ externalId: randomUUID(), origin: 'watch', ...fields });
const aReading = (fields) => ({ readings: [fromStore({ at: NIGHT.endAt, ...fields })] });

const EXAMPLES = {
  'PUT /v1/me': () => [
    {
      ...PROFILE,
      goal: 'getFaster',
      recentRace: { distanceM: 5000, durationS: 1500, date: '2026-12-06' },
      thresholdPowerW: 220,
      dayLimitsMin: [60, null, 60, null, 60, 120, 120],
    },
  ],
  'PATCH /v1/me': () => [{ ...PROFILE, weekdays: [0, 2, 4, 5], usualTime: '07:30' }],
  'POST /v1/auth/verify': () => [{ code: '123456' }],
  'POST /v1/workouts': () => [
    { ...RUN, ...SAMPLES, endS: 60, points: [0, 10, 20].map(fixAt) },
    {
      ...RUN,
      endS: 60,
      isIndoor: true,
      distanceM: 200,
      laps: [{ from: 0, to: 60, step: 0 }],
      power: [{ t: 0, value: 200 }],
      cadence: [{ t: 0, value: 85 }],
    },
    { ...RUN, endS: undefined, durationS: 600 },
  ],
  'POST /v1/workouts/{id}/trim': () => [{ durationS: 300 }],
  'PATCH /v1/workouts/{id}': () => [
    { note: 'Windy', countsFor: { date: TODAY, index: 0 } },
    { distanceM: 5000, isRace: true, ignoresHeartRate: true },
  ],
  'POST /v1/health/readings': () => [
    { kind: 'bpSys', systolic: 120, diastolic: 80, at: NIGHT.endAt },
    { kind: 'weight', weightKg: 70, date: TODAY, time: '07:00' },
  ],
  'POST /v1/sync': () => [
    { workouts: [fromStore({ ...RUN, ...SAMPLES, durationS: 600 })], deletions: ['w1'] },
    { workouts: [fromStore({ ...RUN, durationS: 600, legs: [{ ...RUN, durationS: 300 }] })] },
    aReading({ kind: 'sleep', value: 400, ...NIGHT, stages: [{ stage: 'deep', ...NIGHT }] }),
    aReading({ kind: 'sleep', value: 400, stages: { deep: 90 } }),
    aReading({ kind: 'bpSys', value: 120, value2: 80 }),
  ],
  'POST /v1/proposals': () => [
    {},
    { kind: 'away', date: '2027-01-05', toDate: '2027-01-09' },
    { kind: 'move', date: TODAY, toDate: '2027-01-05' },
    { kind: 'lessTime', date: TODAY, minutes: 15 },
    { kind: 'ill', days: 2 },
    { kind: 'skip', date: '2027-01-09' },
    { kind: 'swapSport', date: '2027-01-09', sport: 'cycle' },
    { kind: 'pain', place: 'knee', level: 4, changesGait: false, atRest: false, onBone: false },
  ],
  'PUT /v1/race': () => [{ date: '2027-06-06', distanceM: 10_000, goalS: 3000 }],
  'PUT /v1/races/{date}': () => [{ officialS: 1490, officialM: 5000 }],
  'POST /v1/messages': ({ workouts, proposals }) => [
    { about: { kind: 'workout', id: workouts } },
    { about: { kind: 'proposal', id: proposals } },
  ],
};

/** The least that a schema accepts. */
function exampleOf(schema, name) {
  if (schema.anyOf) return exampleOf(schema.anyOf[0]);
  if (schema.enum) return schema.enum[0];
  if (name === 'clientId') return randomUUID();
  if (schema.type === 'string') return STRINGS[schema.format]?.() ?? 'text';
  if (schema.type !== 'object') return schema.minimum ?? 1;
  const field = (key) => [key, exampleOf(schema.properties[key], key)];
  return Object.fromEntries((schema.required ?? []).map(field));
}

export const bodySchemaOf = ({ operation }) =>
  operation.requestBody?.content['application/json']?.schema;

export const parametersOf = ({ operation }, place) =>
  (operation.parameters ?? []).filter((parameter) => parameter.in === place);

/** The id of one of the athlete's records, by the word that comes before `{id}` in a path. */
export async function recordIdsOf(athlete) {
  const weight = { kind: 'weight', weightKg: PERSONAL.weightKg };
  return {
    workouts: (await athlete.get('/v1/workouts')).body.items.find(({ note }) => note).id,
    imports: athlete.importId,
    readings: (await athlete.post('/v1/health/readings', weight)).body.id,
    proposals: (await athlete.post('/v1/proposals', {})).body.id,
  };
}

function paramOf({ path }, { name, schema }, ids) {
  if (name !== 'id') return exampleOf(schema, name);
  const [, kind] = /(\w+)\/\{id\}/.exec(path);
  if (!ids[kind]) throw new Error(`Add an id of ${kind} to recordIdsOf.`);
  return ids[kind];
}

/** Each call is `{ params, query, body }`, with fresh client ids. */
export function goodCallsTo(route, ids) {
  const params = parametersOf(route, 'path').map((one) => [one.name, paramOf(route, one, ids)]);
  const query = parametersOf(route, 'query').flatMap((one) =>
    one.required ? [[one.name, exampleOf(one.schema)]] : [],
  );
  const schema = bodySchemaOf(route);
  return (EXAMPLES[route.name]?.(ids) ?? [{}]).map((example) => ({
    params: Object.fromEntries(params),
    query: Object.fromEntries(query),
    body: schema && { ...exampleOf(schema), ...example },
  }));
}

export function addressOf({ path }, { params, query }) {
  const filled = path.replace(/\{(\w+)\}/g, (_, name) => params[name]);
  return `${filled}?${Object.entries(query)
    .map((pair) => pair.join('='))
    .join('&')}`;
}
