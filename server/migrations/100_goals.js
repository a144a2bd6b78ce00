// Gives every profile the goal and its answers as null, so that no reader meets a missing field.

const FIELDS = [
  'goal',
  'recentRace',
  'recentWeeklyM',
  'hardSessionsPerWeek',
  'thresholdPowerW',
  'dayLimitsMin',
  'hasRecentInjury',
  'hasCondition',
];

export async function up(db) {
  const unanswered = JSON.stringify(Object.fromEntries(FIELDS.map((field) => [field, null])));
  await db('users')
    .whereNotNull('profile')
    .update({ profile: db.raw('?::jsonb || profile', [unanswered]) });
}

export async function down(db) {
  await db('users').update({ profile: db.raw('profile - ?::text[]', [FIELDS]) });
}
