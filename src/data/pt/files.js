export default {
  files: {
    title: 'Importar arquivos',
    source: 'Arquivos deste celular',
    emptyTitle: 'Traga seus treinos',
    empty: 'O Passada lê arquivos FIT, TCX e GPX de qualquer relógio, ciclocomputador ou app.',
    choose: 'Escolher arquivos',
    offline: 'Você está sem conexão. Os arquivos esperam no celular e seguem quando ela voltar.',
    waiting: 'Aguardando envio',
    sending: 'Enviando… {{percent}}%',
    searching: 'Procurando treinos…',
    reading:
      'Importando {{filesRead, number}} de {{fileCount, number}}. Você pode sair desta tela.',
    imported: 'Importado',
    alreadyThere: 'Já estava aqui',
    seeWorkouts: 'Ver seus treinos',
    moreRefused_one: 'Mais 1 arquivo não foi importado.',
    moreRefused_other: 'Mais {{count, number}} arquivos não foram importados.',
    remove: 'Remover {{name}}',
    tally: {
      added_one: '1 novo',
      added_other: '{{count, number}} novos',
      known_one: '1 já estava aqui',
      known_other: '{{count, number}} já estavam aqui',
      waiting_one: 'Falta 1',
      waiting_other: 'Faltam {{count, number}}',
      refused_one: '1 não importado',
      refused_other: '{{count, number}} não importados',
    },
    tips: {
      history: {
        title: 'Todo o seu histórico da Garmin',
        detail:
          'Em garmin.com, abra o Gerenciamento de dados da sua conta e exporte seus dados. Escolha o ZIP que a Garmin enviar, do jeito que vier.',
      },
      original: {
        title: 'Prefira o original',
        detail: 'No app ou site do seu aparelho, exporte o treino como FIT. É o mais completo.',
      },
      many: {
        title: 'Vários de uma vez',
        detail: 'Escolha vários arquivos ou um ZIP com até 1 GB e {{files, number}} treinos.',
      },
      twice: {
        title: 'Nada conta em dobro',
        detail: 'Um treino que o Passada já tem continua sendo um só.',
      },
    },
    exportGpx: 'Exportar GPX',
    take: {
      title: 'Leve com você',
      week: 'A semana em arquivos para o relógio ou o app do rolo',
      shareWeek: 'Compartilhar a semana de {{date}}',
      first: {
        file: 'Envie o arquivo para o seu computador.',
        zip: 'Envie o ZIP para o seu computador e descompacte-o.',
      },
      fit: {
        title: 'Em um Garmin',
        copy: 'Conecte o aparelho pelo cabo e copie o FIT para a pasta Garmin/NewFiles. O Garmin Connect não importa esse arquivo.',
        find: 'Tire o cabo e procure em Treinamento › Exercícios.',
        share: 'Compartilhar arquivo FIT',
      },
      zwo: {
        title: 'No app do rolo',
        copy: 'Importe o ZWO no app. No Zwift, copie-o para a sua pasta em Documentos/Zwift/Workouts.',
        find: 'Use no app o mesmo FTP (potência de limiar) daqui, para os watts baterem.',
        share: 'Compartilhar arquivo ZWO',
      },
    },
  },
  errors: { downloadFailed: 'O download não terminou. Confira sua conexão e tente de novo.' },
};
