// The race, and the athlete's goal against today's prediction.
import { daysBetween } from '@passada/domain/calendar';
import { capitalise } from '@passada/domain/format';

import EvidenceLink from '../../../../src/components/fitness/EvidenceLink';
import Card from '../../../../src/components/ui/Card';
import Figure from '../../../../src/components/ui/Figure';
import Row from '../../../../src/components/ui/Row';
import Text from '../../../../src/components/ui/Text';
import { useFitness, usePredictionTrend } from '../../../../src/hooks/fitness/useFitness';
import { useText } from '../../../../src/hooks/useText';
import { useToday } from '../../../../src/hooks/useToday';
import { describeTrend, distanceName } from '../../../../src/lib/fitness/describe';
import RangeBar from './RangeBar';

/** Only a running race is predicted from the running estimate alone. */
function RunningBasis({ distanceM }) {
  const words = useText();
  const run = useFitness().data?.run;
  const trend = describeTrend(usePredictionTrend(distanceM), words);
  return (
    <>
      {trend !== null && <Text tone="soft">{trend}</Text>}
      {run && <EvidenceLink run={run} />}
    </>
  );
}

export default function RaceSummary({ race, prediction, goalText }) {
  const words = useText();
  const { t, format } = words;
  const { date, distanceM, legsM, goalS } = race;
  const daysLeft = Math.max(0, daysBetween(useToday(), date));
  const length = legsM
    ? legsM.map((metres) => format.shortDistance(metres)).join(' + ')
    : distanceName(distanceM, words);

  return (
    <Card large>
      <Text variant="label" tone="secondary">{`${length} · ${capitalise(format.day(date))}`}</Text>
      <Row spread wrap top>
        {goalS !== null && <Figure value={format.raceTime(goalS)} label={t('raceScreen.goal')} />}
        {prediction !== null && (
          <Figure value={format.raceTime(prediction.durationS)} label={t('raceScreen.predicted')} />
        )}
        <Figure
          {...format.parts.count(daysLeft)}
          label={t('raceScreen.daysLeft', { count: daysLeft })}
        />
      </Row>
      {prediction !== null && <RangeBar prediction={prediction} goalS={goalS} />}
      {goalText && <Text tone="soft">{goalText}</Text>}
      {prediction !== null && race.sport === 'run' && <RunningBasis distanceM={distanceM} />}
    </Card>
  );
}
