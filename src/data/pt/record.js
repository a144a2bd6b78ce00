import cues from './cues';
import sensors from './sensors';

const record = {
  mapCredit: { mapbox: '© Mapbox', openStreetMap: '© OpenStreetMap', improve: 'Melhorar o mapa' },
  record: {
    choose: 'Qual é o treino de hoje?',
    planned: 'Planejado para hoje',
    orFree: 'Ou vá no seu ritmo',
    guided: '{{time}}, com orientação por áudio',
    privacy:
      'A localização só fica ligada do início ao fim do treino. Pode bloquear e guardar o celular.',
    offline:
      'Você está sem internet. A gravação funciona normalmente, e o treino é enviado depois.',
    openSky: 'Seu percurso aparece assim que o GPS achar você. Céu aberto ajuda.',
    start: 'Iniciar',
    pause: 'Pausar',
    resume: 'Retomar',
    finish: 'Concluir',
    lap: 'Volta',
    lapNumber: 'Volta {{number}}',
    nextStep: 'Avançar',
    nextLeg: 'Transição',
    extend: '1 min',
    extendSpoken: 'Mais 1 min',
    showMap: 'Mostrar o mapa',
    showTarget: 'Mostrar a meta',
    lock: 'Travar a tela',
    locked: 'A tela está travada',
    unlock: 'Segure para destravar',
    goesOn: 'Ao terminar, toque em Transição. Esta parte é salva e a próxima começa.',
    notSaved:
      'Falta espaço para salvar o treino. Libere espaço ou conecte-se à internet e toque em Concluir de novo.',
    status: {
      recording: 'Tempo',
      paused: 'Pausado',
      autoPaused: 'Pausa automática',
      finished: 'Concluído',
    },
    signal: {
      finding: 'Buscando GPS',
      good: 'GPS bom',
      weak: 'GPS fraco',
      lost: 'Sem GPS',
      indoors: 'Ambiente fechado',
    },
    notice: { title: 'Gravando seu treino', body: 'Abra o Passada para pausar ou concluir.' },
    figures: {
      distance: 'Distância',
      pace: 'Ritmo',
      pace_cycle: 'Velocidade',
      average: 'Média',
      heartRate: 'Frequência',
      power: 'Potência',
      cadence: 'Cadência',
    },
    step: {
      repetition: '{{name}} {{at}} de {{of}}',
      next: 'Depois: {{comes}}',
      last: 'Última etapa',
    },
    allDone: { title: 'Treino completo', message: 'Muito bem. Quando quiser, pause e conclua.' },
    legDone: { title: 'Esta parte acabou', message: 'Toque em Transição quando for sair.' },
    aim: {
      measuring: 'Medindo…',
      close: 'Quase na meta',
      gentle: 'Bem leve',
      feel: 'Vá pela sensação',
      treadmill: 'Velocidade da esteira',
      speed: { on: 'No ritmo', above: 'Rápido demais', below: 'Lento demais' },
      power: { on: 'Na meta', above: 'Forte demais', below: 'Leve demais' },
      heart: { on: 'Na meta', above: 'Acima da meta', below: 'Abaixo da meta' },
    },
    race: {
      guided: '{{sport}} · {{distance}} em {{time}}',
      until: 'Até a marca de {{distance}} · {{standing}}',
      onPlan: 'Dentro do plano',
      ahead: '{{time}} à frente do plano',
      behind: '{{time}} atrás do plano',
    },
    indoors: {
      run: 'Correr na esteira',
      walk: 'Caminhar na esteira',
      cycle: 'Pedalar no rolo',
      detail: 'Sem usar a localização',
      detail_cycle: 'Ou na ergométrica, sem usar a localização',
      staysOn: 'A tela fica ligada. Deixe o Passada aberto para ouvir todos os avisos.',
    },
    distance: {
      title: 'Qual foi a distância?',
      hint: 'A que a esteira mostra. Pode deixar em branco.',
      hint_cycle: 'A que o rolo mostra. Pode deixar em branco.',
      save: 'Salvar treino',
    },
    discard: {
      action: 'Descartar',
      title: 'Descartar esta gravação?',
      message: 'O tempo, o percurso e a frequência cardíaca serão apagados. Não dá para desfazer.',
      confirm: 'Descartar gravação',
    },
    warnings: {
      denied: {
        title: 'O Passada precisa da sua localização',
        message:
          'Ela mede distância, ritmo e percurso, e só enquanto você grava. Permita nos ajustes do celular.',
      },
      approximate: {
        title: 'Ative a localização precisa',
        message: 'Com a localização aproximada, não dá para medir distância nem ritmo.',
      },
      off: {
        title: 'A localização está desligada',
        message: 'Ligue para o Passada medir sua distância, seu ritmo e seu percurso.',
      },
      silent: {
        title: 'Sem sinal de GPS',
        message: 'A gravação continua, e a distância se atualiza quando o sinal voltar.',
      },
      diskLow: {
        title: 'Seu celular está quase cheio',
        message: 'Libere espaço para que o treino possa ser salvo.',
      },
      diskFull: {
        title: 'Seu celular está cheio',
        message: 'Nada se perdeu ainda. Libere espaço agora, sem fechar o Passada.',
      },
      recovered: {
        title: 'Sua gravação está a salvo',
        message: 'O Passada ficou fechado por um tempo. Esse intervalo não conta.',
      },
      recoveredIndoors: {
        title: 'Sua gravação está a salvo',
        message: 'O Passada ficou fechado por um tempo, e o relógio continuou.',
      },
    },
    settings: {
      cues: 'Avisos por áudio',
      autoPause: { title: 'Pausa automática', detail: 'O relógio para quando você para' },
      keepAwake: { title: 'Manter a tela ligada', detail: 'Também grava com ela bloqueada' },
      stepCues: { title: 'A cada etapa', detail: 'O que vem a seguir no treino guiado' },
      splitCues: {
        title_metric: 'A cada quilômetro',
        title_imperial: 'A cada milha',
        detail: 'Seu tempo e seu ritmo ou velocidade',
      },
      paceCues: { title: 'Ritmo e potência', detail: 'Quando você sai claramente da meta' },
      fuelCues: { title: 'Hora de comer', detail: 'Em treinos longos e provas longas' },
      heartCues: { title: 'Frequência cardíaca', detail: 'Quando fica fora da faixa da etapa' },
    },
  },
};

export default [record, cues, sensors];
