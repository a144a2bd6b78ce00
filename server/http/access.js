// Who may call a route. By default it takes a signed-in athlete with a profile;
// `config.access` widens that to 'signedIn' or 'public'.
import { Refusal } from '../core/refusal.js';
import { scopeFor } from '../core/scope.js';

export const bearerTokenOf = (request) =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

export function guardRoutes(app, context, userOfToken) {
  app.decorateRequest('scope', null);

  // Runs before the body is read, so a stranger can't make us parse a large one.
  app.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config;
    if (access === 'public' || request.is404) return;

    const token = bearerTokenOf(request);
    const user = token && (await userOfToken(context, token));
    if (!user) throw new Refusal(401, 'signedOut');
    request.scope = scopeFor(context, user);
    if (!user.profile && access !== 'signedIn') throw new Refusal(409, 'profileNeeded');
  });
}
