// What holds for every route in the OpenAPI description, and so for any new one.
import { STAND_INS } from '../../dev/servers/index.js';
import { ALLOWANCES } from '../../server/http/limits.js';
import { addressOf, bodySchemaOf, goodCallsTo, recordIdsOf } from '../faults/calls.js';
import { flawOf, sendRaw } from '../faults/replies.js';
import { rowsMentioning } from '../support/catalogue.js';
import { newFullAccount, PERSONAL } from '../support/fillAccount.js';
import { routesOf } from '../support/routes.js';
import { serverForTests } from '../support/serverForTests.js';

const server = serverForTests({ standIns: STAND_INS });

const PUBLIC = [
  'GET /healthz',
  'GET /privacy',
  'GET /v1/auth/providers',
  'GET /v1/openapi.json',
  'GET /v1/vendors/{vendor}/callback',
  'POST /v1/auth/code',
  'POST /v1/auth/deleted',
  'POST /v1/auth/nonce',
  'POST /v1/auth/social',
  'POST /v1/auth/verify',
  'POST /v1/vendors/{vendor}/webhook',
];

const WITHOUT_JSON_BODY = [
  'POST /v1/auth/nonce',
  'POST /v1/links/{vendor}/consent',
  'POST /v1/links/{vendor}/sync',
  'POST /v1/plan',
  'POST /v1/proposals/{id}/approve',
  'POST /v1/proposals/{id}/reject',
  'POST /v1/vendors/{vendor}/webhook',
  'POST /v1/workouts/import',
];

let routes, owner, ids;
beforeAll(async () => {
  routes = await routesOf(server);
  owner = await newFullAccount(server);
  ids = await recordIdsOf(owner);
});

const namesWhere = (isMeant) =>
  routes.flatMap((route) => (isMeant(route) ? route.name : [])).sort();
const guardedRoutes = () => routes.filter(({ name }) => !PUBLIC.includes(name));

const send = (route, call, token) =>
  sendRaw(server, {
    method: route.method,
    address: addressOf(route, call),
    body: JSON.stringify(call.body),
    token,
  });

test('it has a summary, and schemas for what it takes and gives', () => {
  const describesReply = ({ operation }) =>
    Object.entries(operation.responses).some(
      ([status, reply]) => status < 400 && (reply.content || status !== '200'),
    );
  expect(namesWhere((route) => !route.operation.summary || !describesReply(route))).toEqual([]);
  expect(
    namesWhere((route) => ['post', 'put', 'patch'].includes(route.method) && !bodySchemaOf(route)),
  ).toEqual(WITHOUT_JSON_BODY);
  expect(namesWhere(({ operation }) => JSON.stringify(operation).includes('"type":[]'))).toEqual(
    [],
  );
});

test('it needs a live token, unless it is public by design', async () => {
  expect(namesWhere(({ isPublic }) => isPublic)).toEqual(PUBLIC);

  const signedOut = await server.newAthlete();
  await signedOut.post('/v1/auth/sign-out');
  for (const route of guardedRoutes()) {
    for (const token of [null, 'invented', signedOut.token]) {
      const { status, body } = await send(route, goodCallsTo(route, ids)[0], token);
      expect([route.name, status, body.error?.code]).toEqual([route.name, 401, 'signedOut']);
    }
  }
});

test('no reply of it may be cached, refusals included', async () => {
  for (const { path } of routes.filter(({ method }) => method === 'get')) {
    for (const client of [owner, server.stranger]) {
      const { headers } = await client.get(path);
      expect([path, headers.get('cache-control')]).toEqual([path, 'no-store']);
    }
  }
});

test('each allowance belongs to a route', () => {
  const known = routes.map(({ name }) => name.replace(/\{(\w+)\}/g, ':$1'));
  expect(Object.keys(ALLOWANCES).filter((route) => !known.includes(route))).toEqual([]);
});

test('it never shows or changes another athlete’s records', async () => {
  const ownersRows = () => rowsMentioning(server.context.db, [owner.id]);
  const before = await ownersRows();
  const { externalId } = (await owner.get(`/v1/workouts/${ids.workouts}`)).body;
  const [message] = (await owner.get('/v1/messages')).body.items;
  const secrets = [owner.id, owner.email, message.id, 'knee', PERSONAL.weightKg];

  let other = await server.newAthlete();
  for (const route of guardedRoutes()) {
    // The other athlete knows the owner's ids, also those that the owner's phone chose.
    const clientId = route.path === '/v1/messages' ? message.clientId : externalId;
    const calls = [ids, { ...ids, workouts: externalId }].flatMap((its) => goodCallsTo(route, its));
    for (const call of calls) {
      const body = call.body && { ...call.body, clientId, id: owner.id, userId: owner.id };
      const { status, text } = await send(route, { ...call, body }, other.token);
      const shown = [...secrets, ...Object.values(ids)].filter((secret) => text.includes(secret));
      expect([route.name, shown]).toEqual([route.name, []]);
      expect(`${route.name} ${text}`).not.toMatch(/"code":"(invalid|unexpected|signedOut)"/);
      if (route.path.includes('{id}')) expect([route.name, status]).toEqual([route.name, 404]);
      if (route.method !== 'get' && status < 300) other = await server.newAthlete();
    }
  }
  expect(await ownersRows()).toEqual(before);
});

test.each([
  ['an unknown route', { address: '/v1/nothing' }],
  ['an unknown method', { method: 'put' }],
  ['a broken address', { address: '/v1/workouts/%E0%A4%A' }],
  ['endless headers', { headers: { cookie: 'a'.repeat(20_000) } }],
  ['a body of another type', { body: 'a=1', headers: { 'content-type': 'text/csv' } }],
  ['a body past 1 MB', { body: ' '.repeat(2 ** 20 + 1) }],
])('%s is refused in our own words', async (_, request) => {
  const reply = await sendRaw(server, { method: 'post', address: '/v1/auth/code', ...request });
  expect([reply.status >= 400, flawOf(reply)]).toEqual([true, null]);
});
