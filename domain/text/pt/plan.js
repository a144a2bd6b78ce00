import reasons from './planReasons.js';
import sessions from './planSessions.js';

const plan = {
  labels: {
    first: 'Primeira semana',
    stepBack: 'Semana de alívio',
    recovery: 'Semana de recuperação',
    comeback: 'Semana de retomada',
    taper: 'Semana de polimento',
    race: 'Semana da prova',
    repeated: 'Semana repetida',
    outOfDate: 'Semana repetida, desatualizada',
  },
  goals: {
    startRunning: 'Começar a correr',
    keepFit: 'Manter a forma',
    getFaster: 'Ganhar velocidade',
    none: 'Ainda sem meta',
  },
  blocks: {
    base: 'Base',
    build: 'Evolução',
    peak: 'Pico',
    taper: 'Polimento',
    endurance: 'Resistência',
    threshold: 'Limiar',
    speed: 'Velocidade',
  },
  proposals: {
    first: 'Sua primeira semana',
    nextWeek: 'A próxima semana está pronta para revisar',
    startAgain: 'Sua retomada, a partir da semana de {{date}}',
    byFormula: 'A semana de {{date}}, pelos seus últimos 28 dias',
    update: 'Uma semana atualizada está pronta para revisar',
    dropDay: 'A semana de {{date}}, com um dia a menos',
    calendar: 'A semana de {{date}}, com seus novos ajustes',
    time: 'Novo horário de treino na semana de {{date}}',
    race: 'A semana de {{date}}, pensando na sua meta',
    history: 'Uma semana à altura dos seus treinos anteriores',
    move: 'Mudar um dia',
    skip: 'Pular um dia',
    lessTime: 'Um dia mais curto',
    swapSport: 'Outro esporte por um dia',
    easier: 'Pegar mais leve',
    harder: 'Um pouco mais forte',
    ill: 'Uma pausa para melhorar',
    pain: 'Cuidar do que dói',
    away: 'Uma pausa enquanto você está fora',
    back: 'De volta aos treinos',
    poorNight: 'Um dia mais leve após uma noite ruim',
  },
  advice: {
    approve: 'Sugerimos aprovar.',
    keep: 'Sugerimos manter sua semana atual de {{keptMin}}: ela continua ao seu alcance, e esta tem só {{plannedMin}}.',
    startAgain:
      'Sugerimos a retomada no lugar desta. Ela devolve o ritmo mais cedo, e com segurança.',
  },
  offers: {
    checkIn: {
      title: 'Como está a dor?',
      text: 'Você avisou em {{date}}. Seu plano fica em pausa até você dizer que melhorou.',
      text_long: 'Dói desde {{date}}. Se ainda dói, procure um médico ou fisioterapeuta.',
    },
    startAgain: {
      title: 'Começar a retomada',
      text: 'Semanas leves que devolvem a sua forma, um passo de cada vez.',
    },
    byFormula: {
      title: 'Planejar pelos meus últimos 28 dias',
      text: 'Isso encerra a retomada. Os dias parados passam a contar, e a volta é mais lenta.',
    },
    update: {
      title: 'Revisar uma semana atualizada',
      text: 'Veja o resto desta semana planejado a partir dos seus últimos treinos.',
    },
    dropDay: {
      title: 'Planejar sem {{weekday}}',
      text: '{{weekday}} não tem dado certo. Veja a mesma carga distribuída nos outros dias.',
    },
    nextGoal: {
      title: 'Agora você corre',
      text: 'Que tal uma prova de 5 km? Ou escolha outra meta.',
    },
    dayLimits: {
      title: 'Quanto tempo você tem em cada dia?',
      text: 'Alguns treinos de dia útil passam do que você já treinou nesses dias. Conte o que cabe.',
    },
    raiseLimit: {
      title: 'Aumentar o limite para {{weeklyLimitMin}}',
      text: 'Suas últimas quatro semanas permitem mais do que seu limite de {{limitMin}} por semana, se tiver tempo.',
    },
  },
  limits: {
    fewDays: 'Não cabe mais nos seus dias sem treinos mais longos do que você costuma fazer.',
    daysLeft: 'Só parte da semana é planejada aqui. Os dias anteriores não são repostos.',
    eased: 'O que sai do plano não é reposto.',
    raceDays: 'A prova e o descanso em volta dela ocupam alguns dos seus dias de treino.',
    sportMinutes:
      'Sua média é de {{chronicMin}} de {{sport.doing}} por semana, então o total fica em {{allowedMin}}.',
    goalLevel: 'Sua meta não pede mais que {{levelMin}} de {{sport.doing}} por semana.',
    ladder: 'Enquanto você aprende a correr, a corrida cresce e os treinos continuam curtos.',
    weeklyTime: 'Seu limite de tempo semanal é de {{limitMin}}.',
    dayTime: 'Não cabe mais no tempo que você definiu para cada dia.',
    sessionLength:
      'Nenhuma {{sport.session}} passa de {{maxSessionMin}}, para a mais longa crescer com segurança.',
    longSession: 'Nenhuma {{sport.session}} precisa passar de {{longMin}} nesta semana.',
    recovery:
      'Uma semana de recuperação tem cerca de {{percent}} dos seus minutos habituais, sem dias fortes.',
    taper: 'O polimento limita esta semana a {{percent}} dos seus minutos de pico.',
    strain: 'A semana fica menor enquanto você põe o descanso em dia.',
    gentle: 'As primeiras semanas são menores, para um começo suave.',
  },
  outlook: {
    ready:
      'Há tempo suficiente. Esta prova pede uma {{sport.session}} longa de {{neededLongMin}} e, até a prova, a sua chega a {{peakLongMin}}.',
    tight:
      'Vai ser apertado. Crescendo com segurança, sua {{sport.session}} longa chega a {{peakLongMin}}, e esta prova pede {{neededLongMin}}. Comece devagar e ponha a chegada à frente do tempo.',
    tooShort:
      'Não há tempo para chegar lá com segurança. Sua {{sport.session}} longa chegaria a {{peakLongMin}}, e esta prova pede {{neededLongMin}}.',
    otherSport:
      'Sua {{sport.session}} longa chega a {{peakLongMin}}, e a prova pede {{neededLongMin}}.',
    limited: 'Os limites de tempo que você definiu também seguram a evolução.',
    laterDate: 'Uma prova a partir de {{date}} deixaria tempo suficiente.',
    shorter: 'Nesta data, daria para se preparar para {{distanceM}}.',
    breakCost_one: 'Seus {{daysOff}} dias de pausa custaram cerca de uma semana de evolução.',
    breakCost_other:
      'Seus {{daysOff}} dias de pausa custaram cerca de {{count}} semanas de evolução.',
    stands: {
      ready: 'Ainda dá tempo de se preparar para esta prova.',
      tight: 'Esta prova ainda é possível.',
      tooShort: 'Agora esta prova ficou cedo demais.',
    },
  },
  goalReach: {
    unknown: 'Ainda não há previsão. Alguns treinos gravados ou um resultado recente já bastam.',
    beyond:
      'Sua meta é mais rápida do que seus treinos mostram até agora. O ritmo de prova segue a previsão até isso mudar.',
    fastEnd: 'Sua meta está ao alcance, no lado mais rápido da faixa.',
    within: 'Sua meta está ao alcance.',
    modest: 'Seus treinos indicam que dá para ir mais rápido que a sua meta.',
  },
};

const messages = {
  fields: {
    toDate: 'A segunda data',
    minutes: 'Minutos',
    days: 'Dias',
    name: 'Nome',
    kind: 'Tipo',
    weekday: 'Dia da semana',
    place: 'Onde dói',
    level: 'Quanto dói',
    changesGait: 'Muda o jeito de se mover',
    atRest: 'Dói em repouso',
    onBone: 'Num ponto do osso',
    goalS: 'Meta de tempo',
    legsM: 'As três distâncias',
  },
  invalid: {
    awayOrder: 'O último dia fora não pode vir antes do primeiro.',
    raceDate: 'A data da prova deve estar entre hoje e daqui a um ano.',
    goal: 'Esse tempo não combina com a distância. Confira as horas e os minutos.',
    legs: 'Um duatlo tem três distâncias: corrida, pedal e corrida.',
  },
  errors: {
    noPlan: 'Você ainda não tem um plano. Gere sua primeira semana antes.',
    dayClosed:
      'Só dá para mudar dias não concluídos, de hoje em diante, nesta semana ou na próxima já aprovada. A prova, o descanso em volta dela e os dias de pausa ficam como estão.',
    tooFarAhead: 'Seu plano só vai até o fim da próxima semana. Peça de novo mais perto da data.',
    nothingToChange: 'Seu plano já atende a isso, então não há o que mudar.',
    noRoom:
      'Não há espaço para isso: esta semana já tem tudo o que seus treinos recentes permitem.',
    notAway: 'Não há doença, dor nem viagem marcada, então não há o que encerrar.',
    startAgainNotNeeded: 'Seus treinos estão em dia, então não é preciso uma retomada.',
    tooManyProposals: 'Há muitas propostas esperando. Responda a algumas antes.',
    proposalOutdated: 'Esta proposta foi atualizada depois que você a viu. Revise a nova.',
    proposalExpired: 'Esta proposta expirou. Seu plano não mudou.',
    proposalDecided: 'Você já respondeu a esta proposta.',
  },
};

export default [{ plan }, { plan: sessions }, { plan: reasons }, messages];
