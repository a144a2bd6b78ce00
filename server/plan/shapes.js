// The shapes of the plan's replies.
import {
  arrayOf,
  boolean,
  errorShape,
  instant,
  integer,
  nullable,
  number,
  object,
  oneOf,
  plainDate,
  string,
  uuid,
} from '../http/shapes.js';

const status = oneOf(['before', 'planned', 'done', 'partlyDone', 'missed', 'rest']);
const type = oneOf(['easy', 'tempo', 'interval', 'long', 'rest', 'strength']);
const worded = object({ code: string, text: string });

const done = object({
  id: uuid,
  sport: string,
  source: string,
  date: plainDate,
  durationS: integer,
  distanceM: nullable(number),
  avgHr: nullable(integer),
  load: number,
  isLoadEstimated: boolean,
});

const steps = arrayOf(
  object({
    kind: string,
    name: string,
    durationS: integer,
    zone: integer,
    lowBpm: integer,
    highBpm: integer,
    exercise: string,
    sets: integer,
    reps: nullable(integer),
    eachSide: boolean,
    workS: integer,
  }),
);

const card = {
  type,
  title: string,
  durationMin: integer,
  load: number,
  steps,
  status,
  completedWorkoutId: nullable(uuid),
};

const days = arrayOf(
  object({
    date: plainDate,
    ...card,
    zone: nullable(integer),
    zoneLine: string,
    time: nullable(string),
    reason: string,
    isOpen: boolean,
    isChanged: boolean,
    sessions: arrayOf(
      object({
        sport: string,
        kind: string,
        ...card,
        zone: integer,
        focus: string,
        done: nullable(done),
      }),
    ),
    extras: arrayOf(done),
  }),
);

const figures = object({
  acuteLoad: number,
  chronicLoad: number,
  factor: nullable(number),
  targetLoad: number,
  plannedLoad: number,
  plannedMin: integer,
  limits: arrayOf(worded),
});

const offers = arrayOf(
  object({
    kind: oneOf(['startAgain', 'update', 'raiseLimit']),
    title: string,
    text: string,
    request: object({ kind: string, date: plainDate }),
    weeklyLimitMin: integer,
  }),
);

const race = nullable(object({ date: plainDate, distanceM: number, name: nullable(string) }));

export const weekShape = nullable(
  object({
    id: uuid,
    weekStart: plainDate,
    kind: oneOf(['first', 'ordinary', 'recovery', 'taper', 'race']),
    isRepeated: boolean,
    isOutOfDate: boolean,
    label: nullable(string),
    reason: string,
    plannedLoad: number,
    doneLoad: number,
    plannedMin: integer,
    doneMin: integer,
    figures: nullable(figures),
    days,
  }),
);

export const proposalShape = object({
  id: uuid,
  weekId: nullable(uuid),
  weekStart: plainDate,
  kind: string,
  status: oneOf(['pending', 'approved', 'rejected', 'expired']),
  replacedBy: nullable(uuid),
  title: string,
  reason: string,
  advice: worded,
  offers,
  createdAt: instant,
  expiresOn: plainDate,
  figures,
  recentWeeks: arrayOf(object({ weekStart: plainDate, load: number })),
  changes: arrayOf(plainDate),
  days,
  oldDays: days,
});

export const planShape = object({
  today: plainDate,
  week: weekShape,
  nextWeek: weekShape,
  proposals: arrayOf(proposalShape),
  offers,
  paces: arrayOf(object({ sport: string, zone: integer, speedMps: number })),
  weeklyLimitMin: nullable(integer),
  race,
});

export const refusedDecisionShape = object({ error: errorShape, proposal: proposalShape });

export const raceShape = object({
  race,
  outlook: nullable(
    object({
      verdict: oneOf(['ready', 'tight', 'tooShort']),
      text: string,
      neededLongMin: integer,
      peakLongMin: integer,
      weeks: arrayOf(
        object({
          weekStart: plainDate,
          phase: oneOf(['build', 'recovery', 'taper', 'race']),
          minutes: integer,
          longestMin: integer,
        }),
      ),
    }),
  ),
});
