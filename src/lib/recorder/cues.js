// Decides what is worth saying during a recording. A cue is `{ topic, tone, text }`.
import { UNITS } from '@passada/domain/units';
import { timesAt } from '@passada/domain/workouts/timeline';

// The heart needs a while to follow a new step, and a reminder waits twice as long each time.
const HEART = { settlesS: 60, marginBpm: 2, outsideS: 30, lastWordS: 20, firstRepeatS: 180 };
const UNHURRIED_STEPS = ['warmUp', 'coolDown', 'walkIn', 'walkOut', 'walk', 'recover'];

function stepCue(before, { step, session }, { t, format }) {
  if (!session || step?.index === before.step?.index) return null;
  if (!step) return { tone: 'done', text: t('cues.sessionDone') };
  const { name, durationS, zone } = step;
  return {
    tone: zone < before.step?.zone ? 'down' : 'up',
    text: t('cues.step', { name, time: format.duration(durationS), zone }),
  };
}

function createSplitCue(first) {
  let splitStart = first;
  return (before, live, { t, format }) => {
    const { size } = UNITS[format.units].distance;
    const distanceM = Math.floor(live.distanceM / size) * size;
    if (distanceM <= splitStart.distanceM) return null;
    const times = [before.activeS, live.activeS];
    const [activeS] = timesAt({ times, values: [before.distanceM, live.distanceM] }, [distanceM]);
    const speedMps = (distanceM - splitStart.distanceM) / (activeS - splitStart.activeS);
    splitStart = { distanceM, activeS };
    const text = t('cues.split', {
      distance: format.distance(distanceM),
      time: format.duration(activeS),
      pace: format.paceOrSpeed(speedMps, live.sport),
    });
    return { tone: 'mark', text };
  };
}

function sideOfBand({ status, step, bpm }) {
  if (status !== 'recording' || !step || !bpm) return null;
  if (step.durationS - step.leftS < HEART.settlesS || step.leftS < HEART.lastWordS) return null;
  if (bpm > step.highBpm + HEART.marginBpm) return 'above';
  const mayBeLow = step.zone === 1 || UNHURRIED_STEPS.includes(step.kind);
  return !mayBeLow && bpm < step.lowBpm - HEART.marginBpm ? 'below' : null;
}

function createHeartCue() {
  let sinceS = 0;
  let quietUntilS = 0;
  let repeatS = HEART.firstRepeatS;
  return (before, live, { t, format }) => {
    const { activeS, step, bpm } = live;
    const side = sideOfBand(live);
    if (side !== sideOfBand(before)) sinceS = activeS;
    if (step?.index !== before.step?.index) repeatS = HEART.firstRepeatS;
    if (!side || activeS - sinceS < HEART.outsideS || activeS < quietUntilS) return null;
    quietUntilS = activeS + repeatS;
    repeatS *= 2;
    return {
      tone: side === 'above' ? 'down' : 'up',
      text: t(`cues.${side}`, { bpm, band: format.parts.heartRateBand(step).value }),
    };
  };
}

// An athlete who paused to go indoors needn't hear about it.
const missesSignal = ({ signal, status }) => signal === 'lost' && status === 'recording';

/** Speaks when `isSo` turns true, and when it turns false again during the workout. */
const onTurning =
  (isSo, begins, ends) =>
  (before, live, { t }) => {
    if (isSo(live) === isSo(before) || (!isSo(live) && live.status !== 'recording')) return null;
    const [tone, name] = isSo(live) ? begins : ends;
    return { tone, text: t(`cues.${name}`) };
  };

/** Give the result each new state of the recording whose first state was `first`. */
export function createCues(first) {
  const topics = Object.entries({
    disk: onTurning((live) => live.isUnsaved, ['alert', 'diskFull'], ['mark', 'savingAgain']),
    signal: onTurning(missesSignal, ['alert', 'gpsLost'], ['mark', 'gpsBack']),
    pause: onTurning((live) => live.status === 'autoPaused', ['down', 'paused'], ['up', 'resumed']),
    step: stepCue,
    heart: createHeartCue(),
    split: createSplitCue(first),
  });
  // A new session's first step is announced. A recovered one's has been already.
  let before = first.isJustRecovered ? first : { ...first, step: null };

  return (live, text) => {
    const cues = topics.map(([topic, cueFor]) => ({ topic, ...cueFor(before, live, text) }));
    before = live;
    return cues.filter((cue) => cue.text);
  };
}
