// Puts the race first on This Week: on its eve, on its day, and for some days after.
import { daysBetween } from '@passada/domain/calendar';
import { useNavigation } from '@react-navigation/native';

import { usePlan } from '../../hooks/plan/usePlan';
import { useRace } from '../../hooks/plan/useRace';
import { useIsRaceOver } from '../../hooks/race/useRaces';
import { useText } from '../../hooks/useText';
import { useToday } from '../../hooks/useToday';
import { planFigures } from '../../lib/race/figures';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';
import RaceHero from './RaceHero';

const DAYS_AFTER = 7;

function NearRace({ race, isToday }) {
  const words = useText();
  const { t } = words;
  const { navigate } = useNavigation();
  const isOver = useIsRaceOver(race.date);
  // Reading it here also leaves it on the phone for a start line with no signal.
  const racePlan = useRace().data?.racePlan ?? null;
  const ahead = !isOver && {
    lead: t(isToday ? 'raceDay.today' : 'raceDay.tomorrow'),
    figures: racePlan === null ? [] : planFigures(race, racePlan, words),
  };
  return (
    <Touchable onPress={() => navigate('RaceDay', { date: race.date })}>
      <RaceHero race={race} {...ahead}>
        <Row spread>
          <Text variant="heading" tone="onFill">
            {t(isOver ? 'raceDay.seeResult' : 'raceDay.seePlan')}
          </Text>
          <Icon name="arrow-forward" tone="onFill" />
        </Row>
      </RaceHero>
    </Touchable>
  );
}

export default function RaceBanner() {
  const plan = usePlan().data;
  const today = useToday();
  const isNear = ({ date }) =>
    daysBetween(today, date) <= 1 && daysBetween(date, today) <= DAYS_AFTER;
  const race = [plan?.race, plan?.lastRace].filter(Boolean).find(isNear);
  return race ? <NearRace race={race} isToday={race.date === today} /> : null;
}
