// Server data, cached on the phone so that screens open at once and work offline.
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';

import { ownStorage } from '../stores/persisted';

// Android can write a larger value than this, but can't read it back.
const MAX_SAVED_CHARACTERS = 900_000;
const SAVED_PAGES = 2;
// Raise it when a reply changes shape. The server still holds everything that this drops.
const CACHE_FORMAT = '1';

/** Whether our server turned the request down, as against failing or not answering. */
export const isRefusal = ({ status = null }) => status !== null && status < 500;

function withFirstPagesOnly(query) {
  const { pages, pageParams } = query.state.data;
  if (!pages) return query;
  const data = { pages: pages.slice(0, SAVED_PAGES), pageParams: pageParams.slice(0, SAVED_PAGES) };
  return { ...query, state: { ...query.state, data } };
}

// The tabs' own queries have the shortest keys and come first, then the latest details.
const byWorth = (a, b) =>
  a.queryKey.length - b.queryKey.length || b.state.dataUpdatedAt - a.state.dataUpdatedAt;

function trimmed(saved) {
  let room = MAX_SAVED_CHARACTERS;
  const queries = saved.clientState.queries
    .map(withFirstPagesOnly)
    .map((query) => ({
      ...query,
      state: { ...query.state, status: 'success', error: null, isInvalidated: true },
    }))
    .sort(byWorth)
    .filter((query) => (room -= JSON.stringify(query).length) >= 0);
  return { ...saved, clientState: { mutations: [], queries } };
}

export function createCache() {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 30_000,
        gcTime: Infinity,
        retry: (failures, error) => failures < 1 && !isRefusal(error),
      },
      // Offline, an action fails and says so. Held back, it could change the plan days later.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  const persister = createAsyncStoragePersister({
    storage: ownStorage,
    key: 'cache',
    serialize: trimmed,
    deserialize: (saved) => saved,
    throttleTime: 500,
  });
  const persistence = {
    queryClient,
    persister,
    maxAge: Infinity,
    buster: CACHE_FORMAT,
    dehydrateOptions: { shouldDehydrateQuery: (query) => Boolean(query.state.data) },
  };
  const keepSaving = () => persistQueryClientSubscribe(persistence);
  let restoring = null;

  return {
    queryClient,
    /** Reads what was saved, once, and from then on saves each change. */
    restore: () =>
      (restoring ??= persistQueryClientRestore(persistence).then(keepSaving, keepSaving)),
    /** A workout moves the plan, progress and more, so any change refreshes all that is shown. */
    refresh: () => queryClient.invalidateQueries(),
    async clear() {
      queryClient.clear();
      await persister.removeClient();
    },
  };
}
