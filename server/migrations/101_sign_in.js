// Sessions that expire unused, codes that their own phone can send again, addresses that await a
// code, and the marks by which a phone learns that an account is gone.

export async function up(db) {
  await db.schema.alterTable('sessions', (table) => table.timestamp('usedAt').index());
  // Nothing says when an earlier session was last used, so its half year starts now.
  // eslint-disable-next-line no-restricted-syntax -- a migration is handed no clock
  await db('sessions').update({ usedAt: db.raw('greatest(created_at, ?)', [new Date()]) });
  await db.raw('alter table sessions alter used_at set not null');

  await db.schema.alterTable('signInCodes', (table) => table.text('attemptHash'));
  await db.schema.alterTable('users', (table) => table.text('claimedEmail').index());
  await db.raw('create index users_unfinished on users (created_at) where profile is null');
  await db.schema.createTable('deletedAccounts', (table) => table.text('idHash').primary());
}

export async function down(db) {
  await db.schema.dropTable('deletedAccounts');
  await db.raw('drop index users_unfinished');
  await db.schema.alterTable('users', (table) => table.dropColumn('claimedEmail'));
  await db.schema.alterTable('signInCodes', (table) => table.dropColumn('attemptHash'));
  await db.schema.alterTable('sessions', (table) => table.dropColumn('usedAt'));
}
