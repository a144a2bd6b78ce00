// A small zustand store that is kept on the phone.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const createPersistedStore = (name, initial) =>
  create(
    persist(() => initial, { name, version: 1, storage: createJSONStorage(() => AsyncStorage) }),
  );

/** Resolves once the store holds what was saved. */
export const restored = (store) =>
  new Promise((resolve) =>
    store.persist.hasHydrated() ? resolve() : store.persist.onFinishHydration(resolve),
  );
