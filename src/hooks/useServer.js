// The three ways in which feature hooks talk to the server.
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import { useServices } from '../context/services';
import { isRefusal } from '../lib/cache';

/** Reads `path`. Takes `params` and React Query's options. */
export function useServerData(queryKey, path, { params, ...options } = {}) {
  const { api } = useServices();
  return useQuery({ queryKey, queryFn: () => api.get(path, params), ...options });
}

const itemsOf = ({ pages }) => pages.flatMap((page) => page.items);

/** Reads a route that answers `{ items, nextCursor }`. Its `data` is the items loaded so far. */
export function useServerPages(queryKey, path, params) {
  const { api } = useServices();
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => api.get(path, { ...params, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: itemsOf,
  });
}

/** Runs `send(api, input)`, and stays pending until the screens show its result. */
export function useServerChange(send, options) {
  const { api, cache } = useServices();
  return useMutation({
    mutationFn: (input) => send(api, input),
    // A refusal often means that the screen was out of date, so it refreshes too.
    onSettled: (_, error) => (error === null || isRefusal(error)) && cache.refresh(),
    ...options,
  });
}
