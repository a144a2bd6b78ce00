// Reads a ZIP where it lies on disk. A place is `{ fd, start, size }`: a range of an open file.
// It blocks, so call it in a worker thread.
import { readSync, writeSync } from 'node:fs';
import { Readable } from 'node:stream';
import { callbackify } from 'node:util';
import { constants, inflateRawSync } from 'node:zlib';

import yauzl from 'yauzl';

import { Refusal } from '../core/refusal.js';

const CHUNK_BYTES = 2 ** 18;
// Enough for a FIT file's first message, after the tables that a deflated stream opens with.
const HEAD_BYTES = { packed: 1024, unpacked: 256 };

function bytesAt({ fd, start, size }) {
  const bytes = Buffer.alloc(size);
  readSync(fd, bytes, 0, size, start);
  return bytes;
}

/** With this a ZIP inside another needs no file of its own. */
class PlaceReader extends yauzl.RandomAccessReader {
  constructor(place) {
    super();
    this.place = place;
  }

  read(buffer, offset, length, position, callback) {
    const read = async () =>
      readSync(this.place.fd, buffer, offset, length, this.place.start + position);
    callbackify(read)(callback);
  }

  *chunks(from, to) {
    for (let position = from; position < to; position += CHUNK_BYTES) {
      const size = Math.min(CHUNK_BYTES, to - position);
      yield bytesAt({ fd: this.place.fd, start: this.place.start + position, size });
    }
  }

  _readStreamForRange(from, to) {
    return Readable.from(this.chunks(from, to), { objectMode: false });
  }
}

/** A fault of the disk stays the server's own. */
function blameTheFile(error) {
  throw error instanceof Refusal || error.syscall ? error : new Refusal(400, 'fileDamaged');
}

/** Gives `entryCount`, and `entries()`, each with its `name`, `locate()` and `unpackTo(start)`. */
export async function openZip(place) {
  // Decoding names, yauzl would give up at one such as ../run.fit. Here no name becomes a path.
  const options = { lazyEntries: true, autoClose: false, decodeStrings: false };
  const zip = await yauzl
    .fromRandomAccessReaderPromise(new PlaceReader(place), place.size, options)
    .catch(blameTheFile);

  async function locate(entry) {
    if (!entry.canDecodeFileData()) throw new Refusal(400, 'archiveLocked');
    const { fileDataStart } = await zip.readLocalFileHeaderPromise(entry, { minimal: true });
    return {
      fd: place.fd,
      start: place.start + fileDataStart,
      size: entry.compressedSize,
      unpackedSize: entry.uncompressedSize,
      isDeflated: entry.compressionMethod !== 0,
    };
  }

  async function unpackTo(entry, start) {
    let size = 0;
    for await (const chunk of await zip.openReadStreamPromise(entry)) {
      size += writeSync(place.fd, chunk, 0, chunk.length, start + size);
    }
    return { fd: place.fd, start, size };
  }

  async function* entries() {
    try {
      for await (const entry of zip.eachEntry()) {
        const { generalPurposeBitFlag: flags, fileNameRaw, extraFields } = entry;
        yield {
          name: yauzl.getFileNameLowLevel(flags, fileNameRaw, extraFields, false),
          locate: () => locate(entry).catch(blameTheFile),
          unpackTo: (start) => unpackTo(entry, start).catch(blameTheFile),
        };
      }
    } catch (error) {
      blameTheFile(error);
    }
  }

  return { entryCount: zip.entryCount, entries };
}

/** The first bytes of what `locate` gave, or none if they are damaged. */
export function headOf({ fd, start, size, isDeflated }) {
  const packed = bytesAt({ fd, start, size: Math.min(size, HEAD_BYTES.packed) });
  try {
    const head = isDeflated
      ? inflateRawSync(packed, { finishFlush: constants.Z_SYNC_FLUSH })
      : packed;
    return head.subarray(0, HEAD_BYTES.unpacked);
  } catch {
    return Buffer.alloc(0);
  }
}

/** All the bytes at a place, or of what `locate` gave. */
export function bytesOf({ fd, start, size, isDeflated = false, unpackedSize }) {
  const packed = bytesAt({ fd, start, size });
  try {
    return isDeflated ? inflateRawSync(packed, { maxOutputLength: unpackedSize + 1 }) : packed;
  } catch (error) {
    return blameTheFile(error);
  }
}
