// Receives a multipart upload into a private temporary file, for as long as it is needed.
import { randomUUID } from 'node:crypto';
import { unlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { Refusal } from '../core/refusal.js';
import { tooLarge } from './limits.js';

async function receive(request, path) {
  if (request.headers['content-length'] > request.routeOptions.bodyLimit) throw tooLarge();
  const part = request.isMultipart() && (await request.file());
  if (part?.fieldname !== 'file') throw new Refusal(400, 'fileMissing');
  await writeFile(path, part.file, { flag: 'wx', mode: 0o600 });
  if (part.file.truncated) throw tooLarge();
  return part.filename;
}

/** Calls `work({ name, path })` with the request's field `file`. */
export async function withUpload(request, work) {
  const path = join(tmpdir(), `passada-upload-${randomUUID()}`);
  try {
    const name = await receive(request, path).catch((error) => {
      const isBrokenForm = !(error instanceof Refusal) && !error.syscall;
      throw isBrokenForm ? new Refusal(400, 'unreadable') : error;
    });
    return await work({ name, path });
  } finally {
    // The reply needn't wait for this, nor fail with it.
    unlink(path).catch((err) => {
      if (err.code !== 'ENOENT') request.log.error({ err }, 'an upload was not deleted');
    });
  }
}
