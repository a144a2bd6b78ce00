// A day keeps the spread of its readings. Days derived without it are derived again at start.

export async function up(db) {
  await db.schema.alterTable('readingDays', (table) => {
    table.integer('count').notNullable().defaultTo(1);
    table.jsonb('spread');
  });
  await db.schema.alterTable('users', (table) => {
    table.boolean('hasOutdatedDays').notNullable().defaultTo(false);
  });
  await db('users')
    .whereExists(db('readings').whereRaw('user_id = users.id'))
    .update({ hasOutdatedDays: true });
}

export async function down(db) {
  await db.schema.alterTable('readingDays', (table) => table.dropColumns('count', 'spread'));
  await db.schema.alterTable('users', (table) => table.dropColumn('hasOutdatedDays'));
}
