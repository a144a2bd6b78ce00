// What every vendor's stand-in has: members, OAuth, webhooks, and failures on request.
import formBody from '@fastify/formbody';
import Fastify from 'fastify';

import { justFinished } from './members.js';
import { CLIENT, serveOAuth } from './oauth.js';
import { membersPage, RETURN_PAGE } from './pages.js';

const KEPT_CALLS = 1000;

const FAULTS = {
  hang: (reply) => reply.hijack(),
  down: (reply) => reply.code(503).send('Service Unavailable'),
  nonsense: (reply) => reply.type('text/html').send('<h1>Back soon</h1>'),
};

export async function startVendor(vendor, { clock, host, publicHost, apiUrl }) {
  const members = new Map();
  const calls = [];
  let fault = null;

  const app = Fastify({ forceCloseConnections: true });
  await app.register(formBody);
  app.addHook('onRequest', ({ method, url }, reply, next) => {
    const call = `${method} ${url.split('?')[0]}`;
    if (calls.push(call) > KEPT_CALLS) calls.shift();
    if (fault?.calls.test(call)) fault.answer(reply, next);
    else next();
  });

  const oauth = serveOAuth(app, vendor, { clock, members, apiUrl });
  await app.register(async (api) => {
    api.decorateRequest('member', null);
    api.addHook('onRequest', (request, reply, next) => {
      request.member = oauth.memberOf(request);
      if (request.member) next();
      else vendor.refuseToken(reply);
    });
    vendor.serveApi(api, { clock, withdraw: oauth.withdraw });
  });

  /** Sends a signed webhook, and gives the status of its answer. */
  async function notify(notice, headers) {
    const body = JSON.stringify(notice);
    const response = await fetch(`${apiUrl}/v1/vendors/${vendor.id}/webhook`, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        ...vendor.sign(body, clock.now()),
        ...headers,
      },
      body,
    });
    return response.status;
  }

  /** Adds a workout to the member's history, and gives the webhook that would tell of it. */
  function addWorkout(member, fields) {
    const workout = justFinished(clock.now(), fields);
    member.workouts.push(workout);
    return vendor.workoutNotice(member, workout);
  }

  app.get('/', (_, reply) => reply.type('text/html').send(membersPage(vendor, members)));
  app.get('/return', (_, reply) => reply.type('text/html').send(RETURN_PAGE));
  app.post('/members/:id/:action', async ({ params }, reply) => {
    const member = members.get(Number(params.id));
    if (params.action === 'withdraw') oauth.withdraw(member);
    else await notify(addWorkout(member));
    return reply.redirect('/');
  });

  await app.listen({ host, port: 0 });
  const url = `http://${publicHost}:${app.server.address().port}`;
  const settings = {
    URL: url,
    CLIENT_ID: CLIENT.id,
    CLIENT_SECRET: CLIENT.secret,
    ...vendor.settings,
  };
  const named = Object.entries(settings).map(([name, value]) => [
    `${vendor.name.toUpperCase()}_${name}`,
    value,
  ]);

  return {
    env: { ...Object.fromEntries(named), LINK_RETURN_URL: `${url}/return` },
    id: vendor.id,
    url,
    members,
    calls,
    notify,
    addWorkout,
    withdraw: oauth.withdraw,
    /** Answers the `calls` that match with a named fault or `answer(reply)`. Null mends it. */
    fail(how, matching = /./) {
      fault = how && { answer: { ...FAULTS, ...vendor.faults }[how] ?? how, calls: matching };
    },
    /** Holds the next call that matches, and gives the function that lets it through. */
    hold: (matching) =>
      new Promise((resolve) => {
        function answer(_, release) {
          fault = null;
          resolve(release);
        }
        fault = { answer, calls: matching };
      }),
    close: () => app.close(),
  };
}
