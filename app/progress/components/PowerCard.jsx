// Threshold power with its zones.
import { powerZonesFor } from '@passada/domain/zones';
import { useState } from 'react';

import Button from '../../../src/components/ui/Button';
import Card from '../../../src/components/ui/Card';
import Figure from '../../../src/components/ui/Figure';
import Row from '../../../src/components/ui/Row';
import Text from '../../../src/components/ui/Text';
import ZoneChip from '../../../src/components/ui/ZoneChip';
import { useText } from '../../../src/hooks/useText';
import PowerSheet from './PowerSheet';

function Zones({ thresholdPowerW }) {
  const { t, format } = useText();
  return powerZonesFor(thresholdPowerW).map(({ index, lowW, highW }) => (
    <Row key={index} spread wrap>
      <ZoneChip zone={index} detail={t(`zones.names.${index}`)} />
      <Text variant="strong">
        {highW === null
          ? t('fitness.power.from', { power: format.power(lowW) })
          : format.target({ kind: 'power', low: lowW, high: highW })}
      </Text>
    </Row>
  ));
}

export default function PowerCard({ cycle }) {
  const { t, format } = useText();
  const [isTyping, setIsTyping] = useState(false);
  const thresholdPowerW = cycle?.thresholdPowerW ?? null;

  return (
    <>
      <Card title={t('fitness.power.title')}>
        {thresholdPowerW === null ? (
          <Text tone="soft">{t('fitness.power.unknown')}</Text>
        ) : (
          <>
            <Figure
              variant="figureLarge"
              {...format.parts.power(thresholdPowerW)}
              label={t('fitness.power.meaning')}
            />
            <Zones thresholdPowerW={thresholdPowerW} />
          </>
        )}
        <Button
          variant="secondary"
          label={t(thresholdPowerW === null ? 'fitness.power.type' : 'fitness.power.change')}
          onPress={() => setIsTyping(true)}
        />
      </Card>
      {isTyping && (
        <PowerSheet thresholdPowerW={thresholdPowerW} onClose={() => setIsTyping(false)} />
      )}
    </>
  );
}
