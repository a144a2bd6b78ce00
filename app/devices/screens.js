export default {
  screens: [
    { name: 'Devices', path: 'devices', getComponent: () => require('./DevicesScreen').default },
  ],
};
