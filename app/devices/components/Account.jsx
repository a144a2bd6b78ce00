// One vendor's account: what it offers or how it stands, and what can be done with it.
import { vendorNameOf } from '@passada/domain/devices/catalogue';

import LastSync from '../../../src/components/devices/LastSync';
import Button from '../../../src/components/ui/Button';
import Chip from '../../../src/components/ui/Chip';
import ListRow from '../../../src/components/ui/ListRow';
import { useText } from '../../../src/hooks/useText';
import AccountDetails from './AccountDetails';
import RemoveData from './RemoveData';

const LOOKS = {
  polar: { icon: 'watch', tone: 'zone2' },
  whoop: { icon: 'pulse', tone: 'zone3' },
  suunto: { icon: 'compass', tone: 'zone4' },
};

export default function Account({ account, isConnecting, onConnect }) {
  const { t } = useText();
  const { vendor, status, isAvailable, lastSyncAt, problem } = account;
  const brand = vendorNameOf(vendor);
  const name = t(`sources.${vendor}`);

  if (status === 'connected' || status === 'expired') {
    const state = problem || !isAvailable ? 'delayed' : status;
    const lastSync = lastSyncAt ? <LastSync at={lastSyncAt} /> : t('devices.notSynced');
    return (
      <>
        <ListRow {...LOOKS[brand]} title={name} detail={lastSync}>
          <Chip
            tone={state === 'connected' ? 'good' : 'decision'}
            label={t(`devices.states.${state}`)}
          />
        </ListRow>
        <AccountDetails account={account} isConnecting={isConnecting} onConnect={onConnect} />
      </>
    );
  }

  return (
    <>
      <ListRow
        {...LOOKS[brand]}
        title={name}
        detail={t(isAvailable ? `devices.offers.${brand}` : 'devices.unavailable')}
      >
        {isAvailable && (
          <Button
            variant="secondary"
            label={t('devices.connect')}
            aria-label={t('devices.connectNamed', { vendor: name })}
            busy={isConnecting}
            onPress={onConnect}
          />
        )}
      </ListRow>
      {account.hasData && <RemoveData vendor={vendor} />}
    </>
  );
}
