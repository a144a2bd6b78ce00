// Says why the coach isn't answering. An unsent warning sign is still caught, on the phone.
import { warningFor } from '@passada/domain/safety/warningSigns';
import { useDeferredValue, useMemo } from 'react';

import Banner from '../../../src/components/ui/Banner';
import ErrorBanner from '../../../src/components/ui/ErrorBanner';
import { useIsOnline } from '../../../src/hooks/useIsOnline';
import { useText } from '../../../src/hooks/useText';
import SeekCare from './SeekCare';

export default function ChatStatus({ chat, error, hasChat }) {
  const { t } = useText();
  const isOnline = useIsOnline();
  const unsent = useDeferredValue(!isOnline || !hasChat || error ? chat.draft : '');
  const warning = useMemo(() => unsent && warningFor(unsent, t), [unsent, t]);

  if (warning) return <SeekCare warning={warning} />;
  if (!isOnline) return null;
  if (!hasChat) return <Banner message={t('errors.coachUnavailable')} />;
  if (chat.isSlow) return <Banner icon="hourglass-outline" message={t('coach.slow')} />;
  return <ErrorBanner error={error} />;
}
