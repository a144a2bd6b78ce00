// Where each kind of reading sits in the Health tab, and the icon and colour that stand for it.

export const SEGMENTS = {
  night: ['sleep', 'restHr', 'hrv', 'spo2', 'resp', 'skinTemp'],
  day: ['steps', 'caloriesOut', 'food', 'water'],
  body: ['bpSys', 'weight', 'bmi', 'bodyFat', 'temp', 'vo2max'],
};

export const KIND_LOOKS = {
  sleep: { icon: 'moon', tone: 'action' },
  restHr: { icon: 'heart', tone: 'zone5' },
  hrv: { icon: 'pulse', tone: 'zone3' },
  spo2: { icon: 'water', tone: 'zone2' },
  resp: { icon: 'leaf', tone: 'strength' },
  skinTemp: { icon: 'thermometer', tone: 'zone4' },
  steps: { icon: 'footsteps', tone: 'zone3' },
  caloriesOut: { icon: 'flame', tone: 'zone5' },
  food: { icon: 'restaurant', tone: 'zone4' },
  water: { icon: 'water', tone: 'zone2' },
  bpSys: { icon: 'fitness', tone: 'zone5' },
  weight: { icon: 'scale', tone: 'zone2' },
  bmi: { icon: 'body', tone: 'strength' },
  bodyFat: { icon: 'pie-chart', tone: 'zone4' },
  temp: { icon: 'thermometer', tone: 'zone5' },
  vo2max: { icon: 'speedometer', tone: 'zone3' },
};

export const BAND_TONES = {
  optimal: 'good',
  normal: 'zone2',
  borderline: 'zone4',
  stage1: 'zone4',
  stage2: 'danger',
  stage3: 'danger',
};

export const BAND_FILLS = {
  optimal: '#34d399',
  normal: '#38bdf8',
  borderline: '#facc15',
  stage1: '#fb923c',
  stage2: '#f87171',
  stage3: '#dc2626',
};

export const STAGE_FILLS = {
  awake: '#fbbf24',
  rem: '#22d3ee',
  light: '#60a5fa',
  deep: '#818cf8',
  asleep: '#3b82f6',
};
