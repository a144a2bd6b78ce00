// The cycling computers that aren't supported yet, each with "Notify me".
import { UNSUPPORTED_COMPUTERS } from '@passada/domain/devices/catalogue';

import Button from '../../../src/components/ui/Button';
import ErrorBanner from '../../../src/components/ui/ErrorBanner';
import List from '../../../src/components/ui/List';
import ListRow from '../../../src/components/ui/ListRow';
import { useDeviceInterest } from '../../../src/hooks/devices/useDevices';
import { useText } from '../../../src/hooks/useText';

function Computer({ model, isWanted }) {
  const { t } = useText();
  const interest = useDeviceInterest();
  const label = t(isWanted ? 'common.cancel' : 'devices.computers.notify');
  return (
    <>
      <ListRow title={model} detail={isWanted && t('devices.computers.noted')}>
        <Button
          variant="plain"
          label={label}
          aria-label={`${label}: ${model}`}
          busy={interest.isPending}
          onPress={() => interest.mutate({ model, isWanted: !isWanted })}
        />
      </ListRow>
      <ErrorBanner error={interest.error} />
    </>
  );
}

export default function CyclingComputers({ interests }) {
  const { t } = useText();
  return (
    <List title={t('devices.computers.title')}>
      <ListRow
        icon="bicycle"
        title={t('devices.computers.unsupported')}
        detail={t('devices.computers.meanwhile')}
      />
      {UNSUPPORTED_COMPUTERS.map((model) => (
        <Computer key={model} model={model} isWanted={interests.includes(model)} />
      ))}
    </List>
  );
}
