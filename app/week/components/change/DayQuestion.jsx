// Which session a change is for, each with its answers.
import { weekStartOf } from '@passada/domain/calendar';
import { capitalise } from '@passada/domain/format';

import List from '../../../../src/components/ui/List';
import ListRow from '../../../../src/components/ui/ListRow';
import Text from '../../../../src/components/ui/Text';
import { SPORT_ICONS } from '../../../../src/constants/icons';
import { useMe } from '../../../../src/hooks/account/useMe';
import { useText } from '../../../../src/hooks/useText';
import { allows, dayAnswers, needsAnswer } from '../../../../src/lib/plan/changeAnswers';
import { daysOf } from '../../../../src/lib/plan/days';
import { describeSize } from '../../../../src/lib/plan/describe';
import Answers from './Answers';

const FOR_A_WHOLE_WEEK = ['easier', 'harder'];

export default function DayQuestion({ change: { kind }, plan, days, propose }) {
  const words = useText();
  const { t, format } = words;
  const around = { days: daysOf(plan), ownSport: useMe().data.profile.sport };
  const open = days.filter((day) => allows(day, kind));
  const dateOf = (day) => capitalise(format.day(day.date));
  const asking = (request) => ({
    disabled: propose.isPending,
    onPress: () => propose.mutate(request),
  });
  const isForThisWeek = open.some(({ date }) => weekStartOf(date) === plan.week.weekStart);

  return (
    <>
      <Text tone="soft">{t(`changeWeek.${kind}.question`)}</Text>
      {needsAnswer(kind) ? (
        open.map((day) => (
          <Answers
            key={day.date}
            label={[dateOf(day), day.title, day.durationMin && format.minutes(day.durationMin)]
              .filter(Boolean)
              .join(' · ')}
            answers={dayAnswers(kind, day, around, words)}
            disabled={propose.isPending}
            onChoose={({ request }) => propose.mutate(request)}
          />
        ))
      ) : (
        <List>
          {FOR_A_WHOLE_WEEK.includes(kind) && isForThisWeek && (
            <ListRow icon="calendar" title={t('changeWeek.restOfWeek')} {...asking({ kind })} />
          )}
          {open.map((day) => (
            <ListRow
              key={day.date}
              icon={SPORT_ICONS[day.sessions[0].sport]}
              title={day.title}
              detail={`${dateOf(day)} · ${describeSize(day, words)}`}
              {...asking({ kind, date: day.date })}
            />
          ))}
        </List>
      )}
    </>
  );
}
