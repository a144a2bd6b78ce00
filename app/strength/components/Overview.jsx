// What a day's strength session holds, and the two ways to do it.
import ExerciseList from '../../../src/components/strength/ExerciseList';
import Banner from '../../../src/components/ui/Banner';
import Button from '../../../src/components/ui/Button';
import EmptyState from '../../../src/components/ui/EmptyState';
import Loaded from '../../../src/components/ui/Loaded';
import Screen from '../../../src/components/ui/Screen';
import Text from '../../../src/components/ui/Text';
import { useServices } from '../../../src/context/services';
import { useStrengthSession } from '../../../src/hooks/strength/useStrengthSession';
import { useText } from '../../../src/hooks/useText';
import { useToday } from '../../../src/hooks/useToday';
import { untimedWorkout } from '../../../src/lib/strength/untimedWorkout';
import { useStrengthRun } from '../../../src/stores/strengthRun';
import SessionSummary from './SessionSummary';
import WeekButton from './WeekButton';

export default function Overview({ date, onStart, onMarkDone }) {
  const { t, format } = useText();
  const { clock } = useServices();
  const today = useToday();
  const { query, session, outcome, countsFor } = useStrengthSession(date);
  const unfinished = useStrengthRun(({ run }) => (run?.date === date ? run : null));
  const startLabel = outcome === null ? 'strength.start' : 'strength.again';

  const actions = session && (
    <>
      {unfinished !== null && (
        <Button icon="play" label={t('strength.goOn')} onPress={() => onStart(unfinished)} />
      )}
      <Button
        icon={unfinished === null ? 'play' : 'refresh'}
        variant={outcome === null && unfinished === null ? 'primary' : 'secondary'}
        label={t(unfinished === null ? startLabel : 'strength.restart')}
        onPress={() => onStart({ date, steps: session.steps, countsFor, place: null })}
      />
      {!outcome && date <= today && (
        <Button
          variant="plain"
          label={t('strength.markDone')}
          onPress={() => onMarkDone(untimedWorkout(session, date, clock.now()))}
        />
      )}
    </>
  );

  return (
    <Screen title={t('sports.strength')} source="calculated" footer={actions}>
      <Loaded query={query} skeleton={[170, 420]}>
        {() =>
          session ? (
            <>
              <SessionSummary session={session} date={date} outcome={outcome} />
              {!outcome && date !== today && (
                <Banner
                  message={t(countsFor === null ? 'strength.otherWeek' : 'strength.otherDay', {
                    day: format.dayMonth(date),
                  })}
                />
              )}
              <ExerciseList steps={session.steps} />
              <Text variant="caption" tone="soft" centred>
                {t('strength.safety')}
              </Text>
            </>
          ) : (
            <EmptyState
              icon="barbell"
              tone="strength"
              title={t('strength.noneTitle')}
              message={t('strength.none')}
            >
              <WeekButton />
            </EmptyState>
          )
        }
      </Loaded>
    </Screen>
  );
}
