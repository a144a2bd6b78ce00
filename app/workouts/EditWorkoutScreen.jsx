// Corrects a workout, whether it is on the server or still waiting on this phone.
import Loaded from '../../src/components/ui/Loaded';
import Screen from '../../src/components/ui/Screen';
import { useText } from '../../src/hooks/useText';
import { useWorkout } from '../../src/hooks/workouts/useWorkout';
import EditForm from './components/EditForm';

export default function EditWorkoutScreen({ route }) {
  const { t } = useText();
  const { query, pending } = useWorkout(route.params.id);
  if (query.data) return <EditForm workout={query.data} isPending={Boolean(pending)} />;
  return (
    <Screen title={t('workouts.edit.action')} source="account">
      <Loaded query={query} skeleton={[220, 180]} />
    </Screen>
  );
}
