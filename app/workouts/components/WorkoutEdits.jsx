// What the athlete can change about a workout.
import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';

import ExportGpxButton from '../../../src/components/files/ExportGpxButton';
import ErrorBanner from '../../../src/components/ui/ErrorBanner';
import List from '../../../src/components/ui/List';
import ListRow from '../../../src/components/ui/ListRow';
import SwitchRow from '../../../src/components/ui/SwitchRow';
import { useText } from '../../../src/hooks/useText';
import { useSessionChoice } from '../../../src/hooks/workouts/useSessionChoice';
import { useEditWorkout } from '../../../src/hooks/workouts/useWorkout';
import NoteSheet from './NoteSheet';
import SessionSheet, { sessionName } from './SessionSheet';

const SHEETS = { note: NoteSheet, session: SessionSheet };

export default function WorkoutEdits({ workout, isPending }) {
  const { t, format } = useText();
  const { navigate } = useNavigation();
  const { params } = useRoute();
  const [open, setOpen] = useState(null);
  const edit = useEditWorkout(workout.id);
  const { sessions, completed } = useSessionChoice(workout);
  const { note } = workout;
  const OpenSheet = SHEETS[open];

  return (
    <>
      <List title={t('workouts.edit.title')}>
        <ListRow
          icon="document-text-outline"
          title={t(note ? 'fields.note' : 'workouts.edit.addNote')}
          detail={note}
          onPress={() => setOpen('note')}
        />
        <ListRow
          icon="create-outline"
          title={t('workouts.edit.correct')}
          detail={t(workout.trim ? 'workouts.edit.correctMeasured' : 'workouts.edit.correctTotals')}
          onPress={() => navigate('EditWorkout', { id: params.id })}
        />
        {sessions.length > 0 && !workout.excluded && (
          <ListRow
            icon="calendar-outline"
            title={t('workouts.edit.countsFor')}
            detail={completed ? sessionName(completed, format) : t('workouts.edit.extra')}
            onPress={() => setOpen('session')}
          />
        )}
        <SwitchRow
          icon="eye-off-outline"
          title={t('workouts.edit.exclude')}
          detail={t('workouts.edit.excludeDetail')}
          value={(edit.isPending ? edit.variables : workout).excluded}
          onChange={(excluded) => edit.mutate({ excluded })}
        />
      </List>
      <ErrorBanner error={edit.error} />
      {!isPending && <ExportGpxButton workout={workout} />}
      {OpenSheet && <OpenSheet workout={workout} onClose={() => setOpen(null)} />}
    </>
  );
}
