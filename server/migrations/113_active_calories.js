// Suunto's calories, and some of Health Connect's, were active energy all along.
import { VENDORS } from '@passada/domain/devices/catalogue';

const markDays = (db) =>
  db('users')
    .whereIn('id', db('readings').where({ kind: 'caloriesOut', method: 'active' }).select('userId'))
    .update({ hasOutdatedDays: true });

export async function up(db) {
  await db('readings')
    .where({ kind: 'caloriesOut' })
    .whereRaw(`(source = ? or external_id like 'ActiveCaloriesBurned:%')`, [VENDORS.suunto])
    .update({ method: 'active' });
  await markDays(db);
}

export async function down(db) {
  await markDays(db);
  await db('readings').where({ method: 'active' }).update({ method: null });
}
