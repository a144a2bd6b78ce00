// One day of the plan: its session, zone, duration and reason, and what was done.
import { capitalise } from '@passada/domain/format';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import DayChip from '../../../src/components/plan/DayChip';
import StepsPicture from '../../../src/components/plan/StepsPicture';
import Card from '../../../src/components/ui/Card';
import Row from '../../../src/components/ui/Row';
import Stack from '../../../src/components/ui/Stack';
import Text from '../../../src/components/ui/Text';
import Touchable from '../../../src/components/ui/Touchable';
import { SPACE } from '../../../src/constants/layout';
import { useText } from '../../../src/hooks/useText';
import DayOutcome from './DayOutcome';
import StartButton from './StartButton';

function Summary({ day, tone }) {
  const { format } = useText();
  return (
    <Stack gap="xs">
      <Row spread wrap gap="xs">
        <Text variant="heading" tone={tone}>
          {day.title}
          {day.durationMin > 0 && <Text tone="soft">{`  ${format.minutes(day.durationMin)}`}</Text>}
        </Text>
        <DayChip day={day} />
      </Row>
      <Text tone={tone ?? 'soft'}>{day.reason}</Text>
    </Stack>
  );
}

function ToDoToday({ day }) {
  return day.sessions.map(
    (session, index) =>
      session.status === 'planned' && (
        <Stack key={index} gap="sm">
          {session.sport !== 'strength' && session.steps.length > 1 && (
            <StepsPicture steps={session.steps} />
          )}
          <StartButton day={day} index={index} />
        </Stack>
      ),
  );
}

export default function DayCard({ day, isToday }) {
  const { t, format } = useText();
  const { navigate } = useNavigation();
  const dimmed = day.status === 'before' ? 'secondary' : undefined;
  const summary = <Summary day={day} tone={dimmed} />;

  return (
    <Card
      role="listitem"
      tone={isToday ? 'action' : undefined}
      style={[styles.card, dimmed && styles.dimmed]}
    >
      <View accessible style={styles.date}>
        <Text variant="label" tone={isToday ? 'action' : 'secondary'}>
          {isToday ? t('common.today') : capitalise(format.weekdayShort(day.date))}
        </Text>
        <Text variant="figureSmall" tone={dimmed}>
          {Number(day.date.slice(8))}
        </Text>
      </View>
      <Stack gap="sm" grow>
        {day.sessions.length > 0 ? (
          <Touchable onPress={() => navigate('Session', { date: day.date, index: 0 })}>
            {summary}
          </Touchable>
        ) : (
          summary
        )}
        <DayOutcome day={day} />
        {isToday && <ToDoToday day={day} />}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACE.sm,
    padding: SPACE.md,
    paddingLeft: SPACE.sm,
  },
  dimmed: { backgroundColor: 'transparent' },
  date: { minWidth: 46, alignItems: 'center' },
});
