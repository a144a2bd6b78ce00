// One more minute, Pause or Resume, and the next step, lap or leg. Finish and Discard appear only
// once paused, and above the rest, so that no double tap can land on them.
import { useShallow } from 'zustand/react/shallow';

import Banner from '../../../src/components/ui/Banner';
import Button from '../../../src/components/ui/Button';
import Row from '../../../src/components/ui/Row';
import { useServices } from '../../../src/context/services';
import { useEndLeg } from '../../../src/hooks/recorder/useEndLeg';
import { useRecording } from '../../../src/hooks/recorder/useRecording';
import { useText } from '../../../src/hooks/useText';
import ControlButton from './ControlButton';
import Discard from './Discard';
import DistanceSheet from './DistanceSheet';

const ONWARD_ICONS = {
  nextStep: 'play-skip-forward',
  nextLeg: 'swap-horizontal',
  lap: 'stopwatch-outline',
};

function onwardOf({ session, step, isRace, legsAfter }) {
  const hasStepsToCome = !isRace && step !== null && step.index < session.steps.length - 1;
  if (legsAfter.length && !hasStepsToCome) return 'nextLeg';
  if (isRace) return null;
  return step === null ? 'lap' : 'nextStep';
}

const controlsOf = (live) => ({
  status: live.status,
  canExtend: live.step !== null && !live.isRace,
  onward: onwardOf(live),
});

export default function Controls() {
  const { t } = useText();
  const { recorder } = useServices();
  const { status, canExtend, onward } = useRecording(useShallow(controlsOf));
  const ending = useEndLeg();
  const isStopped = status === 'paused' || status === 'finished';
  const [toggle, icon] = isStopped ? ['resume', 'play'] : ['pause', 'pause'];

  return (
    <>
      {status === 'finished' && <Banner tone="danger" message={t('record.notSaved')} />}
      {isStopped && (
        <Row>
          <Discard />
          <Button
            grow
            variant="secondary"
            icon="flag"
            label={t('record.finish')}
            busy={ending.isPending}
            onPress={() => ending.begin('finish')}
          />
        </Row>
      )}
      <Row>
        {canExtend && (
          <ControlButton
            icon="add"
            label={t('record.extend')}
            disabled={isStopped}
            aria-label={t('record.extendSpoken')}
            onPress={recorder.extend}
          />
        )}
        <ControlButton
          main
          icon={icon}
          label={t(`record.${toggle}`)}
          disabled={status === 'finished'}
          onPress={recorder[toggle]}
        />
        {onward && (
          <ControlButton
            icon={ONWARD_ICONS[onward]}
            label={t(`record.${onward}`)}
            disabled={onward === 'nextLeg' ? ending.isPending : isStopped}
            onPress={onward === 'nextLeg' ? () => ending.begin(onward) : recorder.lap}
          />
        )}
      </Row>
      {ending.asksDistance && <DistanceSheet onSave={ending.save} onClose={ending.cancel} />}
    </>
  );
}
