// A bar that fills as what was done nears what was planned: "74 of 302".
import ProgressBar from '../../../../src/components/ui/ProgressBar';
import Row from '../../../../src/components/ui/Row';
import Stack from '../../../../src/components/ui/Stack';
import Text from '../../../../src/components/ui/Text';
import { useText } from '../../../../src/hooks/useText';

export default function DoneOfPlanned({ label, done, planned, write }) {
  const { t } = useText();
  return (
    <Stack gap="sm">
      <Row spread>
        <Text variant="label" tone="soft">
          {label}
        </Text>
        <Text tone="soft">
          <Text variant="heading">{write(done)}</Text>{' '}
          {t('thisWeek.ofPlanned', { planned: write(planned) })}
        </Text>
      </Row>
      <ProgressBar progress={planned ? done / planned : 0} label={label} />
    </Stack>
  );
}
