// The one banner of This Week: whatever is most urgent.
import { useNavigation } from '@react-navigation/native';

import SourcePrompts from '../../../src/components/devices/SourcePrompts';
import PowerOffer from '../../../src/components/fitness/PowerOffer';
import ImportProgress from '../../../src/components/healthSync/ImportProgress';
import ChangedDays from '../../../src/components/plan/ChangedDays';
import ProposalBanner from '../../../src/components/plan/ProposalBanner';
import MorningGreeting from '../../../src/components/reminders/MorningGreeting';
import ListRow from '../../../src/components/ui/ListRow';
import { useNewPowerEstimate } from '../../../src/hooks/fitness/useFitness';
import { useText } from '../../../src/hooks/useText';
import AbsenceBanner from './AbsenceBanner';
import Offer from './Offer';

const CAN_WAIT = ['update', 'dropDay', 'dayLimits', 'raiseLimit'];

function Proposals({ proposals: [first, ...others] }) {
  const { t } = useText();
  const { navigate } = useNavigation();
  const alsoWaiting = others.map(({ id, title }) => (
    <ListRow
      key={id}
      title={title}
      detail={t('proposalScreen.alsoWaiting')}
      onPress={() => navigate('Proposal', { id })}
    />
  ));
  return (
    <ProposalBanner proposal={first} footer={alsoWaiting}>
      <ChangedDays proposal={first} most={2} />
    </ProposalBanner>
  );
}

function LeastUrgent({ plan }) {
  const cycle = useNewPowerEstimate();
  if (plan.absence !== null) return <AbsenceBanner plan={plan} />;
  if (cycle !== null) return <PowerOffer cycle={cycle} />;
  return plan.offers.length > 0 && <Offer offer={plan.offers[0]} />;
}

export default function Notice({ plan }) {
  const [offer] = plan.offers;
  if (plan.proposals.length > 0) return <Proposals proposals={plan.proposals} />;
  if (offer && !CAN_WAIT.includes(offer.kind)) return <Offer offer={offer} />;
  const greeting = <MorningGreeting otherwise={<LeastUrgent plan={plan} />} />;
  return <ImportProgress otherwise={<SourcePrompts otherwise={greeting} />} />;
}
