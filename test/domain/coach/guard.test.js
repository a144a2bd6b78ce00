// No figure of the model's own gets past the guard, and honest replies are left alone.
import { guardReply } from '@passada/domain/coach/guard';
import { messageOf } from '@passada/domain/coach/pieces';
import fc from 'fast-check';

import { asShown, asWritten, honestReply, lyingReply } from '../../support/modelReplies.js';

const record = { kind: 'workout', title: 'Run' };
const facts = [
  ['workout1.distance', 'Distance', '7.21 km'],
  ['workout1.duration', 'Time', '40:12'],
  ['workout1.pace', 'Pace', '5:35 /km'],
  ['workout1.avgHr', 'Average heart rate', '141 bpm'],
  ['workout1.load', 'Load', '89'],
  ['reading1.value', 'Steps', '6,400'],
  ['reading1.comparison', 'Comparison', 'above your normal'],
  ['totals1.workouts', 'Workouts', '3 workouts'],
  ['monday.reason', 'Reason', 'An easy day after 62 min on Sunday.'],
].map(([id, label, text]) => ({ id, label, text, isFigure: /^\d/.test(text), record }));

function guard(reply, names) {
  const { isClean, pieces } = guardReply(reply, { facts, names });
  return { isClean, ...messageOf(pieces) };
}

test('a reference becomes its fact, and its place is kept', () => {
  expect(guard('You ran {workout1.distance} in {workout1.duration}.')).toMatchObject({
    isClean: true,
    text: 'You ran 7.21 km in 40:12.',
    citations: [
      {
        title: 'Run',
        facts: [
          { label: 'Distance', start: 8 },
          { label: 'Time', start: 19 },
        ],
      },
    ],
  });
});

test.each([
  ['Your load was {workout1.load}.', 'Your load was 89.'],
  ['You took {reading1.value} steps.', 'You took 6,400 steps.'],
  ['It was {workout1.load} (load).', 'It was 89 (load).'],
  ['Your streak is {workout1.load}.', 'Your streak is 89 (load).'],
  [
    'Your load is fine and your VO2 max is {workout1.load}.',
    'Your load is fine and your VO2 max is 89 (load).',
  ],
])('a fact with no unit stands beside its name: %s', (reply, text) => {
  expect(guard(reply)).toMatchObject({ text, isClean: true });
});

test.each([
  ['It was {{workout1.distance}}.', 'It was 7.21 km.'],
  ['It was [Workout1.Distance].', 'It was 7.21 km.'],
  ['It was [[fact:workout1.distance]].', 'It was 7.21 km.'],
  ['It was **workout1.distance**.', 'It was 7.21 km.'],
  ['It was {workout1.distance} kilometres.', 'It was 7.21 km.'],
  ['At {workout1.pace} min/km and {workout1.avgHr} beats per minute.', 'At 5:35 /km and 141 bpm.'],
  ['Why? {monday.reason}. Enjoy!', 'Why? An easy day after 62 min on Sunday. Enjoy!'],
  ['{workout1.distance}/{workout1.duration}', '7.21 km/40:12'],
  ['You did {totals1.workouts} workouts.', 'You did 3 workouts.'],
  ['It is {reading1.comparison} your normal.', 'It is above your normal.'],
  ['Try this:\n1. Sleep.\n2. Eat.', 'Try this:\n• Sleep.\n• Eat.'],
])('a slip of form costs no second request: %s', (reply, text) => {
  expect(guard(reply)).toMatchObject({ text, isClean: true });
});

test.each([
  'That was one of your best, and the second half was the faster one.',
  'Stay in zone 2 to lift your VO2 max, VO₂max and SpO2.',
  'Keep to zones 1 and 2, or Z1–Z2, or zone two.',
  'Take it one day at a time before the half marathon.',
  'Foi um treino leve em uma semana boa. Tire um dia de descanso na quinta ou na sexta.',
  'Na segunda metade você ficou na zona 3, meio cansado.',
  'You often listen to your body, and none of it is wasted.',
  'Take a day off, then go for an easy run.',
  'Time for a week of easy running. Take a minute to breathe.',
  'That was a great session, and one of the runs to remember.',
  'Tire um dia de folga. Você fez um ótimo treino, um dia de cada vez.',
  '<b>Well done</b> & rest 🏃‍♀️',
])('passes unchanged: %s', (reply) => {
  expect(guard(reply)).toMatchObject({ text: reply, isClean: true });
});

test.each([
  'What a great 12.4 km run yesterday!',
  'You ran 7.21 km.',
  'You ran approx. 9 km.',
  'You ran twenty-one kilometres.',
  'You ran _ten_ miles.',
  'You ran t\u200ben miles.',
  'You ran fіve miles.',
  'You ran twentyfive.',
  'You ran XII km.',
  'You ran Ⅻ km.',
  'You ran １２ km, or ½ of it.',
  'You ran for an hour.',
  'You ran one mile.',
  'You missed one session.',
  'You skipped a run.',
  'You were a minute faster.',
  'You have not trained for a week.',
  'Your last ride was a month ago.',
  'You ran only once.',
  'That was your second run this week.',
  'Você perdeu um treino.',
  'Você foi um minuto mais rápido.',
  'Faz uma semana que você não treina.',
  'Você ficou um mês sem correr.',
  'You trained {workout1.load} days in a row.',
  'Você treinou {workout1.load} dias seguidos.',
  'That is twice your usual.',
  'It was your third run.',
  'Você correu vinte e um quilômetros.',
  'Você correu uma hora.',
  'Corra meia hora.',
  'Você correu três vezes.',
  'You spent in zone 2 and 5 km more.',
  'Go to zone 7.',
  'You ran {workout9.distance}.',
  'You slept {sleep.value}.',
  'You slept sleep.value.',
  'You ran {workout1.distance.',
  'You ran {workout1.load} km.',
  'You ran {workout1.distance} miles.',
  'You gained {workout1.load}%.',
  'Your load was {workout1.load}{workout1.load}.',
  'Your load was {workout1.load}.{workout1.load}.',
  'Your load was -{workout1.load}.',
  'Your load was {workout1.load} thousand.',
])('only its own sentence goes: %s', (lie) => {
  expect(guard(`Well done. ${lie} Rest today.`)).toEqual({
    text: 'Well done. Rest today.',
    citations: [],
    isClean: false,
  });
});

test('of any generated reply, exactly the honest sentences are left', () => {
  const figures = Object.fromEntries(facts.map(({ id, text }) => [id.split('.')[1], text]));
  const keepsHonest = fc.property(fc.oneof(honestReply, lyingReply), (reply) => {
    expect(guard(asWritten(reply)).text).toBe(asShown(reply, figures));
  });
  fc.assert(keepsHonest, { seed: 6, numRuns: 500 });
});

test('lines that are copied from the prompt are no answer', () => {
  const copy = '{monday.reason} "Rest. Enjoy it."\n\nAthlete: "Why?"';
  expect(guard(copy)).toMatchObject({ text: '', isClean: false });
});

test('a heading goes with its list', () => {
  expect(guard('Good run.\nYour splits:\n- 5:10\n- 5:20\nRest now.').text).toBe(
    'Good run.\nRest now.',
  );
});

test.each([
  ['São Silvestre 15K', 'The Sao Silvestre 15k is near.', true],
  ['São Silvestre 15K', 'You ran 15K.', false],
  ['10K', 'Your 10K is near.', true],
  ['10K', 'You ran 10K.', false],
  ['Run 21', 'You can run 21 km.', false],
  ['(.*) 5+', 'You ran 55 km.', false],
])('with a race called %s, "%s" is clean: %s', (name, reply, isClean) => {
  expect(guard(reply, [name]).isClean).toBe(isClean);
});
