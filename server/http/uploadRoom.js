// Makes large uploads wait their turn before they are read, which bounds the memory they take.

export const UPLOAD_LIMIT_BYTES = 50 * 2 ** 20;

const SMALL_BYTES = 2 ** 19;
const BUDGET_BYTES = 1.5 * UPLOAD_LIMIT_BYTES;

const admitted = new Set();
const waiting = new Set();

// An athlete holds one turn at a time, so one slow connection can't use up the whole budget.
function fits({ athleteId, bytes }) {
  const others = [...admitted];
  const total = others.reduce((sum, other) => sum + other.bytes, bytes);
  return total <= BUDGET_BYTES && others.every((other) => other.athleteId !== athleteId);
}

function admitWaiting() {
  for (const upload of waiting) {
    if (!fits(upload)) continue;
    waiting.delete(upload);
    admitted.add(upload);
    upload.proceed();
  }
}

/** A route's `preParsing` hook. */
export function waitForRoom(request, reply, _, proceed) {
  const bytes = Number(request.headers['content-length'] ?? UPLOAD_LIMIT_BYTES);
  const isRefusedUnread = bytes > request.routeOptions.bodyLimit || reply.raw.destroyed;
  if (bytes <= SMALL_BYTES || isRefusedUnread) return proceed();

  const upload = { athleteId: request.scope.athlete.id, bytes, proceed };
  reply.raw.once('close', () => {
    waiting.delete(upload);
    admitted.delete(upload);
    admitWaiting();
  });
  waiting.add(upload);
  admitWaiting();
}
