// Asks which watch the athlete wears, and leads to the way that its data can come in.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import List from '../../../src/components/ui/List';
import ListRow from '../../../src/components/ui/ListRow';
import Sheet from '../../../src/components/ui/Sheet';
import { useText } from '../../../src/hooks/useText';
import { SHARING_STORES } from '../watchBrands';
import SharingSteps from './SharingSteps';

export default function WhichWatch({ accounts }) {
  const { t } = useText();
  const { navigate, setParams } = useNavigation();
  const [sheet, setSheet] = useState(null);
  const brand = sheet?.brand;

  function chooseVendor({ vendor, isAvailable, status }) {
    setSheet(isAvailable ? null : { brand: 'other' });
    if (isAvailable && status !== 'connected') setParams({ connect: vendor });
  }

  function importFiles() {
    setSheet(null);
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
        <Sheet
          title={t(brand ? `devices.brands.${brand}.name` : 'devices.which.title')}
          onClose={() => setSheet(null)}
        >
          {brand ? (
            <SharingSteps brand={brand} onImportFiles={importFiles} onDone={() => setSheet(null)} />
          ) : (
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
                {Object.keys(SHARING_STORES).map((one) => (
                  <ListRow
                    key={one}
                    title={t(`devices.brands.${one}.name`)}
                    onPress={() => setSheet({ brand: one })}
                  />
                ))}
              </List>
            </>
          )}
        </Sheet>
      )}
    </>
  );
}
