// Reads one FIT, TCX or GPX file, known by its content and never by its name.
import { gunzipSync, constants } from 'node:zlib';

import { copiesOfActivity } from '@passada/domain/files/activity';
import { MAX_FIT_MB, MEGABYTE } from '@passada/domain/files/limits';
import { clamp } from '@passada/domain/numbers';

import { Refusal } from '../core/refusal.js';
import { readFit } from './formats/fit.js';
import { isFit } from './formats/fitMessages.js';
import { gpxReader } from './formats/gpx.js';
import { tcxReader } from './formats/tcx.js';
import { readXml } from './formats/xml.js';
import { limitWorkouts, MAX_FILE_BYTES, tooLarge } from './limits.js';

const XML_READERS = new Map([
  ['gpx', gpxReader],
  ['TrainingCenterDatabase', tcxReader],
]);

// No recording shrinks this much, and a ZIP may hold thousands of files that were made to.
const MOST_GZIP_GROWTH = 100;

// Other makers name it too, as in "Tools for Strava".
const STRAVA = /^\s*(https?:\/\/)?(www\.)?strava(gpx|tcx)?\b/i;

const isGzip = (bytes) => bytes[0] === 0x1f && bytes[1] === 0x8b;

function gunzip(bytes) {
  try {
    // This flush gives what there is of a file that was cut short.
    const finishFlush = constants.Z_SYNC_FLUSH;
    const maxOutputLength = clamp(MOST_GZIP_GROWTH * bytes.length, MEGABYTE, MAX_FILE_BYTES);
    return gunzipSync(bytes, { maxOutputLength, finishFlush });
  } catch (error) {
    throw error.code === 'ERR_BUFFER_TOO_LARGE' ? tooLarge() : new Refusal(400, 'fileDamaged');
  }
}

function readAnyFormat(bytes) {
  if (!bytes.length) throw new Refusal(400, 'fileEmpty');
  if (!isFit(bytes)) return readXml(bytes, XML_READERS);
  if (bytes.length > MAX_FIT_MB * MEGABYTE) throw tooLarge('fitTooLarge', MAX_FIT_MB);
  return readFit(bytes);
}

/** The maker's name, without the web address that many add to it. */
const originOf = (creator = '') =>
  /^[\p{L}\p{N} .+-]{0,60}/u.exec(creator)[0].replace(/[ -]*(https?.*)?$/, '') || null;

/** The same for one recording however it was saved, and different for two devices on one outing. */
const externalIdOf = ({ startAt, elapsedS, points, heartRate }) =>
  [startAt.getTime(), Math.round(elapsedS), points.length, heartRate.length].join('-');

/** The file's workouts, as `prepareCopy` takes them. It is slow, so call it in a worker thread. */
export async function readWorkoutFile(bytes) {
  const { creators, hasRoute, activities } = await readAnyFormat(
    isGzip(bytes) ? gunzip(bytes) : bytes,
  );
  if (creators.some((creator) => STRAVA.test(creator))) throw new Refusal(400, 'fileFromStrava');

  const origin = originOf(creators.find(Boolean));
  const copiesOf = (activity) => copiesOfActivity(activity, origin);
  const copies = limitWorkouts(limitWorkouts(activities).flatMap(copiesOf));
  if (!copies.length) throw new Refusal(400, hasRoute ? 'fileIsRoute' : 'fileNoWorkout');
  return copies.map((copy) => ({
    ...copy,
    source: 'file',
    origin,
    externalId: externalIdOf(copy),
  }));
}
