import RaceDayScreen from './RaceDayScreen';

export default { screens: [{ name: 'RaceDay', path: 'race/:date', component: RaceDayScreen }] };
