// The signed-in athlete's account, profile and zones, and the ways to change them.
import { phoneTimeZone } from '../../services/locale';
import { useSession } from '../../stores/session';
import { useServerChange, useServerData } from '../useServer';

export function useMe() {
  const enabled = useSession((session) => Boolean(session.token));
  return useServerData(['me'], '/v1/me', { enabled });
}

export const useCreateProfile = () =>
  useServerChange((api, profile) => api.put('/v1/me', { ...profile, timeZone: phoneTimeZone() }));

/** Takes only the fields that change. */
export const useChangeProfile = () => useServerChange((api, fields) => api.patch('/v1/me', fields));
