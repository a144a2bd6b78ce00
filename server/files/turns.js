// Files are read one at a time, since a large one can fill a thread's memory. Athletes alternate,
// so nobody waits behind another's whole archive, and recordings always have a thread left.

const lastInLine = new Map();

function afterThoseIn(line, work) {
  const result = Promise.resolve(lastInLine.get(line)).then(work);
  const leave = () => lastInLine.get(line) === done && lastInLine.delete(line);
  const done = result.then(leave, leave);
  lastInLine.set(line, done);
  return result;
}

export const inTurn = (athleteId, work) =>
  afterThoseIn(athleteId, () => afterThoseIn('everyone', work));
