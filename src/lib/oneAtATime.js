// Keeps a task from overlapping itself. Calls made during a run share the one run that follows it.
import pLimit from 'p-limit';

export function oneAtATime(task) {
  const inTurn = pLimit(1);
  let waiting = null;

  function start() {
    waiting = null;
    return task();
  }

  return () => (waiting ??= inTurn(start));
}
