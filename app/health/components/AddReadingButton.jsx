// Opens the form for typing in a blood pressure or a weight.
import { useNavigation } from '@react-navigation/native';

import Button from '../../../src/components/ui/Button';
import { useText } from '../../../src/hooks/useText';

export default function AddReadingButton({ kind, compact }) {
  const { t } = useText();
  const { navigate } = useNavigation();
  const action = t(`health.typed.add.${kind}`);
  return (
    <Button
      icon="add"
      variant="secondary"
      grow={compact}
      label={compact ? t(`health.typed.short.${kind}`) : action}
      aria-label={action}
      onPress={() => navigate('AddReading', { kind })}
    />
  );
}
