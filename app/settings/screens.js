export default {
  screens: [
    { name: 'Settings', path: 'settings', getComponent: () => require('./SettingsScreen').default },
    { name: 'Goal', path: 'goal', getComponent: () => require('./GoalScreen').default },
    {
      name: 'Profile',
      path: 'settings/profile',
      getComponent: () => require('./ProfileScreen').default,
    },
    { name: 'About', path: 'settings/about', getComponent: () => require('./AboutScreen').default },
  ],
};
