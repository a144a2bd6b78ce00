// How a race’s plan and result are described in replies.
import { ENDURANCE_SPORTS } from '@passada/domain/sports';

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
  uuid,
} from '../http/shapes.js';

const stretch = object({
  toM: number,
  clockS: integer,
  speedMps: number,
  leg: integer,
  sport: oneOf(ENDURANCE_SPORTS),
  cue: string,
  zone: integer,
  powerW: nullable(integer),
});

export const racePlanShape = object({
  durationS: integer,
  aim: oneOf(['goal', 'expected', 'finish']),
  expected: object({
    durationS: integer,
    lowS: integer,
    highS: integer,
    basis: oneOf(['prediction', 'training', 'typical']),
  }),
  stretches: arrayOf(stretch),
  walkBreaks: nullable(object({ runS: integer, walkS: integer })),
  fuel: nullable(
    object({ gramsPerHour: integer, stops: arrayOf(object({ atM: integer, clockS: integer })) }),
  ),
  checklist: arrayOf(string),
});

export const resultShape = object({
  race: object({
    date: plainDate,
    name: nullable(string),
    sport: string,
    distanceM: number,
    goalS: nullable(integer),
    isFirst: { ...boolean, default: false },
    isGoal: { ...boolean, default: true, description: 'False for a workout only marked as a race' },
  }),
  result: nullable(
    object({
      isFinished: boolean,
      durationS: integer,
      recordedS: integer,
      officialS: nullable(integer),
      distanceM: number,
      legs: arrayOf(
        object({ workoutId: uuid, sport: string, distanceM: number, durationS: integer }),
      ),
    }),
  ),
  prediction: nullable(object({ durationS: integer, lowS: integer, highS: integer })),
});
