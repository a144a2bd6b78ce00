// Keeps the server told of this phone's language, units, theme and time zone.
import { useEffect } from 'react';

import { useServices } from '../../context/services';
import { phoneTimeZone } from '../../services/locale';
import { usePreferences } from '../../stores/preferences';
import { useText } from '../useText';
import { useMe } from './useMe';

export function useAccountSync() {
  const { api, cache } = useServices();
  const { data: me, dataUpdatedAt } = useMe();
  const { units, theme } = usePreferences();
  const { language } = useText();

  // A failed send needs no message: the next refresh of the account tries it again.
  useEffect(() => {
    if (!me) return;
    const send = (path, fields) => api.patch(path, fields).then(cache.refresh, () => {});
    if (me.language !== language || me.units !== units || me.theme !== theme) {
      send('/v1/me/preferences', { language, units, theme });
    }
    const timeZone = phoneTimeZone();
    if (me.profile && me.profile.timeZone !== timeZone) send('/v1/me', { timeZone });
  }, [api, cache, me, dataUpdatedAt, language, units, theme]);
}
