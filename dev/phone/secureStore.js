// Stands in for the keychain, which a browser doesn't have.

export const secureStore = {
  read: async (key) => localStorage.getItem(`secure.${key}`),
  write: async (key, text) => localStorage.setItem(`secure.${key}`, text),
  remove: async (key) => localStorage.removeItem(`secure.${key}`),
};
