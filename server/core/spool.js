// Keeps an upload on disk while it arrives and is read, so a large or slow one takes no memory.
import { randomUUID } from 'node:crypto';
import { open, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/**
 * Saves the stream, then calls `work({ fd, size })`; any thread can read that descriptor until the
 * work ends. The file has no name, so not even a killed process leaves it behind.
 */
export async function withSpooled(stream, work) {
  const path = join(tmpdir(), `passada-upload-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600);
  try {
    await unlink(path);
    let size = 0;
    // Writing at a given place leaves the descriptor at the start, for its reader.
    for await (const chunk of stream) size += (await file.writev([chunk], size)).bytesWritten;
    return await work({ fd: file.fd, size });
  } finally {
    await file.close();
  }
}
