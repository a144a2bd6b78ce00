// Says why an action failed. It shows nothing while there is no error.
import { useText } from '../../hooks/useText';
import { ApiError } from '../../services/api';
import Banner from './Banner';

export default function ErrorBanner({ error }) {
  const { t } = useText();
  if (!error) return null;
  return (
    <Banner
      tone="danger"
      message={error instanceof ApiError ? error.message : t('errors.onPhone')}
    />
  );
}
