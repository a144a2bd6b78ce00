// The fitness estimate in words.
import { daysBetween } from '@passada/domain/calendar';
import { RACE_DISTANCES_M } from '@passada/domain/fitness';

const STEADY_SHARE = 0.005;
const GPS_ERROR = 0.02;

/** "Half marathon" for what a watch measured as about that, otherwise the distance. */
export function distanceName(distanceM, { t, format }) {
  const usual = RACE_DISTANCES_M.find((metres) => Math.abs(distanceM / metres - 1) <= GPS_ERROR);
  return usual ? t(`fitness.distances.${usual}`) : format.shortDistance(distanceM);
}

/** A sentence on how a prediction has moved, or null while it has no past. */
export function describeTrend(trend, { t, format }) {
  if (trend.length < 2) return null;
  const [first, last] = [trend[0], trend.at(-1)];
  const weeks = daysBetween(first.date, last.date) / 7;
  const changeS = Math.abs(last.durationS - first.durationS);
  if (changeS < STEADY_SHARE * last.durationS) return t('fitness.trend.steady', { weeks });
  const way = last.durationS < first.durationS ? 'faster' : 'slower';
  return t(`fitness.trend.${way}`, { weeks, change: format.roughDuration(changeS) });
}
