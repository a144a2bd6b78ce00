// Every workout, newest first and by week, each with its source.
import { SOURCES } from '@passada/domain/workouts/ranking';
import { FlashList } from '@shopify/flash-list';

import Loaded from '../../src/components/ui/Loaded';
import PullToRefresh from '../../src/components/ui/PullToRefresh';
import Screen from '../../src/components/ui/Screen';
import Skeleton from '../../src/components/ui/Skeleton';
import Stack from '../../src/components/ui/Stack';
import { useSyncNow } from '../../src/hooks/healthSync/useSyncNow';
import { useBottomClearance } from '../../src/hooks/useBottomClearance';
import { useText } from '../../src/hooks/useText';
import { useWorkouts } from '../../src/hooks/workouts/useWorkouts';
import ListActions from './components/ListActions';
import NoWorkouts from './components/NoWorkouts';
import WeekHeading from './components/WeekHeading';
import WorkoutRow from './components/WorkoutRow';

// Left on, the list would hold its place and hide a new workout above the top.
const FROM_THE_TOP = { disabled: true };

const keyOf = (row) => row.key;
const typeOf = (row) => row.type;
const renderRow = ({ item }) =>
  item.type === 'week' ? <WeekHeading week={item} /> : <WorkoutRow workout={item.workout} />;

export default function WorkoutsScreen() {
  const { t } = useText();
  const { query, rows, loadMore } = useWorkouts();
  const syncNow = useSyncNow();
  const clearance = useBottomClearance();
  const sources = SOURCES.filter((source) => rows.some((row) => row.workout?.source === source));

  return (
    <Screen title={t('tabs.Workouts')} source={sources.length ? sources : 'account'} scroll={false}>
      <FlashList
        data={rows}
        keyExtractor={keyOf}
        getItemType={typeOf}
        renderItem={renderRow}
        onEndReached={loadMore}
        onEndReachedThreshold={1}
        maintainVisibleContentPosition={FROM_THE_TOP}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={clearance}
        refreshControl={<PullToRefresh onRefresh={syncNow} />}
        ListHeaderComponent={
          <Stack>
            <ListActions />
            <Loaded query={query} skeleton={[104, 104, 104, 104]}>
              {() => rows.length === 0 && <NoWorkouts />}
            </Loaded>
          </Stack>
        }
        ListFooterComponent={query.isFetchingNextPage ? <Skeleton heights={[104]} /> : null}
      />
    </Screen>
  );
}
