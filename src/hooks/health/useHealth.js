// The athlete's health cards and warning, as the server has them.
import { useServerData } from '../useServer';

export const useHealth = () => useServerData(['health'], '/v1/health');
