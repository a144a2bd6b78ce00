// The review in a workout's report.
import { milestonesOf } from '@passada/domain/review/milestones';
import { wordReview } from '@passada/domain/review/wording';
import { ENDURANCE_SPORTS } from '@passada/domain/sports';

import { readEarlier } from './earlier.js';
import { ownReviews } from './queries.js';

const readMilestones = async (scope, workout) =>
  ENDURANCE_SPORTS.includes(workout.sport) && !workout.excluded
    ? milestonesOf(workout, await readEarlier(scope, workout))
    : [];

/** The workout with its `review`, in the athlete's words. A deleted one has none. */
export async function withReview(scope, workout) {
  if (workout.deleted) return workout;
  const [stored, milestones] = await Promise.all([
    ownReviews(scope).where({ workoutId: workout.id }).first('session', 'content'),
    readMilestones(scope, workout),
  ]);
  if (!stored) return workout;
  const { content: review, session } = stored;
  return {
    ...workout,
    review: wordReview({ review, workout, session, milestones, today: scope.today }, scope),
  };
}
