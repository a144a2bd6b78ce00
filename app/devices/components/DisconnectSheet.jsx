// Asks before disconnecting an account, and offers to remove what came from it.
import { useState } from 'react';

import ConfirmSheet from '../../../src/components/ui/ConfirmSheet';
import List from '../../../src/components/ui/List';
import SwitchRow from '../../../src/components/ui/SwitchRow';
import { useDisconnectAccount } from '../../../src/hooks/devices/useDevices';
import { useText } from '../../../src/hooks/useText';

export default function DisconnectSheet({ account: { vendor, sessionsOnWatch }, onClose }) {
  const { t } = useText();
  const disconnect = useDisconnectAccount(vendor);
  const [removeData, setRemoveData] = useState(false);
  const named = { vendor: t(`sources.${vendor}`) };

  return (
    <ConfirmSheet
      title={t('devices.leaving.title', named)}
      message={t(sessionsOnWatch ? 'devices.leaving.withWatch' : 'devices.leaving.message', named)}
      confirmLabel={t(
        removeData ? 'devices.leaving.confirmRemoval' : 'healthSync.actions.disconnect',
      )}
      busy={disconnect.isPending}
      error={disconnect.error}
      onConfirm={() => disconnect.mutate({ removeData })}
      onClose={onClose}
    >
      <List>
        <SwitchRow
          title={t('devices.leaving.remove')}
          detail={t('devices.leaving.removeDetail', named)}
          value={removeData}
          onChange={setRemoveData}
        />
      </List>
    </ConfirmSheet>
  );
}
