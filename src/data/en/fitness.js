export default {
  fitness: {
    predictions: {
      title: 'If you raced tomorrow',
      ranges: 'On a flat course. About four results in five fall inside the range.',
    },
    trend: {
      faster: 'The estimate has gained {{change}} in {{weeks}} weeks.',
      slower: 'The estimate is {{change}} slower than {{weeks}} weeks ago.',
      steady: 'The estimate is where it was {{weeks}} weeks ago.',
    },
    evidence: {
      title: 'What it rests on',
      fromRace: 'From your race on {{date}}',
      fromRun: 'From your run on {{date}}',
      andMore_one: '{{from}} and 1 more run',
      andMore_other: '{{from}} and {{count}} more runs',
      method:
        'A recent race counts most, then what you have shown twice in training. One odd run hardly moves it, and time off lowers it. More weekly distance improves the marathon time.',
      kinds: {
        race: 'Races',
        effort: 'A best effort',
        sessions: 'Your last hard sessions',
        training: 'Your best recent runs',
        heartRate: 'Pace against heart rate',
      },
    },
    pacesTitle: 'Your training paces',
    paceUses: {
      easy: 'Most of your running',
      steady: 'Brisk, yet in control',
      threshold: 'Comfortably hard',
      interval: 'Efforts of 2 to 5 min',
      repeat: 'About a minute',
    },
    unknown: {
      title: 'No race times yet',
      runner:
        'Three outdoor runs of half an hour give you predictions and training paces. So does one recent race: mark it on its workout, or enter it with your goal.',
      newRunner:
        'For now, run by feel. Predictions and paces come with your first race or your next goal.',
    },
    power: {
      title: 'Threshold power',
      meaning: 'What you could hold for about an hour',
      unknown:
        'With it, your rides get targets in watts. A hard 20 minutes with a power meter gives an estimate. Until then, rides go by heart rate and feel.',
      type: 'Enter threshold power',
      change: 'Change threshold power',
      from: '{{power}} or more',
      offer: 'Your rides suggest a threshold of {{power}}',
      offerEffect: 'Your power zones change only if you accept it.',
      accept: 'Use {{power}}',
      seeRide: 'See the ride',
    },
  },
};
