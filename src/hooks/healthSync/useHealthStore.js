// Where the athlete stands with the phone's health store, and what they can do about it.
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '../../context/services';
import { onForeground } from '../../services/presence';
import { useSyncStatus } from '../../stores/healthSync';
import { useHealthLink } from './useHealthLink';

function stateOf({ access, isSyncing, problem }, link, wasRefused) {
  if (access === 'unsupported' || access === 'missing') return access;
  if (access === 'refused' && (link || wasRefused)) return 'refused';
  if (link === null) return 'unconnected';
  if (isSyncing && !link.lastSyncAt) return 'importing';
  if (problem) return `${problem}Failed`;
  if (access === 'partial' || access === 'unasked') return access;
  return link.hasData || !link.lastSyncAt ? 'connected' : 'empty';
}

export function useHealthStore() {
  const { healthStore, healthSync } = useServices();
  const status = useSyncStatus();
  const link = useHealthLink();
  const connection = useMutation({ mutationFn: healthSync.connect });
  const { mutate: attempt, error } = useMutation({ mutationFn: (action) => action() });

  // The athlete may be coming back from installing the store, or from its settings.
  useEffect(() => {
    const check = () => attempt(healthSync.checkAccess);
    check();
    return onForeground(check);
  }, [attempt, healthSync]);

  return {
    name: healthStore.name,
    state: stateOf(status, link, connection.data === false),
    link,
    isSyncing: status.isSyncing,
    isConnecting: connection.isPending,
    error: connection.error ?? error,
    connect: () => connection.mutate(),
    install: () => attempt(healthStore.install),
    openSettings: () => attempt(healthStore.openSettings),
    sync: healthSync.sync,
    disconnect: healthSync.disconnect,
    forgetSkipped: healthSync.forgetSkipped,
    forgetStopped: healthSync.forgetStopped,
  };
}
