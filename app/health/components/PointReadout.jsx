// The value and date of the chosen point of a chart.
import Figure from '../../../src/components/ui/Figure';
import Row from '../../../src/components/ui/Row';
import { useReadingWords } from '../useReadingWords';
import BandChip from './BandChip';
import ReadingFigure from './ReadingFigure';

export default function PointReadout({ reading, isWeek }) {
  const { t, dayOf } = useReadingWords();
  const date = dayOf(reading.date);
  const label = isWeek ? t('health.chart.weekFrom', { date }) : date;

  if (reading.value === null) {
    return (
      <Figure value="–" unit={t('health.chart.noReading')} variant="figureLarge" label={label} />
    );
  }
  return (
    <Row spread wrap>
      <ReadingFigure reading={reading} variant="figureLarge" label={label} />
      {reading.kind === 'bpSys' && <BandChip reading={reading} />}
    </Row>
  );
}
