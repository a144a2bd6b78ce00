// Keeps the open recording on disk: a header, then numbered chunks of which only the last changes.
// The header is written first and removed first, so a kill leaves a whole recording or none.
import { packWorkout, unpackWorkout } from '@passada/domain/workouts/packing';

import { oneAtATime } from '../oneAtATime';
import { readStored } from '../storage';

const HEADER_KEY = 'recording';
const PART_PREFIX = 'recording#';
// Without its header a recording has no date and no owner, so there is a spare.
const SPARE_KEY = `${PART_PREFIX}header`;
// Format 1 has no power, cadence or presses.
const FORMAT = 2;
const ENTRIES_PER_CHUNK = 120;

const partKeys = async (storage) =>
  (await storage.getAllKeys()).filter((key) => key.startsWith(PART_PREFIX));

async function removeParts(storage) {
  const keys = await partKeys(storage);
  if (keys.length) await storage.multiRemove(keys);
}

function journalOf(storage, header, savedChunks) {
  const chunks = savedChunks.length ? savedChunks : [{ untilS: 0 }];
  let isHeaderSaved = 'format' in header;
  let firstUnsaved = chunks.length - 1;
  let savedS = chunks.at(-1).untilS;
  let isErased = false;

  async function writeHeader() {
    const text = JSON.stringify({ ...header, format: FORMAT });
    await removeParts(storage);
    await storage.setItem(SPARE_KEY, text);
    await storage.setItem(HEADER_KEY, text);
    isHeaderSaved = true;
  }

  // After a failed write everything waits in memory, and the next write catches up.
  const write = oneAtATime(async () => {
    if (!isHeaderSaved && !isErased) await writeHeader();
    for (let index = firstUnsaved; index < chunks.length && !isErased; index += 1) {
      const isComplete = index < chunks.length - 1;
      await storage.setItem(PART_PREFIX + index, packWorkout(chunks[index]));
      if (!isComplete) return;
      firstUnsaved = index + 1;
    }
  });

  return {
    header,

    /** `stream` is 'points', 'heartRate', 'power', 'cadence', 'marks' or 'presses'. */
    add(stream, entry) {
      const last = chunks.at(-1);
      if (last[stream]?.length === ENTRIES_PER_CHUNK) chunks.push({ untilS: last.untilS });
      const chunk = chunks.at(-1);
      (chunk[stream] ??= []).push(entry);
      chunk.untilS = Math.max(chunk.untilS, entry.t);
    },

    all: (stream) => chunks.flatMap((chunk) => chunk[stream] ?? []),

    /** The second of the last save. After a kill, nothing is known of the time since. */
    savedS: () => savedS,

    save(nowS) {
      savedS = nowS;
      chunks.at(-1).untilS = nowS;
      return write();
    },

    async erase() {
      isErased = true;
      // Waits for a write that is under way, which would otherwise leave its part behind.
      await write();
      await storage.removeItem(HEADER_KEY);
      await removeParts(storage);
    },
  };
}

/** `storage` has async-storage's interface. Nothing is on disk until the first `save`. */
export const beginJournal = (storage, header) => journalOf(storage, header, []);

async function loadHeader(storage) {
  if ((await storage.getItem(HEADER_KEY)) === null) return null;
  // The spare is read first: the header's key, damaged or not, has to go on marking it as open.
  return (await readStored(storage, SPARE_KEY)) ?? readStored(storage, HEADER_KEY);
}

/** A chunk that can't be read is set aside, and leaves a gap like a tunnel's. */
async function loadChunks(storage) {
  const numbers = (await partKeys(storage)).map((key) => Number(key.slice(PART_PREFIX.length)));
  const length = Math.max(-1, ...numbers.filter(Number.isInteger)) + 1;
  const read = await Promise.all(
    Array.from({ length }, (_, index) => readStored(storage, PART_PREFIX + index, unpackWorkout)),
  );
  const chunks = [];
  for (const chunk of read) chunks.push(chunk ?? { untilS: chunks.at(-1)?.untilS ?? 0 });
  return chunks;
}

/** The journal that an earlier launch left open, or null. */
export async function loadJournal(storage) {
  const header = await loadHeader(storage);
  if (header === null) return removeParts(storage).then(() => null);
  return journalOf(storage, header, await loadChunks(storage));
}
