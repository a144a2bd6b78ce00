// What became of a file, with a way to the workouts that it held.
import { useNavigation } from '@react-navigation/native';

import ListRow from '../../../src/components/ui/ListRow';
import Text from '../../../src/components/ui/Text';
import { SPORT_ICONS } from '../../../src/constants/icons';
import { useText } from '../../../src/hooks/useText';
import FileCard from './FileCard';

const MOST_LINKS = 5;

function statusOf(file, t) {
  if (file.added + file.known + file.refused === 1) {
    return t(file.added === 1 ? 'files.imported' : 'files.alreadyThere');
  }
  return ['added', 'known', 'refused']
    .filter((outcome) => file[outcome] > 0)
    .map((outcome) => t(`files.tally.${outcome}`, { count: file[outcome] }))
    .join(', ');
}

export default function FileResult({ file }) {
  const { t, format } = useText();
  const { navigate, popTo } = useNavigation();
  const isMany = file.added + file.known > MOST_LINKS;
  const unlisted = file.refusal === null ? file.refused - file.refusals.length : 0;
  const sizeOf = ({ distanceM, durationS }) =>
    distanceM ? format.distance(distanceM) : format.duration(durationS);

  return (
    <FileCard
      file={file}
      icon="checkmark"
      tone={file.added > 0 ? 'good' : 'secondary'}
      status={statusOf(file, t)}
    >
      {isMany ? (
        <ListRow
          icon="list"
          title={t('files.seeWorkouts')}
          onPress={() => popTo('Tabs', { screen: 'Workouts' })}
        />
      ) : (
        file.workouts.map((workout) => (
          <ListRow
            key={workout.id}
            icon={SPORT_ICONS[workout.sport]}
            title={`${t(`sports.${workout.sport}`)} · ${sizeOf(workout)}`}
            detail={format.date(workout.date)}
            onPress={() => navigate('Workout', { id: workout.id })}
          />
        ))
      )}
      {file.refusals.map(({ name, error }, index) => (
        <Text key={index} variant="caption" tone="secondary">
          {`${name}: ${error.message}`}
        </Text>
      ))}
      {unlisted > 0 && (
        <Text variant="caption" tone="secondary">
          {t('files.moreRefused', { count: unlisted })}
        </Text>
      )}
    </FileCard>
  );
}
