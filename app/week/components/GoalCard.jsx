// What the athlete trains for and how far along they are, or an invitation to say so.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import Card from '../../../src/components/ui/Card';
import Icon from '../../../src/components/ui/Icon';
import List from '../../../src/components/ui/List';
import ListRow from '../../../src/components/ui/ListRow';
import Row from '../../../src/components/ui/Row';
import Stack from '../../../src/components/ui/Stack';
import Text from '../../../src/components/ui/Text';
import { RADIUS } from '../../../src/constants/layout';
import { themedStyles } from '../../../src/context/theme';
import { useText } from '../../../src/hooks/useText';

const SCREENS = {
  race: 'Race',
  startRunning: 'Ladder',
  keepFit: 'Progress',
  getFaster: 'Progress',
};

function Dashes({ weekNumber, weekCount }) {
  const styles = useStyles();
  return (
    <View style={styles.dashes}>
      {Array.from({ length: weekCount }, (_, at) => (
        <View
          key={at}
          style={[
            styles.dash,
            at + 1 < weekNumber && styles.behind,
            at + 1 === weekNumber && styles.now,
          ]}
        />
      ))}
    </View>
  );
}

function placeIn({ weekNumber, weekCount, blockName, daysLeft }, { t }) {
  const counted = blockName === null ? 'thisWeek.goal.stage' : 'thisWeek.goal.week';
  return [
    t(counted, { number: weekNumber, total: weekCount }),
    blockName,
    daysLeft !== null && t('thisWeek.goal.daysLeft', { count: daysLeft }),
  ]
    .filter(Boolean)
    .join(' · ');
}

export default function GoalCard({ goal }) {
  const words = useText();
  const { t, format } = words;
  const { navigate } = useNavigation();

  if (goal.kind === null) {
    return (
      <List>
        <ListRow
          icon="flag"
          title={t('thisWeek.goal.invite')}
          detail={t('thisWeek.goal.inviteDetail')}
          onPress={() => navigate('Goal')}
        />
      </List>
    );
  }

  return (
    <Card onPress={() => navigate(SCREENS[goal.kind])}>
      <Row>
        <Stack gap="none" grow>
          <Row gap="xs">
            <Icon name="flag" tone="action" size={16} />
            <Text variant="heading">{goal.title}</Text>
          </Row>
          <Text variant="caption" tone="secondary">
            {placeIn(goal, words)}
          </Text>
        </Stack>
        {goal.predictedS !== null && (
          <Stack gap="none" centred>
            <Text variant="figureSmall">{format.raceTime(goal.predictedS)}</Text>
            <Text variant="tiny" tone="secondary">
              {t('thisWeek.goal.predicted')}
            </Text>
          </Stack>
        )}
        <Icon name="chevron-forward" tone="secondary" size={18} />
      </Row>
      <Dashes {...goal} />
    </Card>
  );
}

const useStyles = themedStyles((theme) =>
  StyleSheet.create({
    dashes: { flexDirection: 'row', gap: 2 },
    dash: { flex: 1, height: 6, borderRadius: RADIUS.round, backgroundColor: theme.track },
    behind: { backgroundColor: theme.glow.blue },
    now: { backgroundColor: theme.tones.text },
  }),
);
