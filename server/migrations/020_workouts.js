// Each source's copy of a workout, and the one entry that is derived from those copies.

export async function up(db) {
  await db.schema.createTable('workouts', (table) => {
    table.uuid('id').primary();
    table.uuid('userId').notNullable().references('users.id').onDelete('cascade');

    // Derived from the copies.
    table.text('sport').notNullable();
    table.text('source').notNullable();
    table.specificType('sources', 'text[]').notNullable();
    table.text('origin');
    table.text('externalId').notNullable();
    table.timestamp('startAt').notNullable();
    table.integer('utcOffsetMin').notNullable();
    table.date('date').notNullable();
    table.integer('elapsedS').notNullable();
    table.integer('durationS').notNullable();
    table.integer('distanceM');
    table.integer('ascentM');
    table.integer('avgHr');
    table.integer('maxHr');
    table.specificType('zoneSeconds', 'integer[]');
    table.integer('avgPowerW');
    table.integer('cadence');
    table.integer('calories');
    table.boolean('areCaloriesEstimated').notNullable();
    table.double('load').notNullable();
    table.boolean('isLoadEstimated').notNullable();
    table.jsonb('bestEfforts').notNullable();

    // The zones, weight and clock of the day it arrived, so a new profile never rewrites it.
    table.jsonb('basis').notNullable();

    // Set by the athlete or by the plan.
    table.text('chosenSport');
    table.integer('effort');
    table.text('note');
    table.boolean('excluded').notNullable();
    table.jsonb('countsFor');
    table.double('plannedWeight');

    table.index(['userId', 'startAt', 'id']);
    table.index(['userId', 'date']);
  });

  await db.schema.createTable('workoutCopies', (table) => {
    table.uuid('id').primary().defaultTo(db.fn.uuid());
    table.bigIncrements('arrival', { primaryKey: false });
    table.uuid('userId').notNullable().references('users.id').onDelete('cascade');
    table.text('source').notNullable();
    table.text('externalId').notNullable();

    // A deleted copy keeps only the columns above, so that no retry brings it back.
    table.boolean('deleted').notNullable().defaultTo(false);
    table.uuid('workoutId').references('workouts.id').onDelete('set null').index();
    table.text('digest');
    table.text('origin');
    table.text('sport');
    table.timestamp('startAt');
    table.timestamp('endAt');
    table.integer('utcOffsetMin');
    table.boolean('isLeg');
    table.boolean('isReplaced');
    table.integer('untrimmedS');
    table.json('figures');
    table.json('detail');
    table.binary('samples');

    table.unique(['userId', 'source', 'externalId']);
    table.index(['userId', 'startAt']);
  });
  // Samples are deflated already, so PostgreSQL needn't try.
  await db.raw('alter table workout_copies alter samples set storage external');
}

export async function down(db) {
  await db.schema.dropTable('workoutCopies');
  await db.schema.dropTable('workouts');
}
