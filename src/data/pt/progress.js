import fitness from './fitness';

const progress = {
  progress: {
    title: 'Evolução',
    periods: { 12: '12 semanas', 26: '6 meses' },
    emptyTitle: 'A evolução começa com um treino',
    empty: 'Seus totais semanais, sua carga e seus recordes vão crescer aqui conforme você treina.',
    record: 'Gravar um treino',
    volume: {
      thisWeek: 'Esta semana até agora',
      weekOf: 'Semana de {{date}}',
      earlier: 'Semana anterior',
      later: 'Semana seguinte',
      workouts_zero: 'Nenhum treino',
      workouts_one: '1 treino',
      workouts_other: '{{count}} treinos',
      estimated: 'carga estimada',
      measure: 'O que o gráfico mostra',
      load: 'Carga',
      time: 'Tempo',
      distance: 'Distância',
      allSports: 'Tudo',
      summary: '{{measure}}, semana a semana. Os botões acima percorrem as semanas.',
    },
    load: {
      title: 'Carga aguda e crônica',
      acuteLoad: 'Últimos 7 dias',
      chronicLoad: 'Média de 28 dias',
      ratio: 'Razão',
      summary: 'A carga de 7 dias e a média de 28 dias ao fim de cada semana.',
      balances: {
        unknown:
          'Para comparar, é preciso uma semana de treinos recentes. Na primeira semana, a média também conta as sessões ainda planejadas.',
        light: 'Seus últimos 7 dias foram mais leves que o habitual.',
        steady: 'Seus últimos 7 dias estão dentro do seu habitual.',
        rising:
          'Seus últimos 7 dias foram mais puxados que o habitual, então o plano cresce mais devagar.',
        spike:
          'Seus últimos 7 dias foram bem mais puxados que o habitual. Uma semana mais leve cairia bem.',
      },
    },
    completion: {
      title: 'Plano cumprido',
      done_one: '{{done}} de 1 sessão feita',
      done_other: '{{done}} de {{count}} sessões feitas',
      partly_one: 'Mais uma foi feita em parte.',
      partly_other: 'Mais {{count}} foram feitas em parte.',
      summary: 'Sessões feitas e planejadas, semana a semana.',
    },
    zones: {
      title: 'Tempo nas zonas',
      easyShare: '{{share}} do seu tempo com frequência cardíaca foi leve, nas zonas 1 e 2.',
    },
    easyPace: {
      title: 'Ritmo em frequência leve',
      earlier: 'Antes, a {{heartRate}}',
      lately: 'Agora, a {{heartRate}}',
      summary: 'Ritmo médio dos treinos leves, semana a semana.',
      about: {
        run: 'Das corridas nas zonas 1 e 2. Ir mais rápido com a mesma frequência costuma indicar melhor forma.',
        walk: 'Das caminhadas nas zonas 1 e 2. Ir mais rápido com a mesma frequência costuma indicar melhor forma.',
        cycle:
          'Dos pedais nas zonas 1 e 2. Vento e subidas também influem, então observe a tendência.',
      },
    },
    bests: {
      run: 'Recordes pessoais · Corrida',
      walk: 'Recordes pessoais · Caminhada',
      cycle: 'Recordes pessoais · Ciclismo',
    },
  },
};

export default [progress, fitness];
