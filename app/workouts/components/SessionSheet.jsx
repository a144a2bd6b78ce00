// Counts a workout for another session of its week.
import { capitalise } from '@passada/domain/format';

import OptionCards from '../../../src/components/form/OptionCards';
import ErrorBanner from '../../../src/components/ui/ErrorBanner';
import Sheet from '../../../src/components/ui/Sheet';
import { useText } from '../../../src/hooks/useText';
import { useSessionChoice } from '../../../src/hooks/workouts/useSessionChoice';
import { useEditWorkout } from '../../../src/hooks/workouts/useWorkout';

const keyOf = (countsFor) => (countsFor ? `${countsFor.date}/${countsFor.index}` : 'automatic');

export const sessionName = ({ date, title }, format) =>
  `${capitalise(format.weekday(date))} · ${title}`;

export default function SessionSheet({ workout, onClose }) {
  const { t, format } = useText();
  const { sessions } = useSessionChoice(workout);
  const edit = useEditWorkout(workout.id);
  const option = (countsFor, label, detail) => ({
    value: keyOf(countsFor),
    label,
    detail,
    countsFor,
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

  function choose(chosen) {
    const { countsFor } = options.find(({ value }) => value === chosen);
    edit.mutate({ countsFor }, { onSuccess: onClose });
  }

  return (
    <Sheet title={t('workouts.edit.countsFor')} onClose={onClose}>
      <ErrorBanner error={edit.error} />
      <OptionCards
        options={options}
        value={keyOf((edit.isPending ? edit.variables : workout).countsFor)}
        onChange={choose}
      />
    </Sheet>
  );
}
