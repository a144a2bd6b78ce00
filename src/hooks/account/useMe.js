// The signed-in athlete's account, profile and zones, and the ways to change them.
import { useSession } from '../../stores/session';
import { useServerChange, useServerData } from '../useServer';

export function useMe() {
  const enabled = useSession((session) => Boolean(session.token));
  return useServerData(['me'], '/v1/me', { enabled });
}

/** Takes only the fields that change. */
export const useChangeProfile = () => useServerChange((api, fields) => api.patch('/v1/me', fields));

/** Takes profile fields and the `race`. With a null one, `raceNow` is removed. */
export const useChangeGoal = (raceNow) =>
  useServerChange(async (api, { race, ...fields }) => {
    await api.patch('/v1/me', fields);
    if (race !== null) await api.put('/v1/race', race);
    else if (raceNow !== null) await api.delete('/v1/race');
  });
