export default {
  tab: {
    name: 'Coach',
    path: 'coach',
    icon: 'chatbubbles',
    getComponent: () => require('./CoachScreen').default,
  },
};
