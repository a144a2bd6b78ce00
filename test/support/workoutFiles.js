// Writes an outing from `outingAt` as a TCX or GPX file, and sends files to the importer.
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import { ZipFile } from 'yazl';

const element = (name, content) => (content ? `<${name}>${content}</${name}>` : '');

export function gpxFile(outing, { creator = 'Test Watch', type, title } = {}) {
  const point = ({ t, lat, lon, alt, bpm }) => `
    ${outing.pauses.some(({ to }) => to === t) ? '</trkseg><trkseg>' : ''}
    <trkpt lat="${lat}" lon="${lon}">
      <ele>${alt}</ele>${element('time', outing.at(t)?.toISOString())}
      <extensions><ns3:TrackPointExtension>${element('ns3:hr', bpm)}</ns3:TrackPointExtension></extensions>
    </trkpt>`;
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="${creator}" xmlns="http://www.topografix.com/GPX/1/1"
  xmlns:ns3="http://www.garmin.com/xmlschemas/TrackPointExtension/v1">
  <trk>${element('name', title)}${element('type', type)}<trkseg>${outing.samples.map(point).join('')}</trkseg></trk>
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

/** Takes `{ name: content }`, and yazl's options for each entry. */
export function zipOf(files, options) {
  const zip = new ZipFile();
  for (const [name, content] of Object.entries(files)) {
    // Added as buffers, thousands of entries would all be packed at once.
    zip.addReadStreamLazy(name, { ...options }, (give) =>
      give(null, Readable.from([Buffer.from(content)])),
    );
  }
  zip.end();
  return buffer(zip.outputStream);
}

export function importFile(athlete, content, name = 'workout', query = '') {
  const form = new FormData();
  form.append('file', new Blob([content]), name);
  return athlete.post(`/v1/workouts/import${query}`, form);
}
