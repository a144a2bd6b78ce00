// Health readings as their sources gave them, and the one value a day that is derived from them.

function addMeasure(table) {
  table.uuid('userId').notNullable().references('users.id').onDelete('cascade');
  table.text('kind').notNullable();
  table.date('date').notNullable();
  table.timestamp('at').notNullable();
  table.double('value').notNullable();
  table.double('value2');
  table.text('method');
  table.text('source').notNullable();
  table.text('origin');
}

export async function up(db) {
  await db.schema.createTable('readings', (table) => {
    table.uuid('id').primary();
    addMeasure(table);
    table.text('externalId').notNullable();
    table.smallint('offsetMin').notNullable();
    table.timestamp('startAt');
    table.smallint('startOffsetMin');
    table.jsonb('stages');
    table.index(['userId', 'kind', 'date']);
    table.index(['userId', 'externalId']);
  });

  await db.schema.createTable('readingDays', (table) => {
    table.uuid('id').notNullable();
    addMeasure(table);
    table.jsonb('night');
    table.primary(['userId', 'kind', 'date', 'id']);
  });
}

export async function down(db) {
  for (const table of ['readingDays', 'readings']) await db.schema.dropTable(table);
}
