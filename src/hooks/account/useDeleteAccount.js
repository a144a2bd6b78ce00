// Deletes the account, then clears all that this phone holds of it.
import { useMutation } from '@tanstack/react-query';

import { useServices } from '../../context/services';

export function useDeleteAccount() {
  return useMutation({ mutationFn: useServices().session.deleteAccount });
}
