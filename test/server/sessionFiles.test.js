// Planned sessions as workout files, read back with parsers other than those that wrote them.
import { unzipSync } from 'fflate';
import decoder from 'fit-decoder';
import { DomUtils, parseDocument } from 'htmlparser2';

import { writeFitWorkout } from '../../server/files/formats/writeFitWorkout.js';
import { writeZwo } from '../../server/files/formats/writeZwo.js';
import { everySession, KNOWN_PACES, UNKNOWN_PACES } from '../support/everySession.js';
import { serverForTests } from '../support/serverForTests.js';
import { planOf, runnerWithPlan } from '../support/training.js';

const server = serverForTests();

const SPORTS = { 1: 'run', 2: 'cycle', 11: 'walk' };
const TARGETS = {
  0: ['speed', (value) => value / 1000],
  1: ['heartRate', (value) => value - 100],
  4: ['power', (value) => value - 1000],
};

const utf8 = (text) => Buffer.from(text, 'latin1').toString();

function decodeFit(bytes) {
  const { records } = decoder.fit2json(Uint8Array.from(bytes).buffer);
  const messages = (number) =>
    records
      .filter((record) => record.globalMessageNumber === number)
      .map(({ fields }) =>
        Object.fromEntries(fields.map((each) => [each.recordNumber, each.data])),
      );
  const [[file], [workout]] = [messages(0), messages(26)];
  const steps = messages(27).map((step) => {
    const [kind, decode] = TARGETS[step[3]];
    const target = { kind, low: decode(step[5]), high: decode(step[6]) };
    return {
      index: step[254],
      name: utf8(step[0]),
      isTimed: step[1] === 0,
      durationS: step[2] / 1000,
      target,
    };
  });
  return {
    type: file[0],
    sport: SPORTS[workout[4]],
    count: workout[6],
    name: utf8(workout[8]),
    steps,
  };
}

const asPlanned = ({ sport, steps }) => ({
  type: 5,
  sport,
  count: steps.length,
  steps: steps.map(({ name, durationS, target, lowBpm, highBpm }, index) => {
    const { kind, low, high } = target ?? { kind: 'heartRate', low: lowBpm, high: highBpm };
    const range = { low: expect.closeTo(low, 2), high: expect.closeTo(high, 2) };
    return { index, name, isTimed: true, durationS, target: { kind, ...range } };
  }),
});

function decodeZwo(bytes) {
  const { children } = parseDocument(String(bytes), { xmlMode: true });
  const blocks = DomUtils.findAll(({ attribs }) => 'Duration' in attribs, children);
  return {
    name: DomUtils.textContent(DomUtils.getElementsByTagName('name', children)),
    blocks: blocks.map(({ name, attribs }) => ({
      name,
      durationS: Number(attribs.Duration),
      watts: 250 * attribs.Power,
    })),
  };
}

const worded = (session) => ({
  ...session,
  steps: session.steps.map((step) => ({
    ...step,
    name: `Até ${step.kind}`,
    lowBpm: 106 + 14 * step.zone,
    highBpm: 119 + 14 * step.zone,
  })),
});

test.each([
  ['targets', KNOWN_PACES],
  ['heart rate bands', UNKNOWN_PACES],
])('every family’s FIT file decodes to its own steps and %s', (_, paces) => {
  for (const session of everySession(paces).map(worded)) {
    const bytes = writeFitWorkout({ session, name: 'Limiar 4 × 8', date: '2027-01-06', index: 0 });
    expect(decodeFit(bytes)).toEqual({ ...asPlanned(session), name: 'Limiar 4 × 8' });
    // Older watches take no more.
    expect(session.steps.length).toBeLessThanOrEqual(50);
  }
});

test('every ride’s ZWO file holds its steps at the middle of their targets', () => {
  for (const session of everySession()
    .filter(({ sport }) => sport === 'cycle')
    .map(worded)) {
    const name = 'Over & <under>';
    const blocks = session.steps.map(({ kind, durationS, target }) => {
      if (target === null)
        return { durationS, name: kind === 'recover' ? 'SteadyState' : 'FreeRide' };
      return { durationS, watts: expect.closeTo((target.low + target.high) / 2, 0) };
    });
    expect(decodeZwo(writeZwo({ session, name, thresholdPowerW: 250 }))).toMatchObject({
      name,
      blocks,
    });
  }
});

const sessionsOf = async (athlete) =>
  (await planOf(athlete)).week.days.flatMap(({ date, sessions }) =>
    sessions.map((session, index) => ({ ...session, path: `/v1/plan/sessions/${date}/${index}` })),
  );

test('a runner’s sessions come one by one, and the week as a ZIP', async () => {
  const athlete = await runnerWithPlan(server, '2027-01-04', { daysPerWeek: 6 });
  const sessions = await sessionsOf(athlete);
  const runs = sessions.filter(({ sport }) => sport === 'run');
  for (const run of runs) {
    const { body, headers } = await athlete.get(`${run.path}?format=fit`);
    expect(decodeFit(body)).toEqual({
      ...asPlanned(run),
      name: expect.stringContaining(run.title),
    });
    expect(headers.get('content-disposition')).toMatch(/"2027-01-\d\d-\d-run\.fit"/);
  }

  const week = unzipSync(Uint8Array.from((await athlete.get('/v1/plan/files/2027-01-04')).body));
  expect(Object.values(week).map(decodeFit)).toMatchObject(runs.map(asPlanned));

  const codeOf = async (path, caller = athlete) => (await caller.get(path)).body.error.code;
  expect(await codeOf(sessions.find(({ sport }) => sport === 'strength').path)).toBe(
    'noSessionFile',
  );
  expect(await codeOf(`${runs[0].path}?format=zwo`)).toBe('noPowerTargets');
  expect(await codeOf(`${runs[0].path}?format=pdf`)).toBe('invalid');
  expect(await codeOf('/v1/plan/sessions/2027-01-04/9')).toBe('notFound');
  expect(await codeOf(runs[0].path, await server.newAthlete())).toBe('notFound');
});

test('a cyclist with a threshold power gets each ride as ZWO too', async () => {
  const athlete = await server.newAthlete({ sport: 'cycle', thresholdPowerW: 250 });
  await athlete.post('/v1/plan');
  const ride = (await sessionsOf(athlete)).find(({ sport }) => sport === 'cycle');
  const [{ durationS, target }] = ride.steps;
  const { blocks } = decodeZwo((await athlete.get(`${ride.path}?format=zwo`)).body);
  expect(blocks[0]).toMatchObject({
    durationS,
    watts: expect.closeTo((target.low + target.high) / 2, 0),
  });

  const week = unzipSync(Uint8Array.from((await athlete.get('/v1/plan/files/2027-01-04')).body));
  expect(Object.keys(week).slice(0, 2)).toEqual([
    expect.stringMatching(/fit$/),
    expect.stringMatching(/zwo$/),
  ]);
});
