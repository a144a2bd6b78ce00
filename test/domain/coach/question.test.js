// What a question is taken to be about, on Wednesday 6 January 2027.
import { readQuestion } from '@passada/domain/coach/question';

const DECEMBER = { from: '2026-12-01', to: '2026-12-31' };

test.each([
  ['How was my last ride?', { topics: expect.arrayContaining(['workout']), sport: 'cycle' }],
  ['Qual foi minha última pressão?', { topics: [], readings: ['bpSys'] }],
  ['How was Saturday?', { dates: ['2027-01-02'] }],
  ['What is on for Saturday?', { dates: ['2027-01-09'] }],
  ['Quanto corri em 28 de dezembro?', { dates: ['2026-12-28'], periods: [] }],
  ['And on Friday, January 8th?', { dates: ['2027-01-08'] }],
  ['What about 31 February?', { dates: [] }],
  [
    'Compare January with December',
    { periods: [{ from: '2027-01-01', to: '2027-01-06' }, DECEMBER] },
  ],
  ['quanto pedalei mês passado', { periods: [DECEMBER], sport: 'cycle' }],
])('%s', (text, reading) => {
  expect(readQuestion(text, '2027-01-06')).toMatchObject(reading);
});
