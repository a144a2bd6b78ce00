// The ways to shape the plan, and to look beyond this week.
import { useNavigation } from '@react-navigation/native';

import List from '../../../src/components/ui/List';
import ListRow from '../../../src/components/ui/ListRow';
import { useText } from '../../../src/hooks/useText';

const ROWS = [
  { name: 'progress', icon: 'trending-up', screen: 'Progress' },
  { name: 'goal', icon: 'compass', screen: 'Goal' },
  { name: 'race', icon: 'flag', screen: 'Race' },
  { name: 'calendar', icon: 'calendar', screen: 'Calendar' },
  { name: 'dayLimits', icon: 'time', screen: 'DayLimits' },
];

export default function PlanMenu() {
  const { t } = useText();
  const { navigate } = useNavigation();
  return (
    <List>
      {ROWS.map(({ name, icon, screen }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`thisWeek.menu.${name}.title`)}
          detail={t(`thisWeek.menu.${name}.detail`)}
          onPress={() => navigate(screen)}
        />
      ))}
    </List>
  );
}
