// The days that a model heard are worked out by us, here on Wednesday 6 January 2027.
import { requestOf } from '@passada/domain/coach/request';

const calendar = {
  today: '2027-01-06',
  days: [
    { date: '2027-01-07', durationMin: 50, sessions: [{ type: 'interval', sport: 'run' }] },
    { date: '2027-01-09', durationMin: 80, sessions: [{ type: 'long', sport: 'run' }] },
  ],
};
const span = (date, toDate) => ({ date: `2027-01-${date}`, toDate: `2027-01-${toDate}` });

test.each([
  [{ kind: 'away', date: 'Monday', toDate: 'Friday' }, span('11', '15')],
  [{ kind: 'away', date: 'next Monday', toDate: 'next Friday' }, span('11', '15')],
  [{ kind: 'away', toDate: 'sexta-feira' }, span('06', '08')],
  [{ kind: 'away', date: 'this weekend' }, span('09', '10')],
  [{ kind: 'away', date: 'semana que vem' }, span('11', '17')],
  [{ kind: 'away', date: 'tomorrow', days: 3 }, span('07', '09')],
  [{ kind: 'away', date: '12 January', toDate: '2027-01-14' }, span('12', '14')],
  [{ kind: 'move', date: 'Saturday', toDate: 'Friday' }, span('09', '08')],
  [{ kind: 'move', date: 'Tuesday', toDate: 'Thursday' }, span('12', '14')],
  [{ kind: 'move', date: 'o longão', toDate: 'domingo' }, span('09', '10')],
  [{ kind: 'skip', date: 'the intervals' }, { date: '2027-01-07' }],
  [
    { kind: 'swapSport', sport: 'cycle' },
    { date: '2027-01-06', sport: 'cycle' },
  ],
  [
    { kind: 'lessTime', date: 'sábado', minutesLess: 10 },
    { date: '2027-01-09', minutes: 70 },
  ],
  [{ kind: 'easier', date: 'amanhã' }, { date: '2027-01-07' }],
  [{ kind: 'harder', date: 'this week' }, { date: null }],
  [{ kind: 'ill', toDate: 'Friday' }, { days: 3 }],
  [
    { kind: 'pain', date: 'today', place: 'knee', level: 5 },
    { date: null, place: 'knee', level: 5 },
  ],
])('%j', (heard, request) => {
  expect(requestOf({ days: null, ...heard }, calendar)).toMatchObject({
    kind: heard.kind,
    ...request,
  });
});

test.each([
  ['Estou fora até sexta', 'sexta', span('06', '08')],
  ['Away till Sunday', 'Sunday', span('06', '10')],
  ['Away on Friday, until late', 'Friday', span('08', '08')],
  ['Viajo sexta, até amanhã!', 'sexta', span('08', '08')],
])('a trip with one day named: %s', (message, date, days) => {
  expect(requestOf({ kind: 'away', date }, calendar, message)).toEqual({ kind: 'away', ...days });
});

test.each([
  ['cycle', 'Something else tomorrow', 'cycle'],
  ['bike', 'Something else tomorrow', 'cycle'],
  ['Caminhada', 'Outra coisa amanhã', 'walk'],
  [null, 'Swap tomorrow’s run for a ride', 'cycle'],
  [null, 'A walk or a ride tomorrow?', null],
  ['swim', 'I rode today, so a swim tomorrow', 'swim'],
])('another sport, heard as %s in “%s”', (sport, message, wanted) => {
  const request = requestOf({ kind: 'swapSport', date: 'tomorrow', sport }, calendar, message);
  expect(request).toEqual({ kind: 'swapSport', date: '2027-01-07', sport: wanted });
});
