// The standing personal bests, kept apart so that reading them never walks the whole history.

export async function up(db) {
  await db.schema.createTable('personalBests', (table) => {
    table.uuid('id').primary().defaultTo(db.fn.uuid());
    table.uuid('userId').notNullable().references('users.id').onDelete('cascade').index();
    table.text('sport').notNullable();
    table.text('kind').notNullable();
    table.integer('distanceM');
    table.integer('value').notNullable();
    table.date('date').notNullable();
    // No foreign key: a best must outlive its deleted workout until the runner-up is found.
    table.uuid('workoutId').notNullable();
  });
}

export async function down(db) {
  await db.schema.dropTable('personalBests');
}
