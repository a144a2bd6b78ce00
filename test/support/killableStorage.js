// Async-storage on a Map, for an app that can be killed between any two writes.

/** `step()` runs before and after each write, and throws once the app is dead. */
export function killableStorage(disk, step = () => {}) {
  async function write(change) {
    step();
    change();
    step();
  }
  const removeItem = (key) => write(() => disk.delete(key));
  return {
    getAllKeys: async () => [...disk.keys()],
    getItem: async (key) => disk.get(key) ?? null,
    setItem: (key, value) => write(() => disk.set(key, value)),
    removeItem,
    async multiRemove(keys) {
      for (const key of keys) await removeItem(key);
    },
  };
}
