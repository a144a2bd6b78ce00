// Routes for the plan, its proposals and the race goal.
import { proposalRequestSchema, raceFieldsSchema, raceSchema } from '@passada/domain/plan';

import { idParams, object, plainDate } from '../http/shapes.js';
import { keptReplies } from './keptReplies.js';
import {
  approveProposal,
  generateFirstWeek,
  readProposal,
  rejectProposal,
  requestProposal,
} from './proposals.js';
import { readRace, saveRace } from './race.js';
import { ladderShape, raceShape } from './seasonShapes.js';
import { planShape, proposalShape, refusedDecisionShape, weekShape } from './shapes.js';
import { readLadder, readPlan, readWeek } from './view.js';

function planRoutes(app) {
  const response = { 200: planShape };

  app.get(
    '/v1/plan',
    {
      schema: {
        summary: 'This week, next week once approved, and the pending proposals',
        response,
      },
    },
    keptReplies(readPlan),
  );

  app.post(
    '/v1/plan',
    { schema: { summary: 'Generate the first week', response } },
    async ({ scope }) => {
      await generateFirstWeek(scope);
      return readPlan(scope);
    },
  );

  app.get(
    '/v1/plan/weeks/:date',
    {
      schema: {
        summary: 'The week that holds a date',
        params: object({ date: plainDate }, ['date']),
        response: { 200: object({ week: weekShape }) },
      },
    },
    async ({ scope, params }) => ({ week: await readWeek(scope, params.date) }),
  );

  app.get(
    '/v1/plan/ladder',
    {
      schema: {
        summary: 'A new runner’s stages',
        response: { 200: object({ ladder: ladderShape }) },
      },
    },
    async ({ scope }) => ({ ladder: await readLadder(scope) }),
  );
}

function proposalRoutes(app) {
  const response = { 200: proposalShape };

  app.post(
    '/v1/proposals',
    {
      schema: {
        summary: 'Ask for next week, or for a change to this one',
        body: proposalRequestSchema,
        response,
      },
    },
    ({ scope, body }) => requestProposal(scope, body),
  );

  app.get(
    '/v1/proposals/:id',
    { schema: { summary: 'A proposal, whatever its status', params: idParams, response } },
    ({ scope, params }) => readProposal(scope, params.id),
  );

  const decisions = [
    ['approve', 'Put a proposal in force', approveProposal],
    ['reject', 'Turn a proposal down', rejectProposal],
  ];
  for (const [path, summary, decide] of decisions) {
    app.post(
      `/v1/proposals/:id/${path}`,
      {
        schema: {
          summary,
          params: idParams,
          response: { 200: planShape, 409: refusedDecisionShape },
        },
      },
      async ({ scope, params }) => {
        await decide(scope, params.id);
        return readPlan(scope);
      },
    );
  }
}

function raceRoutes(app) {
  const response = { 200: raceShape };

  app.get(
    '/v1/race',
    { schema: { summary: 'The race goal and the outlook to it', response } },
    keptReplies(readRace),
  );

  app.put(
    '/v1/race',
    { schema: { summary: 'Set the race goal', body: raceFieldsSchema, response } },
    async ({ scope, body }) => {
      await saveRace(
        scope,
        raceSchema.validateSync(body, { context: { todayIn: () => scope.today } }),
      );
      return readRace(scope);
    },
  );

  app.delete(
    '/v1/race',
    { schema: { summary: 'Clear the race goal', response } },
    async ({ scope }) => {
      await saveRace(scope, null);
      return readRace(scope);
    },
  );
}

export function routes(app) {
  planRoutes(app);
  proposalRoutes(app);
  raceRoutes(app);
}
