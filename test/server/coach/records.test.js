// Which records a question brings to the coach, and which more its model can look up.
import { startModel } from '../../../dev/servers/model.js';
import { toolCall } from '../../../dev/servers/modelAnswers.js';
import { addWorkout, ask } from '../../support/coach.js';
import { serverForTests } from '../../support/serverForTests.js';
import { approve, planOf, syncHabit } from '../../support/training.js';

const server = serverForTests({ standIns: { model: startModel } });

let athlete;
const replyTo = async (text) => (await ask(athlete, text)).body.reply;
const factsSent = () =>
  server.model.requests
    .at(-1)
    .messages.slice(-3)
    .map(({ content }) => content)
    .join();
const sync = (...readings) =>
  athlete.post('/v1/sync', {
    readings: readings.map((reading) => ({ ...reading, externalId: reading.at, origin: 'watch' })),
  });
const night = (date, value) => ({
  kind: 'sleep',
  startAt: `${date}T01:00:00Z`,
  at: `${date}T09:00:00Z`,
  value,
});

beforeEach(async () => {
  server.model.willAnswer();
  athlete = await server.newAthlete({ weekdays: [0, 2, 4, 5] });
});

describe('with a few records', () => {
  const NOVEMBER = { from: '2026-11-01', to: '2026-11-30' };

  beforeEach(async () => {
    const runs = {
      '2026-10-05': 5000,
      '2026-11-02': 6000,
      '2026-11-09': 7500,
      '2027-01-02': 4000,
      '2027-01-04': 3000,
    };
    for (const [date, distanceM] of Object.entries(runs)) {
      await addWorkout(athlete, { startAt: `${date}T10:00:00Z`, distanceM });
    }
    await sync(night('2026-11-12', 365), night('2027-01-03', 400), night('2027-01-04', 444));
  });

  test.each([
    ['Como dormi ontem à noite?', '7 h 24 min', { kind: 'reading', date: '2027-01-04' }],
    ['How did I sleep on 12 November?', '6 h 5 min', { subject: 'sleep', date: '2026-11-12' }],
    ['Quantos km corri até agora?', '7.00 km', { kind: 'totals', subject: 'run' }],
    [
      'How does this week compare with last?',
      '1.00 km less',
      { kind: 'totals', from: '2027-01-04' },
    ],
    ['How far did I run last week?', '4.00 km', { from: '2026-12-28', date: '2027-01-03' }],
    ['What is my weight?', '70.0 kg', { subject: 'weight' }],
  ])('"%s" is answered from the right one', async (question, figure, citation) => {
    const { text, citations } = await replyTo(question);
    expect(text).toContain(figure);
    expect(citations[0]).toMatchObject(citation);
  });

  test('this week, last week and last night are always there', async () => {
    server.model.willAnswer('{thisWeek.distance} after {lastWeek.distance}, on {lastNight.value}.');
    expect((await replyTo('Hello')).text).toBe('3.00 km after 4.00 km, on 7 h 24 min.');
  });

  test.each([
    [{ topic: 'day', from: '2026-11-02' }, '{workout2.distance}', '6.00 km'],
    [{ topic: 'totals', ...NOVEMBER, sport: 'run' }, '{totals1.distance}', '13.50 km'],
    [
      { topic: 'totals', ...NOVEMBER, otherFrom: '2026-10-01', otherTo: '2026-10-31' },
      '{comparison1.distance}',
      '8.50 km more',
    ],
    [{ topic: 'sleep', ...NOVEMBER }, '{reading1.value}', '6 h 5 min'],
  ])('looking up %j gives facts to cite', async (input, reference, figure) => {
    server.model.willAnswer(toolCall('look_up', input), `It is ${reference}.`);
    expect((await replyTo('Tell me')).text).toBe(`It is ${figure}.`);
    expect(server.model.requests[1].messages.at(-1)).toMatchObject({
      role: 'tool',
      content: expect.stringContaining(reference),
    });
  });

  test('a model that never stops looking up is cut off, and what it found is told', async () => {
    server.model.willAnswer(
      ...Array(9).fill(toolCall('look_up', { topic: 'totals', ...NOVEMBER })),
    );
    expect((await replyTo('Tell me')).text.match(/13\.50 km/g)).toHaveLength(1);
    expect(server.model.requests).toHaveLength(3);
  });
});

test('every reading counts in an average, and a stage 3 pressure that is cited warns', async () => {
  const pressure = (at, value, value2) => ({
    kind: 'bpSys',
    at: `2027-01-${at}:00:00Z`,
    value,
    value2,
  });
  await sync(
    pressure('03T11', 118, 76),
    pressure('03T13', 142, 92),
    pressure('03T15', 185, 120),
    pressure('03T17', 125, 80),
  );
  const { text, warning } = await replyTo('What was my blood pressure yesterday?');
  expect(text).toMatch(/143\/92 mmHg .* between 118\/76 mmHg and 185\/120 mmHg/);
  expect(warning).toContain('185/120');
});

test('the coach states no pace that the report hides', async () => {
  await addWorkout(athlete, { distanceM: 40, durationS: 1800 });
  expect((await replyTo('How was my last run?')).text).toContain('30:00');
  expect(factsSent()).not.toContain('.pace}');
});

test('in a season, it has the goal, predictions, paces, reviews, reasons and fuel', async () => {
  const habit = [
    [0, 'run', 45],
    [2, 'run', 50],
    [4, 'run', 45],
    [5, 'run', 100],
  ];
  await syncHabit(athlete, { habit, until: '2027-01-04' });
  const race = await addWorkout(athlete, {
    startAt: '2026-12-20T10:00:00Z',
    distanceM: 10_000,
    durationS: 2900,
    avgHr: 176,
  });
  await athlete.patch(`/v1/workouts/${race.id}`, { isRace: true });
  await athlete.put('/v1/race', { date: '2027-04-11', distanceM: 21_097 });
  await athlete.post('/v1/plan');
  await approve(athlete, (await athlete.post('/v1/proposals', {})).body);
  const { week, goal } = await planOf(athlete);
  const {
    reason,
    sessions: [long],
  } = week.days[5];

  await replyTo('Why is Saturday so long, and what do I eat?');
  for (const words of [reason, long.purpose, long.fuel, goal.title])
    expect(factsSent()).toContain(words);

  const { outlook } = (await athlete.get('/v1/race')).body;
  expect((await replyTo('Am I on track for my race?')).text).toContain(outlook.text);
  expect((await replyTo('What are my paces?')).text).toMatch(
    /10 km in 4\d:\d\d.*easy pace is \d:\d\d–/,
  );
  expect((await replyTo('What is planned for next Monday?')).citations).toMatchObject([
    { kind: 'day', date: '2027-01-11' },
  ]);

  const { id } = await addWorkout(athlete, {
    startAt: '2027-01-04T10:00:00Z',
    durationS: 600,
    distanceM: 1700,
  });
  const [finding] = (await athlete.get(`/v1/workouts/${id}`)).body.review.findings;
  expect((await replyTo('How was my last run?')).text).toContain(finding.text);
  expect(factsSent()).toContain('{workout1.verdict} "Cut short"');
});
