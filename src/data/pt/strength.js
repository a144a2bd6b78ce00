import exercises from './exercises';

const screens = {
  strength: {
    exercises: 'Exercícios',
    sets: 'Séries',
    time: 'Tempo',
    noEquipment: 'Sem equipamento',
    reps: '{{reps}} repetições',
    seconds: '{{seconds}} s',
    dose: '{{sets}} × {{set}}',
    doseEachSide: '{{sets}} × {{set}} de cada lado',
    easier: 'Mais fácil:',
    harder: 'Mais difícil:',
    safety: 'Escolha a versão em que ainda sobrariam umas duas repetições, e pare se sentir dor.',
    start: 'Iniciar treino guiado',
    again: 'Fazer de novo',
    markDone: 'Já fiz, sem o cronômetro',
    outcomes: { done: 'Feito', partlyDone: 'Feito em parte', queued: 'Salvo, envio pendente' },
    otherDay:
      'Este treino está planejado para {{day}}. Se fizer agora, ele fica salvo como treino de hoje, e no relatório você pode contá-lo para outro dia desta semana.',
    noneTitle: 'Sem treino de força neste dia',
    none: 'Sua semana mostra em quais dias ele está. A força entra no plano a partir de três dias de treino por semana.',
    toWeek: 'Ver minha semana',
    places: {
      warmUp: 'Para começar',
      exercise: 'Exercício {{number}} de {{total}}',
      coolDown: 'Quase lá',
    },
    timeLeft: 'Mais {{time}}',
    sessionProgress: 'Andamento do treino',
    set: 'Série {{set}} de {{sets}}',
    sides: { left: 'Lado esquerdo', right: 'Lado direito' },
    phases: {
      warmUp: 'Solte o corpo',
      getReady: 'Prepare-se',
      work: 'Valendo',
      changeSide: 'Troque de lado',
      rest: 'Descanse',
      coolDown: 'Respire',
    },
    cues: {
      warmUp: 'Para aquecer, marche no lugar.',
      getReady: 'Prepare-se: {{name}}.',
      count: '{{reps}} repetições. Valendo.',
      hold: 'Segure por {{seconds}} segundos.',
      changeSide: 'Troque de lado.',
      rest: 'Descanse.',
      coolDown: 'Essa foi a última série. Agora relaxe e respire.',
    },
    mute: 'Desligar avisos de voz',
    unmute: 'Ligar avisos de voz',
    paused: 'Em pausa',
    pause: 'Pausar',
    resume: 'Retomar',
    skip: 'Pular',
    stepBack: 'Anterior',
    leave: {
      title: 'Encerrar o treino aqui?',
      message: 'O cronômetro está em pausa. Você pode salvar a parte que já fez.',
      stay: 'Continuar o treino',
      save: 'Salvar e encerrar',
      discard: 'Sair sem salvar',
    },
    partlyDone:
      'Como durou menos da metade do tempo planejado, ele aparece na semana como feito em parte.',
    savedTitle: 'Mandou bem',
    saved: 'Seu treino de força está salvo com os outros treinos.',
    savedOffline:
      'Seu treino de força está salvo neste celular e será enviado quando a conexão voltar.',
  },
};

export default [screens, exercises];
