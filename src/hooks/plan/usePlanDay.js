// One day of the plan: from the cached plan where it holds that date, so that it opens offline.
import { useServerData } from '../useServer';
import { usePlan } from './usePlan';

export function usePlanDay(date) {
  const plan = usePlan();
  const dayIn = (week) => week?.days.find((day) => day.date === date);
  const cached = [plan.data?.week, plan.data?.nextWeek].find(dayIn);
  const isEarlier = Boolean(plan.data) && !cached;
  const earlier = useServerData(['plan', date], `/v1/plan/weeks/${encodeURIComponent(date)}`, {
    enabled: isEarlier,
  });

  const week = cached ?? earlier.data?.week;
  const day = dayIn(week);
  return {
    query: isEarlier ? earlier : plan,
    week,
    day,
    paces: plan.data?.paces,
    isToday: date === plan.data?.today,
    canChange: week === plan.data?.week && Boolean(day?.isOpen && day.sessions.length),
  };
}
