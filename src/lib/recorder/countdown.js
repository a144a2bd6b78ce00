// What the step card says: `{ title, left, note, share }`. `share` is how much of the step is done.
import { joinUnit } from '@passada/domain/format';
import { isStretch } from '@passada/domain/guide/guide';
import { repetitionOf } from '@passada/domain/guide/progress';
import { clamp } from '@passada/domain/numbers';
import { markerAt } from '@passada/domain/race/title';

import { lengthOf, standingOf } from './wording';

function ofStretch(live, words) {
  const { step, session, distanceM } = live;
  const { t, format } = words;
  const fromM = session.steps[step.index - 1]?.toM ?? 0;
  return {
    title: step.name,
    left: format.parts.distance(Math.max(step.toM - distanceM, 0)),
    note: t('record.race.until', {
      distance: joinUnit(markerAt(step.toM, format)),
      standing: standingOf(session.steps, live, words),
    }),
    share: clamp((distanceM - fromM) / (step.toM - fromM), 0, 1),
  };
}

function ofStep({ step, session, legsAfter }, words) {
  const { t, format } = words;
  const repetition = repetitionOf(session.steps, step.index);
  const next = session.steps[step.index + 1];
  const comes = next
    ? `${next.name}, ${lengthOf(next.durationS, words)}`
    : legsAfter[0]?.session.title;
  return {
    title: repetition ? t('record.step.repetition', { name: step.name, ...repetition }) : step.name,
    left: format.parts.duration(Math.ceil(step.leftS)),
    note: comes ? t('record.step.next', { comes }) : t('record.step.last'),
    share: 1 - step.leftS / step.durationS,
  };
}

export const countdownOf = (live, words) =>
  (isStretch(live.step) ? ofStretch : ofStep)(live, words);
