// The way back to This Week.
import { useNavigation } from '@react-navigation/native';

import Button from '../../../src/components/ui/Button';
import { useText } from '../../../src/hooks/useText';

export default function WeekButton() {
  const { t } = useText();
  const navigation = useNavigation();
  return (
    <Button
      label={t('strength.toWeek')}
      onPress={() => navigation.popTo('Tabs', { screen: 'Week' })}
    />
  );
}
