// What the athlete can do today in their sports, or what would tell us.
import PowerOffer from '../../../src/components/fitness/PowerOffer';
import Banner from '../../../src/components/ui/Banner';
import { useMe } from '../../../src/hooks/account/useMe';
import { useText } from '../../../src/hooks/useText';
import PaceList from './PaceList';
import PowerCard from './PowerCard';
import PredictionsCard from './PredictionsCard';

function Running({ run, isNewRunner }) {
  const { t } = useText();
  // Walk breaks would make a marathon time out of nothing.
  if (run === null || isNewRunner) {
    const message = t(isNewRunner ? 'fitness.unknown.newRunner' : 'fitness.unknown.runner');
    return <Banner icon="stopwatch-outline" title={t('fitness.unknown.title')} message={message} />;
  }
  return (
    <>
      <PredictionsCard run={run} />
      <PaceList paces={run.paces} />
    </>
  );
}

export default function FitnessCards({ fitness: { run, cycle } }) {
  const { sport, goal } = useMe().data.profile;
  const isNewRunner = goal === 'startRunning' && run?.evidence[0].kind !== 'race';
  return (
    <>
      {cycle?.isEstimateOffered && <PowerOffer cycle={cycle} />}
      {['run', 'duathlon'].includes(sport) && <Running run={run} isNewRunner={isNewRunner} />}
      {(['cycle', 'duathlon'].includes(sport) || cycle !== null) && <PowerCard cycle={cycle} />}
    </>
  );
}
