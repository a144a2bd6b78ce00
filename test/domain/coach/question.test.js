// What a question is taken to be about, on Wednesday 6 January 2027.
import { readQuestion } from '@passada/domain/coach/question';

const day = (date) => [{ from: date, to: date }];
const DECEMBER = { from: '2026-12-01', to: '2026-12-31' };
const THIS_WEEK = { from: '2027-01-04', to: '2027-01-06' };
const LAST_WEEK = { from: '2026-12-28', to: '2027-01-03' };

test.each([
  ['How was my last ride?', { topic: 'workout', sport: 'cycle' }],
  ['Qual foi minha última pressão?', { topic: 'bpSys', periods: [] }],
  ['How was Saturday?', { topic: 'day', periods: day('2027-01-02') }],
  ['What is on for Saturday?', { periods: day('2027-01-09') }],
  ['What is planned for Monday?', { periods: day('2027-01-11') }],
  ['Quanto durou a corrida de segunda?', { periods: day('2027-01-04') }],
  ['Quanto treinei na segunda?', { periods: day('2027-01-04') }],
  ['Não sei se vou correr ou se treinarei força na segunda', { periods: day('2027-01-11') }],
  ['What is planned for next Wednesday?', { periods: day('2027-01-13') }],
  ['O que tem na sexta da semana que vem?', { periods: day('2027-01-15') }],
  ['How far did I run last Wednesday?', { periods: day('2026-12-30') }],
  ['Quanto corri em 28 de dezembro?', { topic: 'day', periods: day('2026-12-28') }],
  ['And on Friday, January 8th?', { periods: day('2027-01-08') }],
  ['Como dormi ontem à noite?', { topic: 'sleep', periods: day('2027-01-06') }],
  ['How did I sleep on Sunday night?', { topic: 'sleep', periods: day('2027-01-04') }],
  ['Quantos passos dei ontem?', { topic: 'steps', periods: day('2027-01-05') }],
  ['Quantos km corri até agora?', { topic: 'totals', sport: 'run' }],
  ['How does this week compare with last?', { topic: 'totals', periods: [THIS_WEEK, LAST_WEEK] }],
  ['Compare esta semana com a anterior', { topic: 'totals', periods: [THIS_WEEK, LAST_WEEK] }],
  ['quanto pedalei mês passado', { topic: 'totals', periods: [DECEMBER], sport: 'cycle' }],
  ['Como esta semana se compara com a passada?', { periods: [THIS_WEEK, LAST_WEEK] }],
  ['Quanto corri de segunda até hoje?', { topic: 'totals', periods: [THIS_WEEK] }],
  ['Quantos km pedalei até hoje?', { topic: 'totals', sport: 'cycle' }],
  ['How far did I run in the last three days?', { topic: 'totals', periods: [THIS_WEEK] }],
  ['What did I do 3 days ago?', { topic: 'day', periods: day('2027-01-03') }],
  ['How did I sleep the night before last?', { periods: day('2027-01-05') }],
  ['How many calories did my run burn yesterday?', { topic: 'day', sport: 'run' }],
  ['What did I miss last week?', { topic: 'plan', periods: [LAST_WEEK] }],
  ['What should I eat on my long run?', { topic: 'next', type: 'long' }],
  ['Why did my week change?', { topic: 'proposals' }],
  ['What is my threshold pace?', { topic: 'fitness' }],
  ['Em que fase estou?', { topic: 'race' }],
  [
    ['How far did I ride this week?', 'And in December?'],
    { topic: 'totals', sport: 'cycle', periods: [DECEMBER] },
  ],
  [['How did I sleep in December?', 'And my HRV?'], { topic: 'hrv', periods: [DECEMBER] }],
])('%s', (texts, lookUp) => {
  expect(readQuestion([texts].flat(), '2027-01-06')).toMatchObject([lookUp]);
});

test.each(['What about 31 February?', 'I have cold hands when I run'])(
  '%s names no record',
  (text) => {
    expect(readQuestion([text], '2027-01-06')).toEqual([]);
  },
);
