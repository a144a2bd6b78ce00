// One race: its plan until it is over, and then its result.
import { useIsRaceOver } from '../../src/hooks/race/useRaces';
import RacePlan from './components/RacePlan';
import RaceResult from './components/RaceResult';

export default function RaceDayScreen({ route }) {
  const { date } = route.params;
  return useIsRaceOver(date) ? <RaceResult date={date} /> : <RacePlan />;
}
