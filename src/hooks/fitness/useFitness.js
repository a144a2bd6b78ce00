// What the athlete can do today, and how that has moved.
import { daysBetween } from '@passada/domain/calendar';
import { predictRace } from '@passada/domain/fitness';

import { useMe } from '../account/useMe';
import { useServerData } from '../useServer';
import { useToday } from '../useToday';

const NEWS_DAYS = 7;

export const useFitness = (options) => useServerData(['fitness'], '/v1/fitness', options);

/** A rider's `cycle` while its estimate is news or would give their first watts. Else null. */
export function useNewPowerEstimate() {
  const today = useToday();
  const enabled = ['cycle', 'duathlon'].includes(useMe().data?.profile?.sport);
  const cycle = useFitness({ enabled }).data?.cycle;
  if (!enabled || !cycle?.isEstimateOffered) return null;
  return cycle.thresholdPowerW === null || daysBetween(cycle.estimatedOn, today) <= NEWS_DAYS
    ? cycle
    : null;
}

/** `[{ date, durationS }]`, oldest first: a distance's predictions in the last 12 weeks. */
export function usePredictionTrend(distanceM) {
  const points = useServerData(['fitness', 'trend'], '/v1/fitness/trend').data?.points ?? [];
  return points.map((point) => ({
    date: point.date,
    durationS: predictRace(point, distanceM).durationS,
  }));
}
