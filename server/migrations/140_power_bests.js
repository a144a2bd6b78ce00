// A cyclist's best power is held over a time, where a runner's best time is over a distance.

export const up = (db) =>
  db.schema.alterTable('personalBests', (table) => table.integer('durationS'));

export async function down(db) {
  await db('personalBests').whereNotNull('durationS').delete();
  await db.schema.alterTable('personalBests', (table) => table.dropColumn('durationS'));
}
