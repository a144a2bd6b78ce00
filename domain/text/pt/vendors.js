export default {
  vendorProblems: {
    unreachable: 'A {{vendor}} não está respondendo. Nada se perde: o Passada continua tentando.',
    nonsense:
      'A {{vendor}} enviou algo que o Passada não conseguiu ler. Vamos pedir de novo mais tarde.',
    rateLimited: 'A {{vendor}} pediu para o Passada esperar um pouco. O resto chega sozinho.',
    misconfigured:
      'A {{vendor}} não está aceitando o Passada agora. A falha é nossa, e você não precisa reconectar.',
    consentNeeded:
      'A {{vendor}} espera que você aceite os termos dela. Faça isso na sua conta {{vendor}} e sincronize de novo.',
  },
  watchGuide: {
    name: '{{title}}, {{minutes}} min',
    description: 'Do seu plano no Passada. Mantenha os batimentos dentro de cada faixa.',
    shortSteps: {
      walkIn: 'Caminhada',
      walkOut: 'Caminhada',
      coolDown: 'Desaquecer',
      quickFeet: 'Passo curto',
      spin: 'Giro rápido',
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
