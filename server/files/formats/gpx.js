// Reads a GPX file's tracks as activities. The break between two segments is a pause.
import { newActivity, newSample } from '@passada/domain/files/activity';
import { sportsNamedIn } from '@passada/domain/files/sport';

import { numberIn, offsetIn, timeIn } from './xml.js';

// GPX has no sensors of its own, so each maker names them as it likes.
const SAMPLE_FIELDS = Object.entries({
  alt: /^ele$/,
  bpm: /^(hrm?|heart[_-]?(rate|beat)?|pulse?|bpm)[_-]?(rate|bpm|value)?$/i,
  cadence: /^(cad|(run|bike)?[_-]?cadence|rpm)$/i,
  distance: /^distance$/i,
  power: /^(power(InWatts)?|watts?)$/i,
});

const fieldNamed = (name) => SAMPLE_FIELDS.find(([, pattern]) => pattern.test(name))?.[0] ?? null;

/** A track's own totals, in the names and order of Garmin's TrackStatsExtension. */
export const TRACK_TOTALS = new Map([
  ['Distance', 'distanceM'],
  ['TimerTime', 'durationS'],
  ['Ascent', 'ascentM'],
  ['Calories', 'calories'],
  ['AvgHeartRate', 'avgHr'],
]);

const sampleAt = ({ lat, lon }) => newSample({ lat: numberIn(lat), lon: numberIn(lon) });

const sportOf = ({ type, title }) => sportsNamedIn(type)[0] ?? sportsNamedIn(title)[0] ?? null;

/** Loggers begin a new track whenever they lose the sky, so tracks of one sport are joined. */
function activitiesOf(tracks) {
  const activities = [];
  const firstNamed = tracks.find((track) => sportOf(track) !== null);
  for (const track of tracks) {
    const { totals, segments, utcOffsetMin } = track;
    if (segments.length === 0) continue;
    const { type, title } = sportOf(track) === null ? (firstNamed ?? track) : track;
    const previous = activities.at(-1);
    const continues =
      previous && !totals.distanceM && sportOf(previous) === sportOf({ type, title });
    if (!continues) activities.push(newActivity({ type, title, totals, utcOffsetMin }));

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

  function readSensor(name, text) {
    const field = text ? fieldNamed(name) : null;
    if (field !== null) sample[field] = numberIn(text);
  }

  function open(name, attributes) {
    if (name === 'trkpt') sample = sampleAt(attributes);
    else if (sample) readSensor(name, attributes.value ?? attributes.bpm);
    else if (name === 'trkseg') segment = null;
    else if (name === 'gpx') file.creators.push(attributes.creator);
    else if (name === 'trk') {
      [track, segment] = [{ totals: {}, segments: [] }, null];
      tracks.push(track);
    }
    file.hasRoute ||= name === 'trkpt' || name === 'rtept';
  }

  function closeInPoint(name, text, parent) {
    if (name === 'trkpt') {
      if (sample.time && !segment) track.segments.push((segment = []));
      if (sample.time) segment.push(sample);
      sample = null;
    } else if (name === 'time') {
      sample.time ??= timeIn(text);
      if (track.segments.length === 0) track.utcOffsetMin ??= offsetIn(text);
    } else readSensor(name.toLowerCase() === 'value' ? parent : name, text);
  }

  function close(name, text, parent) {
    if (!track) return;
    if (sample) closeInPoint(name, text, parent);
    else if (parent === 'TrackStatsExtension' && TRACK_TOTALS.has(name)) {
      track.totals[TRACK_TOTALS.get(name)] = numberIn(text);
    } else if (name === 'name') track.title ??= text;
    else if (name === 'activity' || (name === 'type' && parent === 'trk')) {
      if (sportsNamedIn(track.type).length === 0) track.type = text;
    }
  }

  return { file, open, close };
}
