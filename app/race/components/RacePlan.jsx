// The plan for the coming race, and on its day the way to start it.
import { daysBetween } from '@passada/domain/calendar';
import { sum } from '@passada/domain/numbers';
import { useNavigation } from '@react-navigation/native';

import RaceHero from '../../../src/components/race/RaceHero';
import Button from '../../../src/components/ui/Button';
import EmptyState from '../../../src/components/ui/EmptyState';
import Loaded from '../../../src/components/ui/Loaded';
import Screen from '../../../src/components/ui/Screen';
import { useRace } from '../../../src/hooks/plan/useRace';
import { useText } from '../../../src/hooks/useText';
import { useToday } from '../../../src/hooks/useToday';
import { planFigures } from '../../../src/lib/race/figures';
import Checklist from './Checklist';
import FuelCard from './FuelCard';
import PacingCard from './PacingCard';

function Plan({ race, racePlan, outlook }) {
  const words = useText();
  const today = useToday();
  const behindM = sum(outlook.pastWeeks, ({ distanceM }) => distanceM ?? 0);
  const behind = { ...words.format.parts.roughDistance(behindM), label: words.t('raceDay.behind') };
  const figures = [
    ...planFigures(race, racePlan, words),
    ...(behindM > race.distanceM ? [behind] : []),
  ];
  return (
    <>
      <RaceHero race={race} figures={figures} />
      <PacingCard race={race} racePlan={racePlan} daysLeft={daysBetween(today, race.date)} />
      {racePlan.fuel !== null && <FuelCard fuel={racePlan.fuel} sport={race.sport} />}
      <Checklist date={race.date} items={racePlan.checklist} />
    </>
  );
}

export default function RacePlan() {
  const { t } = useText();
  const navigation = useNavigation();
  const today = useToday();
  const query = useRace();
  const start = () =>
    navigation.popTo('Tabs', { screen: 'Record', params: { date: today, sessionIndex: 0 } });

  return (
    <Screen
      title={t('raceDay.title')}
      source="calculated"
      footer={
        query.data?.race?.date === today && (
          <Button icon="play" label={t('raceDay.start')} onPress={start} />
        )
      }
    >
      <Loaded query={query} skeleton={[150, 220, 130]}>
        {(goal) =>
          goal.race === null ? (
            <EmptyState icon="flag" title={t('raceDay.noneTitle')} message={t('raceDay.none')}>
              <Button label={t('raceDay.nextGoal')} onPress={() => navigation.navigate('Goal')} />
            </EmptyState>
          ) : (
            <Plan {...goal} />
          )
        }
      </Loaded>
    </Screen>
  );
}
