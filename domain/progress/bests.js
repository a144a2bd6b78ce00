// Personal bests: a ride's powers, and each sport's fastest, farthest, longest and hilliest.
import { ENDURANCE_SPORTS } from '../sports.js';

export const BEST_KINDS = ['strongest', 'fastest', 'farthest', 'longest', 'hilliest'];

const POWER_DURATIONS_S = [5, 60, 300, 1200, 3600];

const markOf = (kind, value, over) => ({ kind, value, distanceM: null, durationS: null, ...over });

function marksOf(workout) {
  const onTheRoad = [
    ...workout.bestEfforts.map(({ distanceM, durationS }) =>
      markOf('fastest', durationS, { distanceM }),
    ),
    markOf('farthest', workout.distanceM),
    markOf('hilliest', workout.ascentM),
  ];
  // A game or a trainer makes its distance up, while a treadmill's belt really moves.
  const isMadeUp = workout.isVirtual || (workout.isIndoor && workout.sport === 'cycle');
  return [
    ...(workout.powerCurve ?? [])
      .filter(({ durationS }) => POWER_DURATIONS_S.includes(durationS))
      .map(({ durationS, watts }) => markOf('strongest', watts, { durationS })),
    ...(isMadeUp ? [] : onTheRoad),
    markOf('longest', workout.durationS),
  ].filter(({ value }) => value !== null && value > 0);
}

const beats = ({ kind, value }, best) =>
  !best || (kind === 'fastest' ? value < best.value : value > best.value);

const keyOf = ({ sport, kind, distanceM, durationS }) =>
  `${sport} ${kind} ${distanceM ?? durationS}`;

/** Takes workouts oldest first, so that a tie stays with the one that got there first. */
export function bestsAmong(workouts) {
  const bests = new Map();
  for (const workout of workouts) {
    const { id: workoutId, sport, date } = workout;
    for (const mark of marksOf(workout)) {
      const key = keyOf({ ...mark, sport });
      if (beats(mark, bests.get(key))) bests.set(key, { ...mark, sport, date, workoutId });
    }
  }
  return [...bests.values()];
}

/** Whether the bests `found` beat the one `held`, or equal it no later. */
export function isMatched(held, found) {
  const best = found.find((one) => keyOf(one) === keyOf(held));
  if (!best) return false;
  return best.value === held.value ? best.date <= held.date : beats(best, held);
}

export const inListOrder = (a, b) =>
  ENDURANCE_SPORTS.indexOf(a.sport) - ENDURANCE_SPORTS.indexOf(b.sport) ||
  BEST_KINDS.indexOf(a.kind) - BEST_KINDS.indexOf(b.kind) ||
  (a.distanceM ?? a.durationS) - (b.distanceM ?? b.durationS);

/** A best's `name` and `figure` in words: "Fastest 5K", "24:10". */
export function describeBest({ kind, distanceM, durationS, value }, { t, format }) {
  if (kind === 'strongest') {
    return { name: t(`bests.powers.${durationS}`), figure: format.power(value) };
  }
  const measure = { farthest: format.distance, hilliest: format.elevation }[kind];
  const names = [`bests.distances.${distanceM}`, `bests.${kind}`];
  return {
    name: t(names, { kilometres: format.count(distanceM / 1000) }),
    figure: (measure ?? format.duration)(value),
  };
}
