// What the coach can look up, and how it asks for a change of plan.
import { startModel } from '../../../dev/servers/model.js';
import { addWorkout, ask } from '../../support/coach.js';
import { serverForTests } from '../../support/serverForTests.js';

const server = serverForTests({ standIns: { model: startModel } });
const calls = (name, input) => ({
  tool_calls: [
    {
      id: 'call',
      type: 'function',
      function: { name, arguments: typeof input === 'string' ? input : JSON.stringify(input) },
    },
  ],
});

let athlete;
const plan = async () => (await athlete.get('/v1/plan')).body;

beforeEach(async () => {
  server.model.willAnswer();
  athlete = await server.newAthlete({
    recentWeeklyMin: 150,
    recentLongestMin: 60,
    weekdays: [0, 2, 4, 5],
  });
  await addWorkout(athlete, { startAt: '2026-10-05T10:00:00Z', distanceM: 5000 });
  await addWorkout(athlete, { startAt: '2026-11-02T10:00:00Z', distanceM: 6000 });
  await addWorkout(athlete, { startAt: '2026-11-09T10:00:00Z', distanceM: 7500 });
  await athlete.post('/v1/plan');
});

const NOVEMBER = { from: '2026-11-01', to: '2026-11-30' };

test.each([
  ['get_day', { date: '2026-11-02' }, '{workout2.distance}', '6.00 km'],
  ['get_totals', { ...NOVEMBER, sport: 'run' }, '{totals1.distance}', '13.50 km'],
  [
    'compare_periods',
    { ...NOVEMBER, otherFrom: '2026-10-01', otherTo: '2026-10-31' },
    '{comparison1.distance}',
    '8.50 km more',
  ],
  ['get_bests', {}, '{best3.value}', '7.50 km'],
])('%s gives facts to cite', async (name, input, reference, figure) => {
  server.model.willAnswer(calls(name, input), `It is ${reference}.`);
  expect((await ask(athlete, 'Tell me')).body.reply.text).toBe(`It is ${figure}.`);
  expect(server.model.requests[1].messages.at(-1)).toMatchObject({
    role: 'tool',
    content: expect.stringContaining(reference),
  });
});

test('readings are averaged by us, and a stage 3 pressure that is cited warns', async () => {
  const reading = (day, value, value2) => ({
    externalId: day,
    origin: 'cuff',
    kind: 'bpSys',
    at: `2027-01-${day}T12:00:00Z`,
    value,
    value2,
  });
  await athlete.post('/v1/sync', { readings: [reading('02', 185, 112), reading('03', 125, 80)] });
  server.model.willAnswer(
    calls('get_readings', { kind: 'bpSys', from: '2027-01-01', to: '2027-01-04' }),
    '{trend1.average}',
  );
  const { reply, warning } = (await ask(athlete, 'Tell me')).body;
  expect(reply.text).toBe('155/96 mmHg');
  expect(warning).toContain('185/112');
});

test.each([
  ['approve_proposal', {}],
  ['constructor', {}],
  ['get_day', '{"date":'],
  ['get_totals', { from: 'soon', to: 4 }],
  ['propose_change', { kind: 'lessTime', minutes: -5 }],
])('a bad call of %s is explained to the model, and changes nothing', async (name, input) => {
  const before = await plan();
  server.model.willAnswer(calls(name, input), 'Sorry.');
  expect((await ask(athlete, 'Do it')).body.reply).toMatchObject({
    text: 'Sorry.',
    proposalId: null,
  });
  expect(server.model.requests[1].messages.at(-1).content).toContain('{notice1.message}');
  expect(await plan()).toEqual(before);
});

test('a model that never stops calling tools is cut off', async () => {
  server.model.willAnswer(...Array(9).fill(calls('get_bests', {})));
  expect((await ask(athlete, 'Tell me')).body.reply.text).toMatch(/rather not guess/);
  expect(server.model.requests).toHaveLength(4);
});

test('"I only have 20 minutes today" is proposed without tools, and waits for Approve', async () => {
  const before = await plan();
  server.model.willAnswer('Here is a shorter session.');
  const { reply } = (await ask(athlete, 'I only have 20 minutes today')).body;

  const pending = await plan();
  expect(server.model.requests).toHaveLength(1);
  expect(pending.week).toEqual(before.week);
  expect(pending.proposals.map(({ id }) => id)).toEqual([reply.proposalId]);

  await ask(athlete, 'Yes, approve it');
  expect((await plan()).week).toEqual(before.week);
  await athlete.post(`/v1/proposals/${reply.proposalId}/approve`);
  expect((await plan()).week.days[0].durationMin).toBe(20);
});

test('the model can ask for a proposal', async () => {
  const away = { kind: 'away', date: '2027-01-09', toDate: '2027-01-09' };
  server.model.willAnswer(
    calls('propose_change', away),
    'The load would be {proposal1.plannedLoad}.',
  );
  const { reply } = (await ask(athlete, 'My sister is getting married')).body;
  const [proposal] = (await plan()).proposals;
  expect(reply).toMatchObject({
    proposalId: proposal.id,
    citations: [{ kind: 'proposal', id: proposal.id }],
  });
});
