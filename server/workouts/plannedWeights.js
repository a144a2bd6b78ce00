// Prices the minutes that nothing measured as the sessions that they completed were planned.
import { loadOf } from '@passada/domain/workouts/load';

/**
 * `weights` maps a workout's id to its session's `{ weight, isFixed }`, or to null. The weight is
 * load a minute, and a fixed one holds whatever effort the athlete reports.
 */
export async function applyPlannedWeights({ db, athlete }, weights) {
  if (!weights.size) return;
  const own = () => db('workouts').where({ userId: athlete.id });
  for (const entry of await own().whereRaw('id = any(?)', [[...weights.keys()]])) {
    const { weight = null, isFixed = false } = weights.get(entry.id) ?? {};
    if (weight === entry.plannedWeight && isFixed === entry.isWeightFixed) continue;
    const planned = { plannedWeight: weight, isWeightFixed: isFixed };
    const { zones, thresholdPowerW } = entry.basis;
    const load = loadOf({ ...entry, ...planned, thresholdPowerW }, zones);
    await own()
      .where({ id: entry.id })
      .update({ ...planned, ...load });
  }
}
