// What became of a file, with a link to each workout that it held.
import { useNavigation } from '@react-navigation/native';

import ListRow from '../../../src/components/ui/ListRow';
import { SPORT_ICONS } from '../../../src/constants/icons';
import { useText } from '../../../src/hooks/useText';
import FileCard from './FileCard';

export default function FileResult({ file }) {
  const { t, format } = useText();
  const { navigate } = useNavigation();
  const status = t(file.isNew ? 'files.imported' : 'files.alreadyImported');
  const sizeOf = ({ distanceM, durationS }) =>
    distanceM ? format.distance(distanceM) : format.duration(durationS);

  return (
    <FileCard file={file} icon="checkmark" tone={file.isNew ? 'good' : 'secondary'} status={status}>
      {file.workouts.map((workout) => (
        <ListRow
          key={workout.id}
          icon={SPORT_ICONS[workout.sport]}
          title={`${t(`sports.${workout.sport}`)} · ${sizeOf(workout)}`}
          detail={format.date(workout.date)}
          onPress={() => navigate('Workout', { id: workout.id })}
        />
      ))}
    </FileCard>
  );
}
