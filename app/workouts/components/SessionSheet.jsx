// Counts a workout for another session of its week.
import { capitalise } from '@passada/domain/format';

import { useText } from '../../../src/hooks/useText';
import { useSessionChoice } from '../../../src/hooks/workouts/useSessionChoice';
import ChoiceSheet from './ChoiceSheet';

const keyOf = (countsFor) => (countsFor ? `${countsFor.date}/${countsFor.index}` : 'automatic');

export const sessionName = ({ date, title }, format) =>
  `${capitalise(format.weekday(date))} · ${title}`;

export default function SessionSheet({ workout, onClose }) {
  const { t, format } = useText();
  const { sessions } = useSessionChoice(workout);
  const option = (countsFor, label, detail) => ({
    value: keyOf(countsFor),
    label,
    detail,
    edits: { countsFor },
  });
  const options = [
    option(null, t('workouts.edit.automatic'), t('workouts.edit.automaticDetail')),
    ...sessions.map((session) =>
      option(
        { date: session.date, index: session.index },
        sessionName(session, format),
        format.hoursAndMinutes(session.durationMin),
      ),
    ),
  ];
  return (
    <ChoiceSheet
      workout={workout}
      title={t('workouts.edit.countsFor')}
      options={options}
      value={keyOf(workout.countsFor)}
      onClose={onClose}
    />
  );
}
