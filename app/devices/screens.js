import DevicesScreen from './DevicesScreen';

export default {
  screens: [{ name: 'Devices', path: 'devices', component: DevicesScreen }],
};
