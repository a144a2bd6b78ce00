// Offers to remove what a disconnected account had sent.
import { useState } from 'react';

import Button from '../../../src/components/ui/Button';
import ConfirmSheet from '../../../src/components/ui/ConfirmSheet';
import { useDisconnectAccount } from '../../../src/hooks/devices/useDevices';
import { useText } from '../../../src/hooks/useText';

export default function RemoveData({ vendor }) {
  const { t } = useText();
  const removal = useDisconnectAccount(vendor);
  const [isAsking, setIsAsking] = useState(false);
  const named = { vendor: t(`sources.${vendor}`) };
  const label = t('devices.leaving.removeLater', named);

  return (
    <>
      <Button variant="plain" label={label} onPress={() => setIsAsking(true)} />
      {isAsking && (
        <ConfirmSheet
          title={t('devices.leaving.removeTitle', named)}
          message={t('devices.leaving.removeDetail', named)}
          confirmLabel={label}
          busy={removal.isPending}
          error={removal.error}
          onConfirm={() => removal.mutate({ removeData: true })}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
