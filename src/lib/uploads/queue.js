// What waits on this phone to be uploaded, on disk and in a store that screens follow. An item is
//   { id, kind, athleteId, summary, addedAt, failedTries, isOutOfTries, refusal, isSent }
// with `summary` as its kind likes, and `refusal` the text that says why it is no longer tried.
import pLimit from 'p-limit';

export const UNTRIED = { failedTries: 0, isOutOfTries: false, refusal: null, isSent: false };

export function createQueue({ shelf, store, clock }) {
  const inTurn = pLimit(1);
  let isLoaded = false;

  const items = () => store.getState().items;
  const find = (id) => items().find((item) => item.id === id) ?? null;
  const forget = (id) => store.setState({ items: items().filter((item) => item.id !== id) });
  const show = (changed) =>
    store.setState({ items: items().map((item) => (item.id === changed.id ? changed : item)) });

  async function load() {
    try {
      const stored = (await shelf.load()).map((item) => ({ ...UNTRIED, ...item }));
      store.setState({ items: stored.sort((a, b) => a.addedAt - b.addedAt) });
      isLoaded = true;
    } finally {
      store.setState({ isLoaded: true });
    }
  }

  /** Writes run one at a time, so that none can undo another. */
  const write = (work) =>
    inTurn(async () => {
      if (!isLoaded) await load();
      return work();
    });

  return {
    items,
    find,
    forget,
    loaded: () => write(items),
    read: (id) => shelf.read(find(id)),

    /** Takes `{ id, kind, athleteId, summary }`. Resolves once it is on disk; safe to repeat. */
    add: (fields, payload) =>
      write(async () => {
        if (find(fields.id) !== null) return;
        const item = await shelf.put({ ...fields, addedAt: clock.now().getTime() }, payload);
        store.setState({ items: [...items(), { ...UNTRIED, ...item }] });
      }),

    /** Resolves to false if the item has left. */
    amend: (id, fields) =>
      write(async () => {
        const item = find(id);
        if (item === null || item.isSent) return false;
        // Shown first, so that a refusal holds for this launch even on a full disk.
        show({ ...item, ...fields });
        await shelf.update(find(id));
        return true;
      }),

    /** It leaves the disk, and stays listed until `forget`. One amended meanwhile is still to go. */
    markSent: (item) =>
      write(async () => {
        if (find(item.id) !== item) return false;
        show({ ...item, isSent: true });
        await shelf.remove(item);
        return true;
      }),

    /** Resolves to the items that were removed. */
    removeWhere: (isMeant) =>
      write(async () => {
        const meant = items().filter(isMeant);
        for (const item of meant) {
          await shelf.remove(item);
          forget(item.id);
        }
        return meant;
      }),
  };
}
