// Leads the athlete through a strength session, set by set.
import { MINUTE_MS } from '@passada/domain/calendar';
import { remainingMs } from '@passada/domain/strength/timer';

import ExerciseInstructions from '../../../src/components/strength/ExerciseInstructions';
import Button from '../../../src/components/ui/Button';
import Card from '../../../src/components/ui/Card';
import IconButton from '../../../src/components/ui/IconButton';
import ProgressBar from '../../../src/components/ui/ProgressBar';
import Row from '../../../src/components/ui/Row';
import Screen from '../../../src/components/ui/Screen';
import Stack from '../../../src/components/ui/Stack';
import Text from '../../../src/components/ui/Text';
import { useStrengthCues } from '../../../src/hooks/strength/useStrengthCues';
import { useStrengthTimer } from '../../../src/hooks/strength/useStrengthTimer';
import { useText } from '../../../src/hooks/useText';
import IntervalCard from './IntervalCard';
import LeaveGuard from './LeaveGuard';

function SessionProgress({ steps, step, timer }) {
  const { t, format } = useText();
  const exercises = steps.filter(({ exercise }) => exercise);
  const place = { number: exercises.indexOf(step) + 1, total: exercises.length };
  const leftMs = remainingMs(timer);
  return (
    <Stack gap="sm">
      <Row spread>
        <Text variant="label" tone="soft">
          {t(`strength.places.${step.kind}`, place)}
        </Text>
        <Text variant="caption" tone="soft">
          {t('strength.timeLeft', { time: format.minutes(Math.ceil(leftMs / MINUTE_MS)) })}
        </Text>
      </Row>
      <ProgressBar
        label={t('strength.sessionProgress')}
        progress={timer.positionMs / (timer.positionMs + leftMs)}
      />
    </Stack>
  );
}

export default function Guide({ run, onFinish }) {
  const { t } = useText();
  const { timer, interval, pause, resume, skip, stepBack, restart, finish } = useStrengthTimer(
    run,
    onFinish,
  );
  const { isVoiceOn, toggleVoice } = useStrengthCues(interval);
  if (!interval) return null;

  const voice = (
    <IconButton
      icon={isVoiceOn ? 'volume-high' : 'volume-mute'}
      label={t(isVoiceOn ? 'strength.mute' : 'strength.unmute')}
      onPress={toggleVoice}
    />
  );
  const controls = (
    <Row gap="md">
      <IconButton icon="play-skip-back" label={t('strength.stepBack')} onPress={stepBack} />
      <Button
        grow
        icon={timer.isPaused ? 'play' : 'pause'}
        label={t(timer.isPaused ? 'strength.resume' : 'strength.pause')}
        onPress={timer.isPaused ? resume : pause}
      />
      <IconButton icon="play-skip-forward" label={t('strength.skip')} onPress={skip} />
    </Row>
  );

  return (
    <Screen
      title={t('sports.strength')}
      source="calculated"
      offlineMessage={null}
      actions={voice}
      footer={controls}
    >
      <SessionProgress steps={run.steps} step={interval.step} timer={timer} />
      <IntervalCard interval={interval} timer={timer} />
      <Card>
        <ExerciseInstructions step={interval.step} />
      </Card>
      <LeaveGuard onAsk={pause} onStay={resume} onRestart={restart} onSave={finish} />
    </Screen>
  );
}
