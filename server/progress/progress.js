// Gathers an athlete's progress over a period of whole weeks.
import { addDays, weekStartOf } from '@passada/domain/calendar';
import { easyPaces } from '@passada/domain/progress/easyPace';
import { LEAD_IN_WEEKS, loadOverWeeks } from '@passada/domain/progress/load';
import {
  groupByWeek,
  periodStart,
  summariseWeek,
  timeInZones,
} from '@passada/domain/progress/weeks';

import { completionByWeek, readLoad } from '../plan/view.js';
import { workoutsBetween } from '../workouts/queries.js';
import { readBests } from './bests.js';

export async function readProgress(scope, weekCount) {
  const { today, athlete } = scope;
  const start = periodStart(today, weekCount);
  const leadInStart = addDays(start, -7 * LEAD_IN_WEEKS);
  const [workouts, load, completion, bests] = await Promise.all([
    workoutsBetween(scope, leadInStart, addDays(weekStartOf(today), 6)),
    readLoad(scope),
    completionByWeek(scope, start, today),
    readBests(scope),
  ]);

  const counted = workouts.filter((workout) => !workout.excluded);
  const withLeadIn = groupByWeek(counted, leadInStart, LEAD_IN_WEEKS + weekCount);
  const weeks = withLeadIn.slice(LEAD_IN_WEEKS);
  return {
    weeks: weeks.map(summariseWeek),
    load: loadOverWeeks(withLeadIn, load),
    zoneSeconds: timeInZones(weeks.flatMap((week) => week.workouts)),
    completion,
    easyPaces: easyPaces(weeks, athlete.zones),
    bests,
  };
}
