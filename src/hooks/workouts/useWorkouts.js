// The athlete's workouts, newest first: those on the server, and those still on this phone.
import { useMemo } from 'react';

import { listRows } from '../../lib/workouts/listRows';
import { useServerPages } from '../useServer';
import { useQueued } from './useUploadQueue';

export function useWorkouts() {
  const query = useServerPages(['workouts'], '/v1/workouts');
  const queued = useQueued('workout');
  const { data, hasNextPage } = query;
  const rows = useMemo(
    () => listRows(data ?? [], queued, hasNextPage),
    [data, queued, hasNextPage],
  );
  const loadMore = () => hasNextPage && query.fetchNextPage({ cancelRefetch: false });
  return { query, rows, loadMore };
}
