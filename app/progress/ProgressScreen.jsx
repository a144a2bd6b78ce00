// What the athlete can do today, then how training has gone: volume, load, zones and bests.
import { daysBetween, isPlainDate, weekStartOf } from '@passada/domain/calendar';
import { PERIODS_IN_WEEKS } from '@passada/domain/progress/weeks';
import { useState } from 'react';

import Segmented from '../../src/components/form/Segmented';
import PastRacesCard from '../../src/components/race/PastRacesCard';
import Button from '../../src/components/ui/Button';
import EmptyState from '../../src/components/ui/EmptyState';
import Loaded from '../../src/components/ui/Loaded';
import Screen from '../../src/components/ui/Screen';
import { useFitness } from '../../src/hooks/fitness/useFitness';
import { useProgress } from '../../src/hooks/progress/useProgress';
import { useText } from '../../src/hooks/useText';
import { useToday } from '../../src/hooks/useToday';
import BestLists from './components/BestLists';
import CompletionCard from './components/CompletionCard';
import EasyPaceCard from './components/EasyPaceCard';
import FitnessCards from './components/FitnessCards';
import LoadCard from './components/LoadCard';
import VolumeCard from './components/VolumeCard';
import ZonesCard from './components/ZonesCard';

const isEmpty = ({ weeks, bests }) => !bests.length && weeks.every((week) => !week.count);

/** With the parameter `date`, it opens on that week's totals. */
export default function ProgressScreen({ navigation, route }) {
  const { t } = useText();
  const today = useToday();
  const isForAWeek = isPlainDate(route.params?.date);
  const weekStart = weekStartOf(isForAWeek ? route.params.date : today);
  const weeksAgo = Math.max(0, Math.floor(daysBetween(weekStart, today) / 7));
  const [period, setPeriod] = useState(PERIODS_IN_WEEKS[weeksAgo < PERIODS_IN_WEEKS[0] ? 0 : 1]);
  const query = useProgress(period);
  const fitness = useFitness();
  const refresh = () => Promise.all([query.refetch(), fitness.refetch()]);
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
      <VolumeCard opensWeeksAgo={weeksAgo} weeks={weeks} />
      <LoadCard load={load} weeks={weeks} />
      <CompletionCard completion={completion} weeks={weeks} />
      <ZonesCard zoneSeconds={zoneSeconds} />
      <EasyPaceCard easyPaces={easyPaces} weeks={weeks} />
      <PastRacesCard />
      <BestLists bests={bests} />
    </>
  );

  return (
    <Screen title={t('progress.title')} source="calculated" onRefresh={refresh}>
      {!isForAWeek && fitness.data && <FitnessCards fitness={fitness.data} />}
      <Loaded query={query} skeleton={[52, 320, 260]}>
        {(progress) => (isEmpty(progress) ? empty : cards(progress))}
      </Loaded>
    </Screen>
  );
}
