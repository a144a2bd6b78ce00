import reasons from './planReasons.js';
import sessions from './planSessions.js';

const plan = {
  labels: {
    first: 'First week',
    stepBack: 'Step-back week',
    recovery: 'Recovery week',
    comeback: 'Comeback week',
    taper: 'Taper week',
    race: 'Race week',
    repeated: 'Repeated week',
    outOfDate: 'Repeated week, out of date',
  },
  goals: {
    startRunning: 'Start running',
    keepFit: 'Keep fit',
    getFaster: 'Get faster',
    none: 'No goal yet',
  },
  blocks: {
    base: 'Base',
    build: 'Build',
    peak: 'Peak',
    taper: 'Taper',
    endurance: 'Endurance',
    threshold: 'Threshold',
    speed: 'Speed',
  },
  proposals: {
    first: 'Your first week',
    nextWeek: 'Next week is ready to review',
    startAgain: 'Your comeback, from the week of {{date}}',
    byFormula: 'The week of {{date}}, from your last 28 days',
    update: 'An updated week is ready to review',
    dropDay: 'The week of {{date}}, with one day fewer',
    calendar: 'The week of {{date}}, with your new settings',
    time: 'A new session time for the week of {{date}}',
    race: 'The week of {{date}}, with your goal in mind',
    history: 'A week that fits your past workouts',
    move: 'Move a day',
    skip: 'Skip a day',
    lessTime: 'A shorter day',
    swapSport: 'Another sport for a day',
    easier: 'Take it easier',
    harder: 'A little harder',
    ill: 'Time off to get well',
    pain: 'Look after what hurts',
    away: 'Time off while you’re away',
    back: 'Back to training',
    poorNight: 'An easier day after a poor night',
  },
  advice: {
    approve: 'We suggest approving this.',
    keep: 'We suggest keeping your current week of {{keptMin}}: it is still within your reach, and this one has only {{plannedMin}}.',
    startAgain: 'We suggest the comeback instead. It gets you back on track sooner, and safely.',
  },
  offers: {
    checkIn: {
      title: 'How is the pain?',
      text: 'You told us about it on {{date}}. Your plan rests until you say that it has eased.',
      text_long:
        'It has hurt since {{date}}. If it still does, please see a doctor or physiotherapist.',
    },
    startAgain: {
      title: 'Start a comeback',
      text: 'Easy weeks that build you up again, a step at a time.',
    },
    byFormula: {
      title: 'Plan from my last 28 days instead',
      text: 'This ends the comeback. The days off then count, so you build back more slowly.',
    },
    update: {
      title: 'Review an updated week',
      text: 'See the rest of this week planned from your latest workouts.',
    },
    dropDay: {
      title: 'Plan without {{weekday}}',
      text: '{{weekday}} keeps not working out. See the same target spread over your other days.',
    },
    nextGoal: {
      title: 'You’re a runner now',
      text: 'How about a 5 km race? Or choose another goal.',
    },
    dayLimits: {
      title: 'How much time does each day have?',
      text: 'Some weekday sessions are longer than you have trained on those days. Tell us what fits.',
    },
    raiseLimit: {
      title: 'Raise your limit to {{weeklyLimitMin}}',
      text: 'Your last four weeks would allow more than your limit of {{limitMin}} a week, if you have the time.',
    },
  },
  limits: {
    fewDays: 'Your training days can’t hold more without sessions longer than you are used to.',
    daysLeft: 'Only part of the week is planned here. Earlier days are not made up for.',
    eased: 'What is taken off is not made up for.',
    raceDays: 'The race and the rest around it take some of your training days.',
    sportMinutes:
      'You average {{chronicMin}} of {{sport.doing}} a week, so it is held to {{allowedMin}}.',
    goalLevel: 'Your goal needs no more than {{levelMin}} of {{sport.doing}} a week.',
    ladder: 'While you learn to run, the running grows and the sessions stay short.',
    weeklyTime: 'Your weekly time limit is {{limitMin}}.',
    dayTime: 'The time that you set for each day holds no more.',
    sessionLength:
      'No {{sport.session}} goes past {{maxSessionMin}}, so that your longest grows safely.',
    longSession: 'No {{sport.session}} needs to be longer than {{longMin}} in this week.',
    recovery: 'A recovery week has about {{percent}} of your usual minutes, and no hard days.',
    taper: 'The taper holds this week to {{percent}} of your full minutes.',
    strain: 'The week is kept smaller while you catch up on rest.',
    gentle: 'The first weeks are kept small, for a gentle start.',
  },
  outlook: {
    ready:
      'You have enough time. This race calls for a long {{sport.session}} of {{neededLongMin}}, and by race day yours reaches {{peakLongMin}}.',
    tight:
      'It will be tight. Growing safely, your long {{sport.session}} reaches {{peakLongMin}}, and this race calls for {{neededLongMin}}. Start gently, and put finishing before the time.',
    tooShort:
      'There isn’t enough time to get there safely. Your long {{sport.session}} would reach {{peakLongMin}}, and this race calls for {{neededLongMin}}.',
    otherSport:
      'Your long {{sport.session}} reaches {{peakLongMin}}, where the race calls for {{neededLongMin}}.',
    limited: 'The time limits that you set also hold you back.',
    laterDate: 'A race from {{date}} on would leave enough time.',
    shorter: 'On this date you could be ready for {{distanceM}}.',
    breakCost_one: 'Your {{daysOff}} days off cost about a week of growth.',
    breakCost_other: 'Your {{daysOff}} days off cost about {{count}} weeks of growth.',
    stands: {
      ready: 'You can still be ready for this race.',
      tight: 'This race is still possible.',
      tooShort: 'This race now comes too soon.',
    },
  },
  goalReach: {
    unknown:
      'There is no prediction yet. A few recorded workouts or a recent result will give one.',
    beyond:
      'Your goal is faster than your training shows so far. Race pace follows the prediction until that changes.',
    fastEnd: 'Your goal is within reach, at the fast end.',
    within: 'Your goal is within reach.',
    modest: 'Your training suggests that you can go faster than your goal.',
  },
};

const messages = {
  fields: {
    toDate: 'The second date',
    minutes: 'Minutes',
    days: 'Days',
    name: 'Name',
    kind: 'Kind',
    weekday: 'Weekday',
    place: 'Where it hurts',
    level: 'How much it hurts',
    changesGait: 'Changes how you move',
    atRest: 'Hurts at rest',
    onBone: 'On one spot of bone',
    goalS: 'Goal time',
    legsM: 'The three distances',
  },
  invalid: {
    awayOrder: 'The last day away can’t be before the first.',
    raceDate: 'The race date must be between today and a year from now.',
    goal: 'That time doesn’t suit this distance. Check the hours and minutes.',
    legs: 'A duathlon has three distances: run, ride and run.',
  },
  errors: {
    noPlan: 'You have no plan yet. Generate your first week first.',
    dayClosed:
      'Only unfinished days from today on can be changed, within this week or an approved next one. Race day, the rest around it and days off stay as they are.',
    tooFarAhead: 'Your plan reaches only to the end of next week. Ask again nearer the time.',
    nothingToChange: 'Your plan already fits that, so there is nothing to change.',
    noRoom:
      'There is no room for that: this week already holds as much as your recent training allows.',
    notAway: 'You aren’t marked as ill, hurt or away, so there is nothing to end.',
    startAgainNotNeeded: 'Your training is on track, so there is no need for a comeback.',
    tooManyProposals: 'Many proposals are waiting. Please answer some of them first.',
    proposalOutdated: 'This proposal has been updated since you saw it. Please review the new one.',
    proposalExpired: 'This proposal has expired. Your plan has not changed.',
    proposalDecided: 'You have already answered this proposal.',
  },
};

export default [{ plan }, { plan: sessions }, { plan: reasons }, messages];
