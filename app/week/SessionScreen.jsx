// One planned session: why it is there, its steps, how it went, and the ways to change it.
import { capitalise } from '@passada/domain/format';
import { isStrength } from '@passada/domain/plan';

import ShareSessionButton from '../../src/components/files/ShareSessionButton';
import Segmented from '../../src/components/form/Segmented';
import ExerciseList from '../../src/components/strength/ExerciseList';
import EmptyState from '../../src/components/ui/EmptyState';
import Loaded from '../../src/components/ui/Loaded';
import Screen from '../../src/components/ui/Screen';
import { usePlanDay } from '../../src/hooks/plan/usePlanDay';
import { useText } from '../../src/hooks/useText';
import SessionChanges from './components/change/SessionChanges';
import PlannedAndDone from './components/session/PlannedAndDone';
import SessionSummary from './components/session/SessionSummary';
import StepList from './components/session/StepList';
import ZoneGuide from './components/session/ZoneGuide';
import StartButton from './components/StartButton';

export default function SessionScreen({ navigation, route }) {
  const { t, format } = useText();
  const { query, plan, day, isToday } = usePlanDay(route.params.date);

  const index = day?.sessions[route.params.index] ? Number(route.params.index) : 0;
  const session = day?.sessions[index];
  const choices = day?.sessions.map(({ title }, value) => ({ value, label: title }));
  // Strength can be done late, or again.
  const canStart =
    session &&
    (isStrength(session) ? day.date <= plan.today : isToday && session.status === 'planned');

  return (
    <Screen
      title={session?.title ?? (day ? capitalise(format.day(day.date)) : t('sessionScreen.title'))}
      source={['calculated', session?.done?.source].filter(Boolean)}
      actions={session && <ShareSessionButton day={day} index={index} />}
      footer={canStart && <StartButton day={day} index={index} />}
    >
      <Loaded query={query} skeleton={[220, 180, 120]}>
        {() =>
          session ? (
            <>
              {choices.length > 1 && (
                <Segmented
                  options={choices}
                  value={index}
                  onChange={(chosen) => navigation.setParams({ index: chosen })}
                />
              )}
              <SessionSummary day={day} session={session} />
              {session.done && <PlannedAndDone session={session} />}
              {isStrength(session) ? (
                <ExerciseList steps={session.steps} />
              ) : (
                <StepList steps={session.steps} goesByFeel={plan.goesByFeel} />
              )}
              <SessionChanges plan={plan} day={day} />
              {!isStrength(session) && !plan.goesByFeel && <ZoneGuide steps={session.steps} />}
            </>
          ) : (
            <EmptyState
              icon="cafe"
              title={day?.title ?? t('sessionScreen.noneTitle')}
              message={day?.reason ?? t('sessionScreen.none')}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
