// What a step is held to: heart rate on easy steps, pace or power on hard ones, and else feel.

const HARDEST_EASY_ZONE = 2;
// These go by effort, or are over before the heart answers.
const BY_FEEL = ['hill', 'stride', 'surge', 'test'];
const RESTS = ['recover', 'walk', 'walkIn', 'walkOut'];
// Nobody is told to raise their heart rate in these.
const UNHURRIED = [...RESTS, 'warmUp', 'coolDown', 'run', 'race'];

/** A step in which standing still is part of the session. */
export const isRest = (step) => RESTS.includes(step.kind);

/** Only a new runner's sessions have steps of the kind 'run'. */
export const isForNewRunner = ({ steps }) => steps.some(({ kind }) => kind === 'run');

/**
 * `{ kind, low, high, mayBeLow, mayBeHigh }`, or null to go by feel. `kind` is 'speed' (m/s),
 * 'power' (W), 'heart' (bpm) or 'treadmill', a speed to set that nothing here can measure.
 */
export function aimOf(step, { isIndoor, hasHeart, hasPower }) {
  const { kind, zone, lowBpm, highBpm, target = null, mayBeHigh = false } = step;
  const isEasy = zone <= HARDEST_EASY_ZONE && kind !== 'race';
  const canFollow = target !== null && (target.kind === 'speed' || hasPower);
  if (canFollow && !(isEasy && hasHeart)) {
    const isTreadmill = isIndoor && target.kind === 'speed';
    return {
      ...target,
      kind: isTreadmill ? 'treadmill' : target.kind,
      mayBeLow: isEasy,
      mayBeHigh,
    };
  }
  if (!hasHeart || BY_FEEL.includes(kind)) return null;
  const mayBeLow = zone === 1 || UNHURRIED.includes(kind);
  return { kind: 'heart', low: lowBpm, high: highBpm, mayBeLow, mayBeHigh };
}

/** 'above' or 'below' when `value` is further than `margin` outside the aim, or else null. */
export function sideOf(value, { low, high, mayBeLow, mayBeHigh }, margin = 0) {
  if (value > high + margin && !mayBeHigh) return 'above';
  return value < low - margin && !mayBeLow ? 'below' : null;
}
