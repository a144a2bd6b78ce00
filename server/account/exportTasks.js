// The parts of an export that run in a worker thread, so that their long texts stay there.
import { writeGpx } from '../files/formats/writeGpx.js';
import { readSamples } from '../workouts/prepare.js';
import { packPiece } from './zip.js';

export const packGpx = (source) => packPiece(writeGpx(source));

export const packSamples = (samples) => packPiece(JSON.stringify(readSamples(samples)));
