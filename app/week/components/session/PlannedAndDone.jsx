// What was done, against what the session planned.
import { useNavigation } from '@react-navigation/native';

import Button from '../../../../src/components/ui/Button';
import Card from '../../../../src/components/ui/Card';
import { useText } from '../../../../src/hooks/useText';
import { outcomeOf } from '../../../../src/lib/plan/days';
import DoneOfPlanned from './DoneOfPlanned';

export default function PlannedAndDone({ session }) {
  const { t, format } = useText();
  const { navigate } = useNavigation();
  const { done, durationMin, load } = session;

  return (
    <Card tone="good" title={t(`thisWeek.outcomes.${outcomeOf(session)}`)}>
      <DoneOfPlanned
        label={t('sessionScreen.time')}
        done={done.durationS / 60}
        planned={durationMin}
        write={format.minutes}
      />
      {load > 0 && (
        <DoneOfPlanned
          label={t(done.isLoadEstimated ? 'sessionScreen.estimatedLoad' : 'sessionScreen.load')}
          done={done.load}
          planned={load}
          write={format.load}
        />
      )}
      <Button
        variant="secondary"
        label={t('sessionScreen.openReport')}
        onPress={() => navigate('Workout', { id: done.id })}
      />
    </Card>
  );
}
