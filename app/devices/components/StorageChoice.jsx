// The row that shows and changes where the athlete's workouts are stored.
import { useState } from 'react';

import StorageField from '../../../src/components/profile/StorageField';
import ErrorBanner from '../../../src/components/ui/ErrorBanner';
import ListRow from '../../../src/components/ui/ListRow';
import Sheet from '../../../src/components/ui/Sheet';
import Text from '../../../src/components/ui/Text';
import { useChangeProfile, useMe } from '../../../src/hooks/account/useMe';
import { useText } from '../../../src/hooks/useText';

export default function StorageChoice() {
  const { t } = useText();
  const saved = useMe().data?.profile.storageChoice;
  const change = useChangeProfile();
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);

  return (
    <>
      <ListRow
        icon="server"
        title={t('devices.storage.title')}
        detail={saved && t(`profile.storage.${saved}.label`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('devices.storage.title')} onClose={close}>
          <Text tone="soft">{t('devices.storage.intro')}</Text>
          <StorageField
            label={t('fields.storageChoice')}
            value={change.isPending ? change.variables.storageChoice : saved}
            onChange={(storageChoice) => change.mutate({ storageChoice }, { onSuccess: close })}
          />
          <ErrorBanner error={change.error} />
        </Sheet>
      )}
    </>
  );
}
