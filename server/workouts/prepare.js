// Turns copies into what is stored, and back. It only computes, so it can run in a worker thread.
import { createHash } from 'node:crypto';
import { constants, deflateSync, inflateSync } from 'node:zlib';

import { analyseCopy, analysisOf } from '@passada/domain/workouts/analyse';
import { combineCopies } from '@passada/domain/workouts/combine';
import { copyProblem, MAX_HOURS, normalCopy } from '@passada/domain/workouts/copy';
import { momentAfter, NO_CORRECTIONS } from '@passada/domain/workouts/edits';
import { packWorkout, unpackWorkout } from '@passada/domain/workouts/packing';

import { Refusal } from '../core/refusal.js';

// As text, thousands of numbers cross between threads in one piece.
const asText = ({ detail, laps, timeline, ...rest }) => ({
  ...rest,
  detail: JSON.stringify(detail),
  laps: JSON.stringify(laps),
  timeline: JSON.stringify(timeline),
});

/** A normal copy, analysed, with its `samples` packed and their `digest`. */
export function prepareNormal(copy) {
  // The offset is left out: sending it again from another time zone changes nothing.
  const samples = deflateSync(packWorkout({ ...copy, utcOffsetMin: null }), {
    level: constants.Z_BEST_SPEED,
  });
  const digest = createHash('sha256').update(samples).digest('base64');
  return { ...asText(analyseCopy(copy)), samples, digest };
}

/** Throws a Refusal for a copy with no duration or real date, too long, or in the future. */
export function prepareCopy(adapted, now) {
  const cause = copyProblem(adapted, now);
  if (cause) throw new Refusal(400, cause, { values: { hours: MAX_HOURS } });
  return prepareNormal(normalCopy(adapted));
}

/** The normal copy that a stored `samples` column holds. */
export const readSamples = (samples) => normalCopy(unpackWorkout(inflateSync(samples).toString()));

/** One normal copy from an entry's `ranked` copies, each with its stored `samples`. */
export function combineStored({ ranked, edits }) {
  const unpacked = (copy) => ({ ...copy, normal: readSamples(copy.samples) });
  return combineCopies(ranked.map(unpacked), edits);
}

export const analyseStored = (entry) => asText(analysisOf(combineStored(entry)));

export const trimStored = ({ ranked, keptS }) =>
  momentAfter(combineStored({ ranked, edits: NO_CORRECTIONS }), keptS);
