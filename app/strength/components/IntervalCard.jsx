// What to do right now, large enough to read from the floor: the exercise, the set and its clock.
import { clamp } from '@passada/domain/numbers';
import MovingFigure from '../../../src/components/strength/MovingFigure';
import Card from '../../../src/components/ui/Card';
import Chip from '../../../src/components/ui/Chip';
import ProgressBar from '../../../src/components/ui/ProgressBar';
import Row from '../../../src/components/ui/Row';
import Stack from '../../../src/components/ui/Stack';
import Text from '../../../src/components/ui/Text';
import { useTheme } from '../../../src/context/theme';
import { useText } from '../../../src/hooks/useText';
import { describeSet, movementOf } from '../../../src/lib/strength/describe';
import { useWindowDimensions } from 'react-native';

// The clock must stay in sight without scrolling, so on a short phone the figure gives way.
const HEIGHT_WITHOUT_FIGURE = 490;

function SetChips({ interval: { step, set, side } }) {
  const text = useText();
  const { t } = text;
  return (
    <Row wrap centred>
      <Chip label={t('strength.set', { set, sets: step.sets })} />
      <Chip tone="strength" label={describeSet(step, text)} />
      {side && <Chip tone="action" label={t(`strength.sides.${side}`)} />}
    </Row>
  );
}

export default function IntervalCard({ interval, timer }) {
  const { t, format } = useText();
  const { tones } = useTheme();
  const figureHeight = clamp(useWindowDimensions().height - HEIGHT_WITHOUT_FIGURE, 72, 170);
  const { step, phase, startMs, endMs } = interval;
  const isEffort = phase === 'work' && !timer.isPaused;
  const tone = isEffort ? 'good' : 'soft';
  const instruction = t(timer.isPaused ? 'strength.paused' : `strength.phases.${phase}`);

  return (
    <Card large tone={isEffort ? 'good' : undefined}>
      <Stack gap="sm">
        <Text variant="title" role="heading" aria-level={2} centred>
          {t(`exercises.${movementOf(step)}.name`)}
        </Text>
        {step.exercise && <SetChips interval={interval} />}
      </Stack>
      <MovingFigure
        step={step}
        height={figureHeight}
        isStill={timer.isPaused || phase === 'rest'}
      />
      <Stack gap="none" centred>
        <Text variant="title" tone={tone} aria-live="polite" centred>
          {instruction}
        </Text>
        <Text variant="figureHuge" role="timer">
          {format.duration(Math.ceil((endMs - timer.positionMs) / 1000))}
        </Text>
      </Stack>
      <ProgressBar
        key={startMs}
        label={instruction}
        colour={tones[tone]}
        progress={(timer.positionMs - startMs) / (endMs - startMs)}
      />
    </Card>
  );
}
