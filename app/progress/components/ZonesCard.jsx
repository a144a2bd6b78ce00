// Where the period's time went, zone by zone.
import { easyShareOf } from '@passada/domain/progress/easyPace';

import Card from '../../../src/components/ui/Card';
import Text from '../../../src/components/ui/Text';
import ZoneBar from '../../../src/components/workouts/ZoneBar';
import { useText } from '../../../src/hooks/useText';

export default function ZonesCard({ zoneSeconds }) {
  const { t, format } = useText();
  if (!zoneSeconds) return null;

  const share = format.percent(100 * easyShareOf(zoneSeconds));
  return (
    <Card title={t('progress.zones.title')}>
      <ZoneBar zoneSeconds={zoneSeconds} />
      <Text tone="soft">{t('progress.zones.easyShare', { share })}</Text>
    </Card>
  );
}
