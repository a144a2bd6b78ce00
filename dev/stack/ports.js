// Finds a free port before the server that will use it exists.
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';

// The system hands out higher ports by itself, so one of those could be gone a moment later.
const anyPort = () => randomInt(11_000, 32_000);

/** `preferred` when it is free, and any free port otherwise. */
export async function freePort(preferred = anyPort()) {
  const probe = createServer().listen(preferred);
  try {
    await once(probe, 'listening');
  } catch (error) {
    if (error.code === 'EADDRINUSE') return freePort();
    throw error;
  }
  await once(probe.close(), 'close');
  return preferred;
}
