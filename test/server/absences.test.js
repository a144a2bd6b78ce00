// Illness and travel that reach beyond the week in which they begin.
import { serverForTests } from '../support/serverForTests.js';
import { approve, ask, localTime, planOf, reject, runnerWithPlan } from '../support/training.js';

const server = serverForTests();
const january = (day) => `2027-01-${String(day).padStart(2, '0')}`;
const goTo = (day, time = '09:00') => server.clock.set(localTime(january(day), time));
const typesOf = ({ days }) => days.map(({ type }) => type);
const away = (from, to) => ({ kind: 'away', date: january(from), toDate: january(to) });

let athlete;
beforeEach(async () => {
  athlete = await runnerWithPlan(server, january(4));
  goTo(7);
});

test('a week’s illness from Thursday clears the start of next week, and eases its end', async () => {
  await approve(athlete, await ask(athlete, { kind: 'ill', days: 7 }));
  const proposal = await ask(athlete);
  expect(typesOf(proposal).slice(0, 3)).toEqual(['rest', 'rest', 'rest']);
  expect(proposal.days[5]).toMatchObject({ type: 'easy', reason: expect.stringMatching(/ill/) });
  expect(proposal.reason).toContain('until 13 January');
  expect(proposal.advice.code).toBe('approve');
});

test('an approved next week is proposed again, once, when a trip runs into it', async () => {
  await approve(athlete, await ask(athlete));
  const { body } = await approve(athlete, await ask(athlete, away(9, 13)));
  expect(body.nextWeek.days[0].type).not.toBe('rest');
  expect(typesOf(body.proposals[0]).slice(0, 3)).toEqual(['rest', 'rest', 'rest']);

  await reject(athlete, body.proposals[0]);
  await approve(athlete, await ask(athlete, { kind: 'lessTime', minutes: 0 }));
  expect((await planOf(athlete)).proposals).toEqual([]);
});

test('a trip next week plans that week now, and leaves this one alone', async () => {
  const { body } = await approve(athlete, await ask(athlete, away(15, 19)));
  expect(typesOf(body.week)).toEqual(typesOf(athlete.week));
  expect(typesOf(body.nextWeek).slice(4)).toEqual(['rest', 'rest', 'rest']);

  goTo(16);
  expect(typesOf(await ask(athlete)).slice(0, 2)).toEqual(['rest', 'rest']);
});

test('an illness that waits for its approval keeps its dates', async () => {
  await approve(athlete, await ask(athlete, away(7, 10)));
  const { reason } = await ask(athlete, { kind: 'ill', days: 5 });
  goTo(9, '19:00');
  const [refreshed] = (await planOf(athlete)).proposals;
  expect([reason, refreshed.reason]).toEqual(Array(2).fill(expect.stringMatching(/until 11 Jan/)));
});

test('a new calendar brings no session back into an illness', async () => {
  goTo(4);
  await approve(athlete, await ask(athlete, { kind: 'ill', days: 3 }));
  await athlete.patch('/v1/me', { weekdays: [1, 2, 4, 6] });
  const [proposal] = (await planOf(athlete)).proposals;
  expect(proposal.weekStart).toBe(january(4));
  expect(typesOf(proposal).slice(0, 3)).toEqual(['rest', 'rest', 'rest']);
});

test('a trip beyond next week is refused with the reason', async () => {
  expect((await ask(athlete, away(18, 20))).error.code).toBe('tooFarAhead');
});
