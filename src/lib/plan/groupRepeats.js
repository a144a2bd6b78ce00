// Folds a session's steps into `{ times, steps }` groups, as a coach writes them: 6 × (fast, easy).

const isSame = (a, b) =>
  Boolean(b) && a.name === b.name && a.zone === b.zone && a.durationS === b.durationS;

export function groupRepeats(steps) {
  const groups = [];
  for (let start = 0; start < steps.length;) {
    const pair = steps.slice(start, start + 2);
    let times = 1;
    while (pair.every((step, place) => isSame(step, steps[start + 2 * times + place]))) times += 1;
    const group = { times, steps: times > 1 ? pair : [pair[0]] };
    groups.push(group);
    start += times * group.steps.length;
  }
  return groups;
}
