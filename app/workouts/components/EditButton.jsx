// Opens the edit form from a report's header.
import { useNavigation } from '@react-navigation/native';

import IconButton from '../../../src/components/ui/IconButton';
import { useText } from '../../../src/hooks/useText';

export default function EditButton({ id }) {
  const { t } = useText();
  const { navigate } = useNavigation();
  return (
    <IconButton
      icon="create-outline"
      label={t('workouts.edit.action')}
      onPress={() => navigate('EditWorkout', { id })}
    />
  );
}
