// Starts one of today's sessions: a guided recording, the strength screen, or the race by its plan.
import { isRace } from '@passada/domain/plan';
import { useNavigation } from '@react-navigation/native';

import Button from '../../../src/components/ui/Button';
import { useText } from '../../../src/hooks/useText';

export default function StartButton({ day, index }) {
  const { t } = useText();
  const navigation = useNavigation();
  const { date, sessions } = day;
  const { sport } = sessions[index];
  const isNext = index === sessions.findIndex((session) => session.status === 'planned');

  if (isRace(sessions[index])) {
    return (
      <Button
        icon="flag"
        label={t('raceScreen.plan')}
        onPress={() => navigation.navigate('RaceDay', { date })}
      />
    );
  }

  const start = () =>
    sport === 'strength'
      ? navigation.navigate('Strength', { date })
      : navigation.popTo('Tabs', { screen: 'Record', params: { date, sessionIndex: index } });

  return (
    <Button
      icon="play"
      variant={isNext ? 'primary' : 'secondary'}
      label={t(`thisWeek.start.${sport}`)}
      onPress={start}
    />
  );
}
