// Joins the parts of an outing that no one device has whole, as when a watch was started late and
// the phone died early.
import { metresBetween } from '../track/geometry.js';
import { WHOLE_SHARE } from './ranking.js';
import { activeSpansOf, commonTo, totalMs, unionOf } from './spans.js';

const SAME_PLACE_M = 200;

const startOf = ({ startAt }) => Date.parse(startAt);
const endOf = (copy) => startOf(copy) + 1000 * copy.elapsedS;

function placeAt(copy, ms) {
  const atS = (ms - startOf(copy)) / 1000;
  return copy.points.find(({ t }) => t >= atS) ?? null;
}

/** A copy whose clock is wrong also sticks out, but its track is elsewhere at the same time. */
function travelledTogether(a, b) {
  const [from, to] = [Math.max(startOf(a), startOf(b)), Math.min(endOf(a), endOf(b))];
  return [0.25, 0.5, 0.75].every((share) => {
    const places = [a, b].map((copy) => placeAt(copy, from + share * (to - from)));
    return !places.includes(null) && metresBetween(...places) <= SAME_PLACE_M;
  });
}

/**
 * Takes normal copies. Gives the `{ startAt, elapsedS, pauses, durationS }` of the whole outing, or
 * null if the `lead` covers it.
 */
export function relayOf(lead, others) {
  const outside = [
    [-Infinity, startOf(lead)],
    [endOf(lead), Infinity],
  ];
  const own = activeSpansOf(lead);
  const added = others
    .filter((other) => other.sport === lead.sport && travelledTogether(lead, other))
    .map((other) => commonTo(activeSpansOf(other), outside));
  const spans = unionOf([own, ...added]);
  if (totalMs(own) >= WHOLE_SHARE * totalMs(spans)) return null;

  const [[startMs]] = spans;
  const secondsTo = (ms) => (ms - startMs) / 1000;
  return {
    startAt: new Date(startMs).toISOString(),
    elapsedS: secondsTo(spans.at(-1)[1]),
    pauses: spans
      .slice(1)
      .map(([resumed], index) => ({ from: secondsTo(spans[index][1]), to: secondsTo(resumed) })),
    durationS: Math.round(totalMs(spans) / 1000),
  };
}
