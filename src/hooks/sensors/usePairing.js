// Looks for sensors of one kind for as long as the component that calls it is shown.
import { useEffect } from 'react';

import { useServices } from '../../context/services';
import { useSensors } from '../../stores/sensors';

const KEEP_UP_MS = 1000;

export function usePairing(kind) {
  const { sensors, bluetooth } = useServices();

  useEffect(() => {
    sensors.search(kind);
    const timer = setInterval(sensors.keepUp, KEEP_UP_MS);
    return () => {
      clearInterval(timer);
      sensors.endPairing();
    };
  }, [sensors, kind]);

  return {
    ...useSensors(),
    kind,
    search: () => sensors.search(kind),
    pair: (device) => sensors.pair(kind, device),
    openSettings: bluetooth.openSettings,
  };
}
