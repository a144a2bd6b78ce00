// The cards of one segment of the Health tab: its large card first, then the rest in pairs.
import { StyleSheet } from 'react-native';

import Row from '../../../src/components/ui/Row';
import { SEGMENTS } from '../looks';
import AddReadingButton from './AddReadingButton';
import NeedsWearable from './NeedsWearable';
import PressureCard from './PressureCard';
import ReadingCard from './ReadingCard';
import SleepCard from './SleepCard';

export default function SegmentCards({ segment, cards }) {
  const kinds = SEGMENTS[segment];
  if (!kinds.some((kind) => cards[kind])) return <NeedsWearable segment={segment} />;

  const isLarge = (kind) => kind === 'bpSys' || (kind === 'sleep' && cards.sleep);
  const small = kinds.filter((kind) => !isLarge(kind));
  const measuredFirst = [
    ...small.filter((kind) => cards[kind]),
    ...small.filter((kind) => !cards[kind]),
  ];
  const unpaired = measuredFirst.length % 2 ? measuredFirst.at(-1) : null;

  return (
    <>
      {segment === 'night' && cards.sleep && <SleepCard card={cards.sleep} />}
      {segment === 'body' && (
        <>
          <PressureCard card={cards.bpSys} />
          <Row gap="md" style={styles.even}>
            <AddReadingButton kind="bpSys" compact />
            <AddReadingButton kind="weight" compact />
          </Row>
        </>
      )}
      <Row gap="md" wrap style={styles.even}>
        {measuredFirst.map((kind) => (
          <ReadingCard
            key={kind}
            kind={kind}
            card={cards[kind]}
            wide={segment === 'day' || kind === unpaired}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ even: { alignItems: 'stretch' } });
