export default {
  screens: [
    { name: 'RaceDay', path: 'race/:date', getComponent: () => require('./RaceDayScreen').default },
  ],
};
