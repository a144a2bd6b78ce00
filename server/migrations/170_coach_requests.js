// A reply keeps the request that it made of the planner, or that it offers the Change sheet instead.

export async function up(db) {
  await db.schema.alterTable('messages', (table) => {
    table.jsonb('request');
    table.boolean('offersChange').notNullable().defaultTo(false);
  });
}

export async function down(db) {
  await db.schema.alterTable('messages', (table) => table.dropColumns('request', 'offersChange'));
}
