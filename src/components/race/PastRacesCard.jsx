// The races that the athlete has run, newest first.
import { raceTitle } from '@passada/domain/race/title';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { usePastRaces } from '../../hooks/race/useRaces';
import { useText } from '../../hooks/useText';
import Button from '../ui/Button';
import List from '../ui/List';
import ListRow from '../ui/ListRow';
import Text from '../ui/Text';

const SHOWN_AT_FIRST = 5;

export default function PastRacesCard() {
  const words = useText();
  const { t, format } = words;
  const { navigate } = useNavigation();
  const [showsAll, setShowsAll] = useState(false);
  const races = usePastRaces().data?.items ?? [];
  if (!races.length) return null;
  const shown = showsAll ? races : races.slice(0, SHOWN_AT_FIRST);

  const open = ({ isGoal, date }, { legs }) =>
    isGoal ? navigate('RaceDay', { date }) : navigate('Workout', { id: legs[0].workoutId });

  return (
    <List title={t('raceDay.past')}>
      {shown.map(({ race, result }) => (
        <ListRow
          key={result.legs[0].workoutId}
          icon="medal"
          tone="decision"
          title={raceTitle(race, words)}
          detail={format.date(race.date)}
          onPress={() => open(race, result)}
        >
          {result.isFinished ? (
            <Text variant="figureSmall">{format.duration(result.durationS)}</Text>
          ) : (
            <Text variant="caption" tone="secondary">
              {t('raceDay.notFinished')}
            </Text>
          )}
        </ListRow>
      ))}
      {shown.length < races.length && (
        <Button
          variant="plain"
          label={t('raceDay.allPast', { total: races.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </List>
  );
}
