// Reviews easy going: how much of it stayed at the step's heart rate, or else at its pace or power.
import { roundTo, sum } from '../numbers.js';
import { isWork } from '../plan/index.js';
import { driftOf, splitOf } from './findings.js';
import { meanOver } from './signals.js';
import { sideOfTarget, sideOfZones } from './target.js';
import { ENOUGH, lengthFinding, review, verdictOfShares } from './verdicts.js';

// Judged in stretches this long, so that a hill or a sprint for the lights doesn't count.
const STRETCH_S = 240;
// An easy range of pace or power is only a guide.
const GUIDE_SLACK = 0.02;
const FAR_OVER = { share: 1.5, byS: 30 * 60 };

const FINDINGS = {
  asPlanned: { code: 'keptEasy', side: 'on' },
  harder: { code: 'notEasy', side: 'above' },
  easier: { code: 'veryEasy', side: 'below' },
};

function wayToJudge({ zone, target = null }, { signals, zones }) {
  if (signals.heart !== null) {
    return { by: 'heart', sideOf: (bpm) => sideOfZones(bpm, [zone, zone], zones) };
  }
  if (target === null || signals[target.kind] === null) return null;
  const guide = {
    ...target,
    low: target.low * (1 - GUIDE_SLACK),
    high: target.high * (1 + GUIDE_SLACK),
  };
  return { by: target.kind, sideOf: (value) => sideOfTarget(value, guide, STRETCH_S) };
}

/** Recoveries between strides or drills are meant to be slower, and pull their stretches down. */
function recoveringShare(steps) {
  const set = steps.some(({ kind }) => kind === 'recover') ? steps.slice(1, -1) : [];
  return sum(set, (step) => step.durationS) / sum(steps, (step) => step.durationS);
}

/** `{ by, zone, on, above, below }`, as shares of the time that was measured; null when none was. */
function easyShares(workout, steps) {
  const step = steps.find((each) => !isWork(each)) ?? steps[0];
  const way = wayToJudge(step, workout);
  if (way === null) return null;
  const values = workout.signals[way.by];
  const count = Math.max(Math.round(workout.durationS / STRETCH_S), 1);
  const edge = (index) => Math.round((index * values.length) / count);
  const sides = Array.from({ length: count }, (_, at) => meanOver(values, edge(at), edge(at + 1)))
    .filter((level) => level !== null)
    .map(way.sideOf);
  const shareOf = (wanted) => sides.filter((side) => side === wanted).length / sides.length;
  const above = shareOf('above');
  const below = Math.max(shareOf('below') - recoveringShare(steps), 0);
  return { by: way.by, zone: step.zone, on: 1 - above - below, above, below };
}

/** With nothing to hold its effort against, a session's time is its only target. */
function ofEffort(workout, session) {
  const shares = easyShares(workout, session.steps);
  if (shares === null) return review('asPlanned');
  const verdict = verdictOfShares(shares);
  const { code, side } = FINDINGS[verdict];
  const finding = { code, by: shares.by, zone: shares.zone, share: roundTo(shares[side], 2) };
  return review(verdict, [finding, ...(verdict === 'harder' ? [] : driftOf(workout))]);
}

export function reviewEasy(workout, session) {
  const { verdict, findings } = ofEffort(workout, session);
  const ledBy = (code) => [lengthFinding(code, workout, session), ...findings];
  const plannedS = session.durationMin * 60;
  const farOverS = Math.max(FAR_OVER.share * plannedS, plannedS + FAR_OVER.byS);
  if (workout.durationS < ENOUGH * plannedS) return review('partial', ledBy('stoppedEarly'));
  if (workout.durationS >= farOverS) return review('harder', ledBy('wentLonger'));
  return review(verdict, findings.length ? findings : [...ledBy('timeDone'), ...splitOf(workout)]);
}
