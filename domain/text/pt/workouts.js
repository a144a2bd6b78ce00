export default {
  workouts: {
    titles: {
      morning: '{{sport}} de manhã',
      afternoon: '{{sport}} à tarde',
      evening: '{{sport}} à noite',
      night: '{{sport}} de madrugada',
    },
    sportNouns: {
      run: 'corrida',
      walk: 'caminhada',
      cycle: 'pedalada',
      strength: 'sessão de força',
      other: 'atividade',
    },
  },
  fields: {
    clientId: 'O identificador do cliente',
    startAt: 'Início',
    utcOffsetMin: 'A diferença para o UTC',
    durationS: 'Duração',
    endS: 'A duração da gravação',
    distanceM: 'Distância',
    avgHr: 'Frequência cardíaca média',
    points: 'A lista de pontos de GPS',
    heartRate: 'A lista de batimentos',
    pauses: 'A lista de pausas',
    effort: 'Esforço',
    note: 'Anotação',
  },
  invalid: {
    uuid: '{{field}} deve ser um UUID.',
    instant: '{{field}} deve ter data e hora reais, como 2027-01-04T07:30:00Z.',
    tooFast: '{{field}} é grande demais para esse tempo. Confira os dois.',
    workoutEmpty: '{{field}} deve ser de pelo menos um segundo.',
    workoutTooLong: '{{field}} pode ser de no máximo {{hours}} horas.',
    workoutInFuture: '{{field}} não pode estar no futuro.',
    workoutUndated: '{{field}} deve ter data e hora reais, de 1995 em diante.',
  },
  errors: {
    workoutEmpty: 'Este treino não tem duração.',
    workoutTooLong: 'Um treino pode durar no máximo {{hours}} horas.',
    workoutInFuture: 'Este treino começa no futuro. Confira a data do aparelho.',
    workoutUndated:
      'Este treino não tem uma data real. Talvez o aparelho estivesse sem a hora certa.',
    tooManySamples: 'Esta gravação tem amostras demais para ser recebida.',
    syncedWorkout:
      'Este treino vem de uma fonte conectada e não pode ser excluído aqui. Você pode deixá-lo fora do treinamento.',
    notARecording: 'Só é possível cortar um treino gravado no celular.',
    trimTooLate: 'O novo fim não pode passar do fim da gravação, em {{end}}.',
  },
};
