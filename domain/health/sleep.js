// Joins segments of sleep into nights, each on the date of waking, and keeps naps apart.
import { HOUR_MS, MINUTE_MS, wallClockAtOffset } from '../calendar.js';
import { sum } from '../numbers.js';
import { bestOf, groupsOf, writerOf } from './groups.js';
import { minutesIn, STAGES, timelineOf } from './stages.js';

const JOIN_WITHIN_MS = 3 * HOUR_MS;
const NAP = { from: '09:00', underMin: 180, untimedUnderMin: 120 };

// A source with stages wins over one without, unless it missed over a third of the night.
const STAGED_WEIGHT = 1.5;

function segmentOf(reading) {
  const end = reading.at.getTime();
  const start = reading.startAt?.getTime() ?? end - reading.value * MINUTE_MS;
  const awakeMin = reading.startAt ? minutesIn(timelineOf([reading], start, end), 'awake') : 0;
  const value = Math.min(reading.value, (end - start) / MINUTE_MS - awakeMin);
  return { ...reading, start, end, value };
}

/** Runs of segments. Each segment's `share` is the part of it that no earlier one covers. */
function joined(segments) {
  const runs = [];
  let reached = -Infinity;
  for (const segment of segments.sort((a, b) => a.start - b.start || b.end - a.end)) {
    const { start, end } = segment;
    if (end <= reached) continue;
    if (start - reached >= JOIN_WITHIN_MS) runs.push([]);
    runs.at(-1).push({ ...segment, share: (end - Math.max(start, reached)) / (end - start) });
    reached = end;
  }
  return runs;
}

function stageTotals(run, timeline) {
  const given = (stage) => sum(run, ({ stages, share }) => (stages?.totals?.[stage] ?? 0) * share);
  return STAGES.map((stage) => ({
    stage,
    minutes: Math.round(minutesIn(timeline, stage) + given(stage)),
  })).filter(({ minutes }) => minutes > 0);
}

function sleepOf(run, segments) {
  const [first, last] = [run[0], run.at(-1)];
  const value = Math.round(sum(run, (segment) => segment.value * segment.share));
  const asleep = wallClockAtOffset(first.start, first.startOffsetMin ?? first.offsetMin);
  const awake = wallClockAtOffset(last.end, last.offsetMin);
  const isTimed = Boolean(first.startAt);
  // A run leaves out the segments spent wholly awake, which its timeline still shows.
  const inside = segments.filter(({ start, end }) => start < last.end && end > first.start);
  const timeline = isTimed ? timelineOf(inside, first.start, last.end) : [];
  const isByDay = asleep.date === awake.date && asleep.time >= NAP.from;

  return {
    ...last,
    value,
    night: {
      isNap: isByDay && value < (isTimed ? NAP.underMin : NAP.untimedUnderMin),
      bedtime: isTimed ? asleep.time : null,
      wakeTime: isTimed ? awake.time : null,
      lengthMin: Math.ceil((last.end - first.start) / MINUTE_MS),
      stages: stageTotals(run, timeline),
      timeline,
    },
  };
}

function sleepsOf(readings) {
  const segments = readings.map(segmentOf);
  return joined(segments.filter(({ value }) => value > 0)).map((run) => sleepOf(run, segments));
}

/** On a day with only naps, the longest stands for the night. */
function nightAmong(sleeps) {
  const nights = sleeps.filter(({ night }) => !night.isNap);
  const main = bestOf(
    nights.length ? nights : sleeps,
    ({ value, night }) => value * (night.stages.length > 2 ? STAGED_WEIGHT : 1),
  );
  const naps = sleeps.filter((sleep) => sleep !== main && writerOf(sleep) === writerOf(main));
  return { ...main, night: { ...main.night, napMin: sum(naps, (nap) => nap.value) } };
}

/** One night for each date, from one source. Its `value` is the minutes asleep. */
export function nightsOf(readings) {
  const sleeps = groupsOf(readings, writerOf)
    .flatMap(sleepsOf)
    .filter(({ value }) => value > 0);
  return groupsOf(sleeps, (sleep) => sleep.date).map(nightAmong);
}
