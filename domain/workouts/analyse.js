// Works out one copy's figures, route, splits, laps and curves. It needs nothing about the athlete.
import { sum } from '../numbers.js';
import { analyseTrack } from '../track/analyseTrack.js';
import { bestEffortsOf } from './bestEfforts.js';
import { measureDistance } from './distance.js';
import { lapsOf } from './laps.js';
import { byMetric, bySensor } from './metrics.js';
import { analysePower } from './power.js';
import { timelineOf } from './resample.js';
import { routeOf } from './route.js';
import { averageOf, maxHeartRateOf, secondsByValue } from './sensors.js';
import { seriesOf } from './series.js';
import { activeSpansOf, breaksAmong } from './spans.js';
import { splitsOf } from './splits.js';
import { sensorReadings, traceOf } from './timeline.js';
import { drivenFrom } from './vehicles.js';

const NO_TRACK = { path: [], ascentM: null };

const whole = (value) => (value === null ? null : Math.round(value));

/** An analysis is `{ figures, detail, laps, timeline }`. Missing data is null. */
export function analysisOf(copy) {
  const { sport, points, pauses, isIndoor, isVirtual } = copy;
  const stated = byMetric((field) => copy.totals[field] ?? null);
  const activeS = copy.elapsedS - sum(pauses, ({ from, to }) => to - from);
  const durationS = stated.durationS ?? activeS;

  const drawn = analyseTrack({ sport, points, pauses });
  const track = copy.isTrackPartial ? NO_TRACK : drawn;
  const { distanceM, progress } = measureDistance(copy, track.path, durationS);
  const traces = {
    progress,
    altitude: traceOf(track.path, 'alt', pauses),
    ...bySensor(({ stream, field }) =>
      sensorReadings(traceOf(copy[stream], field, pauses), activeS),
    ),
  };
  const { weightedPowerW, powerCurve, wattSeconds } = analysePower(copy, traces.power);
  const drivenFromS = drivenFrom(copy, progress);
  const timeline = timelineOf(traces, activeS);
  const measured = {
    ...stated,
    ...bySensor(({ mean, stream }) => averageOf(stated[mean], traces[stream], durationS), 'mean'),
    durationS,
    distanceM,
    weightedPowerW,
    ascentM: stated.ascentM || (track.ascentM ?? stated.ascentM),
    maxHr: maxHeartRateOf(stated, traces.heartRate, durationS),
  };

  return {
    figures: {
      ...byMetric((field) => whole(measured[field])),
      isIndoor,
      isVirtual,
      powerCurve,
      bestEfforts: bestEffortsOf(copy, { distanceM, durationS, progress, drivenFromS }),
      bpmSeconds: secondsByValue(traces.heartRate),
      hasSamples: timeline !== null,
      activeSpans: activeSpansOf(copy),
    },
    detail: {
      route: routeOf(drawn.path),
      splits: progress.values.some(Boolean) ? splitsOf(traces) : null,
      series: seriesOf(traces, activeS),
      wattSeconds,
      drivenFromS,
      untrimmedS: copy.untrimmedS ?? null,
    },
    laps: lapsOf(copy, traces),
    timeline,
  };
}

/** A normal copy with its analysis in place of its samples, and its times as Dates. */
export function analyseCopy(copy) {
  const { source, externalId, origin, sport, utcOffsetMin, isLeg } = copy;
  const startAt = new Date(copy.startAt);
  return {
    source,
    externalId,
    origin,
    sport,
    utcOffsetMin,
    isLeg,
    startAt,
    endAt: new Date(startAt.getTime() + copy.elapsedS * 1000),
    breaks: breaksAmong(copy.pauses),
    ...analysisOf(copy),
  };
}
