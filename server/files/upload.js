// Receives a multipart upload onto the disk, for as long as it is needed.
import { Refusal } from '../core/refusal.js';
import { withSpooled } from '../core/spool.js';
import { FORM_OVERHEAD_BYTES, MAX_FILE_BYTES, tooLarge } from './limits.js';

const ZIP_START = 'PK';

const statedBytes = ({ headers }) => Number(headers['content-length'] ?? 0);

function blameTheForm(error) {
  throw error instanceof Refusal ? error : new Refusal(400, 'unreadable');
}

async function filePartOf(request) {
  if (statedBytes(request) > request.routeOptions.bodyLimit) throw tooLarge();
  const part = request.isMultipart() && (await request.file().catch(blameTheForm));
  if (part?.fieldname !== 'file') throw new Refusal(400, 'fileMissing');
  return part;
}

/** Calls `work({ name, isArchive, fd, start, size })` with the request's field `file`. */
export async function withUpload(request, work) {
  const part = await filePartOf(request);
  let opening = '';

  // Only a ZIP may be larger than one file, and its first bytes tell.
  async function* chunks() {
    try {
      for await (const chunk of part.file) {
        opening += chunk.toString('latin1', 0, ZIP_START.length - opening.length);
        const bytes = Math.max(part.file.bytesRead, statedBytes(request) - FORM_OVERHEAD_BYTES);
        if (bytes > MAX_FILE_BYTES && !ZIP_START.startsWith(opening)) throw tooLarge();
        yield chunk;
      }
      if (part.file.truncated) throw tooLarge();
    } catch (error) {
      // A caller who is still sending would not get to read the answer.
      request.raw.unpipe().resume();
      blameTheForm(error);
    }
  }

  return withSpooled(chunks(), ({ fd, size }) =>
    work({ name: part.filename, isArchive: opening === ZIP_START, fd, start: 0, size }),
  );
}
