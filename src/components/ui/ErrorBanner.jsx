// Says why an action failed, and scrolls into view to say it. With no error it shows nothing.
import { useText } from '../../hooks/useText';
import { isDiskFull } from '../../lib/storage';
import { ApiError } from '../../services/api';
import Banner from './Banner';
import { useBringIntoView } from './Scroller';

export default function ErrorBanner({ error }) {
  const { t } = useText();
  const ref = useBringIntoView(error);
  if (!error) return null;
  const onPhone = t(isDiskFull(error) ? 'errors.phoneFull' : 'errors.onPhone');
  return (
    <Banner ref={ref} tone="danger" message={error instanceof ApiError ? error.message : onPhone} />
  );
}
