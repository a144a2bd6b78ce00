export default {
  tab: {
    name: 'Record',
    path: 'record',
    icon: 'radio-button-on',
    getComponent: () => require('./RecordScreen').default,
  },
};
