import fitness from './fitness';

const progress = {
  progress: {
    title: 'Progress',
    periods: { 12: '12 weeks', 26: '6 months' },
    emptyTitle: 'Progress starts with one workout',
    empty: 'Your weekly totals, load and personal bests will grow here as you train.',
    record: 'Record a workout',
    volume: {
      thisWeek: 'This week so far',
      weekOf: 'Week of {{date}}',
      earlier: 'Earlier week',
      later: 'Later week',
      workouts_zero: 'No workouts',
      workouts_one: '1 workout',
      workouts_other: '{{count}} workouts',
      estimated: 'load estimated',
      measure: 'What the chart shows',
      load: 'Load',
      time: 'Time',
      distance: 'Distance',
      allSports: 'All',
      summary: '{{measure}}, week by week. The buttons above step through the weeks.',
    },
    load: {
      title: 'Acute and chronic load',
      acuteLoad: 'Last 7 days',
      chronicLoad: '28-day average',
      ratio: 'Ratio',
      summary: 'The 7-day load and the 28-day average at the end of each week.',
      balances: {
        unknown:
          'Comparing these takes a week of recent training. In your first week, the average also counts the sessions still planned.',
        light: 'Your last 7 days were lighter than you’re used to.',
        steady: 'Your last 7 days are in line with what you’re used to.',
        rising: 'Your last 7 days were heavier than you’re used to, so the plan grows more gently.',
        spike: 'Your last 7 days were much heavier than you’re used to. A lighter week would help.',
      },
    },
    completion: {
      title: 'Plan completion',
      done_one: '{{done}} of 1 session done',
      done_other: '{{done}} of {{count}} sessions done',
      partly_one: 'One more was partly done.',
      partly_other: '{{count}} more were partly done.',
      summary: 'Sessions done and planned, week by week.',
    },
    zones: {
      title: 'Time in zones',
      easyShare: '{{share}} of your time with heart rate was easy, in zones 1 and 2.',
    },
    easyPace: {
      title: 'Pace at an easy heart rate',
      earlier: 'Earlier, at {{heartRate}}',
      lately: 'Lately, at {{heartRate}}',
      summary: 'Average pace of easy workouts, week by week.',
      about: {
        run: 'From runs in zones 1 and 2. Faster at the same heart rate usually means fitter.',
        walk: 'From walks in zones 1 and 2. Faster at the same heart rate usually means fitter.',
        cycle: 'From rides in zones 1 and 2. Wind and hills move this too, so watch the trend.',
      },
    },
    bests: {
      run: 'Personal bests · Running',
      walk: 'Personal bests · Walking',
      cycle: 'Personal bests · Cycling',
    },
  },
};

export default [progress, fitness];
