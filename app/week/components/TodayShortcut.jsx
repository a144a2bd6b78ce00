// Late in the week today's card is out of sight, so this row above the days leads to its session.
import { useNavigation } from '@react-navigation/native';

import List from '../../../src/components/ui/List';
import ListRow from '../../../src/components/ui/ListRow';
import { SPORT_ICONS } from '../../../src/constants/icons';
import { useText } from '../../../src/hooks/useText';

const DAYS_IN_SIGHT = 3;

export default function TodayShortcut({ days, today }) {
  const { t, format } = useText();
  const { navigate } = useNavigation();
  const day = days.slice(DAYS_IN_SIGHT).find(({ date }) => date === today);
  const session = day?.sessions.find(({ status }) => status === 'planned');
  if (!session) return null;

  return (
    <List>
      <ListRow
        icon={SPORT_ICONS[session.sport]}
        title={t('thisWeek.today', { title: session.title })}
        detail={`${format.minutes(session.durationMin)} · ${t('zones.long', { zone: session.zone })}`}
        onPress={() => navigate('Session', { date: today, index: day.sessions.indexOf(session) })}
      />
    </List>
  );
}
