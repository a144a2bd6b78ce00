// What pulling a tab down does: syncs the health store, if connected, then refreshes what is shown.
import { useServices } from '../../context/services';

export function useSyncNow() {
  const { cache, healthSync } = useServices();
  return () => healthSync.sync().then(cache.refresh);
}
