// Stands in for next week until it is approved, and leads to its proposal.
import { useNavigation } from '@react-navigation/native';

import Button from '../../../src/components/ui/Button';
import EmptyState from '../../../src/components/ui/EmptyState';
import ErrorBanner from '../../../src/components/ui/ErrorBanner';
import { useRequestProposal } from '../../../src/hooks/plan/useProposal';
import { useText } from '../../../src/hooks/useText';

export default function UnplannedWeek({ proposal }) {
  const { t } = useText();
  const { navigate } = useNavigation();
  const propose = useRequestProposal();
  const state = proposal ? 'proposed' : 'coming';
  return (
    <EmptyState
      icon="calendar"
      title={t(`thisWeek.next.${state}.title`)}
      message={t(`thisWeek.next.${state}.message`)}
    >
      <ErrorBanner error={propose.error} />
      <Button
        icon="sparkles"
        label={t(`thisWeek.next.${state}.action`)}
        busy={propose.isPending}
        onPress={() => (proposal ? navigate('Proposal', { id: proposal.id }) : propose.mutate({}))}
      />
    </EmptyState>
  );
}
