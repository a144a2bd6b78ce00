// One day of the plan: its session, zone, size and reason, and then how it went.
import { capitalise } from '@passada/domain/format';
import { isRace, isStrength } from '@passada/domain/plan';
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
import { describeDay, describeSize } from '../../../src/lib/plan/describe';
import DayOutcome from './DayOutcome';
import StartButton from './StartButton';

// Up to this zone, a day's reason already says how it should feel.
const EASY_ZONE = 2;

function Summary({ day, tone }) {
  const words = useText();
  const size = describeSize(day, words);
  const isOver = day.sessions.length > 0 && day.sessions.every(({ done }) => done);
  return (
    <Stack gap="xs">
      <Row top wrap gap="xs">
        <Text variant="heading" tone={tone} style={styles.title}>
          {day.title}
          {size !== '' && <Text tone="soft">{`\u00a0· ${size}`}</Text>}
        </Text>
        <DayChip day={day} />
      </Row>
      {!isOver && (
        <Text tone={tone ?? 'soft'}>{day.isOpen ? describeDay(day, words) : day.reason}</Text>
      )}
    </Stack>
  );
}

function ToDoToday({ day, goesByFeel }) {
  const { t, format } = useText();
  // A duathlon's legs are started together.
  const sessions = day.sessions.some(isRace) ? day.sessions.slice(0, 1) : day.sessions;
  return sessions.map(
    (session, index) =>
      session.status === 'planned' && (
        <Stack key={index} gap="sm">
          {sessions.length > 1 && (
            <Text variant="label">{`${session.title} · ${format.minutes(session.durationMin)}`}</Text>
          )}
          {goesByFeel && session.zone > EASY_ZONE && !isRace(session) && (
            <Text variant="caption" tone={`zone${session.zone}`}>
              {t(`zones.talkTest.${session.zone}`)}
            </Text>
          )}
          {!isStrength(session) && session.steps.length > 1 && (
            <StepsPicture steps={session.steps} />
          )}
          <StartButton day={day} index={index} />
        </Stack>
      ),
  );
}

export default function DayCard({ day, isToday, goesByFeel }) {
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
          <Touchable
            onPress={() => navigate('Session', { date: day.date, index: 0 })}
            style={styles.summary}
          >
            {summary}
          </Touchable>
        ) : (
          summary
        )}
        <DayOutcome day={day} />
        {isToday && <ToDoToday day={day} goesByFeel={goesByFeel} />}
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
  // Reaches into the card's padding, so that a single line is still large enough for a thumb.
  summary: { paddingVertical: SPACE.md, marginVertical: -SPACE.md },
  // With less room than this left, the chip goes under the title.
  title: { flexGrow: 1, flexBasis: 160 },
});
