// How the road to a race, and a new runner's ladder, are described in replies.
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
import { racePlanShape } from '../race/shapes.js';
import { race, weekKind } from './shapes.js';

const outlineWeeks = arrayOf(
  object({
    weekStart: plainDate,
    kind: weekKind,
    phase: oneOf(['build', 'recovery', 'taper', 'race']),
    block: oneOf(['base', 'build', 'peak', 'taper']),
    minutes: integer,
    distanceM: nullable(number),
    longestMin: integer,
    longestM: nullable(number),
  }),
);

export const raceShape = object({
  race,
  prediction: nullable(object({ durationS: integer, lowS: integer, highS: integer })),
  racePlan: nullable(racePlanShape),
  outlook: nullable(
    object({
      verdict: oneOf(['ready', 'tight', 'tooShort']),
      text: string,
      goalText: nullable(string),
      breakText: nullable(string),
      neededLongMin: integer,
      peakLongMin: integer,
      alternatives: object({ date: nullable(plainDate), distanceM: nullable(number) }),
      keySessions: arrayOf(
        object({
          date: plainDate,
          weekStart: plainDate,
          title: string,
          durationMin: integer,
          distanceM: nullable(number),
        }),
      ),
      pastWeeks: outlineWeeks,
      weeks: outlineWeeks,
    }),
  ),
});

export const ladderShape = nullable(
  object({
    stage: integer,
    stagesMin: arrayOf(integer),
    isFinished: boolean,
    fourWeeksAgoMin: nullable(number),
    runs: integer,
    distanceM: number,
    weeksInARow: integer,
    milestone: nullable(object({ unbrokenMin: number, date: plainDate })),
  }),
);
