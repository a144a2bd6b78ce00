// Sessions as the server words them, for the recorder's tests.
import { ZONES } from './lockedPhone';

export const THRESHOLD_PACE = { kind: 'speed', low: 3.45, high: 3.55 };

export function step(kind, name, durationS, zone, target = null) {
  const { lowBpm, highBpm } = ZONES[zone - 1];
  return { kind, name, durationS, zone, lowBpm, highBpm, target };
}

/** 5 min, then 3 × 4 min with 1 min between, then 2 min. */
export function blocks(target = THRESHOLD_PACE) {
  const work = step('threshold', 'Threshold', 240, 4, target);
  const rest = step('recover', 'Recovery', 60, 1);
  const set = [work, rest, work, rest, work];
  const steps = [step('warmUp', 'Warm-up', 300, 2), ...set, step('coolDown', 'Cool-down', 120, 2)];
  return { title: 'Threshold 3 × 4', steps, fuel: null };
}
