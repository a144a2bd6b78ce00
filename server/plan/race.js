// The athlete's race goal, and the outlook to it.
import { addDays } from '@passada/domain/calendar';
import {
  isRace,
  predictionOf,
  raceOf,
  racePlanOf,
  racesOf,
  sessionsOf,
  storedWeek,
  THRESHOLDS,
  weeksBehind,
  wordOutlook,
} from '@passada/domain/plan';

import { change } from '../core/scope.js';
import { inWorkerFor } from '../core/workers.js';
import { workoutsBetween } from '../workouts/queries.js';
import { choicesOf, proposeChoices } from './choices.js';
import { refreshProposals } from './pending.js';
import { readSituation, readState } from './queries.js';
import { keepSchedule } from './schedule.js';
import { wordsOf } from './view.js';
import { activateWeek, saveState } from './writes.js';

const TASKS = new URL('./tasks.js', import.meta.url);
const NO_RACE = { race: null, outlook: null, prediction: null, racePlan: null };

const halfYearTo = (scope, date) =>
  workoutsBetween(scope, addDays(date, -THRESHOLDS.race.firstLookBackDays), date);

/** Past races and the one to come, oldest first. */
export const readRaces = async (scope) => racesOf(await readState(scope));

export async function readRace(scope) {
  const situation = await readSituation(scope);
  const { race } = situation;
  if (race === null) return NO_RACE;
  const goal = { race, prediction: predictionOf(situation) };
  const weeksAhead = await inWorkerFor(scope.athlete.id, TASKS, 'outlookOf', situation);
  const outlook = wordOutlook(weeksAhead, goal, wordsOf(scope, situation));
  const isRead = race.setOn > addDays(scope.today, 7 - THRESHOLDS.history.daysRead);
  const workouts = isRead ? situation.workouts : await halfYearTo(scope, scope.today);
  return {
    ...goal,
    outlook: { ...outlook, pastWeeks: weeksBehind(situation, workouts) },
    racePlan: racePlanOf(race, situation, scope.athlete.units),
  };
}

const settled = async (scope, situation, fields) =>
  raceOf(fields, situation, await halfYearTo(scope, fields.setOn ?? scope.today));

export async function settleRaceAgain(scope, race) {
  await saveState(scope, { race: await settled(scope, await readSituation(scope), race) });
}

/** `fields` is null to clear the goal. A race that is over is kept, for its recovery and its result. */
export const saveRace = (outer, fields) =>
  change(outer, async (scope) => {
    const known = await readSituation(scope);
    const { plan, current } = known;
    const isRun = sessionsOf(current?.days ?? [], isRace).some(
      ({ done }) => done?.date === plan.race?.date && done,
    );
    const previous = isRun ? null : known.race;
    // A week that only repeats follows the race, so it is stored as it stands until the athlete approves.
    if (current?.isRepeated) await activateWeek(scope, storedWeek(plan, scope.today));

    // The same distance on another day is still the same season.
    const setOn =
      previous !== null && previous.distanceM === fields?.distanceM ? previous.setOn : scope.today;
    const over =
      plan.race !== null && previous === null && plan.race.date !== fields?.date ? [plan.race] : [];
    await saveState(scope, {
      race: fields && (await settled(scope, known, { ...fields, setOn })),
      pastRaces: [...plan.pastRaces, ...over],
    });

    const situation = await readSituation(scope);
    await proposeChoices(scope, situation, choicesOf(known.profile, previous));
    await refreshProposals(scope, situation);
    await keepSchedule(scope, situation);
  });
