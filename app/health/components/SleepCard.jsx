// The latest night: time asleep against the normal, and its stages.
import Chip from '../../../src/components/ui/Chip';
import Row from '../../../src/components/ui/Row';
import { useReadingWords } from '../useReadingWords';
import KindCard from './KindCard';
import ReadingFigure from './ReadingFigure';
import SleepStages from './SleepStages';

const SAME_WITHIN_MIN = 10;

function comparisonOf(card, { t, format, normalOf }) {
  if (card.needed) return { label: normalOf(card) };
  const difference = card.value - card.normal;
  if (Math.abs(difference) < SAME_WITHIN_MIN) return { label: t('health.atNormal'), tone: 'good' };
  const amount = format.hoursAndMinutes(Math.abs(difference));
  return difference > 0
    ? { label: t('health.aboveNormal', { amount }), tone: 'good' }
    : { label: t('health.belowNormal', { amount }) };
}

export default function SleepCard({ card }) {
  const words = useReadingWords();
  const { t, today, dayOf } = words;
  const label =
    card.date === today ? t('health.lastNight') : t('health.sleepOn', { date: dayOf(card.date) });

  return (
    <KindCard kind="sleep" untitled large>
      <Row spread wrap>
        <ReadingFigure reading={card} variant="figureLarge" label={label} />
        <Chip {...comparisonOf(card, words)} />
      </Row>
      <SleepStages night={card.night} />
    </KindCard>
  );
}
