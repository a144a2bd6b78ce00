// A session's steps in order, with a run of repeats written once.
import { groupRepeats } from '../../../src/lib/plan/groupRepeats';
import List from '../../../src/components/ui/List';
import ListRow from '../../../src/components/ui/ListRow';
import Row from '../../../src/components/ui/Row';
import Stack from '../../../src/components/ui/Stack';
import Text from '../../../src/components/ui/Text';
import ZoneChip from '../../../src/components/ui/ZoneChip';
import { useText } from '../../../src/hooks/useText';

function Step({ step }) {
  const { format } = useText();
  const { name, durationS, zone } = step;
  return (
    <ListRow
      title={name}
      detail={durationS % 60 ? format.duration(durationS) : format.minutes(durationS / 60)}
    >
      <ZoneChip zone={zone} detail={format.heartRateBand(step)} />
    </ListRow>
  );
}

export default function StepList({ steps }) {
  const { t } = useText();
  return (
    <List title={t('sessionScreen.steps')}>
      {groupRepeats(steps).map((group, position) => (
        <Row key={position} gap="md">
          {group.times > 1 && (
            <Text variant="figureSmall" tone="action">
              {group.times}×
            </Text>
          )}
          <Stack gap="none" grow>
            {group.steps.map((step, place) => (
              <Step key={place} step={step} />
            ))}
          </Stack>
        </Row>
      ))}
    </List>
  );
}
