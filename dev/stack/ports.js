// Finds a free port before the server that will use it exists.
import { once } from 'node:events';
import { createServer } from 'node:net';

/** `preferred` when it is free, and any free port otherwise. */
export async function freePort(preferred = 0) {
  const probe = createServer().listen(preferred);
  try {
    await once(probe, 'listening');
  } catch (error) {
    if (preferred) return freePort();
    throw error;
  }
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}
