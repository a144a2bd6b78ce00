export default {
  coach: {
    ask: 'Pergunte ao treinador',
    send: 'Enviar',
    thread: 'Conversa com o treinador',
    thinking: 'Lendo seus registros…',
    slow: 'O treinador está mais lento que o normal. Se ele não responder, sua mensagem fica guardada.',
    offline: 'Você está sem internet. Pode escrever agora e enviar quando ela voltar.',
    seekCare: 'Procure atendimento médico',
    change: 'Mudar minha semana',
    welcome: {
      title: 'Vamos falar de treino',
      message:
        'Todo número que eu digo vem dos seus registros, e seu plano só muda quando você aprova.',
      notMedical: 'O treinador é uma IA. Ele não faz diagnósticos nem substitui um médico.',
    },
    questions: {
      run: 'Como foi minha última corrida?',
      walk: 'Como foi minha última caminhada?',
      cycle: 'Como foi meu último pedal?',
      today: 'Qual é o treino de hoje?',
      change: 'Por que minha semana mudou?',
      lessTime: 'Só tenho 20 minutos hoje',
      sleep: 'Como eu dormi?',
    },
    about: { workout: 'Como foi este treino?', proposal: 'Por que você propõe isso?' },
    voice: {
      open: 'Falar com o treinador',
      close: 'Fechar o modo de voz',
      endTurn: 'Terminei de falar',
      skipReply: 'Pular esta resposta',
      failed: 'Algo deu errado, então fiz uma pausa. Toque no microfone para tentar de novo.',
      starting: { title: 'Preparando…', hint: 'Seu áudio nunca é guardado.' },
      listening: {
        title: 'Ouvindo…',
        hint: 'Faça uma pausa ao terminar. Seu áudio nunca é guardado.',
      },
      thinking: { title: 'Pensando…', hint: 'O microfone está desligado.' },
      speaking: { title: 'Falando…', hint: 'Volto a ouvir quando terminar. Toque para pular.' },
      paused: { title: 'Em pausa', hint: 'O microfone está desligado. Toque nele para falar.' },
      denied: {
        title: 'O microfone está bloqueado',
        hint: 'Permita o uso nos ajustes do celular. O Passada só ouve no modo de voz.',
      },
    },
  },
};
