// The ways to change the plan and to look beyond this week.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import ErrorBanner from '../../../src/components/ui/ErrorBanner';
import List from '../../../src/components/ui/List';
import ListRow from '../../../src/components/ui/ListRow';
import { useRequestProposal } from '../../../src/hooks/plan/useProposal';
import { useText } from '../../../src/hooks/useText';
import ChangeWeekSheet from './ChangeWeekSheet';

export default function PlanMenu({ plan }) {
  const { t, format } = useText();
  const { navigate } = useNavigation();
  const propose = useRequestProposal();
  const [isChanging, setIsChanging] = useState(false);

  const { week, nextWeek, proposals, race } = plan;
  const canPlanAhead =
    week && !nextWeek && !proposals.some(({ weekStart }) => weekStart > week.weekStart);
  const words = (row) => ({
    title: t(`thisWeek.menu.${row}.title`),
    detail: t(`thisWeek.menu.${row}.detail`),
  });
  const raceLine = race && {
    detail: `${race.name ?? format.distance(race.distanceM)} · ${format.dayMonth(race.date)}`,
  };

  return (
    <>
      <ErrorBanner error={propose.error} />
      <List>
        {week && (
          <ListRow icon="shuffle" {...words('change')} onPress={() => setIsChanging(true)} />
        )}
        {canPlanAhead && (
          <ListRow
            icon="sparkles"
            {...words('planAhead')}
            disabled={propose.isPending}
            onPress={() => propose.mutate({})}
          />
        )}
        <ListRow icon="calendar" {...words('calendar')} onPress={() => navigate('Calendar')} />
        <ListRow icon="flag" {...words('race')} {...raceLine} onPress={() => navigate('Race')} />
        <ListRow icon="trending-up" {...words('progress')} onPress={() => navigate('Progress')} />
      </List>
      {isChanging && <ChangeWeekSheet week={week} onClose={() => setIsChanging(false)} />}
    </>
  );
}
