export default {
  readings: {
    sleep: 'Sleep',
    restHr: 'Resting heart rate',
    hrv: 'Heart rate variability',
    spo2: 'Oxygen saturation',
    resp: 'Respiration',
    skinTemp: 'Skin temperature',
    steps: 'Steps',
    caloriesOut: 'Calories burned',
    food: 'Food',
    water: 'Water',
    bpSys: 'Blood pressure',
    weight: 'Weight',
    bmi: 'BMI',
    bodyFat: 'Body fat',
    temp: 'Temperature',
    vo2max: 'VO₂ max',
  },
  bands: {
    optimal: 'Optimal',
    normal: 'Normal',
    borderline: 'Borderline',
    stage1: 'Stage 1',
    stage2: 'Stage 2',
    stage3: 'Stage 3',
  },
  health: {
    activeCalories: 'Active calories',
    warning:
      'Your blood pressure was {{reading}} on {{date}}. Please seek medical care. With chest pain, shortness of breath, weakness or changes in vision or speech, call emergency services now. Passada is not a medical device.',
  },
  fields: { systolic: 'Systolic', diastolic: 'Diastolic', date: 'Date', time: 'Time' },
  invalid: {
    diastolic: 'Diastolic is the lower of the two numbers.',
  },
  errors: {
    takenAt: 'Choose the day and time when you took the reading. It can’t be in the future.',
    excludedSource: 'Passada doesn’t use records that Strava wrote.',
    impossibleValue: 'A reading has a value that a body can’t have.',
    impossibleTime: 'A reading has a time that can’t be right. Check the device’s clock.',
    syncedReading: 'This reading comes from another app. Delete it there, and it goes here too.',
  },
};
