export default {
  reviewCards: {
    raced: 'Race finished',
    leg: 'Leg finished',
    unplanned: 'How it went',
    nothingToCompare:
      'It counts for this session. What was recorded can’t show how each part went.',
    plannedAndDone: 'Planned and done',
    efforts: 'Efforts',
    target: 'Target {{target}}',
    planned: 'Planned',
    done: 'Done',
    number: 'No.',
    targetColumn: 'Target',
    targetColumn_run: 'Result',
    sides: {
      on: 'On target',
      above: 'Above',
      below: 'Under',
      on_run: 'Done',
      above_run: 'Too hard',
      below_run: 'Gentle',
    },
  },
};
