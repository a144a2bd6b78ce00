// Something that the planner offers, with the way to take it up.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import Banner from '../../../src/components/ui/Banner';
import Button from '../../../src/components/ui/Button';
import ErrorBanner from '../../../src/components/ui/ErrorBanner';
import Row from '../../../src/components/ui/Row';
import { useChangeProfile } from '../../../src/hooks/account/useMe';
import { usePlan } from '../../../src/hooks/plan/usePlan';
import { useRequestProposal } from '../../../src/hooks/plan/useProposal';
import { useText } from '../../../src/hooks/useText';
import ChangeSheet from './change/ChangeSheet';

function CheckIn({ plan }) {
  const { t } = useText();
  const [asked, setAsked] = useState(null);
  return (
    <Row gap="md">
      <Button
        grow
        variant="secondary"
        label={t('thisWeek.offers.stillHurts')}
        onPress={() => setAsked({ kind: 'pain', place: plan.absence.place })}
      />
      <Button
        grow
        variant="secondary"
        label={t('thisWeek.offers.painGone')}
        onPress={() => setAsked({ kind: 'back' })}
      />
      {asked && <ChangeSheet plan={plan} opensOn={asked} onClose={() => setAsked(null)} />}
    </Row>
  );
}

function NextGoal() {
  const { t } = useText();
  const { navigate } = useNavigation();
  return (
    <>
      <Button
        icon="flag"
        label={t('thisWeek.offers.fiveK')}
        onPress={() => navigate('Goal', { goal: 'race', distanceM: 5000 })}
      />
      <Button
        variant="secondary"
        label={t('thisWeek.offers.nextGoal')}
        onPress={() => navigate('Goal')}
      />
    </>
  );
}

function Accept({ offer: { kind, request, weeklyLimitMin } }) {
  const { t, format } = useText();
  const { navigate } = useNavigation();
  const propose = useRequestProposal();
  const raise = useChangeProfile();
  const ways = {
    dayLimits: () => navigate('DayLimits'),
    raiseLimit: () => raise.mutate({ weeklyLimitMin }),
  };
  return (
    <>
      <ErrorBanner error={propose.error ?? raise.error} />
      <Button
        variant="secondary"
        label={t(`thisWeek.offers.${kind}`, {
          limit: weeklyLimitMin && format.hoursAndMinutes(weeklyLimitMin),
        })}
        busy={propose.isPending || raise.isPending}
        onPress={ways[kind] ?? (() => propose.mutate(request))}
      />
    </>
  );
}

const ACTIONS = { checkIn: CheckIn, nextGoal: NextGoal };
const ICONS = {
  checkIn: 'bandage',
  nextGoal: 'trophy',
  dayLimits: 'time-outline',
  raiseLimit: 'time-outline',
};

export default function Offer({ offer }) {
  const Actions = ACTIONS[offer.kind] ?? Accept;
  const plan = usePlan().data;
  return (
    <Banner
      tone="action"
      icon={ICONS[offer.kind] ?? 'refresh'}
      title={offer.title}
      message={offer.text}
    >
      <Actions offer={offer} plan={plan} />
    </Banner>
  );
}
