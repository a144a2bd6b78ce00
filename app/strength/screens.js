export default {
  screens: [
    {
      name: 'Strength',
      path: 'strength/:date',
      getComponent: () => require('./StrengthScreen').default,
    },
  ],
};
