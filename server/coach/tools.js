// The tools that a model may call. All arithmetic is ours, and none can approve or write a plan.
import { choiceField, dateField, optional, REQUIRED } from '@passada/domain/fields';
import { READING_KINDS } from '@passada/domain/health/kinds';
import { WORKOUT_SPORTS } from '@passada/domain/sports';
import * as yup from 'yup';

import { integer, object, oneOf, plainDate } from '../http/shapes.js';
import { validate } from '../http/validation.js';
import * as lookUp from './lookUps.js';

const DATE = {
  shape: plainDate,
  rule: dateField()
    .matches(/^(19|20)/)
    .required(REQUIRED),
  isRequired: true,
};
const SPORT = { shape: oneOf(WORKOUT_SPORTS), rule: optional(choiceField(WORKOUT_SPORTS)) };
const KIND = {
  shape: oneOf(READING_KINDS),
  rule: choiceField(READING_KINDS).required(REQUIRED),
  isRequired: true,
};
// The planner's own rules check these.
const forPlanner = (shape) => ({ shape, rule: yup.mixed().nullable() });

const TOOLS = {
  get_day: {
    description: 'The workouts done and the session planned on a date.',
    inputs: { date: DATE },
    run: lookUp.day,
  },
  get_totals: {
    description: 'Total workouts, distance, time and load between two dates, both included.',
    inputs: { from: DATE, to: DATE, sport: SPORT },
    run: (scope, { sport, ...period }) => lookUp.totals(scope, { periods: [period], sport }),
  },
  compare_periods: {
    description: 'The totals of two periods, or of two single days, and their differences.',
    inputs: { from: DATE, to: DATE, otherFrom: DATE, otherTo: DATE, sport: SPORT },
    run: (scope, { sport, otherFrom, otherTo, ...period }) =>
      lookUp.totals(scope, { periods: [period, { from: otherFrom, to: otherTo }], sport }),
  },
  get_bests: { description: 'Personal bests.', inputs: { sport: SPORT }, run: lookUp.bests },
  get_readings: {
    description: 'The average, lowest and highest of a health reading between two dates.',
    inputs: { kind: KIND, from: DATE, to: DATE },
    run: lookUp.readings,
  },
  propose_change: {
    description:
      'Only when the athlete wants the plan changed: asks the planner for a proposal to approve or reject. ' +
      'lessTime takes minutes and date, move and away take date and toDate, ill takes days.',
    inputs: {
      kind: { ...forPlanner(oneOf(['lessTime', 'move', 'away', 'ill'])), isRequired: true },
      date: forPlanner(plainDate),
      toDate: forPlanner(plainDate),
      minutes: forPlanner(integer),
      days: forPlanner(integer),
    },
    run: lookUp.proposal,
  },
};

const partOfEach = (inputs, part) =>
  Object.fromEntries(Object.entries(inputs).map(([name, input]) => [name, input[part]]));

export const TOOL_LIST = Object.entries(TOOLS).map(([name, { description, inputs }]) => {
  const required = Object.keys(inputs).filter((input) => inputs[input].isRequired);
  const parameters = object(partOfEach(inputs, 'shape'), required);
  return { type: 'function', function: { name, description, parameters } };
});

/** The records that a model's tool call asks for, or a notice of what was wrong with it. */
export function runTool(scope, { name, arguments: json }) {
  if (!Object.hasOwn(TOOLS, name)) return [lookUp.notice(scope.t('notices.noTool'))];
  const { inputs, run } = TOOLS[name];
  const schema = yup.object(partOfEach(inputs, 'rule')).json();
  return lookUp.orRefusal(scope, () => run(scope, validate(schema, json || {}, scope.now)));
}
