export default {
  settings: {
    links: {
      Goal: { title: 'Seu objetivo', detail: 'Para que você treina e de onde parte' },
      Profile: { title: 'Perfil e zonas', detail: 'Seu corpo, sua saúde e seus batimentos' },
      Calendar: { title: 'Esporte e agenda', detail: 'O que você treina e em quais dias' },
      Race: { title: 'Prova e temporada', detail: 'As semanas até o dia da prova' },
      Devices: { title: 'Dispositivos', detail: 'Relógios, cinta, app de saúde e arquivos' },
      About: { title: 'Sobre e privacidade', detail: 'O que guardamos e quem vê' },
    },
    goal: {
      intro: 'Se uma mudança aqui mexer no seu plano, ela chega como proposta na aba Semana.',
      removesRace: 'Ao salvar, sua prova de {{date}} sai do plano.',
      becomesRunner: 'Ao salvar, a corrida passa a ser o seu esporte.',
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
      recording: 'Há um treino sendo gravado',
      recordingDetail:
        'Sair encerra a gravação. O treino fica neste celular e é enviado quando você entrar aqui de novo.',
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
    version: 'Passada {{version}}',
  },
};
