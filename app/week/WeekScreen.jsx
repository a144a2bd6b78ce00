// This Week: the goal, what waits for a decision, the plan's days, and the ways to change them.
import CareWarning from '../../src/components/health/CareWarning';
import RaceBanner from '../../src/components/race/RaceBanner';
import BelowTheFold from '../../src/components/ui/BelowTheFold';
import Loaded from '../../src/components/ui/Loaded';
import Screen from '../../src/components/ui/Screen';
import { useSyncNow } from '../../src/hooks/healthSync/useSyncNow';
import { usePlan } from '../../src/hooks/plan/usePlan';
import { useText } from '../../src/hooks/useText';
import FirstWeek from './components/FirstWeek';
import Notice from './components/Notice';
import PlanMenu from './components/PlanMenu';
import PlannedWeek from './components/PlannedWeek';

export default function WeekScreen() {
  const { t } = useText();
  const query = usePlan();
  const syncNow = useSyncNow();

  return (
    <Screen title={t('thisWeek.title')} source="calculated" onRefresh={syncNow}>
      <CareWarning />
      <RaceBanner />
      <Loaded query={query} skeleton={[88, 36, 72, 72, 170, 72]}>
        {(plan) => (
          <>
            {plan.week === null && <Notice plan={plan} />}
            {plan.week ? <PlannedWeek plan={plan} /> : <FirstWeek />}
            <BelowTheFold>
              <PlanMenu />
            </BelowTheFold>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
