// The phone's keychain, through expo-secure-store.
import * as SecureStore from 'expo-secure-store';

// Uploads and syncs run while the phone is locked, when the default setting refuses reads.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStore = {
  read: (key) => SecureStore.getItemAsync(key, OPTIONS),
  write: (key, text) => SecureStore.setItemAsync(key, text, OPTIONS),
  remove: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
