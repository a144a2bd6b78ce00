// A week's seven day cards: this one, an earlier one, or the next once it is approved.
import { addDays, isPlainDate, weekStartOf } from '@passada/domain/calendar';
import { useNavigation, useRoute } from '@react-navigation/native';

import ShareWeekRow from '../../../src/components/files/ShareWeekRow';
import BelowTheFold from '../../../src/components/ui/BelowTheFold';
import Card from '../../../src/components/ui/Card';
import Chip from '../../../src/components/ui/Chip';
import List from '../../../src/components/ui/List';
import Loaded from '../../../src/components/ui/Loaded';
import Row from '../../../src/components/ui/Row';
import Stack from '../../../src/components/ui/Stack';
import Text from '../../../src/components/ui/Text';
import { usePlanWeek } from '../../../src/hooks/plan/usePlanDay';
import { useText } from '../../../src/hooks/useText';
import { daysOf } from '../../../src/lib/plan/days';
import ChangeSheet from './change/ChangeSheet';
import DayCard from './DayCard';
import UnplannedWeek from './UnplannedWeek';
import WeekBar from './WeekBar';

const MOST_DAYS_IN_SIGHT = 5;

function Days({ plan, week }) {
  const { t } = useText();
  const cards = week.days.map((day) => (
    <DayCard
      key={day.date}
      day={day}
      isToday={day.date === plan.today}
      goesByFeel={plan.goesByFeel}
    />
  ));
  return (
    <>
      {week.label && (
        <Row>
          <Chip tone="action" label={week.label} />
        </Row>
      )}
      <Stack role="list">
        {cards.slice(0, MOST_DAYS_IN_SIGHT)}
        <BelowTheFold>{cards.slice(MOST_DAYS_IN_SIGHT)}</BelowTheFold>
      </Stack>
      <BelowTheFold>
        <Card title={t('thisWeek.why')}>
          <Text tone="soft">{week.reason}</Text>
        </Card>
        {week.days.some(({ isOpen }) => isOpen) && (
          <List>
            <ShareWeekRow week={week} />
          </List>
        )}
      </BelowTheFold>
    </>
  );
}

/** The route's `date` chooses the week, and its `change` opens the Change sheet. */
export default function Weeks({ plan }) {
  const { setParams } = useNavigation();
  const { date, change } = useRoute().params ?? {};
  const thisWeekStart = plan.week.weekStart;
  const weekStart = isPlainDate(date) ? weekStartOf(date) : thisWeekStart;
  const { query, week } = usePlanWeek(weekStart);
  const step = (weeks) => () => {
    const start = addDays(weekStart, 7 * weeks);
    setParams({ date: start === thisWeekStart ? undefined : start });
  };

  return (
    <>
      <WeekBar
        weekStart={weekStart}
        week={week}
        onEarlier={weekStart > (plan.firstWeekStart ?? thisWeekStart) ? step(-1) : null}
        onLater={weekStart <= thisWeekStart ? step(1) : null}
        onChange={weekStart >= thisWeekStart ? () => setParams({ change: true }) : null}
      />
      {week !== null && <Days plan={plan} week={week} />}
      {week === null && weekStart > thisWeekStart && (
        <UnplannedWeek proposal={plan.proposals.find((each) => each.weekStart === weekStart)} />
      )}
      {week === null && weekStart < thisWeekStart && (
        <Loaded query={query} skeleton={[72, 72, 72, 72]}>
          {() => null}
        </Loaded>
      )}
      {change && (
        <ChangeSheet
          plan={plan}
          days={daysOf(plan).filter((day) => day.date >= weekStart)}
          onClose={() => setParams({ change: undefined })}
        />
      )}
    </>
  );
}
