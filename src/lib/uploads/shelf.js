// Keeps uploads on disk. An item is written after its chunks and removed before them,
// so whenever the app is killed, each one is either whole or absent.

const PREFIX = 'upload/';
const FORMAT = 1;
const CHUNK_CHARACTERS = 100_000;

const keyOf = ({ athleteId, id }) => `${PREFIX}${athleteId}/${id}`;
const chunkKeysOf = (item) =>
  Array.from({ length: item.chunks }, (_, index) => `${keyOf(item)}#${index}`);
const ownerKeyOf = (key) => key.split('#')[0];

/** `storage` has async-storage's interface. */
export function createShelf(storage) {
  const update = (item) => storage.setItem(keyOf(item), JSON.stringify(item));

  return {
    update,

    /** Every whole item. Chunks that a killed app left behind are swept away. */
    async load() {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
      const itemKeys = new Set(keys.filter((key) => key === ownerKeyOf(key)));
      const strays = keys.filter((key) => !itemKeys.has(ownerKeyOf(key)));
      if (strays.length) await storage.multiRemove(strays);
      const texts = await Promise.all([...itemKeys].map((key) => storage.getItem(key)));
      return texts.map((text) => JSON.parse(text));
    },

    async put(fields, payload) {
      const chunks = Math.ceil(payload.length / CHUNK_CHARACTERS);
      const item = { ...fields, format: FORMAT, chunks };
      for (const [index, key] of chunkKeysOf(item).entries()) {
        const from = index * CHUNK_CHARACTERS;
        await storage.setItem(key, payload.slice(from, from + CHUNK_CHARACTERS));
      }
      await update(item);
      return item;
    },

    async read(item) {
      const chunks = await Promise.all(chunkKeysOf(item).map((key) => storage.getItem(key)));
      return chunks.join('');
    },

    async remove(item) {
      await storage.removeItem(keyOf(item));
      if (item.chunks) await storage.multiRemove(chunkKeysOf(item));
    },
  };
}
