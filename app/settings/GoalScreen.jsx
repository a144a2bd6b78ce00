// Changes the goal and what onboarding asked for it. The params `{ goal, distanceM }` suggest one.
import { useState } from 'react';

import Loaded from '../../src/components/ui/Loaded';
import Screen from '../../src/components/ui/Screen';
import Skeleton from '../../src/components/ui/Skeleton';
import { useRace } from '../../src/hooks/plan/useRace';
import { useIsRaceOver } from '../../src/hooks/race/useRaces';
import { useText } from '../../src/hooks/useText';
import { useToday } from '../../src/hooks/useToday';
import GoalForm from './components/GoalForm';

export default function GoalScreen({ route }) {
  const { t } = useText();
  const query = useRace();
  const today = useToday();
  const isOver = useIsRaceOver(query.data?.race?.date ?? today);
  // The form takes its first values only once, so it waits for a refresh that is under way.
  const [isReady, setIsReady] = useState(false);
  if (!isReady && query.data && !query.isFetching) setIsReady(true);

  if (isReady)
    return <GoalForm race={isOver ? null : query.data.race} suggested={route.params ?? {}} />;
  return (
    <Screen title={t('settings.links.Goal.title')} source="manual">
      <Loaded query={query}>{() => <Skeleton />}</Loaded>
    </Screen>
  );
}
