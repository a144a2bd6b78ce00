import RecordScreen from './RecordScreen';

export default {
  tab: { name: 'Record', path: 'record', icon: 'radio-button-on', component: RecordScreen },
};
