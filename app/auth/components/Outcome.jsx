// How a sign-in request is going: slow and being tried again, or failed and why.
import Banner from '../../../src/components/ui/Banner';
import ErrorBanner from '../../../src/components/ui/ErrorBanner';
import { useText } from '../../../src/hooks/useText';

export default function Outcome({ request }) {
  const { t } = useText();
  if (request.isPending && request.failureCount > 0) {
    return <Banner icon="hourglass-outline" message={t('signIn.slow')} />;
  }
  return <ErrorBanner error={request.error} />;
}
