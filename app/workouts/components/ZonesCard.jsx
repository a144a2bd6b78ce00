// A workout's time in zones, and how long the strap was silent.
import { sum } from '@passada/domain/numbers';

import Card from '../../../src/components/ui/Card';
import Text from '../../../src/components/ui/Text';
import ZoneBar from '../../../src/components/workouts/ZoneBar';
import { useText } from '../../../src/hooks/useText';

export default function ZonesCard({ workout }) {
  const { t, format } = useText();
  const { zoneSeconds, durationS, isLoadEstimated } = workout;
  if (!zoneSeconds?.some(Boolean)) return null;
  return (
    <Card title={t('workouts.report.zones')}>
      <ZoneBar zoneSeconds={zoneSeconds} />
      {isLoadEstimated && (
        <Text variant="caption" tone="secondary">
          {t('workouts.report.unmeasured', { time: format.duration(durationS - sum(zoneSeconds)) })}
        </Text>
      )}
    </Card>
  );
}
