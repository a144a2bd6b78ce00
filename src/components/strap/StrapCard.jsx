// The heart rate strap: pairing one, and changing or forgetting it.
import { useState } from 'react';

import { useServices } from '../../context/services';
import { useText } from '../../hooks/useText';
import { usePairedStrap } from '../../stores/strap';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Chip from '../ui/Chip';
import IconBadge from '../ui/IconBadge';
import Row from '../ui/Row';
import Stack from '../ui/Stack';
import Text from '../ui/Text';
import PairingSheet from './PairingSheet';

export default function StrapCard() {
  const { t } = useText();
  const { strap } = useServices();
  const { device } = usePairedStrap();
  const [isPairing, setIsPairing] = useState(false);
  const pair = () => setIsPairing(true);

  return (
    <Card role="group" aria-label={t('strap.title')}>
      <Row gap="md">
        <IconBadge name="bluetooth" />
        <Stack gap="none" grow>
          <Row wrap spread gap="xs">
            <Text variant="heading" role="heading" aria-level={2}>
              {device?.name ?? t('strap.title')}
            </Text>
            {device && <Chip tone="good" label={t('strap.paired')} />}
          </Row>
          <Text variant="caption" tone="secondary">
            {t(device ? 'strap.connectsItself' : 'strap.optional')}
          </Text>
        </Stack>
      </Row>
      {device ? (
        <Row>
          <Button grow variant="secondary" label={t('strap.change')} onPress={pair} />
          <Button grow variant="secondary" label={t('strap.forget')} onPress={strap.forget} />
        </Row>
      ) : (
        <Button variant="secondary" label={t('strap.pair')} onPress={pair} />
      )}
      {isPairing && <PairingSheet onClose={() => setIsPairing(false)} />}
    </Card>
  );
}
