export default {
  readings: {
    sleep: 'Sono',
    restHr: 'Frequência em repouso',
    hrv: 'Variabilidade cardíaca',
    spo2: 'Saturação de oxigênio',
    resp: 'Respiração',
    skinTemp: 'Temperatura da pele',
    steps: 'Passos',
    caloriesOut: 'Calorias gastas',
    food: 'Alimentação',
    water: 'Água',
    bpSys: 'Pressão arterial',
    weight: 'Peso',
    bmi: 'IMC',
    bodyFat: 'Gordura corporal',
    temp: 'Temperatura',
    vo2max: 'VO₂ máx.',
  },
  bands: {
    optimal: 'Ótima',
    normal: 'Normal',
    borderline: 'Limítrofe',
    stage1: 'Estágio 1',
    stage2: 'Estágio 2',
    stage3: 'Estágio 3',
  },
  health: {
    activeCalories: 'Calorias ativas',
    warning:
      'Sua pressão chegou a {{reading}} em {{date}}. Por favor, procure atendimento médico. Se tiver dor no peito, falta de ar, fraqueza ou alterações na visão ou na fala, ligue agora para a emergência. O Passada não é um dispositivo médico.',
  },
  fields: { systolic: 'Sistólica', diastolic: 'Diastólica', date: 'Data', time: 'Horário' },
  invalid: {
    diastolic: 'A diastólica é o menor dos dois números.',
  },
  errors: {
    takenAt: 'Escolha o dia e o horário em que você fez a medição. Não pode ser no futuro.',
    excludedSource: 'O Passada não usa registros gravados pelo Strava.',
    impossibleValue: 'Uma medição tem um valor impossível para o corpo humano.',
    impossibleTime: 'Uma medição tem um horário impossível. Confira o relógio do aparelho.',
    syncedReading: 'Esta medição vem de outro app. Exclua-a lá, e ela some daqui também.',
  },
};
