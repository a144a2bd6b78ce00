// Asks how a workout felt, and offers to talk it over with the coach.
import { useNavigation } from '@react-navigation/native';

import Button from '../../../src/components/ui/Button';
import Card from '../../../src/components/ui/Card';
import ErrorBanner from '../../../src/components/ui/ErrorBanner';
import { useText } from '../../../src/hooks/useText';
import { useEditWorkout } from '../../../src/hooks/workouts/useWorkout';
import EffortField from './EffortField';

/** The coach can't read a workout that `isPending` upload. */
export default function FeelCard({ workout, isPending }) {
  const { t, format } = useText();
  const navigation = useNavigation();
  const edit = useEditWorkout(workout.id);

  function askCoach() {
    const sport = t(`workouts.sportNouns.${workout.sport}`);
    const ask = t('workouts.report.question', { sport, date: format.dayMonth(workout.date) });
    const about = { kind: 'workout', id: workout.id };
    navigation.popTo('Tabs', { screen: 'Coach', params: { ask, about } });
  }

  return (
    <>
      <Card title={t('workouts.effort.question')}>
        <EffortField
          value={(edit.isPending ? edit.variables : workout).effort}
          onChange={(effort) => edit.mutate({ effort })}
        />
        <ErrorBanner error={edit.error} />
      </Card>
      {!isPending && (
        <Button
          variant="secondary"
          icon="chatbubbles-outline"
          label={t('workouts.report.ask')}
          onPress={askCoach}
        />
      )}
    </>
  );
}
