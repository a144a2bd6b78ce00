// What an athlete may ask of the planner, declared once for the forms, the coach and the server.
import * as yup from 'yup';

import { daysBetween, isPlainDate } from '../calendar.js';
import {
  choiceField,
  dateField,
  integerField,
  numberField,
  optional,
  problem,
  REQUIRED,
  textField,
} from '../fields.js';
import { sum } from '../numbers.js';
import { ENDURANCE_SPORTS } from '../sports.js';
import { THRESHOLDS } from './thresholds.js';

const WEEK_KINDS = ['nextWeek', 'update', 'startAgain', 'dropDay'];

export const CHANGE_KINDS = [
  'move',
  'skip',
  'lessTime',
  'swapSport',
  'easier',
  'harder',
  'ill',
  'pain',
  'away',
  'back',
];

export const PAIN_PLACES = [
  'foot',
  'ankle',
  'shin',
  'calf',
  'knee',
  'thigh',
  'hip',
  'back',
  'chest',
  'other',
];

const neededFor = (kinds, field) =>
  optional(field).when('kind', ([kind], self) =>
    kinds.includes(kind) ? self.required(REQUIRED) : self,
  );

const endsAfterStart = (toDate, { parent: { kind, date } }) =>
  kind !== 'away' || toDate === null || date === null || toDate >= date;

/** Without a `date`, less time is for today, and easier or harder for the rest of the week. */
export const proposalRequestSchema = yup.object({
  kind: choiceField([...WEEK_KINDS, ...CHANGE_KINDS]).default('nextWeek'),
  date: neededFor(['move', 'away', 'skip', 'swapSport'], dateField()),
  toDate: neededFor(['move', 'away'], dateField()).test(
    'order',
    problem('awayOrder'),
    endsAfterStart,
  ),
  minutes: neededFor(['lessTime'], integerField(0, 1440, 'minutes')),
  days: optional(integerField(1, THRESHOLDS.absence.maxIllDays)),
  sport: neededFor(['swapSport'], choiceField(ENDURANCE_SPORTS)),
  weekday: neededFor(['dropDay'], integerField(0, 6)),
  place: neededFor(['pain'], choiceField(PAIN_PLACES)),
  level: neededFor(['pain'], integerField(0, 10)),
  changesGait: optional(yup.boolean()),
  atRest: optional(yup.boolean()),
  onBone: optional(yup.boolean()),
});

function isAhead(date, { parent, options }) {
  if (typeof date !== 'string' || !isPlainDate(date)) return true;
  const daysLeft = daysBetween(options.context.todayIn(parent.timeZone), date);
  return daysLeft >= 0 && daysLeft <= THRESHOLDS.race.maxDaysAhead;
}

function isPossibleGoal(goalS, { parent: { distanceM, legsM } }) {
  const metres = Array.isArray(legsM) ? sum(legsM) : distanceM;
  if (goalS === null || !Number.isFinite(metres)) return true;
  const [slowest, fastest] = THRESHOLDS.race.goalSpeedMps;
  return metres / goalS >= slowest && metres / goalS <= fastest;
}

/** A race whose date is not yet held against the athlete's own today. */
export const raceFieldsSchema = yup.object({
  date: dateField().required(REQUIRED),
  distanceM: optional(numberField(1000, 400_000, 'distance')).when('legsM', ([legsM], self) =>
    legsM ? self : self.required(REQUIRED),
  ),
  name: optional(textField(60)),
  goalS: optional(integerField(120, 48 * 3600, 'duration')).test(
    'possible',
    problem('goal'),
    isPossibleGoal,
  ),
  legsM: optional(
    yup.array(numberField(200, 300_000, 'distance').required(REQUIRED)).length(3, problem('legs')),
  ),
});

export const raceSchema = raceFieldsSchema.shape({
  date: raceFieldsSchema.fields.date.test('ahead', problem('raceDate'), isAhead),
});
