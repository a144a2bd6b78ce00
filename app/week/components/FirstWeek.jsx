// What This Week shows until there is a plan.
import Button from '../../../src/components/ui/Button';
import EmptyState from '../../../src/components/ui/EmptyState';
import ErrorBanner from '../../../src/components/ui/ErrorBanner';
import Text from '../../../src/components/ui/Text';
import { useGenerateFirstWeek } from '../../../src/hooks/plan/usePlan';
import { useText } from '../../../src/hooks/useText';

export default function FirstWeek() {
  const { t } = useText();
  const generate = useGenerateFirstWeek();
  return (
    <EmptyState icon="calendar" title={t('thisWeek.emptyTitle')} message={t('thisWeek.empty')}>
      {generate.isPending && generate.failureReason && (
        <Text tone="soft" centred>
          {t('thisWeek.waitingForImport')}
        </Text>
      )}
      <ErrorBanner error={generate.error} />
      <Button
        icon="sparkles"
        label={t('thisWeek.generate')}
        busy={generate.isPending}
        onPress={generate.mutate}
      />
    </EmptyState>
  );
}
