// The parts of an export that run in a worker thread, so that their long texts stay there.
import { writeGpx } from '../files/formats/writeGpx.js';
import { readSamples } from '../workouts/prepare.js';
import { withVendorNames } from './tables.js';

export const gpxBytes = (source) => Buffer.from(writeGpx(source));

export const samplesBytes = (samples) =>
  Buffer.from(JSON.stringify(withVendorNames(readSamples(samples))));
