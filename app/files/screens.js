export default {
  screens: [
    {
      name: 'ImportFiles',
      path: 'import',
      getComponent: () => require('./ImportFilesScreen').default,
    },
  ],
};
