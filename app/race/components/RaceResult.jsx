// After a race: the result against goal and prediction, recovery, and the way to the next goal.
import { daysBetween } from '@passada/domain/calendar';
import { useNavigation } from '@react-navigation/native';

import RaceHero from '../../../src/components/race/RaceHero';
import Banner from '../../../src/components/ui/Banner';
import Button from '../../../src/components/ui/Button';
import Card from '../../../src/components/ui/Card';
import EmptyState from '../../../src/components/ui/EmptyState';
import IconLine from '../../../src/components/ui/IconLine';
import Loaded from '../../../src/components/ui/Loaded';
import Screen from '../../../src/components/ui/Screen';
import Text from '../../../src/components/ui/Text';
import { usePlan } from '../../../src/hooks/plan/usePlan';
import { useRaceResult } from '../../../src/hooks/race/useRaces';
import { useText } from '../../../src/hooks/useText';
import { useToday } from '../../../src/hooks/useToday';
import { useQueued } from '../../../src/hooks/workouts/useUploadQueue';
import { resultFigures } from '../../../src/lib/race/figures';
import Against from './Against';
import Legs from './Legs';

const RECOVERY_ICONS = { today: 'restaurant', days: 'bed', pain: 'medkit' };
const RECOVERING_DAYS = 7;
const RECENT_DAYS = 28;

function Result({ race, result, prediction, isRecovering }) {
  const words = useText();
  const { t, format } = words;
  return (
    <>
      <RaceHero race={race} figures={resultFigures(race, result, words)}>
        {!result.isFinished && (
          <Text tone="onFill">
            {t('raceDay.stopped', { distance: format.shortDistance(result.distanceM) })}
          </Text>
        )}
        {result.isFinished && race.isFirst && race.goalS === null && (
          <Text tone="onFill">{t('raceDay.finishedFirst')}</Text>
        )}
      </RaceHero>
      {result.isFinished && <Against race={race} result={result} prediction={prediction} />}
      <Legs race={race} result={result} />
      {isRecovering && (
        <Card large title={t('raceDay.recovery')}>
          {Object.entries(RECOVERY_ICONS).map(([name, icon]) => (
            <IconLine key={name} icon={icon} text={t(`raceDay.recover.${name}`)} />
          ))}
        </Card>
      )}
    </>
  );
}

export default function RaceResult({ date }) {
  const { t } = useText();
  const { navigate, popTo } = useNavigation();
  const query = useRaceResult(date);
  const daysSince = daysBetween(date, useToday());
  const nextDate = usePlan().data?.race?.date ?? date;
  const isUploading = useQueued('workout').some((item) => item.isPending && item.date === date);

  // Saving a goal goes back, and its proposal waits on This Week.
  function chooseGoal() {
    popTo('Tabs', { screen: 'Week' });
    navigate('Goal');
  }
  const nextGoal = <Button icon="compass" label={t('raceDay.nextGoal')} onPress={chooseGoal} />;

  return (
    <Screen
      title={t('raceDay.result')}
      source="calculated"
      footer={daysSince <= RECENT_DAYS && nextDate === date && nextGoal}
    >
      {isUploading ? (
        <Banner tone="good" icon="medal" message={t('raceDay.uploading')} />
      ) : (
        <Loaded query={query} skeleton={[150, 120, 120]}>
          {(outcome) =>
            outcome.result === null ? (
              <EmptyState
                icon="flag"
                title={t('raceDay.missingTitle')}
                message={t('raceDay.missing')}
              >
                <Button
                  variant="secondary"
                  label={t('raceDay.add')}
                  onPress={() => navigate('AddWorkout')}
                />
              </EmptyState>
            ) : (
              <Result {...outcome} isRecovering={daysSince <= RECOVERING_DAYS} />
            )
          }
        </Loaded>
      )}
    </Screen>
  );
}
