// A new runner's path from one minute to thirty without a stop.
import Button from '../../src/components/ui/Button';
import EmptyState from '../../src/components/ui/EmptyState';
import Loaded from '../../src/components/ui/Loaded';
import Screen from '../../src/components/ui/Screen';
import { useLadder, usePlan } from '../../src/hooks/plan/usePlan';
import { useText } from '../../src/hooks/useText';
import { nextToDo } from '../../src/lib/plan/days';
import NextRunCard from './components/ladder/NextRunCard';
import StageCard from './components/ladder/StageCard';
import Tally from './components/ladder/Tally';
import Offer from './components/Offer';
import StartButton from './components/StartButton';

export default function LadderScreen({ navigation }) {
  const { t } = useText();
  const query = useLadder();
  const plan = usePlan().data;
  const next = plan && query.data?.ladder ? nextToDo(plan, ({ sport }) => sport === 'run') : null;
  const isToday = next !== null && next.day.date === plan.today;
  const nextGoal = plan?.offers.find(({ kind }) => kind === 'nextGoal');

  return (
    <Screen
      title={t('ladderScreen.title')}
      source="calculated"
      footer={isToday && <StartButton {...next} />}
    >
      <Loaded query={query} skeleton={[330, 160, 90]}>
        {({ ladder }) =>
          ladder === null ? (
            <EmptyState
              icon="footsteps"
              title={t('ladderScreen.noneTitle')}
              message={t('ladderScreen.none')}
            >
              <Button
                label={t('thisWeek.offers.nextGoal')}
                onPress={() => navigation.navigate('Goal')}
              />
            </EmptyState>
          ) : (
            <>
              <StageCard ladder={ladder} />
              {nextGoal && <Offer offer={nextGoal} />}
              {next !== null && !ladder.isFinished && <NextRunCard {...next} isToday={isToday} />}
              <Tally ladder={ladder} />
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
