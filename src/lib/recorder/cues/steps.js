// Talks the athlete through a session: each step, how the last one went, and what is coming.
import { isForNewRunner, isRest } from '@passada/domain/guide/aim';
import { isStretch } from '@passada/domain/guide/guide';
import { repetitionOf } from '@passada/domain/guide/progress';
import { isWork } from '@passada/domain/plan';
import { sideOfTarget } from '@passada/domain/review/target';

import { lengthOf, middleOf } from '../wording';

const WARNING_S = 10;
const SHORT_STEP = { upToS: 45, warningS: 5 };
// Halfway through a long easy step is where to turn back.
const HALFWAY_FROM_S = { work: 120, easy: 20 * 60 };
// GPS can't tell the pace of anything shorter.
const MEASURED_FROM_S = 45;

const sentences = (...parts) => parts.filter(Boolean).join(' ');

function figureOf(kind, value, { isIndoor }, { format }) {
  if (kind === 'power') return format.power(value);
  return isIndoor ? format.speed(value) : format.pace(value);
}

/** An easy step's pace is only a guide, unless a treadmill has to be set to it. */
function targetOf(live, words) {
  const { target = null } = live.step;
  const isWorthSaying = isWork(live.step) || live.isIndoor || target?.kind === 'power';
  return target && isWorthSaying ? figureOf(target.kind, middleOf(target), live, words) : null;
}

/** How a step with no figure should feel. It is said the first time that its kind comes. */
function feelOf({ step, session, hasHeart }, { t }) {
  const isFirst = session.steps.findIndex(({ kind }) => kind === step.kind) === step.index;
  if (!isFirst || isRest(step) || step.kind === 'coolDown') return null;
  const usual = hasHeart ? 'cues.zone' : `zones.talkTest.${step.zone}`;
  return t([`cues.feel.${step.kind}`, usual], { zone: step.zone });
}

function describeStep(live, words) {
  const { step, session } = live;
  const { t } = words;
  const target = targetOf(live, words);
  if (isStretch(step)) return sentences(step.advice, target && t('cues.aimFor', { target }));

  const repetition = repetitionOf(session.steps, step.index);
  const place = repetition && (repetition.at === repetition.of ? 'last' : 'repetition');
  const name = place ? t(`cues.${place}`, { name: step.name, ...repetition }) : step.name;
  const time = lengthOf(step.durationS, words);
  if (target && !isForNewRunner(session)) return t('cues.stepAt', { name, time, target });
  return sentences(t('cues.step', { name, time }), feelOf(live, words));
}

function describeLast(live, words) {
  const { lastLap, session } = live;
  const { t } = words;
  if (!lastLap?.step || !isWork(lastLap.step) || isStretch(lastLap.step)) return null;
  const { step, index, doneS, average } = lastLap;
  if (doneS < MEASURED_FROM_S) return null;
  if (isForNewRunner(session)) {
    const cheers = t('cues.cheers', { returnObjects: true });
    return live.step && cheers[((repetitionOf(session.steps, index)?.at ?? 1) - 1) % cheers.length];
  }
  const done = step.target && average[step.target.kind];
  if (!done) return null;
  const side = sideOfTarget(done.value, step.target, doneS);
  const figure = figureOf(step.target.kind, done.value, live, words);
  return t(side ? `cues.went.${step.target.kind}.${side}` : 'cues.went.well', { figure });
}

function describeEnd({ session, legsAfter }, { t }) {
  if (legsAfter.length) return t('cues.legDone');
  return t(isForNewRunner(session) ? 'cues.newRunnerDone' : 'cues.sessionDone');
}

export function stepCue(before, live, words) {
  const { step } = live;
  if (step?.index === before.step?.index) return null;
  const next = step ? describeStep(live, words) : describeEnd(live, words);
  const eases = step && before.step && (step.zone < before.step.zone || isRest(step));
  const tone = eases ? 'down' : 'up';
  return { tone: step ? tone : 'done', text: sentences(next, describeLast(live, words)) };
}

export function warningCue(before, { step, session }, words) {
  const next = step && session.steps[step.index + 1];
  if (!next) return null;
  const warningS = step.durationS <= SHORT_STEP.upToS ? SHORT_STEP.warningS : WARNING_S;
  if (before.step.leftS <= warningS || step.leftS > warningS) return null;
  const time = lengthOf(Math.ceil(step.leftS), words);
  return { tone: 'mark', text: words.t('cues.warning', { time, name: next.name }) };
}

export function halfwayCue(before, { step, session }, { t }) {
  if (step === null || step.durationS < HALFWAY_FROM_S[isWork(step) ? 'work' : 'easy']) return null;
  const halfS = step.durationS / 2;
  if (before.step.leftS <= halfS || step.leftS > halfS) return null;
  return { tone: 'mark', text: t(isForNewRunner(session) ? 'cues.halfwayGently' : 'cues.halfway') };
}

export function walkBreakCue(before, live, words) {
  const breaks = live.session?.walkBreaks;
  if (!breaks) return null;
  const isWalking = ({ activeS }) => activeS % (breaks.runS + breaks.walkS) >= breaks.runS;
  if (isWalking(live) === isWalking(before)) return null;
  const [tone, name, seconds] = isWalking(live)
    ? ['down', 'walkBreak', breaks.walkS]
    : ['up', 'runAgain', breaks.runS];
  return { tone, text: words.t(`cues.${name}`, { time: lengthOf(seconds, words) }) };
}
