// The coach's thread. A question and its reply share the client id that makes a retry harmless.

export async function up(db) {
  await db.schema.createTable('messages', (table) => {
    table.uuid('id').primary().defaultTo(db.fn.uuid());
    table.uuid('userId').notNullable().references('users.id').onDelete('cascade');
    table.integer('position').notNullable();
    table.uuid('clientId').notNullable();
    table.text('role').notNullable();
    table.text('text').notNullable();
    table.jsonb('citations').notNullable().defaultTo('[]');
    table.text('warning');
    table.uuid('proposalId');
    table.timestamp('createdAt').notNullable();
    table.unique(['userId', 'position']);
    table.unique(['userId', 'clientId', 'role']);
  });
}

export async function down(db) {
  await db.schema.dropTable('messages');
}
