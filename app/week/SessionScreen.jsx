// One planned session: why it is there, its steps, and how it went.
import { capitalise } from '@passada/domain/format';
import { useState } from 'react';

import Segmented from '../../src/components/form/Segmented';
import ExerciseList from '../../src/components/strength/ExerciseList';
import EmptyState from '../../src/components/ui/EmptyState';
import IconButton from '../../src/components/ui/IconButton';
import Loaded from '../../src/components/ui/Loaded';
import Screen from '../../src/components/ui/Screen';
import { usePlanDay } from '../../src/hooks/plan/usePlanDay';
import { useText } from '../../src/hooks/useText';
import ChangeWeekSheet from './components/ChangeWeekSheet';
import PlannedAndDone from './components/PlannedAndDone';
import SessionSummary from './components/SessionSummary';
import StartButton from './components/StartButton';
import StepList from './components/StepList';
import ZoneGuide from './components/ZoneGuide';

export default function SessionScreen({ navigation, route }) {
  const { t, format } = useText();
  const { query, week, day, isToday, canChange, paces } = usePlanDay(route.params.date);
  const [isChanging, setIsChanging] = useState(false);

  const index = day?.sessions[route.params.index] ? Number(route.params.index) : 0;
  const session = day?.sessions[index];
  const choices = day?.sessions.map(({ title }, value) => ({ value, label: title }));

  return (
    <Screen
      title={session?.title ?? (day ? capitalise(format.day(day.date)) : t('sessionScreen.title'))}
      source={['calculated', session?.done?.source].filter(Boolean)}
      actions={
        canChange && (
          <IconButton
            icon="shuffle"
            label={t('thisWeek.menu.change.title')}
            onPress={() => setIsChanging(true)}
          />
        )
      }
      footer={isToday && session?.status === 'planned' && <StartButton day={day} index={index} />}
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
              {session.sport === 'strength' ? (
                <ExerciseList steps={session.steps} />
              ) : (
                <>
                  <StepList steps={session.steps} />
                  <ZoneGuide session={session} paces={paces} />
                </>
              )}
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
      {isChanging && (
        <ChangeWeekSheet week={week} date={day.date} onClose={() => setIsChanging(false)} />
      )}
    </Screen>
  );
}
