export default {
  reminders: {
    title: 'Lembretes',
    askable: 'O Passada precisa da sua permissão para enviar lembretes.',
    refused: 'As notificações do Passada estão desativadas, então nenhum lembrete vai chegar.',
    allow: 'Permitir notificações',
    switches: {
      sessions: 'Antes do treino',
      sessionsDetail: 'Uma hora antes do seu horário habitual',
      greeting: 'Saudação da manhã',
      greetingDetail: 'O sono da noite, quando um relógio ou pulseira registrou',
      review: 'Plano da próxima semana',
      reviewDetail: 'No domingo, se ainda aguardar sua aprovação',
    },
    usualTime: 'Horário habitual do treino',
    usualTimeHint: 'Os treinos planejados mudam de horário quando você aprova na aba Semana.',
    usualTimeNeeded: 'Escolha um horário para receber este lembrete.',
    wakeTime: 'Hora de acordar',
    reviewTime: 'Horário no domingo',
    session: { title: 'Seu treino é às {{time}}', line: '{{name}} · {{duration}} · {{zone}}' },
    greeting: {
      title: 'Bom dia',
      alone: 'Você dormiu {{sleep}}.',
      usual: 'Você dormiu {{sleep}}, perto do seu normal.',
      more: 'Você dormiu {{sleep}}, {{difference}} a mais que o seu normal.',
      less: 'Você dormiu {{sleep}}, {{difference}} a menos que o seu normal.',
      close: 'Fechar a saudação',
    },
    review: {
      title: 'A próxima semana está pronta para revisão',
      body: 'Dê uma olhada antes da meia-noite. Nada muda até você aprovar.',
    },
  },
};
