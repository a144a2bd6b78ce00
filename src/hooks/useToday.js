// Today's plain date on this phone. A screen left open follows it past midnight.
import { deviceWallClock, MINUTE_MS } from '@passada/domain/calendar';
import { useSyncExternalStore } from 'react';

import { useServices } from '../context/services';

function everyMinute(listener) {
  const timer = setInterval(listener, MINUTE_MS);
  return () => clearInterval(timer);
}

export function useToday() {
  const { clock } = useServices();
  return useSyncExternalStore(everyMinute, () => deviceWallClock(clock.now()).date);
}
