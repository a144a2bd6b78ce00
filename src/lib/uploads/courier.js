// Takes the queue's items to the server. An item leaves the phone only on the server's yes,
// and is only ever sent with the token of the athlete who made it.
import { startTransfer } from './transfer';

/** Each lane has its own rounds, so a run never waits for a ZIP. Past its tries, an item is held. */
const MOST_TRIES = { records: 20, files: 4 };

const WORTH_RETRYING = ['signedOut', 'profileNeeded', 'tooManyRequests', 'unreadable'];

const isRefusal = ({ status = null, code }) =>
  status !== null && status < 500 && !WORTH_RETRYING.includes(code);

/**
 * `signedIn()` gives `{ athleteId, token }` while sending is possible, else null. `isServerUp()`
 * costs next to no data. Sent items stay listed until `onSent()` resolves.
 */
export function createCourier({ queue, signedIn, isServerUp, onSent }) {
  const senders = {};
  const transfers = new Map();

  const canSend = (item) => signedIn() !== null && signedIn().athleteId === item.athleteId;
  const due = () => queue.items().filter((item) => canSend(item) && !item.refusal && !item.isSent);

  // The least tried goes first, so one that always fails holds up no other.
  const nextIn = (lane) =>
    due()
      .filter((item) => senders[item.kind].lane === lane)
      .sort((a, b) => a.failedTries - b.failedTries || a.addedAt - b.addedAt)[0] ?? null;

  async function send(item, read) {
    const { signal, onMove, end } = startTransfer();
    transfers.set(item.id, end);
    try {
      await senders[item.kind].send(item, { token: signedIn().token, read, signal, onMove });
    } finally {
      transfers.delete(item.id);
      end();
    }
  }

  /** Resolves to whether the round may go on. */
  async function deliver(item) {
    try {
      await send(item, () => queue.read(item.id));
    } catch (error) {
      const failedTries = item.failedTries + 1;
      const isOutOfTries = failedTries >= MOST_TRIES[senders[item.kind].lane];
      const refusal = isRefusal(error) || isOutOfTries ? error.message : null;
      const wasDiscarded = !(await queue.amend(item.id, { failedTries, isOutOfTries, refusal }));
      return wasDiscarded || isRefusal(error);
    }
    if (await queue.markSent(item)) await senders[item.kind].release(item);
    return true;
  }

  async function deliverAll(lane) {
    await queue.loaded();
    if (nextIn(lane) === null) return true;
    if (due().some((item) => item.failedTries > 0) && !(await isServerUp())) return false;
    while (nextIn(lane) !== null) {
      if (!(await deliver(nextIn(lane)))) return false;
    }
    return true;
  }

  async function discardWhere(isMeant) {
    for (const item of await queue.removeWhere(isMeant)) {
      transfers.get(item.id)?.();
      await senders[item.kind].release(item);
    }
  }

  return {
    /**
     * `send(item, { token, read, signal, onMove })` resolves on the server's yes; a long one calls
     * `onMove` as it gets on. `release(item)` tidies up once the item has left.
     */
    register(kind, { send, release = () => {}, lane = 'records' }) {
      senders[kind] = { send, release, lane };
    },

    /** One round, which stops at the first failure. Resolves to whether nothing is left to try. */
    async round(lane) {
      const isDone = await deliverAll(lane).catch(() => false);
      const sent = queue.items().filter((item) => item.isSent);
      if (sent.length > 0) onSent().then(() => sent.forEach(({ id }) => queue.forget(id)));
      return isDone;
    },

    /** Resolves once the item is safe: on disk or, when the disk refuses it, on the server. */
    async add(item, payload = '') {
      try {
        await queue.add(item, payload);
      } catch (diskError) {
        if (!canSend(item)) throw diskError;
        await send(item, async () => payload).catch(() => Promise.reject(diskError));
        await senders[item.kind].release(item);
        onSent();
      }
    },

    discard: (id) => discardWhere((item) => item.id === id),
    erase: (athleteId) => discardWhere((item) => item.athleteId === athleteId),
  };
}
