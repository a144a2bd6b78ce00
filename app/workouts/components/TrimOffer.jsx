// Offers to cut the drive home off a workout that was left recording.
import Banner from '../../../src/components/ui/Banner';
import Button from '../../../src/components/ui/Button';
import ErrorBanner from '../../../src/components/ui/ErrorBanner';
import { useText } from '../../../src/hooks/useText';
import { useEditWorkout } from '../../../src/hooks/workouts/useWorkout';

export default function TrimOffer({ workout }) {
  const { t, format } = useText();
  const edit = useEditWorkout(workout.id);
  const keptS = workout.trim?.suggestedS ?? null;
  if (keptS === null) return null;
  const time = format.duration(keptS);

  return (
    <Banner
      tone="decision"
      icon="car-outline"
      title={t('workouts.trim.offerTitle')}
      message={t('workouts.trim.offer', { time })}
    >
      <Button
        variant="secondary"
        label={t('workouts.trim.accept', { time })}
        busy={edit.isPending}
        onPress={() => edit.mutate({ keptS })}
      />
      <ErrorBanner error={edit.error} />
    </Banner>
  );
}
