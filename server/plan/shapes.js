// How weeks and proposals are described in replies.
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

const target = nullable(object({ kind: oneOf(['speed', 'power']), low: number, high: number }));
export const weekKind = oneOf([
  'first',
  'ordinary',
  'stepBack',
  'recovery',
  'comeback',
  'taper',
  'race',
]);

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
    target,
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
  distanceM: nullable(number),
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
    changes: arrayOf(string),
    sessions: arrayOf(
      object({
        sport: string,
        kind: string,
        ...card,
        zone: integer,
        focus: string,
        purpose: string,
        fuel: nullable(string),
        target,
        verdict: nullable(string),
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
    kind: oneOf([
      'checkIn',
      'startAgain',
      'byFormula',
      'update',
      'dropDay',
      'nextGoal',
      'dayLimits',
      'raiseLimit',
    ]),
    title: string,
    text: string,
    request: object({ kind: string, date: plainDate, weekday: integer }),
    weeklyLimitMin: integer,
  }),
);

export const race = nullable(
  object({
    date: plainDate,
    distanceM: number,
    name: nullable(string),
    goalS: nullable(integer),
    legsM: nullable(arrayOf(number)),
    sport: string,
    isFirst: boolean,
  }),
);

export const weekShape = nullable(
  object({
    id: uuid,
    weekStart: plainDate,
    kind: weekKind,
    isRepeated: boolean,
    isOutOfDate: boolean,
    label: nullable(string),
    reason: string,
    plannedLoad: number,
    doneLoad: number,
    plannedMin: integer,
    doneMin: integer,
    plannedDistanceM: nullable(number),
    doneDistanceM: number,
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
  expiresOn: nullable(plainDate),
  warning: nullable(string),
  figures,
  recentWeeks: arrayOf(object({ weekStart: plainDate, load: number })),
  changes: arrayOf(plainDate),
  days,
  oldDays: days,
  laterDays: days,
  laterOldDays: days,
});

export const planShape = object({
  today: plainDate,
  week: weekShape,
  nextWeek: weekShape,
  proposals: arrayOf(proposalShape),
  offers,
  paces: arrayOf(object({ sport: string, zone: integer, speedMps: number })),
  weeklyLimitMin: nullable(integer),
  suggestedDayLimitsMin: nullable(arrayOf(nullable(integer))),
  firstWeekStart: nullable(plainDate),
  proposalAt: nullable(instant),
  goal: object({
    kind: nullable(string),
    title: string,
    block: nullable(string),
    blockName: nullable(string),
    weekNumber: integer,
    weekCount: integer,
    daysLeft: nullable(integer),
    predictedS: nullable(integer),
  }),
  race,
  lastRace: race,
  absence: nullable(
    object({
      kind: oneOf(['ill', 'away', 'pain']),
      date: plainDate,
      toDate: nullable(plainDate),
      place: string,
    }),
  ),
  goesByFeel: boolean,
});

export const refusedDecisionShape = object({ error: errorShape, proposal: proposalShape });
