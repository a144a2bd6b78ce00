// Streams a ZIP, and makes each of its files only as the reader takes the bytes before it.
import { PassThrough } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { ZipFile } from 'yazl';

/** `files` gives `{ name, content }` one by one, where `content` iterates over text or bytes. */
export function zipOf(files, mtime) {
  const zip = new ZipFile();
  const reading = new AbortController();
  zip.outputStream.once('close', () => reading.abort());

  async function fill() {
    for await (const { name, content } of files) {
      const entry = new PassThrough();
      zip.addReadStream(entry, name, { mtime, compressionLevel: 1 });
      await pipeline(content, entry, { signal: reading.signal });
    }
    zip.end();
  }

  fill().catch((error) => zip.outputStream.destroy(error));
  return zip.outputStream;
}
