// Counts an athlete's changes, so that whatever is worked out from their records can be cached.

export const up = (db) =>
  db.schema.alterTable('users', (table) => table.bigInteger('revision').notNullable().defaultTo(0));

export const down = (db) => db.schema.alterTable('users', (table) => table.dropColumn('revision'));
