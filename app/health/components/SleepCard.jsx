// The latest night: time asleep against the normal, and its stages.
import { sleepAgainstNormal } from '@passada/domain/health/cards';

import Chip from '../../../src/components/ui/Chip';
import Row from '../../../src/components/ui/Row';
import { useReadingWords } from '../useReadingWords';
import KindCard from './KindCard';
import ReadingFigure from './ReadingFigure';
import SleepStages from './SleepStages';

function comparisonOf(card, { t, format, normalOf }) {
  if (card.night.isNap) return { label: t('health.noNight') };
  const slept = sleepAgainstNormal(card);
  if (!slept) return { label: normalOf(card) };
  const amount = format.hoursAndMinutes(Math.abs(card.value - card.normal));
  return {
    label: t(`health.slept.${slept}`, { amount }),
    tone: slept === 'less' ? 'soft' : 'good',
  };
}

function labelOf({ date, night }, { t, today, dayOf }) {
  if (night.isNap) return t('health.napOn', { date: dayOf(date) });
  return date === today ? t('health.lastNight') : t('health.sleepOn', { date: dayOf(date) });
}

export default function SleepCard({ card }) {
  const words = useReadingWords();

  return (
    <KindCard kind="sleep" untitled large>
      <Row spread wrap>
        <ReadingFigure reading={card} variant="figureLarge" label={labelOf(card, words)} />
        <Chip {...comparisonOf(card, words)} />
      </Row>
      <SleepStages night={card.night} />
    </KindCard>
  );
}
