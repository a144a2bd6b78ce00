// What the list shows before the first workout.
import { useNavigation } from '@react-navigation/native';

import Button from '../../../src/components/ui/Button';
import EmptyState from '../../../src/components/ui/EmptyState';
import { useText } from '../../../src/hooks/useText';

export default function NoWorkouts() {
  const { t } = useText();
  const { navigate } = useNavigation();
  return (
    <EmptyState
      icon="footsteps"
      title={t('workouts.list.emptyTitle')}
      message={t('workouts.list.empty')}
    >
      <Button label={t('workouts.list.record')} onPress={() => navigate('Record')} />
      <Button
        variant="secondary"
        label={t('workouts.list.connect')}
        onPress={() => navigate('Devices')}
      />
      <Button
        variant="secondary"
        label={t('workouts.list.bringHistory')}
        onPress={() => navigate('ImportFiles')}
      />
    </EmptyState>
  );
}
