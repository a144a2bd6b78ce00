// Keeps uploads on disk. An item is written after its chunks and removed before them,
// so whenever the app is killed, each one is either whole or absent.
import { keyFor, readStored } from '../storage';

const NAME = 'upload';
const FORMAT = 1;
const CHUNK_CHARACTERS = 100_000;

const keyOf = ({ athleteId, id }) => `${keyFor(athleteId, NAME)}/${id}`;
const chunkKeysOf = (item) =>
  Array.from({ length: item.chunks }, (_, index) => `${keyOf(item)}#${index}`);
const itemKeyOf = (key) => key.split('#')[0];

/**
 * `storage` has async-storage's interface. `describe(payload)` gives the `{ kind, summary }` of an
 * item whose own value can't be read, and throws if its payload can't either.
 */
export function createShelf(storage, describe) {
  const update = (item) => storage.setItem(keyOf(item), JSON.stringify(item));

  async function read(item) {
    const chunks = await Promise.all(chunkKeysOf(item).map((key) => storage.getItem(key)));
    return chunks.join('');
  }

  async function remove(item) {
    await storage.removeItem(keyOf(item));
    if (item.chunks > 0) await storage.multiRemove(chunkKeysOf(item));
  }

  async function mend(key, keys) {
    const [, athleteId, id] = key.split('/');
    const chunks = keys.filter((other) => other.startsWith(`${key}#`)).length;
    const place = { id, athleteId, addedAt: 0, format: FORMAT, chunks };
    const item = { ...describe(await read(place)), ...place };
    await update(item);
    return item;
  }

  return {
    update,
    read,
    remove,

    /** Every whole item. Chunks that a killed app left behind are swept away. */
    async load() {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(`${NAME}/`));
      const itemKeys = new Set(keys.filter((key) => key === itemKeyOf(key)));
      const strays = keys.filter((key) => !itemKeys.has(itemKeyOf(key)));
      if (strays.length > 0) await storage.multiRemove(strays);
      const itemAt = async (key) =>
        (await readStored(storage, key)) ?? mend(key, keys).catch(() => null);
      return (await Promise.all([...itemKeys].map(itemAt))).filter((item) => item !== null);
    },

    async put(fields, payload) {
      const chunks = Math.ceil(payload.length / CHUNK_CHARACTERS);
      const item = { ...fields, format: FORMAT, chunks };
      try {
        for (const [index, key] of chunkKeysOf(item).entries()) {
          const from = index * CHUNK_CHARACTERS;
          await storage.setItem(key, payload.slice(from, from + CHUNK_CHARACTERS));
        }
        await update(item);
      } catch (error) {
        // The chunks that did fit would keep a full disk full.
        await remove(item);
        throw error;
      }
      return item;
    },
  };
}
