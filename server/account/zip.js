// Streams a ZIP. zlib packs each piece off the main thread, and fflate frames them.
import { promisify } from 'node:util';
import { constants, crc32, deflateRaw } from 'node:zlib';

import { Zip } from 'fflate';

const DEFLATED = 8;
// Pieces that end in this flush, instead of a last block, join into one deflate stream.
const AS_A_PIECE = { level: constants.Z_BEST_SPEED, finishFlush: constants.Z_SYNC_FLUSH };

const deflate = promisify(deflateRaw);

/** Takes `{ name, pieces }` one by one, and reads on only as its own bytes are taken. */
export async function* zipOf(files, mtime) {
  const ready = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    ready.push(bytes);
  });

  for await (const { name, pieces } of files) {
    const entry = { filename: name, mtime, compression: DEFLATED, size: 0, crc: 0 };
    zip.add(entry);
    for await (const piece of pieces) {
      const bytes = Buffer.from(piece);
      entry.size += bytes.length;
      entry.crc = crc32(bytes, entry.crc);
      entry.ondata(null, await deflate(bytes, AS_A_PIECE), false);
      yield* ready.splice(0);
    }
    entry.ondata(null, await deflate(''), true);
  }
  zip.end();
  yield* ready;
}
