// Asks which watch the athlete wears, and leads to the way that its data can come in.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import List from '../../../src/components/ui/List';
import ListRow from '../../../src/components/ui/ListRow';
import Sheet from '../../../src/components/ui/Sheet';
import { useText } from '../../../src/hooks/useText';
import { SHARING_STORES } from '../watchBrands';
import Consent from './Consent';
import SharingSteps from './SharingSteps';

function Choices({ accounts, onChoose }) {
  const { t } = useText();

  function chooseVendor({ vendor, isAvailable, status }) {
    if (!isAvailable) onChoose({ brand: 'other' });
    else onChoose(status === 'connected' ? null : { vendor });
  }

  return (
    <>
      <List title={t('devices.which.direct')}>
        {accounts.map((account) => (
          <ListRow
            key={account.vendor}
            title={t(`sources.${account.vendor}`)}
            onPress={() => chooseVendor(account)}
          />
        ))}
      </List>
      <List title={t('devices.which.indirect')}>
        {Object.keys(SHARING_STORES).map((brand) => (
          <ListRow
            key={brand}
            title={t(`devices.brands.${brand}.name`)}
            onPress={() => onChoose({ brand })}
          />
        ))}
      </List>
    </>
  );
}

function titleOf({ brand, vendor }, t) {
  if (vendor) return t('devices.connectNamed', { vendor: t(`sources.${vendor}`) });
  return t(brand ? `devices.brands.${brand}.name` : 'devices.which.title');
}

/** Every step stays in one sheet, since iOS freezes when one modal opens as another closes. */
export default function WhichWatch({ accounts, linking }) {
  const { t } = useText();
  const { navigate } = useNavigation();
  const [sheet, setSheet] = useState(null);
  const { brand, vendor } = sheet ?? {};
  const close = () => setSheet(null);

  function importFiles() {
    close();
    navigate('ImportFiles');
  }

  return (
    <>
      <List>
        <ListRow
          icon="help"
          title={t('devices.which.title')}
          detail={t('devices.which.detail')}
          onPress={() => setSheet({})}
        />
      </List>
      {sheet && (
        <Sheet title={titleOf(sheet, t)} onClose={close}>
          {!brand && !vendor && <Choices accounts={accounts} onChoose={setSheet} />}
          {brand && <SharingSteps brand={brand} onImportFiles={importFiles} onDone={close} />}
          {vendor && <Consent vendor={vendor} linking={linking} onDone={close} />}
        </Sheet>
      )}
    </>
  );
}
