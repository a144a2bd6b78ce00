export default {
  tab: {
    name: 'Week',
    path: '',
    icon: 'calendar',
    getComponent: () => require('./WeekScreen').default,
  },
  screens: [
    {
      name: 'Proposal',
      path: 'proposals/:id',
      getComponent: () => require('./ProposalScreen').default,
    },
    {
      name: 'Session',
      path: 'sessions/:date/:index',
      getComponent: () => require('./SessionScreen').default,
    },
    { name: 'Calendar', path: 'calendar', getComponent: () => require('./CalendarScreen').default },
    {
      name: 'DayLimits',
      path: 'calendar/time',
      getComponent: () => require('./DayLimitsScreen').default,
    },
    { name: 'Ladder', path: 'first-runs', getComponent: () => require('./LadderScreen').default },
    { name: 'Race', path: 'race', getComponent: () => require('./RaceScreen').default },
  ],
};
