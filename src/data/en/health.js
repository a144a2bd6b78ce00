export default {
  sources: { noReadings: 'No readings' },
  health: {
    warningTitle: 'Very high blood pressure',
    notMedical: 'For information only. Passada is not a medical device.',
    guideline: 'Bands of the 2020 Brazilian guideline',
    segments: { night: 'Night', day: 'Day', body: 'Health' },
    short: { restHr: 'Resting HR', hrv: 'HRV', spo2: 'Oxygen' },
    needsWearable: {
      title: 'Needs a watch or band',
      night:
        'Wear one overnight to see your sleep, resting heart rate and recovery against your own normal.',
      day: 'Connect your phone’s health store to see steps and calories, and the food and water that you log in other apps.',
      action: 'Connect a device',
    },
    lastNight: 'Sleep last night',
    sleepOn: 'Sleep · {{date}}',
    nap: 'Plus {{length}} of naps',
    soFar: 'So far today',
    fromProfile: 'From your profile',
    noReadings: 'No readings yet',
    normal: 'Normal {{value}}',
    usual: 'Usually {{value}}',
    slept: {
      more: '{{amount}} above normal',
      less: '{{amount}} below normal',
      usual: 'About your normal',
    },
    needed_one: '{{count}} more reading to compare',
    needed_other: '{{count}} more readings to compare',
    weeklyAverage_one: 'Weekly average {{value}}, from {{count}} reading',
    weeklyAverage_other: 'Weekly average {{value}}, from {{count}} readings',
    noPressure: 'No readings yet. Type one in from your cuff to see its band.',
    noWeeklyAverage: 'No readings in the last 7 days',
    stages: { awake: 'Awake', rem: 'REM', light: 'Light', deep: 'Deep', asleep: 'Asleep' },
    stagesSummary: 'Sleep stages: {{stages}}.',
    typed: {
      add: { bpSys: 'Add blood pressure', weight: 'Add weight' },
      short: { bpSys: 'Pressure', weight: 'Weight' },
      hints: { systolic: 'The upper number on your cuff.', diastolic: 'The lower number.' },
      offline: 'You’re offline. Saving a reading needs a connection.',
      kept: 'Kept in your Passada account. Nothing is written to your phone’s health store.',
      list: 'Latest readings',
      more: 'Show more',
      delete: 'Delete {{reading}}',
      deleteTitle: 'Delete this reading?',
      deleteMessage: '{{reading}}, taken on {{date}}, will be removed for good.',
    },
    chart: {
      periods: { week: 'Week', month: 'Month', year: 'Year' },
      earlier: 'Earlier',
      later: 'Later',
      weekFrom: 'Average of the 7 days from {{date}}',
      noReading: 'No reading',
      touch: 'Touch the chart to read a value.',
      normalKey: 'Dashed line: your normal, {{value}}.',
      usualKey: 'Dashed line: your usual pressure, {{value}}.',
      average: 'Average',
      lowest: 'Lowest',
      highest: 'Highest',
      summary_one: '{{name}}, {{dates}}: {{count}} day with a reading, {{average}}.',
      summary_other:
        '{{name}}, {{dates}}: {{count}} days with readings. Average {{average}}, lowest {{lowest}}, highest {{highest}}.',
      emptyTitle: 'Nothing in this period',
      empty: 'Try a longer period, or look at an earlier one.',
      stagesOn: 'Stages · {{date}}',
      about: 'What this is',
    },
    about: {
      sleep:
        'Time asleep, without time awake or naps. A night counts for the day on which you woke up.',
      restHr:
        'Your pulse at complete rest. It tends to fall as you get fitter, and to rise for a while with fatigue, stress or illness.',
      hrv: 'How much the time between heartbeats varies. People differ widely, so compare it only with your own normal: well below it, you may need more rest.',
      spo2: 'How much oxygen your blood carries while you sleep. A loose strap or a cold wrist can make a watch read low.',
      resp: 'Breaths a minute while you sleep. It is usually very steady from one night to the next.',
      skinTemp:
        'Measured at the wrist or finger overnight, so it is lower than body temperature. Some devices give only the change from their own baseline.',
      steps:
        'When your phone and your watch both count, Passada takes the larger count and never adds them.',
      caloriesOut:
        'Your device’s estimate of the energy that you used in the day. The trend says more than any single figure.',
      food: 'The energy in the meals that you logged in another app.',
      water: 'The drinks that you logged in another app.',
      bpSys:
        'The chart shows each day’s last reading. A reading takes the higher band of its two numbers. Measure seated, after five quiet minutes, and not just after exercise.',
      weight:
        'It moves from day to day with water and meals. Weigh yourself at the same time of day, and watch the trend.',
      bmi: 'Your weight in kilograms divided by the square of your height in metres. It can’t tell muscle from fat.',
      bodyFat:
        'Your scale’s estimate of the share of your weight that is fat. Hydration sways it, so watch the trend.',
      temp: 'Body temperature, from a thermometer whose app writes to your health store.',
      vo2max:
        'Your device’s estimate of the most oxygen that you can use. It moves slowly, over weeks of training.',
    },
  },
};
