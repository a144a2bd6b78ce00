// Named waiting lines within this process.

const lastInLine = new Map();

/** Runs `work` once everything that joined this line before it has ended. */
export function afterThoseIn(line, work) {
  const result = Promise.resolve(lastInLine.get(line)).then(work);
  const leave = () => lastInLine.get(line) === done && lastInLine.delete(line);
  const done = result.then(leave, leave);
  lastInLine.set(line, done);
  return result;
}
