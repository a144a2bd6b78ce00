// The latest blood pressure on the scale of bands, with the week's average.
import { BANDS } from '@passada/domain/health/bloodPressure';
import { StyleSheet, View } from 'react-native';

import Row from '../../../src/components/ui/Row';
import Stack from '../../../src/components/ui/Stack';
import Text from '../../../src/components/ui/Text';
import { RADIUS } from '../../../src/constants/layout';
import { BAND_FILLS } from '../looks';
import { useReadingWords } from '../useReadingWords';
import BandChip from './BandChip';
import KindCard from './KindCard';
import ReadingFigure from './ReadingFigure';

function Step({ band, isReached }) {
  const fill = { backgroundColor: BAND_FILLS[band] };
  return <View style={[styles.step, isReached && styles.reached, fill]} />;
}

function describeWeek(average, { t, format }) {
  if (!average) return t('health.noWeeklyAverage');
  const { value } = format.parts.bloodPressure(average.value, average.value2);
  return t('health.weeklyAverage', { value, count: average.count });
}

export default function PressureCard({ card }) {
  const words = useReadingWords();
  const { t, dayOf, normalOf } = words;

  return (
    <KindCard kind="bpSys" large>
      {card ? (
        <Stack gap="xs">
          <Row spread wrap>
            <ReadingFigure reading={card} variant="figureLarge" />
            <BandChip reading={card} />
          </Row>
          <Text variant="caption" tone="secondary">
            {`${dayOf(card.date)} · ${card.queueId ? t('health.typed.waiting') : normalOf(card)}`}
          </Text>
          {!card.queueId && <Text tone="soft">{describeWeek(card.weeklyAverage, words)}</Text>}
        </Stack>
      ) : (
        <Text tone="soft">{t('health.noPressure')}</Text>
      )}
      <Stack gap="sm">
        <Row gap="xs">
          {BANDS.map(({ name }) => (
            <Step key={name} band={name} isReached={name === card?.band} />
          ))}
        </Row>
        <Text variant="caption" tone="secondary">
          {t('health.guideline')}
        </Text>
      </Stack>
    </KindCard>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1, height: 6, borderRadius: RADIUS.round, opacity: 0.4 },
  reached: { height: 12, opacity: 1 },
});
