// What was done, laid over what was asked: the curve on its targets, and each effort.
import ChartHeading from '../../../../src/components/charts/ChartHeading';
import Card from '../../../../src/components/ui/Card';
import Figure from '../../../../src/components/ui/Figure';
import Row from '../../../../src/components/ui/Row';
import { useTheme } from '../../../../src/context/theme';
import { useText } from '../../../../src/hooks/useText';
import CurveChart from '../CurveChart';
import EffortTable from './EffortTable';

function Total({ name, minutes, distanceM }) {
  const { t, format } = useText();
  const amounts = [format.hoursAndMinutes(minutes), distanceM && format.shortDistance(distanceM)];
  return (
    <Figure
      variant="strong"
      value={amounts.filter(Boolean).join(' · ')}
      label={t(`reviewCards.${name}`)}
    />
  );
}

/** `comparison` is what `comparisonOf` gives, and `cursor` the charts' shared mark. */
export default function PlannedAndDone({ workout, review, comparison, cursor }) {
  const { t } = useText();
  const { zoneFills } = useTheme();
  const { session, efforts } = review;
  const { curve, bands, target } = comparison;
  const heading = {
    title: t(session === null ? 'reviewCards.efforts' : 'reviewCards.plannedAndDone'),
    note: target && t('reviewCards.target', { target }),
  };
  const coloured = bands.map((band) => ({ ...band, colour: zoneFills[band.zone] }));

  return (
    <Card large>
      {curve === null ? (
        <ChartHeading {...heading} />
      ) : (
        <CurveChart curve={curve} bands={coloured} height={170} {...heading} {...cursor} />
      )}
      {efforts.length > 0 && <EffortTable efforts={efforts} sport={workout.sport} />}
      {session !== null && (
        <Row spread wrap>
          <Total name="planned" minutes={session.durationMin} distanceM={session.distanceM} />
          <Total name="done" minutes={workout.durationS / 60} distanceM={workout.distanceM} />
        </Row>
      )}
    </Card>
  );
}
