// Everyday requests for a change of plan are heard without a model.
import { planRequestIn } from '@passada/domain/coach/planRequest';

const [WED, THU, FRI, SAT, SUN] = ['06', '07', '08', '09', '10'].map((day) => `2027-01-${day}`);
const lessTime = (minutes, date = WED) => ({ kind: 'lessTime', minutes, date });

test.each([
  ['I only have 20 minutes today', lessTime(20)],
  ["I've only got twenty-five mins tomorrow", lessTime(25, THU)],
  ['only have half an hour', lessTime(30)],
  ['I just have an hour on Sunday', lessTime(60, SUN)],
  ['I only have 1.5 hours on Sunday', lessTime(90, SUN)],
  ['Só tenho 20min hj', lessTime(20)],
  ['so tenho 1h15 no sábado', lessTime(75, SAT)],
  ['Tenho apenas uma hora e meia domingo', lessTime(90, SUN)],
  ['Yesterday was hard, and I only have 20 minutes today', lessTime(20)],
  ['I’m travelling on Saturday.', { kind: 'away', date: SAT, toDate: SAT }],
  ['Vou viajar no fim de semana', { kind: 'away', date: SAT, toDate: SUN }],
  ["I'm away until Friday", { kind: 'away', date: WED, toDate: FRI }],
  ['Can you move Saturday’s run to Sunday?', { kind: 'move', date: SAT, toDate: SUN }],
  ['passa o treino de hoje pra amanhã', { kind: 'move', date: WED, toDate: THU }],
  ['tô gripada', { kind: 'ill' }],
  ["I'm sick of hills", null],
  ['I ran only 20 minutes today', null],
  ['Why do I only have 20 minutes today?', null],
  ['How was my last run?', null],
])('%s', (text, request) => {
  expect(planRequestIn(text, WED)).toEqual(request);
});
