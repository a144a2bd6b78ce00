// Adds up the climbs that are too large to be the altimeter's own noise.
import { clamp } from '../numbers.js';
import { metresBetween } from './geometry.js';
import { Roughness } from './roughness.js';

// A barometer is steady and shows small hills. GPS altitude is rough, and drifts by many metres.
const STEADY_ROUGHNESS_M = 0.1;
const STEADY_CLIMB_M = 2.5;
const DRIFTING_ROUGHNESS_M = 0.3;
const DRIFTING_CLIMB_M = 15;
// A rider is over a hill sooner, which leaves the altitude less time to drift.
const DRIFTING_CLIMB_BY_BIKE_M = 9;
// Smoothing is over ground rather than time, because hills are.
const LEAST_SMOOTHING_M = 5;
const SMOOTHING_PER_ROUGHNESS = 70;
const MOST_SMOOTHING_M = 80;
// A larger step is a spike or, if it lasts, the altimeter setting itself right.
const ORDINARY_STEP_M = 10;
const STEP_PER_ROUGHNESS = 5;
const TOP_CLIMB_MPS = 1;
const LONGEST_SPIKE_S = 15;

function smallestClimbM(roughnessM, sport) {
  const driftingM = sport === 'cycle' ? DRIFTING_CLIMB_BY_BIKE_M : DRIFTING_CLIMB_M;
  const drift = (roughnessM - STEADY_ROUGHNESS_M) / (DRIFTING_ROUGHNESS_M - STEADY_ROUGHNESS_M);
  return STEADY_CLIMB_M + clamp(drift, 0, 1) * (driftingM - STEADY_CLIMB_M);
}

const smoothingM = (roughnessM) =>
  Math.min(LEAST_SMOOTHING_M + SMOOTHING_PER_ROUGHNESS * roughnessM, MOST_SMOOTHING_M);

const largestStepM = (roughnessM, seconds) =>
  ORDINARY_STEP_M + STEP_PER_ROUGHNESS * roughnessM + TOP_CLIMB_MPS * seconds;

/** Scaled to samples a second apart, as drift grows with the root of time. */
function metresOffSlope(before, middle, after) {
  const spanS = after.t - before.t;
  const onSlopeM = before.alt + ((after.alt - before.alt) * (middle.t - before.t)) / spanS;
  return Math.abs(middle.alt - onSlopeM) / Math.sqrt(spanS / 2);
}

export class Ascent {
  roughness = new Roughness({
    spacingS: 1,
    memoryS: 120,
    guessM: STEADY_ROUGHNESS_M,
    missOf: metresOffSlope,
  });
  totalM = null;
  last = null;
  altitudeM = 0;
  // The highest point of the climb under way, or the lowest since the last one.
  extremeM = 0;
  isClimbing = false;

  constructor({ sport }) {
    this.sport = sport;
  }

  add(fix) {
    if (!Number.isFinite(fix.alt)) return;
    const { last, roughness } = this;
    const isInReach =
      last && Math.abs(fix.alt - last.alt) <= largestStepM(roughness.metres, fix.t - last.t);
    if (isInReach) this.moveTo(fix);
    else if (!last || fix.t - last.t > LONGEST_SPIKE_S) this.resumeAt(fix);
  }

  end() {
    this.last = null;
  }

  moveTo(fix) {
    this.roughness.add(fix);
    const groundM = metresBetween(this.last, fix);
    const overM = groundM + smoothingM(this.roughness.metres);
    this.altitudeM += ((fix.alt - this.altitudeM) * groundM) / overM;
    this.last = fix;
    this.countClimb();
  }

  countClimb() {
    const riseM = this.altitudeM - this.extremeM;
    const isTurning = this.isClimbing ? riseM < 0 : riseM > 0;
    if (isTurning && Math.abs(riseM) < smallestClimbM(this.roughness.metres, this.sport)) return;
    if (isTurning) this.isClimbing = !this.isClimbing;
    if (this.isClimbing) this.totalM += riseM;
    this.extremeM = this.altitudeM;
  }

  /** Goes on from another altitude, without counting the way there. */
  resumeAt(fix) {
    this.totalM ??= 0;
    this.extremeM += fix.alt - this.altitudeM;
    this.altitudeM = fix.alt;
    this.last = fix;
    this.roughness.restart();
  }
}
