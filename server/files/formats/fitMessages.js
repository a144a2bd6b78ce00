// Gets the messages out of FIT bytes, mending a header whose stated size is wrong.
import { MAX_WORKOUTS_IN_FILE } from '@passada/domain/files/limits';
import FitParser, { FitEncoder } from 'fit-file-parser';

const SIZE_AT = 4;
const CHECKSUM_BYTES = 2;

export const isFit = (bytes) => bytes.toString('latin1', 8, 12) === '.FIT';

const parse = (bytes) => new FitParser().parseAsync(bytes);

function endingAt(end, bytes) {
  bytes.writeUInt32LE(end - bytes[0], SIZE_AT);
  return bytes.subarray(0, end);
}

/** The stated size holds if the bytes end there, another file starts there or the checksum agrees. */
function firstFileIn(bytes) {
  const end = bytes[0] + bytes.readUInt32LE(SIZE_AT) + CHECKSUM_BYTES;
  const stated = bytes.subarray(0, end);
  const holds =
    end === bytes.length ||
    isFit(bytes.subarray(end)) ||
    (end < bytes.length && FitEncoder.calculateCRC(stated) === 0);
  return holds ? stated : endingAt(bytes.length, bytes);
}

const parseUpToDamage = (file) =>
  parse(file).catch((error) => {
    if (!error.byteOffset) throw error;
    return parse(endingAt(error.byteOffset, file));
  });

/** The messages, by name, of each readable file that is chained in the bytes. */
export async function fitMessagesIn(bytes) {
  const files = [];
  let rest = bytes;
  while (isFit(rest) && files.length <= MAX_WORKOUTS_IN_FILE) {
    try {
      const file = firstFileIn(rest);
      files.push((await parseUpToDamage(file)).messages);
      rest = rest.subarray(file.length);
    } catch {
      break;
    }
  }
  return files;
}
