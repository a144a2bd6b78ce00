// Reject and Approve while a proposal is pending, and afterwards what became of it.
import { useDecideProposal } from '../../hooks/plan/useProposal';
import { useText } from '../../hooks/useText';
import Button from '../ui/Button';
import Chip from '../ui/Chip';
import ErrorBanner from '../ui/ErrorBanner';
import Row from '../ui/Row';

export default function ProposalActions({ proposal, onDecided }) {
  const { t } = useText();
  const decide = useDecideProposal(proposal.id, onDecided);

  if (proposal.status !== 'pending') {
    return (
      <Row centred>
        <Chip
          tone={proposal.status === 'approved' ? 'good' : undefined}
          label={t(`review.statuses.${proposal.status}`)}
        />
      </Row>
    );
  }

  const buttonFor = (decision) => ({
    label: t(`review.${decision}`),
    busy: decide.isPending && decide.variables === decision,
    disabled: decide.isPending,
    onPress: () => decide.mutate(decision),
  });
  return (
    <>
      <ErrorBanner error={decide.error} />
      <Row gap="md">
        <Button grow variant="secondary" {...buttonFor('reject')} />
        <Button grow {...buttonFor('approve')} />
      </Row>
    </>
  );
}
