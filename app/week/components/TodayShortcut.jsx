// Leads to today's session when a banner or the days before push its card out of sight.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import Card from '../../../src/components/ui/Card';
import ListRow from '../../../src/components/ui/ListRow';
import { SPORT_ICONS } from '../../../src/constants/icons';
import { SPACE } from '../../../src/constants/layout';
import { useText } from '../../../src/hooks/useText';
import { describeSize } from '../../../src/lib/plan/describe';

export default function TodayShortcut({ day, session, index }) {
  const words = useText();
  const { navigate } = useNavigation();
  return (
    <Card tone="action" style={styles.card}>
      <ListRow
        icon={SPORT_ICONS[session.sport]}
        title={words.t('thisWeek.today', { title: session.title })}
        detail={`${describeSize(session, words)} · ${words.t('zones.long', { zone: session.zone })}`}
        onPress={() => navigate('Session', { date: day.date, index })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACE.none } });
