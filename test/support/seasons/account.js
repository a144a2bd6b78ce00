// An athlete's records in memory, asked and answered as the server does it, for fast simulation.
import { addDays, instantIn, wallClockIn } from '@passada/domain/calendar';
import { propose } from '@passada/domain/plan/proposal';
import { situationOf } from '@passada/domain/plan/situation';
import { THRESHOLDS } from '@passada/domain/plan/thresholds';
import { matchWeek, plannedWeightsOf, weekAt } from '@passada/domain/plan/weeks';
import { loadOf } from '@passada/domain/workouts/load';
import { zoneBasisFor, zonesFor } from '@passada/domain/zones';

const DEFAULTS = { birthDate: '1990-06-15', sport: 'run', daysPerWeek: 4, timeZone: 'UTC' };

export function createAccount(answers, firstDay, race = null) {
  const profile = { ...DEFAULTS, ...answers };
  const zones = zonesFor(zoneBasisFor(profile, firstDay));
  const workouts = [];
  let weeks = [];

  function recordsAt(instant) {
    const today = wallClockIn(profile.timeZone, instant).date;
    const from = addDays(today, -THRESHOLDS.history.daysRead);
    const recent = workouts.slice(workouts.findLastIndex(({ date }) => date < from) + 1);
    const firstWorkoutOn = workouts[0]?.date ?? null;
    return { profile, today, race, firstWorkoutOn, workouts: recent, weeks: weeks.slice(-7) };
  }

  function plannedWeightOf(workout) {
    const week = weekAt(weeks.slice(-2), workout.date);
    const weights = week && plannedWeightsOf(matchWeek(week, workouts.slice(-4), workout.date));
    return new Map(weights).get(workout.id);
  }

  return {
    profile,
    zones,
    race,
    workouts,
    recordsAt,
    at: (date, time = '08:00') => instantIn(profile.timeZone, date, time),
    weekOn: (date) => weekAt(weeks, date),
    ask: (instant, request) => propose(situationOf(recordsAt(instant)), request),
    approve({ week }) {
      const others = weeks.filter(({ weekStart }) => weekStart !== week.weekStart);
      weeks = [...others, week].sort((a, b) => (a.weekStart < b.weekStart ? -1 : 1));
    },
    /** Workouts must be added oldest first. */
    add({ minutes, ...fields }) {
      const { date } = wallClockIn(profile.timeZone, fields.startAt);
      const workout = { id: workouts.length, date, durationS: Math.round(minutes * 60), ...fields };
      workouts.push(workout);
      const plannedWeight = workout.zoneSeconds ? null : plannedWeightOf(workout);
      return Object.assign(workout, loadOf({ ...workout, plannedWeight }, zones));
    },
  };
}
