// Decides what is worth saying during a recording. Each topic is a function of the recording's
// state before, its state now and `{ t, format }`, and gives `{ tone, text }` or null.
import { createAlertCue } from './alerts';
import { createSplitCue, fuelCue, lapCue } from './milestones';
import { halfwayCue, stepCue, walkBreakCue, warningCue } from './steps';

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

const firstOf =
  (...cues) =>
  (...states) =>
    cues.reduce((found, cueFor) => found ?? cueFor(...states), null);

/**
 * Give the result each new state of the recording whose first state was `first`. It answers with
 * `[{ topic, tone, text }]`. A cue may name a topic of its own.
 */
export function createCues(first) {
  const topics = Object.entries({
    disk: onTurning((live) => live.isUnsaved, ['alert', 'diskFull'], ['mark', 'savingAgain']),
    signal: onTurning(missesSignal, ['alert', 'gpsLost'], ['mark', 'gpsBack']),
    pause: onTurning((live) => live.status === 'autoPaused', ['down', 'paused'], ['up', 'resumed']),
    step: firstOf(stepCue, warningCue, halfwayCue),
    walkBreak: walkBreakCue,
    lap: lapCue,
    pace: createAlertCue(),
    split: createSplitCue(first),
    fuel: fuelCue,
  });
  // A new session's first step is announced. A recovered one's has been already.
  let before = first.isJustRecovered ? first : { ...first, step: null };

  return (live, words) => {
    const cues = topics.map(([topic, cueFor]) => ({ topic, ...cueFor(before, live, words) }));
    before = live;
    return cues.filter((cue) => cue.text);
  };
}
