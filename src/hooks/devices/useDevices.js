// The athlete's linked accounts and the devices they wait for, and the ways to change them.
import { useEffect, useRef } from 'react';

import { useServices } from '../../context/services';
import { useServerChange, useServerData } from '../useServer';

const SYNC_POLL_MS = 1500;

const isAnySyncing = (devices) => Boolean(devices?.accounts.some((account) => account.isSyncing));

/** Follows a sync on the server while it runs, then shows what it brought on every screen. */
export function useDevices() {
  const { cache } = useServices();
  const query = useServerData(['devices'], '/v1/devices', {
    refetchInterval: ({ state }) => isAnySyncing(state.data) && SYNC_POLL_MS,
  });

  const isSyncing = isAnySyncing(query.data);
  const wasSyncing = useRef(isSyncing);
  useEffect(() => {
    if (wasSyncing.current && !isSyncing) cache.refresh();
    wasSyncing.current = isSyncing;
  }, [cache, isSyncing]);

  return query;
}

export const useSyncAccount = (vendor) =>
  useServerChange((api) => api.post(`/v1/links/${vendor}/sync`));

export const useDisconnectAccount = (vendor) =>
  useServerChange((api, { removeData }) => api.delete(`/v1/links/${vendor}`, { removeData }));

export const useDeviceInterest = () =>
  useServerChange((api, { model, isWanted }) =>
    (isWanted ? api.post : api.delete)('/v1/devices/interests', { model }),
  );
