export default {
  errors: {
    fileMissing: 'Nenhum arquivo chegou. Envie-o no campo “file” do formulário.',
    fileEmpty: 'Este arquivo está vazio.',
    fileUnknown: 'Este não é um arquivo de treino. O Passada lê FIT, TCX e GPX.',
    fileDamaged: 'Este arquivo está danificado demais para ser lido. Tente exportá-lo de novo.',
    fileNoWorkout: 'Não há nenhum treino neste arquivo.',
    fileIsRoute: 'Isto é um percurso a seguir, sem horários gravados, e não um treino.',
    fileFromStrava:
      'Este arquivo foi criado pelo Strava, cujos dados o Passada não usa. Importe o arquivo original do seu aparelho.',
    fileTooLarge: 'Este arquivo é grande demais. O limite é {{megabytes}} MB, compactado ou não.',
    fitTooLarge: 'Este arquivo FIT é grande demais. O limite é {{megabytes}} MB.',
    fileTooManyWorkouts: 'Um arquivo pode ter no máximo {{limit}} treinos. Exporte menos por vez.',
    fileTooSlow:
      'Não foi possível ler este arquivo em {{seconds}} segundos. Exporte-o de novo e tente outra vez.',
    archiveEmpty:
      'Este ZIP não tem nenhum arquivo FIT, TCX ou GPX. Se houver outros ZIPs dentro, descompacte-o antes.',
    archiveTooManyFiles:
      'Um ZIP pode ter no máximo {{limit}} arquivos. Divida-o em partes menores.',
    archiveTooLarge:
      'Este ZIP é grande demais: descompactado, passa de {{megabytes}} MB. Divida-o em partes menores.',
    noRoute: 'Este treino não tem percurso para exportar.',
  },
};
