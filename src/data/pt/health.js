export default {
  sources: { noReadings: 'Sem medições' },
  invalid: { stillToCome: 'Esse horário ainda não chegou. Escolha quando você fez a medição.' },
  health: {
    warningTitle: 'Pressão muito alta',
    notMedical: 'Apenas informativo. O Passada não é um dispositivo médico.',
    guideline: 'Faixas da diretriz brasileira de 2020',
    segments: { night: 'Noite', day: 'Dia', body: 'Saúde' },
    short: { restHr: 'FC em repouso', hrv: 'VFC', spo2: 'Oxigênio' },
    needsWearable: {
      title: 'Precisa de um relógio ou pulseira',
      night:
        'Durma com um deles para comparar seu sono, sua frequência em repouso e sua recuperação com o seu normal.',
      day: 'Conecte o app de saúde do celular para ver passos e calorias, além da alimentação e da água que você anota em outros apps.',
      action: 'Conectar um dispositivo',
    },
    lastNight: 'Sono da última noite',
    sleepOn: 'Sono · {{date}}',
    napOn: 'Cochilo · {{date}}',
    noNight: 'Noite não registrada',
    nap: 'Mais {{length}} de cochilo',
    soFar: 'Hoje, até agora',
    fromProfile: 'Do seu perfil',
    noReadings: 'Ainda sem medições',
    normal: 'Normal {{value}}',
    usual: 'Habitual {{value}}',
    slept: {
      more: '{{amount}} acima do normal',
      less: '{{amount}} abaixo do normal',
      usual: 'No seu normal',
    },
    needed_one: 'Falta {{count}} medição para comparar',
    needed_other: 'Faltam {{count}} medições para comparar',
    weeklyAverage_one: 'Média semanal de {{value}}, em {{count}} medição',
    weeklyAverage_other: 'Média semanal de {{value}}, em {{count}} medições',
    noPressure: 'Ainda sem medições. Anote uma do seu aparelho para ver a faixa.',
    noWeeklyAverage: 'Nenhuma medição nos últimos 7 dias',
    stages: { awake: 'Desperto', rem: 'REM', light: 'Leve', deep: 'Profundo', asleep: 'Dormindo' },
    stagesSummary: 'Fases do sono: {{stages}}.',
    typed: {
      add: { bpSys: 'Anotar pressão', weight: 'Anotar peso' },
      short: { bpSys: 'Pressão', weight: 'Peso' },
      hints: {
        systolic: 'O número maior. Em “12 por 8”, é 120.',
        diastolic: 'O número menor. Em “12 por 8”, é 80.',
      },
      offline:
        'Você está sem internet. A medição fica neste celular e é enviada quando a conexão voltar.',
      kept: 'Fica na sua conta do Passada. Nada é gravado no app de saúde do celular.',
      list: 'Últimas medições',
      more: 'Mostrar mais',
      waiting: 'Envio pendente',
      correct: 'Corrigir {{reading}}',
      correctTitle: 'Corrigir esta medição',
      delete: 'Excluir {{reading}}',
      deleteTitle: 'Excluir esta medição?',
      deleteMessage: 'A medição de {{reading}}, feita em {{date}}, será removida de vez.',
    },
    chart: {
      periods: { week: 'Semana', month: 'Mês', year: 'Ano' },
      earlier: 'Período anterior',
      later: 'Período seguinte',
      weekFrom: 'Média dos 7 dias desde {{date}}',
      noReading: 'Sem medição',
      lastOf: 'A última das {{count}} medições do dia, que foram de {{lowest}} a {{highest}}.',
      touch: 'Toque no gráfico para ler um valor.',
      normalKey: 'Linha tracejada: seu normal, {{value}}.',
      usualKey: 'Linha tracejada: sua pressão habitual, {{value}}.',
      average: 'Média',
      lowest: 'Mínimo',
      highest: 'Máximo',
      summary_one: '{{name}}, {{dates}}: {{count}} dia com medição, {{average}}.',
      summary_other:
        '{{name}}, {{dates}}: {{count}} dias com medições. Média de {{average}}, mínimo de {{lowest}}, máximo de {{highest}}.',
      emptyTitle: 'Nada neste período',
      empty: 'Experimente um período mais longo ou veja um anterior.',
      stagesOn: 'Fases · {{date}}',
      about: 'O que é isto',
    },
    about: {
      sleep:
        'O tempo dormindo, sem contar despertares nem cochilos. Cada noite vale para o dia em que você acordou.',
      restHr:
        'Seu pulso em repouso completo. Tende a cair conforme o condicionamento melhora, e a subir por um tempo com cansaço, estresse ou doença.',
      hrv: 'Quanto varia o intervalo entre os batimentos. Muda muito de pessoa para pessoa, então compare só com o seu normal: bem abaixo dele, talvez você precise de mais descanso.',
      spo2: 'Quanto oxigênio seu sangue transporta durante o sono. Pulseira frouxa ou pulso frio podem fazer o relógio marcar menos.',
      resp: 'Respirações por minuto durante o sono. Costuma mudar muito pouco de uma noite para outra.',
      skinTemp:
        'Medida no pulso ou no dedo durante a noite, por isso é menor que a temperatura do corpo. Alguns aparelhos informam só a variação.',
      steps:
        'Quando o celular e o relógio contam ao mesmo tempo, o Passada fica com a maior contagem e nunca soma as duas.',
      caloriesOut:
        'A estimativa do seu aparelho para a energia gasta no dia. A tendência diz mais que um número isolado.',
      active:
        'A estimativa do seu relógio para a energia gasta em movimento. Não inclui o que o corpo gasta em repouso.',
      food: 'A energia das refeições que você anotou em outro app.',
      water: 'As bebidas que você anotou em outro app.',
      bpSys:
        'A linha liga a última medição de cada dia; a média, o mínimo e o máximo contam todas. Vale a faixa mais alta entre os dois números. Sente-se, descanse cinco minutos antes de medir e evite medir logo após o treino.',
      weight:
        'Varia de um dia para o outro com a água e as refeições. Pese-se sempre no mesmo horário e observe a tendência.',
      bmi: 'Seu peso em quilos dividido pelo quadrado da sua altura em metros. Ele não distingue músculo de gordura.',
      bodyFat:
        'A estimativa da sua balança para a parte do peso que é gordura. A hidratação interfere, então observe a tendência.',
      temp: 'A temperatura do corpo, de um termômetro ligado ao app de saúde do celular.',
      vo2max:
        'A estimativa do seu aparelho para o máximo de oxigênio que você consegue usar. Muda devagar, ao longo de semanas de treino.',
    },
  },
};
