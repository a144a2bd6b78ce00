// Streams a ZIP from pieces that were packed apart, in any thread.
import { constants, crc32, deflateRawSync } from 'node:zlib';

import { Zip } from 'fflate';

const DEFLATED = 8;
// Pieces that end in this flush, instead of a last block, join into one deflate stream.
const AS_A_PIECE = { level: constants.Z_BEST_SPEED, finishFlush: constants.Z_SYNC_FLUSH };

/** Its `size` and `crc` cover the file so far, so pass the piece `before` it, if there is one. */
export function packPiece(text, before = { size: 0, crc: 0 }) {
  const plain = Buffer.from(text);
  const bytes = deflateRawSync(plain, AS_A_PIECE);
  return { bytes, size: before.size + plain.length, crc: crc32(plain, before.crc) };
}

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
    for await (const { bytes, size, crc } of pieces) {
      Object.assign(entry, { size, crc }).ondata(null, bytes, false);
      yield* ready.splice(0);
    }
    entry.ondata(null, deflateRawSync(''), true);
  }
  zip.end();
  yield* ready;
}
