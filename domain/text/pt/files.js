export default {
  errors: {
    fileMissing: 'Nenhum arquivo chegou. Envie-o no campo “file” do formulário.',
    fileEmpty: 'Este arquivo está vazio.',
    fileUnknown: 'Este não é um arquivo de treino. O Passada lê FIT, TCX e GPX.',
    fileDamaged: 'Este arquivo está danificado demais para ser lido. Tente exportá-lo de novo.',
    fileEncoding: 'Este arquivo foi salvo em UTF-16. Salve-o em UTF-8 ou exporte-o de novo.',
    fileNoWorkout: 'Não há nenhum treino neste arquivo.',
    fileIsRoute: 'Isto é um percurso a seguir, sem horários gravados, e não um treino.',
    fileFromStrava:
      'Este arquivo foi criado pelo Strava, cujos dados o Passada não usa. Importe o arquivo original do seu aparelho.',
    fileTooLarge:
      'Este arquivo é grande demais. O limite é {{megabytes}} MB, compactado ou não, e 1 GB para um ZIP com vários arquivos.',
    fitTooLarge: 'Este arquivo FIT é grande demais. O limite é {{megabytes}} MB.',
    fileTooManyWorkouts: 'Um arquivo pode ter no máximo {{limit}} treinos. Exporte menos por vez.',
    fileTooSlow:
      'Não foi possível ler este arquivo em {{seconds}} segundos. Exporte-o de novo e tente outra vez.',
    archiveEmpty: 'Este ZIP não tem nenhum treino em FIT, TCX ou GPX.',
    archiveLocked:
      'Este ZIP tem senha ou foi compactado de um jeito incomum. Descompacte-o e compacte de novo.',
    archiveTooManyFiles:
      'Um ZIP pode ter no máximo {{limit, number}} arquivos. Divida-o em partes menores.',
    archiveTooLarge:
      'Descompactado, este ZIP passa de {{megabytes}} MB, muito mais do que o tamanho dele indica. Descompacte-o e escolha os arquivos de treino.',
    archiveTooDeep:
      'Este ZIP tem outros ZIPs dentro, em mais de {{limit}} níveis. Descompacte o de fora primeiro.',
    noSessionFile: 'Não há corrida, caminhada ou pedal aqui para virar arquivo de treino.',
    noPowerTargets:
      'Um arquivo ZWO precisa de um pedal com alvos de potência e da sua potência de limiar. Use o FIT.',
    noRoute: 'Este treino não tem percurso para exportar.',
  },
};
