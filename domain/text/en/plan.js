import reasons from './planReasons.js';

const plan = {
  sports: {
    run: { session: 'run', doing: 'running' },
    walk: { session: 'walk', doing: 'walking' },
    cycle: { session: 'ride', doing: 'riding' },
  },
  restZone: 'Up to Z1',
  sessions: {
    rest: 'Rest',
    strength: 'Strength',
    withStrength: '{{title}} + strength',
    rideThenRun: 'Ride, then run',
    runWalk: 'Run-walk',
    easy_run: 'Easy run',
    easy_walk: 'Easy walk',
    easy_cycle: 'Easy ride',
    long_run: 'Long run',
    long_walk: 'Long walk',
    long_cycle: 'Long ride',
    strides: 'Run with strides',
    cadence_run: 'Cadence run',
    cadence_cycle: 'Cadence ride',
    brisk: 'Brisk walk',
    tempo_run: 'Tempo run',
    tempo_cycle: 'Tempo ride',
    intervals_run: 'Interval run',
    intervals_cycle: 'Interval ride',
    hills_run: 'Hill repeats',
    hills_cycle: 'Climbing repeats',
    offTheBike: 'Run off the bike',
    race: 'Race day',
  },
  steps: {
    warmUp: 'Warm-up',
    coolDown: 'Cool-down',
    walkIn: 'Warm-up walk',
    walkOut: 'Cool-down walk',
    run: 'Gentle run',
    walk: 'Walk',
    easy: 'Easy',
    steady: 'Steady',
    fast: 'Hard',
    hill: 'Uphill',
    recover: 'Recovery',
    stride: 'Stride',
    quickFeet: 'Quick steps',
    spin: 'Fast pedalling',
    brisk: 'Brisk',
    race: 'Race',
    exercise: 'Exercise',
  },
  labels: {
    first: 'First week',
    recovery: 'Recovery week',
    taper: 'Taper week',
    race: 'Race week',
    repeated: 'Repeated week',
    outOfDate: 'Repeated week, out of date',
  },
  proposals: {
    first: 'Your first week',
    nextWeek: 'Next week is ready to review',
    startAgain: 'A fresh start for the week of {{date}}',
    update: 'An updated week is ready to review',
    calendar: 'The week of {{date}}, on your new calendar',
    time: 'A new session time for the week of {{date}}',
    race: 'The week of {{date}}, with your goal in mind',
    history: 'A week that fits your past workouts',
    move: 'Move a day',
    lessTime: 'A shorter day',
    ill: 'Time off to get well',
    away: 'Time off while you’re away',
    poorNight: 'An easier day after a poor night',
  },
  advice: {
    approve: 'We suggest approving this.',
    keep: 'We suggest keeping your current week of {{keptMin}}: it is still within your reach, and this one has only {{plannedMin}}. Reject this, and it repeats.',
    startAgain:
      'We suggest starting again. A new first week gets you back on track sooner, and safely.',
  },
  offers: {
    startAgain: {
      title: 'Start again',
      text: 'Begin with a new, easy first week. Your plan then grows from there.',
    },
    update: {
      title: 'Review an updated week',
      text: 'See the rest of this week planned from your latest workouts.',
    },
    raiseLimit: {
      title: 'Raise your limit to {{weeklyLimitMin}}',
      text: 'You are ready for more than your limit of {{limitMin}} a week, if you have the time.',
    },
  },
  limits: {
    fewDays: 'Your training days can’t hold more without sessions longer than you are used to.',
    daysLeft: 'Only the days still ahead are planned here. Earlier days are not made up for.',
    eased: 'What was taken off this week is not made up for.',
    sportMinutes:
      'You average {{chronicMin}} of {{sport.doing}} a week, so it is held to {{allowedMin}}.',
    weeklyTime: 'Your weekly time limit is {{limitMin}}.',
    sessionLength:
      'No {{sport.session}} goes past {{maxSessionMin}}, as your recent longest counts as {{longestMin}}.',
    recovery: 'A recovery week has at most {{percent}} of your usual minutes, and no hard days.',
    taper: 'The taper holds this week to {{percent}} of your usual minutes.',
  },
  outlook: {
    ready:
      'You have enough time. This race calls for a long {{sport.session}} of {{neededLongMin}}, and following the plan yours reaches {{peakLongMin}}.',
    tight:
      'It will be tight. Growing safely, your long {{sport.session}} reaches {{peakLongMin}}, and this race calls for {{neededLongMin}}. Aim to finish rather than for a time, and take breaks.',
    tooShort:
      'There isn’t enough time to get there safely. Your long {{sport.session}} would reach {{peakLongMin}}, and this race calls for {{neededLongMin}}. Consider a shorter distance or a later date.',
    limited: 'Your weekly time limit of {{limitMin}} also holds you back.',
  },
};

const messages = {
  fields: {
    toDate: 'The second date',
    minutes: 'Minutes',
    days: 'Days',
    name: 'Name',
    kind: 'Kind',
  },
  invalid: {
    awayOrder: 'The last day away can’t be before the first.',
    raceDate: 'The race date must be between today and a year from now.',
  },
  errors: {
    noPlan: 'You have no plan yet. Generate your first week first.',
    dayClosed:
      'Only unfinished days of your plan, from today on, can be changed. Race day stays as it is.',
    tooFarAhead: 'Your plan reaches only to the end of next week. Ask again nearer the time.',
    nothingToChange: 'Your plan already fits that, so there is nothing to change.',
    startAgainNotNeeded: 'Your training is on track, so there is no need to start again.',
    proposalOutdated: 'This proposal has been updated since you saw it. Please review the new one.',
    proposalExpired: 'This proposal has expired. Your plan has not changed.',
    proposalDecided: 'You have already answered this proposal.',
  },
};

export default [{ plan }, { plan: reasons }, messages];
