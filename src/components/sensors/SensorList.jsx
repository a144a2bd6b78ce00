// The Bluetooth sensors: pairing one of each kind, and forgetting it.
import { useState } from 'react';

import { useServices } from '../../context/services';
import { usePairedDevice } from '../../hooks/sensors/usePairedDevice';
import { useText } from '../../hooks/useText';
import { SENSOR_KINDS } from '../../lib/sensors/kinds';
import Button from '../ui/Button';
import List from '../ui/List';
import ListRow from '../ui/ListRow';
import { SENSOR_LOOKS } from './looks';
import PairingSheet from './PairingSheet';

function SensorRow({ kind }) {
  const { t } = useText();
  const { sensors } = useServices();
  const device = usePairedDevice(kind);
  const [isPairing, setIsPairing] = useState(false);
  const action = device ? 'forget' : 'pair';

  return (
    <>
      <ListRow
        {...SENSOR_LOOKS[kind]}
        title={device?.name ?? t(`sensors.${kind}.title`)}
        detail={t(device ? `sensors.${kind}.paired` : `sensors.${kind}.optional`)}
      >
        <Button
          variant="secondary"
          label={t(`sensors.${action}`)}
          aria-label={t(`sensors.${kind}.${action}`)}
          onPress={() => (device ? sensors.forget(kind) : setIsPairing(true))}
        />
      </ListRow>
      {isPairing && <PairingSheet kind={kind} onClose={() => setIsPairing(false)} />}
    </>
  );
}

export default function SensorList({ kinds = SENSOR_KINDS }) {
  return (
    <List title={useText().t('sensors.title')}>
      {kinds.map((kind) => (
        <SensorRow key={kind} kind={kind} />
      ))}
    </List>
  );
}
