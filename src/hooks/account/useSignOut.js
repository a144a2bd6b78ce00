// Signs out of this phone, or with `{ everywhere: true }` of every one.
import { useMutation } from '@tanstack/react-query';

import { useServices } from '../../context/services';

export function useSignOut() {
  const { session } = useServices();
  return useMutation({ mutationFn: (options) => session.signOut(options) });
}
