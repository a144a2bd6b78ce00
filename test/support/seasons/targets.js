// What each story must show: `[what, figure, { atLeast, atMost }]`.
import { enduranceIn, hardMinutesIn, holding, isHard, longestIn, minutesIn } from './facts.js';
import { nameOf } from './print.js';
import { marathonerWithFlu, missesWednesdays, STORIES } from './stories.js';

const each = ({ weeks }, measure) => weeks.map(({ days }) => measure(days));
const sessionsOf = ({ weeks }) => weeks.flatMap(({ days }) => enduranceIn(days));
const fullWeeksOf = ({ weeks }) => ({
  weeks: weeks.slice(
    0,
    weeks.findIndex(({ kind }) => kind === 'taper'),
  ),
});

function marathoner(habits) {
  const season = STORIES.marathoner(habits);
  const longs = each(season, longestIn);
  const isNearPeak = longs.map((minutes) => minutes >= 0.9 * Math.max(...longs));
  return [
    [
      'the fewest runs in a full week',
      Math.min(...each(fullWeeksOf(season), (days) => enduranceIn(days).length)),
      { atLeast: 5 },
    ],
    [
      'hard minutes in the first week, after a usual 54',
      hardMinutesIn(holding(season.weeks[0].days, isHard)),
      { atLeast: 43, atMost: 60 },
    ],
    ['the largest week', Math.max(...each(season, minutesIn)), { atLeast: 391 }],
    ['the longest run', Math.max(...longs), { atLeast: 155 }],
    ['long runs near that', isNearPeak.filter(Boolean).length, { atMost: 4 }],
    [
      'of those, in consecutive weeks',
      isNearPeak.filter((isNear, at) => isNear && isNearPeak[at - 1]).length,
      { atMost: 0 },
    ],
    [
      'long runs with race pace',
      sessionsOf(season).filter(({ kind }) => kind === 'longRacePace').length,
      { atLeast: 3 },
    ],
    [
      'different hard sessions',
      new Set(sessionsOf(season).filter(isHard).map(nameOf)).size,
      { atLeast: 10 },
    ],
  ];
}

function firstMarathoner(habits) {
  const season = STORIES.firstMarathoner(habits);
  return [
    ['the longest run', Math.max(...each(season, longestIn)), { atLeast: 145 }],
    ['the largest week', Math.max(...each(season, minutesIn)), { atLeast: 270 }],
  ];
}

const halfMarathoner = (habits) => [
  [
    'the longest run',
    Math.max(...each(STORIES.halfMarathoner(habits), longestIn)),
    { atLeast: 100 },
  ],
];

function duathlete(habits) {
  const days = fullWeeksOf(STORIES.duathlete(habits)).weeks.flatMap((week) => week.days);
  const isRehearsal = ({ sessions }) => `${sessions.map(({ sport }) => sport)}` === 'run,cycle,run';
  return [['run-ride-run rehearsals', days.filter(isRehearsal).length, { atLeast: 2, atMost: 3 }]];
}

const unbrokenIn = (days) =>
  Math.max(
    ...enduranceIn(days).flatMap(({ kind, steps, durationMin }) =>
      kind === 'runWalk'
        ? steps.map((step) => (step.kind === 'run' ? step.durationS / 60 : 0))
        : durationMin,
    ),
  );

function newRunner(habits) {
  const season = STORIES.newRunner(habits);
  const [unbroken, minutes] = [each(season, unbrokenIn), each(season, minutesIn)];
  const struggling = STORIES.newRunner({ ...habits, fieldsOf: () => ({ effort: 9 }) });
  return [
    [
      'the week of 30 minutes unbroken',
      unbroken.findIndex((longest) => longest >= 30) + 1,
      { atLeast: 1, atMost: 12 },
    ],
    [
      'the largest step past their longest',
      Math.max(...unbroken.map((longest, at) => longest - Math.max(0, ...unbroken.slice(0, at)))),
      { atMost: 5 },
    ],
    [
      'weeks that shrank',
      minutes.filter((week, at) => at > 0 && week < minutes[at - 1]).length,
      { atMost: 0 },
    ],
    [
      'the longest unbroken run when each is rated 9',
      Math.max(...each(struggling, unbrokenIn)),
      { atMost: 1 },
    ],
  ];
}

function alwaysMissingADay(habits) {
  const season = missesWednesdays(habits);
  const from = season.weeks.findIndex(({ days }) => !days[2].sessions.length);
  const minutes = each(season, minutesIn);
  return [
    ['the first week without it', from + 1, { atLeast: 4, atMost: 4 }],
    ['minutes gained in the ten weeks after', minutes[from + 10] - minutes[from], { atLeast: 10 }],
  ];
}

function flu(habits) {
  const season = fullWeeksOf(marathonerWithFlu(habits));
  const minutes = each(season, minutesIn);
  const beforeMin = minutes.slice(1, 5).reduce((a, b) => a + b) / 4;
  return [
    ['hard minutes in the first week back', hardMinutesIn(season.weeks[6].days), { atMost: 0 }],
    [
      'minutes short of the four weeks before, from the third week on',
      Math.max(0, beforeMin - Math.min(...minutes.slice(8))),
      { atMost: 5 },
    ],
  ];
}

export const TARGETS = {
  Marathoner: marathoner,
  'First marathon': firstMarathoner,
  'Half marathon': halfMarathoner,
  Duathlete: duathlete,
  'New runner': newRunner,
  'Always missing Wednesday': alwaysMissingADay,
  Flu: flu,
};
