// What is happening with a linked account, and its buttons.
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import Banner from '../../../src/components/ui/Banner';
import Button from '../../../src/components/ui/Button';
import ErrorBanner from '../../../src/components/ui/ErrorBanner';
import Row from '../../../src/components/ui/Row';
import Stack from '../../../src/components/ui/Stack';
import Text from '../../../src/components/ui/Text';
import { SPACE } from '../../../src/constants/layout';
import { useSyncAccount } from '../../../src/hooks/devices/useDevices';
import { useText } from '../../../src/hooks/useText';
import DisconnectSheet from './DisconnectSheet';

function newsOf({ isAvailable, status, isImporting, sessionsOnWatch }) {
  if (!isAvailable) return 'unavailable';
  if (status === 'expired') return 'expired';
  if (isImporting) return 'importing';
  if (sessionsOnWatch === null) return 'arriving';
  return sessionsOnWatch ? 'onWatch' : 'noneOnWatch';
}

export default function AccountDetails({ account, isConnecting, onConnect }) {
  const { t } = useText();
  const sync = useSyncAccount(account.vendor);
  const [isLeaving, setIsLeaving] = useState(false);
  const named = { vendor: t(`sources.${account.vendor}`) };
  const main =
    account.status === 'expired'
      ? { label: t('devices.reconnect', named), busy: isConnecting, onPress: onConnect }
      : {
          variant: 'secondary',
          label: t('healthSync.actions.sync'),
          busy: sync.isPending || account.isSyncing,
          onPress: () => sync.mutate(),
        };

  return (
    <Stack role="group" aria-label={named.vendor} style={styles.details}>
      <Text tone="soft" aria-live="polite">
        {account.problem ??
          t(`devices.${newsOf(account)}`, { ...named, count: account.sessionsOnWatch ?? 0 })}
      </Text>
      {account.unread.map(({ kind, text }) => (
        <Banner key={kind} tone="decision" icon="alert-circle" message={text} />
      ))}
      <ErrorBanner error={sync.error} />
      <Row wrap>
        {account.isAvailable && <Button grow {...main} />}
        <Button
          grow
          variant="plain"
          label={t('healthSync.actions.disconnect')}
          onPress={() => setIsLeaving(true)}
        />
      </Row>
      {isLeaving && <DisconnectSheet account={account} onClose={() => setIsLeaving(false)} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  details: { paddingBottom: SPACE.md },
});
