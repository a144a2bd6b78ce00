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
  errors: {
    identityRefused: 'Não foi possível confirmar esse acesso. Tente de novo.',
    providerNotOffered: 'Essa forma de entrar não está disponível. Use seu e-mail.',
    providerUnreachable:
      'Não dá para conferir esse acesso agora. Tente de novo em instantes ou use seu e-mail.',
  },
};
