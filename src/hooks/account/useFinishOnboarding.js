// Saves the profile and then the race. Onboarding stays open until both have arrived.
import { useMutation } from '@tanstack/react-query';

import { useServices } from '../../context/services';
import { phoneTimeZone } from '../../services/locale';
import { NOT_ONBOARDING, useOnboardingDraft } from '../../stores/onboarding';

export function useFinishOnboarding() {
  const { api, cache } = useServices();
  return useMutation({
    async mutationFn({ race, ...profile }) {
      useOnboardingDraft.setState({ isSaving: true });
      const me = await api.put('/v1/me', { ...profile, timeZone: phoneTimeZone() });
      if (race !== null) await api.put('/v1/race', race);
      cache.queryClient.setQueryData(['me'], me);
      useOnboardingDraft.setState(NOT_ONBOARDING);
    },
  });
}
