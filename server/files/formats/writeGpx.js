// Writes a workout as GPX 1.1, with its totals, so that it reads back with the same figures.
import { withOverlap } from '@passada/domain/workouts/remainder';

import { combineStored } from '../../workouts/prepare.js';
import { TRACK_TOTALS } from './gpx.js';

const TYPES = { run: 'running', walk: 'walking', cycle: 'cycling' };
const GARMIN_SCHEMAS = 'http://www.garmin.com/xmlschemas';
const FRESH_S = 5;

// Only numbers, times and our own words are written, so nothing needs escaping.
const element = (name, content) =>
  content || content === 0 ? `<${name}>${content}</${name}>` : '';

/** Gives the latest sample up to a time, unless it is stale. Ask for rising times only. */
function latestOf(samples) {
  let index = -1;
  return (t) => {
    while (index + 1 < samples.length && samples[index + 1].t <= t) index += 1;
    return index >= 0 && t - samples[index].t <= FRESH_S ? samples[index] : null;
  };
}

function pointWriter({ sport, startAt, heartRate, cadence, power }) {
  const sensors = [heartRate, cadence, power].map(latestOf);
  const startMs = Date.parse(startAt);
  const legs = sport === 'run' || sport === 'walk' ? 2 : 1;
  return ({ t, lat, lon, alt }) => {
    const [pulse, turns, watts] = sensors.map((sampleAt) => sampleAt(t));
    const body =
      element('gpxtpx:hr', pulse?.bpm) + element('gpxtpx:cad', Math.round(turns?.value / legs));
    const sensed =
      element('gpxtpx:TrackPointExtension', body) + element('gpxpx:PowerInWatts', watts?.value);
    const time = new Date(startMs + Math.round(t * 1000)).toISOString();
    const content = element('ele', alt) + element('time', time) + element('extensions', sensed);
    return `<trkpt lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}">${content}</trkpt>`;
  };
}

/** The fixes between one pause and the next. */
function segmentsOf({ points, pauses }) {
  const segments = Array.from({ length: pauses.length + 1 }, () => []);
  let next = 0;
  for (const point of points) {
    while (next < pauses.length && pauses[next].to <= point.t) next += 1;
    if (next === pauses.length || point.t <= pauses[next].from) segments[next].push(point);
  }
  return segments.filter((segment) => segment.length);
}

/** Takes the entry, and its `ranked` copies with their stored samples. */
export function writeGpx({ workout, ranked }) {
  const copy = combineStored({ ranked, edits: workout });
  const writePoint = pointWriter({ ...copy, sport: workout.sport });
  const calories = workout.areCaloriesEstimated ? null : workout.calories;
  // The file holds the whole track, so it can't state totals that leave a part out.
  const measured = workout.overlap ? withOverlap(workout) : { ...workout, calories };
  const totals = [...TRACK_TOTALS].map(([name, field]) =>
    element(`gpxtrkx:${name}`, measured[field]),
  );
  const segments = segmentsOf(copy).map((points) =>
    element('trkseg', points.map(writePoint).join('\n')),
  );

  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Passada" xmlns="http://www.topografix.com/GPX/1/1"
  xmlns:gpxtpx="${GARMIN_SCHEMAS}/TrackPointExtension/v1"
  xmlns:gpxpx="${GARMIN_SCHEMAS}/PowerExtension/v1"
  xmlns:gpxtrkx="${GARMIN_SCHEMAS}/TrackStatsExtension/v1">
<metadata><time>${copy.startAt}</time></metadata>
<trk>
<type>${TYPES[workout.sport] ?? workout.sport}</type>
<extensions>${element('gpxtrkx:TrackStatsExtension', totals.join(''))}</extensions>
${segments.join('\n')}
</trk>
</gpx>
`;
}
