// Small zustand stores that are kept on the phone, each athlete's apart.
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { keyFor, readStored, storage } from '../lib/storage';

const stores = [];
let ownerId = null;

/** The storage of the athlete whose stores are open. With nobody's open, it keeps nothing. */
export const ownStorage = {
  getItem: (name) => ownerId && readStored(storage, keyFor(ownerId, name)),
  // On a full disk the value still holds for this launch, and the next change saves all of it.
  setItem: (name, value) =>
    ownerId && storage.setItem(keyFor(ownerId, name), JSON.stringify(value)).catch(() => {}),
  removeItem: (name) => ownerId && storage.removeItem(keyFor(ownerId, name)),
};

/** It holds an athlete's own values by the time that they are signed in, and else `initial`. */
export function createPersistedStore(name, initial) {
  const merge = (saved) => ({ ...initial, ...saved });
  const store = create(persist(() => initial, { name, version: 1, storage: ownStorage, merge }));
  stores.push(store);
  return store;
}

/** Null closes them. */
export async function openStoresOf(athleteId) {
  if (athleteId === ownerId) return;
  // Closing first, no change can save one athlete's values under the next one's key.
  if (athleteId !== null) await openStoresOf(null);
  ownerId = athleteId;
  await Promise.all(stores.map((store) => store.persist.rehydrate()));
}
