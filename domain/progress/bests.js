// Personal bests: each sport's fastest standard distances, and its farthest, longest and hilliest.
import { ENDURANCE_SPORTS } from '../sports.js';

export const BEST_KINDS = ['fastest', 'farthest', 'longest', 'hilliest'];

const marksOf = (workout) =>
  [
    ...workout.bestEfforts.map(({ distanceM, durationS }) => ({
      kind: 'fastest',
      distanceM,
      value: durationS,
    })),
    { kind: 'farthest', distanceM: null, value: workout.distanceM },
    { kind: 'longest', distanceM: null, value: workout.durationS },
    { kind: 'hilliest', distanceM: null, value: workout.ascentM },
  ].filter(({ value }) => value > 0);

const beats = ({ kind, value }, best) =>
  !best || (kind === 'fastest' ? value < best.value : value > best.value);

/** Takes workouts oldest first, so that a tie stays with the one that got there first. */
export function bestsAmong(workouts) {
  const bests = new Map();
  for (const workout of workouts) {
    const { id: workoutId, sport, date } = workout;
    for (const mark of marksOf(workout)) {
      const key = `${sport} ${mark.kind} ${mark.distanceM}`;
      if (beats(mark, bests.get(key))) bests.set(key, { ...mark, sport, date, workoutId });
    }
  }
  return [...bests.values()];
}

export const inListOrder = (a, b) =>
  ENDURANCE_SPORTS.indexOf(a.sport) - ENDURANCE_SPORTS.indexOf(b.sport) ||
  BEST_KINDS.indexOf(a.kind) - BEST_KINDS.indexOf(b.kind) ||
  a.distanceM - b.distanceM;

/** A best's `name` and `figure` in words: "Fastest 5K", "24:10". */
export function describeBest({ kind, distanceM, value }, { t, format }) {
  const measure = { farthest: format.distance, hilliest: format.elevation }[kind];
  const names = [`bests.distances.${distanceM}`, `bests.${kind}`];
  return {
    name: t(names, { kilometres: format.count(distanceM / 1000) }),
    figure: (measure ?? format.duration)(value),
  };
}
