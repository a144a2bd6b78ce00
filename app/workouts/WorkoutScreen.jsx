// The report of one workout. Whatever it has no data for is left out.
import { sourceName } from '@passada/domain/health/origins';
import { linesOf } from '@passada/domain/workouts/route';
import { workoutTitle } from '@passada/domain/workouts/title';

import RouteMap from '../../src/components/map/RouteMap';
import Card from '../../src/components/ui/Card';
import Loaded from '../../src/components/ui/Loaded';
import Screen from '../../src/components/ui/Screen';
import { useText } from '../../src/hooks/useText';
import { useWorkout } from '../../src/hooks/workouts/useWorkout';
import { curvesOf } from '../../src/lib/workouts/curves';
import CurveChart from './components/CurveChart';
import DeleteWorkout from './components/DeleteWorkout';
import FeelCard from './components/FeelCard';
import FiguresCard from './components/FiguresCard';
import SplitsCard from './components/SplitsCard';
import UploadStatus from './components/UploadStatus';
import WorkoutEdits from './components/WorkoutEdits';
import ZonesCard from './components/ZonesCard';

const sourcesOf = (workout, t) => [{ text: sourceName(workout, t) }, ...workout.sources.slice(1)];

export default function WorkoutScreen({ route }) {
  const text = useText();
  const { t } = text;
  const { query, pending } = useWorkout(route.params.id);

  return (
    <Screen
      title={query.data ? workoutTitle(query.data, t) : t('workouts.report.title')}
      source={query.data ? sourcesOf(query.data, t) : 'account'}
      offlineMessage={pending ? null : undefined}
    >
      {pending && <UploadStatus upload={pending} />}
      <Loaded query={query} skeleton={[220, 180, 120]}>
        {(workout) => (
          <>
            {workout.route && <RouteMap lines={linesOf(workout.route)} />}
            <FiguresCard workout={workout} />
            <ZonesCard workout={workout} />
            {!pending && <FeelCard workout={workout} />}
            {curvesOf(workout, text).map((curve) => (
              <Card key={curve.key}>
                <CurveChart curve={curve} />
              </Card>
            ))}
            <SplitsCard workout={workout} />
            {!pending && <WorkoutEdits workout={workout} />}
            <DeleteWorkout workout={workout} isPending={Boolean(pending)} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
