// The coach's fixed words: warnings, the names of facts, and what it says without a model.
import spoken from './spoken.js';

const coach = {
  warningSigns: {
    text: '{{sign}} pode ser grave. Pare o exercício e procure atendimento médico agora. Se estiver acontecendo neste momento ou piorando, ligue para a emergência (SAMU 192 no Brasil). O Passada não é um dispositivo médico e não faz diagnósticos.',
    chest: 'Dor, pressão ou aperto no peito',
    fainting: 'Desmaiar, ou quase desmaiar,',
    breathing: 'Falta de ar em repouso',
    heartbeat: 'Um batimento irregular ou disparado',
    stroke: 'Fraqueza, dormência ou dificuldade repentina para falar ou enxergar',
    pressure: 'Uma pressão tão alta',
    other: 'O que você descreve',
  },
  replies: {
    afterWarning:
      'Sua saúde vem primeiro, e o treino pode esperar até você passar por uma avaliação. Se eu entendi errado, pergunte de novo com outras palavras.',
    unbacked:
      'Não consegui confirmar essa resposta nos seus registros, então prefiro não chutar. Pergunte sobre um treino, sua semana ou uma medida de saúde.',
    proposed: 'Esta é a minha proposta. Seu plano só muda se você aprovar.',
    unchanged: 'Seu plano continua igual. Se quiser mudar algo, escolha abaixo.',
    removed: 'Esta resposta foi removida junto com os dados de onde veio.',
  },
  findings: {
    workout: `
      Em {date} você fez {distance} em {duration}, a {pace}.
      Em {date} você pedalou {distance} em {duration}, a {speed}.
      Em {date} você treinou por {duration}.
      Sua frequência média foi de {avgHr}.
      {review}`,
    day: `
      O plano para {weekday}: {session}, {plannedTime}.
      O plano para {weekday}: {session}.
      Mire em {target}.
      {reason}
      {fuel}`,
    week: `
      Você fez {doneTime} dos {plannedTime} planejados, com {doneSessions}.
      Essa semana tem {plannedTime} planejados.
      Ainda pela frente, {toCome}.
      {reason}`,
    proposal: '{reason}',
    load: 'Sua carga recente é de {acuteLoad}, e sua carga habitual é de {chronicLoad}.',
    zones: `
      A zona 1 vai de {zone1}, a zona 2 de {zone2}, a zona 3 de {zone3}, a zona 4 de {zone4} e a zona 5 de {zone5}.
      Elas partem de uma máxima de {maxHr}.`,
    reading: `
      {name} em {date}: {value}.
      {name}, pelo seu perfil: {value}.
      Isso fica {comparison}, que é de {normal}.
      A faixa é {band}.`,
    trend: '{name}: média de {average} em {period}, entre {lowest} e {highest}.',
    totals: '{sport}, {period}: {distance} em {duration}, com {workouts}.',
    comparison: 'São {distance} e {duration} em {period}.',
    best: '{name}: {value}, em {date}.',
    race: `
      Sua prova é de {distance}, em {date}, daqui a {daysToGo}.
      Seu objetivo: {goal}.
      A fase atual: {phase}.
      Seus treinos apontam para {predictedTime}.
      {outlook}`,
    fitness: `
      Hoje você faria cerca de {fiveK}, {tenK}, {half} ou {marathon}.
      Seu ritmo leve é {easyPace}, e o de limiar é {thresholdPace}.
      Sua potência de limiar é {thresholdPower}.
      Seus pedais sugerem uma potência de limiar de {estimatedPower}.`,
    notice: '{message}',
  },
  notices: {
    noWorkout: 'Não encontrei esse treino nos seus registros.',
    noPlan: 'Ainda não há nada planejado para isso. Você pode montar seu plano na aba da semana.',
    noReading: 'Não encontrei essa medida nos seus registros.',
    nothingThen: 'Não encontrei nada planejado nem registrado nessa data.',
    noFitness: 'Seus registros ainda são poucos para estimar isso.',
    noTool:
      'Não posso fazer isso. Posso ler seus registros e pedir uma proposta, que só você aprova.',
  },
  records: {
    day: 'Plano · {{day}}',
    week: 'Plano · semana de {{day}}',
    proposal: 'Proposta · semana de {{day}}',
    race: 'Prova · {{day}}',
    load: 'Carga de treino',
    zones: 'Zonas de frequência cardíaca',
    goal: 'Seu objetivo',
    fitness: 'Tempos de prova e ritmos',
    profile: 'Perfil',
    comparison: '{{sport}} · ante {{period}}',
  },
  facts: {
    distance: 'Distância',
    duration: 'Tempo',
    pace: 'Ritmo',
    speed: 'Velocidade',
    avgHr: 'FC média',
    maxHr: 'FC máxima',
    load: 'Carga',
    estimatedLoad: 'Carga estimada',
    timeInZone: 'Tempo na zona {{zone}}',
    firstSplit: 'Primeira parcial',
    lastSplit: 'Última parcial inteira',
    fastestSplit: 'Parcial mais rápida',
    ascent: 'Subida',
    power: 'Potência',
    weightedPower: 'Potência ponderada',
    cadence: 'Cadência',
    calories: 'Calorias',
    date: 'Data',
    weekday: 'Dia',
    name: 'Nome',
    period: 'Período',
    sport: 'Esporte',
    workouts: 'Ao todo',
    workoutCount_one: '{{count}} treino',
    workoutCount_other: '{{count}} treinos',
    allSports: 'Tempo em todos os esportes',
    verdict: 'Avaliação',
    review: 'Análise',
    nextTime: 'Na próxima vez',
    more: '{{amount}} a mais',
    less: '{{amount}} a menos',
    session: 'Treino',
    target: 'Alvo',
    targetHr: 'FC-alvo',
    reason: 'Motivo',
    effort: 'Esforço',
    purpose: 'Propósito',
    fuel: 'Alimentação',
    toCome: 'Ainda pela frente',
    plannedTime: 'Tempo planejado',
    doneTime: 'Tempo feito',
    plannedLoad: 'Carga planejada',
    done_one: '{{done}} de {{count}} treino feito',
    done_other: '{{done}} de {{count}} treinos feitos',
    missed_one: '{{count}} treino perdido',
    missed_other: '{{count}} treinos perdidos',
    doneSessions: 'Treinos feitos',
    missedSessions: 'Treinos perdidos',
    targetLoad: 'Carga-alvo',
    factor: 'Fator de volume',
    changes: 'Mudanças',
    limits: 'Limites',
    advice: 'Conselho',
    acuteLoad: 'Carga recente',
    chronicLoad: 'Carga habitual',
    ratio: 'Carga recente sobre a habitual',
    daysToGo: 'Dias que faltam',
    days_one: '{{count}} dia',
    days_other: '{{count}} dias',
    goal: 'Objetivo',
    phase: 'Fase',
    outlook: 'Perspectiva',
    goalTime: 'Meta de tempo',
    predictedTime: 'Previsão',
    peakWeek: 'Maior semana',
    peakLongSession: 'Treino mais longo',
    predictions: {
      fiveK: '5 km em {{time}}',
      tenK: '10 km em {{time}}',
      half: 'uma meia maratona em {{time}}',
      marathon: 'uma maratona em {{time}}',
    },
    thresholdPower: 'Potência de limiar',
    estimatedPower: 'Potência de limiar estimada',
    comparison: 'Em relação ao seu normal',
    againstNormal: {
      above: 'acima do seu normal',
      below: 'abaixo do seu normal',
      usual: 'perto do seu normal',
    },
    normal: 'Seu normal',
    weeklyAverage: 'Média da semana',
    band: 'Faixa',
    average: 'Média',
    lowest: 'Menor valor',
    highest: 'Maior valor',
    message: 'Para dizer ao atleta',
  },
  fields: { text: 'Sua mensagem', audio: 'O áudio' },
  errors: {
    coachUnavailable:
      'O treinador não está disponível neste servidor. Seu plano e seus treinos funcionam normalmente.',
    coachUnreachable: 'Não foi possível falar com o treinador agora. Tente de novo em instantes.',
    coachSlow: 'O treinador está demorando demais para responder. Tente de novo.',
    voiceUnavailable: 'O modo de voz não está disponível neste servidor. Você ainda pode digitar.',
    speechFailed: 'Não foi possível transcrever sua fala agora. Tente de novo ou digite.',
    speechTooLong: 'Você pode falar por até {{seconds}} segundos de cada vez.',
  },
};

export default [coach, spoken];
