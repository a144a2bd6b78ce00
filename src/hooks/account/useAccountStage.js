// How far in the athlete is: 'starting', 'signedOut', 'loading', 'onboarding' or 'ready'.
import { useIsRestoring } from '@tanstack/react-query';

import { useSession } from '../../stores/session';
import { useMe } from './useMe';

export function useAccountStage() {
  const { isRestored, token } = useSession();
  const isRestoringCache = useIsRestoring();
  const me = useMe().data;

  if (!isRestored || isRestoringCache) return 'starting';
  if (!token) return 'signedOut';
  if (!me) return 'loading';
  return me.profile ? 'ready' : 'onboarding';
}
