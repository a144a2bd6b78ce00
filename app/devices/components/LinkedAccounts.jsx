// The three vendors' accounts. The route's `connect` names the one whose consent is being asked.
import { useNavigation, useRoute } from '@react-navigation/native';

import ErrorBanner from '../../../src/components/ui/ErrorBanner';
import List from '../../../src/components/ui/List';
import Sheet from '../../../src/components/ui/Sheet';
import { useText } from '../../../src/hooks/useText';
import Account from './Account';
import Consent from './Consent';

export default function LinkedAccounts({ accounts, linking }) {
  const { t } = useText();
  const { setParams } = useNavigation();
  const { params } = useRoute();
  const asked = accounts.find(({ vendor }) => vendor === params?.connect)?.vendor;
  const ask = (vendor) => setParams({ connect: vendor });

  return (
    <>
      <ErrorBanner error={linking.error} />
      <List title={t('devices.accounts')}>
        {accounts.map((account) => (
          <Account
            key={account.vendor}
            account={account}
            isConnecting={linking.isBusy && linking.vendor === account.vendor}
            onConnect={() => ask(account.vendor)}
          />
        ))}
      </List>
      {asked && (
        <Sheet
          title={t('devices.connectNamed', { vendor: t(`sources.${asked}`) })}
          onClose={() => ask()}
        >
          <Consent vendor={asked} linking={linking} onDone={() => ask()} />
        </Sheet>
      )}
    </>
  );
}
