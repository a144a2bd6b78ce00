// Routes to ask for a code, trade it for a token, and sign out.
import { codeCheckSchema, codeRequestSchema } from '@passada/domain/signIn';

import { createRateLimit } from '../core/rateLimit.js';
import { Refusal } from '../core/refusal.js';
import { bearerTokenOf } from '../http/access.js';
import { boolean, integer, noContent, object, string } from '../http/shapes.js';
import { wordingFor } from '../http/wording.js';
import { CODE_LIFE_MIN, issueCode, spendCode } from './codes.js';
import { createCodeMailer } from './mail.js';
import { closeAllSessions, closeSession, openSession, userOfToken } from './sessions.js';
import { joinAccounts, userIdFor } from './users.js';

export function routes(app, context) {
  const mailCode = createCodeMailer(context);
  const quarterHourly = (name, times) => createRateLimit(context, { name, times, seconds: 900 });
  const limitCodesTo = quarterHourly('codesToAddress', 5);
  // Mobile networks put many phones behind one address, so a caller gets more room.
  const limitCodesFrom = quarterHourly('codesFromCaller', 60);
  const limitChecksFrom = quarterHourly('checksFromCaller', 180);

  app.post(
    '/v1/auth/code',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Mail a six-digit sign-in code',
        body: codeRequestSchema,
        response: { 200: object({ validForMin: integer }) },
      },
    },
    async (request) => {
      const { email } = request.body;
      await limitCodesFrom(request.ip);
      await limitCodesTo(email);
      await mailCode({ email, code: await issueCode(context, email), t: wordingFor(request).t });
      return { validForMin: CODE_LIFE_MIN };
    },
  );

  app.post(
    '/v1/auth/verify',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Trade a code for a token',
        body: codeCheckSchema,
        response: { 200: object({ token: string }) },
      },
    },
    async (request) => {
      const { email } = request.body;
      const { language } = wordingFor(request).format;
      await limitChecksFrom(request.ip);
      const callersToken = bearerTokenOf(request);
      const caller = callersToken ? await userOfToken(context, callersToken) : null;
      const { token, refused } = await context.db.transaction(async (db) => {
        const within = { ...context, db };
        const reason = await spendCode(within, request.body);
        if (reason) return { refused: reason };
        const userId = await userIdFor(within, { email, language, callerId: caller?.id });
        if (caller?.claimedEmail === email) await joinAccounts(within, caller, userId);
        return { token: await openSession(within, userId) };
      });
      if (refused) throw new Refusal(400, refused);
      return { token };
    },
  );

  app.post(
    '/v1/auth/sign-out',
    {
      config: { access: 'signedIn' },
      schema: {
        summary: 'End this session, or every session of the account',
        body: object({ everywhere: boolean }),
        response: { 204: noContent },
      },
    },
    async (request, reply) => {
      if (request.body.everywhere) await closeAllSessions(request.scope);
      else await closeSession(context, bearerTokenOf(request));
      return reply.code(204).send();
    },
  );
}
