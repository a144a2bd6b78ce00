// Keeps the open recording on disk: a header, then numbered chunks of which only the last changes.
// The header is written first and removed first, so a kill leaves a whole recording or none.
import { packWorkout, unpackWorkout } from '@passada/domain/workouts/packing';

import { oneAtATime } from '../oneAtATime';

const HEADER_KEY = 'recording';
const CHUNK_PREFIX = 'recording#';
const FORMAT = 1;
const ENTRIES_PER_CHUNK = 120;

const emptyChunk = (untilS) => ({ untilS, points: [], heartRate: [], marks: [] });

const chunkKeys = async (storage) =>
  (await storage.getAllKeys()).filter((key) => key.startsWith(CHUNK_PREFIX));

async function removeChunks(storage) {
  const keys = await chunkKeys(storage);
  if (keys.length) await storage.multiRemove(keys);
}

function journalOf(storage, header, chunks) {
  let firstUnsaved = chunks.length - 1;
  let savedS = chunks.at(-1).untilS;
  let isErased = false;

  // After a failed write the chunks wait in memory, and the next write catches up.
  const write = oneAtATime(async () => {
    for (let index = firstUnsaved; index < chunks.length && !isErased; index += 1) {
      const isComplete = index < chunks.length - 1;
      await storage.setItem(CHUNK_PREFIX + index, packWorkout(chunks[index]));
      if (!isComplete) return;
      firstUnsaved = index + 1;
    }
  });

  return {
    header,

    /** `stream` is 'points', 'heartRate' or 'marks'. */
    add(stream, entry) {
      const last = chunks.at(-1);
      if (last[stream].length >= ENTRIES_PER_CHUNK) chunks.push(emptyChunk(last.untilS));
      const chunk = chunks.at(-1);
      chunk[stream].push(entry);
      chunk.untilS = Math.max(chunk.untilS, entry.t);
    },

    all: (stream) => chunks.flatMap((chunk) => chunk[stream]),

    /** The second of the last save. After a kill, nothing is known of the time since. */
    savedS: () => savedS,

    save(nowS) {
      savedS = nowS;
      chunks.at(-1).untilS = nowS;
      return write();
    },

    async erase() {
      await storage.removeItem(HEADER_KEY);
      isErased = true;
      // Waits for a write that is under way, which would otherwise leave its chunk behind.
      await write();
      await removeChunks(storage);
    },
  };
}

/** `storage` has async-storage's interface. */
export async function beginJournal(storage, header) {
  await removeChunks(storage);
  await storage.setItem(HEADER_KEY, JSON.stringify({ ...header, format: FORMAT }));
  return journalOf(storage, header, [emptyChunk(0)]);
}

/** The journal that an earlier launch left open, or null. */
export async function loadJournal(storage) {
  const header = JSON.parse(await storage.getItem(HEADER_KEY));
  if (!header) return removeChunks(storage).then(() => null);
  const keys = await chunkKeys(storage);
  const texts = await Promise.all(keys.map((_, index) => storage.getItem(CHUNK_PREFIX + index)));
  return journalOf(storage, header, keys.length ? texts.map(unpackWorkout) : [emptyChunk(0)]);
}
