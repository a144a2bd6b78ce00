export default {
  vendorProblems: {
    unreachable: 'A {{vendor}} não está respondendo. Nada se perde: o Passada continua tentando.',
    nonsense:
      'A {{vendor}} enviou algo que o Passada não conseguiu ler. Vamos pedir de novo mais tarde.',
    rateLimited: 'A {{vendor}} pediu para o Passada esperar um pouco. O resto chega sozinho.',
    misconfigured:
      'A {{vendor}} não está aceitando o Passada agora. A falha é nossa, e você não precisa reconectar.',
    expired:
      'A {{vendor}} está recusando o Passada. Pode ser uma falha passageira, então o Passada vai tentar por algumas horas antes de pedir que você reconecte.',
    consentNeeded:
      'A {{vendor}} espera que você aceite os termos dela. Faça isso na sua conta {{vendor}} e sincronize de novo.',
  },
  vendorUnread: {
    workouts:
      'Em {{date}}, a {{vendor}} enviou um treino que o Passada não conseguiu ler. Se faltar algum, importe o arquivo dele ou adicione-o manualmente.',
    files:
      'Em {{date}}, um treino veio da {{vendor}} só com os totais. Para ver o percurso e os batimentos, importe o arquivo dele.',
    readings:
      'Em {{date}}, a {{vendor}} enviou dados de sono ou outras medições que o Passada não conseguiu ler. Para completar, deixe o app dela compartilhar com o app de saúde do celular.',
  },
  watchGuide: {
    name: '{{title}}, {{minutes}} min',
    description:
      'Do seu plano no Passada. Siga o ritmo ou a potência quando a etapa tiver um alvo; nas outras, a faixa de batimentos.',
    shortSteps: {
      walkIn: 'Caminhada',
      walkOut: 'Caminhada',
      coolDown: 'Desaquecer',
      quickFeet: 'Passo curto',
      spin: 'Giro rápido',
      racePace: 'Ritmo-alvo',
    },
  },
  errors: {
    importRunning:
      'Seu histórico ainda está chegando. Em instantes você poderá gerar a primeira semana.',
    vendorUnavailable: 'No momento não é possível conectar contas {{vendor}}.',
    vendorDown: 'A {{vendor}} não está respondendo direito. Tente de novo em alguns minutos.',
    vendorConsentNeeded: 'Aceite primeiro os termos na sua conta {{vendor}} e conecte de novo.',
    linkLapsed: 'Essa conexão demorou demais ou não começou nesta conta. Conecte de novo.',
    linkedElsewhere:
      'Essa conta {{vendor}} está conectada a outra conta do Passada. Desconecte-a lá primeiro.',
    badSignature: 'A assinatura está ausente ou incorreta.',
  },
};
