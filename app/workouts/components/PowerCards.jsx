// A ride's time in power zones, and its best power over each length of time.
import LineChart from '../../../src/components/charts/LineChart';
import Card from '../../../src/components/ui/Card';
import Figure from '../../../src/components/ui/Figure';
import Row from '../../../src/components/ui/Row';
import Text from '../../../src/components/ui/Text';
import ZoneBar from '../../../src/components/workouts/ZoneBar';
import { useTheme } from '../../../src/context/theme';
import { useText } from '../../../src/hooks/useText';

const NAMED_DURATIONS_S = [5, 60, 300, 1200];

function PowerZones({ workout: { powerZoneSeconds, thresholdPowerW } }) {
  const { t, format } = useText();
  return (
    <Card title={t('workouts.power.zones')}>
      <ZoneBar zoneSeconds={powerZoneSeconds} />
      <Text variant="caption" tone="secondary">
        {t('workouts.power.threshold', { power: format.power(thresholdPowerW) })}
      </Text>
    </Card>
  );
}

function PowerCurve({ workout: { powerCurve, powerZoneSeconds } }) {
  const { t, format } = useText();
  const { tones } = useTheme();
  const named = powerCurve
    .filter(({ durationS }) => NAMED_DURATIONS_S.includes(durationS))
    .map(({ durationS, watts }) => ({
      watts,
      value: Math.log(durationS),
      label: durationS < 60 ? `${durationS} s` : format.hoursAndMinutes(durationS / 60),
    }));
  const points = powerCurve.map(({ durationS, watts }) => [Math.log(durationS), watts]);

  return (
    <Card title={t('workouts.power.curve')}>
      <LineChart
        series={[{ points, colour: tones.decision, filled: true }]}
        xTicks={named}
        formatY={format.count}
        summary={t('workouts.power.curveSummary')}
      />
      <Row spread wrap>
        {named.map(({ label, watts }) => (
          <Figure key={label} variant="figureSmall" label={label} {...format.parts.power(watts)} />
        ))}
      </Row>
      {powerZoneSeconds === null && (
        <Text variant="caption" tone="secondary">
          {t('workouts.power.noThreshold')}
        </Text>
      )}
    </Card>
  );
}

export default function PowerCards({ workout }) {
  if (workout.powerCurve === null || workout.powerCurve.length < 2) return null;
  return (
    <>
      {workout.powerZoneSeconds !== null && <PowerZones workout={workout} />}
      <PowerCurve workout={workout} />
    </>
  );
}
