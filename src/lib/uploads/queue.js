// The upload queue. An item leaves the phone only once the server has confirmed it,
// and is only ever sent with the token of the athlete who made it.
import { createShelf } from './shelf';

const WORTH_RETRYING = ['signedOut', 'profileNeeded', 'tooManyRequests', 'unreadable'];
const HOLDS_UP_ALL = ['signedOut', 'tooManyRequests', 'unavailable'];

const isRefusal = ({ status, code }) => status < 500 && !WORTH_RETRYING.includes(code);

/**
 * `store` holds the `items`. `signedIn()` gives `{ athleteId, token }` while sending is possible.
 * `onSent()` follows a round that sent something; sent items stay listed until it resolves.
 */
export function createQueue({ storage, store, clock, signedIn, onSent }) {
  const shelf = createShelf(storage);
  const kinds = {};
  let loading;
  let writing = Promise.resolve();
  let sending = Promise.resolve();

  const items = () => store.getState().items;
  const find = (id) => items().find((item) => item.id === id);
  const forget = (id) => store.setState({ items: items().filter((item) => item.id !== id) });
  const show = (id, fields) =>
    store.setState({
      items: items().map((item) => (item.id === id ? { ...item, ...fields } : item)),
    });
  const isDue = (item) =>
    item && item.athleteId === signedIn()?.athleteId && !item.refusal && !item.isSent;

  function load() {
    loading ??= shelf.load().then(
      (stored) =>
        store.setState({ isLoaded: true, items: stored.sort((a, b) => a.addedAt - b.addedAt) }),
      (error) => {
        loading = null;
        store.setState({ isLoaded: true });
        throw error;
      },
    );
    return loading;
  }

  /** Writes run one at a time, so that none can undo another. */
  function write(work) {
    const done = writing.then(load).then(work);
    writing = done.catch(() => {});
    return done;
  }

  async function unshelve(item) {
    await shelf.remove(item);
    await kinds[item.kind].release?.(item);
  }

  const discardWhere = (isMeant) =>
    write(async () => {
      for (const item of items().filter(isMeant)) {
        if (!item.isSent) await unshelve(item);
        forget(item.id);
      }
    });

  const setRefusal = (id, refusal) =>
    write(async () => {
      show(id, { refusal });
      if (find(id)) await shelf.update(find(id));
    });

  async function send(item) {
    await kinds[item.kind].send(item, { token: signedIn().token, read: () => shelf.read(item) });
    await write(async () => {
      show(item.id, { isSent: true });
      await unshelve(item);
    });
  }

  async function sendDue() {
    await load();
    for (const { id } of items()) {
      try {
        if (isDue(find(id))) await send(find(id));
      } catch (error) {
        if (HOLDS_UP_ALL.includes(error.code)) break;
        if (isRefusal(error)) await setRefusal(id, error.message);
      }
    }
    const sent = items().filter((item) => item.isSent);
    if (sent.length) onSent().then(() => sent.forEach(({ id }) => forget(id)));
    return !items().some(isDue);
  }

  return {
    /** `send(item, { token, read })` resolves on the server's yes. `release(item)` tidies up. */
    register(kind, sender) {
      kinds[kind] = sender;
    },

    /** Takes `{ id, kind, athleteId, summary }`. Resolves once it is on disk; safe to repeat. */
    add: (fields, payload = '') =>
      write(async () => {
        if (find(fields.id)) return;
        const item = await shelf.put({ ...fields, addedAt: clock.now().getTime() }, payload);
        store.setState({ items: [...items(), item] });
      }),

    /** Tries each waiting item once. Resolves to whether none is left to try again. */
    flush() {
      sending = sending.then(sendDue).catch(() => false);
      return sending;
    },

    read: (id) => shelf.read(find(id)),
    clearRefusal: (id) => setRefusal(id, null),
    discard: (id) => discardWhere((item) => item.id === id),
    erase: (athleteId) => discardWhere((item) => item.athleteId === athleteId),
  };
}
