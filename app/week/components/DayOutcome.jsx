// How a day's sessions went, and any extra workouts. Each workout opens its report.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import Icon from '../../../src/components/ui/Icon';
import Row from '../../../src/components/ui/Row';
import Text from '../../../src/components/ui/Text';
import Touchable from '../../../src/components/ui/Touchable';
import { SPACE } from '../../../src/constants/layout';
import { useText } from '../../../src/hooks/useText';
import { outcomeOf } from '../../../src/lib/plan/days';

const LOOKS = {
  asPlanned: { icon: 'checkmark-circle', tone: 'good' },
  done: { icon: 'checkmark-circle-outline', tone: 'good' },
  harder: { icon: 'trending-up', tone: 'decision' },
  easier: { icon: 'trending-down', tone: 'zone2' },
  partial: { icon: 'contrast', tone: 'zone2' },
  partlyDone: { icon: 'contrast', tone: 'zone2' },
  pending: { icon: 'cloud-upload-outline', tone: 'good' },
  missed: { icon: 'remove-circle-outline', tone: 'secondary' },
  extra: { icon: 'add-circle', tone: 'action' },
};

function Outcome({ outcome, sport, done }) {
  const { t, format } = useText();
  const { navigate } = useNavigation();
  const { icon, tone } = LOOKS[outcome];
  const size =
    done &&
    (done.distanceM
      ? format.shortDistance(done.distanceM)
      : format.hoursAndMinutes(done.durationS / 60));
  const detail = [sport && t(`sports.${sport}`), size].filter(Boolean).join(' ');
  const line = (
    <Row gap="xs">
      <Icon name={icon} tone={tone} size={17} />
      <Text tone={tone}>
        {[t(`thisWeek.outcomes.${outcome}`), detail].filter(Boolean).join(' · ')}
      </Text>
    </Row>
  );
  if (!done) return line;
  return (
    <Touchable onPress={() => navigate('Workout', { id: done.id })} style={styles.target}>
      {line}
    </Touchable>
  );
}

export default function DayOutcome({ day }) {
  return [
    ...day.sessions.map((session) => ({
      outcome: outcomeOf(session),
      done: session.done,
      sport: day.sessions.length > 1 && session.sport,
    })),
    ...day.extras.map((done) => ({ outcome: 'extra', done, sport: done.sport })),
  ]
    .filter(({ outcome }) => outcome in LOOKS)
    .map((outcome, position) => <Outcome key={position} {...outcome} />);
}

// A thumb-sized target around a line, taking no more room than the line.
const styles = StyleSheet.create({
  target: { paddingVertical: SPACE.md, marginVertical: -SPACE.md },
});
