export default {
  fields: { confirm: 'Confirmação' },
  invalid: { deletionWord: 'Digite {{word}} para excluir sua conta.' },
  errors: {
    identityRefused: 'Não foi possível confirmar esse acesso. Tente de novo.',
    providerNotOffered: 'Essa forma de entrar não está disponível. Use seu e-mail.',
    providerUnreachable:
      'Não dá para conferir esse acesso agora. Tente de novo em instantes ou use seu e-mail.',
  },
};
