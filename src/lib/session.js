// Opens, restores and ends the session, whose token lives in the secure store.
import AsyncStorage from '@react-native-async-storage/async-storage';

import { restored } from '../stores/persisted';
import { usePreferences } from '../stores/preferences';
import { useSession } from '../stores/session';
import { currentText } from './text';

const TOKEN_KEY = 'sessionToken';
const ATHLETE_KEY = 'athleteId';
const DELETION_TIMEOUT_MS = 60_000;

function adoptPreferences({ language, units, theme }) {
  const isLanguageChosen = language !== currentText().language;
  usePreferences.setState({ units, theme, ...(isLanguageChosen && { language }) });
}

export function createSession({ api, cache, secureStore }) {
  const endListeners = new Set();
  let mayBeDeleted = false;

  /** `reason` is 'signedOut', 'expired' or 'deleted'. */
  async function end(reason) {
    const { athleteId } = useSession.getState();
    if (!athleteId) return;
    useSession.setState({ token: null, athleteId: null, endReason: reason });
    await Promise.allSettled([
      secureStore.remove(TOKEN_KEY),
      AsyncStorage.removeItem(ATHLETE_KEY),
      cache.clear(),
      ...[...endListeners].map(async (listener) => listener({ athleteId, reason })),
    ]);
  }

  return {
    end,
    onEnd: (listener) => endListeners.add(listener),

    async restore() {
      if (useSession.getState().token) return;
      // iOS keeps the keychain through a reinstall, so the token counts only beside the saved id.
      const [athleteId, token] = await Promise.all([
        AsyncStorage.getItem(ATHLETE_KEY),
        secureStore.read(TOKEN_KEY).catch(() => null),
        restored(usePreferences),
      ]);
      useSession.setState({ isRestored: true, ...(athleteId && token && { athleteId, token }) });
    },

    async open(token) {
      const me = await api.get('/v1/me', undefined, { token });
      await cache.clear();
      await secureStore.write(TOKEN_KEY, token);
      await AsyncStorage.setItem(ATHLETE_KEY, me.id);
      if (me.profile) adoptPreferences(me);
      cache.queryClient.setQueryData(['me'], me);
      useSession.setState({ token, athleteId: me.id, endReason: null });
    },

    tokenRefused: (token) =>
      token === useSession.getState().token && end(mayBeDeleted ? 'deleted' : 'expired'),

    /** With no reply it asks again, and a token that is then refused shows that it had worked. */
    async deleteAccount({ confirm }) {
      const send = () => api.delete('/v1/me', { confirm }, { timeout: DELETION_TIMEOUT_MS });
      await send().catch((error) => {
        if (error.status) throw error;
        mayBeDeleted = true;
        return send().finally(() => (mayBeDeleted = false));
      });
      await end('deleted');
    },

    /** Leaving this phone works offline. Leaving every phone needs the server's yes. */
    async signOut({ everywhere = false } = {}) {
      const told = api.post('/v1/auth/sign-out', { everywhere }, { timeout: 4000 });
      await (everywhere ? told : told.catch(() => {}));
      await end('signedOut');
    },
  };
}
