// A proposal in the coach's thread, with the days that it changes.
import { useProposal } from '../../hooks/plan/useProposal';
import Loaded from '../ui/Loaded';
import Stack from '../ui/Stack';
import DiffRow from './DiffRow';
import ProposalBanner from './ProposalBanner';

export default function ProposalCard({ id }) {
  return (
    <Loaded query={useProposal(id)} skeleton={[200]}>
      {(proposal) => (
        <ProposalBanner key={id} proposal={proposal}>
          <Stack gap="none">
            {proposal.days.map(
              (day, weekday) =>
                day.isChanged && (
                  <DiffRow key={day.date} day={day} oldDay={proposal.oldDays[weekday]} />
                ),
            )}
          </Stack>
        </ProposalBanner>
      )}
    </Loaded>
  );
}
