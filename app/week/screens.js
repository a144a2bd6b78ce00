import WeekScreen from './WeekScreen';

export default { tab: { name: 'Week', path: '', icon: 'calendar', component: WeekScreen } };
