// Keeps a task from overlapping itself. Calls made during a run share the one run that follows it.

export function oneAtATime(task) {
  let last = Promise.resolve();
  let waiting = null;

  function start() {
    waiting = null;
    return task();
  }

  return () => (waiting ??= last = last.then(start, start));
}
