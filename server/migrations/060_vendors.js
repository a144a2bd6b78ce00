// Linked accounts, the consents that are under way, and the devices that athletes wait for.

const athleteOf = (table) =>
  table.uuid('userId').notNullable().references('users.id').onDelete('cascade');

export async function up(db) {
  await db.schema.createTable('linkedAccounts', (table) => {
    table.uuid('id').primary();
    athleteOf(table);
    table.text('vendor').notNullable();
    table.text('status').notNullable();
    table.text('vendorUserId');
    table.text('sealedTokens');
    table.timestamp('consentedAt').notNullable();
    table.timestamp('lastSyncAt');
    table.timestamp('importProgressAt');
    table.text('problem');
    table.jsonb('tasks').notNullable();
    table.timestamp('dueAt').index();
    table.timestamp('catchUpAt');
    table.date('caughtUpOn');
    table.timestamp('pausedUntil');
    table.jsonb('watchSessions');
    table.unique(['userId', 'vendor']);
    table.unique(['vendor', 'vendorUserId']);
    table.index(['vendor', 'pausedUntil']);
  });

  await db.schema.createTable('linkAttempts', (table) => {
    athleteOf(table);
    table.text('vendor').notNullable();
    table.text('stateHash').notNullable();
    table.timestamp('expiresAt').notNullable();
    table.primary(['userId', 'vendor']);
  });

  await db.schema.createTable('deviceInterests', (table) => {
    athleteOf(table);
    table.text('model').notNullable();
    table.timestamp('createdAt').notNullable();
    table.primary(['userId', 'model']);
  });
}

export async function down(db) {
  for (const table of ['deviceInterests', 'linkAttempts', 'linkedAccounts'])
    await db.schema.dropTable(table);
}
