// Receives a multipart upload. A large one waits in a private temporary file while it is needed.
import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { Refusal } from '../core/refusal.js';
import { SMALL_BYTES } from '../http/uploadRoom.js';
import { tooLarge } from './limits.js';

/** `keep(part)` reads the field `file`, and says where it is kept. */
async function receive(request, keep) {
  try {
    const part = request.isMultipart() && (await request.file());
    if (part?.fieldname !== 'file') throw new Refusal(400, 'fileMissing');
    const kept = await keep(part);
    if (part.file.truncated) throw tooLarge();
    return { name: part.filename, ...kept };
  } catch (error) {
    const isBrokenForm = !(error instanceof Refusal) && !error.syscall;
    throw isBrokenForm ? new Refusal(400, 'unreadable') : error;
  }
}

const inMemory = async (part) => ({ bytes: await part.toBuffer() });

const onDisk = (path) => (part) =>
  writeFile(path, part.file, { flag: 'wx', mode: 0o600 }).then(() => ({ path }));

/** Calls `work` with the upload's `name`, and its `bytes` or its `path`. */
export async function withUpload(request, work) {
  const size = request.headers['content-length'];
  if (size > request.routeOptions.bodyLimit) throw tooLarge();
  if (size <= SMALL_BYTES) return work(await receive(request, inMemory));

  const path = join(tmpdir(), `passada-upload-${randomUUID()}`);
  try {
    return await work(await receive(request, onDisk(path)));
  } finally {
    await rm(path, { force: true });
  }
}
