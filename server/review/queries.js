// Reads an athlete's stored reviews.

export const ownReviews = ({ db, athlete }) => db('reviews').where({ userId: athlete.id });

/** A Map of workout id to review (see domain/review/index.js), both local dates included. */
export async function readReviews(scope, fromDate, toDate) {
  const rows = await ownReviews(scope)
    .whereBetween('date', [fromDate, toDate])
    .select('workoutId', 'content');
  return new Map(rows.map(({ workoutId, content }) => [workoutId, content]));
}
