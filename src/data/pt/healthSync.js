export default {
  healthSync: {
    stores: { healthConnect: 'Conexão Saúde', appleHealth: 'Saúde da Apple' },
    permissionPaths: {
      healthConnect: 'Permissões de apps › Passada',
      appleHealth: 'sua foto › Apps › Passada',
    },
    subtitle: 'Os dados de saúde do celular',
    syncedToday: 'Sincronizado hoje às {{time}}',
    syncedOn: 'Sincronizado em {{day}} às {{time}}',
    chips: {
      connected: 'Conectado',
      partial: 'Acesso parcial',
      refused: 'Sem acesso',
      behind: 'Desatualizado',
    },
    states: {
      unsupported:
        'Este celular não tem o app {{store}}. Você ainda pode gravar com o celular, vincular uma conta ou importar arquivos.',
      missing:
        'O app {{store}} não está instalado ou está desatualizado. É nele que o app do seu relógio deixa os dados, então instale e volte aqui.',
      unconnected:
        'Traga treinos, sono e medições de qualquer relógio ou pulseira que envie dados ao app {{store}}. O Passada só lê, e nunca grava nada lá.',
      refused:
        'O Passada não tem permissão para ler nada. Se o celular não perguntar de novo, abra o app {{store}} e vá em {{path}}.',
      importing:
        'Importando até {{weeks}} semanas de treinos e {{days}} dias de medições. Enquanto isso, pode continuar usando o Passada.',
      connected: 'Novos treinos e medições chegam sozinhos. O Passada só lê.',
      partial:
        'O Passada lê só o que você permitiu. Para liberar o resto, abra o app {{store}} e vá em {{path}}.',
      unasked:
        'Seu celular tem novos tipos de dados de saúde que o Passada ainda não pediu. O resto continua chegando.',
      empty:
        'Nada chegou ainda. No app do seu relógio, ative o envio para o app {{store}}, e confira o que está permitido em {{path}}.',
      serverFailed:
        'Não foi possível falar com o Passada. Nada se perdeu: a próxima sincronização continua de onde esta parou.',
      storeFailed:
        'Alguns dados não puderam ser lidos desta vez. A próxima sincronização tenta de novo.',
    },
    actions: {
      install: 'Baixar {{store}}',
      unconnected: 'Conectar e importar',
      refused: 'Permitir acesso',
      unasked: 'Ver os novos dados',
      open: 'Abrir {{store}}',
      sync: 'Sincronizar agora',
      disconnect: 'Desconectar',
      disconnectTitle: 'Desconectar {{store}}?',
      disconnectMessage:
        'O Passada deixa de ler esses dados neste celular. O que já chegou continua na sua conta.',
    },
    workoutKind: 'Treinos',
    stopped: {
      failed: {
        title: 'Não foi possível ler: {{kinds}}',
        advice:
          'Sincronize de novo em alguns minutos. Se continuar, atualize o app {{store}} e confira {{path}}.',
      },
      refused: {
        title: 'Sem permissão agora: {{kinds}}',
        advice: 'Para voltar a receber, abra o app {{store}} e vá em {{path}}.',
        close: 'Fechar a lista de dados sem permissão',
      },
      silent: {
        title: 'Parou de chegar: {{kinds}}',
        advice:
          'Abra o app do seu relógio para ele sincronizar. Depois veja se ele ainda envia dados ao app {{store}} e o que está permitido em {{path}}.',
        close: 'Fechar a lista de dados que pararam de chegar',
      },
    },
    importing: 'Importando seu histórico',
    workouts_one: '{{amount}} treino',
    workouts_other: '{{amount}} treinos',
    readings_one: '{{amount}} medição',
    readings_other: '{{amount}} medições',
    skipped_one: '{{amount}} registro foi ignorado',
    skipped_other: '{{amount}} registros foram ignorados',
    unusable: 'Um registro está incompleto, ou seus números não batem.',
    closeSkipped: 'Fechar a lista de registros ignorados',
  },
};
