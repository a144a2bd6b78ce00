export default {
  weekReasons: {
    afterFirstWeek:
      'Sua primeira semana caminha para uma carga de {{chronicLoad}}, e esta parte daí.',
    atTimeLimit:
      'Sua semana habitual tem carga {{chronicLoad}}, e esta ocupa todo o tempo que você tem para treinar.',
    followsDone:
      'O plano acompanha o que você fez: carga {{chronicLoad}} numa semana habitual e {{acuteLoad}} nos últimos 7 dias. Por isso fica mais leve que antes.',
    steady:
      'Sua semana habitual tem carga {{chronicLoad}} e os últimos 7 dias tiveram {{acuteLoad}}, então dá para mirar um pouco acima da sua média.',
    rising:
      'Os últimos 7 dias tiveram carga {{acuteLoad}}, bem acima da habitual de {{chronicLoad}}, então a semana fica só um pouco acima da sua média.',
    spike:
      'Os últimos 7 dias tiveram carga {{acuteLoad}}, {{ratio}} vezes a habitual de {{chronicLoad}}. Uma semana mais leve, sem dias fortes, dá tempo ao corpo.',
    recovery:
      'Depois de três semanas cheias vem uma mais leve, sem dias fortes. É nela que o treino vira condicionamento.',
    taper:
      'Sua prova está perto. O treino cai para {{percent}} dos minutos habituais, para você chegar com energia.',
    afterRace: 'Uma semana leve para se recuperar da prova.',
    afterBreak: 'Depois de {{daysOff}} dias sem treinar, tudo é leve.',
    starter:
      'Uma primeira semana suave, com treinos curtos e leves. O plano cresce a partir do que você faz.',
    declared: 'Você disse que treina {{weekMin}} por semana, então o plano começa daí, tudo leve.',
    comeback:
      'Depois de {{daysOff}} dias sem treinar, você volta com {{percent}} do tempo de antes ({{weekMin}} por semana), tudo leve.',
    countsAnew: 'Seu histórico passa a contar a partir desta semana.',
    missed_one: 'O treino que você perdeu fica para trás, sem reposição.',
    missed_other: 'Os {{count}} treinos que você perdeu ficam para trás, sem reposição.',
    repeated: 'Nenhuma semana nova foi aprovada, então sua última semana normal se repete.',
    outOfDate:
      'Esta semana repetida pede mais do que você tem feito. Os lembretes e os treinos no relógio estão pausados.',
    calendar: 'Seu esporte ou sua agenda mudou.',
    race: 'Sua meta de prova mudou.',
    history:
      'Seus treinos anteriores chegaram, então o plano pode partir do que você realmente faz.',
    time: 'Os treinos passam para {{usualTime}}. O conteúdo continua igual.',
    noUsualTime: 'Os treinos deixam de ter horário fixo. O conteúdo continua igual.',
    move: 'Dois dias trocam de lugar: {{weekday}} e {{toWeekday}}. A carga não aumenta.',
    keptApart: 'O treino forte vira leve, pois dias fortes nunca ficam seguidos.',
    lessTime:
      'O treino de {{weekday}} encurta para caber em {{availableMin}}. O resto fica para trás, sem reposição.',
    noTime:
      '{{availableMin}} é pouco para este treino, então {{weekday}} vira descanso. Não há nada a repor.',
    ill_one:
      'Descanse em {{date}} e volte com treinos curtos e leves. Não treine com febre e procure atendimento se piorar.',
    ill_other:
      'Descanse por {{count}} dias, até {{toDate}}, e volte com treinos curtos e leves. Não treine com febre e procure atendimento se piorar.',
    away_one: 'Você estará fora em {{date}}, então o treino do dia fica para trás, sem reposição.',
    away_other:
      'Com você fora, os treinos de {{date}} a {{toDate}} ficam para trás, sem reposição.',
    hrvSign: 'Sua VFC foi de {{sign.value}}, e o seu normal é {{sign.normal}}.',
    restHrSign:
      'Sua frequência de repouso foi de {{sign.value}}, e o seu normal é {{sign.normal}}.',
    sleepSign: 'Você dormiu {{sign.value}}, e o seu normal é {{sign.normal}}.',
    poorNight: 'Hoje, um treino mais curto e leve vai fazer mais bem.',
  },
  dayReasons: {
    rest: 'Dia de folga. Um passeio tranquilo está liberado.',
    restAfterTraining: 'O descanso ajuda a absorver o treino de ontem.',
    restBeforeHard: 'Pernas descansadas para o treino forte de amanhã.',
    restBeforeLong: 'Recupere-se antes da {{sport.session}} longa.',
    restAfterHard: 'Recupere-se do treino forte de ontem.',
    restAfterLong: 'Recupere-se do treino de {{longMin}} de ontem.',
    restBeforeRace: 'Pernas para o alto: a prova é amanhã.',
    restAfterRace: 'Recupere-se da prova.',
    restStarter: 'Três treinos bastam para começar. Este dia entra conforme você evolui.',
    restDropped: 'Seus minutos ainda não rendem um bom treino neste dia.',
    restEnough: 'A semana já tem o bastante, então este dia é de descanso.',
    strength: '{{focus}}',
    easyWithStrength: 'Primeiro o treino leve, depois a força. {{focus}}',
    runWalk_one: 'Um trote de {{eachS}}, com caminhada antes e depois.',
    runWalk_other:
      '{{count}} trotes de {{eachS}}, com caminhadas entre eles enquanto as pernas se adaptam.',
    starter: 'Curto e leve, a {{zone}}, para criar o hábito primeiro.',
    declared: 'Uma parte leve do que você já faz: {{weekMin}} por semana.',
    comeback: 'Voltando aos poucos, a {{zone}}, depois de {{daysOff}} dias sem treinar.',
    afterBreak: 'Leve, a {{zone}}, depois de {{daysOff}} dias sem treinar.',
    afterRace: 'Movimento suave, a {{zone}}, enquanto você se recupera da prova.',
    spike: 'Leve, porque sua carga saltou para {{ratio}} vezes a habitual.',
    recovery: 'Leve, a {{zone}}, numa semana com {{percent}} dos seus minutos habituais.',
    taper: 'Só o suficiente, a {{zone}}, para manter a forma até a prova.',
    easyBase: 'O tempo leve, a {{zone}}, é a base da sua semana de {{weekMin}}.',
    easyAfterLong: 'Solto, a {{zone}}, depois da {{sport.session}} longa de {{weekday}}.',
    easyAfterHard: 'Solto, a {{zone}}, depois do treino forte de {{weekday}}.',
    strides: 'Leve, a {{zone}}, com seis acelerações curtas para acordar as pernas.',
    cadence: 'Leve, a {{zone}}, com trechos curtos de pernas mais rápidas e soltas.',
    brisk: 'Trechos rápidos, a {{zone}}, pedem um pouco mais do coração.',
    rideThenRun: 'Corra {{runMin}} logo após o pedal, para as pernas aprenderem a transição.',
    longGrows: 'Seu treino longo, com {{extraMin}} a mais que o maior recente, de {{longestMin}}.',
    longForRace:
      'Rumo à prova: {{extraMin}} a mais que seu maior treino recente, de {{longestMin}}.',
    longHolds:
      'O treino longo constrói resistência, com {{percent}} do tempo de {{sport.doing}} da semana.',
    longEased: 'Menor que seu maior treino recente, de {{longestMin}}, pois a semana é mais leve.',
    tempo: 'Dia forte para sustentar um ritmo melhor: {{repeats}} blocos de {{eachS}} a {{zone}}.',
    intervals: 'Dia forte para ganhar velocidade: {{repeats}} tiros de {{eachS}} a {{zone}}.',
    hills: 'Dia forte para fortalecer as pernas: {{repeats}} subidas de {{eachS}} a {{zone}}.',
    race: 'Sua prova de {{distanceM}}. Comece com calma; o tempo indicado é no seu ritmo de treino.',
    moved: 'Este treino veio de {{weekday}}.',
    keptApart: 'Mudou de dia e ficou leve, pois dias fortes nunca ficam seguidos.',
    trimmed: 'Ajustado para caber com os dias que já passaram.',
    shortWeek: 'Fica leve, pois a semana é curta demais para um dia forte.',
    lessTime: 'Encurtado para caber em {{availableMin}}.',
    noTime: 'Sem tempo hoje. Não há nada a repor.',
    ill: 'Descanse até se sentir bem.',
    afterIllness: 'Curto e leve depois de adoecer, e só se você estiver bem.',
    away: 'Você está fora. Não há nada a repor.',
    poorNight: 'Mais curto e leve, depois de uma noite ruim.',
  },
};
