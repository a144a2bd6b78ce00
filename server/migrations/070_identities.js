// Apple and Google identities, and the nonces that wait for a sign-in.

export async function up(db) {
  await db.schema.createTable('identities', (table) => {
    table.text('provider').notNullable();
    table.text('subject').notNullable();
    table.uuid('userId').notNullable().references('users.id').onDelete('cascade').index();
    table.text('sealedToken');
    table.timestamp('createdAt').notNullable();
    table.primary(['provider', 'subject']);
  });

  await db.schema.createTable('signInNonces', (table) => {
    table.text('nonceHash').primary();
    table.timestamp('expiresAt').notNullable().index();
  });
}

export async function down(db) {
  for (const table of ['signInNonces', 'identities']) await db.schema.dropTable(table);
}
