import AboutScreen from './AboutScreen';
import GoalScreen from './GoalScreen';
import ProfileScreen from './ProfileScreen';
import SettingsScreen from './SettingsScreen';

export default {
  screens: [
    { name: 'Settings', path: 'settings', component: SettingsScreen },
    { name: 'Goal', path: 'goal', component: GoalScreen },
    { name: 'Profile', path: 'settings/profile', component: ProfileScreen },
    { name: 'About', path: 'settings/about', component: AboutScreen },
  ],
};
