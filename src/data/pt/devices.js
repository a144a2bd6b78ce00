export default {
  devices: {
    accounts: 'Contas vinculadas',
    offers: {
      polar: 'Treinos, sono e recuperação',
      whoop: 'Sono, recuperação e treinos',
      suunto: 'Treinos, e seu plano no relógio',
    },
    states: { connected: 'Conectada', expired: 'Expirada', delayed: 'Atrasada' },
    connect: 'Conectar',
    connectNamed: 'Conectar {{vendor}}',
    reconnect: 'Reconectar {{vendor}}',
    notSynced: 'Ainda não sincronizada',
    unavailable:
      'Indisponível por enquanto. O app da marca pode compartilhar com o app de saúde do celular.',
    importing: 'Importando seu histórico da {{vendor}}…',
    expired: 'Nada novo chega até você entrar de novo na {{vendor}}.',
    arriving: 'Novos treinos e noites chegam sozinhos.',
    noneOnWatch:
      'Os treinos chegam sozinhos. Corridas e pedais aprovados serão enviados ao seu relógio.',
    onWatch_one:
      'Os treinos chegam sozinhos. {{count}} sessão está pronta para o relógio: sincronize-o com o app {{vendor}}.',
    onWatch_other:
      'Os treinos chegam sozinhos. {{count}} sessões estão prontas para o relógio: sincronize-o com o app {{vendor}}.',
    consent: {
      reads: {
        polar:
          'O Passada lê seus treinos com os percursos, seu sono e as medidas da noite, passos e calorias.',
        whoop:
          'O Passada lê seus treinos, sono, medidas da noite, passos e calorias, a partir de 90 dias atrás.',
        suunto:
          'O Passada lê seus treinos com os percursos, a partir de 90 dias atrás, além de sono, passos e calorias.',
      },
      notes: {
        polar:
          'A Polar só compartilha os treinos sincronizados daqui em diante. Os antigos podem ser importados como arquivos. As sessões não são enviadas ao relógio.',
        whoop:
          'A WHOOP não compartilha percursos nem curvas de batimentos, então a carga dos treinos é estimada.',
        suunto:
          'As corridas e os pedais aprovados para os próximos 7 dias vão para o seu relógio, com a faixa de batimentos e o alvo de cada etapa.',
      },
      use: 'Sua conta do Passada guarda uma cópia. Quando você conversa com o treinador, os números necessários vão para um modelo de linguagem.',
      leave: 'Você pode desconectar quando quiser e remover tudo o que veio da {{vendor}}.',
      agree: 'Concordar e continuar',
    },
    leaving: {
      title: 'Desconectar {{vendor}}?',
      message: 'O Passada abre mão do acesso à {{vendor}}, e nada novo vai chegar.',
      withWatch: 'O Passada tira as sessões do seu relógio e abre mão do acesso à {{vendor}}.',
      remove: 'Remover também os dados',
      removeDetail:
        'Treinos e medidas da {{vendor}} saem do Passada, assim como as respostas do treinador sobre eles. Os dados continuam na sua conta {{vendor}}.',
      confirmRemoval: 'Desconectar e remover',
      removeLater: 'Remover dados da {{vendor}}',
      removeTitle: 'Remover tudo o que veio da {{vendor}}?',
    },
    prompts: {
      expired: 'Sua conexão com a {{vendor}} expirou',
      linkTitle: 'Conecte seu relógio primeiro',
      link: 'Conecte Polar, WHOOP ou Suunto, e seu plano parte do que você já faz.',
      linkAction: 'Conectar uma conta',
    },
    which: {
      title: 'Qual relógio?',
      detail: 'Veja como conectar o seu',
      direct: 'Conexão direta',
      indirect: 'Pelo app de saúde do celular',
      connect:
        'Depois, conecte o app {{store}} aqui em Dispositivos. Treinos e sono chegam sempre que o relógio sincroniza.',
      routes:
        'Os percursos não vêm por esse caminho. Para ver o mapa, importe o arquivo do treino: ele conta uma vez só.',
      otherPhone:
        'Este relógio não compartilha com o app {{store}}. Grave pelo celular ou importe os treinos como arquivos.',
      noSessions:
        'As sessões não são enviadas a este relógio. Acompanhe pelo celular, com avisos de áudio.',
    },
    brands: {
      garmin: {
        name: 'Garmin',
        share:
          'No Garmin Connect, abra Mais › Configurações e ative o compartilhamento com o app {{store}}.',
      },
      apple: {
        name: 'Apple Watch',
        share: 'Seu relógio já salva tudo no app {{store}}. Não é preciso ativar nada.',
      },
      coros: {
        name: 'COROS',
        share:
          'No app COROS, abra Perfil › Configurações, procure os apps de terceiros e ative {{store}}.',
      },
      samsung: {
        name: 'Samsung Galaxy Watch',
        share: 'No Samsung Health, abra Configurações › {{store}} e permita a gravação.',
      },
      amazfit: {
        name: 'Amazfit',
        share: 'No app Zepp, abra Perfil, procure as contas vinculadas e ative {{store}}.',
      },
      other: {
        name: 'Outro relógio ou pulseira',
        share:
          'No app do seu relógio, procure {{store}} nas configurações e ative o compartilhamento.',
      },
    },
    files: { title: 'Importar arquivos', detail: 'FIT, TCX ou GPX, de qualquer aparelho' },
    storage: {
      title: 'Onde seus treinos ficam',
      intro:
        'Esta é a sua fonte principal. Toda fonte que você conectar é lida, e gravar pelo celular sempre funciona.',
    },
    computers: {
      title: 'Ciclocomputadores',
      unsupported: 'Ainda sem suporte',
      meanwhile: 'Enquanto isso, grave seus pedais pelo celular ou importe os arquivos.',
      notify: 'Avise-me',
      noted: 'Vamos avisar quando houver suporte',
    },
  },
};
