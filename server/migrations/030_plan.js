// Each athlete's plan, its approved weeks, and the proposals that alone can change them.

export async function up(db) {
  await db.schema.createTable('plans', (table) => {
    table.uuid('userId').primary().references('users.id').onDelete('cascade');
    table.jsonb('race');
    // The Monday that Saturday's proposal was last made for, and when the next one is due.
    table.date('proposedFor');
    table.timestamp('proposeAt');
    // Goes up whenever anything that This Week shows may have changed.
    table.integer('revision').notNullable().defaultTo(0);
    table.index(['proposeAt', 'userId']);
  });

  await db.schema.createTable('planWeeks', (table) => {
    table.uuid('id').primary().defaultTo(db.fn.uuid());
    table.uuid('userId').notNullable().references('users.id').onDelete('cascade').index();
    table.date('weekStart').notNullable();
    table.text('status').notNullable();
    table.json('content').notNullable();
    table.timestamp('createdAt').notNullable();
    table.unique(['userId', 'weekStart'], { predicate: db.whereRaw(`status = 'active'`) });
  });

  await db.schema.createTable('proposals', (table) => {
    table.uuid('id').primary().defaultTo(db.fn.uuid());
    table.uuid('userId').notNullable().references('users.id').onDelete('cascade');
    table.date('weekStart').notNullable();
    table.text('status').notNullable();
    table.jsonb('request').notNullable();
    table.json('content').notNullable();
    // A plain date, so that expiry follows the athlete's latest time zone.
    table.date('expiresOn').notNullable();
    table.timestamp('createdAt').notNullable();
    table.index(['userId', 'weekStart']);
    table.unique(['userId', 'weekStart'], { predicate: db.whereRaw(`status = 'pending'`) });
  });
}

export async function down(db) {
  for (const table of ['proposals', 'planWeeks', 'plans']) await db.schema.dropTable(table);
}
