// Says why the coach isn't answering. A warning sign is caught on the phone, so it never waits.
import { warningFor } from '@passada/domain/safety/warningSigns';
import { useDeferredValue, useMemo, useState } from 'react';

import Banner from '../../../src/components/ui/Banner';
import ErrorBanner from '../../../src/components/ui/ErrorBanner';
import { useIsOnline } from '../../../src/hooks/useIsOnline';
import { useText } from '../../../src/hooks/useText';
import SeekCare from './SeekCare';

export default function ChatStatus({ chat, error, hasChat }) {
  const { t } = useText();
  const isOnline = useIsOnline();
  const [hasWarned, setHasWarned] = useState(false);
  // A draft is read only while it can't be sent, or "my chest" would warn before "strap" is typed.
  const isHeld = !isOnline || !hasChat || error || chat.waiting;
  const unsent = useDeferredValue(isHeld || hasWarned ? chat.draft : '');
  const sent = chat.waiting?.text ?? '';
  const warning = useMemo(() => warningFor(unsent, t) ?? warningFor(sent, t), [unsent, sent, t]);
  if (hasWarned !== (warning !== null)) setHasWarned(warning !== null);

  if (warning) return <SeekCare warning={warning} />;
  if (!isOnline) return null;
  if (!hasChat) return <Banner message={t('errors.coachUnavailable')} />;
  if (chat.isSlow) return <Banner icon="hourglass-outline" message={t('coach.slow')} />;
  return <ErrorBanner error={error} />;
}
