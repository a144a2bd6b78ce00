// Everything that one feature can announce to the others, with the detail that listeners get.
// A listener runs inside the announcer's transaction, and undoes the change by throwing.

export const EVENTS = [
  'profileChanged', // { before }: the profile as it was, or null at onboarding
  'workoutsChanged', // { dates, ids, entries }: the entries that changed, their local days and new figures
  'poorNight', // { signs }: as `poorNightSigns` gives them, once for each night
  'firstWeekRequested',
  'planApproved', // a workout may now complete another session
  'planChanged',
  'sourceRemoved', // { workouts: [{ id, date }], readings: [{ kind, date }] }: what a vendor had sent
  'accountDeleting',
];
