// How a review is described in replies.
import { VERDICTS } from '@passada/domain/review/verdicts';

import {
  arrayOf,
  boolean,
  integer,
  nullable,
  number,
  object,
  oneOf,
  plainDate,
  string,
} from '../http/shapes.js';

const figure = nullable(integer);

const effort = object({
  startS: integer,
  durationS: integer,
  distanceM: figure,
  speedMps: nullable(number),
  avgHr: figure,
  avgPowerW: figure,
  zone: figure,
  step: figure,
  kind: nullable(string),
  side: nullable(oneOf(['above', 'below'])),
  isOnTarget: nullable(boolean),
});

const step = object({
  kind: string,
  durationS: integer,
  zone: integer,
  target: { ...nullable(object({ kind: string, low: number, high: number })), default: null },
});

export const reviewShape = object({
  verdict: nullable(oneOf(VERDICTS)),
  findings: arrayOf(object({ code: string, text: string, isMilestone: boolean })),
  efforts: arrayOf(effort),
  zones: arrayOf(object({ lowBpm: integer, highBpm: integer })),
  next: nullable(string),
  session: nullable(
    object({
      date: plainDate,
      index: integer,
      title: string,
      kind: string,
      zone: integer,
      durationMin: number,
      distanceM: nullable(number),
      steps: arrayOf(step),
    }),
  ),
});
