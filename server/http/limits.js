// What one caller may ask of each route. Real use, a first import included, meets none of these.
import { createRateLimit } from '../core/rateLimit.js';

const perMinute = (name, times) => ({ name, times, seconds: 60 });
const perQuarterHour = (name, times) => ({ name, times, seconds: 900 });

const edits = perMinute('edits', 600);
const downloads = perMinute('downloads', 600);
const planning = perMinute('planning', 2000);

/** An athlete's allowance on each costly route. Routes with the same allowance share it. */
export const ALLOWANCES = {
  'POST /v1/workouts': perQuarterHour('uploads', 6000),
  'POST /v1/workouts/import': perQuarterHour('imports', 2000),
  'POST /v1/workouts/:id/trim': perMinute('trims', 60),
  'PATCH /v1/workouts/:id': edits,
  'GET /v1/workouts/:id/gpx': downloads,
  'GET /v1/plan/sessions/:date/:index': downloads,
  'GET /v1/plan/files/:date': downloads,
  'POST /v1/sync': perQuarterHour('syncs', 20_000),
  'POST /v1/health/readings': edits,
  'PUT /v1/me': edits,
  'PATCH /v1/me': edits,
  'POST /v1/plan': planning,
  'POST /v1/proposals': planning,
  'PUT /v1/race': edits,
  'GET /v1/race': perMinute('outlooks', 1000),
  'POST /v1/messages': perMinute('messages', 60),
  'POST /v1/transcriptions': perMinute('speech', 30),
  'POST /v1/links/:vendor/sync': perQuarterHour('vendorSync', 9),
  'GET /v1/me/export': { name: 'exports', times: 10, seconds: 3600 },
};

/** These can hang on something else, and must not hold up the next: it may tell of chest pain. */
export const MAY_HANG = [
  'POST /v1/auth/code',
  'POST /v1/auth/social',
  'POST /v1/messages',
  'POST /v1/transcriptions',
  'POST /v1/vendors/:vendor/webhook',
];

export const routeOf = ({ method, routeOptions }) =>
  `${method === 'HEAD' ? 'GET' : method} ${routeOptions.url}`;

export function limitRoutes(app, context) {
  const spenders = new Map(
    Object.entries(ALLOWANCES).map(([route, limit]) => [route, createRateLimit(context, limit)]),
  );
  app.addHook('onRequest', async (request) => {
    await spenders.get(routeOf(request))?.(request.scope.athlete.id);
  });
}
