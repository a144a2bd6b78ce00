// A proposal in the coach's thread, with the days that it changes.
import { useProposal } from '../../hooks/plan/useProposal';
import Loaded from '../ui/Loaded';
import ChangedDays from './ChangedDays';
import ProposalBanner from './ProposalBanner';

export default function ProposalCard({ id }) {
  return (
    <Loaded query={useProposal(id)} skeleton={[200]}>
      {(proposal) => (
        <ProposalBanner key={id} proposal={proposal}>
          <ChangedDays proposal={proposal} />
        </ProposalBanner>
      )}
    </Loaded>
  );
}
