export default {
  reviewCards: {
    raced: 'Prova concluída',
    leg: 'Etapa concluída',
    unplanned: 'Como foi',
    nothingToCompare: 'Vale para este treino. O registro não mostra como foi cada parte.',
    plannedAndDone: 'Planejado e feito',
    efforts: 'Trechos fortes',
    target: 'Alvo {{target}}',
    planned: 'Planejado',
    done: 'Feito',
    number: 'Nº',
    targetColumn: 'Alvo',
    targetColumn_run: 'Resultado',
    sides: {
      on: 'No alvo',
      above: 'Acima',
      below: 'Abaixo',
      on_run: 'Feita',
      above_run: 'Forte',
      below_run: 'Leve',
    },
  },
};
