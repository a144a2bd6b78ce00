// Reads, asks for and decides proposals: the only way in which the plan changes.
import { useQuery } from '@tanstack/react-query';

import { useServices } from '../../context/services';
import { haptics } from '../../services/haptics';
import { useServerChange } from '../useServer';

/** A proposal, or the fresh one that has replaced it. */
export function useProposal(id) {
  const { api } = useServices();
  const read = (proposalId) => api.get(`/v1/proposals/${encodeURIComponent(proposalId)}`);
  return useQuery({
    queryKey: ['proposal', id],
    async queryFn() {
      const proposal = await read(id);
      return proposal.replacedBy ? read(proposal.replacedBy) : proposal;
    },
  });
}

/** Asks for a proposal, and opens it. */
export function useRequestProposal(onProposed) {
  const { navigation } = useServices();
  return useServerChange((api, request) => api.post('/v1/proposals', request), {
    onSuccess({ id }) {
      onProposed?.();
      navigation.navigate('Proposal', { id });
    },
  });
}

/** Takes 'approve' or 'reject'. */
export const useDecideProposal = (id, onDecided) =>
  useServerChange((api, decision) => api.post(`/v1/proposals/${id}/${decision}`), {
    onSuccess() {
      haptics.success();
      onDecided?.();
    },
  });
