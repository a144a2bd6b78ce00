// A small card: the latest value, its date if that isn't today, the normal and two weeks' trend.
import { isRunningTotal } from '@passada/domain/health/kinds';
import { StyleSheet } from 'react-native';

import Row from '../../../src/components/ui/Row';
import Stack from '../../../src/components/ui/Stack';
import Text from '../../../src/components/ui/Text';
import { SPACE } from '../../../src/constants/layout';
import { useReadingWords } from '../useReadingWords';
import KindCard from './KindCard';
import ReadingFigure from './ReadingFigure';
import Trend from './Trend';

function notesOn(card, { t, today, dayOf, normalOf }) {
  if (!card) return [t('health.noReadings')];
  if (card.isFromProfile) return [t('health.fromProfile')];
  if (card.queueId) return [t('health.typed.waiting')];
  if (card.date !== today) return [dayOf(card.date), normalOf(card)];
  return isRunningTotal(card.kind) ? [t('health.soFar'), normalOf(card)] : [normalOf(card)];
}

/** A `wide` card takes a whole row, with its trend beside the figures instead of under them. */
export default function ReadingCard({ kind, card, wide }) {
  const notes = notesOn(card, useReadingWords());
  const Body = wide ? Row : Stack;
  return (
    <KindCard kind={kind} method={card?.method} style={[styles.card, wide && styles.wide]}>
      <Body gap="xs" style={styles.fills}>
        <Stack gap="none" grow={wide} style={styles.fills}>
          {card && <ReadingFigure reading={card} />}
          {notes.map((note) => (
            <Text key={note} variant="caption" tone="secondary">
              {note}
            </Text>
          ))}
        </Stack>
        {card && <Trend card={card} tall={wide} />}
      </Body>
    </KindCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: '40%', minWidth: 150, gap: SPACE.xs, padding: SPACE.md },
  wide: { flexBasis: '100%' },
  fills: { flexGrow: 1 },
});
