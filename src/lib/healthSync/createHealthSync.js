// Connects the athlete to the phone's health store, and syncs it whenever the app gets the chance.
import { onlineManager } from '@tanstack/react-query';

import { ApiError } from '../../services/api';
import { onForeground } from '../../services/presence';
import {
  changeLink,
  currentLink,
  IDLE,
  linkOf,
  NEW_LINK,
  setLink,
  useSyncStatus,
} from '../../stores/healthSync';
import { useSession } from '../../stores/session';
import { oneAtATime } from '../oneAtATime';
import { copyChanges } from './copyChanges';
import { stoppedKinds } from './stoppedKinds';

const UPLOAD_TIMEOUT_MS = 60_000;
const READABLE = ['granted', 'partial', 'unasked'];

const summaryOf = (skipped) => ({
  count: skipped.length,
  codes: [...new Set(skipped.map(({ code }) => code))],
});

export function createHealthSync({ api, cache, clock, healthStore }) {
  async function checkAccess() {
    const access = await healthStore.access();
    useSyncStatus.setState({ access });
    return access;
  }

  async function copyFor({ athleteId, token }) {
    const change = (changesTo) => changeLink(athleteId, changesTo);
    const isWanted = () => useSession.getState().token === token && linkOf(athleteId) !== null;
    const skipped = [];
    let hasSent = false;

    async function send(batch) {
      const reply = await api.post('/v1/sync', batch, { token, timeout: UPLOAD_TIMEOUT_MS });
      hasSent = true;
      skipped.push(...reply.skipped);
      change(() => ({ hasData: true, ...(skipped.length && { skipped: summaryOf(skipped) }) }));
      useSyncStatus.setState(({ workouts, readings }) => ({
        workouts: workouts + reply.workouts,
        readings: readings + reply.readings,
      }));
    }

    try {
      const now = clock.now();
      const kinds = await copyChanges(healthStore, linkOf(athleteId), {
        now,
        isWanted,
        send,
        heldIn: async (span) => (await api.get('/v1/sync/held', span, { token })).externalIds,
        onRecords: (kind, at) =>
          change(
            ({ latestAt }) =>
              at > (latestAt[kind] ?? '') && { latestAt: { ...latestAt, [kind]: at } },
          ),
        onCursor: (name, cursor) =>
          change(({ cursors }) => ({ cursors: { ...cursors, [name]: cursor } })),
        onProgress: (share) =>
          useSyncStatus.setState(({ progress }) => ({ progress: Math.max(progress, share) })),
      });
      if (!isWanted()) return;
      const isComplete = kinds.failed.length === 0;
      change(({ latestAt }) => ({ stopped: stoppedKinds(latestAt, kinds, now) }));
      // A type that keeps failing must not leave the first import running for ever.
      change(({ lastSyncAt }) => (isComplete || !lastSyncAt) && { lastSyncAt: now.toISOString() });
      if (!isComplete) useSyncStatus.setState({ problem: 'store' });
    } finally {
      if (hasSent) cache.refresh();
    }
  }

  /** Never rejects: what went wrong is the status' `problem`. */
  const sync = oneAtATime(async () => {
    const { athleteId, token } = useSession.getState();
    if (linkOf(athleteId) === null) return;
    useSyncStatus.setState({ ...IDLE, isSyncing: true });
    try {
      const access = await checkAccess();
      if (!READABLE.includes(access)) return;
      // Workouts that came without their heart rate or distance are read again once it is allowed.
      changeLink(athleteId, ({ isPartial, cursors }) => ({
        isPartial: access === 'partial',
        cursors: isPartial && access === 'granted' ? {} : cursors,
      }));
      await copyFor({ athleteId, token });
    } catch (error) {
      useSyncStatus.setState({ problem: error instanceof ApiError ? 'server' : 'store' });
    } finally {
      useSyncStatus.setState({ isSyncing: false });
    }
  });

  useSession.subscribe(({ token }, before) => token !== before.token && sync());
  onForeground(sync);
  onlineManager.subscribe((isOnline) => isOnline && sync());

  return {
    sync,
    checkAccess,

    /** Asks for permission and starts the import. Resolves to whether anything may be read. */
    async connect() {
      await healthStore.requestAccess();
      if (!READABLE.includes(await checkAccess())) return false;
      setLink(useSession.getState().athleteId, currentLink() ?? NEW_LINK);
      sync();
      return true;
    },

    disconnect: () => setLink(useSession.getState().athleteId, null),

    forgetSkipped: () => changeLink(useSession.getState().athleteId, () => ({ skipped: null })),

    /** Those kinds are not missed again until they have come back. */
    forgetStopped: (cause) =>
      changeLink(useSession.getState().athleteId, ({ latestAt, stopped }) => {
        const others = Object.entries(latestAt).filter(([kind]) => !stopped[cause].includes(kind));
        return { latestAt: Object.fromEntries(others), stopped: { ...stopped, [cause]: [] } };
      }),

    /** Resolves at once, unless a first import is under way or was cut short. */
    async whenImported() {
      if (currentLink()?.lastSyncAt === null) await sync();
    },
  };
}
