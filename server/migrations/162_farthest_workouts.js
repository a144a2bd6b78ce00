// Lets a report tell a first or a longest without reading the whole history.

export const up = (db) =>
  db.raw('create index farthest_workouts on workouts (user_id, sport, distance_m, start_at)');

export const down = (db) => db.raw('drop index farthest_workouts');
