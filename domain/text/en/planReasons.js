export default {
  weekReasons: {
    afterFirstWeek:
      'Your first week is on course for a load of {{chronicLoad}}, and this one is sized from that.',
    atTimeLimit:
      'Your usual week has a load of {{chronicLoad}}, and this one fills all the time that you have for training.',
    followsDone:
      'The plan follows what you have done: a load of {{chronicLoad}} in a usual week, and {{acuteLoad}} in the last 7 days. That makes it lighter than before.',
    steady:
      'Your usual week has a load of {{chronicLoad}} and the last 7 days had {{acuteLoad}}, so there is room to aim a little above your average.',
    rising:
      'The last 7 days had a load of {{acuteLoad}}, well above your usual {{chronicLoad}}, so the week aims only just above your average.',
    spike:
      'The last 7 days had a load of {{acuteLoad}}, {{ratio}} times your usual {{chronicLoad}}. A lighter week with no hard days lets your body catch up.',
    recovery:
      'After three full weeks comes a lighter one, with no hard days. This is when the work turns into fitness.',
    taper:
      'Your race is close. Training eases to {{percent}} of your usual minutes, so that you arrive fresh.',
    afterRace: 'A light, easy week to recover from your race.',
    afterBreak: 'After {{daysOff}} days off, everything is easy.',
    starter: 'A gentle first week of short, easy sessions. The plan grows from what you do.',
    declared: 'You said that you train {{weekMin}} a week, so the plan starts there, all easy.',
    comeback:
      'After {{daysOff}} days off, you restart with {{percent}} of the {{weekMin}} a week that you did before, all easy.',
    countsAnew: 'Your history counts anew from this week.',
    missed_one: 'The session that you missed is dropped, not moved.',
    missed_other: 'The {{count}} sessions that you missed are dropped, not moved.',
    repeated: 'No new week was approved, so your last ordinary week repeats.',
    outOfDate:
      'This repeated week asks for more than you have done lately. Its reminders and watch sessions are paused.',
    calendar: 'Your sport or calendar changed.',
    race: 'Your race goal changed.',
    history: 'Your past workouts have arrived, so the plan can start from what you really do.',
    time: 'Sessions move to {{usualTime}}. The training stays the same.',
    noUsualTime: 'Sessions no longer have a set time. The training stays the same.',
    move: '{{weekday}} and {{toWeekday}} trade places. No load is added.',
    keptApart: 'The hard session becomes easy, since hard days never follow one another.',
    lessTime:
      '{{weekday}} is cut to fit the {{availableMin}} that you have. The rest is dropped, not moved.',
    noTime:
      '{{availableMin}} is too short for this session, so {{weekday}} becomes a rest day. Nothing needs making up.',
    ill_one:
      'Rest on {{date}}, then come back short and easy. Don’t train with a fever, and seek care if you get worse.',
    ill_other:
      'Rest for {{count}} days, until {{toDate}}, then come back short and easy. Don’t train with a fever, and seek care if you get worse.',
    away_one: 'You are away on {{date}}, so that day’s training is dropped, not moved.',
    away_other:
      'While you are away, the sessions from {{date}} to {{toDate}} are dropped, not moved.',
    hrvSign: 'Your HRV was {{sign.value}}, against your normal of {{sign.normal}}.',
    restHrSign:
      'Your resting heart rate was {{sign.value}}, against your normal of {{sign.normal}}.',
    sleepSign: 'You slept {{sign.value}}, against your normal of {{sign.normal}}.',
    poorNight: 'A shorter, easy session will do you more good today.',
  },
  dayReasons: {
    rest: 'A day off. A gentle stroll is fine.',
    restAfterTraining: 'Rest lets yesterday’s training sink in.',
    restBeforeHard: 'Fresh legs for tomorrow’s hard session.',
    restBeforeLong: 'Recover before the long {{sport.session}}.',
    restAfterHard: 'Recover from yesterday’s hard session.',
    restAfterLong: 'Recover from yesterday’s {{longMin}}.',
    restBeforeRace: 'Feet up: you race tomorrow.',
    restAfterRace: 'Recover from your race.',
    restStarter: 'Three sessions are enough to begin with. This day joins in as you build.',
    restDropped: 'Your minutes don’t yet stretch to a worthwhile session here.',
    restEnough: 'The week already holds enough, so this day rests.',
    strength: '{{focus}}',
    easyWithStrength: 'Easy first, then strength. {{focus}}',
    runWalk_one: 'One gentle run of {{eachS}}, with a walk before and after.',
    runWalk_other: '{{count}} gentle runs of {{eachS}}, with walks between while your legs adapt.',
    starter: 'Short and easy, at {{zone}}, to build the habit first.',
    declared: 'An easy part of the {{weekMin}} a week that you already do.',
    comeback: 'Easing back in at {{zone}}, after {{daysOff}} days off.',
    afterBreak: 'Kept easy, at {{zone}}, after {{daysOff}} days off.',
    afterRace: 'Gentle movement at {{zone}} while you recover from the race.',
    spike: 'Kept easy: your load had jumped to {{ratio}} times your usual.',
    recovery: 'Easy, at {{zone}}, in a week with {{percent}} of your usual minutes.',
    taper: 'Just enough, at {{zone}}, to stay sharp for the race.',
    easyBase: 'Easy time at {{zone}} is the base of your {{weekMin}} this week.',
    easyAfterLong: 'Relaxed, at {{zone}}, after {{weekday}}’s long {{sport.session}}.',
    easyAfterHard: 'Relaxed, at {{zone}}, after {{weekday}}’s hard session.',
    strides: 'Easy at {{zone}}, with six short, relaxed pick-ups for lively legs.',
    cadence: 'Easy at {{zone}}, with short spells of quicker, lighter legs.',
    brisk: 'Brisk spells at {{zone}} give your heart a little more to do.',
    rideThenRun: 'Run {{runMin}} straight off the bike, to teach your legs the change.',
    longGrows: 'Your long session, {{extraMin}} more than your recent longest of {{longestMin}}.',
    longForRace:
      'Building to your race: {{extraMin}} more than your recent longest of {{longestMin}}.',
    longHolds:
      'Your long session builds endurance, with {{percent}} of the week’s {{sport.doing}}.',
    longEased: 'Shorter than your recent longest of {{longestMin}}, as this is a lighter week.',
    tempo:
      'A hard day to raise the pace you can hold: {{repeats}} steady blocks of {{eachS}} at {{zone}}.',
    intervals: 'A hard day for speed: {{repeats}} efforts of {{eachS}} at {{zone}}.',
    hills: 'A hard day for strong legs: {{repeats}} climbs of {{eachS}} at {{zone}}.',
    race: 'Your {{distanceM}} race. Start calmly; the time shown is at your usual training pace.',
    moved: 'Moved here from {{weekday}}.',
    keptApart: 'Moved and made easy, since hard days never follow one another.',
    trimmed: 'Trimmed to fit with the days already behind you.',
    shortWeek: 'Kept easy, since the week is too short for a hard day.',
    lessTime: 'Cut to fit the {{availableMin}} that you have.',
    noTime: 'No time today. Nothing needs making up.',
    ill: 'Rest until you feel well.',
    afterIllness: 'Short and easy after being ill, and only if you feel well.',
    away: 'You’re away. Nothing needs making up.',
    poorNight: 'Shorter and easy, after a poor night.',
  },
};
