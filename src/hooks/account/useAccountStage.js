// How far in the athlete is: 'starting', 'signedOut', 'loading', 'confirming', 'onboarding' or
// 'ready'.
import { useOnboardingDraft } from '../../stores/onboarding';
import { useSession } from '../../stores/session';
import { useMe } from './useMe';

export function useAccountStage() {
  const { isRestored, token } = useSession();
  const isSaving = useOnboardingDraft((draft) => draft.isSaving);
  const me = useMe().data;

  if (!isRestored) return 'starting';
  if (!token) return 'signedOut';
  if (!me) return 'loading';
  if (me.profile !== null && !isSaving) return 'ready';
  return me.claimedEmail ? 'confirming' : 'onboarding';
}
