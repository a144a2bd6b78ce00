import AddReadingScreen from './AddReadingScreen';
import HealthChartScreen from './HealthChartScreen';
import HealthScreen from './HealthScreen';

export default {
  tab: { name: 'Health', path: 'health', icon: 'heart', component: HealthScreen },
  screens: [
    { name: 'HealthChart', path: 'health/:kind', component: HealthChartScreen },
    { name: 'AddReading', path: 'health/:kind/add', component: AddReadingScreen },
  ],
};
