// No figure of the model's own gets past the guard, and honest replies are left alone.
import { guardReply } from '@passada/domain/coach/guard';
import fc from 'fast-check';

import { asShown, asWritten, honestReply, lyingReply } from '../../support/modelReplies.js';

const facts = Object.entries({
  'workout1.distance': '7.21 km',
  'workout1.duration': '40:12',
  'workout1.pace': '5:35 /km',
  'workout1.avgHr': '141 bpm',
  'workout1.load': '89',
  'monday.reason': 'An easy day after 62 min on Sunday.',
}).map(([id, text]) => ({ id, text }));

const guard = (reply, names) => guardReply(reply, { facts, names });

test('a reference becomes its fact, and its place is kept', () => {
  const { text, cited, isClean } = guard('You ran {workout1.distance} in {workout1.duration}.');
  expect([text, isClean]).toEqual(['You ran 7.21 km in 40:12.', true]);
  expect(cited).toEqual([
    { fact: facts[0], start: 8 },
    { fact: facts[1], start: 19 },
  ]);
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
  ['<think>About 7 km.</think>Good run.', 'Good run.'],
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
    cited: [],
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
