export default {
  changeWeek: {
    title: 'What came up?',
    other: 'Something else',
    submit: 'See the proposal',
    restOfWeek: 'The rest of this week',
    move: { title: 'Move a day', question: 'Tap the day to do it on instead.' },
    skip: { title: 'Skip', question: 'Which session? It is dropped, not moved.' },
    lessTime: {
      title: 'Less time',
      question: 'Tap the time that you have. The easy minutes go first.',
      none: 'None',
    },
    swapSport: { title: 'Another sport', question: 'Tap the sport to do instead.' },
    easier: { title: 'Easier', question: 'What should be easier?' },
    harder: {
      title: 'Harder',
      question: 'What should be harder? It stays within what the week allows.',
    },
    ill: {
      title: 'Feeling ill',
      question: 'How long will you rest? You can come back sooner.',
      days_one: '1 day',
      days_other: '{{count}} days',
      hint: 'Don’t train with a fever. With chest pain or trouble breathing, seek medical care.',
    },
    away: {
      title: 'Away',
      question: 'When can’t you train?',
      tomorrow: 'Tomorrow',
      weekend: 'This weekend',
      restOfWeek: 'The rest of this week',
      nextWeek: 'All of next week',
      date: 'First day away',
      toDate: 'Last day away',
    },
    pain: {
      title: 'Something hurts',
      where: 'Something hurts? Tap where',
      places: {
        foot: 'Foot',
        ankle: 'Ankle',
        shin: 'Shin',
        calf: 'Calf',
        knee: 'Knee',
        thigh: 'Thigh',
        hip: 'Hip',
        back: 'Back',
        chest: 'Chest',
        other: 'Other',
      },
      signsTitle: '{{place}}: is any of this true?',
      signs: {
        changesGait: 'It changes how I move',
        atRest: 'It hurts at rest',
        onBone: 'It is on one spot of bone',
      },
      question: 'How much does it hurt, out of 10?',
      hint: '1 is barely there, and 10 the worst you can imagine. Passada doesn’t diagnose.',
      chestWarning:
        'Stop training. Pain in the chest needs a doctor. If it is there now, or comes with shortness of breath, sweating or faintness, call emergency services.',
    },
    back: {
      title: 'Back again',
      ill: {
        question:
          'Have you had no fever for 24 hours, and no chest pain, deep cough or shortness of breath? If not, keep resting.',
        yes: 'Yes, I’m better',
      },
      pain: {
        question:
          'Can you walk briskly and take the stairs without pain? If not, give it more time.',
        yes: 'Yes, it’s gone',
      },
      away: {
        question: 'Your time away ends today, and your sessions come back.',
        yes: 'I can train again',
      },
    },
  },
};
