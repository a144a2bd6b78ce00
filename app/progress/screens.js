export default {
  screens: [
    { name: 'Progress', path: 'progress', getComponent: () => require('./ProgressScreen').default },
  ],
};
