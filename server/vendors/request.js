// One request to a vendor, bounded in time and size.
import { MAX_FIT_MB, MEGABYTE } from '@passada/domain/files/limits';

import { Trouble } from './trouble.js';

const TROUBLES = {
  401: 'expired',
  429: 'rateLimited',
  502: 'unreachable',
  503: 'unreachable',
  504: 'unreachable',
};

async function bytesOf({ body }) {
  const chunks = [];
  let size = 0;
  for await (const chunk of body ?? []) {
    size += chunk.length;
    if (size > MAX_FIT_MB * MEGABYTE) throw new Trouble('nonsense');
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** Gives `{ url, ok, status, headers, bytes }`, whatever the status. */
export async function request({ keys }, url, options) {
  try {
    const response = await fetch(url, { ...options, signal: AbortSignal.timeout(keys.timeoutMs) });
    const { ok, status, headers } = response;
    return { url: String(url), ok, status, headers, bytes: await bytesOf(response) };
  } catch (error) {
    throw error instanceof Trouble ? error : new Trouble('unreachable');
  }
}

/** What a failed reply means. */
export function troubleOf(vendor, reply) {
  const code = vendor.troubleCodeOf?.(reply) ?? TROUBLES[reply.status] ?? 'nonsense';
  return new Trouble(code, { status: reply.status, waitS: vendor.secondsToWait(reply) });
}
