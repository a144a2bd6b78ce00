// Finds days and sessions in a plan.

/** The days of this week and of an approved next one. */
export const daysOf = ({ week, nextWeek }) => [...(week?.days ?? []), ...(nextWeek?.days ?? [])];

/** `{ day, session, index }` for the first session from today that is still to do, or null. */
export function nextToDo(plan, isWanted = () => true) {
  const all = daysOf(plan).flatMap((day) =>
    day.sessions.map((session, index) => ({ day, session, index })),
  );
  const isToDo = ({ day, session }) =>
    day.date >= plan.today && session.status === 'planned' && isWanted(session);
  return all.find(isToDo) ?? null;
}

/** `[{ day, oldDay }]` for each week that a proposal touches. */
export const diffsOf = ({ days, oldDays, laterDays = [], laterOldDays }) =>
  [
    [days, oldDays],
    [laterDays, laterOldDays],
  ]
    .filter(([proposed]) => proposed.length > 0)
    .map(([proposed, old]) => proposed.map((day, weekday) => ({ day, oldDay: old[weekday] })));

/** A session's verdict where that says more than its status, and 'pending' until it is uploaded. */
export function outcomeOf({ status, verdict, done }) {
  if (done?.isPending) return 'pending';
  return verdict === null || verdict === 'done' ? status : verdict;
}
