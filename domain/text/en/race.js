export default {
  raceDay: {
    titles: {
      half: 'Half marathon',
      marathon: 'Marathon',
      run: '{{distance}} race',
      walk: '{{distance}} walk',
      cycle: '{{distance}} ride',
      duathlon: 'Duathlon',
      strength: 'Race',
      other: 'Race',
    },
    cues: {
      holdBack: 'hold back',
      settle: 'settle',
      stayPatient: 'stay patient',
      race: 'race',
      bringItHome: 'bring it home',
      findYourLegs: 'find your legs',
    },
    advice: {
      holdBack: 'Hold back. It should feel too easy, so let the others go.',
      settle: 'Settle into your rhythm, and stay relaxed.',
      stayPatient: 'Stay patient, and keep the same effort.',
      race: 'Now race. Use whatever you have left.',
      bringItHome: 'Bring it home, one step at a time.',
      findYourLegs: 'Take short, quick steps until your legs come round.',
    },
  },
  fields: { officialS: 'Official time', officialM: 'Official distance' },
  errors: {
    raceNotRecorded: 'Add the race as a workout first. Its official time can then go with it.',
    officialTime: 'That time is far from what was recorded. Check the hours and the minutes.',
  },
};
