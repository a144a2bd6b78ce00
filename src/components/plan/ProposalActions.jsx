// Reject and Approve while a proposal is pending, and afterwards what became of it.
// The main button is the one that the proposal's advice names.
import { useHasJustChanged } from '../../hooks/plan/useHasJustChanged';
import { useDecideProposal, useRequestProposal } from '../../hooks/plan/useProposal';
import { useText } from '../../hooks/useText';
import Button from '../ui/Button';
import Chip from '../ui/Chip';
import ErrorBanner from '../ui/ErrorBanner';
import Row from '../ui/Row';

function Comeback({ offer }) {
  const { t } = useText();
  const propose = useRequestProposal();
  return (
    <>
      <ErrorBanner error={propose.error} />
      <Button
        label={t('thisWeek.offers.startAgain')}
        busy={propose.isPending}
        onPress={() => propose.mutate(offer.request)}
      />
    </>
  );
}

export default function ProposalActions({ proposal, onDecided }) {
  const { t } = useText();
  const { id, status, advice, offers } = proposal;
  const decide = useDecideProposal(id, onDecided);
  const isNew = useHasJustChanged(id);

  if (status !== 'pending') {
    return (
      <Row centred>
        <Chip
          tone={status === 'approved' ? 'good' : undefined}
          label={t(`proposalScreen.statuses.${status}`)}
        />
      </Row>
    );
  }

  const advised = offers.find(({ kind }) => kind === advice.code);
  const buttonFor = (decision, adviceCode) => ({
    variant: advice.code === adviceCode ? 'primary' : 'secondary',
    label: t(`proposalScreen.${advice.code === adviceCode ? adviceCode : decision}`),
    busy: decide.isPending && decide.variables === decision,
    disabled: decide.isPending || isNew,
    onPress: () => decide.mutate(decision),
  });
  return (
    <>
      <ErrorBanner error={decide.error} />
      {advised && <Comeback offer={advised} />}
      <Row gap="md">
        <Button grow {...buttonFor('reject', 'keep')} />
        <Button grow {...buttonFor('approve', 'approve')} />
      </Row>
    </>
  );
}
