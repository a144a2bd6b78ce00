export default {
  raceDay: {
    titles: {
      half: 'Meia maratona',
      marathon: 'Maratona',
      run: 'Prova de {{distance}}',
      walk: 'Caminhada de {{distance}}',
      cycle: 'Pedal de {{distance}}',
      duathlon: 'Duatlo',
      strength: 'Prova',
      other: 'Prova',
    },
    cues: {
      holdBack: 'segure',
      settle: 'encaixe o ritmo',
      stayPatient: 'tenha paciência',
      race: 'vá com tudo',
      bringItHome: 'falta pouco',
      findYourLegs: 'solte as pernas',
    },
    advice: {
      holdBack: 'Segure. Deve parecer fácil demais, então deixe os outros irem.',
      settle: 'Encaixe o seu ritmo e relaxe o corpo.',
      stayPatient: 'Tenha paciência e mantenha o mesmo esforço.',
      race: 'Agora vá com tudo. Use o que sobrou.',
      bringItHome: 'Falta pouco. Um passo de cada vez.',
      findYourLegs: 'Dê passos curtos e rápidos até as pernas soltarem.',
    },
  },
  fields: { officialS: 'Tempo oficial', officialM: 'Distância oficial' },
  errors: {
    raceNotRecorded: 'Adicione a prova como treino primeiro. Depois, informe o tempo oficial.',
    officialTime: 'Esse tempo está muito longe do registrado. Confira as horas e os minutos.',
  },
};
