// Says that pace, power or heart rate is off the step's aim.
import { isForNewRunner } from '@passada/domain/guide/aim';
import { createAlerts } from '@passada/domain/guide/alerts';

import { middleOf } from '../wording';

function figuresOf({ aim, step, bpm }, format) {
  if (aim.kind === 'heart') return { bpm, band: format.parts.heartRateBand(step).value };
  return { target: (aim.kind === 'power' ? format.power : format.pace)(middleOf(aim)) };
}

export function createAlertCue() {
  const alertFor = createAlerts();
  return (_, live, { t, format }) => {
    const side = live.status === 'recording' ? alertFor(live) : null;
    if (side === null) return null;
    const { kind } = live.aim;
    return {
      topic: kind === 'heart' ? 'heart' : 'pace',
      tone: side === 'above' ? 'down' : 'up',
      text: isForNewRunner(live.session)
        ? t('cues.slowToChat')
        : t(`cues.off.${kind}.${side}`, figuresOf(live, format)),
    };
  };
}
