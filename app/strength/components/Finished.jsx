// The end of a strength session: saved, or still here to be saved again.
import Banner from '../../../src/components/ui/Banner';
import Button from '../../../src/components/ui/Button';
import EmptyState from '../../../src/components/ui/EmptyState';
import ErrorBanner from '../../../src/components/ui/ErrorBanner';
import Figure from '../../../src/components/ui/Figure';
import Screen from '../../../src/components/ui/Screen';
import Skeleton from '../../../src/components/ui/Skeleton';
import { useStrengthSession } from '../../../src/hooks/strength/useStrengthSession';
import { useIsOnline } from '../../../src/hooks/useIsOnline';
import { useText } from '../../../src/hooks/useText';
import WeekButton from './WeekButton';

export default function Finished({ date, saving, onRetry, onAgain }) {
  const { t, format } = useText();
  const isOnline = useIsOnline();
  const { outcome } = useStrengthSession(date);
  const workout = saving.variables;

  return (
    <Screen title={t('sports.strength')} source="manual" offlineMessage={null}>
      {saving.isPending && <Skeleton heights={[340]} />}
      <ErrorBanner error={saving.error} />
      {saving.isError && <Button label={t('common.retry')} onPress={() => onRetry(workout)} />}
      {saving.isSuccess && (
        <EmptyState
          icon="checkmark"
          tone="good"
          title={t('strength.savedTitle')}
          message={t(isOnline ? 'strength.saved' : 'strength.savedOffline')}
        >
          <Figure
            centred
            variant="figureLarge"
            {...format.parts.duration(workout.durationS)}
            label={t('strength.time')}
          />
          <WeekButton />
        </EmptyState>
      )}
      {outcome === 'partlyDone' && (
        <Banner message={t('strength.partlyDone')}>
          <Button variant="secondary" label={t('strength.again')} onPress={onAgain} />
        </Banner>
      )}
    </Screen>
  );
}
