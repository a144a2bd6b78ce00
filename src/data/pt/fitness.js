export default {
  fitness: {
    predictions: {
      title: 'Se a prova fosse amanhã',
      ranges: 'Em percurso plano. Cerca de quatro em cada cinco resultados ficam dentro da faixa.',
    },
    trend: {
      faster: 'A previsão melhorou {{change}} em {{weeks}} semanas.',
      slower: 'A previsão está {{change}} mais lenta do que há {{weeks}} semanas.',
      steady: 'A previsão está igual à de {{weeks}} semanas atrás.',
    },
    evidence: {
      title: 'Em que ela se baseia',
      fromRace: 'Pela sua prova de {{date}}',
      fromRun: 'Pela sua corrida de {{date}}',
      andMore_one: '{{from}} e mais 1 corrida',
      andMore_other: '{{from}} e mais {{count}} corridas',
      method:
        'O que mais pesa é uma prova recente, e depois o que você já mostrou duas vezes nos treinos. Uma corrida fora da curva quase não mexe na previsão, e tempo parado a faz cair. Rodar mais por semana melhora o tempo da maratona.',
      kinds: {
        race: 'Provas',
        effort: 'Um dos seus melhores esforços',
        sessions: 'Seus últimos treinos fortes',
        training: 'Suas melhores corridas recentes',
        heartRate: 'Ritmo em relação aos batimentos',
      },
    },
    pacesTitle: 'Seus ritmos de treino',
    paceUses: {
      easy: 'A maioria dos treinos',
      steady: 'Firme, sob controle',
      threshold: 'Forte, mas sustentável',
      interval: 'Tiros de 2 a 5 min',
      repeat: 'Cerca de um minuto',
    },
    unknown: {
      title: 'Ainda sem previsão de tempos',
      runner:
        'Três corridas de meia hora ao ar livre já dão previsões e ritmos de treino. Uma prova recente também: marque-a no treino ou informe-a no seu objetivo.',
      newRunner:
        'Por enquanto, corra pela sensação. Previsões e ritmos chegam com a sua primeira prova ou o próximo objetivo.',
    },
    power: {
      title: 'Potência de limiar',
      meaning: 'O que você sustentaria por cerca de uma hora',
      unknown:
        'Com ela, seus pedais ganham metas em watts. Vinte minutos fortes com medidor de potência dão uma estimativa. Até lá, valem os batimentos e a sensação.',
      type: 'Informar potência de limiar',
      change: 'Alterar potência de limiar',
      from: '{{power}} ou mais',
      offer: 'Seus pedais indicam um limiar de {{power}}',
      offerEffect: 'Suas zonas de potência só mudam se você aceitar.',
      accept: 'Usar {{power}}',
      seeRide: 'Ver o pedal',
    },
  },
};
