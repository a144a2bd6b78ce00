// What an athlete may ask of the planner, declared once for the forms and the server.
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
import { THRESHOLDS } from './thresholds.js';

const REQUEST_KINDS = ['nextWeek', 'move', 'lessTime', 'ill', 'away', 'startAgain', 'update'];

const neededFor = (kinds, field) =>
  optional(field).when('kind', ([kind], self) =>
    kinds.includes(kind) ? self.required(REQUIRED) : self,
  );

const endsAfterStart = (toDate, { parent }) => parent.kind !== 'away' || !(toDate < parent.date);

export const proposalRequestSchema = yup.object({
  kind: choiceField(REQUEST_KINDS).default('nextWeek'),
  date: neededFor(['move', 'away'], dateField()),
  toDate: neededFor(['move', 'away'], dateField()).test(
    'order',
    problem('awayOrder'),
    endsAfterStart,
  ),
  minutes: neededFor(['lessTime'], integerField(0, 1440, 'minutes')),
  days: optional(integerField(1, 7)),
});

function isAhead(date, { parent, options }) {
  if (typeof date !== 'string' || !isPlainDate(date)) return true;
  const daysLeft = daysBetween(options.context.todayIn(parent.timeZone), date);
  return daysLeft >= 0 && daysLeft <= THRESHOLDS.race.maxDaysAhead;
}

/** A race whose date is not yet held against the athlete's own today. */
export const raceFieldsSchema = yup.object({
  date: dateField().required(REQUIRED),
  distanceM: numberField(1000, 400_000, 'distance').required(REQUIRED),
  name: optional(textField(60)),
});

export const raceSchema = raceFieldsSchema.shape({
  date: raceFieldsSchema.fields.date.test('ahead', problem('raceDate'), isAhead),
});
