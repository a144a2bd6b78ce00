// How training has gone: volume, load, zones, the plan, easy pace and personal bests.
import { PERIODS_IN_WEEKS } from '@passada/domain/progress/weeks';
import { useState } from 'react';

import Segmented from '../../src/components/form/Segmented';
import Button from '../../src/components/ui/Button';
import EmptyState from '../../src/components/ui/EmptyState';
import Loaded from '../../src/components/ui/Loaded';
import Screen from '../../src/components/ui/Screen';
import { useProgress } from '../../src/hooks/progress/useProgress';
import { useText } from '../../src/hooks/useText';
import BestLists from './components/BestLists';
import CompletionCard from './components/CompletionCard';
import EasyPaceCard from './components/EasyPaceCard';
import LoadCard from './components/LoadCard';
import VolumeCard from './components/VolumeCard';
import ZonesCard from './components/ZonesCard';

const isEmpty = ({ weeks, bests }) => !bests.length && weeks.every((week) => !week.count);

export default function ProgressScreen({ navigation }) {
  const { t } = useText();
  const [period, setPeriod] = useState(PERIODS_IN_WEEKS[0]);
  const query = useProgress(period);
  const periods = PERIODS_IN_WEEKS.map((value) => ({
    value,
    label: t(`progress.periods.${value}`),
  }));

  const empty = (
    <EmptyState icon="trending-up" title={t('progress.emptyTitle')} message={t('progress.empty')}>
      <Button
        label={t('progress.record')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Record' })}
      />
    </EmptyState>
  );

  const cards = ({ weeks, load, zoneSeconds, completion, easyPaces, bests }) => (
    <>
      <Segmented options={periods} value={period} onChange={setPeriod} />
      <VolumeCard weeks={weeks} />
      <LoadCard load={load} weeks={weeks} />
      <CompletionCard completion={completion} weeks={weeks} />
      <ZonesCard zoneSeconds={zoneSeconds} />
      <EasyPaceCard easyPaces={easyPaces} weeks={weeks} />
      <BestLists bests={bests} />
    </>
  );

  return (
    <Screen title={t('progress.title')} source="calculated" onRefresh={query.refetch}>
      <Loaded query={query} skeleton={[52, 320, 260]}>
        {(progress) => (isEmpty(progress) ? empty : cards(progress))}
      </Loaded>
    </Screen>
  );
}
