import StrengthScreen from './StrengthScreen';

export default {
  screens: [{ name: 'Strength', path: 'strength/:date', component: StrengthScreen }],
};
