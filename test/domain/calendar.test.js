import {
  addDays,
  ageOn,
  instantIn,
  isPlainDate,
  wallClockIn,
  weekStartOf,
} from '@passada/domain/calendar';
import fc from 'fast-check';

test('Sunday at 22:30 in São Paulo is still Sunday, and that week', () => {
  const { date, time } = wallClockIn('America/Sao_Paulo', '2027-01-11T01:30:00Z');
  expect([date, time, weekStartOf(date)]).toEqual(['2027-01-10', '22:30', '2027-01-04']);
});

test.each([
  ['UTC', '2027-01-04', '2027-01-04T00:00:00.000Z'],
  ['Etc/GMT+3', '2027-01-04', '2027-01-04T03:00:00.000Z'],
  ['Asia/Kathmandu', '2027-01-04', '2027-01-03T18:15:00.000Z'],
  // Clocks skipped this midnight, so the day began at 01:00.
  ['America/Sao_Paulo', '2018-11-04', '2018-11-04T03:00:00.000Z'],
])('in %s, %s begins at %s', (timeZone, date, instant) => {
  expect(instantIn(timeZone, date).toISOString()).toBe(instant);
});

test('a day begins exactly where the day before ends, in any zone', () => {
  const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'), 'America/Santiago');
  const property = fc.property(zones, fc.nat(730), (timeZone, days) => {
    const date = addDays('2026-01-01', days);
    const start = instantIn(timeZone, date).getTime();
    expect(wallClockIn(timeZone, start).date).toBe(date);
    expect(wallClockIn(timeZone, start - 1).date).toBe(addDays(date, -1));
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('someone born on 29 February has their birthday on 1 March in other years', () => {
  expect(['2027-02-28', '2027-03-01'].map((day) => ageOn('2012-02-29', day))).toEqual([14, 15]);
});

test.each(['2027-02-29', '2027-13-01', '4/1/2027', '2027-01-04T00:00', '', null])(
  '%j is no plain date',
  (text) => {
    expect(isPlainDate(text)).toBe(false);
  },
);
