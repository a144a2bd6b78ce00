// Every figure that the running estimate rests on. docs/fitness.md gives the method.

export const MODEL = {
  // Fitted on real races: the `predictions` bench prints the best fit. Heart rate gets a little
  // more weight than there, where nobody's own maximum is known.
  trainingReserve: 0.1,
  agePer100Days: 0.06,
  heartRateWeight: 0.2,
  // How far a marathon strays below and above its prediction. Up to 10 km it is `short` of that.
  spread: { below: 0.07, above: 0.175, short: 0.6 },

  // See raceCurve.js. The last two are set by Vickers and Vertosick's survey of runners.
  exponent: 1.07,
  farExponent: 0.09,
  farExponentByVolume: -0.08,
  racePair: { days: 91, leastRatio: 1.2, bendRange: [-0.05, 0.35] },
  volume: { weeks: 8, usualM: 40_000, rangeM: [12_000, 70_000], leastRuns: 8 },

  runs: { speedRangeMps: [1.3, 6.4], mostOverPeers: 0.2, pauseShare: 0.15 },
  // A metre of climb, beyond what any road has, costs as much as so many on the flat.
  hills: { flatMetresPerMetre: 3, gradeRange: [0.01, 0.05] },
  bestRuns: { leastM: 2500, least: 3, most: 7 },
  // Threshold is the middle of zone 4.
  heartRate: { thresholdShare: 0.85, shareRange: [0.4, 1], least: 3, most: 20 },
  // Where even the harder runs stay this far down the reserve, pace alone says little.
  onlyEasy: { shareRange: [0.6, 0.7], heartRateWeight: 0.55 },
  sessions: {
    days: 42,
    least: 2,
    most: 3,
    leastEffortS: 100,
    triedFrom: 0.9,
    missedWeight: 0.5,
    harderShare: 0.96,
  },
  races: {
    days: 365,
    driftPer100Days: 0.04,
    // The last race has the whole say for so many days, and none of its own after so many.
    justRunDays: [7, 28],
    // Hardly anyone runs just this far in training, so it is a race, marked or not.
    marathonRangeM: [42_000, 43_500],
  },
  timeOff: { freeDays: 7, lossPerDay: 0.0025, mostLoss: 0.2, halfRegainedInDays: 42 },

  // As shares of threshold speed.
  paces: {
    steady: [0.88, 0.93],
    threshold: [0.975, 1.005],
    interval: [1.045, 1.085],
    repeat: [1.11, 1.17],
  },
  easyPace: { overUsual: 1.04, highRange: [0.8, 0.85], highestUntested: 0.94, lowOfHigh: 0.89 },
};
