// Accounts, their sessions and sign-in codes, and the shared rate limits.

export async function up(db) {
  await db.schema.createTable('users', (table) => {
    table.uuid('id').primary().defaultTo(db.fn.uuid());
    table.text('email').unique();
    table.jsonb('profile');
    table.timestamp('consentedAt');
    table.text('language').notNullable().defaultTo('en');
    table.text('units').notNullable().defaultTo('metric');
    table.text('theme').notNullable().defaultTo('dark');
    table.integer('wearableRestHr');
    table.timestamp('createdAt').notNullable();
  });

  await db.schema.createTable('sessions', (table) => {
    table.text('tokenHash').primary();
    table.uuid('userId').notNullable().references('users.id').onDelete('cascade').index();
    table.timestamp('createdAt').notNullable();
  });

  await db.schema.createTable('signInCodes', (table) => {
    table.text('addressHash').primary();
    table.text('codeHash').notNullable();
    table.integer('wrongTries').notNullable();
    table.timestamp('expiresAt').notNullable().index();
  });

  // The layout that rate-limiter-flexible expects.
  await db.schema.createTable('rateLimits', (table) => {
    table.string('key').primary();
    table.integer('points').notNullable().defaultTo(0);
    table.bigInteger('expire');
  });
}

export async function down(db) {
  for (const table of ['rateLimits', 'signInCodes', 'sessions', 'users']) {
    await db.schema.dropTable(table);
  }
}
