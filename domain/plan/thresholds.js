// Every number that the planner decides by. docs/training.md explains them to athletes.

export const THRESHOLDS = {
  history: {
    chronicWeeks: 4,
    weeksToBeEstablished: 2,
    // The longest break that Start again sizes a week from, and the four weeks before it.
    daysRead: 91,
    outsizeTimesNext: 2,
    // Anything shorter is a recording started by mistake, and makes no other workout outsize.
    falseStartMin: 5,
    // A workout that averaged this load per minute says nothing about easy minutes.
    maxEasyPrice: 3.5,
    easyPriceSpread: 0.5,
  },
  factor: { spikeRatio: 1.3, spike: 0.9, risingRatio: 1.2, rising: 1.05, steady: 1.1 },
  sports: {
    run: { easyZone: 2, shortestMin: 15, starterMin: 20, longestMin: 180, raceLongMin: 180 },
    walk: { easyZone: 1, shortestMin: 15, starterMin: 20, longestMin: Infinity, raceLongMin: 240 },
    cycle: { easyZone: 2, shortestMin: 20, starterMin: 30, longestMin: Infinity, raceLongMin: 300 },
  },
  starter: { sessions: 3, continuousRunMin: 20, runsToMoveOn: 2, runWalkUntilMin: 50 },
  weeklyTime: {
    timesStartingMin: 1.2,
    perDayMin: { run: 60, walk: 45, cycle: 90, duathlon: 75 },
    raiseBy: 1.15,
    raiseStepMin: 15,
    maxMin: 2400,
  },
  session: { growth: 0.1, growthMin: 5, doneShare: 0.5 },
  longSession: {
    shareBySessions: [1, 0.6, 0.45, 0.35, 0.3],
    maxShare: 0.5,
    fromMin: 30,
    timesOthers: 1.15,
  },
  hard: {
    // What one and two hard days need.
    needs: [
      { sessions: 3, weekMin: 120, hardMin: 8 },
      { sessions: 4, weekMin: 240, hardMin: 20 },
    ],
    // Someone who began with the starter week builds minutes first.
    beginnerWeekMin: 150,
    fastFromWeekMin: 160,
    growthMin: 2,
    maxShare: 0.2,
    // Hard minutes cost easy ones, so they only grow with the part of a week beyond this.
    baseWeekMin: 100,
    maxTempoMin: 40,
    maxFastMin: 24,
    fastShare: 0.4,
    stridesMin: 2,
    stridesFromWeekMin: 90,
    stridesBesideHardMin: 20,
    // An unplanned workout was hard above this load per minute, or with these minutes in zones 4 and 5.
    workoutPrice: 2.9,
    workoutFastMin: 8,
  },
  recovery: { afterWeeks: 3, fromWeekMin: 150, share: 0.9 },
  race: {
    taperShares: [0.75, 0.5],
    restDaysBefore: 1,
    restDaysAfter: 2,
    longShare: 0.9,
    readyShare: 0.9,
    tightShare: 0.7,
    shortMin: 60,
    longMin: 120,
    shareAfterLong: 0.6,
    easyDaysBefore: 2,
    duathlonRunShare: 0.27,
    defaultSpeedMps: { run: 2.5, walk: 1.4, cycle: 6.5 },
    maxDaysAhead: 365,
  },
  startAgain: {
    breakDays: 7,
    shares: [
      { daysOff: 56, share: 0 },
      { daysOff: 28, share: 0.4 },
      { daysOff: 14, share: 0.5 },
      { daysOff: 7, share: 0.7 },
    ],
  },
  keep: { timesChronicMin: 2, timesLongest: 1.3 },
  easierDay: { afterIllnessShare: 0.7, poorNightShare: 0.6, illDays: 3, easyDaysAfterIllness: 3 },
};
