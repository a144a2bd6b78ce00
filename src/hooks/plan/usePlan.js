// This week's plan and the proposals that wait for the athlete.
import { useServices } from '../../context/services';
import { useServerChange, useServerData } from '../useServer';

const IMPORT_POLL_MS = 2000;
const IMPORT_POLLS = 60;

export const usePlan = () => useServerData(['plan'], '/v1/plan');

/** The first week is built from history, so it waits for any import that is still running. */
export function useGenerateFirstWeek() {
  const { healthSync } = useServices();
  return useServerChange(
    async (api) => {
      await healthSync.whenImported();
      return api.post('/v1/plan');
    },
    {
      retry: (failures, error) => error.code === 'importRunning' && failures < IMPORT_POLLS,
      retryDelay: IMPORT_POLL_MS,
    },
  );
}
