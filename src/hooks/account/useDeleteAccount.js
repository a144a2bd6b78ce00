// Deletes the account, then clears all that this phone holds of it.
import { useMutation } from '@tanstack/react-query';

import { useServices } from '../../context/services';

// Giving up before the server's yes would leave this phone's queue and journal uncleared.
const PATIENCE = { timeout: 120_000 };

export function useDeleteAccount() {
  const { api, session } = useServices();
  return useMutation({
    mutationFn: ({ confirm }) => api.delete('/v1/me', { confirm }, PATIENCE),
    onSuccess: () => session.end('deleted'),
  });
}
