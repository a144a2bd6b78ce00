// Chooses how long a chart's period is, and steps to the period before or after.
import { PERIODS } from '@passada/domain/health/chart';

import Segmented from '../../../src/components/form/Segmented';
import IconButton from '../../../src/components/ui/IconButton';
import Row from '../../../src/components/ui/Row';
import Text from '../../../src/components/ui/Text';
import { useReadingWords } from '../useReadingWords';

export default function PeriodPicker({ period, from, until, isLatest, ...actions }) {
  const { t, datesOf } = useReadingWords();
  const options = Object.keys(PERIODS).map((value) => ({
    value,
    label: t(`health.chart.periods.${value}`),
  }));

  return (
    <>
      <Segmented options={options} value={period} onChange={actions.choosePeriod} />
      <Row>
        <IconButton
          icon="chevron-back"
          label={t('health.chart.earlier')}
          onPress={actions.showEarlier}
        />
        <Text variant="strong" centred grow aria-live="polite">
          {datesOf({ from, until })}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t('health.chart.later')}
          disabled={isLatest}
          onPress={actions.showLater}
        />
      </Row>
    </>
  );
}
