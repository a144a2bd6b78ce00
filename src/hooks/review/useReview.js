// A workout's review: the server's, or until it is uploaded the same one made on the phone.
import { reviewOf } from '@passada/domain/review';
import { wordReview } from '@passada/domain/review/wording';
import { useMemo } from 'react';

import { usePlan } from '../plan/usePlan';
import { useText } from '../useText';
import { useToday } from '../useToday';

/** `workout` is a report, or undefined while it loads. Bests and firsts come with the upload. */
export function useReview(workout) {
  const words = useText();
  const today = useToday();
  const week = usePlan().data?.week;

  return useMemo(() => {
    if (!workout || !('timeline' in workout)) return workout?.review ?? null;
    const sessions = (week?.days ?? []).flatMap((day) =>
      day.sessions.map((one) => ({ ...one, date: day.date })),
    );
    const session = sessions.find((one) => one.completedWorkoutId === workout.id) ?? null;
    const review = reviewOf({ workout, session, zones: workout.basis.zones });
    return wordReview({ review, workout, session, today }, words);
  }, [workout, week, today, words]);
}
