// Makes one copy out of all that a workout has, with the athlete's corrections, ready to analyse.
import { normalCopy } from './copy.js';
import { byMetric, METRICS, SENSORS, speedOf } from './metrics.js';
import { sportOf, WHOLE_SHARE } from './ranking.js';
import { relayOf } from './relay.js';
import { elapsedAt } from './timeline.js';

const SPLICED_STREAMS = ['points', ...SENSORS.map(({ stream }) => stream)];
// A shorter silence is only slow sampling.
const GAP_S = 60;
// A few resting beats must not become the average heart rate of the run that followed.
const FALSE_START_S = 60;

const secondsFrom = ({ startAt }, instant) => (new Date(instant) - new Date(startAt)) / 1000;

const shiftedBy = (shiftS, spans) =>
  spans.map((span) => ({ ...span, from: span.from + shiftS, to: span.to + shiftS }));

const lastFor = (samples, seconds) =>
  samples.length > 0 && samples.at(-1).t - samples[0].t >= seconds;

/** A source that states only a duration ends too early, so it takes another's pauses. */
function withKnownPauses([lead, ...others]) {
  const isOnlyDuration =
    !lead.pauses.length && !lead.points.length && lead.elapsedS === lead.totals.durationS;
  const paused = others.find(
    ({ isWhole, figures, elapsedS }) =>
      isWhole && Math.abs(figures.durationS - lead.elapsedS) < (elapsedS - figures.durationS) / 2,
  );
  if (!isOnlyDuration || !paused) return [lead, ...others];
  const shiftS = secondsFrom(lead, paused.startAt);
  const pauses = shiftedBy(shiftS, paused.pauses).filter(({ from }) => from >= 0);
  return [{ ...lead, pauses, elapsedS: elapsedAt(lead.elapsedS, pauses) }, ...others];
}

/** A trimmed copy's totals no longer hold. With no samples of its distance, it keeps its pace. */
function cutAt(copy, trimmedAt) {
  const endS = trimmedAt === null ? Infinity : secondsFrom(copy, trimmedAt);
  if (endS <= 0 || endS >= copy.elapsedS) return copy;
  const share = endS / copy.elapsedS;
  const isSampled = METRICS.distanceM.streams.some((stream) => copy[stream].length);
  const totals = isSampled ? {} : { distanceM: share * (copy.totals.distanceM ?? 0) };
  return { ...copy, ...normalCopy({ ...copy, elapsedS: endS, totals }), isCut: true };
}

function onClockOf(lead, copy) {
  const shiftS = secondsFrom(lead, copy.startAt);
  if (!shiftS) return copy;
  const shifted = {
    ...copy,
    laps: shiftedBy(shiftS, copy.laps),
  };
  for (const stream of [...SPLICED_STREAMS, 'distance']) {
    shifted[stream] = copy[stream].map((sample) => ({ ...sample, t: sample.t + shiftS }));
  }
  return shifted;
}

/** No total or odometer holds for an outing that its copies have only in parts. */
function overWholeOuting([lead, ...others]) {
  const relay = relayOf(lead, others);
  if (relay === null) return [lead, ...others];
  const { durationS, ...clock } = relay;
  return [
    { ...onClockOf(clock, lead), ...clock, totals: {}, distance: [], figures: { durationS } },
    ...others.map((other) => ({ ...other, isWhole: false })),
  ];
}

/** The `own` samples, and the `others` wherever those are silent. */
function fillGaps(own, others, elapsedS) {
  if (!own.length) return others;
  let next = 0;
  const fillers = others.filter(({ t }) => {
    while (next < own.length && own[next].t <= t) next += 1;
    return (own[next]?.t ?? elapsedS) - (own[next - 1]?.t ?? 0) > GAP_S;
  });
  return fillers.length ? [...own, ...fillers].sort((a, b) => a.t - b.t) : own;
}

/** Whether a copy has a figure for all of itself. A phone on a treadmill has none for distance. */
function knows(copy, field) {
  const { figures, totals, elapsedS } = copy;
  if (!figures[field] || (field === 'distanceM' && speedOf(figures) === null)) return false;
  const isSampled = (stream) =>
    lastFor(copy[stream], WHOLE_SHARE * Math.min(figures.durationS, elapsedS));
  return (field in totals && !copy.isCut) || METRICS[field].streams.some(isSampled);
}

const giverOf = (field, whole) => whole.find((copy) => knows(copy, field)) ?? whole[0];

/** The total to state, or null to have it worked out from the samples. */
function totalOf(field, whole) {
  const giver = giverOf(field, whole);
  return giver === whole[0] || giver.isCut ? (giver.totals[field] ?? null) : giver.figures[field];
}

/** A guided recording's steps say more than a watch's own laps. */
function lapsAmong(copies) {
  const lists = copies.map(({ laps }) => laps);
  const guided = lists.find((laps) => laps.some(({ step }) => step !== null));
  return guided ?? lists.find((laps) => laps.length > 1) ?? lists[0];
}

/**
 * Takes copies as `rankCopies` gives them, each with the `normal` copy that it was analysed from.
 * The first gives the clock, whole ones give the totals it lacks, and any gives samples.
 */
export function combineCopies(ranked, edits) {
  const { chosenSport, chosenDistanceM, trimmedAt, ignoresHeartRate } = edits;
  const inEarnest = ranked
    .filter(({ isWhole, figures }) => isWhole || figures.durationS > FALSE_START_S)
    .map(({ normal, figures, isWhole }) => ({ ...normal, figures, isWhole }));
  const sent = overWholeOuting(withKnownPauses(inEarnest));
  const copies = sent.map((copy) => onClockOf(sent[0], cutAt(copy, trimmedAt)));
  const whole = copies.filter((copy) => copy.isWhole);
  const [lead] = whole;
  const spliced = (stream) =>
    copies.reduce((samples, copy) => fillGaps(samples, copy[stream], lead.elapsedS), []);

  const combined = normalCopy({
    ...lead,
    ...Object.fromEntries(SPLICED_STREAMS.map((stream) => [stream, spliced(stream)])),
    ...(ignoresHeartRate && { heartRate: [] }),
    // Two odometers can't be spliced, since each counts from its own start.
    distance: giverOf('distanceM', whole).distance,
    sport: sportOf(
      ranked.map(({ normal }) => normal),
      chosenSport,
    ),
    isIndoor: whole.some((copy) => copy.isIndoor),
    isVirtual: whole.some((copy) => copy.isVirtual),
    laps: lapsAmong(whole),
    totals: {
      ...byMetric((field) => totalOf(field, whole)),
      durationS: lead.totals.durationS,
      ...(chosenDistanceM !== null && { distanceM: chosenDistanceM }),
      ...(ignoresHeartRate && { avgHr: null, maxHr: null }),
    },
  });
  const durationS = Math.min(lead.figures.durationS, lead.elapsedS);
  return {
    ...combined,
    untrimmedS: lead.figures.durationS,
    isDistanceCorrected: chosenDistanceM !== null,
    // The track of a phone that died early is worth drawing, but doesn't measure the outing.
    isTrackPartial:
      !whole.some(({ points }) => points.length) && !lastFor(combined.points, durationS / 2),
  };
}
