// The advice to seek care after a very high blood pressure. It never waits for the network.
import { DAY_MS } from '@passada/domain/calendar';
import { PRESSURE_DAYS, warningAbout } from '@passada/domain/health/bloodPressure';

import { useServices } from '../../context/services';
import { useText } from '../useText';
import { useHealth } from './useHealth';
import { useQueuedReadings } from './useTypedReadings';

export function useCareWarning() {
  const { clock } = useServices();
  const fromServer = useHealth().data?.warning ?? null;
  const onPhone = useQueuedReadings().filter(
    ({ kind, at }) => kind === 'bpSys' && clock.now() - Date.parse(at) < PRESSURE_DAYS * DAY_MS,
  );
  return warningAbout(onPhone, useText()) ?? fromServer;
}
