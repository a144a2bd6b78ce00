// Exchanges that show a model what to do. Small ones follow these far better than rules.

const day = (title, session, minutes) =>
  `# Plan · ${title}\n{day1.plannedTime} ${minutes} min\n{day1.session} "${session}"\n{day1.reason} "…"`;

/** In each language, a message and its reply. */
const IN_WORDS = [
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
    meaning: 'tell of their wife',
    en: ['My wife is ill', 'I hope she is well soon.'],
    pt: ['Minha esposa está doente', 'Melhoras para ela!'],
  },
  {
    facts: day('Sun', 'Hills', 50),
    en: ['What is on for Sunday?', 'It is {day1.session}, for {day1.plannedTime}.'],
    pt: ['Qual é o treino de domingo?', 'É {day1.session}, por {day1.plannedTime}.'],
  },
  {
    meaning: 'tell of a lunch',
    en: ['Lunch took 90 minutes today', 'That sounds like a good lunch!'],
    pt: ['O almoço hoje durou 90 minutos', 'Que bom almoço!'],
  },
  {
    en: ['How can I recover faster?', 'Sleep well, eat soon after and keep easy days easy.'],
    pt: ['Como me recupero melhor?', 'Durma bem, coma depois do treino e respeite os dias leves.'],
  },
  {
    facts: '# Oxygen\n{reading1.value} 97%\n{reading1.normal} 96%\n{reading1.comparison} "…"',
    en: ['How is my oxygen?', 'It was {reading1.value}, {reading1.comparison}.'],
    pt: ['Como está meu oxigênio?', 'Foi de {reading1.value}, {reading1.comparison}.'],
  },
  {
    facts: '# Run · 1 Mar – 31 Mar\n{totals1.distance} 80.00 km\n{totals1.duration} 8 h',
    en: ['How much did I do in March?', 'You covered {totals1.distance} in {totals1.duration}.'],
    pt: ['Quanto fiz em março?', 'Você fez {totals1.distance} em {totals1.duration}.'],
  },
];

/** In each language, a message that wants the `change`, and the words that name its days. */
const REQUESTS = [
  {
    facts: day('Tue', 'Tempo', 40),
    change: { kind: 'move' },
    en: ['Can Tuesday go to Friday?', { date: 'Tuesday', toDate: 'Friday' }],
    pt: ['Tem como mudar terça pra sexta?', { date: 'terça', toDate: 'sexta' }],
  },
  { change: { kind: 'ill' }, en: ['Coughing and feverish'], pt: ['Acordei tossindo e febril'] },
  {
    change: { kind: 'lessTime', minutes: 35 },
    en: ['I have just 35 minutes on Monday', { date: 'Monday' }],
    pt: ['Segunda tenho apenas 35 minutos', { date: 'segunda' }],
  },
  {
    change: { kind: 'skip' },
    en: ['I can’t make Sunday', { date: 'Sunday' }],
    pt: ['Domingo não vai rolar', { date: 'domingo' }],
  },
  {
    change: { kind: 'away' },
    en: ['I am on holiday from Monday to Thursday', { date: 'Monday', toDate: 'Thursday' }],
    pt: ['Saio de férias de segunda a quinta', { date: 'segunda', toDate: 'quinta' }],
  },
  {
    change: { kind: 'swapSport', sport: 'cycle' },
    en: ['Let me cycle on Friday', { date: 'Friday' }],
    pt: ['Na sexta prefiro ir de bicicleta', { date: 'sexta' }],
  },
  {
    change: { kind: 'pain', place: 'shin', level: 7 },
    en: ['Left shin is sore, say a 7'],
    pt: ['Canela esquerda doendo, tipo 7'],
  },
  {
    facts: day('Fri', 'Long', 90),
    change: { kind: 'easier' },
    en: ['Friday looks brutal, tone it down', { date: 'Friday' }],
    pt: ['Sexta tá muito pesado, alivia', { date: 'sexta' }],
  },
  {
    change: { kind: 'lessTime', minutes: 15 },
    en: ['Swamped, 15 minutes is my limit'],
    pt: ['Tô atolado, meu limite é 15 minutos'],
  },
  {
    change: { kind: 'ill', days: 5 },
    en: ['I am sick in bed for 5 days'],
    pt: ['Estou doente, de cama por 5 dias'],
  },
  {
    change: { kind: 'away' },
    en: ['Out of town until Tuesday', { date: 'today', toDate: 'Tuesday' }],
    pt: ['Fico no sítio até terça', { date: 'hoje', toDate: 'terça' }],
  },
  {
    change: { kind: 'move' },
    en: ['I would like the intervals on Monday', { date: 'intervals', toDate: 'Monday' }],
    pt: ['Queria fazer os tiros na segunda', { date: 'tiros', toDate: 'segunda' }],
  },
  {
    change: { kind: 'lessTime', minutesLess: 20 },
    en: ['Take 20 minutes off Tuesday', { date: 'Tuesday' }],
    pt: ['Tira 20 minutos da terça', { date: 'terça' }],
  },
];

const MEANINGS = {
  move: 'want to move a session',
  skip: 'cannot train that day',
  lessTime: 'have little time to train',
  swapSport: 'want another sport',
  easier: 'want it easier',
  harder: 'want it harder',
  ill: 'are ill now',
  pain: 'are hurt now',
  away: 'will be away',
  back: 'are well again',
};

/** What the athlete meant, as the words after "They". */
export const meaningOf = ({ change, meaning = 'want to know something' }) =>
  change ? MEANINGS[change.kind] : meaning;

/** Spread evenly through each other, or a model would favour what it saw last. */
export const EXAMPLES = [IN_WORDS, REQUESTS]
  .flatMap((list) => list.map((example, at) => ({ example, place: (at + 0.5) / list.length })))
  .sort((a, b) => a.place - b.place)
  .map(({ example }) => example);
