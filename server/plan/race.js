// The athlete's race goal, and the outlook to it.
import { weekStartOf } from '@passada/domain/calendar';
import { outlookOf } from '@passada/domain/plan/outlook';
import { racePhase } from '@passada/domain/plan/race';
import { wordOutlook } from '@passada/domain/plan/wording';

import { change } from '../core/scope.js';
import { replan } from './listeners.js';
import { readRecords, readSituation, readState, saveState } from './queries.js';
import { voiceOf } from './view.js';

/** A race that is over stays stored, for the recovery week after it, but is no longer shown. */
export async function readRace(scope) {
  const records = await readRecords(scope);
  if (!(records.race?.date >= scope.today)) return { race: null, outlook: null };
  return { race: records.race, outlook: wordOutlook(outlookOf(records), voiceOf(scope)) };
}

/** `race` is null to clear the goal. */
export const saveRace = (outer, race) =>
  change(outer, async (scope) => {
    const before = (await readState(scope))?.race;
    await saveState(scope, { race });
    if (before?.date === race?.date && before?.distanceM === race?.distanceM) return;
    const situation = await readSituation(scope);
    const isNear = (one) => racePhase({ ...situation, race: one }, weekStartOf(scope.today));
    await replan(scope, situation, 'race', [before, race].some(isNear));
  });
