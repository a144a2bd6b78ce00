// Reads a GPX file's tracks as activities. The break between two segments is a pause.
import { newActivity, newSample } from '@passada/domain/files/activity';
import { sportNamed } from '@passada/domain/files/sport';

import { numberIn, timeIn } from './xml.js';

const SAMPLE_FIELDS = new Map([
  ['ele', 'alt'],
  ['hr', 'bpm'],
  ['heartrate', 'bpm'],
  ['cad', 'cadence'],
  ['cadence', 'cadence'],
  ['distance', 'distance'],
  ['power', 'power'],
  ['PowerInWatts', 'power'],
]);

/** A track's own totals, in the names and order of Garmin's TrackStatsExtension. */
export const TRACK_TOTALS = new Map([
  ['Distance', 'distanceM'],
  ['TimerTime', 'durationS'],
  ['Ascent', 'ascentM'],
  ['Calories', 'calories'],
  ['AvgHeartRate', 'avgHr'],
]);

const SPORT_IN_TITLE = /^(running|walking|hiking|cycling)\b/i;

const sampleAt = ({ lat, lon }) => newSample({ lat: numberIn(lat), lon: numberIn(lon) });

/** Loggers begin a new track whenever they lose the sky, so tracks of one sport are joined. */
function activitiesOf(tracks) {
  const activities = [];
  const firstNamed = tracks.find((track) => track.sportName)?.sportName;
  for (const { sportName = firstNamed, totals, segments } of tracks) {
    if (!segments.length) continue;
    const previous = activities.at(-1);
    const continues =
      previous && !totals.distanceM && sportNamed(previous.sportName) === sportNamed(sportName);
    if (!continues) activities.push(newActivity({ sportName, totals }));

    const { samples, pauses } = activities.at(-1);
    for (const segment of segments) {
      if (samples.length) pauses.push({ from: samples.at(-1).time, to: segment[0].time });
      for (const sample of segment) samples.push(sample);
    }
  }
  return activities;
}

export function gpxReader() {
  const tracks = [];
  let [track, segment, sample] = [];

  const file = {
    creators: [],
    hasRoute: false,
    get activities() {
      return activitiesOf(tracks);
    },
  };

  function open(name, attributes) {
    if (name === 'trkpt') sample = sampleAt(attributes);
    else if (name === 'trkseg') segment = null;
    else if (name === 'gpx') file.creators.push(attributes.creator);
    else if (name === 'trk') {
      [track, segment] = [{ totals: {}, segments: [] }, null];
      tracks.push(track);
    }
    file.hasRoute ||= name === 'trkpt' || name === 'rtept';
  }

  function closeInPoint(name, text) {
    if (name === 'time') sample.time ??= timeIn(text);
    else if (SAMPLE_FIELDS.has(name)) sample[SAMPLE_FIELDS.get(name)] = numberIn(text);
    else if (name === 'trkpt') {
      if (sample.time && !segment) track.segments.push((segment = []));
      if (sample.time) segment.push(sample);
      sample = null;
    }
  }

  function close(name, text, parent) {
    if (!track) return;
    if (sample) closeInPoint(name, text);
    else if (parent === 'TrackStatsExtension' && TRACK_TOTALS.has(name)) {
      track.totals[TRACK_TOTALS.get(name)] = numberIn(text);
    } else if (name === 'name') track.sportName ??= SPORT_IN_TITLE.exec(text)?.[0];
    else if (name === 'activity' || (name === 'type' && parent === 'trk')) {
      if (sportNamed(text)) track.sportName = text;
    }
  }

  return { file, open, close };
}
