// One kind of reading over a period that the athlete can change and page through.
import { addDays } from '@passada/domain/calendar';
import { PERIODS, periodStart } from '@passada/domain/health/chart';
import { useState } from 'react';

import { useServerData } from '../useServer';
import { useToday } from '../useToday';
import { useHealth } from './useHealth';

/** It opens on today's period, or on that of the last reading if it is older. */
export function useHealthChart(kind) {
  const lastDate = useHealth().data?.cards[kind]?.date;
  const today = useToday();
  const [{ period, pagedTo }, setView] = useState({ period: 'month', pagedTo: null });
  const until = pagedTo ?? (lastDate < periodStart(period, today) ? lastDate : today);

  // The current period has no date in its key, so that yesterday's copy still shows when offline.
  const params = until < today ? { period, until } : { period };
  const query = useServerData(['healthChart', kind, params], `/v1/health/charts/${kind}`, {
    params,
  });

  function page(direction) {
    const [earlier] = [addDays(until, direction * PERIODS[period].days), today].sort();
    setView({ period, pagedTo: earlier });
  }

  return {
    query,
    period,
    from: query.data?.from ?? periodStart(period, until),
    until: query.data?.until ?? until,
    isLatest: until >= today,
    choosePeriod: (chosen) => setView({ period: chosen, pagedTo: null }),
    showEarlier: () => page(-1),
    showLater: () => page(1),
  };
}
