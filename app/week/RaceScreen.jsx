// The race: the goal against the prediction, and the season that leads to it.
import { useState } from 'react';

import Button from '../../src/components/ui/Button';
import ConfirmSheet from '../../src/components/ui/ConfirmSheet';
import EmptyState from '../../src/components/ui/EmptyState';
import IconButton from '../../src/components/ui/IconButton';
import Loaded from '../../src/components/ui/Loaded';
import Screen from '../../src/components/ui/Screen';
import { useRace, useRemoveRace } from '../../src/hooks/plan/useRace';
import { useText } from '../../src/hooks/useText';
import KeySessions from './components/race/KeySessions';
import RaceSheet from './components/race/RaceSheet';
import RaceSummary from './components/race/RaceSummary';
import RaceVerdict from './components/race/RaceVerdict';
import SeasonChart from './components/race/SeasonChart';

export default function RaceScreen({ navigation }) {
  const { t } = useText();
  const query = useRace();
  const remove = useRemoveRace();
  const race = query.data?.race;
  const [draft, setDraft] = useState(null);
  const [isRemoving, setIsRemoving] = useState(false);
  const keep = () => setIsRemoving(false);

  return (
    <Screen
      title={race?.name ?? t('thisWeek.menu.race.title')}
      source={['manual', 'calculated']}
      actions={
        race && (
          <IconButton
            icon="create-outline"
            label={t('raceScreen.edit')}
            onPress={() => setDraft(race)}
          />
        )
      }
      footer={
        query.data?.racePlan && (
          <Button
            variant="secondary"
            icon="flag-outline"
            label={t('raceScreen.plan')}
            onPress={() => navigation.navigate('RaceDay', { date: race.date })}
          />
        )
      }
    >
      <Loaded query={query} skeleton={[240, 280, 200]}>
        {({ outlook, prediction }) =>
          race ? (
            <>
              <RaceSummary race={race} prediction={prediction} goalText={outlook?.goalText} />
              {outlook !== null && (
                <>
                  <RaceVerdict
                    outlook={outlook}
                    onTry={(fields) => setDraft({ ...race, ...fields })}
                  />
                  <SeasonChart outlook={outlook} />
                  <KeySessions sessions={outlook.keySessions} />
                </>
              )}
              <Button
                variant="plain"
                label={t('raceScreen.remove')}
                onPress={() => setIsRemoving(true)}
              />
            </>
          ) : (
            <EmptyState
              icon="flag"
              title={t('raceScreen.emptyTitle')}
              message={t('raceScreen.empty')}
            >
              <Button label={t('raceScreen.set')} onPress={() => setDraft({})} />
            </EmptyState>
          )
        }
      </Loaded>
      {draft !== null && <RaceSheet draft={draft} onClose={() => setDraft(null)} />}
      {isRemoving && (
        <ConfirmSheet
          title={t('raceScreen.removeTitle')}
          message={t('raceScreen.removeMessage')}
          confirmLabel={t('raceScreen.remove')}
          busy={remove.isPending}
          error={remove.error}
          onConfirm={() => remove.mutate(undefined, { onSuccess: keep })}
          onClose={keep}
        />
      )}
    </Screen>
  );
}
