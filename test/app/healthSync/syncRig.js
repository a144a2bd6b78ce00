// The real sync on this platform's real adapter, signed in to a server that records what it is sent.
import { deviceInstant } from '@passada/domain/calendar';

import { createHealthSync } from '../../../src/lib/healthSync/createHealthSync';
import { healthStore } from '../../../src/services/healthStore';
import { useHealthLinks } from '../../../src/stores/healthSync';
import { useSession } from '../../../src/stores/session';

export const TODAY = '2027-01-07';

/** A time on this device's clock, as an instant. */
export const at = (time, date = TODAY) => deviceInstant(date, time).toISOString();

export const signIn = (athleteId) => useSession.setState({ athleteId, token: `for-${athleteId}` });

const accept = async (_, { workouts = [], readings = [], deletions = [] }) => ({
  workouts: workouts.length,
  readings: readings.length,
  deletions: deletions.length,
  skipped: [],
});

export const rig = {
  accept,
  api: { post: jest.fn(), get: jest.fn() },
  cache: { refresh: jest.fn() },
  clock: { now: () => new Date(at('20:00')) },
};

export const healthSync = createHealthSync({ ...rig, healthStore });

export async function resetRig() {
  useHealthLinks.setState({ links: {} });
  signIn('ana');
  await healthSync.sync();
  rig.api.post.mockReset().mockImplementation(accept);
  rig.api.get.mockReset().mockResolvedValue({ externalIds: [] });
  rig.cache.refresh.mockClear();
}

/** Everything that was uploaded while `action` ran. */
async function sentBy(action) {
  rig.api.post.mockClear();
  await action();
  const all = (list) => rig.api.post.mock.calls.flatMap(([, batch]) => batch[list] ?? []);
  return { workouts: all('workouts'), readings: all('readings'), deletions: all('deletions') };
}

export const NOTHING = { workouts: [], readings: [], deletions: [] };

export const connect = () => sentBy(() => healthSync.connect().then(healthSync.whenImported));

export const syncAgain = () => sentBy(healthSync.sync);
