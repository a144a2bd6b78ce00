import ProgressScreen from './ProgressScreen';

export default { screens: [{ name: 'Progress', path: 'progress', component: ProgressScreen }] };
