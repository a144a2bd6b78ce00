import AboutScreen from './AboutScreen';
import ProfileScreen from './ProfileScreen';
import SettingsScreen from './SettingsScreen';

export default {
  screens: [
    { name: 'Settings', path: 'settings', component: SettingsScreen },
    { name: 'Profile', path: 'settings/profile', component: ProfileScreen },
    { name: 'About', path: 'settings/about', component: AboutScreen },
  ],
};
