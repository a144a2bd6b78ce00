// Replays a recorded training history against the planner, one week after another.
import { addDays, daysBetween } from '@passada/domain/calendar';
import { ENDURANCE_SPORTS } from '@passada/domain/sports';

import { total } from './facts.js';
import { liveSeason } from './season.js';

const LEAD_IN_DAYS = 28;

/** The sports that a person could fairly choose: any that they did at least five times. */
export function likelySports(workouts) {
  const timesDone = (sport) => total(workouts, (workout) => Number(workout.sport === sport));
  const sports = ENDURANCE_SPORTS.filter((sport) => timesDone(sport) >= 5);
  return sports.includes('run') && sports.includes('cycle') ? [...sports, 'duathlon'] : sports;
}

/** The person signs up four weeks into their history, and then trains as they really did. */
export function replayHistory(workouts, profile) {
  const byDate = new Map();
  for (const { sport, startAt, durationS, avgHr } of workouts.filter((one) => one.durationS > 0)) {
    const date = startAt.slice(0, 10);
    const workout = { sport, avgHr, startAt: new Date(startAt), minutes: durationS / 60 };
    byDate.set(date, [...(byDate.get(date) ?? []), workout]);
  }
  const dates = [...byDate.keys()].sort();
  const firstDay = addDays(dates[0], LEAD_IN_DAYS);
  return liveSeason({
    profile,
    firstDay,
    weeks: Math.ceil(daysBetween(firstDay, dates.at(-1)) / 7),
    prepare: (account) =>
      dates
        .filter((date) => date < firstDay)
        .flatMap((date) => byDate.get(date))
        .forEach(account.add),
    workoutsOn: (date) => byDate.get(date) ?? [],
  });
}
