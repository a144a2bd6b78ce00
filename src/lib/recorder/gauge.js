// What the target card says: `{ name, figure, tone, verdict, note, range? }`.
// A range is `{ low, high, share }`: its written ends, and the figure's place on a bar whose middle
// third it fills.
import { sideOf } from '@passada/domain/guide/aim';
import { clamp } from '@passada/domain/numbers';

import { liveFigures, liveSpeedOf } from './figures';
import { middleOf } from './wording';

const USUAL_DRIFT_M = 4;

/** Within its `doubt` of the range, a figure is only called close. */
const SCALES = {
  speed: {
    measure: 'pace',
    valueOf: liveSpeedOf,
    doubt: ({ lap }) => USUAL_DRIFT_M / lap.average.speed.seconds,
  },
  power: { measure: 'power', valueOf: ({ watts }) => watts, doubt: ({ aim }) => 0.04 * aim.high },
  heart: { measure: 'heartRate', valueOf: ({ bpm }) => bpm, doubt: () => 2 },
};

function verdictOf(value, live) {
  const { aim, status } = live;
  if (status !== 'recording') return ['text', `status.${status}`];
  if (value === null) return ['text', 'aim.measuring'];
  const side = sideOf(value, aim, SCALES[aim.kind].doubt(live));
  if (side !== null) return ['decision', `aim.${aim.kind}.${side}`];
  if (sideOf(value, aim) !== null) return ['text', 'aim.close'];
  return ['good', value < aim.low ? 'aim.gentle' : `aim.${aim.kind}.on`];
}

function noteOf({ step: { zone, target }, isIndoor }, { t, format }) {
  if (!isIndoor || target?.kind !== 'speed') return t(`zones.talkTest.${zone}`);
  return `${t('record.aim.treadmill')}: ${format.speed(middleOf(target))}`;
}

function ofRange(live, words) {
  const { aim, zone } = live;
  const { t, format } = words;
  const { measure, valueOf } = SCALES[aim.kind];
  const [{ name, value: written, unit }] = liveFigures([aim.kind], live, words);
  const value = valueOf(live);
  const [tone, verdict] = verdictOf(value, live);
  const zoneName = aim.kind === 'heart' && zone ? [t('zones.long', { zone })] : [];
  return {
    ...{ name, tone, figure: { value: written, unit } },
    verdict: [...zoneName, t(`record.${verdict}`)].join(' · '),
    note: noteOf(live, words),
    range: {
      low: format.parts[measure](aim.low).value,
      high: format.parts[measure](aim.high).value,
      share:
        value === null
          ? null
          : clamp(0.5 + (value - middleOf(aim)) / (aim.high - aim.low) / 3, 0, 1),
    },
  };
}

const ofTreadmill = ({ step: { target } }, { t, format }) => ({
  name: 'speed',
  tone: 'action',
  figure: format.parts.speed(middleOf(target)),
  verdict: t('record.aim.treadmill'),
  note: format.target(target),
});

function ofFeel(live, words) {
  const [figure = null] = liveFigures(['power', 'speed'], live, words);
  return {
    name: figure && figure.name,
    tone: 'text',
    figure: figure && { value: figure.value, unit: figure.unit },
    verdict: words.t('record.aim.feel'),
    note: words.t([`cues.feel.${live.step.kind}`, `zones.talkTest.${live.step.zone}`]),
  };
}

export function gaugeOf(live, words) {
  if (live.aim === null) return ofFeel(live, words);
  return (live.aim.kind === 'treadmill' ? ofTreadmill : ofRange)(live, words);
}
