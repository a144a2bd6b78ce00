// The five verdicts, and which of them follows from how the work went.

export const VERDICTS = ['asPlanned', 'harder', 'easier', 'partial', 'done'];

/** Three quarters, less what adding up fractions can lose. */
export const ENOUGH = 0.749;

/** Takes the shares of the planned work that were `on`, `above` and `below` their target. */
export function verdictOfShares({ on, above, below }) {
  if (on + above + below < ENOUGH) return 'partial';
  if (on >= ENOUGH) return 'asPlanned';
  return above >= below ? 'harder' : 'easier';
}

export const review = (verdict, findings = [], efforts = []) => ({ verdict, findings, efforts });

/** A finding about how long a workout was beside its session. */
export const lengthFinding = (code, { durationS }, { durationMin }) => ({
  code,
  doneS: durationS,
  plannedS: durationMin * 60,
});
