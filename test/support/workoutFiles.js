// Writes invented outings as the FIT, TCX and GPX files that devices would.
import { FitBaseType, FitEncoder, getFitSportId } from 'fit-file-parser';

import { inventOuting } from '../../dev/samples/outing.js';

const { Enum, Uint8, Uint16, Uint32, Sint32 } = FitBaseType;
const SIZES = { [Enum]: 1, [Uint8]: 1, [Uint16]: 2, [Uint32]: 4, [Sint32]: 4 };
const MESSAGES = { fileId: 0, sport: 12, session: 18, record: 20, event: 21, activity: 34 };
const FIT_SPORTS = { run: 'running', walk: 'walking', cycle: 'cycling' };

const FIT_MAKERS = { garmin: 1, strava: 265 };
const FIT_TYPES = { activity: 4, course: 6, weight: 9 };

/** An outing with its start. Takes the options of `inventOuting`. */
export function outingAt(startAt, { pauses = [], ...options } = {}) {
  const outing = inventOuting(options);
  const isMoving = ({ t }) => pauses.every(({ from, to }) => t <= from || t >= to);
  const samples = outing.points.map((point, index) => ({ ...point, ...outing.heartRate[index] }));
  const pausedS = pauses.reduce((total, { from, to }) => total + to - from, 0);
  return {
    ...outing,
    pauses,
    samples: samples.filter(isMoving),
    timerS: outing.endS - pausedS,
    distanceM: Math.round(outing.trueDistanceM),
    at: (t) => new Date(Date.parse(startAt) + t * 1000),
  };
}

/** One session for each leg. A field is `[number, type, value]`. */
export function fitFile(legs, { maker = 'garmin', type = 'activity', utcOffsetMin } = {}) {
  const encoder = new FitEncoder();
  function write(name, ...fields) {
    const given = fields.filter(([, , value]) => Number.isFinite(value));
    const encoded = given.map(([number, baseType, value]) => {
      return { number, baseType, size: SIZES[baseType], value: Math.round(value) };
    });
    encoder.writeMessage(MESSAGES[name], encoded, Object.keys(MESSAGES).indexOf(name));
  }

  write('fileId', [0, Enum, FIT_TYPES[type]], [1, Uint16, FIT_MAKERS[maker]]);
  for (const leg of legs) {
    const time = (t, number = 253) => [number, Uint32, FitEncoder.toFitTimestamp(leg.at(t))];
    const sport = getFitSportId(FIT_SPORTS[leg.sport] ?? leg.sport);
    write('sport', [0, Enum, sport]);
    for (const { t, lat, lon, alt, bpm, cadence } of leg.samples) {
      const place = [lat, lon].map((degrees, field) => [field, Sint32, (degrees * 2 ** 31) / 180]);
      const height = [2, Uint16, (alt + 500) * 5];
      write('record', time(t), ...place, height, [3, Uint8, bpm], [4, Uint8, cadence]);
    }
    for (const { from, to } of leg.pauses) {
      write('event', time(from), [0, Enum, 0], [1, Enum, 4]);
      write('event', time(to), [0, Enum, 0], [1, Enum, 0]);
    }
    const totals = [leg.endS * 1000, leg.timerS * 1000, leg.distanceM * 100];
    const stated = totals.map((total, index) => [7 + index, Uint32, total]);
    write('session', time(leg.endS), time(0, 2), [5, Enum, sport], ...stated);
    if (utcOffsetMin) write('activity', time(0), time(utcOffsetMin * 60, 5));
  }
  return Buffer.from(encoder.close());
}

const element = (name, content) => (content ? `<${name}>${content}</${name}>` : '');

export function gpxFile(outing, { creator = 'Test Watch', type } = {}) {
  const point = ({ t, lat, lon, alt, bpm }) => `
    ${outing.pauses.some(({ to }) => to === t) ? '</trkseg><trkseg>' : ''}
    <trkpt lat="${lat}" lon="${lon}">
      <ele>${alt}</ele>${element('time', outing.at(t)?.toISOString())}
      <extensions><ns3:TrackPointExtension>${element('ns3:hr', bpm)}</ns3:TrackPointExtension></extensions>
    </trkpt>`;
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="${creator}" xmlns="http://www.topografix.com/GPX/1/1"
  xmlns:ns3="http://www.garmin.com/xmlschemas/TrackPointExtension/v1">
  <trk>${element('type', type)}<trkseg>${outing.samples.map(point).join('')}</trkseg></trk>
</gpx>`;
}

export function tcxFile(outing) {
  const start = outing.at(0).toISOString();
  const point = ({ t, lat, lon, alt, bpm }) => `
    <Trackpoint>
      <Time>${outing.at(t).toISOString()}</Time>
      ${element('Position', element('LatitudeDegrees', lat) + element('LongitudeDegrees', lon))}
      ${element('AltitudeMeters', alt)}${element('HeartRateBpm', element('Value', bpm))}
    </Trackpoint>`;
  return `<?xml version="1.0" encoding="UTF-8"?>
<TrainingCenterDatabase xmlns="http://www.garmin.com/xmlschemas/TrainingCenterDatabase/v2">
  <Activities><Activity Sport="${outing.sport === 'cycle' ? 'Biking' : 'Running'}">
    <Id>${start}</Id>
    <Lap StartTime="${start}">
      <TotalTimeSeconds>${outing.timerS}</TotalTimeSeconds>
      <DistanceMeters>${outing.distanceM}</DistanceMeters>
      <Track>${outing.samples.map(point).join('')}</Track>
    </Lap>
  </Activity></Activities>
</TrainingCenterDatabase>`;
}

export function importFile(athlete, content, name = 'workout') {
  const form = new FormData();
  form.append('file', new Blob([content]), name);
  return athlete.post('/v1/workouts/import', form);
}
