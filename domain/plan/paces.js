// The athlete's usual speed in each sport and zone, once their workouts show it.
import { median } from '../numbers.js';
import { ZONE_INDEXES, zoneOf } from '../zones.js';
import { sessionsOf } from './days.js';

const MIN_DURATION_S = 600;
const MIN_WORKOUTS = 2;
const MAX_WORKOUTS = 8;

export function usualPaces({ workouts, sports, pastDays }, zones) {
  const planned = new Map(sessionsOf(pastDays).map((session) => [session.done?.id, session]));
  // A session that mixed zones has an average speed that belongs to none of them.
  const zoneHeldIn = ({ id, avgHr }) => {
    const session = planned.get(id);
    if (session?.steps.some(({ zone }) => zone < session.zone)) return null;
    return avgHr ? zoneOf(avgHr, zones) : session?.zone;
  };
  const measured = workouts
    .filter(({ distanceM, durationS }) => distanceM > 0 && durationS >= MIN_DURATION_S)
    .map((one) => ({
      sport: one.sport,
      zone: zoneHeldIn(one),
      speed: one.distanceM / one.durationS,
    }));

  return sports.flatMap((sport) =>
    ZONE_INDEXES.flatMap((zone) => {
      const speeds = measured
        .filter((one) => one.sport === sport && one.zone === zone)
        .slice(-MAX_WORKOUTS)
        .map(({ speed }) => speed);
      return speeds.length >= MIN_WORKOUTS ? { sport, zone, speedMps: median(speeds) } : [];
    }),
  );
}
