// Each workout's review, and the planned session that it was judged against.

export const up = (db) =>
  db.schema.createTable('reviews', (table) => {
    table.uuid('workoutId').primary().references('workouts.id').onDelete('cascade');
    table.uuid('userId').notNullable().references('users.id').onDelete('cascade');
    table.date('date').notNullable();
    table.json('session');
    table.json('content').notNullable();
    table.index(['userId', 'date']);
  });

export const down = (db) => db.schema.dropTable('reviews');
