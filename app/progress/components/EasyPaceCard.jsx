// Pace or speed at an easy heart rate, week by week. Faster is always higher.
import { useState } from 'react';

import LineChart from '../../../src/components/charts/LineChart';
import Segmented from '../../../src/components/form/Segmented';
import Card from '../../../src/components/ui/Card';
import Figure from '../../../src/components/ui/Figure';
import Row from '../../../src/components/ui/Row';
import Text from '../../../src/components/ui/Text';
import { useTheme } from '../../../src/context/theme';
import { useText } from '../../../src/hooks/useText';
import { placeOf, weekAxis } from '../../../src/lib/progress/weekAxis';

// Without some room above and below, a second's difference would look like a cliff.
const ROOM = 0.02;

export default function EasyPaceCard({ easyPaces, weeks }) {
  const { t, format } = useText();
  const { tones } = useTheme();
  const [chosenSport, setSport] = useState(null);
  if (!easyPaces.length) return null;

  const trend = easyPaces.find(({ sport }) => sport === chosenSport) ?? easyPaces[0];
  const { sport } = trend;
  const speeds = trend.weeks.map((week) => week.speedMps);
  const [slow, fast] = [Math.min(...speeds) * (1 - ROOM), Math.max(...speeds) * (1 + ROOM)];
  const points = trend.weeks.map((week) => [placeOf(week.weekStart, weeks), week.speedMps]);

  const figure = (when) =>
    trend[when] && (
      <Figure
        grow
        {...format.parts.paceOrSpeed(trend[when].speedMps, sport)}
        label={t(`progress.easyPace.${when}`, { heartRate: format.heartRate(trend[when].avgHr) })}
      />
    );

  return (
    <Card title={t('progress.easyPace.title')}>
      <Row top>
        {figure('earlier')}
        {figure('lately')}
      </Row>
      <LineChart
        {...weekAxis(weeks, format)}
        series={[{ points, colour: tones.zone2, dotted: true }]}
        yDomain={[slow, fast]}
        yTicks={[slow, (slow + fast) / 2, fast]}
        formatY={(speedMps) => format.parts.paceOrSpeed(speedMps, sport).value}
        summary={t('progress.easyPace.summary')}
      />
      <Text tone="soft">{t(`progress.easyPace.about.${sport}`)}</Text>
      {easyPaces.length > 1 && (
        <Segmented
          options={easyPaces.map((one) => ({ value: one.sport, label: t(`sports.${one.sport}`) }))}
          value={sport}
          onChange={setSport}
        />
      )}
    </Card>
  );
}
