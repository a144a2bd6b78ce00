// Each athlete's link to this phone's health store, and how the present sync is going.
import { create } from 'zustand';

import { createPersistedStore } from './persisted';
import { useSession } from './session';

/** `links[athleteId]` is `{ cursors, lastSyncAt, hasData, isPartial, skipped }`. */
export const useHealthLinks = createPersistedStore('healthLinks', { links: {} });

export const IDLE = { isSyncing: false, problem: null, progress: 0, workouts: 0, readings: 0 };

export const useSyncStatus = create(() => ({ access: null, ...IDLE }));

export const linkOf = (athleteId) => useHealthLinks.getState().links[athleteId];

export const currentLink = () => linkOf(useSession.getState().athleteId);

export const setLink = (athleteId, link) =>
  useHealthLinks.setState(({ links }) => ({ links: { ...links, [athleteId]: link } }));

/** Does nothing once the link is gone, so that a sync under way can't bring it back. */
export function changeLink(athleteId, changesTo) {
  const link = linkOf(athleteId);
  if (link) setLink(athleteId, { ...link, ...changesTo(link) });
}
