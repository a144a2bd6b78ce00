// The tools that a model may call. All arithmetic is ours, and none can approve or write a plan.
import { requestOf } from '@passada/domain/coach/request';
import {
  choiceField,
  dateField,
  describeProblem,
  integerField,
  optional,
  REQUIRED,
  textField,
} from '@passada/domain/fields';
import { CHANGE_KINDS, proposalRequestSchema } from '@passada/domain/plan';
import { ENDURANCE_SPORTS } from '@passada/domain/sports';
import { convertSchema } from '@sodaru/yup-to-json-schema';
import * as yup from 'yup';

import { validate } from '../http/validation.js';
import { lookUp, notice, TOPICS } from './lookUps.js';

const date = () => optional(dateField().matches(/^(19|20)/));

async function lookUpTool(scope, { topic, sport, from, to, otherFrom, otherTo }) {
  const periods = [
    { from, to: to ?? from },
    { from: otherFrom, to: otherTo ?? otherFrom },
  ].filter((period) => period.from !== null);
  return { records: await lookUp(scope, { topic, sport, periods }) };
}

function proposeChange({ plan, today, now }, heard, message) {
  const days = [plan.week, plan.nextWeek]
    .flatMap((week) => week?.days ?? [])
    .filter(({ status }) => status === 'planned');
  const request = requestOf(heard, { today, days }, message);
  return { request: validate(proposalRequestSchema, request, now) };
}

const TOOLS = {
  look_up: {
    description:
      'Reads more records. Dates are YYYY-MM-DD. For totals, the other dates are a period to compare with.',
    inputs: yup.object({
      topic: choiceField(TOPICS).required(REQUIRED),
      sport: optional(choiceField(ENDURANCE_SPORTS)),
      from: date(),
      to: date(),
      otherFrom: date(),
      otherTo: date(),
    }),
    run: lookUpTool,
  },
  propose_change: {
    description:
      'Proposes the change of plan that the athlete wants. date and toDate are their own words, such as "tomorrow", "next Monday" or "long run". ' +
      'move and away take both. lessTime takes the minutes that they have, or minutesLess. swapSport takes the new sport: run, walk or cycle. ill may take days. ' +
      'pain takes place and a level of 0 to 10, so ask if they gave none. back ends an illness, pain or trip.',
    inputs: proposalRequestSchema.omit(['weekday']).shape({
      // A move makes two days trade places, and models often call it that.
      kind: choiceField(CHANGE_KINDS)
        .required(REQUIRED)
        .transform((kind) => (kind === 'swap' ? 'move' : kind)),
      date: optional(textField(60)),
      toDate: optional(textField(60)),
      sport: optional(textField(60)),
      minutes: optional(integerField(0, 1440, 'minutes')),
      days: optional(integerField(0, 365)),
      minutesLess: optional(integerField(0, 1440, 'minutes')),
    }),
    run: proposeChange,
  },
  show_care_warning: {
    description: 'Only for an emergency, never an everyday illness: says to seek medical care now.',
    inputs: yup.object({}),
    run: ({ t }) => ({ warning: t('warningSigns.text', { sign: t('warningSigns.other') }) }),
  },
};

// Only types and choices are sent: servers differ in the rest, which also costs context.
function parametersOf(inputs) {
  const { properties = {}, required = [] } = convertSchema(inputs);
  const plain = Object.entries(properties).map(([name, { type, enum: choices }]) => [
    name,
    {
      type: [type].flat().find((one) => one !== 'null'),
      enum: choices?.filter((choice) => choice !== null),
    },
  ]);
  return { type: 'object', properties: Object.fromEntries(plain), required };
}

export const TOOL_LIST = Object.entries(TOOLS).map(([name, { description, inputs }]) => ({
  type: 'function',
  function: { name, description, parameters: parametersOf(inputs) },
}));

const WRITTEN_CALL = new RegExp(
  `\\b(${Object.keys(TOOLS).join('|')})\\b(?:[^{\\n]{0,20}({[^{}]*}))?`,
  'gi',
);

/** A model whose server has no tools still writes its calls, as the examples do. */
export const callsWrittenIn = (text) =>
  [...text.matchAll(WRITTEN_CALL)].map(([, name, json]) => ({
    function: { name: name.toLowerCase(), arguments: json },
  }));

/**
 * Resolves to the `records` to show the model, a `request` for the planner or a `warning`.
 * A call that is wrong `hasFailed`, and its record says why. `message` is the athlete's text.
 */
export async function runTool(scope, { name, arguments: json }, message) {
  const failure = (cause) => ({ records: [notice(cause)], hasFailed: true });
  if (!Object.hasOwn(TOOLS, name)) return failure(scope.t('notices.noTool'));
  const { inputs, run } = TOOLS[name];
  try {
    return await run(scope, validate(inputs.json(), json || {}, scope.now), message);
  } catch (error) {
    if (!yup.ValidationError.isError(error)) throw error;
    return failure(describeProblem({ path: error.path, message: error.errors[0] }, scope));
  }
}
