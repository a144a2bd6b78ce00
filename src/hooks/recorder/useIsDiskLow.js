// Whether the phone is close to full, so that the athlete can make room before a write fails.
import { useSyncExternalStore } from 'react';

import { useServices } from '../../context/services';
import { onForeground } from '../../services/presence';

const LOW_BYTES = 100_000_000;

export function useIsDiskLow() {
  const { disk } = useServices();
  return useSyncExternalStore(onForeground, () => disk.freeBytes() < LOW_BYTES);
}
