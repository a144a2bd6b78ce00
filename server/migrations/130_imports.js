// How far each recent import has got, under the id that the phone gave its file.

export const up = (db) =>
  db.schema.createTable('imports', (table) => {
    table.uuid('userId').notNullable().references('users.id').onDelete('cascade');
    table.uuid('id').notNullable();
    table.json('progress').notNullable();
    table.timestamp('updatedAt').notNullable().index();
    table.primary(['userId', 'id']);
  });

export const down = (db) => db.schema.dropTable('imports');
