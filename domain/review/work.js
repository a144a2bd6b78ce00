// Reviews a session that has work in it: finds each work step, judges it, and sums them up.
import { median } from '../numbers.js';
import { inSeconds, levelIn, measureEffort } from './efforts.js';
import { pacingOf } from './findings.js';
import { isClearlyHarder, sideOfStep, STANDS_OUT } from './judge.js';
import { findRepetitions } from './repetitions.js';
import { JOGGING_MPS, known, medianOver } from './signals.js';
import { findSteps, secondsOf, signalsFor } from './steps.js';
import { ENOUGH, lengthFinding, review, verdictOfShares } from './verdicts.js';

const BRISK_WALK_MPS = 1.7;
// However fast a warm-up was, work at its target is work.
const EASY_UNDER_TARGET = 0.92;
// An effort that is this near its planned length counts as whole.
const WHOLE = { share: 0.85, lessS: 10 };
// Less than this may be a chance spurt in an easy outing.
const LEAST_WORK_S = 100;
const FAR_MORE = 1.75;

/** Each signal's level in the warm-up. */
function easyLevels({ sport, signals, timeline }, steps, work) {
  const warmUpTicks = secondsOf(steps.slice(0, work[0])) / timeline.stepS;
  const { kind, zone, target = null } = steps[work[0]];
  const ceilings = {
    ...(kind === 'run' && { speed: BRISK_WALK_MPS }),
    ...(target !== null && { [target.kind]: EASY_UNDER_TARGET * target.low }),
  };
  // Beside a walked warm-up, any jog would look like hard running.
  const isHardRun = sport === 'run' && zone > 2 && signals.speed !== null;
  const counts = (tick) => !isHardRun || (signals.speed[tick] ?? 0) >= JOGGING_MPS;
  function levelOf(values) {
    const going = values.map((value, tick) => (counts(tick) ? value : null));
    const end = Math.round(Math.min(warmUpTicks, values.length));
    return (
      medianOver(going, Math.floor(end / 5), end) ?? median(known(going)) ?? median(known(values))
    );
  }
  const levels = Object.entries(signals)
    .filter(([, values]) => values !== null)
    .map(([name, values]) => [name, Math.min(levelOf(values), ceilings[name] ?? Infinity)]);
  return Object.fromEntries(levels);
}

/** The efforts, and the share of the planned work that was on and to each side of its target. */
function judged(spans, steps, work, record) {
  const plannedS = secondsOf(work.map((index) => steps[index]));
  const shares = { on: 0, above: 0, below: 0 };
  const efforts = spans.map((span) => {
    const { kind, durationS } = steps[span.step];
    const side = sideOfStep(span, steps[span.step], record);
    const isWhole = span.durationS >= Math.min(WHOLE.share * durationS, durationS - WHOLE.lessS);
    shares[side ?? 'on'] += (isWhole ? durationS : span.durationS) / plannedS;
    return {
      ...measureEffort(span, record),
      step: span.step,
      kind,
      side,
      isOnTarget: side === null,
    };
  });
  return { verdict: verdictOfShares(shares), efforts, shares, plannedS };
}

/** Steps can be laid over any outing. They were done only if some were hard, or all stand out. */
function wereTried(spans, { efforts, shares, plannedS }, steps, record) {
  const earnest = spans.filter(
    (span, at) => efforts[at].side !== 'below' || isClearlyHarder(span, steps[span.step], record),
  );
  if (secondsOf(earnest) >= Math.min(LEAST_WORK_S, plannedS / 2)) return true;
  if (shares.below < ENOUGH) return false;
  const { signals, easy, timeline } = record;
  const [name] = signalsFor(steps[spans[0].step], signals);
  const levels = spans.map((span) => levelIn(span, signals[name], timeline.stepS));
  return median(known(levels)) >= STANDS_OUT * easy[name];
}

/** `{ verdict, efforts }` for the steps numbered in `work`; null if nothing recorded can show them. */
export function findWork(workout, steps, work) {
  const record = { ...workout, easy: easyLevels(workout, steps, work) };
  const spans = findSteps(steps, work, record);
  if (spans === null) return null;
  const outcome = judged(spans, steps, work, record);
  if (wereTried(spans, outcome, steps, record)) return outcome;

  // With no warm-up on record, or after another set than the planned one, the steps don't fit.
  const { stepS } = workout.timeline;
  const others = findRepetitions(workout.signals, stepS)
    .slice(0, work.length)
    .map((bout, at) => ({ ...inSeconds(bout, stepS), step: work[at] }));
  if (others.length > 0) return judged(others, steps, work, record);

  const setS = secondsOf(steps.slice(work[0], work.at(-1) + 1));
  const reachedTheSet = workout.durationS >= secondsOf(steps.slice(0, work[0])) + setS / 4;
  return { verdict: reachedTheSet ? 'easier' : 'partial', efforts: [] };
}

/** Null if nothing recorded can show the work. */
export function reviewWork(workout, session, work) {
  const found = findWork(workout, session.steps, work);
  if (found === null) return null;
  const { verdict, efforts, plannedS } = found;
  if (!efforts.length) {
    const code = verdict === 'partial' ? 'stoppedEarly' : 'noEfforts';
    return review(verdict, [lengthFinding(code, workout, session)]);
  }

  const [on, above, below] = [null, 'above', 'below'].map(
    (wanted) => efforts.filter(({ side }) => side === wanted).length,
  );
  const doneS = secondsOf(efforts);
  const told = (code) => ({ code, on, above, below, planned: work.length, doneS, plannedS });
  // Too few efforts that hold all the work between them were run together.
  if (verdict === 'partial' && doneS >= ENOUGH * plannedS) {
    return review(below === efforts.length ? 'easier' : 'harder', [told('noRests')], efforts);
  }
  if (verdict === 'asPlanned' && doneS >= FAR_MORE * plannedS) {
    return review('harder', [told('moreWork')], efforts);
  }
  return review(verdict, [told('work'), ...pacingOf(efforts, workout)], efforts);
}
