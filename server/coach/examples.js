// Exchanges that show a model what to do. Small ones follow these far better than rules.

const day = (title, session, minutes) =>
  `# Plan · ${title}\n{day1.plannedTime} ${minutes} min\n{day1.session} "${session}"\n{day1.reason} "…"`;

/** In each language, a message and its reply; or with a `change`, the words that name its days. */
export const EXAMPLES = [
  {
    facts:
      '# Run\n{workout1.distance} 5.00 km\n{workout1.duration} 30:00\n{workout1.pace} 6:00 /km\n{workout1.avgHr} 150 bpm',
    en: [
      'How was my run?',
      'You did {workout1.distance} in {workout1.duration}, at {workout1.pace} and {workout1.avgHr}.',
    ],
    pt: [
      'Corri bem?',
      'Você fez {workout1.distance} em {workout1.duration}, a {workout1.pace} e {workout1.avgHr}.',
    ],
  },
  {
    facts: day('Tue', 'Tempo', 40),
    change: { kind: 'move' },
    en: ['Can Tuesday go to Friday?', { date: 'Tuesday', toDate: 'Friday' }],
    pt: ['Tem como mudar terça pra sexta?', { date: 'terça', toDate: 'sexta' }],
  },
  {
    en: ['My wife is ill', 'I hope she is well soon.'],
    pt: ['Minha esposa está doente', 'Melhoras para ela!'],
  },
  { change: { kind: 'ill' }, en: ['Coughing and shivering'], pt: ['Tô com tosse e calafrios'] },
  {
    facts: day('Sun', 'Hills', 50),
    en: ['What is on for Sunday?', 'It is {day1.session}, for {day1.plannedTime}.'],
    pt: ['Qual é o treino de domingo?', 'É {day1.session}, por {day1.plannedTime}.'],
  },
  {
    facts: day('Fri', 'Easy', 60),
    change: { kind: 'lessTime', minutes: 35 },
    en: ['I have just 35 minutes tomorrow', { date: 'tomorrow' }],
    pt: ['Amanhã tenho apenas 35 minutos', { date: 'amanhã' }],
  },
  {
    facts: day('Mon', 'Easy', 30),
    en: ['Lunch took 90 minutes today', 'That sounds like a good lunch!'],
    pt: ['O almoço hoje durou 90 minutos', 'Que bom almoço!'],
  },
  {
    change: { kind: 'skip' },
    en: ['No training for me on Sunday', { date: 'Sunday' }],
    pt: ['Não vou treinar domingo', { date: 'domingo' }],
  },
  {
    en: [
      'How can I recover faster?',
      'Sleep well, eat soon after training and keep easy days easy.',
    ],
    pt: ['Como me recupero melhor?', 'Durma bem, coma depois do treino e respeite os dias leves.'],
  },
  {
    change: { kind: 'away' },
    en: ['I am on holiday from Monday to Thursday', { date: 'Monday', toDate: 'Thursday' }],
    pt: ['Saio de férias de segunda a quinta', { date: 'segunda', toDate: 'quinta' }],
  },
  {
    facts: '# Oxygen\n{reading1.value} 97%\n{reading1.normal} 96%',
    en: ['How is my oxygen?', 'It was {reading1.value}.'],
    pt: ['Como está meu oxigênio?', 'Foi de {reading1.value}.'],
  },
  {
    change: { kind: 'swapSport', sport: 'cycle' },
    en: ['Let me cycle on Friday', { date: 'Friday' }],
    pt: ['Na sexta prefiro ir de bicicleta', { date: 'sexta' }],
  },
  {
    change: { kind: 'pain', place: 'ankle', level: 7 },
    en: ['Ankle is swollen, say a 7'],
    pt: ['Tornozelo inchado, tipo 7'],
  },
  {
    change: { kind: 'easier' },
    en: ['Tone down Friday', { date: 'Friday' }],
    pt: ['Alivia a sexta', { date: 'sexta' }],
  },
  {
    change: { kind: 'ill', days: 5 },
    en: ['I am sick in bed for 5 days'],
    pt: ['Estou doente, de cama por 5 dias'],
  },
  {
    change: { kind: 'pain', place: 'calf', level: 4 },
    en: ['My right calf aches, 4 of 10'],
    pt: ['Dor na panturrilha direita, 4 de 10'],
  },
  {
    change: { kind: 'away' },
    en: ['Out of town until Tuesday', { date: 'today', toDate: 'Tuesday' }],
    pt: ['Fico no sítio até terça', { date: 'hoje', toDate: 'terça' }],
  },
  {
    en: ['Is it bad to miss a run?', 'No. Steady weeks matter more.'],
    pt: ['Faz mal perder treino?', 'Não. A constância importa mais.'],
  },
  {
    change: { kind: 'move' },
    en: ['Push the intervals to Monday', { date: 'intervals', toDate: 'Monday' }],
    pt: ['Deixa os tiros para segunda', { date: 'tiros', toDate: 'segunda' }],
  },
  {
    facts: '# Run · 1 Mar – 31 Mar\n{totals1.distance} 80.00 km\n{totals1.duration} 8 h',
    en: ['How much did I do in March?', 'You covered {totals1.distance} in {totals1.duration}.'],
    pt: ['Quanto fiz em março?', 'Você fez {totals1.distance} em {totals1.duration}.'],
  },
];
