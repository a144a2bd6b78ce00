// Explains why a recording can't start, and leads to the phone's settings.
import Button from '../../../src/components/ui/Button';
import Sheet from '../../../src/components/ui/Sheet';
import Text from '../../../src/components/ui/Text';
import { useLocationProblem } from '../../../src/hooks/recorder/useLocationProblem';
import { useText } from '../../../src/hooks/useText';

export default function LocationSheet({ onClose }) {
  const { t } = useText();
  const problem = useLocationProblem();
  if (!problem) return null;
  return (
    <Sheet title={problem.title} onClose={onClose}>
      <Text tone="soft">{problem.message}</Text>
      <Button icon="location" label={t('common.openSettings')} onPress={problem.openSettings} />
      <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
