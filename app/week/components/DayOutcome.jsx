// What became of a day's sessions, and any extra workouts. Each workout opens its report.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import Chip from '../../../src/components/ui/Chip';
import Row from '../../../src/components/ui/Row';
import Touchable from '../../../src/components/ui/Touchable';
import { useText } from '../../../src/hooks/useText';

const LOOKS = {
  done: { icon: 'checkmark-circle', tone: 'good' },
  partlyDone: { icon: 'contrast', tone: 'good' },
  missed: { icon: 'remove-circle-outline' },
  extra: { icon: 'add-circle', tone: 'action' },
};

function Outcome({ status, sport, done }) {
  const { t, format } = useText();
  const { navigate } = useNavigation();
  const detail = [
    sport && t(`sports.${sport}`),
    done && format.hoursAndMinutes(done.durationS / 60),
  ]
    .filter(Boolean)
    .join(' ');
  const chip = (
    <Chip
      {...LOOKS[status]}
      label={[t(`thisWeek.statuses.${status}`), detail].filter(Boolean).join(' · ')}
    />
  );
  if (!done) return chip;
  return (
    <Touchable onPress={() => navigate('Workout', { id: done.id })} style={styles.target}>
      {chip}
    </Touchable>
  );
}

export default function DayOutcome({ day }) {
  const outcomes = [
    ...day.sessions.map(({ status, sport, done }) => ({
      status,
      done,
      sport: day.sessions.length > 1 && sport,
    })),
    ...day.extras.map((done) => ({ status: 'extra', done, sport: done.sport })),
  ].filter(({ status }) => LOOKS[status]);

  if (!outcomes.length) return null;
  return (
    <Row wrap>
      {outcomes.map((outcome, position) => (
        <Outcome key={position} {...outcome} />
      ))}
    </Row>
  );
}

// A thumb-sized target around a chip, taking no more room than the chip.
const styles = StyleSheet.create({
  target: { maxWidth: '100%', paddingVertical: 10, marginVertical: -10 },
});
