// Turns an adapter's copy into what is stored. It only computes, so it can run in a worker thread.
import { createHash } from 'node:crypto';
import { constants, deflateSync, inflateSync } from 'node:zlib';

import { analyseCopy } from '@passada/domain/workouts/analyse';
import { copyProblem, MAX_HOURS, normalCopy } from '@passada/domain/workouts/copy';
import { packWorkout, unpackWorkout } from '@passada/domain/workouts/packing';
import { elapsedAt } from '@passada/domain/workouts/timeline';

import { Refusal } from '../core/refusal.js';

/** Throws a Refusal for a copy with no duration or real date, too long, or in the future. */
export function prepareCopy(adapted, now) {
  const cause = copyProblem(adapted, now);
  if (cause) throw new Refusal(400, cause, { values: { hours: MAX_HOURS } });

  const copy = normalCopy(adapted);
  // The offset is left out: sending it again from another time zone changes nothing.
  const samples = deflateSync(packWorkout({ ...copy, utcOffsetMin: null }), {
    level: constants.Z_BEST_SPEED,
  });
  const digest = createHash('sha256').update(samples).digest('base64');
  const analysed = analyseCopy(copy);
  // As text, thousands of coordinates cross between threads in one piece.
  const detail = JSON.stringify(analysed.detail);
  return { ...analysed, untrimmedS: analysed.figures.durationS, detail, samples, digest };
}

/** The normal copy that a stored `samples` column holds, cut off at `endS` if that is given. */
export function readSamples(samples, endS = Infinity) {
  const copy = unpackWorkout(inflateSync(samples).toString());
  return normalCopy({ ...copy, elapsedS: Math.min(copy.elapsedS, endS) });
}

function analysisOf(copy) {
  const { endAt, figures, detail } = analyseCopy(copy);
  return { endAt, figures, detail };
}

export const analyseAs = ({ samples, sport, endS }) =>
  analysisOf({ ...readSamples(samples, endS), sport });

export function analyseFirst({ samples, sport, durationS }) {
  const whole = readSamples(samples);
  const elapsedS = Math.min(elapsedAt(durationS, whole.pauses), whole.elapsedS);
  return analysisOf(normalCopy({ ...whole, sport, elapsedS }));
}
