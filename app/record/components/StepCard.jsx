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
import { usePairedStrap } from '../../../src/stores/strap';

export default function StepCard({ steps, step }) {
  const { t, format } = useText();
  const { zoneFills } = useTheme();
  const { device } = usePairedStrap();
  if (!step) {
    return <Banner tone="good" title={t('record.step.allDone')} message={t('record.step.goOn')} />;
  }

  const { index, name, zone, leftS, durationS } = step;
  const next = steps[index + 1];
  const left = format.duration(leftS);
  const lengthOf = (seconds) =>
    seconds % 60 ? format.duration(seconds) : format.minutes(seconds / 60);

  return (
    <Card tone="action">
      <Stack gap="sm">
        <Row wrap spread>
          <Text variant="heading">{name}</Text>
          <ZoneChip zone={zone} detail={format.heartRateBand(step)} />
        </Row>
        <ProgressBar progress={1 - leftS / durationS} label={name} colour={zoneFills[zone]} />
        <Row top>
          <Text variant="caption" tone="soft" grow>
            {next
              ? t('record.step.leftThen', {
                  left,
                  name: next.name.toLowerCase(),
                  time: lengthOf(next.durationS),
                })
              : t('record.step.left', { left })}
          </Text>
          <Text variant="label" tone="secondary">
            {t('record.step.place', { at: index + 1, of: steps.length })}
          </Text>
        </Row>
        {!device && (
          <Text variant="caption" tone="secondary">
            {t('record.step.feel', { talkTest: t(`zones.talkTest.${zone}`) })}
          </Text>
        )}
      </Stack>
    </Card>
  );
}
