// The buttons that each state of the health store calls for.
import { useState } from 'react';

import { useText } from '../../hooks/useText';
import Button from '../ui/Button';
import ConfirmSheet from '../ui/ConfirmSheet';
import Stack from '../ui/Stack';

const NEEDS_PERMISSION = ['unconnected', 'refused', 'unasked'];
const MENDED_IN_SETTINGS = ['refused', 'partial', 'empty'];
const CAN_SYNC = ['connected', 'partial', 'unasked', 'empty', 'serverFailed', 'storeFailed'];

export default function HealthStoreActions({ store, storeName }) {
  const { t } = useText();
  const [isConfirming, setIsConfirming] = useState(false);
  const say = (key) => t(`healthSync.actions.${key}`, { store: storeName });
  const hasStoppedKinds = Object.values(store.link?.stopped ?? {}).flat().length > 0;

  function disconnect() {
    setIsConfirming(false);
    store.disconnect();
  }

  return (
    <Stack gap="sm">
      {store.state === 'missing' && <Button label={say('install')} onPress={store.install} />}
      {NEEDS_PERMISSION.includes(store.state) && (
        <Button label={say(store.state)} busy={store.isConnecting} onPress={store.connect} />
      )}
      {(MENDED_IN_SETTINGS.includes(store.state) || hasStoppedKinds) && (
        <Button variant="secondary" label={say('open')} onPress={store.openSettings} />
      )}
      {CAN_SYNC.includes(store.state) && (
        <Button
          variant="secondary"
          icon="sync"
          label={say('sync')}
          busy={store.isSyncing}
          onPress={store.sync}
        />
      )}
      {store.link && (
        <Button variant="plain" label={say('disconnect')} onPress={() => setIsConfirming(true)} />
      )}
      {isConfirming && (
        <ConfirmSheet
          title={say('disconnectTitle')}
          message={say('disconnectMessage')}
          confirmLabel={say('disconnect')}
          onConfirm={disconnect}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Stack>
  );
}
