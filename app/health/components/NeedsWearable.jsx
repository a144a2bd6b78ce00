// Stands where a wearable's readings would be, and leads to Devices.
import { useNavigation } from '@react-navigation/native';

import Button from '../../../src/components/ui/Button';
import EmptyState from '../../../src/components/ui/EmptyState';
import { useText } from '../../../src/hooks/useText';

export default function NeedsWearable({ segment }) {
  const { t } = useText();
  const { navigate } = useNavigation();
  return (
    <EmptyState
      icon="watch"
      title={t('health.needsWearable.title')}
      message={t(`health.needsWearable.${segment}`)}
    >
      <Button label={t('health.needsWearable.action')} onPress={() => navigate('Devices')} />
    </EmptyState>
  );
}
