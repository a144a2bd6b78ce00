// The Health tab: the night, the day and the body, each against the athlete's normal.
import { useState } from 'react';

import Segmented from '../../src/components/form/Segmented';
import CareWarning from '../../src/components/health/CareWarning';
import Loaded from '../../src/components/ui/Loaded';
import Screen from '../../src/components/ui/Screen';
import Text from '../../src/components/ui/Text';
import { useHealthCards } from '../../src/hooks/health/useHealthCards';
import { useSyncNow } from '../../src/hooks/healthSync/useSyncNow';
import { useText } from '../../src/hooks/useText';
import SegmentCards from './components/SegmentCards';
import { SEGMENTS } from './looks';
import { sourceLineOf } from './sourceLine';

export default function HealthScreen() {
  const { t } = useText();
  const [segment, setSegment] = useState('night');
  const { query, cards } = useHealthCards();
  const syncNow = useSyncNow();

  const shown = SEGMENTS[segment].flatMap((kind) => cards[kind] ?? []);
  const options = Object.keys(SEGMENTS).map((value) => ({
    value,
    label: t(`health.segments.${value}`),
  }));

  return (
    <Screen
      title={t('tabs.Health')}
      source={query.data ? sourceLineOf(shown, t) : 'account'}
      onRefresh={syncNow}
    >
      <Segmented options={options} value={segment} onChange={setSegment} />
      <CareWarning />
      <Loaded query={query} skeleton={[190, 124, 124]}>
        {() => <SegmentCards segment={segment} cards={cards} />}
      </Loaded>
      <Text variant="caption" tone="secondary" centred>
        {t('health.notMedical')}
      </Text>
    </Screen>
  );
}
