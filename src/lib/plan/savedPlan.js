// A plan that release 1.0.0 saved on the phone lacks these, and is shown until a fresh one arrives.

const PLAN = {
  goal: null,
  absence: null,
  goesByFeel: false,
  firstWeekStart: null,
  proposalAt: null,
};
const SESSION = { distanceM: null, target: null, purpose: null, fuel: null, verdict: null };

const wholeDay = (day) => ({
  changes: [],
  ...day,
  sessions: day.sessions.map((session) => ({ ...SESSION, ...session })),
});

const wholeWeek = (week) => week && { ...week, days: week.days.map(wholeDay) };

export const withEveryField = (plan) => ({
  ...PLAN,
  ...plan,
  week: wholeWeek(plan.week),
  nextWeek: wholeWeek(plan.nextWeek),
});
