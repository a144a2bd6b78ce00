// One kind of reading over a period that the athlete can change and page through.
import { addDays, isPlainDate } from '@passada/domain/calendar';
import { PERIODS, periodStart } from '@passada/domain/health/chart';
import { useState } from 'react';

import { useServerData } from '../useServer';
import { useToday } from '../useToday';
import { useHealth } from './useHealth';
import { useQueuedReadings } from './useTypedReadings';

function firstView({ date, from = date }) {
  if (!isPlainDate(date)) return { period: 'month', pagedTo: null };
  const period = Object.keys(PERIODS).find((one) => periodStart(one, date) <= from) ?? 'year';
  return { period, pagedTo: date };
}

/** A reading that is still on the phone comes first, in place of the one that it corrects. */
function withQueued(stored, queued) {
  const isSame = (a) => (b) => a.clientId === b.clientId;
  return [
    ...queued.map((entry) => ({ ...stored.find(isSame(entry)), ...entry })),
    ...stored.filter((entry) => !queued.some(isSame(entry))),
  ];
}

/**
 * It opens on the shortest period that holds the `wanted` days, `{ from, date }`. Without those,
 * on today's month, or on that of the last reading if it is older.
 */
export function useHealthChart(kind, wanted) {
  const today = useToday();
  const lastDate = useHealth().data?.cards[kind]?.date ?? today;
  const queued = useQueuedReadings().filter((reading) => reading.kind === kind);
  const [{ period, pagedTo }, setView] = useState(() => firstView(wanted));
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
    entries: withQueued(query.data?.entries ?? [], queued),
    period,
    from: query.data?.from ?? periodStart(period, until),
    until: query.data?.until ?? until,
    isLatest: until >= today,
    choosePeriod: (chosen) => setView({ period: chosen, pagedTo: null }),
    showEarlier: () => page(-1),
    showLater: () => page(1),
  };
}
