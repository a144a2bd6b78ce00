// The routes of the Devices screen, and the two that vendors call.
import { UNSUPPORTED_COMPUTERS, VENDOR_IDS } from '@passada/domain/devices/catalogue';

import {
  arrayOf,
  boolean,
  instant,
  integer,
  noContent,
  nullable,
  object,
  oneOf,
  string,
} from '../http/shapes.js';
import { addInterest, readDevices, removeInterest, UNREAD_KINDS } from './devices.js';
import { beginLink, disconnect, finishLink, returnAddress } from './linking.js';
import { syncNow } from './schedule.js';
import { receiveWebhook } from './webhooks.js';

const params = object({ vendor: oneOf(VENDOR_IDS) }, ['vendor']);
const interest = object({ model: oneOf(UNSUPPORTED_COMPUTERS) }, ['model']);
const opaque = { ...string, maxLength: 4000 };

const accountShape = object({
  vendor: oneOf(VENDOR_IDS),
  isAvailable: boolean,
  status: nullable(oneOf(['connected', 'expired', 'revoked'])),
  lastSyncAt: nullable(instant),
  isImporting: boolean,
  isSyncing: boolean,
  hasData: boolean,
  problem: nullable(string),
  unread: arrayOf(object({ kind: oneOf(UNREAD_KINDS), text: string })),
  sessionsOnWatch: nullable(integer),
});
const devicesShape = object({ accounts: arrayOf(accountShape), interests: arrayOf(string) });

function athleteRoutes(app) {
  /** A route that does `act(request)`, and answers with how the devices then stand. */
  const devicesRoute = (method, url, schema, act) =>
    app[method](
      url,
      { schema: { ...schema, response: { 200: devicesShape } } },
      async (request) => {
        await act?.(request);
        return readDevices(request.scope);
      },
    );

  devicesRoute('get', '/v1/devices', { summary: 'Linked accounts, and the devices waited for' });

  app.post(
    '/v1/links/:vendor/consent',
    {
      schema: {
        summary: 'Begins a link, and gives the address of the consent page',
        params,
        response: { 200: object({ url: string }) },
      },
    },
    async (request) => ({ url: await beginLink(request.scope, request.params.vendor) }),
  );

  devicesRoute(
    'post',
    '/v1/links',
    {
      summary: 'Finishes a link with the ticket that came back to the app',
      body: object({ ticket: opaque }, ['ticket']),
    },
    ({ scope, body }) => finishLink(scope, body.ticket),
  );

  devicesRoute(
    'post',
    '/v1/links/:vendor/sync',
    { summary: 'Catches up with a linked account now', params },
    ({ scope, params: { vendor } }) => syncNow(scope, vendor),
  );

  devicesRoute(
    'delete',
    '/v1/links/:vendor',
    { summary: 'Disconnects an account', params, body: object({ removeData: boolean }) },
    ({ scope, params: { vendor }, body }) => disconnect(scope, vendor, body),
  );

  devicesRoute(
    'post',
    '/v1/devices/interests',
    { summary: 'Asks to be told when a device is supported', body: interest },
    ({ scope, body }) => addInterest(scope, body.model),
  );

  devicesRoute(
    'delete',
    '/v1/devices/interests',
    { summary: 'Stops waiting for a device', body: interest },
    ({ scope, body }) => removeInterest(scope, body.model),
  );
}

function vendorRoutes(app, context) {
  // A signature covers the bytes as they were sent.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, async (_, bytes) => bytes);

  app.get(
    '/v1/vendors/:vendor/callback',
    {
      config: { access: 'public' },
      // In a browser, the consent window must stay in touch with the app that opened it.
      helmet: { crossOriginOpenerPolicy: false },
      schema: {
        summary: 'Sends the athlete from a consent page back to the app',
        params,
        querystring: object({ code: opaque, state: opaque }),
        response: { 302: { ...noContent, description: 'On to the app' } },
      },
    },
    async ({ params: { vendor }, query }, reply) =>
      reply.redirect(await returnAddress(context, vendor, query)),
  );

  app.post(
    '/v1/vendors/:vendor/webhook',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Takes a vendor’s signed notice',
        params,
        response: { 200: object({ ok: boolean }) },
      },
    },
    async ({ params: { vendor }, headers, body }) => {
      await receiveWebhook(context, vendor, headers, body);
      return { ok: true };
    },
  );
}

export async function routes(app, context) {
  athleteRoutes(app);
  await app.register(async (own) => vendorRoutes(own, context));
}
