// What came before a workout in its sport, as `milestonesOf` takes it.
import { FEWEST_EARLIER } from '@passada/domain/review/milestones';

const BEFORE = `from workouts
  where user_id = :userId and sport = :sport and start_at < :startAt and not excluded`;

// A standing best needs no search. Any other time is soon matched, walking back from its day.
const MATCHED = `array(
  select (own ->> 'distanceM')::int from jsonb_array_elements(:bestEfforts::jsonb) as own
  where case when exists (
    select from personal_bests where user_id = :userId and workout_id = :id
      and kind = 'fastest' and distance_m = (own ->> 'distanceM')::int
  ) then false else (
    select true ${BEFORE} and exists (
      select from jsonb_array_elements(best_efforts) as theirs
      where theirs -> 'distanceM' = own -> 'distanceM' and theirs -> 'durationS' <= own -> 'durationS'
    ) order by start_at desc limit 1
  ) end)`;

const EARLIER = `select
  (select count(*) from (select ${BEFORE} order by start_at desc limit ${FEWEST_EARLIER}) as few),
  (select coalesce(max(distance_m), 0) ${BEFORE}) as farthest_m,
  ${MATCHED} as matched_m`;

export async function readEarlier({ db, athlete }, { id, sport, startAt, bestEfforts }) {
  const bindings = { id, sport, startAt, bestEfforts: JSON.stringify(bestEfforts) };
  return (await db.raw(EARLIER, { ...bindings, userId: athlete.id })).rows[0];
}
