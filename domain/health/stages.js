// Sleep stages, which a source gives either as a timeline or as minutes in each stage.
import { MINUTE_MS } from '../calendar.js';
import { roundTo, sum } from '../numbers.js';

/** From the top of a sleep chart to its bottom. 'asleep' is sleep of an unknown depth. */
export const STAGES = ['awake', 'rem', 'light', 'deep', 'asleep'];

const MAX_SPANS = 3000;
const MAX_STAGE_MIN = 1440;

const msOf = (text) => (typeof text === 'string' ? Date.parse(text) : NaN);

function readTimeline(stages) {
  if (!stages.length || stages.length > MAX_SPANS) return null;
  const spans = stages
    .map((span) => ({ stage: span?.stage, from: msOf(span?.startAt), to: msOf(span?.endAt) }))
    .filter(({ stage, from, to }) => STAGES.includes(stage) && from < to);
  return spans.length ? { spans } : null;
}

function readTotals(stages) {
  const known = STAGES.map((stage) => [stage, stages?.[stage]]).filter(([, minutes]) => minutes);
  const areMinutes = known.every(
    ([, minutes]) => typeof minutes === 'number' && minutes > 0 && minutes <= MAX_STAGE_MIN,
  );
  return known.length && areMinutes ? { totals: Object.fromEntries(known) } : null;
}

/** `{ spans }` with times in milliseconds, `{ totals }` in minutes, or null for any other shape. */
export const readStages = (stages) =>
  Array.isArray(stages) ? readTimeline(stages) : readTotals(stages);

/** The segments' spans between two instants, without overlaps, in minutes from the first. */
export function timelineOf(segments, start, end) {
  const spans = segments.flatMap((segment) => segment.stages?.spans ?? []);
  const hasDepths = spans.some(({ stage }) => stage !== 'asleep' && stage !== 'awake');
  const minuteOf = (ms) => roundTo((ms - start) / MINUTE_MS, 1);

  const timeline = [];
  let reached = start;
  for (const span of spans.sort((a, b) => a.from - b.from)) {
    const [from, to] = [Math.max(span.from, reached), Math.min(span.to, end)];
    if (to <= from || (hasDepths && span.stage === 'asleep')) continue;
    const last = timeline.at(-1);
    if (from === reached && last?.stage === span.stage) last.to = minuteOf(to);
    else timeline.push({ stage: span.stage, from: minuteOf(from), to: minuteOf(to) });
    reached = to;
  }
  return timeline.length > MAX_SPANS ? [] : timeline;
}

export const minutesIn = (timeline, stage) =>
  sum(timeline, (span) => (span.stage === stage ? span.to - span.from : 0));
