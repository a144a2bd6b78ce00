import reasons from './planReasons.js';

const plan = {
  sports: {
    run: { session: 'corrida', doing: 'corrida' },
    walk: { session: 'caminhada', doing: 'caminhada' },
    cycle: { session: 'pedalada', doing: 'pedal' },
  },
  restZone: 'Até Z1',
  sessions: {
    rest: 'Descanso',
    strength: 'Força',
    withStrength: '{{title}} + força',
    rideThenRun: 'Pedal e corrida',
    runWalk: 'Corre e caminha',
    easy_run: 'Corrida leve',
    easy_walk: 'Caminhada leve',
    easy_cycle: 'Pedal leve',
    long_run: 'Corrida longa',
    long_walk: 'Caminhada longa',
    long_cycle: 'Pedal longo',
    strides: 'Corrida com acelerações',
    cadence_run: 'Corrida de cadência',
    cadence_cycle: 'Pedal de cadência',
    brisk: 'Caminhada rápida',
    tempo_run: 'Corrida de ritmo',
    tempo_cycle: 'Pedal de ritmo',
    intervals_run: 'Corrida intervalada',
    intervals_cycle: 'Pedal intervalado',
    hills_run: 'Tiros em subida',
    hills_cycle: 'Pedal em subidas',
    offTheBike: 'Corrida após o pedal',
    race: 'Dia da prova',
  },
  steps: {
    warmUp: 'Aquecimento',
    coolDown: 'Desaquecimento',
    walkIn: 'Caminhada inicial',
    walkOut: 'Caminhada final',
    run: 'Trote',
    walk: 'Caminhada',
    easy: 'Leve',
    steady: 'Moderado',
    fast: 'Forte',
    hill: 'Subida',
    recover: 'Recuperação',
    stride: 'Aceleração',
    quickFeet: 'Passos rápidos',
    spin: 'Giro rápido',
    brisk: 'Passo rápido',
    race: 'Prova',
    exercise: 'Exercício',
  },
  labels: {
    first: 'Primeira semana',
    recovery: 'Semana de recuperação',
    taper: 'Semana de polimento',
    race: 'Semana da prova',
    repeated: 'Semana repetida',
    outOfDate: 'Semana repetida, desatualizada',
  },
  proposals: {
    first: 'Sua primeira semana',
    nextWeek: 'A próxima semana está pronta para revisar',
    startAgain: 'Um recomeço na semana de {{date}}',
    update: 'Uma semana atualizada está pronta para revisar',
    calendar: 'A semana de {{date}}, na sua nova agenda',
    time: 'Novo horário de treino na semana de {{date}}',
    race: 'A semana de {{date}}, pensando na sua meta',
    history: 'Uma semana à altura dos seus treinos anteriores',
    move: 'Mudar um dia',
    lessTime: 'Um dia mais curto',
    ill: 'Uma pausa para melhorar',
    away: 'Uma pausa enquanto você está fora',
    poorNight: 'Um dia mais leve após uma noite ruim',
  },
  advice: {
    approve: 'Sugerimos aprovar.',
    keep: 'Sugerimos manter sua semana atual de {{keptMin}}: ela continua ao seu alcance, e esta tem só {{plannedMin}}. Se você recusar, ela se repete.',
    startAgain:
      'Sugerimos recomeçar. Uma nova primeira semana devolve o ritmo mais cedo, e com segurança.',
  },
  offers: {
    startAgain: {
      title: 'Recomeçar',
      text: 'Comece com uma nova primeira semana, toda leve. Seu plano cresce a partir dela.',
    },
    update: {
      title: 'Revisar uma semana atualizada',
      text: 'Veja o resto desta semana planejado a partir dos seus últimos treinos.',
    },
    raiseLimit: {
      title: 'Aumentar o limite para {{weeklyLimitMin}}',
      text: 'Você já aguenta mais do que seu limite de {{limitMin}} por semana, se tiver tempo.',
    },
  },
  limits: {
    fewDays: 'Não cabe mais nos seus dias sem treinos mais longos do que você costuma fazer.',
    daysLeft: 'Só os dias que faltam são planejados aqui. Os anteriores não são repostos.',
    eased: 'O que saiu desta semana não é reposto.',
    sportMinutes:
      'Sua média é de {{chronicMin}} de {{sport.doing}} por semana, então o total fica em {{allowedMin}}.',
    weeklyTime: 'Seu limite de tempo semanal é de {{limitMin}}.',
    sessionLength:
      'Nenhuma {{sport.session}} passa de {{maxSessionMin}}, pois a sua mais longa recente conta como {{longestMin}}.',
    recovery:
      'Uma semana de recuperação tem no máximo {{percent}} dos seus minutos habituais, sem dias fortes.',
    taper: 'O polimento limita esta semana a {{percent}} dos seus minutos habituais.',
  },
  outlook: {
    ready:
      'Há tempo suficiente. Esta prova pede uma {{sport.session}} longa de {{neededLongMin}} e, seguindo o plano, a sua chega a {{peakLongMin}}.',
    tight:
      'Vai ser apertado. Crescendo com segurança, sua {{sport.session}} longa chega a {{peakLongMin}}, e esta prova pede {{neededLongMin}}. Pense em completar, não em tempo, e faça pausas.',
    tooShort:
      'Não há tempo para chegar lá com segurança. Sua {{sport.session}} longa chegaria a {{peakLongMin}}, e esta prova pede {{neededLongMin}}. Considere uma distância menor ou uma data mais distante.',
    limited: 'Seu limite semanal de {{limitMin}} também segura a evolução.',
  },
};

const messages = {
  fields: {
    toDate: 'A segunda data',
    minutes: 'Minutos',
    days: 'Dias',
    name: 'Nome',
    kind: 'Tipo',
  },
  invalid: {
    awayOrder: 'O último dia fora não pode vir antes do primeiro.',
    raceDate: 'A data da prova deve estar entre hoje e daqui a um ano.',
  },
  errors: {
    noPlan: 'Você ainda não tem um plano. Gere sua primeira semana antes.',
    dayClosed:
      'Só é possível mudar dias não concluídos do seu plano, de hoje em diante. O dia da prova fica como está.',
    tooFarAhead: 'Seu plano só vai até o fim da próxima semana. Peça de novo mais perto da data.',
    nothingToChange: 'Seu plano já atende a isso, então não há o que mudar.',
    startAgainNotNeeded: 'Seus treinos estão em dia, então não é preciso recomeçar.',
    proposalOutdated: 'Esta proposta foi atualizada depois que você a viu. Revise a nova.',
    proposalExpired: 'Esta proposta expirou. Seu plano não mudou.',
    proposalDecided: 'Você já respondeu a esta proposta.',
  },
};

export default [{ plan }, { plan: reasons }, messages];
