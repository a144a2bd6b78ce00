export default {
  tab: {
    name: 'Health',
    path: 'health',
    icon: 'heart',
    getComponent: () => require('./HealthScreen').default,
  },
  screens: [
    {
      name: 'HealthChart',
      path: 'health/:kind',
      getComponent: () => require('./HealthChartScreen').default,
    },
    {
      name: 'AddReading',
      path: 'health/:kind/add',
      getComponent: () => require('./AddReadingScreen').default,
    },
  ],
};
