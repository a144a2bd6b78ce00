export default {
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
    body: {
      title: 'Sobre você',
      intro: 'Sua idade define as zonas de frequência cardíaca, e seu peso, as calorias gastas.',
    },
    sport: { title: 'Seu esporte', intro: 'Para qual esporte é o plano? Dá para mudar depois.' },
    schedule: {
      title: 'Sua semana',
      intro: 'Escolha o que você consegue manter numa semana comum.',
    },
    fitness: {
      title: 'Seu ponto de partida',
      intro: 'Tudo aqui é opcional. Deixe em branco o que não souber.',
      recent: 'Seu esporte no último mês',
      recentHint: 'Está começando? Deixe os dois em branco para uma primeira semana leve.',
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
