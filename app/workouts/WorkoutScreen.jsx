// The report of one workout, which opens with its review. Whatever it has no data for is left out.
import { sourceName } from '@passada/domain/health/origins';
import { linesOf } from '@passada/domain/workouts/route';
import { workoutTitle } from '@passada/domain/workouts/title';

import RouteMap from '../../src/components/map/RouteMap';
import Loaded from '../../src/components/ui/Loaded';
import Screen from '../../src/components/ui/Screen';
import { useRaceOf } from '../../src/hooks/race/useRaces';
import { useReview } from '../../src/hooks/review/useReview';
import { useText } from '../../src/hooks/useText';
import { useWorkout } from '../../src/hooks/workouts/useWorkout';
import CopiesCard from './components/CopiesCard';
import DeleteWorkout from './components/DeleteWorkout';
import EditButton from './components/EditButton';
import FeelCard from './components/FeelCard';
import FiguresCard from './components/FiguresCard';
import LapsCard from './components/LapsCard';
import PowerCards from './components/PowerCards';
import Charts from './components/review/Charts';
import VerdictCard from './components/review/VerdictCard';
import SplitsCard from './components/SplitsCard';
import TrimOffer from './components/TrimOffer';
import UploadStatus from './components/UploadStatus';
import WorkoutEdits from './components/WorkoutEdits';
import ZonesCard from './components/ZonesCard';

const sourcesOf = (workout, t) => [{ text: sourceName(workout, t) }, ...workout.sources.slice(1)];

export default function WorkoutScreen({ route }) {
  const { t } = useText();
  const { query, pending } = useWorkout(route.params.id);
  const review = useReview(query.data);
  const race = useRaceOf(review?.session ?? null);
  const plainTitle = query.data ? workoutTitle(query.data, t) : t('workouts.report.title');

  return (
    <Screen
      title={race?.title ?? review?.session?.title ?? plainTitle}
      source={query.data ? sourcesOf(query.data, t) : 'account'}
      actions={query.data && <EditButton id={route.params.id} />}
      offlineMessage={pending ? null : undefined}
    >
      {pending && <UploadStatus upload={pending} />}
      <Loaded query={query} skeleton={[140, 110, 260]}>
        {(workout) => (
          <>
            <TrimOffer workout={workout} />
            {review !== null && <VerdictCard review={review} race={race} />}
            <FiguresCard workout={workout} />
            <Charts workout={workout} review={review}>
              <FeelCard workout={workout} isPending={Boolean(pending)} />
              {workout.route && <RouteMap lines={linesOf(workout.route)} />}
            </Charts>
            <ZonesCard workout={workout} />
            <PowerCards workout={workout} />
            <LapsCard workout={workout} />
            <SplitsCard workout={workout} />
            <CopiesCard workout={workout} />
            <WorkoutEdits workout={workout} isPending={Boolean(pending)} />
            <DeleteWorkout workout={workout} isPending={Boolean(pending)} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
