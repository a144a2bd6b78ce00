// The current speed: the average since the athlete last changed pace.

// Over a shorter time, ordinary GPS drift alone moves a runner's pace by 10 s/km.
const LONGEST_STRETCH_S = 180;
const SHORTEST_STRETCH_S = 3;

const speedBetween = (from, to) => (to.distanceM - from.distanceM) / (to.t - from.t);

function startOfLongestStretch(path) {
  const earliestT = path.at(-1).t - LONGEST_STRETCH_S;
  let start = path.length - 1;
  while (!path[start].startsSegment && path[start].t > earliestT) start -= 1;
  return start;
}

/** The index of the point furthest from an even pace since `start`, if drift cannot explain it. */
function findChangeOfPace(path, start, driftM) {
  const from = path[start];
  const speedMps = speedBetween(from, path.at(-1));
  let change = null;
  let widestM = driftM;
  for (let index = start + 1; index < path.length - 1; index += 1) {
    const { t, distanceM } = path[index];
    const gapM = Math.abs(distanceM - from.distanceM - speedMps * (t - from.t));
    if (gapM > widestM) {
      change = index;
      widestM = gapM;
    }
  }
  return change;
}

function speedSinceLastChange(path, start, driftM) {
  const change = findChangeOfPace(path, start, driftM);
  if (change === null) return speedBetween(path[start], path.at(-1));
  return speedSinceLastChange(path, change, driftM);
}

/** Being more than `driftM` ahead of or behind an even pace is a change of pace. */
export function currentSpeedMps(path, driftM) {
  const start = startOfLongestStretch(path);
  if (path.at(-1).t - path[start].t < SHORTEST_STRETCH_S) return null;
  return speedSinceLastChange(path, start, driftM);
}
