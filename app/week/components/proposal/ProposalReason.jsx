// Why a proposal is as it is: its reason, the limits that held it back, and our advice.
import Card from '../../../../src/components/ui/Card';
import IconLine from '../../../../src/components/ui/IconLine';
import Text from '../../../../src/components/ui/Text';
import { useText } from '../../../../src/hooks/useText';

export default function ProposalReason({ proposal }) {
  const { t } = useText();
  return (
    <Card large title={t('proposalScreen.why')}>
      <Text tone="soft">{proposal.reason}</Text>
      {proposal.figures.limits.map(({ text }) => (
        <IconLine key={text} icon="shield-checkmark-outline" text={text} />
      ))}
      {proposal.status === 'pending' && (
        <IconLine icon="bulb-outline" tone="decision" text={proposal.advice.text} />
      )}
    </Card>
  );
}
