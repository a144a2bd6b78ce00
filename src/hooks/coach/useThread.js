// The coach's thread, and what this server's coach can do.
import { useServerData, useServerPages } from '../useServer';

const THREAD = ['messages'];

export const useThread = () => useServerPages(THREAD, '/v1/messages');

/** Until the server has said otherwise, both are taken to be there. */
export const useCoachFeatures = () =>
  useServerData(['coach'], '/v1/coach').data ?? { hasChat: true, hasVoice: true };

/** Puts an answered question in the cached thread, which spares reloading every page of it. */
export async function addToThread(queryClient, text, reply) {
  const filter = { queryKey: THREAD };
  if (!queryClient.getQueryData(THREAD)) return queryClient.resetQueries(filter);

  await queryClient.cancelQueries(filter);
  const question = { clientId: reply.clientId, createdAt: reply.createdAt, role: 'user', text };
  queryClient.setQueryData(THREAD, ({ pages: [newest, ...older], pageParams }) => {
    const others = newest.items.filter(({ clientId }) => clientId !== reply.clientId);
    return { pageParams, pages: [{ ...newest, items: [reply, question, ...others] }, ...older] };
  });
}
