// Signs in with Apple or Google: their sheet gives a token, which the server trades for ours.
import { useMutation } from '@tanstack/react-query';

import { useServices } from '../../context/services';
import { ApiError } from '../../services/api';
import { useServerData } from '../useServer';
import { useText } from '../useText';

export function useProviders() {
  const { identity } = useServices();
  const { data } = useServerData(['identityProviders'], '/v1/auth/providers');
  return data?.providers.filter((provider) => identity[provider]) ?? [];
}

export function useProviderSignIn() {
  const { api, identity, session } = useServices();
  const { t } = useText();
  const newNonce = async () => (await api.post('/v1/auth/nonce')).nonce;

  function explain(error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError({ code: 'providerFailed', message: t('signIn.providerFailed') });
  }

  return useMutation({
    async mutationFn(provider) {
      const credential = await identity[provider](newNonce).catch(explain);
      if (!credential) return;
      const { token } = await api.post('/v1/auth/social', { provider, ...credential });
      await session.open(token);
    },
  });
}
