// Whole simulated seasons: a small seeded run of what the bench does at length.
import { formatFor } from '@passada/domain/format';
import { wordProposal } from '@passada/domain/plan';
import { LANGUAGES, textFor } from '@passada/domain/text';

import { everySession } from '../../support/everySession.js';
import { createAccount } from '../../support/seasons/account.js';
import { NO_TRAINING_WHILE_ABSENT } from '../../support/seasons/dayRules.js';
import { enduranceIn, hardMinutesIn, minutesIn } from '../../support/seasons/facts.js';
import { createJudge } from '../../support/seasons/judge.js';
import { inventAthlete } from '../../support/seasons/population.js';
import { nameOf } from '../../support/seasons/print.js';
import { addHistory, liveSeason } from '../../support/seasons/season.js';
import { STORIES } from '../../support/seasons/stories.js';
import { TARGETS } from '../../support/seasons/targets.js';
import { RUNNING_HABIT } from '../../support/training.js';

const familyOf = ({ sport, kind }) => `${sport}/${kind}`;

describe('invented athletes', () => {
  let seasons;
  beforeAll(() => {
    const invented = Array.from({ length: 40 }, (_, index) =>
      liveSeason(inventAthlete(index + 1, 16)),
    );
    const speedy = STORIES.marathoner({ race: null, weeks: 12 });
    seasons = [...invented, speedy, ...Object.values(STORIES).map((story) => story())];
  });

  test('break no rule', () => {
    expect(seasons.flatMap(({ proposals }) => proposals).length).toBeGreaterThan(600);
    expect(seasons.flatMap(({ faults }) => faults)).toEqual([]);
  });

  test('meet every family of session but a ride’s test, which needs a power meter', () => {
    const met = new Set(
      seasons.flatMap(({ weeks }) => weeks.flatMap(({ days }) => enduranceIn(days))).map(familyOf),
    );
    expect(
      everySession()
        .map(familyOf)
        .filter((family) => !met.has(family)),
    ).toEqual(['cycle/test']);
  });

  test.each(LANGUAGES)('read whole sentences in %s', (language) => {
    const words = { t: textFor(language), format: formatFor({ language, units: 'metric' }) };
    const texts = seasons.flatMap(({ proposals, account: { zones } }) =>
      proposals.flatMap((proposal) => {
        const { title, reason, advice, offers, figures, days } = wordProposal(
          { ...proposal, old: null },
          { ...words, zones },
        );
        const parts = [advice, ...offers, ...figures.limits].map(({ text }) => text);
        const ofDay = (day) => [
          day.title,
          day.reason,
          ...day.sessions.map(({ purpose }) => purpose),
          ...day.steps.map(({ name }) => name),
        ];
        return [title, reason, ...parts, ...days.flatMap(ofDay)];
      }),
    );
    expect(
      [...new Set(texts)].filter((text) =>
        /^$|{{|[Pp]lan\.\w|NaN|undefined|\[object| {2}| [.,]/.test(text),
      ),
    ).toEqual([]);
  });
});

describe('the judge', () => {
  test('notices a week that breaks rules', () => {
    const account = createAccount({}, '2027-01-04');
    addHistory(account, RUNNING_HABIT, { until: '2027-01-04', weeks: 6 });
    const instant = account.at('2027-01-04');
    const proposal = account.ask(instant, { kind: 'first' });
    proposal.week.days[1].sessions = proposal.week.days[2].sessions;

    expect(createJudge(account).faultsOf(proposal, instant).join()).toMatch(
      /no hard day follows another.*no more days than chosen.*load buys minutes only in its own sport/,
    );
  });

  test('notices a plan that forgets an approved illness', () => {
    const forgetful = (...answers) => {
      const account = createAccount(...answers);
      return {
        ...account,
        approve: ({ effects }) => account.approve({ effects: { ...effects, absences: null } }),
      };
    };
    const requestOn = (date) => date === '2027-01-09' && { kind: 'ill', days: 7 };
    expect(liveSeason({ weeks: 2, requestOn }, forgetful).faults).toContain(
      `${NO_TRAINING_WHILE_ABSENT} (in force, 2027-01-11)`,
    );
  });
});

describe.each([true, false])('with a strap: %s', (hasStrap) => {
  test.each(Object.keys(TARGETS))('%s', (story) => {
    const missed = TARGETS[story]({ hasStrap }).filter(
      ([, figure, { atLeast = -Infinity, atMost = Infinity }]) =>
        !(figure >= atLeast && figure <= atMost),
    );
    expect(missed).toEqual([]);
  });
});

test('a marathoner tapers to about half with a little intensity, races and recovers', () => {
  const [peak, taper, race, after] = STORIES.marathoner().weeks.slice(-5);
  expect([taper.kind, race.kind, after.kind]).toEqual(['taper', 'race', 'recovery']);
  expect(minutesIn(race.days) / minutesIn(peak.days)).toBeCloseTo(0.45, 1);
  expect(hardMinutesIn(race.days)).toBeGreaterThan(8);
  expect(race.days.map(({ sessions }) => sessions[0]?.kind).slice(5)).toEqual([undefined, 'race']);
});

test.each([
  [
    'asPlanned',
    [
      'Brisk walk 3 × 2',
      'Brisk walk 4 × 2',
      'Brisk walk 4 × 3',
      'Brisk walk 4 × 4',
      'Brisk walk 4 × 5',
    ],
  ],
  [
    'partial',
    [
      'Brisk walk 3 × 2',
      'Brisk walk 4 × 2',
      'Brisk walk 4 × 3',
      'Brisk walk 4 × 3',
      'Brisk walk 4 × 2',
    ],
  ],
])('a dose follows its verdicts: %s from the third week', (verdict, names) => {
  const fieldsOf = (_, date) => ({
    review: { verdict: date < '2027-01-18' ? 'asPlanned' : verdict, efforts: [] },
  });
  const { weeks } = STORIES.walker({ weeks: 5, hasStrap: false, fieldsOf });
  expect(
    weeks.map(({ days }) => nameOf(enduranceIn(days).find(({ kind }) => kind === 'brisk'))),
  ).toEqual(names);
});

test.each([
  ['a new runner who starts again after missing runs', 48],
  ['a runner whose very long run was shorter than planned', 56],
  ['a duathlete with one day for running', 673],
  ['a cyclist who steps back after missing the long ride', 468],
  ['a walker who joins late on a Saturday', 1164],
])('no rule breaks in forty weeks for %s', (_, seed) => {
  expect(liveSeason(inventAthlete(seed, 40)).faults).toEqual([]);
});

describe('what a proposal says is true of its week', () => {
  const figuresOf = (proposal, ...codes) =>
    proposal.reasons.find(({ code }) => codes.includes(code));

  test('the minutes done leave out strength, as those of the new week do', () => {
    const [, second] = STORIES.newRunner({ weeks: 1 }).proposals;
    expect(figuresOf(second, 'allDone').doneMin).toBe(90);
  });

  test('a new runner in short sessions is told the run that they hold', () => {
    const { proposals } = STORIES.newRunner({ weeks: 12, profile: { weeklyLimitMin: 75 } });
    expect(figuresOf(proposals.at(-1), 'stageUp', 'stageAgain')).toEqual({
      code: 'stageAgain',
      unbrokenMin: 20,
    });
  });

  test.each([
    ['a walker', () => STORIES.walker().proposals],
    ['someone who has just learnt to run', () => STORIES.newRunner().proposals],
    ['a marathoner in the month after', () => STORIES.marathoner({ weeks: 19 }).proposals],
  ])('%s builds endurance, and is not told of speed', (_, proposalsOf) => {
    const emphases = proposalsOf().flatMap(
      (one) => figuresOf(one, 'endurance', 'threshold', 'speed')?.code ?? [],
    );
    expect(new Set(emphases)).toEqual(new Set(['endurance']));
  });
});

test('a comeback’s first whole week has its hard days, although a step-back week is due', () => {
  const { weeks, faults } = STORIES.marathoner({
    requestOn: (date) => date === '2027-02-01' && { kind: 'ill', days: 7 },
  });
  expect(weeks.slice(5, 8).map(({ days }) => hardMinutesIn(days) > 0)).toEqual([
    false,
    false,
    true,
  ]);
  expect(faults).toEqual([]);
});

test.each([
  ['startRunning', 0],
  ['getFaster', 15],
])('a new runner with the goal %s gets no paces out of their run-walks', (goal, firstWeek) => {
  const { weeks } = STORIES.newRunner({
    profile: { goal },
    fieldsOf: ({ durationMin }) => ({ distanceM: 115 * durationMin }),
  });
  const hasPace = ({ days }) =>
    enduranceIn(days).some(({ steps }) => steps.some(({ target }) => target));
  expect(weeks.findIndex(hasPace) + 1).toBe(firstWeek);
});
