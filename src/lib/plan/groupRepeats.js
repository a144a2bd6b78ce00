// Folds a session's steps into groups, as a coach writes them: 6 × (fast, easy).
import { isWork } from '@passada/domain/plan';

const isSame = (a, b) =>
  Boolean(b) && a.kind === b.kind && a.zone === b.zone && a.durationS === b.durationS;

/** How often the first `length` steps come in a row. The last round may do without its rest. */
function repeatsOf(steps, length) {
  const round = steps.slice(0, length);
  let covered = length;
  while (isSame(round[covered % length], steps[covered])) covered += 1;
  const times = Math.floor((covered + (isWork(round.at(-1)) ? 0 : 1)) / length);
  return {
    times,
    steps: round,
    endsOnWork: covered < times * length,
    covered: Math.min(covered, times * length),
  };
}

/** `[{ times, steps, endsOnWork }]`. With `endsOnWork`, the last step comes only between rounds. */
export function groupRepeats(steps) {
  if (!steps.length) return [];
  const lengths = isWork(steps[0]) ? steps.slice(1).map((_, at) => at + 2) : [];
  const { covered, ...group } = lengths
    .map((length) => repeatsOf(steps, length))
    .filter(({ times }) => times > 1)
    .reduce((most, next) => (next.covered > most.covered ? next : most), {
      times: 1,
      endsOnWork: false,
      steps: [steps[0]],
      covered: 1,
    });
  return [group, ...groupRepeats(steps.slice(covered))];
}
