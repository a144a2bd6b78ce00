export default {
  changeWeek: {
    title: 'O que aconteceu?',
    other: 'Outra coisa',
    submit: 'Ver a proposta',
    restOfWeek: 'O resto desta semana',
    move: { title: 'Trocar o dia', question: 'Toque no dia em que prefere treinar.' },
    skip: { title: 'Pular', question: 'Qual treino? Ele sai do plano e não vai para outro dia.' },
    lessTime: {
      title: 'Menos tempo',
      question: 'Toque no tempo que você tem. Os minutos leves saem primeiro.',
      none: 'Nenhum',
    },
    swapSport: { title: 'Outro esporte', question: 'Toque no esporte que prefere fazer.' },
    easier: { title: 'Mais leve', question: 'O que deve ficar mais leve?' },
    harder: {
      title: 'Mais forte',
      question: 'O que deve ficar mais forte? Sempre dentro do que a semana permite.',
    },
    ill: {
      title: 'Estou doente',
      question: 'Quantos dias de descanso? Dá para voltar antes.',
      days_one: '1 dia',
      days_other: '{{count}} dias',
      hint: 'Não treine com febre. Com dor no peito ou falta de ar, procure atendimento médico.',
    },
    away: {
      title: 'Vou estar fora',
      question: 'Quando não dá para treinar?',
      tomorrow: 'Amanhã',
      weekend: 'Neste fim de semana',
      restOfWeek: 'No resto desta semana',
      nextWeek: 'Toda a próxima semana',
      date: 'Primeiro dia fora',
      toDate: 'Último dia fora',
    },
    pain: {
      title: 'Estou com dor',
      where: 'Está com dor? Toque no lugar',
      places: {
        foot: 'Pé',
        ankle: 'Tornozelo',
        shin: 'Canela',
        calf: 'Panturrilha',
        knee: 'Joelho',
        thigh: 'Coxa',
        hip: 'Quadril',
        back: 'Costas',
        chest: 'Peito',
        other: 'Outro lugar',
      },
      signsTitle: '{{place}}: algo disto acontece?',
      signs: {
        changesGait: 'Muda meu jeito de me mover',
        atRest: 'Dói em repouso',
        onBone: 'Fica em um ponto do osso',
      },
      question: 'Quanto dói, de 1 a 10?',
      hint: '1 é quase nada, e 10 é a pior dor que você imagina. O Passada não faz diagnósticos.',
      chestWarning:
        'Pare de treinar. Dor no peito precisa de um médico. Se estiver doendo agora, ou vier com falta de ar, suor ou tontura, ligue para a emergência.',
    },
    back: {
      title: 'Estou de volta',
      ill: {
        question:
          'Você está há 24 horas sem febre, e sem dor no peito, tosse forte ou falta de ar? Se não, continue descansando.',
        yes: 'Sim, estou melhor',
      },
      pain: {
        question:
          'Você consegue caminhar rápido e usar escadas sem dor? Se não, espere mais um pouco.',
        yes: 'Sim, a dor passou',
      },
      away: {
        question: 'Seus dias fora terminam hoje, e os treinos voltam.',
        yes: 'Já posso treinar',
      },
    },
  },
};
