// The step of a guided session: its target, how much is left and what comes next.
import Banner from '../../../src/components/ui/Banner';
import Card from '../../../src/components/ui/Card';
import ProgressBar from '../../../src/components/ui/ProgressBar';
import Row from '../../../src/components/ui/Row';
import Stack from '../../../src/components/ui/Stack';
import Text from '../../../src/components/ui/Text';
import ZoneChip from '../../../src/components/ui/ZoneChip';
import { useTheme } from '../../../src/context/theme';
import { useText } from '../../../src/hooks/useText';

export default function StepCard({ steps, step, bpm }) {
  const { t, format } = useText();
  const { zoneFills } = useTheme();
  if (!step) {
    return <Banner tone="good" title={t('record.step.allDone')} message={t('record.step.goOn')} />;
  }

  const { index, name, zone, leftS, durationS } = step;
  const title =
    steps.length > 1 ? t('record.step.title', { at: index + 1, of: steps.length, name }) : name;
  const next = steps[index + 1];
  const left = format.duration(leftS);
  const lengthOf = (seconds) =>
    seconds % 60 ? format.duration(seconds) : format.minutes(seconds / 60);

  return (
    <Card tone="action">
      <Stack gap="sm">
        <Row wrap spread>
          <Text variant="heading">{title}</Text>
          <ZoneChip zone={zone} detail={format.heartRateBand(step)} />
        </Row>
        <ProgressBar progress={1 - leftS / durationS} label={title} colour={zoneFills[zone]} />
        <Text variant="caption" tone="soft">
          {next
            ? t('record.step.leftThen', { left, name: next.name, time: lengthOf(next.durationS) })
            : t('record.step.left', { left })}
          {!bpm && `\n${t(`zones.talkTest.${zone}`)}`}
        </Text>
      </Stack>
    </Card>
  );
}
