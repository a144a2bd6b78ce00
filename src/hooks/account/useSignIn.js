// The two steps of signing in by e-mail. A slow server gets one more try.
import { useMutation } from '@tanstack/react-query';

import { useServices } from '../../context/services';

const PATIENCE = { timeout: 10_000 };
const RETRY_ONCE_IF_SLOW = {
  retry: (failures, error) => failures < 1 && error.code === 'slow',
  retryDelay: 0,
};

export function useRequestCode() {
  const { api } = useServices();
  return useMutation({
    mutationFn: ({ email }) => api.post('/v1/auth/code', { email }, PATIENCE),
    ...RETRY_ONCE_IF_SLOW,
  });
}

export function useVerifyCode() {
  const { api, session } = useServices();
  return useMutation({
    mutationFn: ({ email, code }) => api.post('/v1/auth/verify', { email, code }, PATIENCE),
    onSuccess: ({ token }) => session.open(token),
    ...RETRY_ONCE_IF_SLOW,
  });
}
