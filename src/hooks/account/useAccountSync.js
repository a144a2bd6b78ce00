// Syncs the account whenever it is read afresh or a preference changes.
import { useEffect } from 'react';

import { useServices } from '../../context/services';
import { usePreferences } from '../../stores/preferences';
import { useMe } from './useMe';

export function useAccountSync() {
  const { syncAccount } = useServices();
  const { dataUpdatedAt, isEnabled } = useMe();
  const { language, units, theme } = usePreferences();

  useEffect(() => {
    syncAccount();
  }, [syncAccount, dataUpdatedAt, isEnabled, language, units, theme]);
}
