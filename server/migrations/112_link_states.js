// What Devices tells of a link.

export async function up(db) {
  await db.schema.alterTable('linkedAccounts', (table) => {
    table.timestamp('refusedSince');
    table.jsonb('unreadOn').notNullable().defaultTo('{}');
    table.boolean('hasData').notNullable().defaultTo(true);
  });
}

export const down = (db) =>
  db.schema.alterTable('linkedAccounts', (table) =>
    table.dropColumns('refusedSince', 'unreadOn', 'hasData'),
  );
