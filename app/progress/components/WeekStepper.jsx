// Names the chosen week, and steps to the one before or after it.
import IconButton from '../../../src/components/ui/IconButton';
import Row from '../../../src/components/ui/Row';
import Stack from '../../../src/components/ui/Stack';
import Text from '../../../src/components/ui/Text';
import { useText } from '../../../src/hooks/useText';

export default function WeekStepper({ weeks, place, totals, onChange }) {
  const { t, format } = useText();
  const isThisWeek = place === weeks.length - 1;
  const date = format.dayMonthShort(weeks[place].weekStart);

  return (
    <Row>
      <IconButton
        icon="chevron-back"
        label={t('progress.volume.earlier')}
        disabled={place === 0}
        onPress={() => onChange(place - 1)}
      />
      <Stack gap="none" grow>
        <Text variant="heading" role="heading" aria-level={2} aria-live="polite" centred>
          {t(isThisWeek ? 'progress.volume.thisWeek' : 'progress.volume.weekOf', { date })}
        </Text>
        <Text variant="caption" tone="secondary" centred>
          {t('progress.volume.workouts', { count: totals.count })}
          {totals.isLoadEstimated && ` · ${t('progress.volume.estimated')}`}
        </Text>
      </Stack>
      <IconButton
        icon="chevron-forward"
        label={t('progress.volume.later')}
        disabled={isThisWeek}
        onPress={() => onChange(place + 1)}
      />
    </Row>
  );
}
