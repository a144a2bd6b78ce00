// The phone's storage. A key names the athlete whose value it holds, so one sweep erases them.
import AsyncStorage from '@react-native-async-storage/async-storage';

const SET_ASIDE = 'unreadable/';

export const storage = AsyncStorage;

/** More may follow it, as in `upload/<athlete>/<item>#2`. */
export const keyFor = (athleteId, name) => `${name}/${athleteId}`;

/**
 * The parsed value at `key` of `from`, or null. One that `parse` throws on, such as one cut short,
 * is moved to a key that nothing reads.
 */
export async function readStored(from, key, parse = JSON.parse) {
  const text = await from.getItem(key);
  try {
    return text === null ? null : parse(text);
  } catch {
    // On a full disk it stays where it is, and is passed over again next time.
    await from.setItem(SET_ASIDE + key, text).then(
      () => from.removeItem(key),
      () => {},
    );
    return null;
  }
}

/** Goes by the words of SQLite, Android, iOS and browsers, which share no code for it. */
export const isDiskFull = (error) =>
  /is full|ENOSPC|(out of|enough) space|quota/i.test(error.message);

/** Everyone for whom this phone holds something. */
export async function athletesOnPhone() {
  const keys = (await storage.getAllKeys()).map((key) => key.replace(SET_ASIDE, ''));
  return [...new Set(keys.flatMap((key) => /\/([^/#]+)/.exec(key)?.[1] ?? []))];
}

/** What was set aside goes too, since it may no longer say whose it was. */
export async function eraseAthlete(athleteId) {
  const isTheirs = (key) => key.includes(`/${athleteId}`) || key.startsWith(SET_ASIDE);
  const keys = (await storage.getAllKeys()).filter(isTheirs);
  if (keys.length > 0) await storage.multiRemove(keys);
}
