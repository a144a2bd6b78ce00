// An athlete's records in memory, asked and answered as the server does it, for fast simulation.
import { addDays, instantIn, wallClockIn } from '@passada/domain/calendar';
import { EVIDENCE_DAYS, fitnessOf } from '@passada/domain/fitness';
import {
  matchWeek,
  planAfter,
  plannedWeightsOf,
  propose,
  raceOf,
  situationOf,
  storedWeek,
  THRESHOLDS,
  weekInForce,
  weekToReplanFor,
} from '@passada/domain/plan';
import { loadOf } from '@passada/domain/workouts/load';
import { zoneBasisFor, zonesFor } from '@passada/domain/zones';

const DEFAULTS = { birthDate: '1990-06-15', sport: 'run', daysPerWeek: 4, timeZone: 'UTC' };
const NOT_MEASURED = {
  distanceM: null,
  avgHr: null,
  ascentM: null,
  powerCurve: null,
  bestEfforts: [],
  review: null,
};

export function createAccount(answers, firstDay) {
  const profile = { ...DEFAULTS, ...answers };
  const zoneBasis = zoneBasisFor(profile, firstDay);
  const zones = zonesFor(zoneBasis);
  const [workouts, poorNights] = [[], []];
  let plan = { weeks: [], absences: [], race: null, pastRaces: [] };

  const since = (from) => workouts.slice(workouts.findLastIndex(({ date }) => date < from) + 1);

  function situationAt(instant) {
    const { date: today, time } = wallClockIn(profile.timeZone, instant);
    return situationOf({
      profile,
      today,
      time,
      plan,
      poorNights,
      firstWorkoutOn: workouts[0]?.date ?? null,
      workouts: since(addDays(today, -THRESHOLDS.history.daysRead)),
      fitness: fitnessOf({
        profile,
        zoneBasis,
        today,
        workouts: since(addDays(today, -EVIDENCE_DAYS)),
      }),
    });
  }

  function plannedWeightOf(workout) {
    const week = weekInForce(plan, workout.date);
    const weights = week && plannedWeightsOf(matchWeek(week, workouts.slice(-4), workout.date));
    return new Map(weights).get(workout.id);
  }

  return {
    profile,
    zones,
    workouts,
    poorNights,
    situationAt,
    at: (date, time = '08:00') => instantIn(profile.timeZone, date, time),
    weekOn: (date) => weekInForce(plan, date),
    ask: (instant, request) => propose(situationAt(instant), request),
    approve({ effects }) {
      const after = planAfter(plan, effects);
      plan = { ...after, weeks: after.weeks.slice(-7) };
      Object.assign(profile, effects.settings);
    },
    /** Gives the request that follows from it, if a week in force is reached. */
    setRace(instant, fields) {
      const known = situationAt(instant);
      if (known.current?.isRepeated)
        plan = planAfter(plan, { weeks: [storedWeek(plan, known.today)] });
      const over = plan.race && !known.race ? [plan.race] : [];
      plan = {
        ...plan,
        race: fields && raceOf(fields, known, workouts),
        pastRaces: [...plan.pastRaces, ...over],
      };
      const date = weekToReplanFor(situationAt(instant), known.race);
      return date && { kind: 'race', date };
    },
    /** Workouts must be added oldest first. */
    add({ minutes, ...fields }) {
      const { date } = wallClockIn(profile.timeZone, fields.startAt);
      const durationS = Math.round(minutes * 60);
      const workout = {
        ...NOT_MEASURED,
        id: workouts.length,
        date,
        durationS,
        elapsedS: durationS,
        ...fields,
      };
      workouts.push(workout);
      const planned = workout.zoneSeconds ? null : plannedWeightOf(workout);
      return Object.assign(
        workout,
        loadOf(
          { ...workout, plannedWeight: planned?.weight, isWeightFixed: planned?.isFixed },
          zones,
        ),
      );
    },
  };
}
