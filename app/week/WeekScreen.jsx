// This Week: what waits for a decision, the plan's seven days, and the ways to change them.
import SourcePrompts from '../../src/components/devices/SourcePrompts';
import CareWarning from '../../src/components/health/CareWarning';
import ImportProgress from '../../src/components/healthSync/ImportProgress';
import ProposalBanner from '../../src/components/plan/ProposalBanner';
import MorningGreeting from '../../src/components/reminders/MorningGreeting';
import Loaded from '../../src/components/ui/Loaded';
import Screen from '../../src/components/ui/Screen';
import { useSyncNow } from '../../src/hooks/healthSync/useSyncNow';
import { usePlan } from '../../src/hooks/plan/usePlan';
import { useText } from '../../src/hooks/useText';
import FirstWeek from './components/FirstWeek';
import Offer from './components/Offer';
import PlanMenu from './components/PlanMenu';
import Weeks from './components/Weeks';

export default function WeekScreen() {
  const { t } = useText();
  const query = usePlan();
  const syncNow = useSyncNow();

  return (
    <Screen title={t('thisWeek.title')} source="calculated" onRefresh={syncNow}>
      <CareWarning />
      <MorningGreeting />
      <ImportProgress />
      <SourcePrompts />
      <Loaded query={query} skeleton={[36, 72, 72, 170, 72, 72]}>
        {(plan) => (
          <>
            {plan.proposals.map((proposal) => (
              <ProposalBanner key={proposal.weekStart} proposal={proposal} />
            ))}
            {plan.offers.map((offer) => (
              <Offer key={offer.kind} offer={offer} />
            ))}
            {plan.week ? <Weeks key={plan.week.weekStart} plan={plan} /> : <FirstWeek />}
            <PlanMenu plan={plan} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
