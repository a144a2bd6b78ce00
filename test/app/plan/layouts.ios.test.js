import { groupRepeats } from '../../../src/lib/plan/groupRepeats';
import { seasonOf } from '../../../src/lib/plan/season';

function written(kinds) {
  const steps = kinds.split(' ').map((kind) => ({ kind, zone: 2, durationS: 60 }));
  return groupRepeats(steps).map(
    ({ times, steps: round }) => `${times} × ${round.map(({ kind }) => kind).join(' ')}`,
  );
}

test.each([
  ['easy', ['1 × easy']],
  [
    'warmUp fast recover fast recover fast coolDown',
    ['1 × warmUp', '3 × fast recover', '1 × coolDown'],
  ],
  ['fast recover fast recover coolDown', ['2 × fast recover', '1 × coolDown']],
  ['under over recover under over', ['2 × under over recover']],
  ['under over under', ['1 × under', '1 × over', '1 × under']],
])('%s is written as a coach would', (kinds, groups) => {
  expect(written(kinds)).toEqual(groups);
});

test('a season is charted by distance only when every week has one', () => {
  const week = (weekStart, block, distanceM) => ({
    weekStart,
    block,
    distanceM,
    longestM: 9000,
    minutes: 200,
    longestMin: 60,
  });
  const weeks = [week('2027-01-04', 'build', 40_000), week('2027-01-11', 'taper', 20_000)];
  const after = (past) => seasonOf({ pastWeeks: [past], weeks }, '2027-01-04');

  const { bars, blocks } = after(week('2026-12-28', 'build', 30_000));
  expect(bars.map(({ when, total }) => [when, total])).toEqual([
    ['past', 30_000],
    ['now', 40_000],
    ['ahead', 20_000],
  ]);
  expect(blocks).toEqual([
    { block: 'build', weekCount: 2, isNow: true },
    { block: 'taper', weekCount: 1, isNow: false },
  ]);
  expect(after(week('2026-12-28', 'build', null)).bars[1]).toMatchObject({
    total: 200,
    longest: 60,
  });
});
