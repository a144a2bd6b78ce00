// Spoils every field of every route in turn, and damages files for the importer.
import { gzipSync } from 'node:zlib';

import { zipSync } from 'fflate';

import { fitFile, outingAt } from '../../dev/samples/fitFile.js';
import { seededRandom } from '../../dev/samples/outing.js';
import { newFullAccount } from '../support/fillAccount.js';
import { routesOf } from '../support/routes.js';
import { gpxFile, importFile, tcxFile } from '../support/workoutFiles.js';
import { addressOf, bodySchemaOf, goodCallsTo, parametersOf, recordIdsOf } from './calls.js';
import { flawOf, sendRaw } from './replies.js';

const DEPTH = 20_000;
const HOLE = '§';
const DAYS = ['0000-01-01', '0001-01-01', '2027-02-30', '9999-12-31', '+275760-09-13'];

// Written as JSON, since some can't be made by `JSON.stringify`.
const SPOILERS = [
  ...['null', 'true', '[]', '{}', '[null]', '[[1]]', '""', '"text"', '"constructor"'],
  ...['0', '-1', '0.5', '2147483648', '1e15', '1e308', '1e999', '-1e999', '5e-324'],
  ...['"a\\u0000b"', '"\\ud83c"', '"%"', `"${'9'.repeat(20_000)}"`],
  ...DAYS.flatMap((day) => [`"${day}"`, `"${day}T00:00:00Z"`]),
  ...['"2026-12-31T23:59:60Z"', '"2027-01-02T10:00:00+23:59"', '"2027-01-02T10:00:00+03"'],
  ...['{"toString":1,"valueOf":1}', '{"__proto__":{"id":1}}', '{"length":1e9}'],
  '['.repeat(DEPTH) + ']'.repeat(DEPTH),
  `${'{"a":'.repeat(DEPTH)}1${'}'.repeat(DEPTH)}`,
  '{"cut":',
];

/** The path to `value`, to all inside it, and to each field that its schema also allows. */
function placesIn(value, schema, path) {
  if (typeof value !== 'object') return [path];
  const variants = schema?.anyOf ?? [schema];
  const fields = Object.assign({}, ...variants.map((variant) => variant?.properties));
  const keys = Array.isArray(value) ? [0] : Object.keys({ ...fields, ...value });
  const inside = (key) => placesIn(value[key], fields[key] ?? schema?.items, [...path, key]);
  return [path, ...keys.flatMap(inside)];
}

const placesOf = (route, { body }) => [
  ...parametersOf(route, 'path').map(({ name }) => ['params', name]),
  ...parametersOf(route, 'query').map(({ name }) => ['query', name]),
  ...(route.method === 'get' ? [] : placesIn(body, bodySchemaOf(route), ['body'])),
];

function spoil(route, good, place, spoiler) {
  const call = structuredClone(good);
  place.slice(0, -1).reduce((outer, key) => outer[key], call)[place.at(-1)] = HOLE;
  const asText = spoiler.replaceAll('"', '').replace('\\u00', '%');
  return {
    method: route.method,
    address: addressOf(route, call).replace(HOLE, asText),
    body: JSON.stringify(call.body)?.replace(`"${HOLE}"`, spoiler),
  };
}

async function openAccount(server) {
  const athlete = await newFullAccount(server);
  return { ...athlete, ids: await recordIdsOf(athlete) };
}

// What is taken in can break a later read, so these follow every write that was accepted.
const READS = [
  '/v1/me',
  '/v1/plan',
  '/v1/workouts',
  '/v1/health',
  '/v1/progress',
  '/v1/race',
  '/v1/races',
  '/v1/plan/ladder',
  '/v1/fitness',
  '/v1/fitness/trend',
];

async function readBack(server, { token }) {
  const read = (address) => sendRaw(server, { method: 'get', address, token });
  const flaws = (await Promise.all(READS.map(read))).map(flawOf);
  const index = flaws.findIndex(Boolean);
  return index >= 0 && `afterwards GET ${READS[index]} ${flaws[index]}`;
}

/** Sends a seeded `share` of all the pairs of a field and a spoiler. */
export async function spoilEveryRoute(server, { share }) {
  const random = seededRandom(1);
  const outcome = { requests: 0, problems: [] };
  let account = await openAccount(server);

  async function attempt(route, example, place, spoiler) {
    const good = goodCallsTo(route, account.ids)[example];
    const request = { ...spoil(route, good, place, spoiler), token: account.token };
    const reply = await sendRaw(server, request);
    if (reply.status === 429) {
      await server.context.db('rateLimits').delete();
      return attempt(route, example, place, spoiler);
    }
    const isWritten = route.method !== 'get' && !route.isPublic && reply.status < 300;
    // A deletion or a sign-out has used up what later calls need.
    if (reply.status === 204 || reply.body?.deleted) account = await openAccount(server);
    return flawOf(reply) ?? (isWritten && readBack(server, account));
  }

  for (const route of await routesOf(server)) {
    for (const [example, call] of goodCallsTo(route, account.ids).entries()) {
      for (const place of placesOf(route, call)) {
        for (const spoiler of SPOILERS.filter(() => random() < share)) {
          const flaw = await attempt(route, example, place, spoiler);
          const what = `${route.name} with ${place.join('.')} = ${spoiler.slice(0, 30)}`;
          outcome.requests += 1;
          if (flaw) outcome.problems.push(`${what}: ${flaw}`);
        }
      }
    }
  }
  return outcome;
}

const ODD_NUMBERS = ['', '-1', 'NaN', '1e999', '99999999999999999999', '0x10', '&#0;'];

const DAMAGES = [
  (bytes, below) => bytes.map((byte) => (below(bytes.length) < 6 ? below(256) : byte)),
  (bytes, below) => bytes.subarray(0, below(bytes.length)),
  (bytes, below) =>
    Buffer.concat([bytes.subarray(0, below(bytes.length)), bytes.subarray(below(bytes.length))]),
  (bytes, below) => {
    const oddly = (number) => ODD_NUMBERS[below(200)] ?? number;
    return Buffer.from(bytes.toString('latin1').replace(/[\d.]+/g, oddly), 'latin1');
  },
];

export async function damageFiles(server, { rounds }) {
  const random = seededRandom(2);
  const below = (limit) => Math.floor(random() * limit);
  const run = outingAt('2027-01-03T10:00:00Z', { durationS: 60, pauses: [{ from: 20, to: 30 }] });
  const zip = zipSync({ 'run.fit': Uint8Array.from(fitFile([run])) }, { mtime: run.at(0) });
  const files = [fitFile([run]), tcxFile(run), gpxFile(run), gzipSync(gpxFile(run)), zip];
  const athlete = await server.newAthlete();

  const problems = [];
  for (let round = 0; round < rounds; round += 1) {
    const damage = DAMAGES[round % DAMAGES.length];
    const bytes = damage(Buffer.from(files[round % files.length]), below);
    const flaw = flawOf(await importFile(athlete, bytes));
    if (flaw) problems.push(`Damaged file ${round}: ${flaw}`);
  }
  return { problems: [...problems, await readBack(server, athlete)].filter(Boolean) };
}
