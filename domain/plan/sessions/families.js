// Every family of sessions. A new one is a row here, and its name and purpose in the catalogues.

/** `count` repetitions of `workMin`, with `restMin` between them. */
const times = (count, workMin, restMin) => ({ worksMin: Array(count).fill(workMin), restMin });

const unbroken = (...minutes) => minutes.map((workMin) => times(1, workMin, 0));

/** One part of a repetition: its step kind, its zone and the name of its pace or power. */
const part = (kind, zone, pace = null, share = 1) => ({ kind, zone, pace, share });

const UNDER_THEN_OVER = [part('under', 4, 'under', 2 / 9), part('over', 4, 'over', 1 / 9)];

/**
 * A row has the spec's `type`, and for a family with work in it:
 *   work         the parts of one repetition
 *   ladder       its doses, the smallest first
 *   timesUsual   the first dose, against the minutes of hard work that the athlete already does
 */
const ANY_SPORT = { easy: { type: 'easy' }, long: { type: 'long' }, race: { type: 'long' } };

const longRacePace = {
  type: 'long',
  work: [part('racePace', 3, 'race')],
  ladder: unbroken(20, 25, 30, 40, 50, 60),
  timesUsual: 1.2,
};

const intervals = {
  type: 'interval',
  work: [part('fast', 5, 'interval')],
  ladder: [
    times(4, 2, 2),
    times(5, 2, 2),
    times(4, 3, 2),
    times(5, 3, 2),
    times(6, 3, 2),
    times(5, 4, 2.5),
    times(6, 4, 2.5),
  ],
  timesUsual: 0.9,
};

const run = {
  ...ANY_SPORT,
  longRacePace,
  intervals,
  runWalk: {
    type: 'easy',
    work: [part('run', 2)],
    ladder: [
      times(8, 1, 1.5),
      times(6, 2, 1.5),
      times(5, 3, 1.5),
      times(3, 5, 3),
      times(2, 8, 5),
      { worksMin: [12, 6], restMin: 4 },
      { worksMin: [16, 4], restMin: 4 },
      { worksMin: [20, 3], restMin: 3 },
      ...unbroken(25, 30),
    ],
  },
  strides: { type: 'easy', work: [part('stride', 3)], ladder: [times(6, 1 / 3, 1)] },
  offTheBike: { type: 'easy', work: [part('quickFeet', 2)], ladder: unbroken(5) },
  progression: {
    type: 'tempo',
    work: [part('steady', 3, 'steady', 1 / 2), part('threshold', 4, 'threshold', 1 / 2)],
    ladder: unbroken(8, 12, 16, 20, 24, 30, 36),
    timesUsual: 1.2,
  },
  steady: {
    type: 'tempo',
    work: [part('steady', 3, 'steady')],
    ladder: unbroken(8, 12, 16, 20, 25, 30, 35, 40, 50),
    timesUsual: 1.4,
  },
  thresholdBlocks: {
    type: 'tempo',
    work: [part('threshold', 4, 'threshold')],
    ladder: [
      times(2, 4, 2),
      times(3, 4, 2),
      times(3, 5, 2),
      times(3, 6, 2),
      times(4, 5, 1),
      times(3, 8, 2),
      times(3, 10, 2),
      times(4, 8, 2),
      times(3, 12, 2),
      times(4, 10, 2),
    ],
    timesUsual: 1.15,
  },
  threshold: {
    type: 'tempo',
    work: [part('threshold', 4, 'threshold')],
    ladder: unbroken(8, 12, 15, 18, 20, 25, 30, 35),
    timesUsual: 1,
  },
  repeats: {
    type: 'interval',
    work: [part('fast', 5, 'repeat')],
    ladder: [times(6, 1, 2), times(8, 1, 2), times(10, 1, 1.5), times(8, 1.5, 2)],
    timesUsual: 0.4,
  },
  hills: {
    type: 'interval',
    work: [part('hill', 4)],
    ladder: [times(8, 1, 1.5), times(10, 1, 1.5), times(8, 1.5, 2), times(7, 2, 2), times(8, 2, 2)],
    timesUsual: 0.55,
  },
  fartlek: {
    type: 'interval',
    work: [part('surge', 4)],
    ladder: [
      times(8, 1, 1),
      times(10, 1, 1),
      times(6, 2, 2),
      times(8, 2, 1),
      times(10, 2, 1),
      times(8, 3, 1.5),
    ],
    timesUsual: 0.8,
  },
  test: { type: 'tempo', work: [part('test', 4)], ladder: unbroken(12) },
};

const rideBlocks = [
  times(2, 4, 3),
  times(2, 6, 3),
  times(2, 8, 4),
  times(2, 10, 4),
  times(3, 8, 4),
  times(3, 10, 5),
  times(3, 12, 5),
  times(2, 20, 5),
];

const cycle = {
  ...ANY_SPORT,
  longRacePace,
  intervals,
  cadence: {
    type: 'easy',
    work: [part('spin', 2)],
    ladder: [times(4, 1, 2), times(6, 1, 2), times(6, 2, 2)],
  },
  tempo: {
    type: 'tempo',
    work: [part('steady', 3, 'steady')],
    ladder: [...rideBlocks, times(2, 25, 5), times(2, 30, 5)],
    timesUsual: 1.5,
  },
  sweetSpot: {
    type: 'tempo',
    work: [part('sweetSpot', 4, 'sweetSpot')],
    ladder: [...rideBlocks, times(3, 15, 5), times(3, 20, 5)],
    timesUsual: 1.25,
  },
  thresholdBlocks: {
    type: 'tempo',
    work: [part('threshold', 4, 'threshold')],
    ladder: rideBlocks,
    timesUsual: 1,
  },
  overUnders: {
    type: 'tempo',
    work: [...UNDER_THEN_OVER, ...UNDER_THEN_OVER, ...UNDER_THEN_OVER],
    ladder: [times(1, 9, 0), times(2, 9, 5), times(3, 9, 5), times(4, 9, 5)],
    timesUsual: 0.9,
  },
  test: { type: 'tempo', work: [part('test', 4)], ladder: unbroken(20) },
};

const walk = {
  ...ANY_SPORT,
  brisk: {
    type: 'easy',
    work: [part('brisk', 2)],
    ladder: [times(3, 2, 2), times(4, 2, 2), times(4, 3, 2), times(4, 4, 2), times(4, 5, 2)],
  },
  hills: {
    type: 'easy',
    work: [part('hill', 2)],
    ladder: [times(4, 1, 2), times(6, 1, 2), times(4, 2, 2), times(6, 2, 2)],
  },
};

export const FAMILIES = { run, cycle, walk };
