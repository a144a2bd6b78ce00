// The coach's fixed words: warnings, the names of facts, and what it says without a model.
import spoken from './spoken.js';

const coach = {
  warningSigns: {
    text: '{{sign}} can be serious. Stop exercising and seek medical care now. If it is happening right now or getting worse, call your emergency number (192 in Brazil). Passada is not a medical device and can’t diagnose.',
    chest: 'Pain, pressure or tightness in the chest',
    fainting: 'Fainting, or nearly fainting,',
    breathing: 'Shortness of breath at rest',
    heartbeat: 'An irregular or racing heartbeat',
    stroke: 'Sudden weakness, numbness or trouble speaking or seeing',
    pressure: 'Blood pressure this high',
    other: 'What you describe',
  },
  replies: {
    afterWarning:
      'Your health comes first, and training can wait until you’ve been seen. If I misunderstood you, ask me again in other words.',
    unbacked:
      'I couldn’t back that answer with your records, so I’d rather not guess. Try asking about a workout, your week or a health reading.',
    proposed: 'Here is what I propose. Your plan changes only if you approve it.',
    unchanged: 'Your plan stays as it is. If you want a change, you can choose it below.',
    removed: 'This reply was removed with the data that it came from.',
  },
  findings: {
    workout: `
      On {date} you covered {distance} in {duration}, at {pace}.
      On {date} you rode {distance} in {duration}, at {speed}.
      On {date} you trained for {duration}.
      Your heart rate averaged {avgHr}.
      {review}`,
    day: `
      The plan for {weekday}: {session}, {plannedTime}.
      The plan for {weekday}: {session}.
      Aim for {target}.
      {reason}
      {fuel}`,
    week: `
      You did {doneTime} of the {plannedTime} planned, with {doneSessions}.
      That week has {plannedTime} planned.
      Still to come, {toCome}.
      {reason}`,
    proposal: '{reason}',
    load: 'Your recent load is {acuteLoad}, and your usual load is {chronicLoad}.',
    zones: `
      Zone 1 is {zone1}, zone 2 is {zone2}, zone 3 is {zone3}, zone 4 is {zone4} and zone 5 is {zone5}.
      They come from a maximum of {maxHr}.`,
    reading: `
      {name} on {date}: {value}.
      {name}, from your profile: {value}.
      That is {comparison} of {normal}.
      Its band is {band}.`,
    trend: '{name} averaged {average} over {period}, between {lowest} and {highest}.',
    totals: '{sport}, {period}: {distance} in {duration}, over {workouts}.',
    comparison: 'That is {distance} and {duration} in {period}.',
    best: '{name}: {value}, on {date}.',
    race: `
      Your race is {distance} on {date}, in {daysToGo}.
      Your goal: {goal}.
      The phase now: {phase}.
      Your training points to {predictedTime}.
      {outlook}`,
    fitness: `
      Today you could run about {fiveK}, {tenK}, {half} or {marathon}.
      Your easy pace is {easyPace}, and threshold is {thresholdPace}.
      Your threshold power is {thresholdPower}.
      Your rides suggest a threshold power of {estimatedPower}.`,
    notice: '{message}',
  },
  notices: {
    noWorkout: 'I found no such workout in your records.',
    noPlan: 'Nothing is planned for that yet. You can set up your plan in This Week.',
    noReading: 'I found no such reading in your records.',
    nothingThen: 'I found nothing planned or recorded for then.',
    noFitness: 'There is too little in your records to estimate that yet.',
    noTool:
      'I can’t do that. I can read your records and ask for a proposal, which only you can approve.',
  },
  records: {
    day: 'Plan · {{day}}',
    week: 'Plan · week of {{day}}',
    proposal: 'Proposal · week of {{day}}',
    race: 'Race · {{day}}',
    load: 'Training load',
    zones: 'Heart rate zones',
    goal: 'Your goal',
    fitness: 'Race times and paces',
    profile: 'Profile',
    comparison: '{{sport}} · against {{period}}',
  },
  facts: {
    distance: 'Distance',
    duration: 'Time',
    pace: 'Pace',
    speed: 'Speed',
    avgHr: 'Average heart rate',
    maxHr: 'Max heart rate',
    load: 'Load',
    estimatedLoad: 'Estimated load',
    timeInZone: 'Time in zone {{zone}}',
    firstSplit: 'First split',
    lastSplit: 'Last full split',
    fastestSplit: 'Fastest split',
    ascent: 'Ascent',
    power: 'Power',
    weightedPower: 'Weighted power',
    cadence: 'Cadence',
    calories: 'Calories',
    date: 'Date',
    weekday: 'Day',
    name: 'Name',
    period: 'Period',
    sport: 'Sport',
    workouts: 'In all',
    workoutCount_one: '{{count}} workout',
    workoutCount_other: '{{count}} workouts',
    allSports: 'Time in all sports',
    verdict: 'Verdict',
    review: 'Review',
    nextTime: 'Next time',
    more: '{{amount}} more',
    less: '{{amount}} less',
    session: 'Session',
    target: 'Target',
    targetHr: 'Target heart rate',
    reason: 'Reason',
    effort: 'Effort',
    purpose: 'Purpose',
    fuel: 'Fuel',
    toCome: 'Still to come',
    plannedTime: 'Planned time',
    doneTime: 'Time done',
    plannedLoad: 'Planned load',
    done_one: '{{done}} of {{count}} session done',
    done_other: '{{done}} of {{count}} sessions done',
    missed_one: '{{count}} missed session',
    missed_other: '{{count}} missed sessions',
    doneSessions: 'Sessions done',
    missedSessions: 'Sessions missed',
    targetLoad: 'Target load',
    factor: 'Volume factor',
    changes: 'Changes',
    limits: 'Limits',
    advice: 'Advice',
    acuteLoad: 'Recent load',
    chronicLoad: 'Usual load',
    ratio: 'Recent against usual load',
    daysToGo: 'Days to go',
    days_one: '{{count}} day',
    days_other: '{{count}} days',
    goal: 'Goal',
    phase: 'Phase',
    outlook: 'Outlook',
    goalTime: 'Goal time',
    predictedTime: 'Predicted',
    peakWeek: 'Biggest week',
    peakLongSession: 'Longest session',
    predictions: {
      fiveK: '5 km in {{time}}',
      tenK: '10 km in {{time}}',
      half: 'a half marathon in {{time}}',
      marathon: 'a marathon in {{time}}',
    },
    thresholdPower: 'Threshold power',
    estimatedPower: 'Estimated threshold power',
    comparison: 'Against your normal',
    againstNormal: {
      above: 'above your normal',
      below: 'below your normal',
      usual: 'close to your normal',
    },
    normal: 'Your normal',
    weeklyAverage: 'Weekly average',
    band: 'Band',
    average: 'Average',
    lowest: 'Lowest',
    highest: 'Highest',
    message: 'To tell the athlete',
  },
  fields: { text: 'Your message', audio: 'The audio' },
  errors: {
    coachUnavailable:
      'The coach isn’t available on this server. Your plan and workouts work as usual.',
    coachUnreachable: 'The coach can’t be reached right now. Please try again in a moment.',
    coachSlow: 'The coach is taking too long to answer. Please try again.',
    voiceUnavailable: 'Voice mode isn’t available on this server. You can still type.',
    speechFailed: 'Your speech couldn’t be turned into text right now. Try again, or type instead.',
    speechTooLong: 'You can speak for up to {{seconds}} seconds at a time.',
  },
};

export default [coach, spoken];
