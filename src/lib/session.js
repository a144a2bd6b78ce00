// Opens, restores and ends the session, whose token lives in the secure store.
import pLimit from 'p-limit';

import '../stores/ofScreens';
import { openStoresOf } from '../stores/persisted';
import { useSession } from '../stores/session';
import { startPreferences } from './preferences';
import { athletesOnPhone, eraseAthlete, storage } from './storage';
import { upgradeStorage } from './upgradeStorage';

const TOKEN_KEY = 'sessionToken';
const ATHLETE_KEY = 'athleteId';
const DELETION_TIMEOUT_MS = 60_000;

const tell = (listeners, news) =>
  Promise.allSettled([...listeners].map(async (listener) => listener(news)));

async function closeStores() {
  await openStoresOf(null);
  await storage.removeItem(ATHLETE_KEY);
}

export function createSession({ api, cache, secureStore }) {
  const endListeners = new Set();
  const deletionListeners = new Set();
  const inTurn = pLimit(1);

  async function restore() {
    if (useSession.getState().token) return;
    const [athleteId, token] = await Promise.all([
      storage.getItem(ATHLETE_KEY),
      secureStore.read(TOKEN_KEY).catch(() => null),
    ]);
    // A full disk must not keep the app shut. The next launch moves what is left.
    await upgradeStorage(athleteId).catch(() => {});
    await openStoresOf(athleteId);
    await cache.restore();
    // iOS keeps the keychain through a reinstall, so the token counts only beside the saved id.
    useSession.setState({ isRestored: true, ...(athleteId && token && { athleteId, token }) });
  }

  async function open(token, me) {
    // Confirming an address opens a session from within another.
    await end('signedOut');
    await cache.clear();
    await secureStore.write(TOKEN_KEY, token);
    await storage.setItem(ATHLETE_KEY, me.id);
    await openStoresOf(me.id);
    startPreferences(me);
    cache.queryClient.setQueryData(['me'], me);
    useSession.setState({ token, athleteId: me.id, endReason: null });
  }

  async function erase(athleteId) {
    if (athleteId === (await storage.getItem(ATHLETE_KEY))) {
      useSession.setState({ endReason: 'deleted' });
      await closeStores();
    }
    await tell(deletionListeners, athleteId);
    await eraseAthlete(athleteId);
  }

  async function end(reason) {
    const { athleteId } = useSession.getState();
    if (athleteId === null) return;
    useSession.setState({ token: null, athleteId: null, endReason: reason });
    await Promise.allSettled([
      secureStore.remove(TOKEN_KEY),
      cache.clear(),
      tell(endListeners, { athleteId, reason }),
    ]);
    // After 'expired' the stores stay open: a run under way must keep its strap and its cues.
    if (reason === 'signedOut') await closeStores();
    if (reason === 'deleted') await erase(athleteId);
  }

  // Only the server's plain yes erases anything. With no answer, the next opening asks again.
  const wasDeleted = (athleteId) =>
    api.post('/v1/auth/deleted', { athleteId }).then(
      ({ isDeleted }) => isDeleted,
      () => false,
    );

  return {
    restore: () => inTurn(restore),

    open: async (token) => inTurn(open, token, await api.get('/v1/me', undefined, { token })),

    /** `reason` is 'signedOut', 'expired' or 'deleted'. */
    end: (reason) => inTurn(end, reason),

    /** `listener({ athleteId, reason })` follows the end of the session. */
    onEnd: (listener) => endListeners.add(listener),

    /** `listener(athleteId)` follows a deletion, also of an athlete who had signed out here. */
    onDeleted: (listener) => deletionListeners.add(listener),

    async tokenRefused(token) {
      const isInUse = () => token !== null && token === useSession.getState().token;
      if (!isInUse()) return;
      const reason = (await wasDeleted(useSession.getState().athleteId)) ? 'deleted' : 'expired';
      await inTurn(() => isInUse() && end(reason));
    },

    /** Erases what is left here of athletes who have since deleted their account elsewhere. */
    async forgetDeleted() {
      const others = (await athletesOnPhone()).filter(
        (id) => id !== useSession.getState().athleteId,
      );
      for (const athleteId of others) {
        if (await wasDeleted(athleteId)) await inTurn(erase, athleteId);
      }
    },

    /** The deletion may have worked although its reply was lost. */
    async deleteAccount({ confirm }) {
      const { athleteId } = useSession.getState();
      try {
        await api.delete('/v1/me', { confirm }, { timeout: DELETION_TIMEOUT_MS });
      } catch (error) {
        if (!(await wasDeleted(athleteId))) throw error;
      }
      await inTurn(end, 'deleted');
    },

    /** Leaving this phone works offline. Leaving every phone needs the server's yes. */
    async signOut({ everywhere = false } = {}) {
      const told = api.post('/v1/auth/sign-out', { everywhere }, { timeout: 4000 });
      await (everywhere ? told : told.catch(() => {}));
      await inTurn(end, 'signedOut');
    },
  };
}
