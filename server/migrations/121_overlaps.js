// The time and distance that an entry leaves out, because another entry counts them.

export const up = (db) => db.schema.alterTable('workouts', (table) => table.jsonb('overlap'));

export const down = (db) =>
  db.schema.alterTable('workouts', (table) => table.dropColumn('overlap'));
