// One workout in the list: what it was, where it came from and its main figures.
import { capitalise } from '@passada/domain/format';
import { sourceName } from '@passada/domain/health/origins';
import { workoutTitle } from '@passada/domain/workouts/title';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import Card from '../../../src/components/ui/Card';
import Chip from '../../../src/components/ui/Chip';
import Figure from '../../../src/components/ui/Figure';
import IconBadge from '../../../src/components/ui/IconBadge';
import Row from '../../../src/components/ui/Row';
import Stack from '../../../src/components/ui/Stack';
import Text from '../../../src/components/ui/Text';
import { SPORT_ICONS } from '../../../src/constants/icons';
import { SPACE } from '../../../src/constants/layout';
import { useText } from '../../../src/hooks/useText';
import { mainFigures } from '../../../src/lib/workouts/figures';

function statusOf({ refusal, isPending, excluded, overlap, isRace }) {
  if (refusal) return { name: 'refused', tone: 'danger', icon: 'warning' };
  if (isPending) return { name: 'pending', tone: 'action', icon: 'cloud-upload-outline' };
  if (excluded) return { name: 'excluded', icon: 'eye-off-outline' };
  if (overlap) return { name: 'overlaps', icon: 'copy-outline' };
  return isRace ? { name: 'race', tone: 'good', icon: 'flag' } : null;
}

export default function WorkoutRow({ workout }) {
  const words = useText();
  const { t, format } = words;
  const { navigate } = useNavigation();
  const status = statusOf(workout);

  return (
    <Card style={styles.card} onPress={() => navigate('Workout', { id: workout.id })}>
      <Row gap="md">
        <IconBadge
          name={SPORT_ICONS[workout.sport]}
          tone={workout.sport === 'strength' ? 'strength' : 'action'}
        />
        <Stack gap="none" grow>
          <Text variant="heading">{workoutTitle(workout, t)}</Text>
          <Text variant="caption" tone="secondary">
            {`${capitalise(format.day(workout.date))} · ${sourceName(workout, t)}`}
          </Text>
          <Row wrap style={styles.figures}>
            {mainFigures(workout, words).map(({ label, value, unit }) => (
              <Figure key={label} variant="figureSmall" value={value} unit={unit} />
            ))}
            {status && (
              <Chip
                label={t(`workouts.list.${status.name}`)}
                tone={status.tone}
                icon={status.icon}
              />
            )}
          </Row>
        </Stack>
      </Row>
      {workout.refusal && (
        <Text variant="caption" tone="danger">
          {workout.refusal}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACE.sm, paddingVertical: SPACE.md, paddingHorizontal: SPACE.md },
  figures: { marginTop: SPACE.xs, columnGap: SPACE.md, rowGap: SPACE.xs },
});
