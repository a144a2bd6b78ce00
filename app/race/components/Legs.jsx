// The workouts behind a race's result, and the way to give it its official figures.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import List from '../../../src/components/ui/List';
import ListRow from '../../../src/components/ui/ListRow';
import { SPORT_ICONS } from '../../../src/constants/icons';
import { useText } from '../../../src/hooks/useText';
import OfficialSheet from './OfficialSheet';

export default function Legs({ race, result }) {
  const { t, format } = useText();
  const { navigate } = useNavigation();
  const [isEditing, setIsEditing] = useState(false);
  const { legs, officialS, recordedS } = result;

  return (
    <>
      <List>
        {legs.map(({ workoutId, sport, distanceM, durationS }) => (
          <ListRow
            key={workoutId}
            icon={SPORT_ICONS[sport]}
            title={t(race.sport === 'duathlon' ? `sports.${sport}` : 'raceDay.report')}
            detail={`${format.distance(distanceM)} · ${format.duration(durationS)}`}
            onPress={() => navigate('Workout', { id: workoutId })}
          />
        ))}
        <ListRow
          icon="ribbon"
          title={t('raceDay.official')}
          detail={
            officialS === null
              ? t('raceDay.officialHint')
              : t('raceDay.recorded', { time: format.duration(recordedS) })
          }
          onPress={() => setIsEditing(true)}
        />
      </List>
      {isEditing && (
        <OfficialSheet race={race} result={result} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}
