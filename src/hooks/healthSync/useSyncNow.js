// What pulling a tab down does: `<Screen onRefresh={useSyncNow()}>`.
import { useServices } from '../../context/services';

export const useSyncNow = () => useServices().cache.refresh;
