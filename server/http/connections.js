// Hangs up on callers that have gone silent and, once the server closes, on those that outstay it.
import { HOUR_MS } from '@passada/domain/calendar';

const DRAIN_MS = 15_000;

/** Fastify's options. A slow upload may take hours, as long as it keeps coming. */
export const TIMEOUTS = { connectionTimeout: 60_000, requestTimeout: 4 * HOUR_MS };

/** Silence is the caller's doing only while we wait for their bytes, or for them to take ours. */
function hangUpOnSilence({ raw: request }, { raw: reply }, done) {
  reply.on('timeout', (socket) => {
    const isAwaited = !request.complete && request.readableLength === 0;
    if (isAwaited || reply.writableLength > 0) socket.destroy();
  });
  done();
}

export function watchConnections(app) {
  let idleCheck, deadline;
  app.addHook('onRequest', hangUpOnSilence);
  app.addHook('preClose', async () => {
    // Node hangs up only on the connections that are idle at the moment when it starts to close.
    idleCheck = setInterval(() => app.server.closeIdleConnections(), 100);
    deadline = setTimeout(() => app.server.closeAllConnections(), DRAIN_MS);
  });
  app.addHook('onClose', async () => {
    clearInterval(idleCheck);
    clearTimeout(deadline);
  });
}
