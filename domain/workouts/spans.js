// When a workout was under way. Spans are `[from, to]` in milliseconds, in order and apart.
import { sum } from '../numbers.js';

// A pause this long could hold another workout, as between two commutes in one file.
const BREAK_S = 600;

export const breaksAmong = (pauses) => pauses.filter(({ from, to }) => to - from >= BREAK_S);

function spansBetween(startMs, endMs, pauses) {
  const at = (seconds) => Math.min(Math.round(startMs + seconds * 1000), endMs);
  return [0, ...pauses.map(({ to }) => to)]
    .map((from, index) => [at(from), at(pauses[index]?.from ?? Infinity)])
    .filter(([from, to]) => from < to);
}

/** When a normal copy's clock was running. */
export function activeSpansOf({ startAt, elapsedS, pauses }) {
  const startMs = Date.parse(startAt);
  return spansBetween(startMs, Math.round(startMs + elapsedS * 1000), pauses);
}

/** The time that is in any of the `lists` of spans. */
export function unionOf(lists) {
  const union = [];
  for (const [from, to] of lists.flat().sort(([a], [b]) => a - b)) {
    const last = union.at(-1);
    if (last && last[1] >= from) last[1] = Math.max(last[1], to);
    else union.push([from, to]);
  }
  return union;
}

/** The time that is in both lists of spans. */
export function commonTo(some, others) {
  const common = [];
  for (let one = 0, other = 0; one < some.length && other < others.length;) {
    const from = Math.max(some[one][0], others[other][0]);
    const to = Math.min(some[one][1], others[other][1]);
    if (from < to) common.push([from, to]);
    if (some[one][1] === to) one += 1;
    else other += 1;
  }
  return common;
}

export const totalMs = (spans) => sum(spans, ([from, to]) => to - from);

/** An analysed copy from its start to its end, but for its breaks. */
const outingOf = ({ startAt, endAt, breaks }) =>
  spansBetween(startAt.getTime(), endAt.getTime(), breaks);

export const lengthMs = (copy) => totalMs(outingOf(copy));

export const sharedMs = (a, b) => totalMs(commonTo(outingOf(a), outingOf(b)));

/** How much of their time the `copies` repeat among themselves. */
export const repeatedMs = (copies) =>
  sum(copies, lengthMs) - totalMs(unionOf(copies.map(outingOf)));

/** The copy as far as `trimmedAt`, if that is a moment in it. */
export function endingAt(copy, trimmedAt) {
  if (trimmedAt === null || trimmedAt <= copy.startAt || trimmedAt >= copy.endAt) return copy;
  const cut = { ...copy, endAt: trimmedAt };
  const durationS = Math.min(copy.figures.durationS, lengthMs(cut) / 1000);
  return { ...cut, figures: { ...copy.figures, durationS } };
}
