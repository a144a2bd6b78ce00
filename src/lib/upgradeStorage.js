// Release 1.0 kept one set of settings for the whole phone. This gives each to its athlete.
import { keyFor, readStored, storage } from './storage';

// Enough to open offline. The other replies have changed shape, and the server still holds them.
const STILL_READABLE = ['["me"]', '["plan"]'];

const toSignedIn = (value, athleteId) => (athleteId === null ? [] : [[athleteId, value]]);

function cacheToSignedIn(saved, athleteId) {
  const queries = saved.clientState.queries.filter((one) => STILL_READABLE.includes(one.queryHash));
  return toSignedIn({ ...saved, clientState: { mutations: [], queries } }, athleteId);
}

const linksToEach = (saved) =>
  Object.entries(saved.state.links).map(([athleteId, link]) => [
    athleteId,
    { ...saved, state: { links: { [athleteId]: link } } },
  ]);

/** For each old key: its value as a list of `[athleteId, value]`. */
const SHARE_OUT = {
  preferences: toSignedIn,
  recorderSettings: toSignedIn,
  reminderSettings: toSignedIn,
  reminderMarks: toSignedIn,
  pairedStrap: toSignedIn,
  strengthVoice: toSignedIn,
  healthLinks: linksToEach,
  cache: cacheToSignedIn,
};

/** Each value is written before its old key goes, so a kill loses none. */
export async function upgradeStorage(signedInId) {
  const oldKeys = (await storage.getAllKeys()).filter((key) => key in SHARE_OUT);
  for (const name of oldKeys) {
    const saved = await readStored(storage, name);
    for (const [athleteId, value] of saved === null ? [] : SHARE_OUT[name](saved, signedInId)) {
      await storage.setItem(keyFor(athleteId, name), JSON.stringify(value));
    }
    await storage.removeItem(name);
  }
}
