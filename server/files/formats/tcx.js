// Reads a TCX file's activities, whose totals are the sums of their laps.
import { newActivity, newSample } from '@passada/domain/files/activity';
import { sum } from '@passada/domain/numbers';

import { numberIn, offsetIn, timeIn } from './xml.js';

// A number in a <Value> goes by the name of the element around it.
const SAMPLE_FIELDS = new Map([
  ['LatitudeDegrees', 'lat'],
  ['LongitudeDegrees', 'lon'],
  ['AltitudeMeters', 'alt'],
  ['DistanceMeters', 'distance'],
  ['HeartRateBpm', 'bpm'],
  ['Cadence', 'cadence'],
  ['RunCadence', 'cadence'],
  ['Watts', 'power'],
]);

const LAP_FIELDS = new Map([
  ['TotalTimeSeconds', 'durationS'],
  ['DistanceMeters', 'distanceM'],
  ['Calories', 'calories'],
  ['AverageHeartRateBpm', 'avgHr'],
  ['HeartRateBpm', 'avgHr'],
  ['MaximumHeartRateBpm', 'maxHr'],
]);

const AUTOMATIC_TRIGGERS = ['Distance', 'Time', 'Location'];

function totalsOf(laps) {
  const total = (field, some = laps) => sum(some, (lap) => lap[field] || 0);
  const withPulse = laps.filter((lap) => lap.avgHr);
  return {
    durationS: total('durationS'),
    distanceM: total('distanceM'),
    calories: total('calories'),
    avgHr: sum(withPulse, (lap) => lap.avgHr * lap.durationS) / total('durationS', withPulse),
    maxHr: laps.reduce((highest, lap) => Math.max(highest, lap.maxHr || 0), 0),
  };
}

function activityOf({ laps, ...stated }) {
  // The steps of a structured workout end on time or distance too, and only their rests show it.
  const hasRests = laps.some((lap) => lap.intensity === 'Resting');
  const isAutomatic = (lap) => !hasRests && AUTOMATIC_TRIGGERS.includes(lap.trigger);
  return newActivity({
    ...stated,
    start: laps[0]?.start,
    utcOffsetMin: laps[0]?.utcOffsetMin,
    totals: totalsOf(laps),
    laps: laps.map((lap) => ({ ...lap, isAutomatic: isAutomatic(lap) })),
  });
}

const lapAt = ({ StartTime }) => ({ start: timeIn(StartTime), utcOffsetMin: offsetIn(StartTime) });

function closeInLap(lap, name, text) {
  if (name === 'TriggerMethod') lap.trigger = text;
  else if (name === 'Intensity') lap.intensity = text;
  else if (LAP_FIELDS.has(name)) lap[LAP_FIELDS.get(name)] ??= numberIn(text);
}

export function tcxReader() {
  const found = [];
  let [activity, sample, isInMultisport] = [];

  const file = {
    creators: [],
    hasRoute: false,
    get activities() {
      return found.map(activityOf);
    },
  };

  function open(name, attributes) {
    if (name === 'Trackpoint') sample = newSample();
    else if (name === 'Lap') activity?.laps.push(lapAt(attributes));
    else if (name === 'Position') file.hasRoute = true;
    else if (name === 'MultiSportSession') isInMultisport = true;
    else if (name === 'Activity') {
      activity = {
        type: attributes.Sport,
        isLeg: isInMultisport,
        isTypeSure: isInMultisport,
        laps: [],
        samples: [],
      };
      found.push(activity);
    }
  }

  function closeInPoint(name, text) {
    if (name === 'Time') sample.time = timeIn(text);
    else if (text && SAMPLE_FIELDS.has(name)) sample[SAMPLE_FIELDS.get(name)] = numberIn(text);
    else if (name === 'Trackpoint') {
      activity?.samples.push(sample);
      sample = null;
    }
  }

  function close(element, text, parent) {
    const name = element === 'Value' ? parent : element;
    if (sample) closeInPoint(name, text);
    else if (name === 'Activity') activity = null;
    else if (name === 'MultiSportSession') isInMultisport = false;
    else if (name === 'Name' && ['Creator', 'Author'].includes(parent)) file.creators.push(text);
    else if (name === 'Notes' && activity) activity.title ||= text;
    else if (text && activity?.laps.length) closeInLap(activity.laps.at(-1), name, text);
  }

  return { file, open, close };
}
