// Tells the account of this phone's time zone, and of the preferences that were chosen on it.
import { phoneTimeZone } from '../services/locale';
import { useSession } from '../stores/session';
import { oneAtATime } from './oneAtATime';
import { markPreferencesSent, reconcilePreferences } from './preferences';

export function createAccountSync({ api, cache }) {
  async function sync() {
    const me = cache.queryClient.getQueryData(['me']);
    const isSignedIn = () => Boolean(me) && me.id === useSession.getState().athleteId;
    if (!isSignedIn()) return;

    const choices = reconcilePreferences(me);
    if (choices !== null) {
      const saved = await api.patch('/v1/me/preferences', choices);
      if (!isSignedIn()) return;
      markPreferencesSent(choices);
      cache.queryClient.setQueryData(['me'], saved);
      cache.refresh();
    }

    const timeZone = phoneTimeZone();
    if (me.profile !== null && me.profile.timeZone !== timeZone) {
      await api.patch('/v1/me', { timeZone });
      await cache.refresh();
    }
  }

  // A failed send needs no message: the next refresh of the account tries it again.
  return oneAtATime(() => sync().catch(() => {}));
}
