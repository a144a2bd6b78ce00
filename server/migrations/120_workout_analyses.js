// An entry gets an analysis of its own, made from all its copies and the athlete's corrections.
// Copies lose their digest, which has `server/workouts/catchUp.js` derive their entries again.

// A trim used to shorten the phone's copy itself.
const KEEP_TRIMS = `
  update workouts set trimmed_at = copy.end_at
  from workout_copies as copy
  where copy.workout_id = workouts.id and copy.source = 'phone'
    and (copy.figures ->> 'durationS')::integer < copy.untrimmed_s`;

export async function up(db) {
  await db.schema.alterTable('workouts', (table) => {
    for (const flag of ['isIndoor', 'isVirtual', 'isRace', 'ignoresHeartRate', 'isWeightFixed']) {
      table.boolean(flag).notNullable().defaultTo(false);
    }
    table.integer('weightedPowerW');
    table.jsonb('powerCurve');
    table.integer('chosenDistanceM');
    table.timestamp('trimmedAt');
  });
  await db.raw(KEEP_TRIMS);

  await db.schema.alterTable('workoutCopies', (table) => {
    table.dropColumns('detail', 'untrimmedS');
    table.jsonb('breaks').defaultTo('[]');
  });
  await db('workoutCopies').update({ digest: null });
  await db.raw(`
    create index workout_copies_unprepared on workout_copies (user_id, start_at)
    where digest is null and not deleted`);

  await db.schema.createTable('workoutAnalyses', (table) => {
    table.uuid('workoutId').primary().references('workouts.id').onDelete('cascade');
    table.uuid('userId').notNullable().references('users.id').onDelete('cascade').index();
    // Names the copies and corrections behind it, so that it is made again only when they change.
    table.text('madeFrom').notNullable();
    table.json('figures').notNullable();
    table.json('detail').notNullable();
    table.json('laps').notNullable();
    table.json('timeline').notNullable();
  });
  // Compressing these would take longer than all the rest of storing a workout.
  await db.raw(`
    alter table workout_analyses
      alter detail set storage external, alter timeline set storage external`);
}

export function down() {
  throw new Error('Entries that were derived again can’t be merged back. Restore a backup.');
}
