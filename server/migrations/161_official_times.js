// The official time of a race, which may differ from what the athlete recorded.

export async function up(db) {
  await db.schema.createTable('officialTimes', (table) => {
    table.uuid('userId').notNullable().references('users.id').onDelete('cascade');
    table.date('date').notNullable();
    table.integer('durationS').notNullable();
    table.primary(['userId', 'date']);
  });
  await db.raw('create index marked_races on workouts (user_id, date) where is_race');
}

export async function down(db) {
  await db.raw('drop index marked_races');
  await db.schema.dropTable('officialTimes');
}
