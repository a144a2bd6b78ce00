// The athlete's race goal and its outlook.
import { useServerChange, useServerData } from '../useServer';

export const useRace = () => useServerData(['race'], '/v1/race');

export const useSaveRace = () => useServerChange((api, race) => api.put('/v1/race', race));

export const useRemoveRace = () => useServerChange((api) => api.delete('/v1/race'));
