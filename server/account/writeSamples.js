// Writes a copy's stored samples as JSON. A long workout takes a while, so a worker thread does it.
import { readSamples } from '../workouts/prepare.js';

export const writeSamples = (samples) => JSON.stringify(readSamples(samples));
