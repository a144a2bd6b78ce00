// What the athlete can change about a stored workout. Each row opens its own sheet.
import { useState } from 'react';

import ExportGpxButton from '../../../src/components/files/ExportGpxButton';
import ErrorBanner from '../../../src/components/ui/ErrorBanner';
import List from '../../../src/components/ui/List';
import ListRow from '../../../src/components/ui/ListRow';
import SwitchRow from '../../../src/components/ui/SwitchRow';
import { SPORT_ICONS } from '../../../src/constants/icons';
import { useText } from '../../../src/hooks/useText';
import { useSessionChoice } from '../../../src/hooks/workouts/useSessionChoice';
import { useEditWorkout } from '../../../src/hooks/workouts/useWorkout';
import NoteSheet from './NoteSheet';
import SessionSheet, { sessionName } from './SessionSheet';
import SportSheet from './SportSheet';
import TrimSheet from './TrimSheet';

const SHEETS = { note: NoteSheet, sport: SportSheet, session: SessionSheet, trim: TrimSheet };

export default function WorkoutEdits({ workout }) {
  const { t, format } = useText();
  const [open, setOpen] = useState(null);
  const edit = useEditWorkout(workout.id);
  const { sessions, completed } = useSessionChoice(workout);
  const { sport, note, recording } = workout;
  const OpenSheet = SHEETS[open];

  return (
    <>
      <List title={t('workouts.edit.title')}>
        <ListRow
          icon="create-outline"
          title={t(note ? 'fields.note' : 'workouts.edit.addNote')}
          detail={note}
          onPress={() => setOpen('note')}
        />
        <ListRow
          icon={SPORT_ICONS[sport]}
          title={t('fields.sport')}
          detail={t(`sports.${sport}`)}
          onPress={() => setOpen('sport')}
        />
        {sessions.length > 0 && !workout.excluded && (
          <ListRow
            icon="calendar-outline"
            title={t('workouts.edit.countsFor')}
            detail={completed ? sessionName(completed, format) : t('workouts.edit.extra')}
            onPress={() => setOpen('session')}
          />
        )}
        {recording && (
          <ListRow
            icon="cut-outline"
            title={t('workouts.trim.title')}
            detail={
              recording.durationS < recording.untrimmedS
                ? t('workouts.trim.trimmed', { time: format.duration(recording.untrimmedS) })
                : t('workouts.trim.offer')
            }
            onPress={() => setOpen('trim')}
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
      <ExportGpxButton workout={workout} />
      {OpenSheet && <OpenSheet workout={workout} onClose={() => setOpen(null)} />}
    </>
  );
}
