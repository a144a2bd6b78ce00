// Something that the planner offers: to start again, an updated week, or more time.
import Banner from '../../../src/components/ui/Banner';
import Button from '../../../src/components/ui/Button';
import ErrorBanner from '../../../src/components/ui/ErrorBanner';
import { useChangeProfile } from '../../../src/hooks/account/useMe';
import { useRequestProposal } from '../../../src/hooks/plan/useProposal';
import { useText } from '../../../src/hooks/useText';

export default function Offer({ offer }) {
  const { t, format } = useText();
  const propose = useRequestProposal();
  const raise = useChangeProfile();
  const { kind, title, text, request, weeklyLimitMin } = offer;

  const accept = () => (request ? propose.mutate(request) : raise.mutate({ weeklyLimitMin }));

  return (
    <Banner tone="action" icon={request ? 'refresh' : 'time-outline'} title={title} message={text}>
      <ErrorBanner error={propose.error ?? raise.error} />
      <Button
        variant="secondary"
        label={t(`thisWeek.offers.${kind}`, {
          limit: weeklyLimitMin && format.hoursAndMinutes(weeklyLimitMin),
        })}
        busy={propose.isPending || raise.isPending}
        onPress={accept}
      />
    </Banner>
  );
}
