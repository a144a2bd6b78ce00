// Whole simulated seasons: a small seeded run of what the bench does at length.
import { formatFor } from '@passada/domain/format';
import { wordProposal } from '@passada/domain/plan/wording';
import { LANGUAGES, textFor } from '@passada/domain/text';

import { createAccount } from '../../support/seasons/account.js';
import { enduranceIn, hardMinutesIn, minutesIn } from '../../support/seasons/facts.js';
import { createJudge } from '../../support/seasons/judge.js';
import { inventAthlete } from '../../support/seasons/population.js';
import { addHistory, liveSeason } from '../../support/seasons/season.js';
import {
  beginnerYear,
  duathleteRunMin,
  goalWeekAfterTwoMisses,
  longestBeforeTaper,
  marathonSeason,
} from '../../support/seasons/stories.js';
import { RUNNING_HABIT } from '../../support/training.js';

describe('invented athletes', () => {
  let seasons;
  beforeAll(() => {
    seasons = Array.from({ length: 40 }, (_, index) => liveSeason(inventAthlete(index + 1, 16)));
  });

  test('break no rule', () => {
    expect(seasons.flatMap(({ proposals }) => proposals).length).toBeGreaterThan(600);
    expect(seasons.flatMap(({ faults }) => faults)).toEqual([]);
  });

  test('meet every kind of session', () => {
    const days = seasons.flatMap(({ weeks }) => weeks.flatMap((week) => week.days));
    expect([...new Set(enduranceIn(days).map(({ kind }) => kind))].sort()).toEqual([
      'brisk',
      'cadence',
      'easy',
      'hills',
      'intervals',
      'long',
      'offTheBike',
      'runWalk',
      'strides',
      'tempo',
    ]);
  });

  test.each(LANGUAGES)('read whole sentences in %s', (language) => {
    const wording = { t: textFor(language), format: formatFor({ language, units: 'metric' }) };
    const texts = seasons.flatMap(({ proposals, account: { zones } }) =>
      proposals.flatMap((proposal) => {
        const { title, reason, advice, offers, figures, days } = wordProposal(
          { ...proposal, old: null },
          { ...wording, zones },
        );
        const parts = [advice, ...offers, ...figures.limits].map(({ text }) => text);
        return [
          title,
          reason,
          ...parts,
          ...days.flatMap((day) => [day.title, day.reason, ...day.steps.map(({ name }) => name)]),
        ];
      }),
    );
    expect(
      texts.filter((text) => /^$|{{|plan\.\w|NaN|undefined|\[object| {2}| [.,]/.test(text)),
    ).toEqual([]);
  });
});

test('the judge notices a week that breaks rules', () => {
  const account = createAccount({}, '2027-01-04');
  addHistory(account, RUNNING_HABIT, { until: '2027-01-04', weeks: 6 });
  const instant = account.at('2027-01-04');
  const proposal = account.ask(instant, { kind: 'first' });
  proposal.week.days[1].sessions = proposal.week.days[2].sessions;

  expect(createJudge(account).faultsOf(proposal, instant).join()).toMatch(
    /no hard day follows another.*no more days than chosen.*load buys minutes only in its own sport/,
  );
});

describe('a four-day beginner', () => {
  test('reaches 150 minutes by week 28, within their time limit, with a strap or without', () => {
    const year = beginnerYear();
    expect(year.goalWeek).toBeLessThanOrEqual(28);
    expect(year.mostMin).toBeLessThanOrEqual(180);
    expect(beginnerYear({ hasStrap: false })).toEqual(year);
  });

  test('loses at most three weeks to two missed runs in the first', () => {
    expect(goalWeekAfterTwoMisses() - beginnerYear().goalWeek).toBeLessThanOrEqual(3);
  });

  test.each([1, 2])('never falls below the starter week at 70%% completion (seed %i)', (seed) => {
    expect(beginnerYear({ seed, completion: 0.7 }).leastMin).toBe(60);
  });
});

test('a duathlete’s riding buys no running', () => {
  expect(duathleteRunMin()).toBe(66);
});

test('a marathoner builds the long run, tapers with a little intensity, races and recovers', () => {
  const season = marathonSeason();
  const [taper, race, after] = season.weeks.slice(-3);
  expect(season.faults).toEqual([]);
  expect(longestBeforeTaper(season)).toBeGreaterThanOrEqual(170);
  expect([taper.kind, race.kind, after.kind]).toEqual(['taper', 'race', 'recovery']);
  expect(minutesIn(race.days) / minutesIn(taper.days)).toBeCloseTo(50 / 75, 1);
  expect(hardMinutesIn(race.days)).toBeGreaterThan(0);
  expect(race.days.map(({ sessions }) => sessions[0]?.kind).slice(5)).toEqual([undefined, 'race']);
});
