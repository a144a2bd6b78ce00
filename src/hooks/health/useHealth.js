// The athlete's health cards and warning, and the readings that they type in.
import { useServerChange, useServerData } from '../useServer';

export const useHealth = () => useServerData(['health'], '/v1/health');

export const useAddReading = () =>
  useServerChange((api, reading) => api.post('/v1/health/readings', reading));

export const useDeleteReading = () =>
  useServerChange((api, id) => api.delete(`/v1/health/readings/${id}`));
