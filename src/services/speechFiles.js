// The files that expo-audio records into. It never deletes them itself.
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

export const speechFiles = {
  read: async (uri) => ({ audio: await new File(uri).base64(), format: 'm4a' }),

  /** Empties the whole folder, so that a take cut short by a crash goes too. */
  deleteAll() {
    const folder = new Directory(Paths.cache, Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio');
    if (folder.exists) folder.list().forEach((file) => file.delete());
  },
};
