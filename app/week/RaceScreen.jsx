// The race goal, and the outlook of the weeks that lead to it.
import { useState } from 'react';

import Button from '../../src/components/ui/Button';
import ConfirmSheet from '../../src/components/ui/ConfirmSheet';
import EmptyState from '../../src/components/ui/EmptyState';
import IconButton from '../../src/components/ui/IconButton';
import Loaded from '../../src/components/ui/Loaded';
import Screen from '../../src/components/ui/Screen';
import { useRace, useRemoveRace } from '../../src/hooks/plan/useRace';
import { useText } from '../../src/hooks/useText';
import RaceOutlook from './components/RaceOutlook';
import RaceSheet from './components/RaceSheet';

export default function RaceScreen() {
  const { t } = useText();
  const query = useRace();
  const remove = useRemoveRace();
  const [sheet, setSheet] = useState(null);
  const race = query.data?.race;
  const close = () => setSheet(null);

  return (
    <Screen
      title={t('thisWeek.menu.race.title')}
      source={['manual', 'calculated']}
      actions={
        race && (
          <IconButton
            icon="create-outline"
            label={t('raceScreen.edit')}
            onPress={() => setSheet('edit')}
          />
        )
      }
    >
      <Loaded query={query}>
        {({ outlook }) =>
          race ? (
            <>
              <RaceOutlook race={race} outlook={outlook} />
              <Button
                variant="secondary"
                label={t('raceScreen.remove')}
                onPress={() => setSheet('remove')}
              />
            </>
          ) : (
            <EmptyState
              icon="flag"
              title={t('raceScreen.emptyTitle')}
              message={t('raceScreen.empty')}
            >
              <Button label={t('raceScreen.set')} onPress={() => setSheet('edit')} />
            </EmptyState>
          )
        }
      </Loaded>
      {sheet === 'edit' && <RaceSheet race={race} onClose={close} />}
      {sheet === 'remove' && (
        <ConfirmSheet
          title={t('raceScreen.removeTitle')}
          message={t('raceScreen.removeMessage')}
          confirmLabel={t('raceScreen.remove')}
          busy={remove.isPending}
          error={remove.error}
          onConfirm={() => remove.mutate(undefined, { onSuccess: close })}
          onClose={close}
        />
      )}
    </Screen>
  );
}
