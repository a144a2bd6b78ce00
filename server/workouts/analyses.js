// Finds each entry's analysis, and makes it only when none was made from the same things.
import { NO_CORRECTIONS } from '@passada/domain/workouts/edits';
import { overlapsAmong } from '@passada/domain/workouts/overlaps';
import { remainderOf } from '@passada/domain/workouts/remainder';

import { analyseStored } from './prepare.js';
import { readTimelines } from './queries.js';
import { column } from './rows.js';
import { withSamples } from './samples.js';

const recipeOf = (ranked, edits) =>
  JSON.stringify([
    column(ranked, 'digest'),
    ...Object.keys(NO_CORRECTIONS).map((name) => edits[name]),
  ]);

/** Maps each entry's id to its figures, less the minutes that another of them counts. */
async function countedOnce(scope, entries, unsaved) {
  const figures = new Map(entries.map((entry) => [entry.id, entry.figures]));
  const overlaps = overlapsAmong(entries);
  if (!overlaps.size) return figures;

  const saved = await readTimelines(scope, [...overlaps.keys()]);
  for (const [id, overlap] of overlaps) {
    const fresh = unsaved.find(({ workoutId }) => workoutId === id);
    const timeline = fresh ? JSON.parse(fresh.timeline) : saved.get(id).timeline;
    figures.set(id, remainderOf({ figures: figures.get(id), timeline }, overlap));
  }
  return figures;
}

/**
 * Takes `[{ id, ranked, edits }]` and the `incoming` copies, which were analysed as they came in.
 * Gives the `figures` that count for each entry by its id, and the analyses that are `unsaved`.
 */
export async function analysesFor(scope, entries, incoming) {
  const rows = await scope
    .db('workoutAnalyses')
    .whereRaw('workout_id = any(?)', [column(entries, 'id')])
    .select('workoutId', 'madeFrom', 'figures');
  const saved = new Map(rows.map((row) => [row.workoutId, row]));
  const ready = new Map(incoming.map((copy) => [recipeOf([copy], NO_CORRECTIONS), copy]));

  const unsaved = [];
  for (const { id: workoutId, ranked, edits } of entries) {
    const madeFrom = recipeOf(ranked, edits);
    if (saved.get(workoutId)?.madeFrom === madeFrom) continue;
    const { figures, detail, laps, timeline } =
      ready.get(madeFrom) ?? (await withSamples(scope, analyseStored, { ranked, edits }));
    unsaved.push({ workoutId, madeFrom, figures, detail, laps, timeline });
  }
  const latest = new Map([...rows, ...unsaved].map((row) => [row.workoutId, row.figures]));
  const analysed = entries.map((entry) => ({ ...entry, figures: latest.get(entry.id) }));
  return { figures: await countedOnce(scope, analysed, unsaved), unsaved };
}
