// The model decides what is a request, our code works out its days, and only Approve applies it.
import { randomUUID } from 'node:crypto';

import { CHANGE_KINDS } from '@passada/domain/plan';

import { startModel } from '../../../dev/servers/model.js';
import { toolCall } from '../../../dev/servers/modelAnswers.js';
import { ask } from '../../support/coach.js';
import { serverForTests } from '../../support/serverForTests.js';
import { approve, planOf, runnerWithPlan } from '../../support/training.js';

const server = serverForTests({ standIns: { model: startModel } });
const change = (input) => toolCall('propose_change', input);

let athlete;
const pendingIds = async () => (await planOf(athlete)).proposals.map(({ id }) => id);

async function replyWhenModelSays(...answers) {
  server.model.willAnswer(...answers);
  return (await ask(athlete, 'Please change it')).body.reply;
}

const minutesProposedIn = async ({ proposalId }) =>
  (await athlete.get(`/v1/proposals/${proposalId}`)).body.days.map((day) => day.durationMin);

beforeEach(async () => {
  server.model.willAnswer();
  athlete = await runnerWithPlan(server, '2027-01-04', { daysPerWeek: 3, weekdays: [0, 2, 5] });
});

test('"I only have 20 minutes today" costs one request, and waits for Approve', async () => {
  const { reply } = (await ask(athlete, 'I only have 20 minutes today')).body;
  expect(reply.citations).toMatchObject([{ kind: 'proposal', id: reply.proposalId }]);
  expect(server.model.requests).toHaveLength(1);
  expect(await pendingIds()).toEqual([reply.proposalId]);

  await ask(athlete, 'Yes, approve it');
  expect(server.model.requests[1].messages.at(-4).content).toContain('"minutes":20');
  expect((await planOf(athlete)).week).toEqual(athlete.week);
  await approve(athlete, { id: reply.proposalId });
  expect((await planOf(athlete)).week.days[0].durationMin).toBe(20);
});

test('the model is offered every kind of change, with the type of each input', async () => {
  await ask(athlete, 'Hello');
  const tool = server.model.requests[0].tools.find((one) => one.function.name === 'propose_change');
  expect(tool.function.parameters).toMatchObject({
    properties: {
      kind: { enum: CHANGE_KINDS },
      minutes: { type: 'integer' },
      onBone: { type: 'boolean' },
    },
    required: ['kind'],
  });
});

test('a written call that makes no sense is never shown, and the Change sheet is offered', async () => {
  expect(await replyWhenModelSays('Propose_change {"kind":"changeSong"}', 'yes')).toMatchObject({
    text: 'Your plan stays as it is. If you want a change, you can choose it below.',
    offersChange: true,
  });
  expect(server.model.requests.map((request) => 'tools' in request)).toEqual([true, false]);
});

test('what the model took the message to mean is not shown', async () => {
  const reply = await replyWhenModelSays('[They tell of 2 cold hands] Try gloves.');
  expect(reply.text).toBe('Try gloves.');
  expect(server.model.requests).toHaveLength(1);
});

test('a written call is dropped when, asked only that, the model hears no request', async () => {
  const reply = await replyWhenModelSays(
    'propose_change {"kind":"ill"}',
    'They tell of the cold: no.',
    'Try gloves.',
  );
  expect(reply).toMatchObject({ text: 'Try gloves.', proposalId: null, offersChange: true });
  expect(await pendingIds()).toEqual([]);
});

test('what only sounds like a request gets an answer, and a pending proposal stays', async () => {
  const { proposalId } = await replyWhenModelSays(change({ kind: 'skip', date: 'Wednesday' }));
  for (const text of [
    'I have cold hands when I run',
    'I have a flu shot tomorrow',
    'Should I push harder on Saturday than on Thursday?',
  ]) {
    server.model.willAnswer('Good to know.');
    expect((await ask(athlete, text)).body.reply).toMatchObject({
      text: 'Good to know.',
      proposalId: null,
    });
  }
  expect(await pendingIds()).toEqual([proposalId]);
});

test('"Reduza o treino de sábado em 10 minutos" takes ten minutes off', async () => {
  const reply = await replyWhenModelSays(
    change({ kind: 'lessTime', date: 'sábado', minutesLess: 10 }),
  );
  expect((await minutesProposedIn(reply))[5]).toBe(athlete.week.days[5].durationMin - 10);
});

test('"Move my long run to Sunday" finds the long run, even in a call that is only written', async () => {
  const reply = await replyWhenModelSays(
    '[They want to swap] CALL propose_change {"kind":"swap","date":"my long run","toDate":"Sunday"}',
  );
  expect((await minutesProposedIn(reply)).slice(5)).toEqual([0, athlete.week.days[5].durationMin]);
  expect(reply.text).not.toContain('propose_change');
});

test('"I’m sick for 7 days" rests all seven', async () => {
  const reply = await replyWhenModelSays(change({ kind: 'ill', days: 7 }));
  expect(await minutesProposedIn(reply)).toEqual(Array(7).fill(0));
});

test('a request while the model is down makes no proposal, and a double tap makes one', async () => {
  server.model.willAnswer((_, reply) => reply.code(500).send());
  const clientId = randomUUID();
  const send = () => ask(athlete, 'I only have 20 minutes today', { clientId });
  expect((await send()).status).toBe(503);
  expect(await pendingIds()).toEqual([]);

  const [first, second] = await Promise.all([send(), send()]);
  expect(second.body).toEqual(first.body);
  expect(await pendingIds()).toEqual([first.body.reply.proposalId]);
});

test('when the planner refuses, its reason is told and the Change sheet offered', async () => {
  const request = { kind: 'skip', date: '2027-01-02' };
  const { error } = (await athlete.post('/v1/proposals', request)).body;
  expect(await replyWhenModelSays({ content: 'Done!', ...change(request) })).toMatchObject({
    text: error.message,
    proposalId: null,
    offersChange: true,
  });
});

test.each([
  ['approve_proposal', {}],
  ['constructor', {}],
  ['look_up', '{"topic":'],
  ['look_up', { topic: 'totals', from: 'soon', to: 4 }],
  ['propose_change', { kind: 'lessTime', minutes: -5 }],
  ['propose_change', { kind: 'move', date: 'some day', toDate: 'another' }],
  ['propose_change', { kind: 'nextWeek' }],
])('a bad call of %s is explained to the model, and changes nothing', async (name, input) => {
  const before = await planOf(athlete);
  expect(await replyWhenModelSays(toolCall(name, input), 'Sorry.')).toMatchObject({
    text: 'Sorry.',
    proposalId: null,
    offersChange: name === 'propose_change',
  });
  expect(server.model.requests[1].messages.at(-1).content).toContain('{notice1.message}');
  expect(await planOf(athlete)).toEqual(before);
});

test('the model can raise the care warning, and nothing that it says plays it down', async () => {
  const reply = await replyWhenModelSays({
    content: 'It is surely nothing.',
    ...toolCall('show_care_warning'),
  });
  expect(reply.warning).toContain('seek medical care');
  expect(reply.text).not.toContain('nothing');
});
