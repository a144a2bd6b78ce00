// One kind of reading over a week, a month or a year.
import { readingName } from '@passada/domain/health/format';
import { READING_KINDS, TYPED_KINDS } from '@passada/domain/health/kinds';

import CareWarning from '../../src/components/health/CareWarning';
import Card from '../../src/components/ui/Card';
import EmptyState from '../../src/components/ui/EmptyState';
import Loaded from '../../src/components/ui/Loaded';
import Screen from '../../src/components/ui/Screen';
import Text from '../../src/components/ui/Text';
import { useHealthChart } from '../../src/hooks/health/useHealthChart';
import { useText } from '../../src/hooks/useText';
import AddReadingButton from './components/AddReadingButton';
import ChartCards from './components/ChartCards';
import EntryList from './components/EntryList';
import PeriodPicker from './components/PeriodPicker';
import { KIND_LOOKS } from './looks';
import { sourceLineOf } from './sourceLine';

export default function HealthChartScreen({ route }) {
  const kind = READING_KINDS.find((known) => known === route.params.kind) ?? 'sleep';
  const { t } = useText();
  const { query, entries, ...view } = useHealthChart(kind, route.params);
  const method = query.data?.method ?? null;

  return (
    <Screen
      title={readingName({ kind, method }, t)}
      source={query.data ? sourceLineOf(query.data.sources, t) : 'account'}
      onRefresh={query.refetch}
    >
      {kind === 'bpSys' && <CareWarning comesIntoView />}
      <PeriodPicker {...view} />
      <Loaded query={query} skeleton={[340, 80]}>
        {(chart) =>
          chart.summary ? (
            <ChartCards key={`${kind} ${chart.from} ${chart.until}`} chart={chart} />
          ) : (
            <EmptyState
              {...KIND_LOOKS[kind]}
              title={t('health.chart.emptyTitle')}
              message={t('health.chart.empty')}
            />
          )
        }
      </Loaded>
      {TYPED_KINDS.includes(kind) && <AddReadingButton kind={kind} />}
      {entries.length > 0 && <EntryList entries={entries} />}
      <Card title={t('health.chart.about')}>
        <Text tone="soft">{t([`health.about.${method}`, `health.about.${kind}`])}</Text>
        <Text variant="caption" tone="secondary">
          {t('health.notMedical')}
        </Text>
      </Card>
    </Screen>
  );
}
