// The part of the edit form that cuts off a workout's end, or puts it back.
import { useWatch } from 'react-hook-form';

import DurationField from '../../../src/components/form/DurationField';
import FormField from '../../../src/components/form/FormField';
import Button from '../../../src/components/ui/Button';
import Card from '../../../src/components/ui/Card';
import Text from '../../../src/components/ui/Text';
import { useText } from '../../../src/hooks/useText';
import { curvesOf } from '../../../src/lib/workouts/curves';
import CurveChart from './CurveChart';

export default function TrimCard({ form, workout }) {
  const words = useText();
  const { t, format } = words;
  const { untrimmedS } = workout.trim;
  const keptS = useWatch({ control: form.control, name: 'keptS' });
  const keep = (seconds) =>
    form.setValue('keptS', Math.min(seconds, untrimmedS), {
      shouldDirty: true,
      shouldValidate: true,
    });
  const curves = curvesOf(workout, words);
  const curve = curves.find(({ key }) => key === 'speed') ?? curves[0];

  return (
    <Card title={t('workouts.trim.title')}>
      <Text tone="soft">{t(curve ? 'workouts.trim.touch' : 'workouts.trim.type')}</Text>
      {curve && <CurveChart curve={curve} markS={keptS} onMark={keep} />}
      <FormField
        form={form}
        name="keptS"
        as={DurationField}
        hint={t('workouts.trim.whole', { time: format.duration(untrimmedS) })}
      />
      {keptS !== untrimmedS && (
        <Button
          variant="secondary"
          label={t('workouts.trim.undo')}
          onPress={() => keep(untrimmedS)}
        />
      )}
    </Card>
  );
}
