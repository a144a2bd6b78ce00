// A week or a day of the plan: from the cached plan where that holds it, so it opens offline.
import { useServerData } from '../useServer';
import { usePlan } from './usePlan';

const dayIn = (week, date) => week?.days.find((day) => day.date === date);

/** `week` is null where the plan doesn't reach. */
export function usePlanWeek(date) {
  const plan = usePlan();
  const cached = [plan.data?.week, plan.data?.nextWeek].find((week) => dayIn(week, date));
  const isEarlier = Boolean(plan.data) && !cached && date < plan.data.today;
  const earlier = useServerData(['plan', date], `/v1/plan/weeks/${encodeURIComponent(date)}`, {
    enabled: isEarlier,
  });
  return {
    query: isEarlier ? earlier : plan,
    plan: plan.data,
    week: cached ?? earlier.data?.week ?? null,
  };
}

export function usePlanDay(date) {
  const { query, plan, week } = usePlanWeek(date);
  return { query, plan, week, day: dayIn(week, date), isToday: date === plan?.today };
}
