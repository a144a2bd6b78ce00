export default {
  files: {
    title: 'Importar arquivos',
    source: 'Arquivos deste celular',
    emptyTitle: 'Traga seus treinos',
    empty: 'O Passada lê arquivos FIT, TCX e GPX de qualquer relógio, ciclocomputador ou app.',
    choose: 'Escolher arquivos',
    offline: 'Você está sem conexão. Os arquivos esperam no celular e seguem quando ela voltar.',
    waiting: 'Aguardando envio',
    sending: 'Enviando…',
    reading: 'Lendo…',
    imported: 'Importado',
    alreadyImported: 'Já estava importado',
    remove: 'Remover {{name}}',
    tally: {
      imported_one: '1 importado',
      imported_other: '{{count}} importados',
      waiting_one: 'Falta 1',
      waiting_other: 'Faltam {{count}}',
      refused_one: '1 não importado',
      refused_other: '{{count}} não importados',
    },
    tips: {
      original: {
        title: 'Prefira o original',
        detail: 'No app ou site do seu aparelho, exporte o treino como FIT. É o mais completo.',
      },
      many: {
        title: 'Vários de uma vez',
        detail: 'Escolha vários arquivos ou um ZIP com até {{files}} arquivos e {{megabytes}} MB.',
      },
      twice: {
        title: 'Nada conta em dobro',
        detail: 'Um treino que o Passada já tem continua sendo um só.',
      },
    },
    exportGpx: 'Exportar GPX',
  },
  errors: { downloadFailed: 'O download não terminou. Confira sua conexão e tente de novo.' },
};
