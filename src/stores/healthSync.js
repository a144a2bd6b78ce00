// Each athlete's link to this phone's health store, and how the present sync is going.
import { create } from 'zustand';

import { createPersistedStore } from './persisted';
import { useSession } from './session';

/** `latestAt` holds the time of each kind's latest record, and `stopped` what `stoppedKinds` gave. */
export const NEW_LINK = {
  cursors: {},
  lastSyncAt: null,
  hasData: false,
  isPartial: false,
  skipped: null,
  latestAt: {},
  stopped: {},
};

export const useHealthLinks = createPersistedStore('healthLinks', { links: {} });

export const IDLE = { isSyncing: false, problem: null, progress: 0, workouts: 0, readings: 0 };

export const useSyncStatus = create(() => ({ access: null, ...IDLE }));

/** Null for an athlete who has not connected. */
export function linkIn({ links }, athleteId) {
  const saved = links[athleteId] ?? null;
  return saved === null ? null : { ...NEW_LINK, ...saved };
}

export const linkOf = (athleteId) => linkIn(useHealthLinks.getState(), athleteId);

export const currentLink = () => linkOf(useSession.getState().athleteId);

export const setLink = (athleteId, link) =>
  useHealthLinks.setState(({ links }) => ({ links: { ...links, [athleteId]: link } }));

/** Does nothing once the link is gone, so that a sync under way can't bring it back. */
export function changeLink(athleteId, changesTo) {
  const link = linkOf(athleteId);
  if (link !== null) setLink(athleteId, { ...link, ...changesTo(link) });
}
