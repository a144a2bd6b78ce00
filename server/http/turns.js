// Makes each caller's requests to a route wait behind their own, unread, so that a flood of them
// takes neither the memory, the connections nor the time that other athletes need.
import { performance } from 'node:perf_hooks';
import { setImmediate as nextRound, setTimeout as sleep } from 'node:timers/promises';

import { lineOf } from '../core/lines.js';
import { tooManyRequests } from '../core/rateLimit.js';
import { bearerTokenOf } from './access.js';
import { MAY_HANG, routeOf } from './limits.js';

const AT_ONCE = 2;
const MOST_WAITING = 1000;
const HANGING_AFTER_MS = 250;
// While others are about, a backlog rests this many times as long as it kept the process busy.
const REST_FACTOR = 4;
const LONGEST_REST_MS = 2000;
const ABOUT_MS = 1000;

const hasBacklog = (line) => line.size + line.pending > AT_ONCE;

const callerOf = (request) =>
  (request.routeOptions.config.access !== 'public' && bearerTokenOf(request)) || request.ip;

/** Hanging up must not end a turn whose work goes on, so no work starts unwatched. */
function watchWork(route) {
  const { handler } = route;
  route.handler = (request, reply) => {
    if (reply.raw.destroyed) return reply.hijack();
    request.work = Promise.resolve(handler(request, reply));
    return request.work;
  };
}

async function serve(request, reply, proceed) {
  const closed = new Promise((resolve) => reply.raw.once('close', resolve));
  proceed();
  await closed;
  await Promise.allSettled([request.work]);
  // Requests that are answered on the spot would otherwise never be seen to queue.
  await nextRound();
}

/** The last two callers that had no backlog are enough to tell whether anyone else is about. */
function createVisits() {
  let visits = [];
  const ofOthers = (caller) => visits.filter((visit) => visit.caller !== caller);
  return {
    note(caller) {
      visits = [{ caller, at: performance.now() }, ...ofOthers(caller)].slice(0, 2);
    },
    areOthersAbout: (caller) =>
      ofOthers(caller).some(({ at }) => performance.now() - at < ABOUT_MS),
  };
}

export function takeTurns(app) {
  const visits = createVisits();
  app.decorateRequest('work', null);
  app.addHook('onRoute', watchWork);
  app.addHook('onRequest', (request, reply, proceed) => {
    const [caller, route] = [callerOf(request), routeOf(request)];
    const line = lineOf(`${route} ${caller}`, AT_ONCE);
    if (line.size >= MOST_WAITING) return proceed(tooManyRequests(60));
    if (!hasBacklog(line)) visits.note(caller);

    line.add(async () => {
      if (request.raw.socket.destroyed) return;
      const before = performance.eventLoopUtilization();
      const served = serve(request, reply, proceed);
      await (MAY_HANG.includes(route) ? Promise.race([served, sleep(HANGING_AFTER_MS)]) : served);
      if (!hasBacklog(line) || !visits.areOthersAbout(caller)) return;
      const busyMs = performance.eventLoopUtilization(before).active;
      await sleep(Math.min(REST_FACTOR * busyMs, LONGEST_REST_MS));
    });
  });
}
