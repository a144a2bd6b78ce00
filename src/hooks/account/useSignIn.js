// The two steps of signing in by e-mail. A slow server gets one more try, with more patience.
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';

import { useServices } from '../../context/services';

const FIRST_TRY_MS = 10_000;
const LATER_TRIES_MS = 20_000;

/** Runs `send(input, { timeout })`, and once more if it fails with one of `worthRetrying`. */
function usePatientRequest(send, worthRetrying) {
  const hasTried = useRef(false);
  return useMutation({
    mutationFn(input) {
      const timeout = hasTried.current ? LATER_TRIES_MS : FIRST_TRY_MS;
      hasTried.current = true;
      return send(input, { timeout });
    },
    retry: (failures, error) => failures < 1 && worthRetrying.includes(error.code),
    retryDelay: 0,
  });
}

export function useRequestCode() {
  const { api } = useServices();
  const send = ({ email }, patience) => api.post('/v1/auth/code', { email }, patience);
  return usePatientRequest(send, ['slow']);
}

export function useVerifyCode() {
  const { api, session } = useServices();
  const [attemptId] = useState(() => randomUUID());

  async function send({ email, code }, patience) {
    const { token } = await api.post('/v1/auth/verify', { email, code, attemptId }, patience);
    await session.open(token);
  }
  return usePatientRequest(send, ['slow', 'unreachable']);
}
