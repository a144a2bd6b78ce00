// This Week once there is a plan, in the order of what matters today.
import { weekdayOf } from '@passada/domain/calendar';
import { isRace } from '@passada/domain/plan';

import { nextToDo } from '../../../src/lib/plan/days';
import GoalCard from './GoalCard';
import Notice from './Notice';
import TodayShortcut from './TodayShortcut';
import Weeks from './Weeks';

const DAYS_IN_SIGHT = 3;

export default function PlannedWeek({ plan }) {
  const next = nextToDo(plan);
  const today = next?.day.date === plan.today ? next : null;
  const weeks = <Weeks key={plan.week.weekStart} plan={plan} />;

  // The race has its own card above, and nothing may push it aside.
  if (today !== null && isRace(today.session)) {
    return (
      <>
        {weeks}
        <Notice plan={plan} />
      </>
    );
  }

  const hasBanner = plan.proposals.length > 0 || plan.offers.length > 0 || plan.absence !== null;
  const isOutOfSight = hasBanner || weekdayOf(plan.today) >= DAYS_IN_SIGHT;
  return (
    <>
      {plan.goal !== null && ![0, 1].includes(plan.goal.daysLeft) && <GoalCard goal={plan.goal} />}
      {today !== null && isOutOfSight && <TodayShortcut {...today} />}
      <Notice plan={plan} />
      {weeks}
    </>
  );
}
