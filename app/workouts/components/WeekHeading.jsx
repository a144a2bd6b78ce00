// Names a week in the list of workouts, with its total time.
import { addDays, weekStartOf } from '@passada/domain/calendar';
import { StyleSheet } from 'react-native';

import Row from '../../../src/components/ui/Row';
import Text from '../../../src/components/ui/Text';
import { SPACE } from '../../../src/constants/layout';
import { useText } from '../../../src/hooks/useText';
import { useToday } from '../../../src/hooks/useToday';

function nameOf(weekStart, today, { t, format }) {
  if (weekStart === weekStartOf(today)) return t('workouts.list.thisWeek');
  if (weekStart === weekStartOf(addDays(today, -7))) return t('workouts.list.lastWeek');
  const isThisYear = weekStart.slice(0, 4) === today.slice(0, 4);
  return t('workouts.list.weekOf', {
    date: (isThisYear ? format.dayMonth : format.date)(weekStart),
  });
}

export default function WeekHeading({ week }) {
  const words = useText();
  const today = useToday();
  return (
    <Row style={styles.heading}>
      <Text variant="label" tone="soft" role="heading" aria-level={2} grow>
        {nameOf(week.weekStart, today, words)}
      </Text>
      {week.totalS >= 60 && (
        <Text variant="label" tone="soft">
          {words.format.hoursAndMinutes(week.totalS / 60)}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACE.lg, paddingBottom: SPACE.sm, paddingHorizontal: SPACE.xs },
});
