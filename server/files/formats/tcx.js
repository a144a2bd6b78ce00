// Reads a TCX file's activities, whose totals are the sums of their laps.
import { newActivity, newSample } from '@passada/domain/files/activity';
import { sum } from '@passada/domain/numbers';

import { numberIn, timeIn } from './xml.js';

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
  ['MaximumHeartRateBpm', 'maxHr'],
]);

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

export function tcxReader() {
  const found = [];
  let [activity, sample, isInMultisport] = [];

  const file = {
    creators: [],
    hasRoute: false,
    get activities() {
      return found.map(({ laps, ...stated }) =>
        newActivity({ ...stated, start: laps[0]?.start, totals: totalsOf(laps) }),
      );
    },
  };

  function open(name, attributes) {
    if (name === 'Trackpoint') sample = newSample();
    else if (name === 'Lap') activity?.laps.push({ start: timeIn(attributes.StartTime) });
    else if (name === 'Position') file.hasRoute = true;
    else if (name === 'MultiSportSession') isInMultisport = true;
    else if (name === 'Activity') {
      activity = { sportName: attributes.Sport, isLeg: isInMultisport, laps: [], samples: [] };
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
    else if (text && LAP_FIELDS.has(name) && activity?.laps.length) {
      activity.laps.at(-1)[LAP_FIELDS.get(name)] ??= numberIn(text);
    }
  }

  return { file, open, close };
}
