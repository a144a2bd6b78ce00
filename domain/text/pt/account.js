export default {
  fields: { confirm: 'Confirmação' },
  invalid: { deletionWord: 'Digite {{word}} para excluir sua conta.' },
  export: {
    readme: [
      'Aqui está tudo o que a sua conta do Passada guarda.',
      '',
      'json/           todos os registros, um arquivo por tabela',
      'json/samples/   as posições, os batimentos e as outras amostras de cada treino',
      'csv/            as mesmas tabelas, para planilhas',
      'routes/         um arquivo GPX para cada treino com percurso, que outros apps podem importar',
      '',
      'As unidades são métricas e os horários estão em UTC. As chaves da sua conta e das contas vinculadas ficam de fora.',
    ].join('\n'),
  },
  privacy: {
    title: 'Política de privacidade',
    operator: 'Este serviço é operado por {{name}}, responsável pelos seus dados.',
    contact: 'Para qualquer dúvida ou pedido sobre os seus dados: {{contact}}',
    medical: {
      title: 'Não é um dispositivo médico',
      text: 'O Passada não faz diagnósticos. Suas faixas e seus avisos são apenas informativos. Em caso de dor no peito ou outro sinal preocupante, procure atendimento médico.',
    },
    kept: {
      title: 'O que a sua conta guarda',
      text: 'Seu e-mail, seu perfil com o objetivo e as respostas sobre saúde, seus treinos com percursos e batimentos, suas medições de saúde, seus planos, sua conversa com o treinador e as chaves das contas que você vincular. Essas chaves ficam criptografadas.',
    },
    use: {
      title: 'Para que isso serve',
      text: 'Só para o seu treino e a sua saúde. Nada é vendido. O Passada não tem anúncios nem rastreamento de uso, e seus logs não guardam e-mail, posição, medição nem mensagem.',
    },
    sensors: {
      title: 'Localização, Bluetooth e microfone',
      text: 'A localização e o Bluetooth só são usados para gravar um treino ou parear um sensor. O microfone só liga na conversa por voz, e o áudio é descartado assim que vira texto.',
    },
    healthStore: {
      title: 'Seu app de saúde',
      text: 'Com a sua permissão, o Passada lê o Saúde da Apple ou o Conexão Saúde. Ele nunca grava nada lá e ignora o que o Strava gravou.',
    },
    others: {
      title: 'Quem mais vê alguma coisa',
      text: 'Na conversa, suas mensagens e os números necessários vão para um modelo de linguagem, e o que você fala vai para um serviço de transcrição. Nenhum deles recebe seu e-mail, seus percursos nem o que o seu perfil diz sobre lesões e condições de saúde. Um serviço de e-mail entrega seus códigos de acesso. O Mapbox vê qual parte do mapa você abre. Se você vincular a Suunto, ela recebe suas próximas sessões.',
    },
    howLong: {
      title: 'Por quanto tempo fica guardado',
      text: 'Até você excluir. Uma conta que não conclui o cadastro é excluída depois de uma semana. Um celular que passa seis meses sem usar o Passada sai da conta.',
    },
    leaving: {
      title: 'Leve tudo com você',
      text: 'Nos Ajustes você pode exportar tudo ou excluir sua conta. Excluir a conta retira o seu consentimento. A exclusão é imediata no nosso servidor e no celular que você usar, e os outros são limpos quando abrirem o Passada com internet.',
    },
  },
  errors: {
    identityRefused: 'Não foi possível confirmar esse acesso. Tente de novo.',
    providerNotOffered: 'Essa forma de entrar não está disponível. Use seu e-mail.',
    providerUnreachable:
      'Não dá para conferir esse acesso agora. Tente de novo em instantes ou use seu e-mail.',
  },
};
