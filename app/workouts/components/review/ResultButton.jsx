// Leads from a race's report to its result, once there is one.
import { useNavigation } from '@react-navigation/native';

import Button from '../../../../src/components/ui/Button';
import { useIsRaceOver } from '../../../../src/hooks/race/useRaces';
import { useText } from '../../../../src/hooks/useText';

export default function ResultButton({ date }) {
  const { t } = useText();
  const { navigate } = useNavigation();
  if (!useIsRaceOver(date)) return null;
  return (
    <Button
      icon="flag"
      label={t('raceDay.seeResult')}
      onPress={() => navigate('RaceDay', { date })}
    />
  );
}
