// Connects the athlete to the phone's health store, and syncs it whenever the app gets the chance.
import { onlineManager } from '@tanstack/react-query';

import { ApiError } from '../../services/api';
import { onForeground } from '../../services/presence';
import {
  changeLink,
  currentLink,
  IDLE,
  linkOf,
  setLink,
  useHealthLinks,
  useSyncStatus,
} from '../../stores/healthSync';
import { restored } from '../../stores/persisted';
import { useSession } from '../../stores/session';
import { oneAtATime } from '../oneAtATime';
import { copyChanges } from './copyChanges';

const UPLOAD_TIMEOUT_MS = 60_000;
const READABLE = ['granted', 'partial'];
const NEW_LINK = { cursors: {}, lastSyncAt: null, hasData: false, isPartial: false, skipped: null };

const summaryOf = (skipped) => ({
  count: skipped.length,
  codes: [...new Set(skipped.map(({ code }) => code))],
});

export function createHealthSync({ api, cache, clock, healthStore, session }) {
  async function checkAccess() {
    const access = await healthStore.access();
    useSyncStatus.setState({ access });
    return access;
  }

  async function copyFor({ athleteId, token }) {
    const change = (changesTo) => changeLink(athleteId, changesTo);
    const isWanted = () => useSession.getState().token === token && Boolean(linkOf(athleteId));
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
      const isComplete = await copyChanges(healthStore, linkOf(athleteId), {
        now,
        isWanted,
        send,
        onCursor: (name, cursor) =>
          change(({ cursors }) => ({ cursors: { ...cursors, [name]: cursor } })),
        onProgress: (share) =>
          useSyncStatus.setState(({ progress }) => ({ progress: Math.max(progress, share) })),
      });
      if (!isWanted()) return;
      // A type that keeps failing must not leave the first import running for ever.
      change(({ lastSyncAt }) => (isComplete || !lastSyncAt) && { lastSyncAt: now.toISOString() });
      if (!isComplete) useSyncStatus.setState({ problem: 'store' });
    } finally {
      if (hasSent) cache.refresh();
    }
  }

  /** Never rejects: what went wrong is the status' `problem`. */
  const sync = oneAtATime(async () => {
    await restored(useHealthLinks);
    const { athleteId, token } = useSession.getState();
    if (!linkOf(athleteId)) return;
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
  session.onEnd(({ athleteId, reason }) => reason === 'deleted' && setLink(athleteId, undefined));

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

    disconnect: () => setLink(useSession.getState().athleteId, undefined),

    forgetSkipped: () => changeLink(useSession.getState().athleteId, () => ({ skipped: null })),

    /** Resolves at once, unless a first import is under way or was cut short. */
    async whenImported() {
      if (currentLink()?.lastSyncAt === null) await sync();
    },
  };
}
