// A strength step in words.

/** The key of a step's texts and figure. The warm-up and the cool-down have theirs too. */
export const movementOf = (step) => step.exercise ?? step.kind;

/** One set: "12 reps", "30 s". */
export const describeSet = ({ reps, workS }, { t, format }) =>
  reps
    ? t('strength.reps', { reps: format.count(reps) })
    : t('strength.seconds', { seconds: format.count(workS) });

/** The whole step: "3 × 12 reps each side", "2 min". */
export function describeDose(step, text) {
  const { t, format } = text;
  if (!step.exercise) return format.minutes(step.durationS / 60);
  return t(step.eachSide ? 'strength.doseEachSide' : 'strength.dose', {
    sets: format.count(step.sets),
    set: describeSet(step, text),
  });
}

/** What is said aloud as an interval begins. */
export function cueFor({ step, phase, side }, t) {
  const effort = step.reps ? 'count' : 'hold';
  const cue = t(`strength.cues.${phase === 'work' ? effort : phase}`, {
    name: t(`exercises.${movementOf(step)}.name`),
    reps: step.reps,
    seconds: step.workS,
  });
  return phase === 'work' && side ? `${t(`strength.sides.${side}`)}. ${cue}` : cue;
}
