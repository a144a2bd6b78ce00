import CoachScreen from './CoachScreen';

export default {
  tab: { name: 'Coach', path: 'coach', icon: 'chatbubbles', component: CoachScreen },
};
