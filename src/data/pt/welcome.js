export default {
  invalid: { noGoal: 'Escolha o objetivo mais próximo do seu.' },
  signIn: {
    title: 'Entre ou cadastre-se',
    emailHint: 'Vamos enviar um código. Não tem senha.',
    sendCode: 'Enviar código',
    checkMail: 'Confira seu e-mail',
    sent: 'Enviamos um código para {{email}}.',
    sentAgain: 'Enviamos um novo código para {{email}}.',
    code: 'Código de seis dígitos',
    submit: 'Entrar',
    resend: 'Enviar novo código',
    changeEmail: 'Trocar e-mail',
    slow: 'Está demorando mais que o normal. Tentando mais uma vez…',
    or: 'ou',
    with: { apple: 'Continuar com a Apple', google: 'Continuar com o Google' },
    providerFailed: 'Esse acesso não foi concluído. Tente de novo ou use seu e-mail.',
    confirm: {
      title: 'Confirme seu e-mail',
      message:
        'Vamos enviar um código para {{email}}, só desta vez. Assim, o Google e o seu e-mail abrem a mesma conta.',
    },
    ended: {
      expired:
        'Sua sessão terminou. Entre de novo para continuar; nada do que você gravou se perdeu.',
      deleted: 'Sua conta e todos os dados dela foram excluídos.',
    },
  },
  onboarding: {
    progress: 'Passo {{step}} de {{steps}}',
    finish: 'Concluir',
    offline: 'Você está sem internet. Pode responder agora e concluir quando ela voltar.',
    deletion:
      'Seu e-mail e suas respostas são apagados na hora. Se você só sair, a conta é excluída depois de uma semana.',
    goal: {
      title: 'Seu objetivo',
      intro: 'O que traz você aqui? Dá para mudar qualquer resposta depois.',
    },
    body: {
      title: 'Sobre você',
      intro: 'Com isso, o Passada ajusta o esforço a você e calcula suas calorias.',
    },
    sport: { title: 'Seu esporte', intro: 'Para qual esporte é o plano?' },
    race: {
      title: 'Sua prova',
      intro: 'Seu plano é montado de trás para a frente, a partir do dia da prova.',
    },
    training: {
      title: 'Seu ponto de partida',
      intro: 'O plano parte do que você já faz. Deixe em branco o que não souber.',
    },
    schedule: {
      title: 'Sua semana',
      intro: 'Escolha o que você consegue manter numa semana comum.',
      limit: 'Tempo máximo por dia, de segunda a sexta',
      noLimit: 'Sem limite',
      limitHint: 'Opcional. Depois dá para ajustar dia a dia.',
    },
    health: {
      title: 'Sua saúde',
      intro:
        'Opcional. Suas respostas só deixam o plano mais leve e nunca vão para a IA do treinador.',
      knowsRates: 'Sei meus batimentos',
    },
    storage: {
      title: 'Seus treinos',
      intro:
        'Onde ficam seus treinos? Gravar com o celular sempre funciona, e dá para adicionar fontes depois.',
    },
    consent: {
      title: 'Seus dados',
      intro: 'Veja o que acontece com eles.',
      copy: 'Sua conta no Passada guarda uma cópia dos seus treinos, percursos e medidas de saúde, venham de onde vierem.',
      model:
        'Quando você conversa com o treinador, sua mensagem e os números necessários vão para um modelo de linguagem. Seu e-mail e seus percursos, nunca.',
      use: 'Seus dados servem só para o seu treino e a sua saúde, e nunca são vendidos. Você pode exportar ou excluir tudo quando quiser.',
      medical:
        'O Passada não é um dispositivo médico. As faixas e os alertas são apenas informativos.',
      agree: 'Concordo com esse uso dos meus dados',
    },
  },
  profile: {
    feet: 'Altura, pés',
    inches: 'Altura, polegadas',
    heartRate: 'Frequência cardíaca',
    maxHrHint: 'Em branco, usamos {{estimate}}, estimada pela sua idade.',
    restHrHint: 'Em branco, usamos as medidas do seu relógio ou supomos 60 bpm.',
    daysHint: 'Os treinos de força contam dentro desses dias.',
    weekdaysHint: 'Opcional. Sem escolha, o Passada distribui os dias.',
    usualTimeHint: 'Opcional. Com um horário, dá para avisar você uma hora antes.',
    goals: {
      startRunning: { label: 'Começar a correr', detail: 'Da caminhada a 30 minutos sem parar' },
      keepFit: { label: 'Manter a forma', detail: 'Uma semana constante, que cabe na sua rotina' },
      getFaster: { label: 'Ganhar velocidade', detail: 'Evoluir no ritmo, sem data marcada' },
      race: {
        label: 'Treinar para uma prova',
        detail: 'Para completar ou para baixar seu tempo',
      },
    },
    race: {
      date: 'Dia da prova',
      distanceM: 'Distância',
      legsM: 'Distância de cada etapa',
      goalS: 'Meta de tempo',
      name: 'Nome',
      exactly: '{{label}}, valor exato',
      otherDistance: 'Ou outra distância',
      goalHint: 'Opcional. Deixe em branco se a meta é completar.',
      goalPace: 'Isso dá {{pace}}.',
      legs: { firstRun: 'Primeira corrida', ride: 'Pedal', secondRun: 'Segunda corrida' },
      distances: {
        fiveK: '5K',
        tenK: '10K',
        half: 'Meia',
        marathon: 'Maratona',
        fiftyK: '50K',
        hundredK: '100K',
        century: '100 milhas',
        sprint: 'Sprint',
        standard: 'Standard',
      },
    },
    training: {
      title: 'Uma semana comum no último mês',
      either: 'Distância ou minutos: basta um.',
      hard: { 0: 'Nenhum', 1: 'Um', 2: 'Dois ou mais' },
      hardHint: 'Tiros, subidas ou qualquer treino em que não dá para conversar.',
      powerHint:
        'Também chamada de FTP: o que você sustenta por cerca de uma hora. Só com medidor de potência.',
    },
    result: {
      has: 'Corri uma prova há pouco tempo',
      why: 'O tempo dela define seus ritmos de treino.',
      distanceM: 'Distância percorrida',
      durationS: 'Seu tempo',
      date: 'Data dessa prova',
    },
    health: {
      hasRecentInjury: {
        label: 'Tive uma lesão recente',
        detail: 'Que impediu você de se exercitar nos últimos três meses',
      },
      hasCondition: {
        label: 'Minha saúde afeta o exercício',
        detail: 'Uma condição, gravidez ou remédio que mexe com o esforço ou os batimentos',
      },
      adviceTitle: 'Fale com um médico antes de começar',
      advice:
        'Só um médico pode dizer o que é seguro para você. Seu plano começa mais leve e segue o que você sente. Pare se algo doer.',
    },
    sports: {
      run: { label: 'Corrida', detail: 'Do corre-e-anda à maratona' },
      walk: { label: 'Caminhada', detail: 'Um hábito constante, sem dias fortes' },
      cycle: { label: 'Ciclismo', detail: 'Estrada, trilha ou rolo' },
      duathlon: { label: 'Duatlo', detail: 'Corrida e pedal num só plano' },
    },
    storage: {
      phone: { label: 'Só gravação no celular', detail: 'Grave com GPS. Não precisa de relógio.' },
      healthStore: {
        label: 'App de saúde',
        detail: 'Qualquer relógio que grave no Saúde da Apple ou no Conexão Saúde',
      },
      linked: { label: 'Contas vinculadas', detail: 'Polar, WHOOP ou Suunto' },
    },
  },
  preferences: {
    dark: 'Escuro',
    light: 'Claro',
    system: 'Sistema',
    en: 'English',
    pt: 'Português',
    metric: 'Métricas',
    imperial: 'Imperiais',
  },
};
