export default {
  settings: {
    links: {
      Profile: { title: 'Perfil e zonas', detail: 'Seu corpo e seus batimentos' },
      Calendar: { title: 'Esporte e agenda', detail: 'O que você treina e em quais dias' },
      Race: { title: 'Prova-alvo', detail: 'Uma data para o seu plano mirar' },
      Devices: { title: 'Dispositivos', detail: 'Relógios, cinta, app de saúde e arquivos' },
      About: { title: 'Sobre e privacidade', detail: 'O que guardamos e quem vê' },
    },
    maxHr: {
      title: 'Aumentar sua frequência máxima?',
      message:
        'Você chegou a {{rate}} em {{date}}, acima da máxima usada nas suas zonas. Os treinos passados ficam como estão.',
      accept: 'Usar {{bpm}}',
      decline: 'Manter',
    },
    account: 'Conta',
    export: {
      title: 'Exportar meus dados',
      detail: 'Tudo o que guardamos, em um ZIP',
      busy: 'Reunindo tudo. Anos de treino levam alguns minutos.',
    },
    signOut: {
      everywhere: 'Sair de todos os aparelhos',
      thisPhone: 'Sua conta e tudo o que ela guarda ficam como estão.',
      allPhones: 'Será preciso entrar de novo em todos os celulares, inclusive neste.',
      pending_one: '1 envio ainda está pendente',
      pending_other: '{{count}} envios ainda estão pendentes',
      pendingDetail:
        'O que não foi enviado só existe neste celular. Segue quando você entrar aqui de novo e se perde se você remover o app.',
      anyway: 'Sair mesmo assim',
    },
    deletion: {
      title: 'Excluir conta',
      message:
        'Seus treinos, percursos, planos, medições de saúde e conversas são apagados na hora, e as contas vinculadas são desconectadas. Não dá para desfazer, então exporte seus dados antes se quiser uma cópia.',
      typeWord: 'Digite {{word}} para confirmar',
      confirm: 'Excluir minha conta',
    },
    zones: 'Suas zonas',
    zoneBasis:
      'Calculadas com máxima de {{maximum}} e repouso de {{resting}}. Mudar esses valores nunca altera treinos passados.',
    rateSources: {
      given: '{{rate}}',
      age: '{{rate}} (estimada pela idade)',
      wearable: '{{rate}} (o normal do seu relógio)',
      assumed: '{{rate}} (suposto)',
    },
  },
  about: {
    medical: {
      title: 'Não é um dispositivo médico',
      text: 'O Passada não faz diagnósticos. Suas faixas e seus avisos são apenas informativos. Em caso de dor no peito ou outro sinal preocupante, procure atendimento médico.',
    },
    kept: {
      title: 'O que a sua conta guarda',
      text: 'Seu e-mail e seu perfil, seus treinos com percursos e batimentos, suas medições de saúde, seus planos, sua conversa com o treinador e as chaves das contas que você vincular. Essas chaves ficam criptografadas.',
    },
    use: {
      title: 'Para que isso serve',
      text: 'Só para o seu treino e a sua saúde. Nada é vendido. O Passada não tem anúncios nem rastreamento de uso, e seus logs não guardam e-mail, posição, medição nem mensagem.',
    },
    sensors: {
      title: 'Localização, Bluetooth e microfone',
      text: 'A localização e o Bluetooth só são usados para gravar um treino ou parear uma cinta. O microfone só liga na conversa por voz, e o áudio é descartado assim que vira texto.',
    },
    healthStore: {
      title: 'Seu app de saúde',
      text: 'Com a sua permissão, o Passada lê o Saúde da Apple ou o Conexão Saúde. Ele nunca grava nada lá e ignora o que o Strava gravou.',
    },
    others: {
      title: 'Quem mais vê alguma coisa',
      text: 'Na conversa, suas mensagens e os números necessários vão para um modelo de linguagem, e o que você fala vai para um serviço de transcrição. Nenhum deles recebe seu e-mail nem seus percursos. Um serviço de e-mail entrega seus códigos de acesso. O Mapbox vê qual parte do mapa você abre. Se você vincular a Suunto, ela recebe suas próximas sessões.',
    },
    leaving: {
      title: 'Leve tudo com você',
      text: 'Nos Ajustes você pode exportar tudo ou excluir sua conta. A exclusão é imediata, no nosso servidor e neste celular.',
    },
    version: 'Passada {{version}}',
  },
};
