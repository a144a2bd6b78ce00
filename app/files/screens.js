import ImportFilesScreen from './ImportFilesScreen';

export default {
  screens: [{ name: 'ImportFiles', path: 'import', component: ImportFilesScreen }],
};
